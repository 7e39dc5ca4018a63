import {CircleCheck} from 'lucide-react';
import {useNavigate} from 'react-router';
import type {Schemas} from '../../../../src/services/types';
import {Button} from '../../components/Button';
import {ActionRow} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {formatQuantity} from '../../utils/format';
import {ImportCounts} from './ImportCounts';

interface ImportResultProps {
  counts: Schemas['ImportCounts'];
  onStartOver(): void;
}

export function ImportResult({counts, onStartOver}: ImportResultProps) {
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
