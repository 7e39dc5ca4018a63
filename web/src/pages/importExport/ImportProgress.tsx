import {useQuery} from '@tanstack/react-query';
import {CircleCheck, FileSpreadsheet, TriangleAlert} from 'lucide-react';
import {useNavigate} from 'react-router';
import type {Schemas} from '../../../../src/services/types';
import {buildImportQuery} from '../../api/imports';
import {Button} from '../../components/Button';
import {ActionRow, Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {QueryContent} from '../../components/QueryContent';
import {formatQuantity} from '../../utils/format';
import {ImportCounts} from './ImportCounts';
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

interface ImportResultProps {
  counts: Schemas['ImportCounts'];
  onStartOver(): void;
}

function ImportResult({counts, onStartOver}: ImportResultProps) {
  const navigate = useNavigate();
  const {checkedOutCount, generatedTagCount} = counts;
  const sentences = [
    'It’s on your team’s phones now.',
    checkedOutCount > 0 &&
      `${formatQuantity(checkedOutCount, 'item')} arrived checked out.`,
    generatedTagCount > 0 &&
      `${formatQuantity(generatedTagCount, 'item')} got a new tag.`,
  ];
  return (
    <>
      <EmptyState
        icon={CircleCheck}
        title="Your gear is in"
        hint={sentences.filter(Boolean).join(' ')}>
        <ActionRow>
          <Button onClick={() => navigate('/')}>See your gear</Button>
          {generatedTagCount > 0 && (
            <Button
              variant="secondary"
              onClick={() => navigate('/labels?query=KC-')}>
              Print labels
            </Button>
          )}
          <Button variant="secondary" onClick={onStartOver}>
            Import another file
          </Button>
        </ActionRow>
      </EmptyState>
      <ImportCounts counts={counts} />
    </>
  );
}
