import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'sales',
    async run({api, open, press, fill, capture}) {
      await open('/sales');
      await capture('sales');
      await fill('Customer or gear', 'zeppelin');
      await capture('no results');
      const sale = await api.findRecord('sales', {});
      await open(`/edit-sale/${sale.id}`);
      await capture('sale');
      const quote = await api.findRecord('quotes', {kind: 'quote'});
      await open(`/edit-quote/${quote.id}`);
      await capture('accepted quote');
      await press('Create sale');
      await capture('sale from a quote');
      await press('Save');
      await capture('confirm retirement');
    },
  },
  {
    name: 'first sale',
    account: 'newWorkspace',
    async run({open, press, capture}) {
      await open('/sales');
      await capture('no sales');
      await press('New sale');
      await press('Save');
      await capture('invalid sale');
    },
  },
];
