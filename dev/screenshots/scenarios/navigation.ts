import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'admin',
    async run({open, press, page, capture}) {
      await open('/tasks');
      await press('Open menu');
      await capture('menu');
      await page
        .getByRole('menuitem', {name: 'Settings'})
        .scrollIntoViewIfNeeded();
      await capture('menu, scrolled');
    },
  },
  {
    name: 'member',
    account: 'member',
    async run({open, press, capture}) {
      await open('/shoots');
      await press('Open menu');
      await capture('menu of a member');
    },
  },
];
