import type {Scenario} from '../scenario';

const LONG_NAME =
  'Run-and-gun documentary kit with the anamorphic primes and wireless follow focus';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    async run({open, press, fill, scroll, capture}) {
      await open('/kits');
      await capture('list');
      await press('Interview kit');
      await capture('editor');
      await scroll(900);
      await capture('editor, scrolled');
      await press('Back');
      await fill('Kit name', 'drone');
      await capture('no results');
    },
  },
  {
    name: 'transfer',
    async run({api, open, press, scanCode, setOffline, capture}) {
      const shoot = await api.findRecord('shoots', {
        name: 'Harbour documentary',
      });
      await open(`/shoots/${shoot.id}`);
      await setOffline(true);
      await press('Return kit');
      await press('Scan');
      await scanCode('K-0003');
      await capture('return by scanning');
      await press('Close');
      await capture('return list');
      await press(/^Return \d+ of/);
      await press(/^Sound kit/);
      await capture('pickup list');
      await press('Pick up all 7');
      await capture('pending pickup');
    },
  },
  {
    name: 'staying-behind',
    async run({api, open, capture}) {
      const shoot = await api.findRecord('shoots', {name: 'Studio promo'});
      const kit = await api.findRecord('kits', {name: 'Lighting kit'});
      await open(`/shoots/${shoot.id}/kits/${kit.id}`);
      await capture('staying behind');
    },
  },
  {
    name: 'new-workspace',
    account: 'newWorkspace',
    async run({api, open, press, fill, scanCode, capture}) {
      await api.send('POST', '/items', {name: 'Sony FX6', assetTag: 'A-001'});
      await open('/kits');
      await capture('no kits');
      await press('New kit');
      await press('Save');
      await capture('editor with an error');
      await fill('Name', LONG_NAME);
      await press('Scan gear');
      await capture('filling a kit');
      await scanCode('A-001');
      await capture('kit filled');
      await press(/^Done/);
      await press('Save');
      await capture('first kit');

      const kit = await api.send('POST', '/kits', {
        name: 'Drone kit',
        itemIds: [],
      });
      const shoot = await api.send('POST', '/shoots', {
        name: 'Spring campaign',
        start: '2099-03-01',
        end: '2099-03-03',
        kitIds: [kit.id],
      });
      await open(`/shoots/${shoot.id}/kits/${kit.id}`);
      await capture('empty kit on a shoot');
    },
  },
];
