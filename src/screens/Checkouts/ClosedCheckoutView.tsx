import {useQuery} from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  IconTile,
  ItemRow,
  ListRow,
  ListScreen,
  MissingRecordScreen,
  Pill,
  Screen,
  Skeleton,
} from '../../components';
import {useIsPending, useRecord, useSession} from '../../hooks';
import {ApiError} from '../../services/ApiError';
import {fetchCheckout} from '../../services/checkouts.api';
import type {Schemas} from '../../services/types';
import {formatShortDate} from '../../utils/dates';
import {ChecklistsSection} from '../Checklists/ChecklistsSection';
import {CheckoutSummary} from './CheckoutSummary';
import {ManifestButton} from './ManifestButton';

const LINE_TONES = {
  out: 'info',
  missing: 'danger',
  returned: 'success',
  damaged: 'warning',
  handed_over: 'info',
  retired: 'neutral',
} as const;

/** A checkout that the replica does not hold, which is loaded from the server. */
export function ClosedCheckoutView({checkoutId}: {checkoutId: string}) {
  const {t} = useTranslation();
  const {api} = useSession();
  const isClosedLocally = useIsPending(checkoutId);
  const query = useQuery({
    queryKey: ['checkout', checkoutId],
    queryFn: () => fetchCheckout(api, checkoutId),
    enabled: !isClosedLocally,
  });
  const title = t('checkouts.detailTitle');

  if (isClosedLocally) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={CircleCheck}
          title={t('checkouts.allBack.title')}
          hint={t('checkouts.allBack.hint')}
        />
      </Screen>
    );
  }
  if (query.error instanceof ApiError && query.error.code === 'not_found') {
    return <MissingRecordScreen title={title} />;
  }
  if (!query.data) {
    return (
      <Screen title={title}>
        {query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const {lines} = query.data;
  return (
    <ListScreen
      title={title}
      actions={<ManifestButton checkoutId={checkoutId} />}
      listHeader={<CheckoutSummary checkout={query.data} />}
      rows={[
        t('common.itemCount', {count: lines.length}),
        ...lines.map(line => ({...line, id: line.itemId})),
      ]}
      renderRow={line => <LineRow line={line} />}
      emptyState={null}
      listFooter={
        <ChecklistsSection targetType="checkout" targetId={checkoutId} />
      }
    />
  );
}

function LineRow({line}: {line: Schemas['CheckoutLinePublic']}) {
  const {t} = useTranslation();
  const item = useRecord('items', line.itemId);
  const rowProps = {
    subtitle: [line.assetTag, line.closedAt && formatShortDate(line.closedAt)],
    trailing: (
      <Pill
        tone={LINE_TONES[line.status]}
        label={t(`checkouts.lineStatus.${line.status}`)}
      />
    ),
  };
  return item ? (
    <ItemRow item={item} {...rowProps} />
  ) : (
    <ListRow
      title={line.itemName}
      leading={<IconTile icon={Package} tone="neutral" />}
      {...rowProps}
    />
  );
}
