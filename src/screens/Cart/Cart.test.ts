import {
  act,
  createWorkspace,
  fireEvent,
  launchApp,
  Phone,
  press,
  screen,
  typeInto,
  waitForServer,
} from '../../../test/harness';

let admin;

beforeEach(async () => {
  admin = await createWorkspace();
});

async function launchAndScan(...codes: string[]) {
  const phone = await launchApp(admin);
  await press('Scan');
  for (const code of codes) {
    await phone.scanCode(code);
  }
  return phone;
}

function waitForItem(item, expected) {
  return waitForServer(() => admin.get(`/items/${item.id}`), expected);
}

async function createNestedCase() {
  const outerCase = await admin.createItem({
    name: 'A-cam case',
    assetTag: 'K-1',
    isCase: true,
  });
  const pouch = await admin.createItem({
    name: 'Pouch',
    isCase: true,
    parentCaseId: outerCase.id,
  });
  const card = await admin.createItem({
    name: 'Card',
    assetTag: 'D-1',
    parentCaseId: pouch.id,
  });
  return {outerCase, pouch, card};
}

describe('scanner', () => {
  test('a scanned case brings everything inside it, at any depth', async () => {
    const {card} = await createNestedCase();
    await launchAndScan('K-1');

    await press('Review 3 items');
    await press('Check out 3 items');

    await waitForItem(card, {holderId: admin.id});
  });

  test('an item that is already in the cart gets a warning', async () => {
    await createNestedCase();

    const phone = await launchAndScan('K-1', 'D-1');

    expect(
      await screen.findByText('Card is already in the cart'),
    ).toBeOnTheScreen();
    expect(phone.device.haptics.played).toEqual(['success', 'warning']);
  });

  test('scanning what I hold into an empty cart starts a return', async () => {
    const {outerCase, pouch, card} = await createNestedCase();
    await admin.checkOut([outerCase, pouch, card]);
    await launchAndScan('K-1');

    await press('Review 3 items');
    await press('Return 3 items');

    await waitForItem(card, {status: 'available'});
  });

  test('an item created for an unknown code goes into the cart', async () => {
    await launchAndScan('NEW-7');

    await press('Create item with this tag');
    await typeInto('Name', 'Slate');
    await press('Save');

    expect(
      await screen.findByRole('button', {name: 'Review 1 item'}),
    ).toBeOnTheScreen();
  });

  test('a code is not called unknown before the first sync has finished', async () => {
    const phone = await Phone.create();
    await phone.storeSession(admin);
    phone.goOffline();
    await phone.startApp();

    await press('Scan');
    await phone.scanCode('A-1');

    expect(await screen.findByText(/Still syncing/)).toBeOnTheScreen();
    expect(screen.queryByText('Create item with this tag')).toBeNull();
  });

  test('a tag can be typed when the camera is denied', async () => {
    await admin.createItem({assetTag: 'A-001'});
    await launchApp(admin, {
      prepareDevice: device => (device.camera.permission = 'denied'),
    });
    await press('Scan');

    await typeInto('Asset tag', ' a-001');
    await press('Look up');

    expect(await screen.findByText('Sony FX6 added')).toBeOnTheScreen();
  });

  test('a tapped NFC sticker adds its item', async () => {
    const item = await admin.createItem();
    const phone = await launchAndScan();

    await press('Tap a tag');
    await act(async () =>
      phone.device.nfc.tapSticker({
        uid: '04A1B2C3D4E580',
        url: `https://kitcall.example/i/${item.id}`,
      }),
    );

    expect(await screen.findByText('Sony FX6 added')).toBeOnTheScreen();
  });

  test('an item created for an unknown NFC sticker goes into the cart', async () => {
    const phone = await launchAndScan();
    await press('Tap a tag');
    await act(async () => phone.device.nfc.tapSticker({uid: '04A1B2C3D4E580'}));

    await press('Create item with this tag');
    await typeInto('Name', 'Slate');
    await typeInto('Asset tag', 'S-1');
    await press('Save');

    expect(
      await screen.findByRole('button', {name: 'Review 1 item'}),
    ).toBeOnTheScreen();
  });

  test('the torch can be switched on', async () => {
    const phone = await launchAndScan();

    await press('Turn torch on');

    expect(phone.device.camera.isTorchOn).toBe(true);
  });

  test('an item that a teammate holds can be taken over', async () => {
    const item = await admin.createItem({assetTag: 'A-1'});
    await (await admin.inviteMember()).checkOut([item]);
    await launchAndScan('A-1');

    await press('Take over: Sony FX6');
    await press('Review 1 item');
    await press('Check out 1 item');

    await waitForItem(item, {holderId: admin.id});
  });
});

describe('cart', () => {
  let item;

  beforeEach(async () => {
    item = await admin.createItem({assetTag: 'A-1'});
  });

  async function reviewItem() {
    const phone = await launchAndScan('A-1');
    await press('Review 1 item');
    return phone;
  }

  test('an item in repair stays behind while the rest of its case goes out', async () => {
    const {card} = await createNestedCase();
    await admin.post('/tickets', {itemId: card.id, issue: 'Unreadable'});
    await launchAndScan('K-1');

    await press('Review 2 items');

    expect(
      await screen.findByRole('heading', {name: 'Staying behind'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: /Card.*From A-cam case.*In repair/}),
    ).toBeOnTheScreen();
  });

  test('a case expands to show its contents', async () => {
    await createNestedCase();
    await launchAndScan('K-1');
    await press('Review 3 items');

    await fireEvent.press(await screen.findByRole('button', {expanded: false}));

    expect(
      await screen.findByRole('button', {name: 'Remove Card'}),
    ).toBeOnTheScreen();
  });

  test('confirming twice makes one checkout, shown as a success', async () => {
    await reviewItem();
    const button = await screen.findByRole('button', {
      name: 'Check out 1 item',
    });

    await act(async () => {
      button.props.onClick({});
      button.props.onClick({});
    });

    await waitForItem(item, {holderId: admin.id});
    await screen.findByText('Up to date');
    expect((await admin.get('/checkouts')).results).toHaveLength(1);
  });

  test('it can go to a teammate', async () => {
    const teammate = await admin.inviteMember('Jon Keller');
    await reviewItem();

    await press('Teammate', 'radio');
    await press('Jon Keller');
    await press('Check out 1 item');

    await waitForItem(item, {holderId: teammate.id});
  });

  test('it can go to outside crew', async () => {
    const crew = await admin.post('/outside-crew', {name: 'Ana Sousa'});
    await reviewItem();

    await press('Outside crew', 'radio');
    await press('Ana Sousa');
    await press('Check out 1 item');

    await waitForItem(item, {holderId: crew.id, holderType: 'crew'});
  });

  test('it takes a due date', async () => {
    const phone = await reviewItem();

    await press('Due back');
    await act(async () =>
      phone.device.datePicker.selectDate(new Date('2099-01-15T17:00:00Z')),
    );
    await press('Done');
    await press('Check out 1 item');

    await waitForServer(() => admin.get('/checkouts'), {
      results: [{dueAt: '2099-01-15T17:00:00Z'}],
    });
  });

  test('it survives a restart', async () => {
    const phone = await reviewItem();

    await phone.restartApp();
    await press('Scan');

    expect(
      await screen.findByRole('button', {name: 'Review 1 item'}),
    ).toBeOnTheScreen();
  });

  test('it keeps its items when the storage is full', async () => {
    const phone = await reviewItem();
    phone.device.storage.isFull = true;

    await press('Check out 1 item');

    expect(
      await screen.findByText(/Not saved: this phone's storage is full/),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Check out 1 item'}),
    ).toBeOnTheScreen();
  });

  test('a damaged return opens a repair ticket', async () => {
    await admin.checkOut([item]);
    await reviewItem();

    await press('Good');
    await press('Damaged', 'radio');
    await typeInto("What's wrong with it?", 'Loose SDI port');
    await press('Done');
    await press('Return 1 item');

    await waitForServer(() => admin.get('/tickets'), {
      results: [{itemId: item.id, issue: 'Loose SDI port'}],
    });
  });

  test('a missing item stays open on its checkout, flagged', async () => {
    const checkout = await admin.checkOut([item]);
    await reviewItem();

    await press('Good');
    await press('Missing', 'radio');
    await press('Done');
    await press('Return 1 item');

    await waitForServer(() => admin.get(`/checkouts/${checkout.id}`), {
      state: 'open',
      missingItemIds: [item.id],
    });
  });
});
