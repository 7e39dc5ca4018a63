import type {Identified} from './Collection';
import {hasTerms} from './text';

export interface SearchEntry<T> {
  record: T;
  sortKey: string;
  searchText: string;
}

function compareEntries(
  first: SearchEntry<Identified>,
  second: SearchEntry<Identified>,
): number {
  if (first.sortKey === second.sortKey) {
    return first.record.id < second.record.id ? -1 : 1;
  }
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Returns `values` without those at the ascending `indexes`. It may reuse `values`. */
function removeValues<Value>(values: Value[], indexes: number[]): Value[] {
  if (indexes.length === 1) {
    values.splice(indexes[0]!, 1);
    return values;
  }
  const parts = indexes.map((index, order) =>
    values.slice(index + 1, indexes[order + 1]),
  );
  return values.slice(0, indexes[0]).concat(...parts);
}

/** Returns `values` with `newValues` before those at the ascending `indexes`. It may reuse `values`. */
function insertValues<Value>(
  values: Value[],
  indexes: number[],
  newValues: Value[],
): Value[] {
  if (indexes.length === 1) {
    values.splice(indexes[0]!, 0, ...newValues);
    return values;
  }
  const parts = indexes.flatMap((index, order) => [
    [newValues[order]!],
    values.slice(index, indexes[order + 1]),
  ]);
  return values.slice(0, indexes[0]).concat(...parts);
}

/**
 * Search entries, sorted by sort key and id. Each field has an array of its own, so that a
 * search reads only texts, and listing every record is one native copy.
 */
export class SearchTable<T extends Identified> {
  private records: T[];
  private sortKeys: string[];
  private searchTexts: string[];

  constructor(entries: SearchEntry<T>[]) {
    entries.sort(compareEntries);
    this.records = entries.map(entry => entry.record);
    this.sortKeys = entries.map(entry => entry.sortKey);
    this.searchTexts = entries.map(entry => entry.searchText);
  }

  /** Returns the records whose search text has all of `terms`, in a new array. */
  findRecords(terms: readonly string[]): T[] {
    const {records, searchTexts} = this;
    if (terms.length === 0) {
      return records.slice();
    }
    const [firstTerm = '', ...otherTerms] = terms;
    const matches: T[] = [];
    for (let index = 0; index < searchTexts.length; index++) {
      const text = searchTexts[index]!;
      if (
        text.includes(firstTerm) &&
        (otherTerms.length === 0 || hasTerms(text, otherTerms))
      ) {
        matches.push(records[index]!);
      }
    }
    return matches;
  }

  applyChanges(removed: SearchEntry<T>[], added: SearchEntry<T>[]): void {
    const newEntries = new Map(added.map(entry => [entry.record.id, entry]));
    const removedIndexes: number[] = [];
    for (const oldEntry of removed) {
      const index = this.findIndex(oldEntry);
      const newEntry = newEntries.get(oldEntry.record.id);
      // Most changes keep a record's sort key, and so move no other entry.
      if (newEntry?.sortKey === oldEntry.sortKey) {
        this.records[index] = newEntry.record;
        this.searchTexts[index] = newEntry.searchText;
        newEntries.delete(newEntry.record.id);
      } else {
        removedIndexes.push(index);
      }
    }
    if (removedIndexes.length > 0) {
      this.removeEntries(
        removedIndexes.sort((first, second) => first - second),
      );
    }
    if (newEntries.size > 0) {
      this.insertEntries([...newEntries.values()].sort(compareEntries));
    }
  }

  private removeEntries(indexes: number[]): void {
    this.records = removeValues(this.records, indexes);
    this.sortKeys = removeValues(this.sortKeys, indexes);
    this.searchTexts = removeValues(this.searchTexts, indexes);
  }

  private insertEntries(entries: SearchEntry<T>[]): void {
    const indexes = entries.map(entry => this.findIndex(entry));
    const {records, sortKeys, searchTexts} = this;
    this.records = insertValues(
      records,
      indexes,
      entries.map(entry => entry.record),
    );
    this.sortKeys = insertValues(
      sortKeys,
      indexes,
      entries.map(entry => entry.sortKey),
    );
    this.searchTexts = insertValues(
      searchTexts,
      indexes,
      entries.map(entry => entry.searchText),
    );
  }

  /** Returns the index that `entry` has, or would have. */
  private findIndex({record, sortKey}: SearchEntry<T>): number {
    let low = 0;
    let high = this.records.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const middleKey = this.sortKeys[middle]!;
      const isBefore =
        middleKey === sortKey
          ? this.records[middle]!.id < record.id
          : middleKey < sortKey;
      if (isBefore) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
