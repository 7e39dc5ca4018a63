import type {Scenario} from '../scenario';

const LONG_NAME =
  'Internationale Dokumentarfilmproduktionsgesellschaft Nordwest mbH & Co. KG Kiel';

export const scenarios: Scenario[] = [
  {
    name: 'customers',
    async run({open, press, capture}) {
      await open('/customers');
      await capture('customers');
      await press('Bright Studio');
      await capture('customer');
      await press('Edit customer');
      await capture('edit customer');
    },
  },
  {
    name: 'first customer offline',
    account: 'newWorkspace',
    async run({open, press, fill, setOffline, capture}) {
      await open('/customers');
      await capture('no customers');
      await setOffline(true);
      await press('New customer');
      await fill('E-mail', 'office@');
      await press('Save');
      await capture('invalid customer');
      await fill('Name', LONG_NAME);
      await fill(
        'E-mail',
        'produktionsleitung@dokumentarfilm-nordwest.example',
      );
      await press('Save');
      await capture('pending customer');
      await press(LONG_NAME);
      await capture('customer without quotes');
      await press('Delete customer');
      await capture('confirm deletion');
    },
  },
];
