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

let admin: TestMember;

beforeEach(async () => {
  admin = await createWorkspace();
});

function createItem(name: string, location = 'Bay 2', fields = {}) {
  return admin.createItem({name, location, ...fields});
}

async function startCount(scopeName: RegExp = /Bay 2/) {
  const phone = await launchApp(admin);
  await openPath('stocktakes');
  await press('New stocktake');
  await press(scopeName);
  return phone;
}

async function scanCodes(
  phone: Awaited<ReturnType<typeof launchApp>>,
  codes: string[],
) {
  await press('Scan items');
  for (const code of codes) {
    await phone.scanCode(code);
  }
  await press(/^Review/);
}

test('an offline count saves found, missing, checked out and unexpected items', async () => {
  const found = await createItem('Camera');
  const missing = await createItem('Tripod');
  const checkedOut = await createItem('Boom');
  const unexpected = await createItem('Slate', 'Van');
  await admin.checkOut([checkedOut]);
  const phone = await startCount();
  phone.goOffline();

  await scanCodes(phone, [found.assetTag, unexpected.assetTag]);
  await press('Finish');
  await press('Save result');
  await screen.findByText('Move 1 item here');
  await phone.goOnline();

  await waitForServer(() => admin.get('/stocktakes'), {
    results: [
      {
        foundItemIds: [found.id],
        missingItemIds: [missing.id],
        checkedOutItemIds: [checkedOut.id],
        unexpectedItemIds: [unexpected.id],
      },
    ],
  });
});

test('a count in progress survives a restart', async () => {
  await createItem('Camera');
  await createItem('Tripod');
  const phone = await startCount();
  phone.goOffline();
  await press('Camera', 'checkbox');

  await phone.restartApp();
  await openPath('stocktakes');

  expect(await screen.findByText('1 of 2 found')).toBeOnTheScreen();
});

test('only the chosen unexpected items are moved', async () => {
  const camera = await createItem('Camera');
  const slate = await createItem('Slate', 'Van');
  const lamp = await createItem('Lamp', 'Van');
  const phone = await startCount();
  await scanCodes(phone, [camera.assetTag, slate.assetTag, lamp.assetTag]);
  await press('Finish');

  await press('Move Lamp', 'checkbox');
  await press('Move 1 item here');

  await waitForServer(() => admin.get('/items'), {
    results: [
      {},
      {name: 'Lamp', location: 'Van'},
      {name: 'Slate', location: 'Bay 2'},
    ],
  });
});

test('an item found by search is packed into the counted case', async () => {
  const lensCase = await createItem('Lens case', 'Bay 2', {isCase: true});
  const lens = await createItem('Zeiss 50', 'Van');
  await startCount(/Lens case/);
  await typeInto('Name, serial or tag', 'zeiss');
  await press('Zeiss 50', 'checkbox');
  await press('Finish');

  await press('Move 1 item here');

  await waitForServer(() => admin.get(`/items/${lens.id}`), {
    parentCaseId: lensCase.id,
  });
});

test('the contents of a scanned case are counted on request', async () => {
  const lensCase = await createItem('Lens case', 'Bay 2', {isCase: true});
  await createItem('Zeiss 50', '', {parentCaseId: lensCase.id});
  const phone = await startCount();
  await press('Scan items');
  await phone.scanCode(lensCase.assetTag);

  await press('Count the item inside');

  expect(await screen.findByText('Review 2 of 2 found')).toBeOnTheScreen();
});

test('a discarded count is gone', async () => {
  await createItem('Camera');
  await startCount();
  await press('Camera', 'checkbox');

  await press('Discard this count');
  await press('Discard');

  expect(await screen.findByText('No stocktakes yet')).toBeOnTheScreen();
});
