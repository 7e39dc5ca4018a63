import {useFormik} from 'formik';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorToast, showToast} from '../../components';
import type {WorkspaceKey} from '../../domain/lockbox';
import {MAX_DOCUMENT_BYTE_COUNT} from '../../domain/lockboxEncryption';
import {useDevice, useDiscardGuard, useSession} from '../../hooks';
import {generateId} from '../../utils/ids';
import {formatFileSize} from './documentDisplay';
import {buildDocumentSchema, type DocumentValues} from './DocumentFields';
import {uploadDocument} from './documentTransfers';
import {useTemporaryFile} from './useTemporaryFile';

export function useDocumentUpload(workspaceKey: WorkspaceKey) {
  const {t} = useTranslation();
  const device = useDevice();
  const {api, engine} = useSession();
  const [file, replaceFile] = useTemporaryFile();
  const [docId, setDocId] = useState(generateId);
  const [sizeError, setSizeError] = useState<string>();
  const [progress, setProgress] = useState(0);
  const upload = useRef<AbortController>(null);
  const cancelUpload = () => upload.current?.abort();

  useEffect(() => cancelUpload, []);

  const form = useFormik<DocumentValues>({
    initialValues: {title: '', kind: 'document'},
    validationSchema: buildDocumentSchema(t),
    onSubmit: submitDocument,
  });
  const leave = useDiscardGuard(form.dirty || !!file);

  async function submitDocument(values: DocumentValues): Promise<void> {
    if (!file) {
      return;
    }
    upload.current = new AbortController();
    const {signal} = upload.current;
    setProgress(0);
    try {
      await uploadDocument(
        {api, device, workspaceKey, signal, onProgress: setProgress},
        file,
        {id: docId, ...values},
      );
      await engine.pull();
      showToast(t('lockbox.upload.done'));
      leave();
    } catch (error) {
      if (!signal.aborted) {
        showErrorToast(error);
      }
    }
  }

  async function pickFile(): Promise<void> {
    const pickedFile = await device.documentPicker.pickDocument();
    if (!pickedFile) {
      return;
    }
    if (pickedFile.byteCount > MAX_DOCUMENT_BYTE_COUNT) {
      setSizeError(
        t('lockbox.upload.tooLarge', {
          name: pickedFile.name,
          size: formatFileSize(t, pickedFile.byteCount),
        }),
      );
      await device.files.removeFile(pickedFile);
      return;
    }
    const isTitleTyped = !['', file && getDefaultTitle(file.name)].includes(
      form.values.title,
    );
    if (!isTitleTyped) {
      form.setFieldValue('title', getDefaultTitle(pickedFile.name));
    }
    replaceFile(pickedFile);
    setDocId(generateId());
    setSizeError(undefined);
  }

  const missingFileError =
    !file && form.submitCount > 0
      ? t('lockbox.upload.fileRequired')
      : undefined;
  return {
    form,
    file,
    fileError: sizeError ?? missingFileError,
    progress,
    pickFile: () => pickFile().catch(showErrorToast),
    cancelUpload,
  };
}

function getDefaultTitle(fileName: string): string {
  return fileName.replace(/(.)\.[^.]+$/, '$1').replace(/_+/g, ' ');
}
