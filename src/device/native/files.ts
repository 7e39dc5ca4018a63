import BlobUtil from 'react-native-blob-util';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {createHash} from 'react-native-quick-crypto';
import type {FileStore, LocalFile} from '../files';
import {
  createFilePath,
  DOWNLOAD_DIRECTORY,
  DURABLE_DIRECTORY,
  getParentPath,
  TEMPORARY_DIRECTORY,
  toPath,
  toUri,
} from './filePaths';

const {fs} = BlobUtil;

const DOWNLOAD_TIMEOUT_MS = 30_000;

const pendingDownloads = new Map<string, Promise<string>>();

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Downloads to a separate path first, so that a failed download is never taken for a cached one. */
async function downloadFile(
  url: string,
  headers: Record<string, string>,
): Promise<string> {
  const path = `${DOWNLOAD_DIRECTORY}/${createHash('sha256').update(url).digest('hex')}.jpg`;
  if (await fs.exists(path)) {
    return toUri(path);
  }
  const partialPath = await createFilePath(DOWNLOAD_DIRECTORY, 'partial');
  try {
    const response = await BlobUtil.config({
      path: partialPath,
      timeout: DOWNLOAD_TIMEOUT_MS,
    }).fetch('GET', url, headers);
    const {status} = response.info();
    if (status !== 200) {
      throw new Error(`Download failed with status ${status}`);
    }
    await fs.mv(partialPath, path);
    return toUri(path);
  } finally {
    await removePath(getParentPath(partialPath));
  }
}

/** Moves a picker's output to where `removeFile` and `clearTemporaryFiles` reach it. */
export async function moveToTemporaryStorage(
  uri: string,
  name: string,
  mimeType: string,
): Promise<LocalFile> {
  const path = await createFilePath(TEMPORARY_DIRECTORY, name);
  // On Android the source can be on another volume, where a rename fails.
  await fs.cp(toPath(uri), path);
  await fs.unlink(toPath(uri));
  const {size} = await fs.stat(path);
  return {uri: toUri(path), name, mimeType, byteCount: Number(size)};
}

export const files: FileStore = {
  async copyToDurableStorage(file) {
    const path = await createFilePath(DURABLE_DIRECTORY, file.name);
    await fs.cp(toPath(file.uri), path);
    return {...file, uri: toUri(path)};
  },

  async writeTemporaryFile(name, mimeType, bytes) {
    const path = await createFilePath(TEMPORARY_DIRECTORY, name);
    await fs.writeFile(path, fromByteArray(bytes), 'base64');
    return {uri: toUri(path), name, mimeType, byteCount: bytes.length};
  },

  getCachedDownload(url, headers) {
    const download =
      pendingDownloads.get(url) ??
      downloadFile(url, headers).finally(() => pendingDownloads.delete(url));
    pendingDownloads.set(url, download);
    return download;
  },

  async readBytes(file) {
    return toByteArray(await fs.readFile(toPath(file.uri), 'base64'));
  },

  // Each file has a directory of its own.
  removeFile: file => removePath(getParentPath(toPath(file.uri))),
  clearTemporaryFiles: () => removePath(TEMPORARY_DIRECTORY),
  clearCachedDownloads: () => removePath(DOWNLOAD_DIRECTORY),

  async appendUploadPart(form, fieldName, file) {
    const path = toPath(file.uri);
    // The HTTP client would report a missing file as a network error, which callers retry.
    if (!(await fs.exists(path))) {
      throw new Error(`File "${file.name}" does not exist`);
    }
    form.append(fieldName, {
      uri: toUri(path),
      name: file.name,
      type: file.mimeType,
    });
  },
};
