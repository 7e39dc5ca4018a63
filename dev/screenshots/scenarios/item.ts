import {getItemId, LONG_ITEM_NAME} from '../gearSteps';
import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'detail',
    async run(context) {
      const {open, press, fill, scroll, capture, setOffline} = context;
      await open(`/items/${await getItemId(context, 'C-0007')}`);
      await capture('detail');
      await scroll(2000);
      await capture('detail-end');
      await press('History: See all');
      await capture('history');
      await press('Back');
      await press('Note');
      await fill('New note', 'The rain cover is in the van.');
      await capture('notes');
      await setOffline(true);
      await open(`/items/${await getItemId(context, 'L-0112')}`);
      await capture('overdue-offline');
    },
  },
  {
    name: 'states',
    async run(context) {
      const {open, press, fill, setOffline, capture} = context;
      await open(`/items/${await getItemId(context, 'M-0015')}`);
      await capture('in repair');
      await open(`/items/${await getItemId(context, 'G-0004')}/notes`);
      await capture('no notes');
      await setOffline(true);
      await fill('New note', 'The yoke sticks in the cold.');
      await press('Add note');
      await capture('pending note');
      await open(`/items/${await getItemId(context, 'G-0004')}/history`);
      await capture('history offline');
    },
  },
  {
    name: 'long name',
    account: 'newWorkspace',
    async run({api, open, press, capture}) {
      const item = await api.send('POST', '/items', {
        name: LONG_ITEM_NAME,
        assetTag: 'CAMERA-2027-000001',
        isCase: true,
      });
      await open(`/items/${item.id}`);
      await capture('long name');
      await press('Contents: Pack');
      await capture('empty case');
      await api.send('DELETE', `/items/${item.id}`);
      await capture('deleted elsewhere');
    },
  },
];
