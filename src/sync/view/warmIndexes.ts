import type {Collection, Identified} from '../../domain/Collection';
import {commentsByParent} from '../../domain/comments';
import type {Index} from '../../domain/indexes';
import {
  itemsByCodeKey,
  itemsByParentCase,
  searchItems,
} from '../../domain/inventory';
import {kitsByItem, shootKitsByKit, shootKitsByShoot} from '../../domain/kits';
import type {Collections} from '../../domain/records';
import {searchShoots} from '../../domain/shoots';
import {tasksByShoot} from '../../domain/tasks';
import type {SyncEngine} from '../SyncEngine';

// A step must leave most of a frame to the screens.
const STEP_RECORD_COUNT = 400;

function advanceIndex<T extends Identified>(
  collection: Collection<T>,
  {derivation}: Index<T>,
): boolean {
  return collection.deriveInPart(derivation, STEP_RECORD_COUNT);
}

/** Does one step for the first large index that is behind `data`. Returns whether none is left. */
export function advanceIndexes(data: Collections): boolean {
  return (
    advanceIndex(data.items, itemsByCodeKey) &&
    advanceIndex(data.items, itemsByParentCase) &&
    advanceIndex(data.items, searchItems) &&
    advanceIndex(data.shoots, searchShoots) &&
    advanceIndex(data.kits, kitsByItem) &&
    advanceIndex(data.shootKits, shootKitsByKit) &&
    advanceIndex(data.shootKits, shootKitsByShoot) &&
    advanceIndex(data.tasks, tasksByShoot) &&
    advanceIndex(data.comments, commentsByParent)
  );
}

/**
 * Builds and updates the large indexes between frames, so that the first scan or search after a
 * start or an import does not have to. Returns a function that stops it.
 */
export function keepIndexesWarm(
  engine: Pick<SyncEngine, 'getData' | 'subscribe'>,
): () => void {
  let indexedData: Collections | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const scheduleStep = () => {
    const data = engine.getData();
    if (data.isComplete && data !== indexedData) {
      timer ??= setTimeout(runStep, 0);
    }
  };
  const runStep = () => {
    const data = engine.getData();
    indexedData = advanceIndexes(data) ? data : undefined;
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
