import type {ScreenDefinition} from '../../navigation/types';
import {CrewScreen} from './CrewScreen';
import {OutsideCrewEditScreen} from './OutsideCrewEditScreen';
import {getOutsideCrewEditParams} from './outsideCrewForm';
import {PersonDetailScreen} from './PersonDetailScreen';

export type CrewRoutes = {
  Crew: undefined;
  PersonDetail: {personId: string};
  /** `newId` is the id that a new person gets. */
  OutsideCrewEdit:
    {crewId?: string; newId?: string; operationId?: string} | undefined;
};

export const CREW_SCREENS: ScreenDefinition[] = [
  {name: 'Crew', component: CrewScreen, path: 'crew'},
  {name: 'PersonDetail', component: PersonDetailScreen, path: 'crew/:personId'},
  {
    name: 'OutsideCrewEdit',
    component: OutsideCrewEditScreen,
    path: 'edit-crew/:crewId?',
    getParamsToReopen: getOutsideCrewEditParams,
  },
];
