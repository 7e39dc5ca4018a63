import {applyLanguage, resolveLanguageTag} from '../core/i18n';
import {formatDateRange, formatShortDate, getDateInTimeZone} from './dates';
import {formatDecimalInput, formatMoney, parseDecimalInput} from './numbers';

beforeEach(() => applyLanguage('en-GB'));

test.each([
  ['1234,56', '1234.56'],
  [' 12.5 ', '12.5'],
  [',5', '0.5'],
  ['007', '7'],
  ['1.234', null],
  ['1.234,56', null],
  ['12 EUR', null],
  ['', null],
])('the typed amount %p is read as %p', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

test('an amount typed with a German keyboard is unchanged after saving again', () => {
  applyLanguage('de-DE');

  expect(parseDecimalInput(formatDecimalInput('1234.56'))).toBe('1234.56');
});

test.each([
  ['en-GB', '€1,234.50'],
  ['de-DE', '1.234,50\u00a0€'],
])('money in %s reads %p', (languageTag, expected) => {
  applyLanguage(languageTag);

  expect(formatMoney('1234.50', 'EUR')).toBe(expected);
});

test.each([
  ['en-GB', '11–13 Jan 2020'],
  ['de-DE', '11.–13. Jan. 2020'],
  ['en-US', 'Jan 11, 2020 – Jan 13, 2020'],
])('a date range in %s reads %p', (languageTag, expected) => {
  applyLanguage(languageTag);

  expect(formatDateRange('2020-01-11', '2020-01-13')).toBe(expected);
});

test('a calendar date is shown as written', () => {
  expect(formatShortDate('2020-03-01')).toBe('1 Mar 2020');
});

test("today follows the workspace's time zone", () => {
  expect(getDateInTimeZone('2027-03-02T01:00:00Z', 'America/Los_Angeles')).toBe(
    '2027-03-01',
  );
});

test.each([
  ['system', ['fr-FR', 'de-AT'], 'de-AT'],
  ['system', ['fr-FR'], 'en'],
  ['es', ['en-US'], 'es'],
])(
  'the preference %p on a phone with %p gives %p',
  (preference, phoneTags, expected) => {
    expect(resolveLanguageTag(preference, phoneTags)).toBe(expected);
  },
);
