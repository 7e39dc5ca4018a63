import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'count',
    account: 'member',
    async run({open, press, scanCode, setOffline, capture}) {
      await open('/stocktakes');
      await capture('list');
      await press('New stocktake');
      await capture('start');
      await press(/^Bay 2/);
      await setOffline(true);
      await press('Scan items');
      for (const tag of ['C-0001', 'L-0110', 'K-0003']) {
        await scanCode(tag);
      }
      await capture('scan');
      await press(/^Review/);
      await capture('count');
      await press('Finish');
      await capture('finish');
      await press('Save result');
      await capture('result');
    },
  },
  {
    name: 'new workspace',
    account: 'newWorkspace',
    async run({open, press, capture}) {
      await open('/stocktakes');
      await capture('empty');
      await press('New stocktake');
      await capture('nothing to count');
    },
  },
];
