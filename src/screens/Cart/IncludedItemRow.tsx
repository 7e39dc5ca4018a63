import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, ItemRow, Pill} from '../../components';
import type {Item} from '../../domain/records';
import {
  useAppDispatch,
  useAppSelector,
  useCurrentMember,
  usePersonName,
} from '../../hooks';
import {spacing} from '../../theme';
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
  const {item, parentCase, contentCount = 0} = row;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isMine = useCurrentMember().id === item.holderId;
  const holderName = usePersonName(item.holderId);
  const condition = useAppSelector(({cart}) =>
    cart.mode === 'return'
      ? (cart.returnNotes[item.id]?.condition ?? 'undamaged')
      : null,
  );

  return (
    <View style={[styles.row, parentCase && styles.content]}>
      <ItemRow
        item={item}
        onPress={onPress}
        subtitle={[
          item.assetTag,
          contentCount > 0 &&
            !condition &&
            t('cart.withContents', {count: contentCount}),
          holderName && !isMine && t('cart.fromHolder', {name: holderName}),
        ]}
        trailing={
          condition && (
            <Pill
              tone={CONDITION_TONES[condition]}
              label={t(`cart.condition.${condition}.label`)}
            />
          )
        }
        action={
          <IconButton
            icon={X}
            label={t('cart.remove', {name: item.name})}
            onPress={() => dispatch(cartActions.removeItem(item.id))}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {marginRight: -spacing.md},
  content: {marginLeft: spacing.md},
});
