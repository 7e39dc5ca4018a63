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
