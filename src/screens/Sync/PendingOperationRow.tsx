import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {
  type Icon,
  IconTile,
  ListRow,
  PendingPill,
  Pill,
} from '../../components';
import type {CollectionName} from '../../domain/records';
import {SECTION_ICONS} from '../../navigation/sections';
import {getOperationDefinition} from '../../sync/operations/registry';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {formatDateTime} from '../../utils/dates';
import {getOperationTitle} from './operationText';

const ICONS: Partial<Record<CollectionName, Icon>> = {
  checklistRuns: SECTION_ICONS.Checklists,
  checklistTemplates: SECTION_ICONS.Checklists,
  checkouts: SECTION_ICONS.Checkouts,
  comments: MessageSquare,
  customers: SECTION_ICONS.Customers,
  items: SECTION_ICONS.Inventory,
  kits: SECTION_ICONS.Kits,
  notifications: SECTION_ICONS.Notifications,
  outsideCrew: SECTION_ICONS.Crew,
  parcels: SECTION_ICONS.Parcels,
  quotes: SECTION_ICONS.Quotes,
  sales: SECTION_ICONS.Sales,
  shootKits: SECTION_ICONS.Shoots,
  shoots: SECTION_ICONS.Shoots,
  stocktakes: SECTION_ICONS.Stocktakes,
  tasks: SECTION_ICONS.Tasks,
  tickets: SECTION_ICONS.Repairs,
};

interface PendingOperationRowProps {
  operation: PendingOp;
  /** The rejected operation that this one depends on. */
  blocker: PendingOp | undefined;
}

export function PendingOperationRow({
  operation,
  blocker,
}: PendingOperationRowProps) {
  const {t} = useTranslation();
  const icon = ICONS[getOperationDefinition(operation).collection] ?? Pencil;
  return (
    <ListRow
      title={getOperationTitle(t, operation)}
      subtitle={
        blocker
          ? t('sync.waitsFor', {title: getOperationTitle(t, blocker)})
          : [
              formatDateTime(operation.createdAt),
              operation.attempts > 0 &&
                t('sync.attempts', {count: operation.attempts}),
            ]
      }
      leading={<IconTile icon={icon} />}
      trailing={
        blocker ? (
          <Pill tone="warning" label={t('sync.waiting')} />
        ) : (
          <PendingPill />
        )
      }
    />
  );
}
