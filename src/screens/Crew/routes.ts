import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {
  createOutsideCrew,
  updateOutsideCrew,
} from '../../sync/operations/crew.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {CrewScreen} from './CrewScreen';
import {OutsideCrewEditScreen} from './OutsideCrewEditScreen';
import {PersonDetailScreen} from './PersonDetailScreen';

export type CrewRoutes = {
  [RouteName.Crew]: undefined;
  [RouteName.PersonDetail]: {personId: string};
  /** `newId` is the id that a new person gets. */
  [RouteName.OutsideCrewEdit]:
    {crewId?: string; newId?: string; operationId?: string} | undefined;
};

export const CREW_SCREENS: ScreenDefinition[] = [
  {name: RouteName.Crew, component: CrewScreen, path: 'crew'},
  {
    name: RouteName.PersonDetail,
    component: PersonDetailScreen,
    path: 'crew/:personId',
  },
  {
    name: RouteName.OutsideCrewEdit,
    component: OutsideCrewEditScreen,
    path: 'edit-crew/:crewId?',
    getParamsToReopen: createReopenParamsGetter(
      createOutsideCrew,
      updateOutsideCrew,
      'crewId',
    ),
  },
];
