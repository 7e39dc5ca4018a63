import type {FakeSticker} from '../../../dev/device/FakeNfc';
import {
  act,
  createWorkspace,
  launchApp,
  openPath,
  type Phone,
  press,
  screen,
  type TestMember,
  waitFor,
  waitForServer,
} from '../../../test/harness';
import {buildLabelUrl} from '../../domain/codes';

const UID = '04A224B2C35E80';

let admin: TestMember;

beforeEach(async () => {
  admin = await createWorkspace();
});

async function openWriter(item: {id: string}) {
  const phone = await launchApp(admin);
  await openPath(`write-nfc/${item.id}`);
  return phone;
}

async function holdSticker({device: {nfc}}: Phone, sticker: FakeSticker) {
  await waitFor(() => expect(nfc.isSessionOpen).toBe(true));
  await act(async () => nfc.tapSticker(sticker));
}

async function createLinkedItem() {
  const item = await admin.createItem({name: 'Tripod', assetTag: 'R-001'});
  await admin.put(`/items/${item.id}/nfc-tag`, {uid: UID});
  return {
    item,
    sticker: {uid: UID, url: buildLabelUrl(admin.profile.publicUrl, item.id)},
  };
}

test('a written sticker holds the label URL and is linked by its UID', async () => {
  const item = await admin.createItem();
  const phone = await openWriter(item);
  const sticker: FakeSticker = {uid: UID.toLowerCase()};

  await press('Write sticker');
  await holdSticker(phone, sticker);

  await waitForServer(() => admin.get(`/items/${item.id}`), {nfcUid: UID});
  expect(sticker.url).toBe(`${admin.profile.publicUrl}/i/${item.id}`);
});

test('the sticker of another item is left unchanged, and that item is named', async () => {
  const {item: previousItem, sticker} = await createLinkedItem();
  const phone = await openWriter(await admin.createItem());

  await press('Write sticker');
  await holdSticker(phone, sticker);

  expect(
    await screen.findByText('This sticker belongs to Tripod'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/R-001 is still linked/)).toBeOnTheScreen();
  expect(sticker.url).toContain(previousItem.id);
});

test('a confirmed rewrite replaces the earlier link', async () => {
  const {item: previousItem, sticker} = await createLinkedItem();
  const item = await admin.createItem();
  const phone = await openWriter(item);
  await press('Write sticker');
  await holdSticker(phone, sticker);

  await press('Replace link');
  await holdSticker(phone, sticker);

  await waitForServer(() => admin.get(`/items/${item.id}`), {nfcUid: UID});
  expect(await admin.get(`/items/${previousItem.id}`)).toMatchObject({
    nfcUid: null,
  });
});

test.each([
  ['locked', 'This sticker is locked'],
  ['unformatted', "This sticker isn't formatted"],
  ['tooSmall', 'This sticker is too small'],
  ['movedAway', 'The sticker moved away'],
] as const)('the fault %s is explained', async (fault, expectedText) => {
  const phone = await openWriter(await admin.createItem());

  await press('Write sticker');
  await holdSticker(phone, {uid: UID, fault});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a sticker that reads back something else fails verification', async () => {
  const phone = await openWriter(await admin.createItem());
  jest
    .spyOn(phone.device.nfc, 'writeTag')
    .mockResolvedValue({uid: UID, url: null});

  await press('Write sticker');

  expect(
    await screen.findByText("The sticker didn't keep the link"),
  ).toBeOnTheScreen();
});

test('switched-off NFC leads to the settings', async () => {
  const phone = await openWriter(await admin.createItem());
  phone.device.nfc.isEnabled = false;

  await press('Write sticker');
  await press('Open Settings');

  expect(phone.device.nfc.openedSettingsCount).toBe(1);
});

test.each(['Cancel', 'Back'])('%s releases the session', async buttonName => {
  const {nfc} = (await openWriter(await admin.createItem())).device;
  await press('Write sticker');
  await waitFor(() => expect(nfc.isSessionOpen).toBe(true));

  await press(buttonName);

  await waitFor(() => expect(nfc.isSessionOpen).toBe(false));
});

test('a phone without NFC does not offer to write a tag', async () => {
  const item = await admin.createItem();
  await launchApp(admin, {prepareDevice: ({nfc}) => (nfc.hasHardware = false)});

  await openPath(`items/${item.id}`);

  await screen.findByText('Added to the inventory');
  expect(screen.queryByRole('button', {name: 'Write tag'})).toBeNull();
});
