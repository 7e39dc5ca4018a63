import type {Cryptography} from '../../src/device/cryptography';

function importKey(key: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', new Uint8Array(key), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
}

/** Real AES-256-GCM, through WebCrypto. */
export class FakeCryptography implements Cryptography {
  getRandomBytes(length: number): Uint8Array {
    return crypto.getRandomValues(new Uint8Array(length));
  }

  async deriveKey(secret: Uint8Array, info: string): Promise<Uint8Array> {
    const key = await crypto.subtle.importKey(
      'raw',
      new Uint8Array(secret),
      'HKDF',
      false,
      ['deriveBits'],
    );
    const algorithm = {
      name: 'HKDF',
      hash: 'SHA-256',
      salt: new Uint8Array(),
      info: new TextEncoder().encode(info),
    };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256));
  }

  async encrypt(
    key: Uint8Array,
    iv: Uint8Array,
    plaintext: Uint8Array,
  ): Promise<Uint8Array> {
    const algorithm = {name: 'AES-GCM', iv: new Uint8Array(iv)};
    return new Uint8Array(
      await crypto.subtle.encrypt(
        algorithm,
        await importKey(key),
        new Uint8Array(plaintext),
      ),
    );
  }

  async decrypt(
    key: Uint8Array,
    iv: Uint8Array,
    ciphertext: Uint8Array,
  ): Promise<Uint8Array> {
    const algorithm = {name: 'AES-GCM', iv: new Uint8Array(iv)};
    return new Uint8Array(
      await crypto.subtle.decrypt(
        algorithm,
        await importKey(key),
        new Uint8Array(ciphertext),
      ),
    );
  }
}
