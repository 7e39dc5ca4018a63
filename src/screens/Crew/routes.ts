import type {ScreenDefinition} from '../../navigation/types';

export type CrewRoutes = {
  Crew: undefined;
  PersonDetail: {personId: string};
};

export const CREW_SCREENS: ScreenDefinition[] = [];
