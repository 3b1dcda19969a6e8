const PAGE_SIZE = 100;

interface Row<Item> {
  id: string;
  /** Null in a tombstone. */
  item: Item | null;
  changeSequence: number;
}

interface ChangePage<Item> {
  items: Item[];
  deletedIds: string[];
  nextCursor: string;
  remainingCount: number;
}

/** Items and tombstones, in the order of their latest change. */
export class ChangeLog<Item> {
  private readonly rows = new Map<string, Row<Item>>();
  private changeCount = 0;

  listItems(): Item[] {
    return [...this.rows.values()].flatMap(row => row.item ?? []);
  }

  /** Returns null for a deleted item, and undefined for an unknown one. */
  findItem(id: string): Item | null | undefined {
    return this.rows.get(id)?.item;
  }

  /** A null `item` writes a tombstone. */
  writeItem(id: string, item: Item | null): void {
    this.changeCount += 1;
    this.rows.delete(id);
    this.rows.set(id, { id, item, changeSequence: this.changeCount });
  }

  listChanges(cursor: number): ChangePage<Item> {
    const changes = [...this.rows.values()].filter(
      row => row.changeSequence > cursor,
    );
    const page = changes.slice(0, PAGE_SIZE);
    return {
      items: page.flatMap(row => row.item ?? []),
      deletedIds: page.filter(row => !row.item).map(row => row.id),
      nextCursor: String(page.at(-1)?.changeSequence ?? cursor),
      remainingCount: changes.length - page.length,
    };
  }
}
