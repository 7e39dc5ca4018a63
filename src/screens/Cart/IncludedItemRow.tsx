import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ItemRow, Pill, RemoveButton} from '../../components';
import type {Item} from '../../domain/records';
import {
  useAppDispatch,
  useAppSelector,
  useCurrentMember,
  usePersonName,
} from '../../hooks';
import {spacing, useColors} from '../../theme';
import {cartActions} from './cart.slice';
import type {CartRow} from './cartRows';

const CONDITION_TONES = {
  undamaged: 'success',
  damaged: 'warning',
  missing: 'danger',
} as const;

export function IncludedItemRow({
  row,
  onPress,
}: {
  row: CartRow;
  onPress?: (item: Item) => void;
}) {
  const {item, parentCase, contentCount = 0, isExpanded} = row;
  const {t} = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const isMine = useCurrentMember().id === item.holderId;
  const holderName = usePersonName(item.holderId);
  const condition = useAppSelector(({cart}) =>
    cart.mode === 'return'
      ? (cart.returnNotes[item.id]?.condition ?? 'undamaged')
      : null,
  );

  const renderTrailing = () => {
    if (condition) {
      return (
        <Pill
          tone={CONDITION_TONES[condition]}
          label={t(`cart.condition.${condition}.label`)}
        />
      );
    }
    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    return (
      isExpanded !== undefined && <Chevron color={colors.mutedText} size={18} />
    );
  };

  return (
    <View style={parentCase && styles.content}>
      <ItemRow
        item={item}
        onPress={onPress}
        isExpanded={isExpanded}
        subtitle={[
          item.assetTag,
          contentCount > 0 &&
            !condition &&
            t('cart.withContents', {count: contentCount}),
          holderName && !isMine && t('cart.fromHolder', {name: holderName}),
        ]}
        trailing={renderTrailing()}
        action={
          <RemoveButton
            label={t('cart.remove', {name: item.name})}
            onPress={() => dispatch(cartActions.removeItem(item.id))}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {marginLeft: spacing.md},
});
