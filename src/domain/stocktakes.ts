import {getCaseContents, wouldFormCycle} from './cases';
import type {Collection} from './Collection';
import {createGroupIndex} from './indexes';
import type {Item, RecordOf} from './records';

export type Stocktake = RecordOf<'stocktakes'>;

/** What is counted: the case `caseId`, or else the location `name`. */
export type StocktakeScope = Pick<Stocktake, 'name' | 'caseId'>;

export const OUTCOMES = [
  'found',
  'missing',
  'checkedOut',
  'unexpected',
] as const;

export type Outcome = (typeof OUTCOMES)[number];

export type ItemIdsByOutcome = Pick<Stocktake, `${Outcome}ItemIds`>;

const itemsByLocation = createGroupIndex<Item>(item => item.location);

function isInCaseWithLocation(items: Collection<Item>, item: Item): boolean {
  const visitedIds = new Set([item.id]);
  let ancestor = items.get(item.parentCaseId);
  while (ancestor && !ancestor.location && !visitedIds.has(ancestor.id)) {
    visitedIds.add(ancestor.id);
    ancestor = items.get(ancestor.parentCaseId);
  }
  return !!ancestor?.location && ancestor.id !== item.id;
}

/** Returns the items at `location`. An item in a case is wherever that case is. */
function getItemsAtLocation(items: Collection<Item>, location: string): Item[] {
  return itemsByLocation
    .find(items, location)
    .filter(item => !item.parentCaseId || !isInCaseWithLocation(items, item))
    .flatMap(item =>
      item.isCase ? [item, ...getCaseContents(items, item.id)] : item,
    );
}

export function getExpectedItems(
  items: Collection<Item>,
  {name, caseId}: StocktakeScope,
): Item[] {
  const scopeItems = caseId
    ? getCaseContents(items, caseId)
    : getItemsAtLocation(items, name);
  return scopeItems.filter(item => item.status !== 'retired');
}

/** A case cannot be found inside itself, nor can a case around it. */
export function isCountable(
  items: Collection<Item>,
  {caseId}: Pick<StocktakeScope, 'caseId'>,
  itemId: string,
): boolean {
  return !caseId || !wouldFormCycle(items, itemId, caseId);
}

/** Returns the outcome of each expected or counted item, by id. */
export function classifyItems(
  items: Collection<Item>,
  expectedItems: readonly Item[],
  countedIds: readonly string[],
): Map<string, Outcome> {
  const outcomes = new Map<string, Outcome>();
  for (const {id, status} of expectedItems) {
    outcomes.set(id, status === 'checked_out' ? 'checkedOut' : 'missing');
  }
  for (const id of countedIds) {
    if (items.get(id)) {
      outcomes.set(id, outcomes.has(id) ? 'found' : 'unexpected');
    }
  }
  return outcomes;
}

export function groupIdsByOutcome(
  outcomes: ReadonlyMap<string, Outcome>,
): ItemIdsByOutcome {
  const groups: ItemIdsByOutcome = {
    foundItemIds: [],
    missingItemIds: [],
    checkedOutItemIds: [],
    unexpectedItemIds: [],
  };
  outcomes.forEach((outcome, id) => groups[`${outcome}ItemIds`].push(id));
  return groups;
}

/** Returns how many items should be on the shelf: those that are out are not. */
export function countExpectedOnSite(groups: ItemIdsByOutcome): number {
  return groups.foundItemIds.length + groups.missingItemIds.length;
}

/** The inverse of groupIdsByOutcome. */
export function listOutcomes(groups: ItemIdsByOutcome): Map<string, Outcome> {
  return new Map(
    OUTCOMES.flatMap(outcome =>
      groups[`${outcome}ItemIds`].map(id => [id, outcome] as const),
    ),
  );
}
