import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type {LocalFile} from '../files';
import type {DocumentPicker} from '../pickers';
import {moveToTemporaryStorage} from './files';

async function copyPickedDocument(): Promise<LocalFile> {
  const [{uri, name, type}] = await pick({mode: 'import'});
  // Android returns a content:// URI, and the provider's name may not be a valid file name.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
  }
  return moveToTemporaryStorage(
    copy.localUri,
    name ?? 'document',
    type ?? 'application/octet-stream',
  );
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      return await copyPickedDocument();
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
