import type {Scenario, ScenarioContext} from '../scenario';

const LONG_NAME =
  'ARRI Alexa Mini LF production set with cage, viewfinder and 15 mm baseplate';

async function getItemId({api}: ScenarioContext, assetTag: string) {
  return (await api.findRecord('items', {assetTag})).id;
}

/** Draws a lens, and picks it as the photo of the open editor. */
async function addPhoto({press, runOnDevice}: ScenarioContext) {
  await runOnDevice(async device => {
    const canvas = new OffscreenCanvas(800, 600);
    const context = canvas.getContext('2d')!;
    ['#c9b79c', '#1b1d22', '#3a3f49', '#101218', '#27496d', '#0a0d14'].forEach(
      (color, index) => {
        context.fillStyle = color;
        context.beginPath();
        context.arc(
          400,
          300,
          index === 0 ? 600 : 290 - index * 42,
          0,
          2 * Math.PI,
        );
        context.fill();
      },
    );
    const blob = await canvas.convertToBlob({type: 'image/jpeg'});
    device.photoPicker.nextPhoto = new Uint8Array(await blob.arrayBuffer());
  });
  await press('Add photo');
  await press('Take photo');
}

export const scenarios: Scenario[] = [
  {
    name: 'inventory',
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
    name: 'item',
    async run(context) {
      const {open, press, fill, scroll, capture, setOffline} = context;
      await open(`/items/${await getItemId(context, 'C-0007')}`);
      await capture('detail');
      await scroll(2000);
      await capture('detail-end');
      await press('History: See all');
      await capture('history');
      await press('Back');
      await press('Note');
      await fill('New note', 'The rain cover is in the van.');
      await capture('notes');
      await setOffline(true);
      await open(`/items/${await getItemId(context, 'L-0112')}`);
      await capture('overdue-offline');
    },
  },
  {
    name: 'item-edit',
    async run(context) {
      const {open, press, fill, scroll, capture} = context;
      await open(`/items/${await getItemId(context, 'L-0114')}`);
      await press('Edit item');
      await addPhoto(context);
      await capture('photo');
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
    name: 'photo-of-deleted-item',
    account: 'newWorkspace',
    async run(context) {
      const {api, open, press, capture, setOffline} = context;
      const item = await api.send('POST', '/items', {
        name: 'Laowa 24 f/14 Probe',
        assetTag: 'L-0001',
      });
      await open(`/edit-item/${item.id}`);
      await addPhoto(context);
      await setOffline(true);
      await press('Save');
      await api.send('DELETE', `/items/${item.id}`);
      await setOffline(false);
      await press('Sync: 1 to review');
      await capture('needs-attention');
    },
  },
  {
    name: 'case',
    async run(context) {
      const {open, press, scanCode, capture} = context;
      await open(`/items/${await getItemId(context, 'K-0003')}`);
      await capture('detail');
      await press('Contents: Pack');
      await capture('contents');
      await press('Pack by scanning');
      await scanCode('P-0014');
      await capture('packing');
    },
  },
  {
    name: 'nfc',
    async run({open, press, capture, runOnDevice}) {
      await open('/write-nfc');
      await capture('no-item');
      await press('Choose item or case');
      await press('Ambient QP boom pole');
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
    name: 'new-workspace',
    account: 'newWorkspace',
    async run({api, open, capture}) {
      await open('/inventory');
      await capture('inventory-empty');
      const item = await api.send('POST', '/items', {
        name: LONG_NAME,
        assetTag: 'CAMERA-2027-000001',
        isCase: true,
      });
      await open(`/items/${item.id}`);
      await capture('long-name');
      await api.send('DELETE', `/items/${item.id}`);
      await capture('deleted-elsewhere');
    },
  },
];
