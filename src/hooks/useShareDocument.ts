import {useState} from 'react';
import {showErrorToast} from '../components/Toast';
import type {ApiClient} from '../services/apiClient';
import type {DocumentFormat} from '../services/documents.api';
import {useDevice} from './useDevice';
import {useSession} from './useSession';

const MIME_TYPES = {pdf: 'application/pdf', csv: 'text/csv'};
const UNSAFE_FILE_NAME_CHARACTERS = /[\s/\\:*?"<>|%#.]+/g;
const MAX_FILE_STEM_LENGTH = 60;

/** Downloads a document that the server renders, and opens the share sheet with it. */
export function useShareDocument() {
  const {api, engine} = useSession();
  const {files, shareSheet} = useDevice();
  const [loadingFormat, setLoadingFormat] = useState<DocumentFormat>();

  const shareDocument = async (
    title: string,
    format: DocumentFormat,
    fetchBytes: (client: ApiClient) => Promise<Uint8Array>,
  ): Promise<void> => {
    setLoadingFormat(format);
    try {
      // The document must include what was changed on this phone.
      await engine.syncNow();
      const stem = [...title.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')]
        .slice(0, MAX_FILE_STEM_LENGTH)
        .join('');
      const file = await files.writeTemporaryFile(
        `${stem}.${format}`,
        MIME_TYPES[format],
        await fetchBytes(api),
      );
      await shareSheet.shareFile(file);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setLoadingFormat(undefined);
    }
  };

  return {shareDocument, loadingFormat};
}
