/** Called with the record before and after a change; one of the two is absent for an addition or removal. */
export type ChangeListener<Item> = (previous: Item | undefined, current: Item | undefined) => void;

/** Immutable records by id. Orders and search indexes keep in step by watching it. */
export class RecordIndex<Item extends { id: string }> {
  private readonly records = new Map<string, Item>();
  private readonly listeners: ChangeListener<Item>[] = [];

  get size(): number {
    return this.records.size;
  }

  get(id: string): Item | undefined {
    return this.records.get(id);
  }

  all(): Item[] {
    return [...this.records.values()];
  }

  set(record: Item): void {
    const previous = this.records.get(record.id);
    this.records.set(record.id, record);
    for (const listener of this.listeners) listener(previous, record);
  }

  delete(id: string): void {
    const previous = this.records.get(id);
    if (!this.records.delete(id)) return;
    for (const listener of this.listeners) listener(previous, undefined);
  }

  /** Tells the listener of every record held now, then of each change. */
  watch(listener: ChangeListener<Item>): void {
    for (const record of this.records.values()) listener(undefined, record);
    this.listeners.push(listener);
  }
}
