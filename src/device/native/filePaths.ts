import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';

const {fs} = BlobUtil;

const DURABLE_SEGMENT = '/durable-files';
// File systems allow 255 bytes, and a character takes up to four.
const MAX_NAME_LENGTH = 63;

export const DURABLE_DIRECTORY = fs.dirs.DocumentDir + DURABLE_SEGMENT;
export const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/temporary-files`;
export const DOWNLOAD_DIRECTORY = `${fs.dirs.CacheDir}/downloads`;

export function toUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toPath(uri: string): string {
  const path = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  // iOS moves the app's container on update, which invalidates stored absolute paths.
  const index = path.indexOf(`${DURABLE_SEGMENT}/`);
  return index === -1 ? path : fs.dirs.DocumentDir + path.slice(index);
}

/** Returns an unused path under `directory`. It ends in `name`, which the share sheet shows. */
export async function createFilePath(
  directory: string,
  name: string,
): Promise<string> {
  const parent = `${directory}/${uuid.v4()}`;
  await fs.mkdir(parent);
  const safeName = [...name.replace(/[/\\:*?"<>|%#]|\p{Cc}|^\./gu, '_')]
    .slice(-MAX_NAME_LENGTH)
    .join('');
  return `${parent}/${safeName || 'file'}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
