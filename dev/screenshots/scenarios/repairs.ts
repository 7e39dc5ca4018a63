import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'tickets',
    async run({open, press, fill, setOffline, capture}) {
      await open('/repairs');
      await capture('list');
      await press('Atomos Shogun 7');
      await capture('detail');
      await press('Edit ticket');
      await capture('edit');
      await press('Back');
      await setOffline(true);
      await press('Scrapped');
      await capture('scrap prompt');
      await press('Scrap item');
      await capture('pending');
      await press('Back');
      await press(/^Finished/);
      await capture('finished');
      await fill('Item or issue', 'drone');
      await capture('no results');
      await press('New ticket');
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
