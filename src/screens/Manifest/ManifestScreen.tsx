import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  EmptyState,
  ErrorState,
  ListScreen,
  MissingRecordScreen,
  Notice,
  Screen,
  Skeleton,
  SyncPill,
  useConfirm,
} from '../../components';
import {useSession, useSyncCounts} from '../../hooks';
import {useShareDocument} from '../../hooks/useShareDocument';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {ApiError} from '../../services/ApiError';
import {
  type DocumentFormat,
  fetchManifest,
  fetchManifestFile,
  type ManifestSubject,
} from '../../services/documents.api';
import type {Schemas} from '../../services/types';
import {flattenSections} from '../../utils/listSections';
import {ManifestLineRow} from './ManifestLineRow';
import {ManifestTotals} from './ManifestTotals';

export function ManifestScreen({route}: ScreenProps<RouteName.Manifest>) {
  const {t} = useTranslation();
  const {api} = useSession();
  const subject = route.params;
  // The key starts with the item event, so a value that was filled in appears at once.
  const {data, error, refetch} = useQuery({
    queryKey: ['item', 'manifest', subject],
    queryFn: () => fetchManifest(api, subject),
    gcTime: 0,
  });

  if (error instanceof ApiError && error.status === 404) {
    return <MissingRecordScreen title={t('manifests.title')} />;
  }
  if (data) {
    return <ManifestList manifest={data} subject={subject} />;
  }
  return (
    <Screen title={t('manifests.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}

interface ManifestListProps {
  manifest: Schemas['Manifest'];
  subject: ManifestSubject;
}

function ManifestList({manifest, subject}: ManifestListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {pendingCount} = useSyncCounts();
  const {shareDocument, loadingFormat} = useShareDocument();
  const count = manifest.incompleteLineCount;
  const lines = manifest.lines.map(line => ({
    ...line,
    id: line.itemIds.join(),
  }));
  const incompleteLines = lines.filter(line => line.missingFields.length > 0);
  const completeLines = lines.filter(line => line.missingFields.length === 0);

  const shareManifest = async (format: DocumentFormat) => {
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('manifests.incomplete.title', {count}),
        message: t('manifests.incomplete.message'),
        confirmLabel: t('manifests.incomplete.confirm'),
      }));
    if (isConfirmed) {
      await shareDocument(
        `${t('manifests.title')} ${manifest.title}`,
        format,
        api => fetchManifestFile(api, subject, format),
      );
    }
  };

  return (
    <ListScreen
      title={t('manifests.title')}
      actions={<SyncPill isHiddenWhenSynced />}
      listHeader={
        lines.length > 0 && (
          <>
            <ManifestTotals manifest={manifest} />
            {pendingCount > 0 && (
              <Notice tone="neutral" text={t('manifests.pending')} />
            )}
            {count > 0 && (
              <Notice
                tone="warning"
                title={t('manifests.incomplete.title', {count})}
                text={t('manifests.incomplete.hint')}
              />
            )}
          </>
        )
      }
      rows={[
        ...incompleteLines,
        ...flattenSections([
          {
            title: t(count > 0 ? 'manifests.complete' : 'manifests.gear'),
            rows: completeLines,
          },
        ]),
      ]}
      renderRow={line => (
        <ManifestLineRow line={line} currency={manifest.currency} />
      )}
      emptyState={
        <EmptyState
          icon={FileText}
          title={t('manifests.empty.title')}
          hint={t('manifests.empty.hint')}
          action={
            'shootId' in subject
              ? {
                  label: t('shoots.noKits.title'),
                  onPress: () =>
                    navigation.navigate(RouteName.ShootEdit, subject),
                }
              : undefined
          }
        />
      }
      footer={
        lines.length > 0 && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('manifests.shareCsv')}
              isLoading={loadingFormat === 'csv'}
              onPress={() => shareManifest('csv')}
            />
            <Button
              label={t('manifests.sharePdf')}
              isLoading={loadingFormat === 'pdf'}
              onPress={() => shareManifest('pdf')}
            />
          </ButtonRow>
        )
      }
    />
  );
}
