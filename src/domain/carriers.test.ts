import {
  getTrackingUrl,
  normalizeTrackingNumber,
  suggestCarrier,
} from './carriers';

test('a scanned number loses spaces and control characters', () => {
  expect(normalizeTrackingNumber('\u001d1z5 r89 39\r\n')).toBe('1Z5R8939');
});

test.each([
  ['1Z5R89390357567127', 'UPS'],
  ['1z5r 8939 0357 5671 27', 'UPS'],
  ['3318810025', 'DHL'],
  ['986578788855', 'FedEx'],
  ['420 22153 9101026837331000039521', 'USPS'],
  ['RB123456785DE', 'Deutsche Post'],
  ['1Z5R89390357567128', undefined],
  ['', undefined],
])('the suggested carrier for "%s" is %s', (code, expected) => {
  expect(suggestCarrier(code)).toBe(expected);
});

test('without a carrier, the tracking page is that of the suggestion', () => {
  expect(getTrackingUrl('986578788855', '')).toBe(
    'https://www.fedex.com/apps/fedextrack/?tracknumbers=986578788855',
  );
});

test('the entered carrier decides the tracking page', () => {
  expect(getTrackingUrl('986578788855', 'DHL Paket')).toMatch(
    /^https:\/\/www\.dhl\.com\/.*986578788855$/,
  );
});

test('a carrier without a known tracking page has none', () => {
  expect(getTrackingUrl('986578788855', 'Bike courier')).toBeUndefined();
});

test('the number is encoded in the address', () => {
  expect(getTrackingUrl('A&B=1', 'UPS')).toMatch(/[=]A%26B%3D1$/);
});
