import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'check out',
    async run({open, press, scanCode, scroll, capture}) {
      await open('/scan');
      await capture('scanner');
      await scanCode('G-0031');
      await scanCode('M-0015');
      await scanCode('G-0004');
      await capture('scanner with items');
      await scanCode('K-0005');
      await capture('scanner with a case');
      await scanCode('XR-2291');
      await capture('unknown code');
      await press(/^Review/);
      await capture('cart');
      await press(/^Prime lens case/);
      await scroll(600);
      await capture('cart, staying behind');
      await scroll(-600);
      await press('Teammate');
      await capture('teammate');
      await press('Jon Keller');
      await press('Due back');
      await capture('due date');
    },
  },
  {
    name: 'return',
    async run({open, press, scanCode, capture}) {
      await open('/cart');
      await capture('empty cart');
      await open('/scan');
      await scanCode('L-0112');
      await press(/^Review/);
      await capture('return');
      await press('Good');
      await press('Damaged');
      await capture('damaged');
    },
  },
  {
    name: 'camera denied',
    prepareDevice: device => {
      device.camera.permission = 'denied';
    },
    async run({open, capture}) {
      await open('/scan');
      await capture('camera denied');
    },
  },
  {
    name: 'typing',
    async run({open, press, fill, capture}) {
      await open('/scan');
      await press('Type a tag');
      await fill('Asset tag', 'G-0004');
      await press('Look up');
      await capture('typing');
      await press('Stop typing');
      await press('Tap a tag');
      await capture('waiting for a sticker');
      await press(/^Review/);
      await press('Add by search');
      await capture('search');
      await press('Done');
      await press('Outside crew');
      await capture('outside crew');
    },
  },
];
