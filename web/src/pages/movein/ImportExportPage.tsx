import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useSearchParams} from 'react-router';
import type {Schemas} from '../../../../src/services/types';
import {Page} from '../../components/Page';
import {type Upload, uploadFile} from './api';
import {ExportCard} from './ExportCard';
import {ImportProgress} from './ImportProgress';
import {ImportReview} from './ImportReview';
import {UploadCard} from './UploadCard';

interface Draft {
  upload: Upload;
  preview: Schemas['ImportPreview'];
}

export function ImportExportPage() {
  // A started import is in the URL, so that its progress survives a reload.
  const [params, setParams] = useSearchParams();
  const startedId = params.get('import');
  const [draft, setDraft] = useState<Draft>();
  const uploading = useMutation({
    mutationFn: uploadFile,
    onSuccess: (preview, upload) => setDraft({upload, preview}),
  });

  function startOver() {
    setDraft(undefined);
    uploading.reset();
    setParams({});
  }

  return (
    <Page
      title="Import and export"
      description="Bring in your spreadsheet and keep your stickers. Take your data out at any time.">
      {startedId && (
        <ImportProgress
          importId={startedId}
          onReview={() => setParams({})}
          onStartOver={startOver}
        />
      )}
      {draft && (
        // It stays mounted, so that a failed import returns to the same choices.
        <div hidden={Boolean(startedId)}>
          <ImportReview
            key={draft.preview.id}
            upload={draft.upload}
            firstPreview={draft.preview}
            uploading={uploading}
            onStarted={() => setParams({import: draft.preview.id})}
            onCancel={startOver}
          />
        </div>
      )}
      {!startedId && !draft && (
        <>
          <UploadCard uploading={uploading} />
          <ExportCard />
        </>
      )}
    </Page>
  );
}
