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
    name: 'customers and sales',
    async run({api, open, press, capture}) {
      await open('/customers');
      await capture('customers');
      await press('Bright Studio');
      await capture('customer');
      await press('Edit customer');
      await capture('edit customer');
      await open('/sales');
      await capture('sales');
      const quote = await api.findRecord('quotes', {kind: 'quote'});
      await open(`/edit-quote/${quote.id}`);
      await press('Create sale');
      await capture('sale from a quote');
      await press('Save');
      await capture('confirm retirement');
    },
  },
  {
    name: 'parcels',
    async run({open, press, scanCode, capture}) {
      await open('/parcels');
      await capture('parcels');
      await press('Spare screen for the Shogun 7');
      await capture('late parcel');
      await press('Scan tracking barcode');
      await scanCode('42022767');
      await capture('unknown tracking barcode');
    },
  },
  {
    name: 'empty',
    account: 'newWorkspace',
    async run({open, capture}) {
      for (const section of ['quotes', 'customers', 'sales', 'parcels']) {
        await open(`/${section}`);
        await capture(`no ${section}`);
      }
    },
  },
];
