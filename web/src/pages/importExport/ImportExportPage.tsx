import {useSearchParams} from 'react-router';
import {Page} from '../../components/Page';
import {ExportCard} from './ExportCard';
import {ImportProgress} from './ImportProgress';
import {ImportReview} from './ImportReview';
import {UploadCard} from './UploadCard';
import {useUploader} from './useUploader';

export function ImportExportPage() {
  // A started import is in the URL, so that its progress survives a reload.
  const [params, setParams] = useSearchParams();
  const startedId = params.get('import');
  const uploader = useUploader();
  const {draft} = uploader;

  function startOver() {
    uploader.reset();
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
            draft={draft}
            uploader={uploader}
            onStarted={() => setParams({import: draft.preview.id})}
            onCancel={startOver}
          />
        </div>
      )}
      {!startedId && !draft && (
        <>
          <UploadCard uploader={uploader} />
          <ExportCard />
        </>
      )}
    </Page>
  );
}
