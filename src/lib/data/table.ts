import { groupBy } from "../collections";
import { LayeredMap } from "./layered-map";

type IndexKey = string | number;
/** Files a row under a key, or under none. The function is the index's identity, so define it once. */
export type Index<Row> = (row: Row) => IndexKey | null;
type Buckets<Row> = LayeredMap<IndexKey, readonly Row[]>;
type Edits<Row> = ReadonlyMap<string, Row | undefined>;

const NO_ROWS: readonly never[] = [];

/**
 * Immutable rows by id. An index is built on first use and then carried through edits. A bucket that an
 * edit doesn't touch keeps its identity, which is what lets screens and memoised figures skip work.
 */
export class Table<Row extends { id: string }> {
  private list: readonly Row[] | undefined;

  private constructor(
    private readonly rows: LayeredMap<string, Row>,
    private readonly indexes: Map<Index<Row>, Buckets<Row>>,
  ) {}

  static of<Row extends { id: string }>(rows: readonly Row[]): Table<Row> {
    const byId = new Map<string, Row>();
    rows.forEach((row) => byId.set(row.id, row));
    return new Table(new LayeredMap(byId), new Map());
  }

  get(id: string | null | undefined): Row | undefined {
    return id ? this.rows.get(id) : undefined;
  }

  all(): readonly Row[] {
    return (this.list ??= this.rows.values());
  }

  where(index: Index<Row>, key: IndexKey): readonly Row[] {
    let buckets = this.indexes.get(index);
    if (!buckets) this.indexes.set(index, (buckets = new LayeredMap(groupBy(this.all(), index))));
    return buckets.get(key) ?? NO_ROWS;
  }

  /** An undefined row removes its id. */
  edit(edits: Edits<Row>): Table<Row> {
    const indexes = new Map<Index<Row>, Buckets<Row>>();
    this.indexes.forEach((buckets, index) => indexes.set(index, this.refile(buckets, index, edits)));
    return new Table(this.rows.edit(edits), indexes);
  }

  private refile(buckets: Buckets<Row>, index: Index<Row>, edits: Edits<Row>): Buckets<Row> {
    const touched = new Map<IndexKey, Row[]>();
    const touch = (key: IndexKey): Row[] => {
      const staying =
        touched.get(key) ??
        (buckets.get(key) ?? [])
          .map((row) => (edits.has(row.id) ? edits.get(row.id) : row))
          .filter((row): row is Row => row !== undefined && index(row) === key);
      touched.set(key, staying);
      return staying;
    };
    edits.forEach((row, id) => {
      const before = this.rows.get(id);
      const oldKey = before ? index(before) : null;
      const newKey = row ? index(row) : null;
      if (oldKey !== null) touch(oldKey);
      if (row && newKey !== null && newKey !== oldKey) touch(newKey).push(row);
    });
    return touched.size > 0 ? buckets.edit(touched) : buckets;
  }
}
