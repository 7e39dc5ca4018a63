export interface Cryptography {
  getRandomBytes(length: number): Uint8Array;
  /** HKDF-SHA256 with no salt. Returns 32 bytes. */
  deriveKey(secret: Uint8Array, info: string): Promise<Uint8Array>;
  /** AES-256-GCM. The result is the ciphertext followed by its 16-byte tag. */
  encrypt(
    key: Uint8Array,
    iv: Uint8Array,
    plaintext: Uint8Array,
  ): Promise<Uint8Array>;
  /** Rejects if `key` is wrong or `ciphertext` was altered. */
  decrypt(
    key: Uint8Array,
    iv: Uint8Array,
    ciphertext: Uint8Array,
  ): Promise<Uint8Array>;
}
