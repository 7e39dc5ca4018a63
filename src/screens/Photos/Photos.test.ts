import {
  createWorkspace,
  launchApp,
  openPath,
  type Phone,
  press,
  screen,
  type TestMember,
  typeInto,
  waitFor,
  waitForServer,
} from '../../../test/harness';

// One pixel. The server judges an upload by its content, so a PNG serves as well as a JPEG.
const IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const HAS_PHOTO = {photoUrl: expect.stringMatching(/^\/photos\//)};

let admin: TestMember;

beforeEach(async () => {
  admin = await createWorkspace();
});

async function saveWithPhoto(phone: Phone, content: Uint8Array = IMAGE) {
  phone.device.photoPicker.nextPhoto = content;
  await press('Add photo');
  await press('Take photo');
  await screen.findByText('Change photo');
  await press('Save');
}

async function waitForEditorToClose() {
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
}

test('the photo of an item that was created offline survives a restart', async () => {
  const phone = await launchApp(admin);
  phone.goOffline();
  await openPath('edit-item');
  await typeInto('Name', 'Tripod');
  await typeInto('Asset tag', 'R-001');
  await saveWithPhoto(phone);
  await waitForEditorToClose();

  await phone.device.files.clearTemporaryFiles();
  await phone.restartApp();
  await phone.goOnline();

  await waitForServer(() => admin.get('/items'), {results: [HAS_PHOTO]});
});

test('an uploaded photo leaves no file on the phone', async () => {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  await openPath(`edit-item/${item.id}`);

  await saveWithPhoto(phone);

  await waitForServer(() => admin.get(`/items/${item.id}`), HAS_PHOTO);
  await waitFor(() => expect(phone.device.files.durableUris.size).toBe(0));
});

test('a stalled upload does not delay other changes', async () => {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  phone.link.getFault = ({path}) =>
    path.endsWith('/photo') ? 'hang' : undefined;
  await openPath(`edit-item/${item.id}`);
  await saveWithPhoto(phone);
  await waitForEditorToClose();

  await openPath(`edit-item/${item.id}`);
  await typeInto('Location', 'Bay 3');
  await press('Save');

  await waitForServer(() => admin.get(`/items/${item.id}`), {
    location: 'Bay 3',
    photoUrl: null,
  });
});

test('an upload is repeated after a server error', async () => {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  const faults = [503];
  phone.link.getFault = ({path}) =>
    path.endsWith('/photo') ? faults.pop() : undefined;
  await openPath(`edit-item/${item.id}`);

  await saveWithPhoto(phone);

  await waitForServer(() => admin.get(`/items/${item.id}`), HAS_PHOTO);
});

test('a file that is not an image is explained on the Sync screen', async () => {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  await openPath(`edit-item/${item.id}`);
  await saveWithPhoto(phone, Buffer.from('not an image'));
  await waitForEditorToClose();

  await press('Sync: 1 to review');

  expect(
    await screen.findByText("That file isn't a JPEG, PNG or WebP image."),
  ).toBeOnTheScreen();
});

test('a photo can be removed', async () => {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  await openPath(`edit-item/${item.id}`);
  await saveWithPhoto(phone);
  await waitForServer(() => admin.get(`/items/${item.id}`), HAS_PHOTO);
  await openPath(`edit-item/${item.id}`);

  await press('Change photo');
  await press('Remove photo');
  await screen.findByText('Add photo');
  await press('Save');

  await waitForServer(() => admin.get(`/items/${item.id}`), {photoUrl: null});
});

test('a full storage keeps the editor open with its photo', async () => {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  jest
    .spyOn(phone.device.files, 'copyToDurableStorage')
    .mockRejectedValue(new Error('ENOSPC'));
  await openPath(`edit-item/${item.id}`);

  await saveWithPhoto(phone);

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('Change photo')).toBeOnTheScreen();
});

test('a denied permission is explained', async () => {
  const phone = await launchApp(admin);
  phone.device.photoPicker.isPermissionDenied = true;
  await openPath('edit-item');

  await press('Add photo');
  await press('Take photo');

  expect(
    await screen.findByText('Allow Kitcall to use the camera in Settings.'),
  ).toBeOnTheScreen();
});

test('a new repair ticket gets its photo', async () => {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  await openPath(`edit-repair?itemId=${item.id}`);
  await typeInto('Issue', 'Cracked screen');

  await saveWithPhoto(phone);

  await waitForServer(() => admin.get('/tickets'), {results: [HAS_PHOTO]});
});

test('the photo of an item that was deleted meanwhile can go to another item', async () => {
  const item = await admin.createItem();
  const otherItem = await admin.createItem({name: 'Tripod'});
  const phone = await launchApp(admin);
  phone.goOffline();
  await openPath(`edit-item/${item.id}`);
  await saveWithPhoto(phone);
  await waitForEditorToClose();
  await admin.delete(`/items/${item.id}`);
  await phone.goOnline();

  await press('Sync: 1 to review');
  await press('Choose item');
  await press('Tripod');

  await waitForServer(() => admin.get(`/items/${otherItem.id}`), HAS_PHOTO);
});

test('using the existing item in place of a duplicate keeps the photo', async () => {
  const phone = await launchApp(admin);
  phone.goOffline();
  await openPath('edit-item');
  await typeInto('Name', 'Tripod');
  await typeInto('Asset tag', 'R-001');
  await saveWithPhoto(phone);
  await waitForEditorToClose();
  const item = await admin.createItem({name: 'Sachtler', assetTag: 'R-001'});
  await phone.goOnline();

  await press(/^Sync: 1 to review/);
  await press('Use the existing item: Sachtler');

  await waitForServer(() => admin.get(`/items/${item.id}`), HAS_PHOTO);
});
