import {
  createWorkspace,
  launchApp,
  press,
  screen,
  typeInto,
  waitForServer,
} from '../harness';

test('check 2: a new item is found by a search for its tag', async () => {
  const admin = await createWorkspace();
  await launchApp(admin);
  await press('Inventory', 'tab');

  await press('New item');
  await typeInto('Name', 'Sony FX6');
  await typeInto('Asset tag', 'A-001');
  await press('Save');
  await typeInto('Name, serial or tag', 'A-001');

  expect(
    await screen.findByRole('button', {name: /Sony FX6/}),
  ).toBeOnTheScreen();
  await waitForServer(() => admin.get('/items?query=A-001'), {
    results: [{name: 'Sony FX6'}],
  });
});
