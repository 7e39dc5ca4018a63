import type {ScreenDefinition} from '../../navigation/types';

export type ChecklistsRoutes = {
  Checklists: undefined;
  ChecklistRun: {runId: string};
};

export const CHECKLISTS_SCREENS: ScreenDefinition[] = [];
