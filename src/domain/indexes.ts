import type {Collection, Derivation, Identified} from './Collection';
import {type SearchEntry, SearchTable} from './SearchTable';
import {foldText, hasTerms, splitSearchTerms} from './text';

const NO_RECORDS: readonly never[] = [];

// Above this many changes, a search index is built again.
const MAX_INCREMENTAL_CHANGE_COUNT = 5000;

export interface Index<T extends Identified> {
  derivation: Derivation<T, unknown>;
}

export interface GroupIndex<T extends Identified> extends Index<T> {
  getKeys(record: T): readonly string[];
  /** The result keeps its identity until a record of that key changes. */
  find(collection: Collection<T>, key: string | null | undefined): readonly T[];
}

function addToGroup<T>(groups: Map<string, T[]>, key: string, record: T): void {
  const group = groups.get(key);
  if (!group) {
    groups.set(key, [record]);
  } else if (group[group.length - 1] !== record) {
    group.push(record);
  }
}

/** Groups records by the key, or keys, that `getKey` returns. Call it at module level. */
export function createGroupIndex<T extends Identified>(
  getKey: (record: T) => string | null | readonly string[],
): GroupIndex<T> {
  const getKeys = (record: T): readonly string[] => {
    const key = getKey(record);
    return typeof key === 'string' ? [key] : (key ?? NO_RECORDS);
  };

  const groupRecords = (records: readonly T[]): Map<string, T[]> => {
    const groups = new Map<string, T[]>();
    for (const record of records) {
      const keys = getKey(record);
      if (typeof keys === 'string') {
        addToGroup(groups, keys, record);
      } else {
        keys?.forEach(key => addToGroup(groups, key, record));
      }
    }
    return groups;
  };

  const derivation: Derivation<T, Map<string, T[]>> = {
    build: groupRecords,
    update(groups, {removed, added}) {
      const removedRecords = new Set(removed);
      for (const key of groupRecords(removed).keys()) {
        groups.set(
          key,
          groups.get(key)?.filter(record => !removedRecords.has(record)) ?? [],
        );
      }
      groupRecords(added).forEach((records, key) =>
        groups.set(key, (groups.get(key) ?? []).concat(records)),
      );
      return groups;
    },
  };

  return {
    derivation,
    getKeys,
    find: (collection, key) =>
      (key ? collection.derive(derivation).get(key) : null) ?? NO_RECORDS,
  };
}

/** Counts records by the key that `getKey` returns. Call it at module level. */
export function createCountIndex<T extends Identified>(
  getKey: (record: T) => string,
): (collection: Collection<T>) => ReadonlyMap<string, number> {
  const addCounts = (
    counts: Map<string, number>,
    records: readonly T[],
    step: number,
  ) => {
    for (const record of records) {
      const key = getKey(record);
      const count = (counts.get(key) ?? 0) + step;
      if (count === 0) {
        counts.delete(key);
      } else {
        counts.set(key, count);
      }
    }
    return counts;
  };

  const derivation: Derivation<T, Map<string, number>> = {
    build: records => addCounts(new Map(), records, 1),
    update: (counts, {removed, added}) =>
      addCounts(addCounts(new Map(counts), removed, -1), added, 1),
  };
  return collection => collection.derive(derivation);
}

export interface Search<T extends Identified> extends Index<T> {
  (
    collection: Collection<T>,
    query?: string,
    isIncluded?: (record: T) => boolean,
  ): T[];
  /** Returns `records` in the order of the results. For a few records, it beats `isIncluded`. */
  sortRecords(records: readonly T[]): T[];
  /** Returns a test of whether one record is among the results for `query`. */
  createMatcher(query: string): (record: T) => boolean;
}

/**
 * Keeps records sorted, and finds those whose search text has every term of a query.
 * Case and diacritics are ignored. Call it at module level.
 */
export function createSearchIndex<T extends Identified>(options: {
  getSearchText: (record: T) => string;
  /** The default order is that of the search text. */
  getSortKey?: (record: T) => string;
}): Search<T> {
  const buildEntry = (record: T): SearchEntry<T> => {
    const searchText = foldText(options.getSearchText(record));
    return {
      record,
      searchText,
      sortKey: options.getSortKey?.(record) ?? searchText,
    };
  };

  const derivation: Derivation<T, SearchTable<T>> = {
    build: records => new SearchTable(records.map(buildEntry)),
    update(table, {removed, added}) {
      if (removed.length + added.length <= MAX_INCREMENTAL_CHANGE_COUNT) {
        table.applyChanges(removed.map(buildEntry), added.map(buildEntry));
        return table;
      }
      const removedRecords = new Set(removed);
      const keptRecords = table
        .findRecords([])
        .filter(record => !removedRecords.has(record));
      return derivation.build(keptRecords.concat(added));
    },
  };

  const search = (
    collection: Collection<T>,
    query = '',
    isIncluded?: (record: T) => boolean,
  ) => {
    const records = collection
      .derive(derivation)
      .findRecords(splitSearchTerms(query));
    return isIncluded ? records.filter(isIncluded) : records;
  };

  return Object.assign(search, {
    derivation,
    sortRecords: (records: readonly T[]) =>
      derivation.build(records).findRecords([]),
    createMatcher(query: string) {
      const terms = splitSearchTerms(query);
      return (record: T) => hasTerms(buildEntry(record).searchText, terms);
    },
  });
}
