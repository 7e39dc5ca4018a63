import type {Scenario} from '../scenario';

/** The screens that the README shows. */
export const scenarios: Scenario[] = [
  {
    name: 'main job',
    async run({api, open, press, scanCode, capture}) {
      await open('/');
      await capture('home');
      await press('Scan');
      await scanCode('G-0031');
      await scanCode('K-0001');
      await scanCode('C-0007');
      await capture('scanner');
      await press(/^Review/);
      await capture('cart');
      const shoot = await api.findRecord('shoots', {
        name: 'Harbour documentary',
      });
      await open(`/shoots/${shoot.id}`);
      await capture('shoot');
    },
  },
];
