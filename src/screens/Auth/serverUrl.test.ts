import {parseServerUrl} from './serverUrl';

test.each([
  [' Kitcall.Example.com ', 'https://kitcall.example.com'],
  ['https://kitcall.example.com/app/team', 'https://kitcall.example.com'],
  ['http://192.168.1.20:8000/', 'http://192.168.1.20:8000'],
  ['not an address', null],
  ['', null],
])('the address %p is read as %p', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});
