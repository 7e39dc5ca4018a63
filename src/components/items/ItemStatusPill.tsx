import {useTranslation} from 'react-i18next';
import {isOverdue} from '../../domain/checkouts';
import type {Item} from '../../domain/records';
import {useDataSelector} from '../../hooks/useData';
import {useNow} from '../../hooks/useNow';
import type {WorkspaceData} from '../../sync/view/applyPendingOps';
import type {Tone} from '../../theme';
import {PendingPill, Pill} from '../Pill';

type DisplayStatus = Item['status'] | 'overdue' | 'missing';

const TONES: Record<DisplayStatus, Tone> = {
  available: 'success',
  checked_out: 'info',
  in_repair: 'warning',
  retired: 'neutral',
  overdue: 'danger',
  missing: 'danger',
};

function getDisplayStatus(
  data: WorkspaceData,
  item: Item,
  now: number,
): DisplayStatus | 'pending' {
  const checkout = data.checkouts.get(item.checkoutId);
  if (data.pendingIds.has(item.id)) {
    return 'pending';
  }
  if (checkout?.missingItemIds.includes(item.id)) {
    return 'missing';
  }
  return isOverdue(checkout, now) ? 'overdue' : item.status;
}

export function ItemStatusPill({item}: {item: Item}) {
  const {t} = useTranslation();
  const now = useNow();
  const status = useDataSelector(data => getDisplayStatus(data, item, now));
  return status === 'pending' ? (
    <PendingPill />
  ) : (
    <Pill tone={TONES[status]} label={t(`common.itemStatus.${status}`)} />
  );
}
