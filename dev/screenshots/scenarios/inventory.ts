import {addPhoto, getItemId} from '../gearSteps';
import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    async run({open, press, fill, capture}) {
      await open('/inventory');
      await capture('list');
      await press('Category');
      await capture('categories');
      await press('Monitors');
      await capture('filtered');
      await fill('Name, serial or tag', 'zzz');
      await capture('no-results');
    },
  },
  {
    name: 'editor',
    async run(context) {
      const {open, press, fill, scroll, capture} = context;
      await open(`/items/${await getItemId(context, 'L-0114')}`);
      await press('Edit item');
      await addPhoto(context);
      await capture('photo');
      await scroll(600);
      await capture('case fields');
      await scroll(2000);
      await capture('manage');
      await press('Add copies');
      await fill('Number of copies', '4');
      await capture('copies');
      await press('Close');
      await press('Save');
      await capture('detail-with-photo');
      await press('View photo');
      await capture('photo-viewer');
      await open(
        '/edit-item?scannedCode=https%3A%2F%2Fold.example%2Fhardware%2F12',
      );
      await press('Save');
      await capture('errors');
    },
  },
  {
    name: 'editor dialogs',
    prepareDevice: device => {
      device.photoPicker.isPermissionDenied = true;
    },
    async run(context) {
      const {open, press, fill, capture} = context;
      await open(`/edit-item/${await getItemId(context, 'G-0004')}`);
      await press('Add photo');
      await capture('photo source');
      await press('Take photo');
      await capture('photo denied');
      await fill('Name', 'SkyPanel');
      await press('Back');
      await capture('discard');
      await press('Keep editing');
      await press('Delete item');
      await capture('delete');
    },
  },
  {
    name: 'case',
    async run(context) {
      const {open, press, scanCode, capture} = context;
      await open(`/items/${await getItemId(context, 'K-0003')}`);
      await capture('case');
      await press('Contents: Pack');
      await capture('contents');
      await press('Pack by scanning');
      await scanCode('P-0014');
      await capture('packing');
    },
  },
];
