import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  Pill,
  RowCard,
  SectionHeader,
  Text,
} from '../../components';
import {
  getShareLinkStatus,
  type ShareLink,
  shareLinksByDoc,
} from '../../domain/lockbox';
import {
  useCollection,
  useIsNarrow,
  useNow,
  usePersonName,
  useSession,
} from '../../hooks';
import {revokeShareLink} from '../../services/lockbox.api';
import {formatDateTime, formatShortDate} from '../../utils/dates';
import {useLockboxAction} from './useLockboxAction';

const MAX_INACTIVE_LINK_COUNT = 10;

export function ShareLinksSection({docId}: {docId: string}) {
  const {t} = useTranslation();
  const now = useNow();
  const links = [
    ...shareLinksByDoc.find(useCollection('shareLinks'), docId),
  ].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const isActive = (link: ShareLink) =>
    getShareLinkStatus(link, now) === 'active';
  const inactiveLinks = links
    .filter(link => !isActive(link))
    .slice(0, MAX_INACTIVE_LINK_COUNT);

  return (
    <>
      <SectionHeader title={t('lockbox.links.title')} />
      {links.length === 0 ? (
        <Card>
          <Text isMuted>{t('lockbox.links.empty')}</Text>
        </Card>
      ) : (
        <RowCard>
          {[...links.filter(isActive), ...inactiveLinks].map(link => (
            <ShareLinkRow key={link.id} link={link} />
          ))}
        </RowCard>
      )}
    </>
  );
}

function ShareLinkRow({link}: {link: ShareLink}) {
  const {t} = useTranslation();
  const {api} = useSession();
  const isNarrow = useIsNarrow();
  const status = getShareLinkStatus(link, useNow());
  const creatorName = usePersonName(link.createdBy);
  const {runAction, isRunning} = useLockboxAction(
    () => revokeShareLink(api, link.id),
    {
      title: t('lockbox.links.revokeTitle'),
      message: t('lockbox.links.revokeMessage'),
      confirmLabel: t('lockbox.links.revokeConfirm'),
    },
  );

  if (status !== 'active') {
    return (
      <ListRow
        leading={!isNarrow && <IconTile icon={Unlink} tone="neutral" />}
        title={t('lockbox.links.sharedOn', {
          date: formatShortDate(link.createdAt),
        })}
        subtitle={creatorName}
        trailing={<Pill tone="neutral" label={t(`lockbox.links.${status}`)} />}
      />
    );
  }
  return (
    <ListRow
      leading={!isNarrow && <IconTile icon={Link} />}
      title={t('lockbox.links.expiresOn', {
        date: formatShortDate(link.expiresAt),
      })}
      subtitle={[creatorName, formatDateTime(link.createdAt)]}
      action={
        <Button
          variant="secondary"
          isCompact
          label={t('lockbox.links.revoke')}
          isLoading={isRunning}
          onPress={runAction}
        />
      }
    />
  );
}
