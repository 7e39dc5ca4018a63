import type {Collection, Derivation, Identified} from './Collection';
import {foldText, splitSearchTerms} from './text';

const NO_RECORDS: readonly never[] = [];

// Above this many changes, sorting again is faster than inserting one at a time.
const MAX_INCREMENTAL_CHANGE_COUNT = 1000;

export interface GroupIndex<T extends Identified> {
  getKeys(record: T): readonly string[];
  /** The result keeps its identity until a record of that key changes. */
  find(collection: Collection<T>, key: string | null | undefined): readonly T[];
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
      for (const key of getKeys(record)) {
        const group = groups.get(key);
        if (!group) {
          groups.set(key, [record]);
        } else if (group[group.length - 1] !== record) {
          group.push(record);
        }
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

interface SearchEntry<T> {
  record: T;
  sortKey: string;
  searchText: string;
}

function compareEntries<T extends Identified>(
  first: SearchEntry<T>,
  second: SearchEntry<T>,
): number {
  if (first.sortKey === second.sortKey) {
    return first.record.id < second.record.id
      ? -1
      : Number(first.record.id > second.record.id);
  }
  return first.sortKey < second.sortKey ? -1 : 1;
}

function findEntryIndex<T extends Identified>(
  entries: SearchEntry<T>[],
  entry: SearchEntry<T>,
): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareEntries(entries[middle]!, entry) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export type Search<T extends Identified> = (
  collection: Collection<T>,
  query?: string,
  isIncluded?: (record: T) => boolean,
) => T[];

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

  const derivation: Derivation<T, SearchEntry<T>[]> = {
    build: records => records.map(buildEntry).sort(compareEntries),
    update(entries, {removed, added}) {
      if (removed.length + added.length > MAX_INCREMENTAL_CHANGE_COUNT) {
        const removedRecords = new Set(removed);
        const keptEntries = entries.filter(
          entry => !removedRecords.has(entry.record),
        );
        return keptEntries.concat(added.map(buildEntry)).sort(compareEntries);
      }
      // Most changes keep a record's sort key, and so replace its entry without moving others.
      const newEntries = new Map(
        added.map(record => [record.id, buildEntry(record)]),
      );
      for (const oldEntry of removed.map(buildEntry)) {
        const index = findEntryIndex(entries, oldEntry);
        const newEntry = newEntries.get(oldEntry.record.id);
        if (newEntry?.sortKey === oldEntry.sortKey) {
          entries[index] = newEntry;
          newEntries.delete(newEntry.record.id);
        } else {
          entries.splice(index, 1);
        }
      }
      newEntries.forEach(entry =>
        entries.splice(findEntryIndex(entries, entry), 0, entry),
      );
      return entries;
    },
  };

  return (collection, query = '', isIncluded) => {
    let entries = collection.derive(derivation);
    for (const term of splitSearchTerms(query)) {
      entries = entries.filter(entry => entry.searchText.includes(term));
    }
    const records = entries.map(entry => entry.record);
    return isIncluded ? records.filter(isIncluded) : records;
  };
}
