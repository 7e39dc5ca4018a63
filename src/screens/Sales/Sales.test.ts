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

test("an offline edit of the lines is combined with another admin's when it is reopened", async () => {
  const admin = await createWorkspace();
  const customer = await admin.post('/customers', {name: 'Bright Studio'});
  const line = {label: 'Gaffer tape', qty: 1, unitPrice: '18'};
  const sale = await admin.post('/sales', {
    customerId: customer.id,
    lines: [line],
  });
  const phone = await launchApp(admin);
  await openPath(`edit-sale/${sale.id}`);
  await press('Gaffer tape');
  phone.goOffline();
  await press('Remove');
  await press('Custom line');
  await typeInto('Description', 'Gels');
  await press('Add line');
  await screen.findByText('Gels');
  await press('Save');
  await admin.put(`/sales/${sale.id}`, {
    lines: [line, {...line, label: 'Delivery'}],
  });
  await phone.goOnline();

  await openPath('sync');
  await press('Edit');
  await screen.findByText('Both edits combined');
  await press('Save');

  await waitForServer(() => admin.get(`/sales/${sale.id}`), {
    lines: [{label: 'Delivery'}, {label: 'Gels'}],
  });
});
