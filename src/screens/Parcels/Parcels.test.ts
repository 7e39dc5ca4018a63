import {Linking} from 'react-native';
import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  type TestMember,
  waitForServer,
} from '../../../test/harness';

const UPS_NUMBER = '1Z5R89390357567127';

function createParcel(admin: TestMember, fields = {}) {
  return admin.post('/parcels', {
    trackingNo: UPS_NUMBER,
    direction: 'in',
    transitFrom: '2020-02-25',
    transitTo: '2020-03-01',
    ...fields,
  });
}

test('a scanned barcode fills in the number and the carrier', async () => {
  const phone = await launchApp(await createWorkspace());
  await openPath('edit-parcel');

  await press('Scan tracking barcode');
  await phone.scanCode(UPS_NUMBER);

  expect(await screen.findByLabelText('Carrier')).toHaveDisplayValue('UPS');
  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue(
    UPS_NUMBER,
  );
});

test('a barcode of no known carrier is taken only on request', async () => {
  const phone = await launchApp(await createWorkspace());
  await openPath('edit-parcel');

  await press('Scan tracking barcode');
  await phone.scanCode('42022767');
  await press('Use this number');

  expect(await screen.findByLabelText('Tracking number')).toHaveDisplayValue(
    '42022767',
  );
});

test("Track opens the carrier's page", async () => {
  const admin = await createWorkspace();
  const parcel = await createParcel(admin);
  await launchApp(admin);

  await openPath(`edit-parcel/${parcel.id}`);
  await press('Track');

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(`ups.com/.*${UPS_NUMBER}$`),
  );
});

test('a parcel in transit after its window is listed as late', async () => {
  const admin = await createWorkspace();
  await createParcel(admin, {status: 'in_transit'});
  await launchApp(admin);

  await openPath('parcels');

  expect(await screen.findByText('Late')).toBeOnTheScreen();
});

test('a status that was set offline reaches the server', async () => {
  const admin = await createWorkspace();
  const parcel = await createParcel(admin);
  const phone = await launchApp(admin);
  phone.goOffline();
  await openPath(`edit-parcel/${parcel.id}`);
  await press(/^Status/);
  await press('Delivered');
  await press('Save');

  await phone.goOnline();

  await waitForServer(() => admin.get(`/parcels/${parcel.id}`), {
    status: 'delivered',
  });
});
