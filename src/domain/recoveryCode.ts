import {base32crockford} from '@scure/base';

export const RECOVERY_SECRET_BYTE_COUNT = 20;

// Crockford's alphabet has no U, and reads O as 0, and I and L as 1.
const CODE_PATTERN = /^[0-9A-TV-Z]{32}$/;

/** Returns eight groups of four characters. */
export function formatRecoveryCode(secret: Uint8Array): string {
  return base32crockford.encode(secret).replace(/.{4}(?!$)/g, '$&-');
}

/** Ignores case, whitespace and dashes. Returns null if `text` is not a whole code. */
export function parseRecoveryCode(text: string): Uint8Array | null {
  const characters = text.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');
  return CODE_PATTERN.test(characters)
    ? base32crockford.decode(characters)
    : null;
}

/** `code` is the output of formatRecoveryCode, and `text` is as the user typed it. */
export function isSameRecoveryCode(text: string, code: string): boolean {
  const secret = parseRecoveryCode(text);
  return secret !== null && formatRecoveryCode(secret) === code;
}
