import {useMemo} from 'react';
import {getSortedCaseContents} from '../../domain/cases';
import type {Item} from '../../domain/records';
import {useCollection} from '../../hooks';

export function useCaseContents(caseId: string): Item[] {
  const items = useCollection('items');
  return useMemo(() => getSortedCaseContents(items, caseId), [items, caseId]);
}
