const MAX_RECENT = 256;

/**
 * An immutable map whose edits don't grow with its size: a large shared base under a small layer of
 * recent edits. Both are native Maps, which an engine without a JIT fills far faster than a hash trie.
 */
export class LayeredMap<Key, Value> {
  constructor(
    private readonly base: ReadonlyMap<Key, Value>,
    private readonly recent: ReadonlyMap<Key, Value | undefined> = new Map(),
  ) {}

  get(key: Key): Value | undefined {
    return this.recent.has(key) ? this.recent.get(key) : this.base.get(key);
  }

  /** In insertion order; an edited value keeps its place. */
  values(): Value[] {
    if (this.recent.size === 0) return Array.from(this.base.values());
    const values: Value[] = [];
    this.base.forEach((original, key) => {
      const value = this.recent.has(key) ? this.recent.get(key) : original;
      if (value !== undefined) values.push(value);
    });
    this.recent.forEach((value, key) => {
      if (value !== undefined && !this.base.has(key)) values.push(value);
    });
    return values;
  }

  /** An undefined value removes its key. */
  edit(edits: ReadonlyMap<Key, Value | undefined>): LayeredMap<Key, Value> {
    const recent = new Map(this.recent);
    edits.forEach((value, key) => recent.set(key, value));
    if (recent.size <= MAX_RECENT) return new LayeredMap(this.base, recent);

    const base = new Map(this.base);
    recent.forEach((value, key) => (value === undefined ? base.delete(key) : base.set(key, value)));
    return new LayeredMap(base);
  }
}
