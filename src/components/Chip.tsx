import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {createStyles, radii, sizes, spacing, useColors} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  onPress: () => void;
}

export function Chip({label, isSelected = false, hasMenu, onPress}: ChipProps) {
  const colors = useColors();
  const styles = useStyles();
  const color = isSelected ? colors.card : colors.text;
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {hasMenu && <ChevronDown color={color} size={15} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of the screen. */
export function ChipRow({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    paddingHorizontal: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.text, borderColor: colors.text},
  label: {fontSize: 13, maxWidth: 220},
  row: {
    flexGrow: 0,
    marginHorizontal: -sizes.pageMargin,
    marginVertical: -spacing.xs,
  },
  rowContent: {paddingHorizontal: sizes.pageMargin, gap: spacing.sm},
}));
