import {useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import type {Schemas} from '../../../../src/services/types';
import {getApiError} from '../../api/errors';
import {buildPreviewQuery, startImport} from '../../api/imports';
import {Button} from '../../components/Button';
import {ActionRow} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {formatQuantity} from '../../utils/format';
import {ColumnsCard} from './ColumnsCard';
import {FileCard} from './FileCard';
import styles from './Import.module.css';
import {getImportErrorMessage} from './importTexts';
import {PreviewCard} from './PreviewCard';
import {QuestionsCard} from './QuestionsCard';
import type {Draft, Uploader} from './useUploader';

type Preview = Schemas['ImportPreview'];
type Options = Schemas['ImportOptions'];

interface ImportReviewProps {
  draft: Draft;
  uploader: Uploader;
  onStarted(): void;
  onCancel(): void;
}

export function ImportReview({
  draft: {upload, preview: firstPreview},
  uploader,
  onStarted,
  onCancel,
}: ImportReviewProps) {
  const [options, setOptions] = useState<Options>({});
  const query = useQuery(buildPreviewQuery(firstPreview, options));
  // A refused option leaves the last preview on the page, so that it can be taken back.
  const [preview, setPreview] = useState(firstPreview);
  if (query.data && query.data !== preview) {
    setPreview(query.data);
  }
  const startMutation = useMutation({
    mutationFn: () => startImport(preview.id, options),
    onSuccess: onStarted,
    onError: error => {
      // The response to an earlier attempt was lost.
      if (getApiError(error)?.code === 'import_already_started') {
        onStarted();
      }
    },
  });

  const changeOptions = (changes: Options) =>
    setOptions({...options, ...changes});
  const error = query.error ?? uploader.error ?? startMutation.error;
  const isLoading = query.isFetching || Boolean(uploader.pendingUpload);
  const blockingReason = getBlockingReason(preview);
  const {createdCount, updatedCount} = preview.counts;

  return (
    <div className={styles.review}>
      <FileCard
        preview={preview}
        upload={uploader.pendingUpload ?? upload}
        headerRowNumber={options.headerRowNumber ?? preview.headerRowNumber}
        onChangeHeaderRow={headerRowNumber => setOptions({headerRowNumber})}
        onChangeUpload={changes => uploader.send({...upload, ...changes})}
      />
      <QuestionsCard
        preview={preview}
        options={options}
        onChange={changeOptions}
      />
      <ColumnsCard
        columns={preview.columns}
        fields={
          options.columnFields ?? preview.columns.map(column => column.field)
        }
        onChange={columnFields => changeOptions({columnFields})}
      />
      <div className={styles.result} aria-busy={isLoading}>
        <PreviewCard preview={preview} />
      </div>
      <footer className={styles.footer}>
        {error && <Notice tone="danger">{getImportErrorMessage(error)}</Notice>}
        <div className={styles.row}>
          <p role="status">
            {isLoading
              ? 'Updating the preview…'
              : (blockingReason ??
                'Everything is saved together, or nothing is.')}
          </p>
          <ActionRow>
            {query.isError && (
              <Button variant="secondary" onClick={() => query.refetch()}>
                Try again
              </Button>
            )}
            <Button variant="secondary" onClick={onCancel}>
              Cancel
            </Button>
            <Button
              disabled={isLoading || query.isError || Boolean(blockingReason)}
              isLoading={startMutation.isPending}
              onClick={() => startMutation.mutate()}>
              Import {formatQuantity(createdCount + updatedCount, 'item')}
            </Button>
          </ActionRow>
        </div>
      </footer>
    </div>
  );
}

/** Returns what keeps the import from starting, if anything does. */
function getBlockingReason({columns, questions, counts}: Preview) {
  const fields = columns.map(column => column.field);
  if (!fields.includes('name') && !fields.includes('model')) {
    return 'Choose the column that holds the items’ names.';
  }
  if (questions.some(question => !question.isAnswered)) {
    return 'Answer the questions above to continue.';
  }
  if (counts.createdCount + counts.updatedCount === 0) {
    return 'This file adds nothing to what is in Kitcall.';
  }
  return undefined;
}
