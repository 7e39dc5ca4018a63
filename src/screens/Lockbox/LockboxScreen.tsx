import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  HeaderButton,
  IconTile,
  ListRow,
  ListScreen,
  NoResultsState,
  Pill,
  SearchField,
} from '../../components';
import {
  getShareLinkStatus,
  type LockboxDoc,
  searchLockboxDocs,
  shareLinksByDoc,
} from '../../domain/lockbox';
import {useCollection, useIsNarrow, useIsOffline, useNow} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {formatShortDate} from '../../utils/dates';
import {flattenSections} from '../../utils/listSections';
import {formatFileSize, getDocumentIcon} from './documentDisplay';
import {LockboxGate} from './LockboxGate';
import {OfflineNotice} from './OfflineNotice';

const KINDS = ['policy', 'document'] as const;

export function LockboxScreen() {
  return <LockboxGate>{() => <DocumentList />}</LockboxGate>;
}

function DocumentList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const docs = useCollection('lockboxDocs');
  const isOffline = useIsOffline();
  const [query, setQuery] = useState('');
  const openUpload = () => navigation.navigate(RouteName.LockboxUpload);

  const rows = useMemo(() => {
    const matches = searchLockboxDocs(docs, query);
    return flattenSections(
      KINDS.map(kind => ({
        title: t(`lockbox.sections.${kind}`),
        rows: matches.filter(doc => doc.kind === kind),
      })),
    );
  }, [docs, query, t]);

  return (
    <ListScreen<LockboxDoc>
      title={t('lockbox.title')}
      actions={
        <>
          <HeaderButton
            icon={KeyRound}
            label={t('lockbox.newCode.title')}
            onPress={() => navigation.navigate(RouteName.LockboxRecoveryCode)}
          />
          <HeaderButton
            icon={Plus}
            label={t('lockbox.upload.title')}
            onPress={openUpload}
          />
        </>
      }
      accessory={
        docs.size > 0 && (
          <SearchField
            value={query}
            onChange={setQuery}
            placeholder={t('lockbox.search')}
          />
        )
      }
      listHeader={isOffline && <OfflineNotice />}
      rows={rows}
      renderRow={doc => <DocumentRow doc={doc} />}
      emptyState={
        docs.size > 0 ? (
          <NoResultsState onClear={() => setQuery('')} />
        ) : (
          <EmptyState
            icon={LockOpen}
            title={t('lockbox.empty.title')}
            hint={t('lockbox.empty.hint')}
            action={{label: t('lockbox.upload.title'), onPress: openUpload}}
          />
        )
      }
    />
  );
}

function DocumentRow({doc}: {doc: LockboxDoc}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const now = useNow();
  const links = shareLinksByDoc.find(useCollection('shareLinks'), doc.id);
  const activeCount = links.filter(
    link => getShareLinkStatus(link, now) === 'active',
  ).length;

  return (
    <ListRow
      leading={!isNarrow && <IconTile icon={getDocumentIcon(doc)} />}
      title={doc.title}
      subtitle={[
        formatShortDate(doc.createdAt),
        formatFileSize(t, doc.byteCount),
      ]}
      trailing={
        activeCount > 0 && (
          <Pill
            tone="info"
            icon={Link}
            label={t('lockbox.links.count', {count: activeCount})}
          />
        )
      }
      onPress={() => navigation.navigate(RouteName.LockboxDoc, {docId: doc.id})}
    />
  );
}
