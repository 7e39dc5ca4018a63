import {itemsByHolder} from '../../domain/inventory';
import {shootsByPerson} from '../../domain/shoots';
import type {Schemas} from '../../services/types';
import {defineOperation} from './defineOperation';

const CREW_DEFAULTS = {company: null, jobTitle: null, phone: null, email: null};

export const createOutsideCrew = defineOperation<
  Schemas['OutsideCrewCreate'] & {id: string}
>({
  type: 'crew.create',
  collection: 'outsideCrew',
  buildRequest: person => ({
    method: 'POST',
    path: '/outside-crew',
    body: person,
  }),
  apply: (draft, person) =>
    draft.insertRecord('outsideCrew', {...CREW_DEFAULTS, ...person}),
  getTitle: (t, {name}) => t('crew.operations.create', {name}),
  getCreatedIds: ({id}) => [id],
});

export const updateOutsideCrew = defineOperation<{
  crewId: string;
  changes: Schemas['OutsideCrewUpdate'];
}>({
  type: 'crew.update',
  collection: 'outsideCrew',
  buildRequest: ({crewId, changes}) => ({
    method: 'PUT',
    path: `/outside-crew/${crewId}`,
    body: changes,
  }),
  apply: (draft, {crewId, changes}) =>
    draft.updateRecord('outsideCrew', crewId, changes),
  getTitle: (t, _, name) => t('crew.operations.update', {name}),
  getSubject: ({crewId}, data) => data.outsideCrew.get(crewId)?.name,
});

export const deleteOutsideCrew = defineOperation<{crewId: string}>({
  type: 'crew.delete',
  collection: 'outsideCrew',
  buildRequest: ({crewId}) => ({
    method: 'DELETE',
    path: `/outside-crew/${crewId}`,
  }),
  apply(draft, {crewId}) {
    if (draft.findRecords('items', itemsByHolder, crewId).length > 0) {
      return;
    }
    for (const {id, crewIds} of draft.findRecords(
      'shoots',
      shootsByPerson,
      crewId,
    )) {
      draft.updateRecord('shoots', id, {
        crewIds: crewIds.filter(personId => personId !== crewId),
      });
    }
    draft.deleteRecord('outsideCrew', crewId);
  },
  getTitle: (t, _, name) => t('crew.operations.delete', {name}),
  getSubject: ({crewId}, data) => data.outsideCrew.get(crewId)?.name,
});
