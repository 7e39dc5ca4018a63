import {applyTrackingNumber, toParcelValues} from './parcelForm';

const DHL_NUMBER = '3318810025';
const UPS_NUMBER = '1Z5R89390357567127';

test.each([
  ['replaces a suggested carrier', 'DHL', 'UPS'],
  ['keeps an entered carrier', 'Bike courier', 'Bike courier'],
])('a new tracking number %s', (_name, carrier, expected) => {
  const values = toParcelValues({trackingNo: DHL_NUMBER, carrier});

  expect(applyTrackingNumber(values, UPS_NUMBER).carrier).toBe(expected);
});
