import type {UseMutationResult} from '@tanstack/react-query';
import {FileSpreadsheet, Upload as UploadIcon} from 'lucide-react';
import {useRef, useState} from 'react';
import type {Schemas} from '../../../../src/services/types';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import type {Upload} from './api';
import styles from './Import.module.css';
import {getImportErrorMessage} from './importTexts';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

export type Uploading = UseMutationResult<
  Schemas['ImportPreview'],
  Error,
  Upload
>;

export function UploadCard({uploading}: {uploading: Uploading}) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDraggedOver, setIsDraggedOver] = useState(false);
  const [isTooLarge, setIsTooLarge] = useState(false);

  function acceptFile(file: File | undefined) {
    if (!file || uploading.isPending) {
      return;
    }
    uploading.reset();
    setIsTooLarge(file.size > MAX_FILE_BYTES);
    if (file.size <= MAX_FILE_BYTES) {
      uploading.mutate({file});
    }
  }

  return (
    <Card
      title="Import gear"
      description="Your own spreadsheet, or an export from Snipe-IT, Shelf or Kitcall. You see a preview before anything changes.">
      <div
        className={styles.dropZone}
        data-active={isDraggedOver}
        onDragOver={event => {
          event.preventDefault();
          setIsDraggedOver(true);
        }}
        onDragLeave={() => setIsDraggedOver(false)}
        onDrop={event => {
          event.preventDefault();
          setIsDraggedOver(false);
          acceptFile(event.dataTransfer.files[0]);
        }}>
        <EmptyState
          icon={FileSpreadsheet}
          title="Drop a CSV or XLSX file here"
          hint="Up to 20 MB and 50,000 rows. A column of names is enough.">
          <Button
            icon={UploadIcon}
            isLoading={uploading.isPending}
            onClick={() => inputRef.current?.click()}>
            {uploading.isPending ? 'Reading the file' : 'Choose a file'}
          </Button>
        </EmptyState>
        <input
          ref={inputRef}
          type="file"
          accept=".csv,.tsv,.txt,.xlsx"
          aria-label="Spreadsheet"
          hidden
          onChange={event => {
            acceptFile(event.target.files?.[0]);
            // Otherwise choosing the corrected file again fires no event.
            event.target.value = '';
          }}
        />
      </div>
      {isTooLarge && (
        <Notice tone="danger">
          This file is over 20 MB. Split it into smaller files.
        </Notice>
      )}
      {uploading.isError && (
        <Notice tone="danger">{getImportErrorMessage(uploading.error)}</Notice>
      )}
    </Card>
  );
}
