import {useCallback, useEffect, useRef, useState} from 'react';
import type {LocalFile} from '../../device/files';
import {useDevice} from '../../hooks';

/** Holds a plaintext file, and removes it from disk when it is replaced or the screen closes. */
export function useTemporaryFile(): [
  LocalFile | null,
  (file: LocalFile) => void,
] {
  const {crashReporter, files} = useDevice();
  const [file, setFile] = useState<LocalFile | null>(null);
  const owned = useRef<{file: LocalFile | null; isMounted: boolean}>({
    file: null,
    isMounted: true,
  }).current;

  const removeOwnedFile = useCallback(() => {
    if (owned.file) {
      files
        .removeFile(owned.file)
        .catch(error => crashReporter.reportError(error));
    }
    owned.file = null;
  }, [crashReporter, files, owned]);

  useEffect(() => {
    owned.isMounted = true;
    return () => {
      owned.isMounted = false;
      removeOwnedFile();
    };
  }, [owned, removeOwnedFile]);

  const replaceFile = useCallback(
    (newFile: LocalFile) => {
      removeOwnedFile();
      owned.file = newFile;
      setFile(newFile);
      // A picker or a download can finish after the screen has closed.
      if (!owned.isMounted) {
        removeOwnedFile();
      }
    },
    [owned, removeOwnedFile],
  );

  return [file, replaceFile];
}
