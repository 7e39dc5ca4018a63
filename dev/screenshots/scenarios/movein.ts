import type {Schemas} from '../../../src/services/types';
import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'stocktake',
    account: 'member',
    async run({open, press, scanCode, setOffline, capture}) {
      await open('/stocktakes');
      await capture('list');
      await press('New stocktake');
      await capture('start');
      await press(/^Bay 2/);
      await setOffline(true);
      await press('Start scanning');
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
    name: 'labels',
    async run({open, press, capture}) {
      await open('/labels');
      await capture('empty');
      await press('Location');
      await press('Bay 3');
      await press('Skip one more label');
      await capture('chosen');
      await press(/Avery/);
      await capture('paper');
    },
  },
  {
    name: 'manifest',
    account: 'newWorkspace',
    async run({api, open, capture}) {
      await open('/stocktakes');
      await capture('no-stocktakes');

      const details = {weightGrams: 900, originCountry: 'JP'};
      const items = [
        {
          name: 'Sony FX6',
          serial: '4021877',
          replacementValue: '6500',
          ...details,
        },
        {name: 'V-mount battery', replacementValue: '290', ...details},
        {name: 'V-mount battery', replacementValue: '290', ...details},
        {
          name: 'Sachtler flowtech 75 tripod with mid-level spreader, rubber feet and padded bag',
        },
      ];
      const itemIds: string[] = [];
      for (const [index, item] of items.entries()) {
        const body = {assetTag: `M-${index + 1}`, ...item};
        itemIds.push((await api.send('POST', '/items', body)).id);
      }
      const {id: assigneeId} = await api.send<Schemas['Profile']>('GET', '/me');
      await api.send('POST', '/checkouts', {
        itemIds,
        assigneeId,
        assigneeType: 'member',
      });
      const checkout = await api.findRecord('checkouts');
      await open(`/manifest?checkoutId=${checkout.id}`);
      await capture('incomplete');
    },
  },
];
