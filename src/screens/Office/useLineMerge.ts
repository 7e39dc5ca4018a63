import {useState} from 'react';
import {
  hasLineConflict,
  type LineEdit,
  mergeLines,
} from '../../domain/lineEdits';
import type {PricedLine} from '../../domain/totals';

/**
 * Returns the lines that an editor starts with if it reopens an edit that conflicts with
 * `storedLines`, and otherwise undefined.
 */
export function useLineMerge(
  rejectedEdit: LineEdit,
  storedLines: PricedLine[] | undefined,
): PricedLine[] | undefined {
  const [mergedLines] = useState(() =>
    storedLines && hasLineConflict(rejectedEdit, storedLines)
      ? mergeLines(rejectedEdit, storedLines)
      : undefined,
  );
  return mergedLines;
}
