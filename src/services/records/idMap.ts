export type ReadonlyIdMap<Value> = Pick<IdMap<Value>, 'size' | 'get' | 'values'>;

/**
 * Values by UUID, in insertion order. A `Map` rehashes all its keys in one step when it grows, which for a large
 * office's hearings would freeze the screen. So the ids are spread over one `Map` per last digit.
 */
export class IdMap<Value> {
  size = 0;
  private readonly shards: Map<string, number>[] = [];
  /** A deletion leaves its slot undefined. */
  private readonly slots: (Value | undefined)[] = [];

  get(id: string): Value | undefined {
    const index = this.shards[id.charCodeAt(id.length - 1)]?.get(id);
    return index === undefined ? undefined : this.slots[index];
  }

  /** Stores `value`, or deletes `id` when it is undefined. Returns the previous value. */
  replaceValue(id: string, value: Value | undefined): Value | undefined {
    const shard = (this.shards[id.charCodeAt(id.length - 1)] ??= new Map<string, number>());
    const index = shard.get(id);
    if (index === undefined) {
      if (value === undefined) return undefined;
      shard.set(id, this.slots.push(value) - 1);
      this.size += 1;
      return undefined;
    }
    const previous = this.slots[index];
    this.slots[index] = value;
    if (value === undefined && shard.delete(id)) this.size -= 1;
    return previous;
  }

  /** As with a `Map`, the iteration sees the changes that are made while it runs. */
  *values(): Generator<Value> {
    for (const value of this.slots) if (value !== undefined) yield value;
  }

  listValues(): Value[] {
    return this.slots.filter((value) => value !== undefined);
  }
}
