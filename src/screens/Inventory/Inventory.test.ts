import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  type TestMember,
  typeInto,
  waitFor,
  waitForServer,
} from '../../../test/harness';

let admin: TestMember;

beforeEach(async () => {
  admin = await createWorkspace();
});

function waitForItem(item: {id: string}, expected: object) {
  return waitForServer(() => admin.get(`/items/${item.id}`), expected);
}

test.each(['etagere', 'étagère'])(
  'a search for "%s" finds Étagère',
  async query => {
    await admin.createItem({name: 'Étagère'});
    await admin.createItem({name: 'Tripod'});
    await launchApp(admin);
    await press('Inventory', 'tab');

    await typeInto('Name, serial or tag', query);

    await waitFor(() => expect(screen.queryByText('Tripod')).toBeNull());
    expect(screen.getByText('Étagère')).toBeOnTheScreen();
  },
);

test('an unknown code can be linked to an existing item', async () => {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  await press('Scan');
  await phone.scanCode('036000291452');

  await press('Link to an existing item');
  await press('Sony FX6');

  await waitForItem(item, {codes: ['036000291452']});
});

test('the item picker of an empty workspace leads to the item editor', async () => {
  await launchApp(admin);
  await openPath('cart');
  await press('Add by search');

  await press('New item');

  expect(await screen.findByLabelText('Asset tag')).toBeOnTheScreen();
});

describe('the item editor', () => {
  test('saves amounts that were typed with a decimal comma', async () => {
    const item = await admin.createItem();
    await launchApp(admin);
    await openPath(`edit-item/${item.id}`);

    await typeInto('Replacement value', '1234,56');
    await typeInto('Weight', '0,89');
    await press('Save');

    await waitForItem(item, {replacementValue: '1234.56', weightGrams: 890});
  });

  test('puts the item in the chosen case', async () => {
    const caseItem = await admin.createItem({name: 'A-cam case', isCase: true});
    const item = await admin.createItem();
    await launchApp(admin);
    await openPath(`edit-item/${item.id}`);

    await press('Packed in');
    await press('A-cam case');
    await press('Save');

    await waitForItem(item, {parentCaseId: caseItem.id});
  });

  test("asks before it replaces a teammate's edit of the same field", async () => {
    const item = await admin.createItem();
    await launchApp(admin);
    await openPath(`edit-item/${item.id}`);
    await typeInto('Location', 'Van');
    await admin.put(`/items/${item.id}`, {location: 'Bay 4'});
    await screen.findByText('Changed since you opened it');

    await press('Save');

    expect(
      await screen.findByText("Replace your teammate's changes?"),
    ).toBeOnTheScreen();
  });

  test('saves an item as a case', async () => {
    const item = await admin.createItem();
    await launchApp(admin);
    await openPath(`edit-item/${item.id}`);

    await press('This is a case', 'switch');
    await press('Save');

    await waitForItem(item, {isCase: true});
  });

  test('keeps a scanned URL as a code of the new item', async () => {
    const code = 'https://old.example/hardware/12';
    await launchApp(admin);
    await openPath(`edit-item?scannedCode=${encodeURIComponent(code)}`);

    await typeInto('Name', 'Tripod');
    await typeInto('Asset tag', 'R-001');
    await press('Save');

    await waitForServer(() => admin.get('/items'), {
      results: [{assetTag: 'R-001', codes: [code]}],
    });
  });

  test('adds copies offline, and skips a tag that is in use', async () => {
    const item = await admin.createItem({assetTag: 'P-008'});
    await admin.createItem({assetTag: 'P-009'});
    const phone = await launchApp(admin);
    phone.goOffline();
    await openPath(`edit-item/${item.id}`);

    await press('Add copies');
    await typeInto('Number of copies', '2');
    await press('Add copies');
    await screen.findByText('2 copies added');
    await phone.goOnline();

    await waitForServer(() => admin.get('/items?query=P-01'), {
      results: expect.arrayContaining([
        expect.objectContaining({assetTag: 'P-010'}),
        expect.objectContaining({assetTag: 'P-011'}),
      ]),
    });
  });

  test('lets an admin retire a missing item', async () => {
    const item = await admin.createItem();
    const checkout = await admin.checkOut([item]);
    await admin.post(`/checkouts/${checkout.id}/return`, {
      missingItemIds: [item.id],
    });
    await launchApp(admin);
    await openPath(`edit-item/${item.id}`);

    await press('Retire item');
    await screen.findByText('Retire Sony FX6?');
    await press('Retire item');

    await waitForItem(item, {status: 'retired', holderId: null});
  });

  test('does not offer to delete an item that is out', async () => {
    const item = await admin.createItem();
    await admin.checkOut([item]);
    await launchApp(admin);

    await openPath(`edit-item/${item.id}`);

    expect(await screen.findByText('Delete item')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Delete item'})).toBeNull();
  });

  test('returns to the inventory after a deletion', async () => {
    await admin.createItem();
    await launchApp(admin);
    await press('Inventory', 'tab');
    await press('Sony FX6');
    await press('Edit item');

    await press('Delete item');
    await press('Delete');

    expect(await screen.findByText('No gear yet')).toBeOnTheScreen();
    await waitForServer(() => admin.get('/items'), {results: []});
  });
});

describe('a case', () => {
  test('is packed by scanning', async () => {
    const caseItem = await admin.createItem({isCase: true});
    const item = await admin.createItem({assetTag: 'A-001'});
    const phone = await launchApp(admin);
    await openPath(`cases/${caseItem.id}/pack`);

    await phone.scanCode(' a-001\r\n');

    await waitForItem(item, {parentCaseId: caseItem.id});
  });

  test('refuses the case that holds it', async () => {
    const outerCase = await admin.createItem({assetTag: 'K-001', isCase: true});
    const pouch = await admin.createItem({
      isCase: true,
      parentCaseId: outerCase.id,
    });
    const phone = await launchApp(admin);
    await openPath(`cases/${pouch.id}/pack`);

    await phone.scanCode('K-001');

    expect(
      await screen.findByText("A case can't go inside itself."),
    ).toBeOnTheScreen();
  });

  test('is unpacked from its list of contents', async () => {
    const caseItem = await admin.createItem({name: 'A-cam case', isCase: true});
    const item = await admin.createItem({parentCaseId: caseItem.id});
    await launchApp(admin);
    await openPath(`cases/${caseItem.id}`);

    await press('Take Sony FX6 out');

    await waitForItem(item, {parentCaseId: null});
  });

  test('is shown again after going back from one of its items', async () => {
    const caseItem = await admin.createItem({name: 'A-cam case', isCase: true});
    await admin.createItem({parentCaseId: caseItem.id});
    await launchApp(admin);
    await openPath(`items/${caseItem.id}`);
    await press('Sony FX6');
    await screen.findByText('Packed in A-cam case');

    await press('Back');

    expect(
      await screen.findByRole('heading', {name: 'A-cam case'}),
    ).toBeOnTheScreen();
  });
});
