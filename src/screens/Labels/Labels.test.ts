import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  waitFor,
} from '../../../test/harness';

async function chooseLocation() {
  const admin = await createWorkspace();
  await admin.createItem({location: 'Bay 2'});
  await admin.createItem({location: 'Bay 2'});
  await admin.createItem({location: 'Van'});
  const phone = await launchApp(admin);
  await openPath('labels');
  await press('By location');
  await press('Bay 2');
  return phone;
}

test('the labels of a location are shared as a PDF with one roll label a page', async () => {
  const {sharedFiles} = (await chooseLocation()).device.shareSheet;
  await press(/Paper/);
  await press(/Dymo/);

  await press('Print or share 2 labels');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const pdf = Buffer.from(sharedFiles[0]!.bytes).toString('latin1');
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(2);
});

test('without a connection, the screen says that printing needs one', async () => {
  const phone = await chooseLocation();

  phone.goOffline();

  expect(await screen.findByText(/need a connection/)).toBeOnTheScreen();
});
