import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import type {Schemas} from '../../../../src/services/types';
import {type Upload, uploadFile} from '../../api/imports';

export interface Draft {
  upload: Upload;
  preview: Schemas['ImportPreview'];
}

export interface Uploader {
  /** The last upload that has a preview. It stays while another is pending or has failed. */
  draft: Draft | undefined;
  pendingUpload: Upload | undefined;
  error: Error | null;
  send(upload: Upload): void;
  /** Cancels the pending upload, and discards the draft. */
  reset(): void;
}

export function useUploader(): Uploader {
  const [draft, setDraft] = useState<Draft>();
  const controllerRef = useRef<AbortController>(undefined);
  const mutation = useMutation({
    mutationFn: (upload: Upload) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return uploadFile(upload, controllerRef.current.signal);
    },
    onSuccess: (preview, upload) => setDraft({upload, preview}),
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    draft,
    pendingUpload: mutation.isPending ? mutation.variables : undefined,
    error: mutation.error,
    send: mutation.mutate,
    reset() {
      controllerRef.current?.abort();
      mutation.reset();
      setDraft(undefined);
    },
  };
}
