import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, FieldError, Notice, Text, useConfirm} from '../../components';
import type {Item, RepairTicket} from '../../domain/records';
import {isUnresolved} from '../../sync/effects/repairEffects';
import {spacing} from '../../theme';

type Status = RepairTicket['status'];

// A narrow screen breaks the line between the unresolved and the resolved statuses.
const STATUS_GROUPS: Status[][] = [
  ['open', 'in_progress'],
  ['fixed', 'scrapped'],
];

interface TicketStatusFieldProps {
  item: Item | undefined;
  value: Status;
  onChange: (status: Status) => void;
}

/** Scrapping retires the item, so it asks first, and is refused while the item is out. */
export function TicketStatusField({
  item,
  value,
  onChange,
}: TicketStatusFieldProps) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [isScrapRefused, setIsScrapRefused] = useState(false);
  const isOut = item?.status === 'checked_out';

  const confirmScrapping = async () => {
    setIsScrapRefused(isOut);
    return (
      !isOut &&
      confirm({
        title: t('repairs.scrap.title'),
        message: t('repairs.scrap.message'),
        confirmLabel: t('repairs.scrap.confirm'),
        isDestructive: true,
      })
    );
  };

  const selectStatus = async (status: Status) => {
    setIsScrapRefused(false);
    if (
      status !== value &&
      (status !== 'scrapped' || (await confirmScrapping()))
    ) {
      onChange(status);
    }
  };

  return (
    <>
      <View>
        <Text variant="caption" isMuted style={styles.label}>
          {t('repairs.fields.status')}
        </Text>
        <View style={styles.chips}>
          {STATUS_GROUPS.map(statuses => (
            <View key={statuses.join()} style={styles.chips}>
              {statuses.map(status => (
                <Chip
                  key={status}
                  label={t(`repairs.status.${status}`)}
                  isSelected={status === value}
                  onPress={() => selectStatus(status)}
                />
              ))}
            </View>
          ))}
        </View>
        {isScrapRefused && isOut && (
          <FieldError message={t('inventory.errors.item_checked_out')} />
        )}
      </View>
      {isOut && isUnresolved({status: value}) && (
        <Notice tone="info" text={t('repairs.itemIsOut')} />
      )}
      {item?.status === 'retired' && value !== 'scrapped' && (
        <Notice tone="neutral" text={t('repairs.itemIsRetired')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: {marginHorizontal: 6},
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
  },
});
