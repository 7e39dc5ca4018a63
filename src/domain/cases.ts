import type {Collection} from './Collection';
import {itemsByParentCase} from './inventory';
import type {Item} from './records';

/** Returns everything inside the case `caseId`, at any depth, with parents before children. */
export function getCaseContents(
  items: Collection<Item>,
  caseId: string,
): Item[] {
  // A queued edit can form a cycle with an edit from another phone, until it is rejected.
  const visitedIds = new Set([caseId]);
  const contents: Item[] = [];
  const visitChildren = (parentId: string): void => {
    for (const child of itemsByParentCase.find(items, parentId)) {
      if (!visitedIds.has(child.id)) {
        visitedIds.add(child.id);
        contents.push(child);
        visitChildren(child.id);
      }
    }
  };
  visitChildren(caseId);
  return contents;
}

/** Returns whether putting `itemId` in the case `caseId` would put it inside itself. */
export function wouldFormCycle(
  items: Collection<Item>,
  itemId: string,
  caseId: string,
): boolean {
  return (
    itemId === caseId ||
    getCaseContents(items, itemId).some(item => item.id === caseId)
  );
}
