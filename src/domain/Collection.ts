export interface Identified {
  id: string;
}

/** A changed record is in both lists: its old value in `removed`, its new one in `added`. */
export interface Difference<T> {
  removed: T[];
  added: T[];
}

/** A value computed from a collection, and kept current from the differences alone. */
export interface Derivation<T, Value> {
  build(records: readonly T[]): Value;
  update(value: Value, difference: Difference<T>): Value;
}

type Bucket<T> = Map<string, T>;
type DerivationCache = Map<object, {source: unknown; value: unknown}>;

const BUCKET_COUNT = 16 ** 3;

function getBucketIndex(id: string): number {
  return parseInt(id.slice(-3), 16) || 0;
}

/**
 * An immutable set of records, by UUID. Versions of it share their unchanged buckets, so a
 * change and its effect on the indexes cost the same at 50,000 records as at 500.
 */
export class Collection<T extends Identified> {
  private allRecords: T[] | undefined;

  private constructor(
    private readonly buckets: (Bucket<T> | undefined)[],
    readonly size: number,
    // Shared by all versions of this collection.
    private readonly derivationCache: DerivationCache,
  ) {}

  static from<T extends Identified>(records: readonly T[] = []): Collection<T> {
    return new Collection<T>(
      new Array(BUCKET_COUNT),
      0,
      new Map(),
    ).applyChanges(records);
  }

  get(id: string | null | undefined): T | undefined {
    return id ? this.buckets[getBucketIndex(id)]?.get(id) : undefined;
  }

  /** Returns the records of `ids` that exist, in the order of `ids`. */
  getMany(ids: readonly string[]): T[] {
    return ids.flatMap(id => this.get(id) ?? []);
  }

  /** Returns every record, in no particular order. */
  getAll(): readonly T[] {
    if (!this.allRecords) {
      const records: T[] = [];
      this.buckets.forEach(
        bucket => bucket && records.push(...bucket.values()),
      );
      this.allRecords = records;
    }
    return this.allRecords;
  }

  applyChanges(
    records: readonly T[],
    deletedIds: readonly string[] = [],
  ): Collection<T> {
    if (records.length === 0 && deletedIds.length === 0) {
      return this;
    }
    const buckets = this.buckets.slice();
    const getWritableBucket = (id: string): Bucket<T> => {
      const index = getBucketIndex(id);
      let bucket = buckets[index];
      if (!bucket || bucket === this.buckets[index]) {
        bucket = buckets[index] = new Map(bucket);
      }
      return bucket;
    };

    let size = this.size;
    for (const record of records) {
      const bucket = getWritableBucket(record.id);
      size += bucket.has(record.id) ? 0 : 1;
      bucket.set(record.id, record);
    }
    for (const id of deletedIds) {
      size -= getWritableBucket(id).delete(id) ? 1 : 0;
    }
    return new Collection(buckets, size, this.derivationCache);
  }

  /** Returns the value of `derivation`. Read it at once: a later call may update it in place. */
  derive<Value>(derivation: Derivation<T, Value>): Value {
    const cached = this.derivationCache.get(derivation) as
      {source: Collection<T>; value: Value} | undefined;
    if (cached?.source === this) {
      return cached.value;
    }
    const value = cached
      ? derivation.update(cached.value, this.getDifference(cached.source))
      : derivation.build(this.getAll());
    this.derivationCache.set(derivation, {source: this, value});
    return value;
  }

  private getDifference(previous: Collection<T>): Difference<T> {
    const removed: T[] = [];
    const added: T[] = [];
    for (let index = 0; index < BUCKET_COUNT; index++) {
      const before = previous.buckets[index];
      const after = this.buckets[index];
      if (before !== after) {
        before?.forEach(
          (record, id) => after?.get(id) !== record && removed.push(record),
        );
        after?.forEach(
          (record, id) => before?.get(id) !== record && added.push(record),
        );
      }
    }
    return {removed, added};
  }
}
