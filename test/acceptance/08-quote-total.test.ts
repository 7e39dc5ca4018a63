import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  typeInto,
  waitForServer,
} from '../harness';

async function addCustomLine(
  label: string,
  quantity: string,
  unitPrice: string,
  days: string,
) {
  await press('Custom line');
  await typeInto('Description', label);
  await typeInto('Quantity', quantity);
  await typeInto('Unit price', unitPrice);
  await typeInto('Days', days);
  await press('Add line');
  await screen.findByText(label);
}

test('check 8: two lines with 10% discount and shipping of 20 total 380.00', async () => {
  const admin = await createWorkspace();
  await admin.post('/customers', {name: 'Bright Studio'});
  await launchApp(admin);

  await openPath('quotes');
  await press('New quote');
  await press('Gear or services that you sell');
  await press('Choose');
  await press('Bright Studio');
  await addCustomLine('Aputure 600d Pro', '2', '50', '3');
  await addCustomLine('Prep and testing', '1', '100', '1');
  await typeInto('Discount', '10');
  await typeInto('Shipping', '20');

  expect(await screen.findByLabelText('Total: €380.00')).toBeOnTheScreen();
  await press('Save');
  await waitForServer(() => admin.get('/quotes'), {
    results: [{number: 1, total: '380.00'}],
  });
});
