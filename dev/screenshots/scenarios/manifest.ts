import type {Schemas} from '../../../src/services/types';
import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'incomplete',
    account: 'newWorkspace',
    async run({api, open, capture}) {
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
  {
    name: 'shoot',
    async run({api, open, press, setFaults, setOffline, capture}) {
      const shoot = await api.findRecord('shoots', {
        name: 'Harbour documentary',
      });
      await open(`/shoots/${shoot.id}`);
      await press('Manifest');
      await capture('shoot');
      await press('Back');
      await setOffline(true);
      await press('Manifest');
      await capture('offline');
      await press('Back');
      await setOffline(false);
      await setFaults({delayMs: 12_000});
      await press('Manifest');
      await capture('loading');
    },
  },
  {
    name: 'empty',
    account: 'newWorkspace',
    async run({api, open, capture}) {
      const shoot = await api.send('POST', '/shoots', {
        name: 'Spring campaign',
        start: '2099-03-01',
        end: '2099-03-03',
      });
      await open(`/manifest?shootId=${shoot.id}`);
      await capture('empty');
    },
  },
];
