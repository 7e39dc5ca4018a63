import * as fc from 'fast-check';
import {FakeCryptography} from '../../dev/device/FakeCryptography';
import {
  buildShareUrl,
  createRecovery,
  decryptDocument,
  DecryptionError,
  encryptDocument,
  generateKey,
  recoverWorkspaceKey,
} from './lockboxEncryption';

const cryptography = new FakeCryptography();
const workspaceKey = new Uint8Array(32).fill(7);
const plaintext = new TextEncoder().encode('Policy 4711');

describe('workspace key', () => {
  test('is recovered with its code', async () => {
    const recovery = await createRecovery(cryptography, workspaceKey);

    expect(await recoverWorkspaceKey(cryptography, recovery)).toEqual(
      workspaceKey,
    );
  });

  test('is recovered from a wrapping made by Python’s cryptography package', async () => {
    const recovery = {
      code: '7K2M-9QXA-4HTB-0ZRC-55NE-W8PD-3GJF-6YVS',
      wrappedKey:
        '3E4ac4qOxShboBAD0HThNN0clVwlMsx99xCsCaEOdKWctuUAHLrO3KE3Ob5I3Ww6MW7UIxtjJ2RFgFg9',
    };

    expect(await recoverWorkspaceKey(cryptography, recovery)).toEqual(
      workspaceKey,
    );
  });

  test('is not recovered with another code', async () => {
    const {wrappedKey} = await createRecovery(cryptography, workspaceKey);
    const {code} = await createRecovery(cryptography, workspaceKey);

    await expect(
      recoverWorkspaceKey(cryptography, {code, wrappedKey}),
    ).rejects.toThrow(DecryptionError);
  });
});

describe('documents', () => {
  test('decrypt to their plaintext', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array(), async bytes => {
        const encrypted = await encryptDocument(
          cryptography,
          workspaceKey,
          bytes,
        );
        expect(
          await decryptDocument(cryptography, workspaceKey, encrypted),
        ).toEqual(bytes);
      }),
      {seed: 1, numRuns: 25},
    );
  });

  test('are refused when any byte of the ciphertext is altered', async () => {
    const encrypted = await encryptDocument(
      cryptography,
      workspaceKey,
      plaintext,
    );

    for (const [index, byte] of encrypted.ciphertext.entries()) {
      const ciphertext = encrypted.ciphertext.with(index, byte + 1);
      await expect(
        decryptDocument(cryptography, workspaceKey, {...encrypted, ciphertext}),
      ).rejects.toThrow(DecryptionError);
    }
  });

  test('are refused under another workspace key', async () => {
    const encrypted = await encryptDocument(
      cryptography,
      workspaceKey,
      plaintext,
    );

    await expect(
      decryptDocument(cryptography, generateKey(cryptography), encrypted),
    ).rejects.toThrow(DecryptionError);
  });
});

describe('share URLs', () => {
  async function shareNewDocument(linkUrl) {
    const {wrappedKey} = await encryptDocument(
      cryptography,
      workspaceKey,
      plaintext,
    );
    return buildShareUrl(cryptography, workspaceKey, wrappedKey, linkUrl);
  }

  test('hold a different key for each document', async () => {
    expect(await shareNewDocument('/share#token=a')).not.toBe(
      await shareNewDocument('/share#token=a'),
    );
  });

  test('never put the key in the query', async () => {
    await expect(shareNewDocument('/share?token=a')).rejects.toThrow(
      'no fragment',
    );
  });
});
