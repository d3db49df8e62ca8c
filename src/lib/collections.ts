export function sumOf<Item>(items: readonly Item[], amount: (item: Item) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
}

export function maxBy<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  return items.length === 0
    ? undefined
    : items.reduce((best, item) => (score(item) >= score(best) ? item : best));
}

/** The items that pass, then the rest, each in their old order. */
export function firstThose<Item>(items: readonly Item[], passes: (item: Item) => boolean): Item[] {
  return items.filter(passes).concat(items.filter((item) => !passes(item)));
}

/** Like `Map.groupBy`, which Node 20 lacks. Items whose key is null are left out. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key | null,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach((item) => {
    const key = keyOf(item);
    if (key === null) return;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/** Remembers a result for as long as its immutable input lives. */
export function memoize<Input extends object, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) results.set(input, (result = compute(input)));
    return result;
  };
}
