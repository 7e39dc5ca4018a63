import type {FakeSticker} from '../../dev/device/FakeNfc';
import {
  act,
  createWorkspace,
  launchApp,
  openSection,
  type Phone,
  press,
  screen,
  waitFor,
} from '../harness';

async function holdSticker({device: {nfc}}: Phone, sticker: FakeSticker) {
  await waitFor(() => expect(nfc.isSessionOpen).toBe(true));
  await act(async () => nfc.tapSticker(sticker));
}

test('check 7: tapping the tag that was written for a case shows its contents', async () => {
  const admin = await createWorkspace();
  const caseItem = await admin.createItem({name: 'A-cam case', isCase: true});
  await admin.createItem({name: 'Sony FX6', parentCaseId: caseItem.id});
  await admin.createItem({name: 'Sigma 50', parentCaseId: caseItem.id});
  const phone = await launchApp(admin);
  const sticker = {uid: '04a224b2c35e80'};
  await openSection('Write NFC tags');
  await press('Choose item or case');
  await press('A-cam case');
  await press('Write sticker');
  await holdSticker(phone, sticker);
  await screen.findByText('Written and verified');
  await press('Done');

  await press('Scan');
  await press('Tap a tag');
  await holdSticker(phone, sticker);

  expect(await screen.findByText('Sony FX6')).toBeOnTheScreen();
  expect(screen.getByText('Sigma 50')).toBeOnTheScreen();
});
