import vectors from '../../test/vectors/code-keys.json';
import {
  buildLabelUrl,
  getCodeKeys,
  normalizeCode,
  resolveScannedCode,
  suggestAssetTag,
} from './codes';

const CAMERA_ID = '0b6f7c1e-52a4-4d7e-9a31-6c2f0e8d4b15';
const ITEMS = [
  {id: CAMERA_ID, assetTag: 'A-001', codes: []},
  {id: '2', assetTag: 'B-001', codes: ['036000291452']},
  {id: '3', assetTag: '012345', codes: []},
  {id: '4', assetTag: '12345', codes: []},
  {id: '5', assetTag: 'LX-0042', codes: []},
  {id: '6', assetTag: 'LX 7', codes: ['https://old.example/hardware/77']},
  {id: '7', assetTag: '50%', codes: ['ckz81x']},
];

function resolveAssetTag(code: string) {
  return resolveScannedCode(code, {
    getItemById: id => ITEMS.find(item => item.id === id),
    getItemByCodeKey: key =>
      ITEMS.find(item => getCodeKeys(item).includes(key)),
  })?.assetTag;
}

test.each(vectors)('normalizeCode normalizes $input', ({input, expected}) => {
  expect(normalizeCode(input)).toBe(expected);
});

test.each([
  ['a tag in another case, with whitespace', ' a-001\r\n', 'A-001'],
  ['a UPC code from Android', '036000291452', 'B-001'],
  ['a UPC code from iOS', '0036000291452', 'B-001'],
  ['a tag with a leading zero', '012345', '012345'],
  ['a tag without the leading zero', '12345', '12345'],
  ['a label', buildLabelUrl('https://gear.example', CAMERA_ID), 'A-001'],
  [
    'a label with a port and path prefix',
    buildLabelUrl('http://gear.example:8000/kitcall', CAMERA_ID),
    'A-001',
  ],
  [
    'an upper-case label',
    buildLabelUrl('https://gear.example', CAMERA_ID).toUpperCase(),
    'A-001',
  ],
  ['an app link', `kitcall://items/${CAMERA_ID}`, 'A-001'],
  [
    'an old label that ends in a tag',
    'https://assets.example.com/ht/LX-0042',
    'LX-0042',
  ],
  [
    'an old label with a query',
    'https://old.example/ht/LX-0042/?source=qr',
    'LX-0042',
  ],
  ['an old label with an escaped tag', 'https://old.example/ht/LX%207', 'LX 7'],
  [
    'an old label with an unescaped percent sign',
    'https://old.example/ht/50%',
    '50%',
  ],
  [
    'an old label that ends in a numeric tag',
    'https://old.example/ht/12345',
    '12345',
  ],
  [
    'an old label that ends in a linked code',
    'https://short.example/ckz81x',
    '50%',
  ],
  [
    'an old label that is linked as a whole',
    'http://old.example/hardware/77/',
    'LX 7',
  ],
])('resolveScannedCode resolves %s', (_description, code, expectedTag) => {
  expect(resolveAssetTag(code)).toBe(expectedTag);
});

test.each([
  [
    'a foreign database id that equals a tag',
    'https://old.example/hardware/12345',
  ],
  ['a host name that equals a tag', 'https://a-001'],
  [
    'the label of an unknown item',
    buildLabelUrl('https://gear.example', CAMERA_ID.replace('0b', 'ff')),
  ],
  ['a part of a tag', 'A-00'],
  ['an empty code', ''],
])('resolveScannedCode does not resolve %s', (_description, code) => {
  expect(resolveAssetTag(code)).toBeUndefined();
});

test.each([
  ['A-001', 'A-001'],
  ['https://old.example/ht/LX-0042', 'LX-0042'],
  ['https://old.example/hardware/12', ''],
  [buildLabelUrl('https://gear.example', CAMERA_ID), ''],
  ['X'.repeat(101), ''],
])('suggestAssetTag turns %s into "%s"', (code, expectedTag) => {
  expect(suggestAssetTag(code)).toBe(expectedTag);
});
