import {generateCopyTags, getNextAssetTag} from './copies';

test.each([
  ['P-0009', 'P-0010'],
  ['P-99', 'P-100'],
  ['007', '008'],
  ['FX6-01B', 'FX6-02B'],
  ['TRIPOD', 'TRIPOD-2'],
  ['90071992547409931', '90071992547409932'],
])('the tag after %s is %s', (assetTag, expected) => {
  expect(getNextAssetTag(assetTag)).toBe(expected);
});

test('copy tags skip those in use', () => {
  const tags = generateCopyTags('P-001', 3, tag => tag === 'P-003');

  expect(tags).toEqual(['P-002', 'P-004', 'P-005']);
});
