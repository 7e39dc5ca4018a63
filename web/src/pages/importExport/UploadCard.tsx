import {FileSpreadsheet, Upload as UploadIcon} from 'lucide-react';
import {useRef, useState} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import styles from './Import.module.css';
import {FILE_TOO_LARGE_MESSAGE, getImportErrorMessage} from './importTexts';
import type {Uploader} from './useUploader';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

export function UploadCard({uploader}: {uploader: Uploader}) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDraggedOver, setIsDraggedOver] = useState(false);
  const [isTooLarge, setIsTooLarge] = useState(false);

  function acceptFile(file: File | undefined) {
    if (!file) {
      return;
    }
    uploader.reset();
    setIsTooLarge(file.size > MAX_FILE_BYTES);
    if (file.size <= MAX_FILE_BYTES) {
      uploader.send({file});
    }
  }

  return (
    <Card
      title="Import gear"
      description="Your own spreadsheet, or an export from Snipe-IT, Shelf or Kitcall. You see a preview before anything changes.">
      {isTooLarge && <Notice tone="danger">{FILE_TOO_LARGE_MESSAGE}</Notice>}
      {uploader.error && (
        <Notice tone="danger">{getImportErrorMessage(uploader.error)}</Notice>
      )}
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
        {uploader.pendingUpload ? (
          <EmptyState
            icon={FileSpreadsheet}
            title={`Reading ${uploader.pendingUpload.file.name}`}
            hint="A large file can take a minute. Nothing changes yet.">
            <ProgressBar label="Reading the file" />
            <Button variant="secondary" onClick={uploader.reset}>
              Cancel
            </Button>
          </EmptyState>
        ) : (
          <EmptyState
            icon={FileSpreadsheet}
            title="Drop a CSV or XLSX file here"
            hint="Up to 20 MB and 50,000 rows. A column of names is enough.">
            <Button icon={UploadIcon} onClick={() => inputRef.current?.click()}>
              Choose a file
            </Button>
          </EmptyState>
        )}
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
    </Card>
  );
}
