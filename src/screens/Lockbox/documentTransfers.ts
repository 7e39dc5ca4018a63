import type {DeviceServices} from '../../device/DeviceServices';
import type {LocalFile} from '../../device/files';
import type {LockboxDoc, WorkspaceKey} from '../../domain/lockbox';
import {decryptDocument, encryptDocument} from '../../domain/lockboxEncryption';
import type {ApiClient} from '../../services/apiClient';
import {ApiError} from '../../services/ApiError';
import {
  createLockboxDoc,
  fetchCiphertext,
  type Transfer,
} from '../../services/lockbox.api';

interface TransferContext extends Transfer {
  api: ApiClient;
  device: Pick<DeviceServices, 'cryptography' | 'files'>;
  workspaceKey: WorkspaceKey;
}

/** A retry passes the same `fields.id`, so that a lost response cannot create a duplicate. */
export async function uploadDocument(
  context: TransferContext,
  file: LocalFile,
  fields: Pick<LockboxDoc, 'id' | 'title' | 'kind'>,
): Promise<void> {
  const {api, device, workspaceKey} = context;
  const plaintext = await device.files.readBytes(file);
  const {ciphertext, iv, wrappedKey} = await encryptDocument(
    device.cryptography,
    workspaceKey.bytes,
    plaintext,
  );

  const form = new FormData();
  const values = {
    ...fields,
    fileName: file.name,
    mimeType: file.mimeType,
    keyId: workspaceKey.id,
    iv,
    wrappedKey,
  };
  Object.entries(values).forEach(([name, value]) => form.append(name, value));

  const encryptedFile = await device.files.writeTemporaryFile(
    'ciphertext',
    'application/octet-stream',
    ciphertext,
  );
  try {
    await device.files.appendUploadPart(form, 'ciphertext', encryptedFile);
    await createLockboxDoc(api, form, context);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'id_already_used')) {
      throw error;
    }
  } finally {
    await device.files.removeFile(encryptedFile);
  }
}

/** Resolves with a decrypted temporary file, which the caller must remove. */
export async function downloadDocument(
  context: TransferContext,
  doc: LockboxDoc,
): Promise<LocalFile> {
  const {api, device, workspaceKey} = context;
  const ciphertext = await fetchCiphertext(api, doc.id, context);
  const plaintext = await decryptDocument(
    device.cryptography,
    workspaceKey.bytes,
    {...doc, ciphertext},
  );
  return device.files.writeTemporaryFile(doc.fileName, doc.mimeType, plaintext);
}
