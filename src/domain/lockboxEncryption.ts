/** The Lockbox's key hierarchy, which docs/security.md describes. */

import {base64, base64urlnopad} from '@scure/base';
import type {Cryptography} from '../device/cryptography';
import {
  formatRecoveryCode,
  parseRecoveryCode,
  RECOVERY_SECRET_BYTE_COUNT,
} from './recoveryCode';

export const MAX_DOCUMENT_BYTE_COUNT = 25 * 1024 * 1024;

const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const RECOVERY_KEY_INFO = 'kitcall-lockbox-recovery-v1';

export interface Recovery {
  code: string;
  /** The workspace key, wrapped by `code`. */
  wrappedKey: string;
}

export interface EncryptedDocument {
  ciphertext: Uint8Array;
  iv: string;
  /** The document key, wrapped by the workspace key. */
  wrappedKey: string;
}

export class DecryptionError extends Error {
  readonly code = 'decryption_failed';

  constructor() {
    super('The key is wrong or the ciphertext was altered');
  }
}

async function decryptBytes(
  cryptography: Cryptography,
  key: Uint8Array,
  iv: Uint8Array,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  try {
    return await cryptography.decrypt(key, iv, ciphertext);
  } catch {
    throw new DecryptionError();
  }
}

async function wrapKey(
  cryptography: Cryptography,
  wrappingKey: Uint8Array,
  key: Uint8Array,
): Promise<string> {
  const iv = cryptography.getRandomBytes(IV_BYTE_COUNT);
  const ciphertext = await cryptography.encrypt(wrappingKey, iv, key);
  return base64.encode(Uint8Array.from([...iv, ...ciphertext]));
}

function unwrapKey(
  cryptography: Cryptography,
  wrappingKey: Uint8Array,
  wrappedKey: string,
): Promise<Uint8Array> {
  const bytes = base64.decode(wrappedKey);
  return decryptBytes(
    cryptography,
    wrappingKey,
    bytes.slice(0, IV_BYTE_COUNT),
    bytes.slice(IV_BYTE_COUNT),
  );
}

export function generateKey(cryptography: Cryptography): Uint8Array {
  return cryptography.getRandomBytes(KEY_BYTE_COUNT);
}

export async function createRecovery(
  cryptography: Cryptography,
  workspaceKey: Uint8Array,
): Promise<Recovery> {
  const secret = cryptography.getRandomBytes(RECOVERY_SECRET_BYTE_COUNT);
  const wrappingKey = await cryptography.deriveKey(secret, RECOVERY_KEY_INFO);
  return {
    code: formatRecoveryCode(secret),
    wrappedKey: await wrapKey(cryptography, wrappingKey, workspaceKey),
  };
}

/** Rejects with DecryptionError if `code` is malformed or wrong. */
export async function recoverWorkspaceKey(
  cryptography: Cryptography,
  {code, wrappedKey}: Recovery,
): Promise<Uint8Array> {
  const secret = parseRecoveryCode(code);
  if (!secret) {
    throw new DecryptionError();
  }
  return unwrapKey(
    cryptography,
    await cryptography.deriveKey(secret, RECOVERY_KEY_INFO),
    wrappedKey,
  );
}

export async function encryptDocument(
  cryptography: Cryptography,
  workspaceKey: Uint8Array,
  plaintext: Uint8Array,
): Promise<EncryptedDocument> {
  const documentKey = generateKey(cryptography);
  const iv = cryptography.getRandomBytes(IV_BYTE_COUNT);
  return {
    ciphertext: await cryptography.encrypt(documentKey, iv, plaintext),
    iv: base64.encode(iv),
    wrappedKey: await wrapKey(cryptography, workspaceKey, documentKey),
  };
}

/** Rejects with DecryptionError if any part of the document was altered. */
export async function decryptDocument(
  cryptography: Cryptography,
  workspaceKey: Uint8Array,
  {ciphertext, iv, wrappedKey}: EncryptedDocument,
): Promise<Uint8Array> {
  const documentKey = await unwrapKey(cryptography, workspaceKey, wrappedKey);
  return decryptBytes(cryptography, documentKey, base64.decode(iv), ciphertext);
}

/** Adds the document key to the fragment of `linkUrl`, the address that the server returned. */
export async function buildShareUrl(
  cryptography: Cryptography,
  workspaceKey: Uint8Array,
  wrappedKey: string,
  linkUrl: string,
): Promise<string> {
  // Outside the fragment, the recipient's browser would send the key to the server.
  if (!linkUrl.includes('#')) {
    throw new Error('linkUrl has no fragment');
  }
  const documentKey = await unwrapKey(cryptography, workspaceKey, wrappedKey);
  return `${linkUrl}&key=${base64urlnopad.encode(documentKey)}`;
}
