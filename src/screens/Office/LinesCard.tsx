import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ButtonRow,
  FieldError,
  ItemPickerSheet,
  RowCard,
  Text,
} from '../../components';
import {getLineItemIds} from '../../domain/quotes';
import type {Item} from '../../domain/records';
import type {PricedLine} from '../../domain/totals';
import {spacing} from '../../theme';
import {LineRow} from './LineRow';
import {LineSheet} from './LineSheet';

export interface LineEditor {
  lines: PricedLine[];
  currency: string;
  isBilledByDay: boolean;
  buildItemLine: (item: Item) => PricedLine;
  onChange: (lines: PricedLine[]) => void;
}

interface LinesCardProps extends LineEditor {
  error: string | undefined;
  onScan: () => void;
}

function isNotRetired(item: Item): boolean {
  return item.status !== 'retired';
}

export function LinesCard({
  lines,
  currency,
  isBilledByDay,
  buildItemLine,
  onChange,
  error,
  onScan,
}: LinesCardProps) {
  const {t} = useTranslation();
  const [isPickingGear, setIsPickingGear] = useState(false);
  // The index after the last line stands for a new custom line.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const itemIds = getLineItemIds(lines);

  const toggleItem = (item: Item) =>
    onChange(
      itemIds.includes(item.id)
        ? lines.filter(line => line.itemId !== item.id)
        : [...lines, buildItemLine(item)],
    );

  const replaceLine = (index: number, replacements: PricedLine[]) => {
    setEditedIndex(null);
    onChange([
      ...lines.slice(0, index),
      ...replacements,
      ...lines.slice(index + 1),
    ]);
  };

  return (
    <>
      <RowCard>
        {lines.map((line, index) => (
          <LineRow
            key={index}
            line={line}
            index={index}
            currency={currency}
            isBilledByDay={isBilledByDay}
            onPress={setEditedIndex}
          />
        ))}
        <View style={styles.actions}>
          {lines.length === 0 && !error && (
            <Text isMuted align="center">
              {t('office.lines.empty')}
            </Text>
          )}
          {!!error && <FieldError message={error} />}
          <ButtonRow>
            <Button
              isCompact
              variant="secondary"
              icon={Plus}
              label={t('office.lines.gear')}
              onPress={() => setIsPickingGear(true)}
            />
            <Button
              isCompact
              variant="secondary"
              icon={Plus}
              label={t('office.lines.custom')}
              onPress={() => setEditedIndex(lines.length)}
            />
          </ButtonRow>
        </View>
      </RowCard>
      {isPickingGear && (
        <ItemPickerSheet
          title={t('office.lines.addGear')}
          selectedIds={itemIds}
          isIncluded={isNotRetired}
          onSelect={toggleItem}
          onClose={() => setIsPickingGear(false)}
          footer={
            <Button
              variant="secondary"
              icon={ScanLine}
              label={t('office.scan.title')}
              onPress={onScan}
            />
          }
        />
      )}
      {editedIndex !== null && (
        <LineSheet
          line={lines[editedIndex]}
          currency={currency}
          onSave={line => replaceLine(editedIndex, [line])}
          onRemove={() => replaceLine(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {paddingVertical: spacing.md, gap: spacing.md},
});
