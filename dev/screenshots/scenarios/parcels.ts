import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'parcels',
    async run({open, press, scroll, scanCode, capture}) {
      await open('/parcels');
      await capture('parcels');
      await press('Spare screen for the Shogun 7');
      await capture('late parcel');
      await press(/^Status/);
      await capture('parcel status');
      await press('Close');
      await scroll(600);
      await capture('late parcel, scrolled');
      await press('Scan tracking barcode');
      await scanCode('42022767');
      await capture('unknown tracking barcode');
    },
  },
  {
    name: 'first parcel offline',
    account: 'newWorkspace',
    async run({page, open, press, scanCode, setOffline, capture}) {
      await open('/parcels');
      await capture('no parcels');
      await setOffline(true);
      await press('New parcel');
      await press('Save');
      await capture('invalid parcel');
      await press('Scan tracking barcode');
      await scanCode('1Z5R89390357567127');
      await press(/^Transit window/);
      await page.getByText('20', {exact: true}).click();
      await page.getByText('22', {exact: true}).click();
      await press('Done');
      await capture('scanned parcel');
      await press('Save');
      await capture('pending parcel');
    },
  },
];
