import {useMutation} from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListScreen, SectionHeader, SyncPill} from '../../components';
import {useAppSelector, useSession} from '../../hooks';
import {findBlockers} from '../../sync/queue/dependencies';
import {isUnsynced, needsAttention} from '../../sync/queue/PendingOp';
import {PhotoUploadsSection} from '../Photos/PhotoUploadsSection';
import {AttentionCard} from './AttentionCard';
import {OfflineDataSection} from './OfflineDataSection';
import {PendingOperationRow} from './PendingOperationRow';
import {SyncSummary} from './SyncSummary';

export function SyncScreen() {
  const {t} = useTranslation();
  const {engine} = useSession();
  const queue = useAppSelector(state => state.queue);
  const syncRequest = useMutation({mutationFn: engine.syncNow});

  const blockers = useMemo(() => findBlockers(queue), [queue]);
  const attentionOperations = queue.filter(needsAttention);
  const pendingOperations = queue.filter(
    operation => isUnsynced(operation) && !needsAttention(operation),
  );

  return (
    <ListScreen
      title={t('sync.title')}
      actions={<SyncPill />}
      listHeader={
        <>
          <SyncSummary />
          {attentionOperations.length > 0 && (
            <SectionHeader title={t('sync.needsAttention')} />
          )}
          {attentionOperations.map(operation => (
            <AttentionCard key={operation.id} operation={operation} />
          ))}
        </>
      }
      rows={
        pendingOperations.length > 0
          ? [t('common.pending'), ...pendingOperations]
          : []
      }
      renderRow={operation => (
        <PendingOperationRow
          operation={operation}
          blocker={blockers.get(operation.id)}
        />
      )}
      emptyState={null}
      listFooter={
        <>
          <PhotoUploadsSection />
          <OfflineDataSection />
        </>
      }
      footer={
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isLoading={syncRequest.isPending}
          onPress={syncRequest.mutate}
        />
      }
    />
  );
}
