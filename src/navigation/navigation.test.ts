import {
  createWorkspace,
  launchApp,
  openSection,
  press,
  screen,
} from '../../test/harness';

test('a section of another tab selects that tab', async () => {
  await launchApp(await createWorkspace());

  await openSection('Kits');

  expect(
    await screen.findByRole('tab', {name: 'Inventory', selected: true}),
  ).toBeOnTheScreen();
});

test('pressing the selected tab goes back to its first screen', async () => {
  await launchApp(await createWorkspace());
  await openSection('Crew');

  await press('Shoots', 'tab');

  expect(await screen.findByText('No shoots yet')).toBeOnTheScreen();
});

test('the side menu counts the unresolved repairs', async () => {
  const admin = await createWorkspace();
  const item = await admin.createItem();
  await admin.post('/tickets', {itemId: item.id, issue: 'Loose SDI port'});
  await launchApp(admin);

  await press('Open menu');

  // The menu is revealed by an animation, which does not run under Jest.
  expect(
    await screen.findByRole('menuitem', {
      name: /^Repairs\s*1$/,
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});
