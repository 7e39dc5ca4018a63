import type {Scenario} from '../scenario';

const LONG_NAME =
  'Behind the scenes of the international harbour redevelopment documentary, part II';

export const scenarios: Scenario[] = [
  {
    name: 'home',
    async run({open, press, scroll, setOffline, capture}) {
      await open('/');
      await capture('home');
      await press('Pick up Sound kit');
      await capture('pick up');
      await setOffline(true);
      await press('Pick up all 7');
      await scroll(400);
      await capture('home, offline');
    },
  },
  {
    name: 'new-workspace',
    account: 'newWorkspace',
    async run({open, press, capture}) {
      await open('/');
      await capture('home');
      await press('Shoots');
      await capture('no shoots');
      await open('/crew');
      await capture('no outside crew');
      await open('/kits');
      await capture('no kits');
      await press('New kit');
      await capture('new kit');
    },
  },
  {
    name: 'first-steps',
    account: 'newWorkspace',
    async run({open, press, fill, scanCode, capture}) {
      await open('/edit-item');
      await capture('first item');
      await fill('Name', LONG_NAME);
      await fill('Asset tag', 'A-001');
      await press('Save');
      await capture('first item saved');
      await open('/kits');
      await press('New kit');
      await press('Scan gear');
      await capture('filling a kit');
      await scanCode('A-001');
      await capture('kit filled');
      await open('/inventory');
      await press(/^Behind the scenes/);
      await press('Add to cart');
      await press('Outside crew');
      await capture('outside crew picker, empty');
      await fill('Search, or type a new name', 'Tomas Lindqvist');
      await capture('outside crew picker, new name');
    },
  },
  {
    name: 'list',
    async run({open, press, fill, setOffline, capture}) {
      await open('/shoots');
      await capture('upcoming');
      await press('Calendar');
      await capture('calendar');
      await setOffline(true);
      await press('New shoot');
      await fill('Name', LONG_NAME);
      await press('Kits');
      await press('Sound kit');
      await capture('kit clash');
      await press('Done');
      await fill('Travel rate a day', '62,5');
      await capture('editor');
      await press('Save');
      await capture('pending shoot');
    },
  },
  {
    name: 'detail',
    async run({api, open, press, scanCode, scroll, capture}) {
      const shoot = await api.findRecord('shoots', {
        name: 'Harbour documentary',
      });
      await open(`/shoots/${shoot.id}`);
      await capture('detail');
      await press('Return all');
      await capture('return extra gear');
      await press('Cancel');
      await press(/^Extra gear/);
      await capture('extra gear');
      await press('Back');
      await scroll(700);
      await capture('detail, scrolled');
      await press('Return kit');
      await press('Scan');
      await scanCode('K-0003');
      await capture('return by scanning');
      await press('Close');
      await capture('return list');
    },
  },
  {
    name: 'kits',
    async run({api, open, press, capture}) {
      const shoot = await api.findRecord('shoots', {name: 'Studio promo'});
      const kit = await api.findRecord('kits', {name: 'Lighting kit'});
      await open(`/shoots/${shoot.id}/kits/${kit.id}`);
      await capture('staying behind');
      await open('/kits');
      await capture('kits');
      await press('Interview kit');
      await capture('kit editor');
    },
  },
  {
    name: 'crew',
    async run({open, press, capture}) {
      await open('/crew');
      await capture('crew');
      await press('Tomas Lindqvist');
      await capture('person');
      await press('Edit outside crew');
      await capture('outside crew editor');
    },
  },
];
