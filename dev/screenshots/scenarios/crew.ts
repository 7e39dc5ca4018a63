import type {Scenario} from '../scenario';

const LONG_NAME =
  'Maximiliane Alexandra von Hohenberg-Lindqvist de la Fuente y Fernández de Córdoba';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    async run({open, press, fill, capture}) {
      await open('/crew');
      await capture('list');
      await press('Tomas Lindqvist');
      await capture('person');
      await press('Edit outside crew');
      await capture('editor');
      await press('Back');
      await press('Back');
      await fill('Name or role', 'stunts');
      await capture('no results');
    },
  },
  {
    name: 'new-workspace',
    account: 'newWorkspace',
    async run({api, open, press, fill, setOffline, capture}) {
      const item = await api.send('POST', '/items', {
        name: 'Sony FX6',
        assetTag: 'A-001',
      });
      await open(`/items/${item.id}`);
      await press('Add to cart');
      await press('Outside crew');
      await capture('picker, empty');
      await fill('Search, or type a new name', 'Tomas Lindqvist');
      await capture('picker, new name');

      await open('/crew');
      await capture('no outside crew');
      await setOffline(true);
      await press('New outside crew');
      await fill('Name', LONG_NAME);
      await press('Save');
      await press(/^Maximiliane/);
      await capture('pending person');
    },
  },
];
