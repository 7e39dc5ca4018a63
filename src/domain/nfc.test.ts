import vectors from '../../test/vectors/nfc-uids.json';
import {buildLabelUrl} from './codes';
import {normalizeNfcUid, resolveNfcTag} from './nfc';

const CASE_ID = '0b6f7c1e-52a4-4d7e-9a31-6c2f0e8d4b15';
const LINKED_UID = 'E004015012345678';
const lookup = {
  getItemById: (id: string) => (id === CASE_ID ? 'case' : undefined),
  getItemByCodeKey: () => undefined,
  getItemByNfcUid: (uid: string) => (uid === LINKED_UID ? 'camera' : undefined),
};

test.each(vectors)('normalizeNfcUid normalizes $input', ({input, expected}) => {
  expect(normalizeNfcUid(input)).toBe(expected);
});

test('a tag without a URL resolves by its UID in either byte order', () => {
  const tag = {uid: '78:56:34:12:50:01:04:e0', url: null};

  expect(resolveNfcTag(tag, lookup)).toBe('camera');
});

test('a tag with an unknown URL resolves by its UID', () => {
  const tag = {uid: LINKED_UID, url: 'https://vendor.example/welcome'};

  expect(resolveNfcTag(tag, lookup)).toBe('camera');
});

test('the URL of a rewritten tag wins over an earlier link of its UID', () => {
  const tag = {
    uid: LINKED_UID,
    url: buildLabelUrl('https://gear.example', CASE_ID),
  };

  expect(resolveNfcTag(tag, lookup)).toBe('case');
});
