import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'tickets',
    async run({open, press, capture}) {
      await open('/repairs');
      await capture('list');
      await press('Atomos Shogun 7');
      await capture('detail');
      await press('Edit ticket');
      await capture('edit');
      await open('/edit-repair');
      await press('Save');
      await capture('errors');
    },
  },
  {
    name: 'new-workspace',
    account: 'newWorkspace',
    async run({open, capture}) {
      await open('/repairs');
      await capture('empty');
    },
  },
];
