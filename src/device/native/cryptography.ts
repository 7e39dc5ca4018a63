import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'react-native-quick-crypto';
import type {Cryptography} from '../cryptography';

const ALGORITHM = 'aes-256-gcm';
const TAG_BYTE_COUNT = 16;

export const cryptography: Cryptography = {
  getRandomBytes: length => randomBytes(length),

  // RFC 5869 defines an absent salt as 32 zero bytes.
  deriveKey: async (secret, info) =>
    hkdfSync('sha256', secret, new Uint8Array(32), info, 32),

  async encrypt(key, iv, plaintext) {
    const cipher = createCipheriv(ALGORITHM, key, iv);
    return Buffer.concat([
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  },

  async decrypt(key, iv, ciphertext) {
    // OpenSSL would accept a shorter tag, which is easier to forge.
    if (ciphertext.length < TAG_BYTE_COUNT) {
      throw new Error(`ciphertext must have at least ${TAG_BYTE_COUNT} bytes`);
    }
    const decipher = createDecipheriv(ALGORITHM, key, iv);
    decipher.setAuthTag(Buffer.from(ciphertext.subarray(-TAG_BYTE_COUNT)));
    return Buffer.concat([
      decipher.update(ciphertext.subarray(0, -TAG_BYTE_COUNT)),
      decipher.final(),
    ]);
  },
};
