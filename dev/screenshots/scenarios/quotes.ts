import type {Scenario} from '../scenario';

const LONG_NAME =
  'Internationale Dokumentarfilmproduktionsgesellschaft Nordwest mbH & Co. KG Kiel';

export const scenarios: Scenario[] = [
  {
    name: 'quotes',
    async run({open, press, scroll, scanCode, capture}) {
      await open('/quotes');
      await capture('quotes');
      await press('Bright Studio');
      await capture('rental');
      await press(/^Rental window/);
      await capture('rental window');
      await press('Close');
      await press('Aputure 600d Pro');
      await capture('line');
      await press('Close');
      await press('Gear');
      await capture('add gear');
      await press('Scan gear');
      await scanCode('C-0001');
      await capture('scan gear');
      await press('Done');
      await scroll(600);
      await capture('rental, scrolled');
      await open('/quotes');
      await press('Café Étoile Productions');
      await capture('accepted rental');
    },
  },
  {
    name: 'edited by another admin',
    async run({api, open, press, fill, capture}) {
      const customer = await api.findRecord('customers', {name: 'Nordwind TV'});
      const line = {label: 'Prep and testing', qty: 1, unitPrice: '100'};
      const quote = await api.send('POST', '/quotes', {
        customerId: customer.id,
        kind: 'rental',
        lines: [line],
      });
      await open(`/edit-quote/${quote.id}`);
      await press('Prep and testing');
      await fill('Quantity', '2');
      await press('Close');
      await capture('discard line');
      await press('Keep editing');
      await press('Done');
      await api.send('PUT', `/quotes/${quote.id}`, {
        lines: [{...line, qty: 3}],
      });
      await capture('outdated quote');
      await press('Save');
      await capture('conflict');
      await api.send('DELETE', `/quotes/${quote.id}`);
    },
  },
  {
    name: 'new quote offline',
    async run({open, press, fill, setOffline, capture}) {
      await open('/quotes');
      await setOffline(true);
      await press('New quote');
      await capture('choose kind');
      await press(/^Gear that goes out/);
      await fill('Discount', '120');
      await press('Save');
      await capture('invalid rental');
      await fill('Discount', '10');
      await press('Choose');
      await fill('Search, or type a new name', LONG_NAME);
      await capture('new customer from a name');
      await press(/^Add “/);
      await press('Save');
      await capture('pending quote');
    },
  },
  {
    name: 'lines changed while offline',
    async run({api, page, open, press, fill, setOffline, capture}) {
      const customer = await api.findRecord('customers', {name: 'Nordwind TV'});
      const line = {label: 'Prep and testing', qty: 1, unitPrice: '100'};
      const quote = await api.send('POST', '/quotes', {
        customerId: customer.id,
        lines: [line],
      });
      await open(`/edit-quote/${quote.id}`);
      await press('Prep and testing');
      await setOffline(true);
      await fill('Quantity', '2');
      await press('Done');
      await press('Save');
      await api.send('PUT', `/quotes/${quote.id}`, {
        lines: [line, {label: 'Delivery', qty: 1, unitPrice: '45'}],
      });
      await setOffline(false);
      await open('/sync');
      await page.getByText(/Someone else changed/).waitFor();
      await capture('rejected lines');
      await press('Edit');
      await capture('combined lines');
      await api.send('DELETE', `/quotes/${quote.id}`);
      await page.getByText('Both edits combined').waitFor({state: 'hidden'});
      await capture('deleted elsewhere');
    },
  },
  {
    name: 'first quote',
    account: 'newWorkspace',
    async run({open, press, fill, capture}) {
      await open('/quotes');
      await capture('no quotes');
      await press('New quote');
      await press(/^Gear or services/);
      await capture('new quote');
      await press('Choose');
      await capture('no customers to choose');
      await fill('Search, or type a new name', 'Harbour TV');
      await press(/^Add “/);
      await press('Gear');
      await capture('no gear to add');
      await press('Close');
      await press('Custom line');
      await fill('Quantity', '0');
      await press('Add line');
      await capture('invalid line');
      await fill('Description', LONG_NAME);
      await fill('Unit price', '123456.78');
      await fill('Quantity', '12');
      await press('Add line');
      await capture('long line');
      await press(/^Status/);
      await capture('status');
      await press('Close');
      await press('Save');
      await press('Declined');
      await capture('no results');
    },
  },
];
