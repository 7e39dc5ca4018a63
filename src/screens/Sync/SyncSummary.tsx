import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, IconTile, Notice, ProgressBar, Text} from '../../components';
import {useAppSelector, useSyncCounts} from '../../hooks';
import type {SyncCounts} from '../../hooks/useSyncCounts';
import type {SyncStatus} from '../../sync/syncStatus.slice';
import {spacing} from '../../theme';
import {formatDateTime} from '../../utils/dates';

const APPEARANCES = {
  offline: {icon: CloudOff},
  failing: {icon: ServerCrash, tone: 'warning'},
  downloading: {icon: CloudDownload},
  attention: {icon: CircleAlert, tone: 'danger'},
  sending: {icon: RefreshCw},
  synced: {icon: CircleCheck, tone: 'success'},
} as const;

function getSummaryState(
  {connection, fullPullProgress}: SyncStatus,
  {pendingCount, attentionCount}: SyncCounts,
): keyof typeof APPEARANCES {
  if (connection === 'offline' || connection === 'failing') {
    return connection;
  }
  if (fullPullProgress !== null || connection === 'connecting') {
    return 'downloading';
  }
  if (attentionCount > 0) {
    return 'attention';
  }
  return pendingCount > 0 ? 'sending' : 'synced';
}

export function SyncSummary() {
  const {t} = useTranslation();
  const status = useAppSelector(state => state.syncStatus);
  const counts = useSyncCounts();
  const {pendingCount} = counts;
  const state = getSummaryState(status, counts);
  const {lastSyncedAt, fullPullProgress, isStorageFull} = status;

  const pendingText =
    state === 'offline'
      ? t('sync.summary.waitingForSignal', {count: pendingCount})
      : t('sync.summary.waiting', {count: pendingCount});
  return (
    <>
      {isStorageFull && (
        <Notice
          tone="danger"
          title={t('sync.storageFull.title')}
          text={t('sync.storageFull.text')}
        />
      )}
      <Card>
        <View style={styles.row}>
          <IconTile {...APPEARANCES[state]} />
          <View style={styles.text}>
            <Text role="heading" variant="row">
              {t(`sync.summary.${state}`)}
            </Text>
            {pendingCount > 0 && (
              <Text variant="caption" isMuted>
                {pendingText}
              </Text>
            )}
            <Text variant="caption" isMuted>
              {lastSyncedAt
                ? t('sync.summary.lastSynced', {
                    time: formatDateTime(lastSyncedAt, {isInSentence: true}),
                  })
                : t('sync.summary.neverSynced')}
            </Text>
          </View>
        </View>
        {fullPullProgress !== null && (
          <ProgressBar
            progress={fullPullProgress}
            label={t('sync.summary.downloading')}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
