import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  typeInto,
  waitForServer,
} from '../../../test/harness';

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
