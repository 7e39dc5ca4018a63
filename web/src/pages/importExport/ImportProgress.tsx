import {useQuery} from '@tanstack/react-query';
import {Clock, FileSpreadsheet, TriangleAlert} from 'lucide-react';
import {getApiError} from '../../api/errors';
import {buildImportQuery} from '../../api/imports';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {QueryContent} from '../../components/QueryContent';
import {ImportResult} from './ImportResult';
import {getImportErrorMessage} from './importTexts';

interface ImportProgressProps {
  importId: string;
  onReview(): void;
  onStartOver(): void;
}

export function ImportProgress({
  importId,
  onReview,
  onStartOver,
}: ImportProgressProps) {
  const query = useQuery(buildImportQuery(importId));
  const errorCode = getApiError(query.error)?.code;
  if (errorCode === 'not_found' || errorCode === 'invalid_input') {
    return (
      <Card>
        <EmptyState
          icon={Clock}
          title="This import is no longer listed"
          hint="An import’s result is kept for a day. The gear that it brought in stays.">
          <Button onClick={onStartOver}>Import another file</Button>
        </EmptyState>
      </Card>
    );
  }
  return (
    <Card>
      <QueryContent query={query}>
        {({state, fileName, progressPercent, counts, errorMessage}) => {
          if (counts) {
            return <ImportResult counts={counts} onStartOver={onStartOver} />;
          }
          if (state === 'running') {
            return (
              <EmptyState
                icon={FileSpreadsheet}
                title={`Importing ${fileName}`}
                hint="You can leave this page. The gear appears on every phone when it’s done.">
                <ProgressBar
                  label="Import progress"
                  percent={progressPercent}
                />
              </EmptyState>
            );
          }
          return (
            <EmptyState
              icon={TriangleAlert}
              title="The import didn’t go through"
              hint={`Nothing was changed, because ${errorMessage ?? 'it wasn’t started'}.`}>
              <Button onClick={onReview}>Back to the file</Button>
            </EmptyState>
          );
        }}
      </QueryContent>
      {query.data && query.isError && (
        <Notice tone="warning">{getImportErrorMessage(query.error)}</Notice>
      )}
    </Card>
  );
}
