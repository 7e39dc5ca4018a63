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

const CUSTOM_LINE = {label: 'Prep', qty: 1, unitPrice: '100'};
const WINDOW = {start: '2031-01-18', end: '2031-01-20'};

async function createQuote(admin: TestMember, fields = {}) {
  const customer = await admin.post('/customers', {name: 'Bright Studio'});
  return admin.post('/quotes', {
    customerId: customer.id,
    lines: [CUSTOM_LINE],
    ...fields,
  });
}

function createRental(
  admin: TestMember,
  item: {id: string; name: string},
  fields = {},
) {
  const line = {
    itemId: item.id,
    label: item.name,
    qty: 1,
    unitPrice: '50',
    days: 3,
  };
  return createQuote(admin, {
    kind: 'rental',
    lines: [line],
    ...WINDOW,
    ...fields,
  });
}

async function openQuote(admin: TestMember, quote: {id: string}) {
  const phone = await launchApp(admin);
  await openPath(`edit-quote/${quote.id}`);
  return phone;
}

test('scanned gear is added at its day rate for the days of the window', async () => {
  const admin = await createWorkspace();
  await admin.createItem({assetTag: 'C-7', dayRate: '170'});
  const phone = await openQuote(
    admin,
    await createQuote(admin, {kind: 'rental', lines: [], ...WINDOW}),
  );

  await press('Gear');
  await press('Scan gear');
  await phone.scanCode('C-7');
  await press('Done');

  expect(await screen.findByLabelText('Total: €510.00')).toBeOnTheScreen();
});

test('gear from the search is billed for 2 days in a window from Sunday to Monday', async () => {
  const admin = await createWorkspace();
  await admin.createItem({name: 'Sony FX6', dayRate: '170'});
  await openQuote(admin, await createQuote(admin, {kind: 'rental', ...WINDOW}));

  await press(/^Rental window/);
  await press('Sun 12 Jan 2031');
  await press('Mon 13 Jan 2031');
  await press('Done');
  await press('Gear');
  await press('Sony FX6');
  await press('Done');

  expect(await screen.findByText('1 × €170.00 × 2 days')).toBeOnTheScreen();
});

test('gear that is quoted for sale starts at its replacement value', async () => {
  const admin = await createWorkspace();
  await admin.createItem({
    name: 'Sony FX6',
    dayRate: '170',
    replacementValue: '5900',
  });
  await openQuote(admin, await createQuote(admin, {kind: 'quote', lines: []}));

  await press('Gear');
  await press('Sony FX6');
  await press('Done');

  expect(await screen.findByLabelText('Total: €5,900.00')).toBeOnTheScreen();
});

test('an amount typed with a decimal comma is unchanged after saving again', async () => {
  const admin = await createWorkspace();
  const quote = await createQuote(admin);
  await launchApp(admin, {languageTags: ['de-DE']});
  await openPath(`edit-quote/${quote.id}`);
  await typeInto('Versand', '1234,56');
  await press('Speichern');
  await waitForServer(() => admin.get(`/quotes/${quote.id}`), {
    shipping: '1234.56',
  });

  await openPath(`edit-quote/${quote.id}`);
  expect(await screen.findByLabelText('Versand')).toHaveDisplayValue('1234,56');
  await typeInto('Konditionen', 'Netto');
  await press('Speichern');

  await waitForServer(() => admin.get(`/quotes/${quote.id}`), {
    terms: 'Netto',
    shipping: '1234.56',
  });
});

test.each([
  ['Discount', '100.5', "This can't be more than 100."],
  ['Shipping', '-1', "This can't be negative."],
])('%s of %s is refused beside its field', async (label, text, message) => {
  const admin = await createWorkspace();
  await openQuote(admin, await createQuote(admin));

  await typeInto(label, text);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('a fractional quantity is refused beside its field', async () => {
  const admin = await createWorkspace();
  await openQuote(admin, await createQuote(admin));

  await press('Prep');
  await typeInto('Quantity', '1.5');
  await press('Done');

  expect(await screen.findByRole('alert')).toHaveTextContent(/whole number/);
});

test('a quote for a new customer is pending offline, and gets its number on reconnection', async () => {
  const phone = await launchApp(await createWorkspace());
  phone.goOffline();
  await openPath('quotes');
  await press('New quote');
  await press('Gear or services that you sell');
  await press('Choose');
  await typeInto('Search, or type a new name', 'Harbour TV');
  await press('Add “Harbour TV”');
  await screen.findByText('Harbour TV');
  await press('Save');
  await screen.findByText('Pending');

  await phone.goOnline();

  expect(await screen.findByText(/^Q-0001/)).toBeOnTheScreen();
});

test('an edit keeps the change that another admin made to a different field', async () => {
  const admin = await createWorkspace();
  const quote = await createQuote(admin);
  await openQuote(admin, quote);
  await typeInto('Discount', '10');

  await admin.put(`/quotes/${quote.id}`, {shipping: '20'});
  await press('Save');

  await waitForServer(() => admin.get(`/quotes/${quote.id}`), {
    total: '110.00',
  });
});

describe('closing a line with typed input', () => {
  async function closeEditedLine() {
    const admin = await createWorkspace();
    await openQuote(admin, await createQuote(admin));
    await press('Prep');
    await typeInto('Quantity', '4');
    await press('Close');
  }

  test('keeps the input if the user keeps editing', async () => {
    await closeEditedLine();

    await press('Keep editing');

    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('4');
  });

  test('leaves the line unchanged if the user discards it', async () => {
    await closeEditedLine();

    await press('Discard');
    await press('Prep');

    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('1');
  });
});

describe('when another admin changes the lines of an open quote', () => {
  async function openOutdatedQuote() {
    const admin = await createWorkspace();
    const quote = await createQuote(admin);
    await openQuote(admin, quote);
    await screen.findByText('Prep');
    await admin.put(`/quotes/${quote.id}`, {
      lines: [{...CUSTOM_LINE, label: 'Delivery'}],
    });
    await screen.findByText('Changed since you opened it');
    return () => admin.get(`/quotes/${quote.id}`);
  }

  test('the editor offers their version', async () => {
    await openOutdatedQuote();

    await press('Load the latest version');

    expect(await screen.findByText('Delivery')).toBeOnTheScreen();
  });

  test('saving edited lines asks before it replaces theirs', async () => {
    const fetchQuote = await openOutdatedQuote();
    await press('Prep');
    await typeInto('Quantity', '4');
    await press('Done');
    await screen.findByLabelText('Total: €400.00');

    await press('Save');
    await press('Save my version');

    await waitForServer(fetchQuote, {lines: [{label: 'Prep', qty: 4}]});
  });
});

describe('when another admin changes the lines during an offline edit', () => {
  async function syncConflictingEdit() {
    const admin = await createWorkspace();
    const quote = await createQuote(admin);
    const phone = await openQuote(admin, quote);
    await press('Prep');
    phone.goOffline();
    await typeInto('Quantity', '4');
    await press('Done');
    await screen.findByLabelText('Total: €400.00');
    await press('Save');
    await admin.put(`/quotes/${quote.id}`, {
      lines: [CUSTOM_LINE, {...CUSTOM_LINE, label: 'Delivery'}],
    });
    await phone.goOnline();
    await openPath('sync');
    await screen.findByText(/Someone else changed these lines first/);
    return () => admin.get(`/quotes/${quote.id}`);
  }

  test('their lines are not replaced', async () => {
    const fetchQuote = await syncConflictingEdit();

    expect(await fetchQuote()).toMatchObject({
      lines: [{label: 'Prep', qty: 1}, {label: 'Delivery'}],
    });
  });

  test('saving the reopened edit stores both changes', async () => {
    const fetchQuote = await syncConflictingEdit();

    await press('Edit');
    await screen.findByText('Both edits combined');
    await press('Save');

    await waitForServer(fetchQuote, {
      lines: [{label: 'Delivery'}, {label: 'Prep', qty: 4}],
    });
  });
});

test("the user's own save does not mark the editor as outdated", async () => {
  const admin = await createWorkspace();
  const {shareSheet} = (await openQuote(admin, await createQuote(admin)))
    .device;
  await typeInto('Shipping', '20');
  await press('Prep');
  await typeInto('Unit price', '7,5');
  await press('Done');
  await screen.findByLabelText('Total: €27.50');

  await press('Share PDF');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  expect(screen.queryByText('Changed since you opened it')).toBeNull();
});

test('a rental warns of gear that another rental has booked', async () => {
  const admin = await createWorkspace();
  const item = await admin.createItem({name: 'Sony FX6'});
  await createRental(admin, item, {status: 'accepted'});

  await openQuote(admin, await createRental(admin, item));

  expect(await screen.findByText(/Sony FX6 is booked/)).toBeOnTheScreen();
});

test('an accepted rental is checked out to its collector, due at the end of the window', async () => {
  const admin = await createWorkspace({timeZone: 'America/Los_Angeles'});
  const item = await admin.createItem();
  const collector = await admin.post('/outside-crew', {name: 'Ana Ruiz'});
  await openQuote(admin, await createRental(admin, item, {status: 'accepted'}));

  await press('Check out gear');
  await press('Ana Ruiz');
  await press('Check out 1 item');

  await waitForServer(() => admin.get('/checkouts'), {
    results: [
      {
        itemIds: [item.id],
        assigneeId: collector.id,
        dueAt: '2031-01-21T07:59:00Z',
      },
    ],
  });
});

test('sharing saves the quote and hands its PDF to the share sheet', async () => {
  const admin = await createWorkspace();
  const quote = await createQuote(admin);
  const {shareSheet} = (await openQuote(admin, quote)).device;

  await typeInto('Shipping', '20');
  await press('Share PDF');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  const [{name, bytes}] = shareSheet.sharedFiles;
  expect([name, String.fromCharCode(...bytes.slice(0, 5))]).toEqual([
    'Quote Q-0001.pdf',
    '%PDF-',
  ]);
  expect(await admin.get(`/quotes/${quote.id}`)).toMatchObject({
    total: '120.00',
  });
});

test('sharing an offline edit says that the PDF has to wait', async () => {
  const admin = await createWorkspace();
  const phone = await openQuote(admin, await createQuote(admin));
  phone.goOffline();

  await typeInto('Shipping', '20');
  await press('Share PDF');

  expect(
    await screen.findByText(/share the PDF once it has synced/),
  ).toBeOnTheScreen();
});

test('the sale of a rental retires none of its gear', async () => {
  const admin = await createWorkspace();
  const item = await admin.createItem();
  const rental = await createRental(admin, item, {
    status: 'accepted',
    discountPct: '10',
  });
  await openQuote(admin, rental);

  await press('Create sale');
  await screen.findByText('New sale');
  await press('Save');

  await waitForServer(() => admin.get('/sales'), {
    results: [{quoteId: rental.id, total: '135.00', lines: [{itemId: null}]}],
  });
});

test('deleting a quote returns to the list without it', async () => {
  const admin = await createWorkspace();
  await createQuote(admin);
  await launchApp(admin);
  await openPath('quotes');
  await press('Bright Studio');

  await press('Delete quote');
  await press('Delete');

  expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
});

test('a rental that is turned into a quote loses its window and is billed once', async () => {
  const admin = await createWorkspace();
  const rental = await createRental(admin, await admin.createItem());
  await openQuote(admin, rental);

  await press('Turn into a quote');
  await press('Save');

  await waitForServer(() => admin.get(`/quotes/${rental.id}`), {
    kind: 'quote',
    start: null,
    total: '50.00',
  });
});
