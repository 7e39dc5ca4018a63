import {replaceEqualDeep} from '@tanstack/react-query';
import type {Collection, Identified} from '../../domain/Collection';
import type {Overlay} from './Draft';

/** An earlier call of applyOverlay. */
interface Application {
  base: Collection<Identified>;
  overlay: Overlay;
  result: Collection<Identified>;
}

/**
 * Returns `base` with the changes of `overlay`. The result is `previous.result` with only the
 * records that differ from it replaced, so that rows and indexes have the least to update.
 */
export function applyOverlay(
  base: Collection<Identified>,
  overlay: Overlay,
  previous: Application = {base, overlay: new Map(), result: base},
): Collection<Identified> {
  if (overlay.size === 0) {
    return base;
  }
  const changes: Overlay = new Map();
  const restoreRecord = (id: string) => {
    if (!overlay.has(id)) {
      changes.set(id, base.get(id) ?? null);
    }
  };

  if (base !== previous.base) {
    const {removed, added} = base.getDifference(previous.base);
    removed.concat(added).forEach(({id}) => restoreRecord(id));
  }
  previous.overlay.forEach((_, id) => restoreRecord(id));
  overlay.forEach((record, id) => {
    if (!isSameRecord(record, previous.overlay.get(id))) {
      changes.set(id, record);
    }
  });

  const records: Identified[] = [];
  const deletedIds: string[] = [];
  changes.forEach((record, id) =>
    record ? records.push(record) : deletedIds.push(id),
  );
  return previous.result.applyChanges(records, deletedIds);
}

function isSameRecord(
  first: object | null,
  second: object | null | undefined,
): boolean {
  if (first === second || !first || !second) {
    return first === second;
  }
  const firstValues = Object.values(first);
  const secondValues = Object.values(second);
  for (let index = 0; index < firstValues.length; index++) {
    const value = firstValues[index];
    if (
      value !== secondValues[index] &&
      replaceEqualDeep(value, secondValues[index]) !== value
    ) {
      return false;
    }
  }
  return true;
}
