import {useMemo} from 'react';
import type {ChecklistTemplate} from '../../domain/checklists';
import {createSearchIndex} from '../../domain/indexes';
import {useCollection} from '../../hooks';

const searchTemplates = createSearchIndex<ChecklistTemplate>({
  getSearchText: template => template.name,
});

/** Returns every template, by name. */
export function useTemplates(): ChecklistTemplate[] {
  const templates = useCollection('checklistTemplates');
  return useMemo(() => searchTemplates(templates), [templates]);
}
