import {getItemId} from '../gearSteps';
import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'write',
    async run({open, press, capture, runOnDevice}) {
      await open('/write-nfc');
      await capture('no-item');
      await press('Choose item or case');
      await capture('picker');
      await press('Ambient QP boom pole');
      await capture('ready');
      await press('Write sticker');
      await capture('waiting');
      await runOnDevice(({nfc}) => nfc.tapSticker({uid: '04A224B2C35E80'}));
      await capture('occupied');
      await press('Replace link');
      await runOnDevice(({nfc}) =>
        nfc.tapSticker({uid: '04111111111180', fault: 'locked'}),
      );
      await capture('locked');
      await press('Try again');
      await runOnDevice(({nfc}) => nfc.tapSticker({uid: '04222222222280'}));
      await capture('written');
    },
  },
  {
    name: 'switched off',
    prepareDevice: device => {
      device.nfc.isEnabled = false;
    },
    async run(context) {
      const {open, press, capture} = context;
      await open(`/write-nfc/${await getItemId(context, 'K-0003')}`);
      await press('Write sticker');
      await capture('switched off');
    },
  },
];
