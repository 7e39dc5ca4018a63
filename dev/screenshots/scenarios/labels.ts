import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'print',
    async run({open, press, setOffline, capture}) {
      await open('/labels');
      await capture('empty');
      await press('By location');
      await press('Bay 3');
      await press('Skip one more label');
      await capture('chosen');
      await press(/Avery/);
      await capture('paper');
      await press('Close');
      await setOffline(true);
      await capture('offline');
    },
  },
];
