import {itemsByParentCase} from '../../domain/inventory';
import type {Collections} from '../../domain/records';
import type {ItemIdsByOutcome, StocktakeScope} from '../../domain/stocktakes';
import {canPackItems} from '../effects/itemEffects';
import {defineOperation} from './defineOperation';

function getStocktakeName(
  {stocktakeId}: {stocktakeId: string},
  data: Collections,
): string | undefined {
  return data.stocktakes.get(stocktakeId)?.name;
}

export const createStocktake = defineOperation<
  {id: string} & StocktakeScope & ItemIdsByOutcome
>({
  type: 'stocktake.create',
  collection: 'stocktakes',
  buildRequest: body => ({method: 'POST', path: '/stocktakes', body}),
  apply(draft, stocktake, {memberId, occurredAt}) {
    const filterIds = (ids: string[]) =>
      ids.filter(id => draft.getRecord('items', id));
    draft.insertRecord('stocktakes', {
      ...stocktake,
      foundItemIds: filterIds(stocktake.foundItemIds),
      missingItemIds: filterIds(stocktake.missingItemIds),
      checkedOutItemIds: filterIds(stocktake.checkedOutItemIds),
      unexpectedItemIds: filterIds(stocktake.unexpectedItemIds),
      movedItemIds: [],
      createdBy: memberId,
      finishedAt: occurredAt,
    });
  },
  getTitle: (t, {name}) => t('stocktake.operations.create', {name}),
  getCreatedIds: ({id}) => [id],
});

export const moveStocktakeItems = defineOperation<{
  stocktakeId: string;
  itemIds: string[];
}>({
  type: 'stocktake.moveItems',
  collection: 'stocktakes',
  buildRequest: ({stocktakeId, itemIds}) => ({
    method: 'POST',
    path: `/stocktakes/${stocktakeId}/move`,
    body: {itemIds},
  }),
  apply(draft, {stocktakeId, itemIds}) {
    const stocktake = draft.getRecord('stocktakes', stocktakeId);
    if (!stocktake) {
      return;
    }
    const {caseId, unexpectedItemIds, movedItemIds} = stocktake;
    const unmovedIds = new Set(unexpectedItemIds);
    movedItemIds.forEach(id => unmovedIds.delete(id));
    const chosenIds = itemIds.filter(
      id => unmovedIds.has(id) && draft.getRecord('items', id),
    );
    if (caseId && !canPackItems(draft, caseId, chosenIds)) {
      return;
    }

    // Iterating a Set also visits what is added meanwhile, which reaches every depth.
    const movingIds = new Set(chosenIds);
    for (const id of movingIds) {
      draft
        .findRecords('items', itemsByParentCase, id)
        .forEach(child => movingIds.add(child.id));
    }
    const location =
      draft.getRecord('items', caseId)?.location ?? stocktake.name;
    for (const id of movingIds) {
      const parentId = draft.getRecord('items', id)?.parentCaseId;
      const parentCaseId =
        parentId && movingIds.has(parentId) ? parentId : caseId;
      draft.updateRecord('items', id, {location, parentCaseId});
    }
    draft.updateRecord('stocktakes', stocktakeId, {
      movedItemIds: [...movedItemIds, ...chosenIds.sort()],
    });
  },
  getTitle: (t, {itemIds}, name) =>
    t('stocktake.operations.move', {name, count: itemIds.length}),
  getSubject: getStocktakeName,
});

export const deleteStocktake = defineOperation<{stocktakeId: string}>({
  type: 'stocktake.delete',
  collection: 'stocktakes',
  buildRequest: ({stocktakeId}) => ({
    method: 'DELETE',
    path: `/stocktakes/${stocktakeId}`,
  }),
  apply: (draft, {stocktakeId}) =>
    draft.deleteRecord('stocktakes', stocktakeId),
  getTitle: (t, _, name) => t('stocktake.operations.delete', {name}),
  getSubject: getStocktakeName,
});
