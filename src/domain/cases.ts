import type {Collection} from './Collection';
import {itemsByParentCase} from './inventory';
import type {Item} from './records';
import {foldText} from './text';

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

/** Like getCaseContents, sorted by name, with each inner case followed by its own contents. */
export function getSortedCaseContents(
  items: Collection<Item>,
  caseId: string,
): Item[] {
  const sortKeys = new Map<string | null, string>();
  const entries = getCaseContents(items, caseId).map(item => {
    const parentKey = sortKeys.get(item.parentCaseId) ?? '';
    const sortKey = `${parentKey}${foldText(item.name)}\n${item.assetTag}\n`;
    sortKeys.set(item.id, sortKey);
    return {item, sortKey};
  });
  return entries
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({item}) => item);
}
