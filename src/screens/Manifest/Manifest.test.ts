import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  waitFor,
} from '../../../test/harness';

const CAMERA = {
  serial: '402',
  weightGrams: 900,
  replacementValue: '6500.00',
  originCountry: 'JP',
};

async function openManifest(fields: object, {isOffline = false} = {}) {
  const admin = await createWorkspace();
  const item = await admin.createItem({...CAMERA, ...fields});
  const checkout = await admin.checkOut([item]);
  const phone = await launchApp(admin);
  if (isOffline) {
    phone.goOffline();
  }
  await openPath(`manifest?checkoutId=${checkout.id}`);
  return {admin, item, sharedFiles: phone.device.shareSheet.sharedFiles};
}

test('a complete manifest is shared as CSV', async () => {
  const {sharedFiles} = await openManifest({});

  await press('Share CSV');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(Buffer.from(sharedFiles[0]!.bytes).toString()).toContain(
    '1,Sony FX6,402,1,0.900,6500.00,JP',
  );
});

test('a missing value has to be acknowledged before the PDF is shared', async () => {
  const {sharedFiles} = await openManifest({replacementValue: null});

  await press('Share PDF');
  await press('Share anyway');

  await waitFor(() =>
    expect(sharedFiles).toMatchObject([{name: 'Manifest-Mara-Okafor.pdf'}]),
  );
});

test('a value that is filled in leaves the missing ones', async () => {
  const {admin, item} = await openManifest({
    weightGrams: null,
    originCountry: null,
  });
  await screen.findByText(/Missing: Weight, Origin/);

  await admin.put(`/items/${item.id}`, {weightGrams: 900});

  expect(await screen.findByText(/Missing: Origin/)).toBeOnTheScreen();
});

test('without a connection, the screen says that it needs one', async () => {
  await openManifest({}, {isOffline: true});

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
