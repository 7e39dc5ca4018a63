import type {PricedLine} from './totals';

/** A null `itemId` matches any, because saving a record clears that of a deleted item. */
function isSameLine(first: PricedLine, second: PricedLine): boolean {
  return (
    (!first.itemId || !second.itemId || first.itemId === second.itemId) &&
    first.label === second.label &&
    first.qty === second.qty &&
    Number(first.unitPrice) === Number(second.unitPrice) &&
    first.days === second.days
  );
}

function areSameLines(
  first: readonly PricedLine[],
  second: readonly PricedLine[],
): boolean {
  return (
    first.length === second.length &&
    first.every((line, index) => isSameLine(line, second[index]!))
  );
}

/** Removes one equal line from `lines` for each of `removedLines`. */
function subtractLines(
  lines: readonly PricedLine[],
  removedLines: readonly PricedLine[],
): PricedLine[] {
  const remainingLines = [...lines];
  for (const removedLine of removedLines) {
    const index = remainingLines.findIndex(line =>
      isSameLine(line, removedLine),
    );
    if (index !== -1) {
      remainingLines.splice(index, 1);
    }
  }
  return remainingLines;
}

/** An edit of a quote or a sale. `baseLines` are the lines that an edit of `lines` started from. */
export interface LineEdit {
  lines?: PricedLine[];
  baseLines?: PricedLine[];
}

/** Adds `baseLines` to `changes`, if those replace the lines. */
export function addBaseLines<Changes extends LineEdit>(
  changes: Changes,
  baseLines: PricedLine[] | undefined,
): Changes & LineEdit {
  return changes.lines ? {...changes, baseLines} : changes;
}

/** Returns whether `edit` would replace lines that its author has not seen. The server refuses it then. */
export function hasLineConflict(
  {lines, baseLines}: LineEdit,
  storedLines: readonly PricedLine[],
): boolean {
  return (
    !!lines &&
    !!baseLines &&
    !areSameLines(storedLines, baseLines) &&
    !areSameLines(storedLines, lines)
  );
}

/**
 * Applies `edit` to `storedLines`. A line that both sides changed appears in both versions, so
 * the user must review the result.
 */
export function mergeLines(
  {lines = [], baseLines = []}: LineEdit,
  storedLines: readonly PricedLine[],
): PricedLine[] {
  const removedLines = subtractLines(baseLines, lines);
  const addedLines = subtractLines(lines, baseLines);
  const concurrentlyAddedLines = subtractLines(storedLines, baseLines);
  return [
    ...subtractLines(storedLines, removedLines),
    ...subtractLines(addedLines, concurrentlyAddedLines),
  ];
}
