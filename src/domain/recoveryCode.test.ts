import * as fc from 'fast-check';
import {formatRecoveryCode, parseRecoveryCode} from './recoveryCode';

const CODE = '7K2M-9QXA-4HTB-0ZRC-55NE-W8PD-3GJF-6YV1';

describe('recovery codes', () => {
  test('parsing a formatted code returns its secret', async () => {
    await fc.assert(
      fc.property(fc.uint8Array({minLength: 20, maxLength: 20}), secret => {
        expect(parseRecoveryCode(formatRecoveryCode(secret))).toEqual(secret);
      }),
      {seed: 1},
    );
  });

  test.each([
    ['lower case', CODE.toLowerCase()],
    ['no dashes', CODE.replaceAll('-', '')],
    ['spaces and line breaks', ` ${CODE.replaceAll('-', ' \n')}`],
    ['typographic dashes', CODE.replaceAll('-', '–')],
    ['O for 0 and l for 1', CODE.replace('0', 'O').replace('1', 'l')],
  ])('accepts %s', (_name, text) => {
    expect(formatRecoveryCode(parseRecoveryCode(text))).toBe(CODE);
  });

  test.each(['', CODE.slice(1), `${CODE}A`, CODE.replace('7', 'U')])(
    'refuses "%s"',
    text => {
      expect(parseRecoveryCode(text)).toBeNull();
    },
  );
});
