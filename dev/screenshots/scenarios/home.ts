import demoLogins from '../../demoLogins.json';
import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'admin',
    async run({open, scroll, capture}) {
      await open('/');
      await capture('home');
      await scroll(2000);
      await capture('home, end');
    },
  },
  {
    name: 'first sync',
    account: 'signedOut',
    async run({page, open, press, fill, capture}) {
      // A route handler that never answers keeps the first pull open.
      await page.route(/\/sync\b/, () => {});
      await open('/');
      await fill('E-mail', 'jon@northlight.example');
      await fill('Password', demoLogins.password);
      await press('Sign in');
      await page.getByRole('progressbar').waitFor();
      await capture('first sync');
    },
  },
  {
    name: 'first day',
    account: 'newWorkspace',
    async run({open, press, fill, scanCode, setOffline, capture}) {
      await open('/inventory');
      await capture('no gear');
      await open('/checkouts');
      await capture('no checkouts');
      await open('/cart');
      await press('Add by search');
      await capture('no gear to pick');
      await open('/');
      await capture('welcome');
      await setOffline(true);
      await press('Add your first item');
      await capture('first item');
      await fill('Name', 'Sony FX6');
      await fill('Asset tag', 'C-1');
      await press('Save');
      await press('Scan');
      await scanCode('C-1');
      await press(/^Review/);
      await press('Check out 1 item');
      await capture('first checkout, offline');
    },
  },
];
