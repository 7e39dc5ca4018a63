import {View} from 'react-native';
import type {LabelStock} from '../../domain/labels';
import {createStyles} from '../../theme';

interface SheetPreviewProps {
  stock: LabelStock;
  skipCount: number;
  labelCount: number;
}

/** The first page in miniature, with its used, printed and free labels. */
export function SheetPreview({
  stock,
  skipCount,
  labelCount,
}: SheetPreviewProps) {
  const styles = useStyles();
  const getLabelStyle = (index: number) => {
    if (index < skipCount) {
      return styles.usedLabel;
    }
    return index < skipCount + labelCount && styles.printedLabel;
  };
  return (
    <View
      aria-hidden
      style={[styles.page, stock.paper === 'roll' && styles.rollPage]}>
      {Array.from({length: stock.rowCount}, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({length: stock.columnCount}, (__, columnIndex) => (
            <View
              key={columnIndex}
              style={[
                styles.label,
                getLabelStyle(rowIndex * stock.columnCount + columnIndex),
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  page: {
    width: 84,
    height: 116,
    padding: 6,
    gap: 2,
    borderRadius: 8,
    backgroundColor: colors.accentTint,
  },
  rollPage: {height: 48},
  row: {flex: 1, flexDirection: 'row', gap: 2},
  label: {flex: 1, borderRadius: 2, backgroundColor: colors.card},
  usedLabel: {backgroundColor: 'transparent'},
  printedLabel: {backgroundColor: colors.accent},
}));
