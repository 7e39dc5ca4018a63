import {Linking} from 'react-native';
import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  type TestMember,
  typeInto,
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

test("a member's menu has no office section", async () => {
  await launchApp(await (await createWorkspace()).inviteMember());

  await press('Open menu');

  await screen.findByRole('menuitem', {
    name: 'Crew',
    includeHiddenElements: true,
  });
  expect(
    screen.queryByText(/^(Customers|Quotes and rentals|Sales|Parcels)$/, {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});

describe('customers', () => {
  test('a new customer reaches the server', async () => {
    const admin = await createWorkspace();
    await launchApp(admin);

    await openPath('edit-customer');
    await typeInto('Name', 'Bright Studio');
    await typeInto('E-mail', 'Ana@bright.example');
    await press('Save');

    await waitForServer(() => admin.get('/customers'), {
      results: [{name: 'Bright Studio', email: 'ana@bright.example'}],
    });
  });

  test("a customer's page lists their quotes and sales", async () => {
    const admin = await createWorkspace();
    const customer = await admin.post('/customers', {name: 'Bright Studio'});
    const body = {
      customerId: customer.id,
      lines: [{label: 'Gaffer tape', qty: 1, unitPrice: '18'}],
    };
    await admin.post('/quotes', body);
    await admin.post('/sales', body);
    await launchApp(admin);

    await openPath(`customers/${customer.id}`);

    expect(await screen.findByText('Quote Q-0001')).toBeOnTheScreen();
    expect(screen.getByText('Gaffer tape')).toBeOnTheScreen();
  });
});

describe('sales', () => {
  async function enterSale(admin: TestMember) {
    const customer = await admin.post('/customers', {name: 'Bright Studio'});
    const phone = await launchApp(admin);
    await openPath(`edit-sale?customerId=${customer.id}`);
    await press('Gear');
    await press('Sony FX6');
    await press('Done');
    return phone;
  }

  test('selling an item retires it after a confirmation', async () => {
    const admin = await createWorkspace();
    const item = await admin.createItem({name: 'Sony FX6'});
    await enterSale(admin);

    await press('Save');
    await press('Sell and retire');

    await waitForServer(() => admin.get(`/items/${item.id}`), {
      status: 'retired',
    });
  });

  test('an offline sale that the server refused reopens with what was entered', async () => {
    const admin = await createWorkspace();
    const item = await admin.createItem({
      name: 'Sony FX6',
      replacementValue: '4200',
    });
    const phone = await enterSale(admin);
    phone.goOffline();
    await press('Save');
    await press('Sell and retire');
    await admin.checkOut([item]);
    await phone.goOnline();

    await openPath('sync');
    await press('Edit');

    expect(await screen.findByLabelText('Total: €4,200.00')).toBeOnTheScreen();
  });

  test('selling a checked-out item is refused beside the lines', async () => {
    const admin = await createWorkspace();
    await admin.checkOut([await admin.createItem({name: 'Sony FX6'})]);
    await enterSale(admin);

    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Sony FX6 is checked out/,
    );
  });
});

describe('parcels', () => {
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
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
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
});
