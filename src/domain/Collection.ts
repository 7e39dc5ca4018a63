export interface Identified {
  id: string;
}

/** A changed record is in both lists: its old value in `removed`, its new one in `added`. */
export interface Difference<T> {
  removed: readonly T[];
  added: readonly T[];
}

/** A value computed from a collection, and kept current from the differences alone. */
export interface Derivation<T, Value> {
  build(records: readonly T[]): Value;
  update(value: Value, difference: Difference<T>): Value;
}

type Bucket<T> = Map<string, T>;

/** What all versions of one collection share. */
interface Cache {
  derivedValues: Map<object, {source: unknown; value: unknown}>;
  /** Each index asks for the same difference in turn. */
  lastDifference?: {from: unknown; to: unknown; difference: unknown};
}

const BUCKET_COUNT = 16 ** 3;

function getBucketIndex(id: string): number {
  return parseInt(id.slice(-3), 16) || 0;
}

/** Appends to `result` the records of `bucket` that `other` lacks. */
function collectAbsent<T>(
  bucket: Bucket<T> | undefined,
  other: Bucket<T> | undefined,
  result: T[],
): void {
  bucket?.forEach(
    (record, id) => other?.get(id) !== record && result.push(record),
  );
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
    private readonly cache: Cache,
  ) {}

  static from<T extends Identified>(records: readonly T[] = []): Collection<T> {
    return new Collection<T>(new Array(BUCKET_COUNT), 0, {
      derivedValues: new Map(),
    }).applyChanges(records);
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
      const addRecord = (record: T) => records.push(record);
      this.buckets.forEach(bucket => bucket?.forEach(addRecord));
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
      const previousSize = bucket.size;
      size += bucket.set(record.id, record).size - previousSize;
    }
    for (const id of deletedIds) {
      size -= getWritableBucket(id).delete(id) ? 1 : 0;
    }
    return new Collection(buckets, size, this.cache);
  }

  /** Returns the value of `derivation`. Read it at once: a later call may update it in place. */
  derive<Value>(derivation: Derivation<T, Value>): Value {
    const cached = this.getCachedValue(derivation);
    if (cached?.source === this) {
      return cached.value;
    }
    const value = cached
      ? derivation.update(cached.value, this.getDifference(cached.source))
      : derivation.build(this.getAll());
    this.cache.derivedValues.set(derivation, {source: this, value});
    return value;
  }

  /**
   * Does the work of `derive` for about `recordCount` records, and returns whether none is left.
   * It derives from a version that has only some of this one's buckets.
   */
  deriveInPart<Value>(
    derivation: Derivation<T, Value>,
    recordCount: number,
  ): boolean {
    const source = this.getCachedValue(derivation)?.source;
    if (source === this) {
      return true;
    }
    const buckets = source?.buckets.slice() ?? new Array(BUCKET_COUNT);
    let size = source?.size ?? 0;
    let addedCount = 0;
    for (let index = 0; index < BUCKET_COUNT; index++) {
      const bucket = this.buckets[index];
      if (bucket === buckets[index]) {
        continue;
      }
      if (addedCount >= recordCount) {
        new Collection<T>(buckets, size, this.cache).derive(derivation);
        return false;
      }
      addedCount += bucket?.size ?? 0;
      size += (bucket?.size ?? 0) - (buckets[index]?.size ?? 0);
      buckets[index] = bucket;
    }
    this.derive(derivation);
    return true;
  }

  getDifference(previous: Collection<T>): Difference<T> {
    const {lastDifference} = this.cache;
    if (lastDifference?.from === previous && lastDifference.to === this) {
      return lastDifference.difference as Difference<T>;
    }
    const difference = {removed: [] as T[], added: [] as T[]};
    const {buckets} = this;
    const previousBuckets = previous.buckets;
    for (let index = 0; index < BUCKET_COUNT; index++) {
      if (previousBuckets[index] !== buckets[index]) {
        collectAbsent(
          previousBuckets[index],
          buckets[index],
          difference.removed,
        );
        collectAbsent(buckets[index], previousBuckets[index], difference.added);
      }
    }
    this.cache.lastDifference = {from: previous, to: this, difference};
    return difference;
  }

  private getCachedValue<Value>(derivation: Derivation<T, Value>) {
    return this.cache.derivedValues.get(derivation) as
      {source: Collection<T>; value: Value} | undefined;
  }
}
