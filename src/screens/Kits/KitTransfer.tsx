import {useNavigation} from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  HeaderButton,
  joinDetails,
  ListScreen,
  SegmentedControl,
  SyncPill,
  Text,
} from '../../components';
import {
  isActionPossible,
  type KitAction,
  type KitProgress,
} from '../../domain/kitProgress';
import type {Shoot} from '../../domain/shoots';
import {useDiscardGuard, useToday, useWorkspace} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {formatDateRange, getDateInTimeZone} from '../../utils/dates';
import {buildSection} from '../../utils/listSections';
import {BookingWarning} from '../Bookings/BookingWarning';
import {useOpenCart} from '../Cart/useOpenCart';
import {KitChecklistRow} from './KitChecklistRow';
import {KitChecklistScanner} from './KitChecklistScanner';
import {KitProgressSummary} from './KitProgressSummary';
import {PickupTermsCard} from './PickupTermsCard';
import {UnlistedItemRow} from './UnlistedItemRow';
import {useKitChecklist} from './useKitChecklist';
import {useKitTransfer} from './useKitTransfer';

const ACTIONS: KitAction[] = ['pickUp', 'return'];

interface KitTransferProps {
  shoot: Shoot;
  progress: KitProgress;
  initialAction: KitAction;
}

export function KitTransfer({
  shoot,
  progress,
  initialAction,
}: KitTransferProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {timeZone} = useWorkspace();
  const {replaceCart} = useOpenCart();
  const [action, setAction] = useState(initialAction);
  const [isScanning, setIsScanning] = useState(false);
  const checklist = useKitChecklist(progress, action);
  const {terms, setTerms, transferItems} = useKitTransfer(shoot, progress.kit);
  const {listedItems, checkedItems, selectedItems} = checklist;
  const leave = useDiscardGuard(checkedItems.length > 0);
  const listedIds = useMemo(
    () => new Set(listedItems.map(item => item.id)),
    [listedItems],
  );
  const selectedIds = selectedItems.map(item => item.id);
  const isPickup = action === 'pickUp';
  const hasList = listedItems.length > 0;

  const openKitEditor = () =>
    navigation.navigate(RouteName.KitEdit, {kitId: progress.kit.id});

  const confirmButton = (
    <Button
      label={
        selectedItems.length === listedItems.length
          ? t(`kits.${action}.all`, {count: listedItems.length})
          : t(`kits.${action}.some`, {
              selected: selectedItems.length,
              total: listedItems.length,
            })
      }
      isDisabled={selectedItems.length === 0}
      onPress={async () =>
        (await transferItems(action, selectedItems)) && leave()
      }
    />
  );

  if (isScanning) {
    return (
      <KitChecklistScanner
        action={action}
        progress={progress}
        checklist={checklist}
        footer={hasList && confirmButton}
        onClose={() => setIsScanning(false)}
      />
    );
  }

  const unavailableSection = buildSection(
    t(isPickup ? 'kits.pickUp.stayingBehind' : 'kits.return.elsewhere'),
    progress.unavailableItems,
  );
  const listSection = buildSection(t(`kits.${action}.list`), listedItems);
  const doneSection = buildSection(
    t(`kits.${action}.doneList`),
    isPickup ? progress.outItems : progress.availableItems,
  );

  return (
    <ListScreen
      title={t(`kits.${action}.action`)}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Pencil}
            label={t('kits.editKit')}
            onPress={openKitEditor}
          />
        </>
      }
      accessory={
        isActionPossible(progress, isPickup ? 'return' : 'pickUp') && (
          <SegmentedControl
            isOnDark
            options={ACTIONS.map(value => ({
              value,
              label: t(`kits.${value}.tab`),
            }))}
            value={action}
            onChange={value => {
              checklist.clearChecks();
              setAction(value);
            }}
          />
        )
      }
      listHeader={
        <>
          <Card>
            <Text variant="caption" isMuted numberOfLines={2}>
              {joinDetails([
                shoot.name,
                formatDateRange(shoot.start, shoot.end),
              ])}
            </Text>
            <KitProgressSummary progress={progress} />
          </Card>
          {isPickup && hasList && (
            <>
              <PickupTermsCard terms={terms} onChange={setTerms} />
              <BookingWarning
                itemIds={selectedIds}
                start={today}
                end={
                  terms.dueAt ? getDateInTimeZone(terms.dueAt, timeZone) : null
                }
                excludedId={shoot.id}
              />
            </>
          )}
        </>
      }
      rows={
        isPickup
          ? [...unavailableSection, ...listSection, ...doneSection]
          : [...listSection, ...doneSection, ...unavailableSection]
      }
      renderRow={item =>
        listedIds.has(item.id) ? (
          <KitChecklistRow item={item} checklist={checklist} />
        ) : (
          <UnlistedItemRow item={item} />
        )
      }
      emptyState={
        <EmptyState
          icon={Briefcase}
          title={t('kits.noItems.title')}
          hint={t('kits.noItems.hint')}
          action={{label: t('kits.noItems.action'), onPress: openKitEditor}}
        />
      }
      listFooter={
        !isPickup &&
        hasList && (
          <Button
            variant="plain"
            label={t('kits.return.reportProblem')}
            onPress={() =>
              replaceCart({mode: 'return', itemIds: [...listedIds]})
            }
          />
        )
      }
      footer={
        hasList && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={ScanLine}
              label={t('kits.scan.action')}
              onPress={() => setIsScanning(true)}
            />
            {confirmButton}
          </ButtonRow>
        )
      }
    />
  );
}
