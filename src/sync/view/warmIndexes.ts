import type {Collection} from '../../domain/Collection';
import {
  itemsByCodeKey,
  itemsByParentCase,
  searchItems,
} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import type {SyncEngine} from '../SyncEngine';

// A step must leave most of a frame to the screens.
const STEP_RECORD_COUNT = 400;

// Those that take longest to build, with the scanner's first.
const ITEM_INDEXES = [itemsByCodeKey, itemsByParentCase, searchItems];

/** Brings the item indexes one step closer to `items`. Returns whether they are current. */
export function advanceIndexes(items: Collection<Item>): boolean {
  return ITEM_INDEXES.every(({derivation}) =>
    items.deriveInPart(derivation, STEP_RECORD_COUNT),
  );
}

/**
 * Builds and updates the item indexes between frames, so that the first scan or search after a
 * start or an import does not have to. Returns a function that stops it.
 */
export function keepIndexesWarm(
  engine: Pick<SyncEngine, 'getData' | 'subscribe'>,
): () => void {
  let indexedItems: Collection<Item> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const scheduleStep = () => {
    const {items, isComplete} = engine.getData();
    if (isComplete && items !== indexedItems) {
      timer ??= setTimeout(runStep, 0);
    }
  };
  const runStep = () => {
    const {items} = engine.getData();
    indexedItems = advanceIndexes(items) ? items : undefined;
    timer = undefined;
    scheduleStep();
  };

  const unsubscribe = engine.subscribe(scheduleStep);
  scheduleStep();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
