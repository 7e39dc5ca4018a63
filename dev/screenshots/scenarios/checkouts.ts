import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    async run({open, press, setOffline, capture}) {
      await open('/checkouts?filter=all');
      await capture('checkouts');
      await press(/Jon Keller/);
      await capture('checkout');
      await open('/checkouts?filter=closed');
      await press(/Jon Keller/);
      await capture('closed checkout');
      await setOffline(true);
      await open('/checkouts?filter=closed');
      await capture('closed checkouts, offline');
    },
  },
];
