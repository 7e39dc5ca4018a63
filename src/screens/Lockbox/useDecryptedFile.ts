import {useEffect, useEffectEvent, useState} from 'react';
import {useAppSelector, useDevice, useSession} from '../../hooks';
import {isConnectionError} from '../../services/ApiError';
import {downloadDocument} from './documentTransfers';
import type {UnlockedDocument} from './LockboxGate';
import {useTemporaryFile} from './useTemporaryFile';

/** Downloads and decrypts a document. It avoids react-query, so that no cache outlives the screen. */
export function useDecryptedFile({doc, workspaceKey}: UnlockedDocument) {
  const device = useDevice();
  const {api} = useSession();
  const [file, replaceFile] = useTemporaryFile();
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  const startDownload = useEffectEvent((signal: AbortSignal) => {
    setError(null);
    setProgress(0);
    downloadDocument(
      {api, device, workspaceKey, signal, onProgress: setProgress},
      doc,
    ).then(replaceFile, failure => {
      if (!signal.aborted) {
        setError(failure);
      }
    });
  });

  useEffect(() => {
    const controller = new AbortController();
    startDownload(controller.signal);
    return () => controller.abort();
  }, [doc.id, attemptCount]);

  const retry = () => setAttemptCount(count => count + 1);
  const isOnline = useAppSelector(
    state => state.syncStatus.connection === 'online',
  );
  const retryAfterOutage = useEffectEvent(
    () => isConnectionError(error) && retry(),
  );
  useEffect(() => {
    if (isOnline) {
      retryAfterOutage();
    }
  }, [isOnline]);

  return {file, progress, error, retry};
}
