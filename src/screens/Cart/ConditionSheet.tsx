import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {
  Button,
  SegmentedControl,
  Sheet,
  Text,
  TextField,
} from '../../components';
import type {Cart, ReturnCondition} from '../../domain/cart';
import type {Item} from '../../domain/records';
import {useAppDispatch, useAppSelector} from '../../hooks';
import {spacing} from '../../theme';
import {MAX_TEXT_LENGTH} from '../../utils/validation';
import {cartActions} from './cart.slice';

const CONDITIONS: ReturnCondition[] = ['undamaged', 'damaged', 'missing'];
const UNDAMAGED: Cart['returnNotes'][string] = {
  condition: 'undamaged',
  issue: '',
};

export function ConditionSheet({
  item,
  onClose,
}: {
  item: Item;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const note = useAppSelector(
    state => state.cart.returnNotes[item.id] ?? UNDAMAGED,
  );
  const changeNote = (changes: Partial<typeof note>) =>
    dispatch(cartActions.setReturnNote({itemId: item.id, ...note, ...changes}));

  return (
    <Sheet title={item.name} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}>
        <SegmentedControl
          options={CONDITIONS.map(value => ({
            value,
            label: t(`cart.condition.${value}.label`),
          }))}
          value={note.condition}
          onChange={condition => changeNote({condition})}
        />
        <Text isMuted>{t(`cart.condition.${note.condition}.hint`)}</Text>
        {note.condition === 'damaged' && (
          <TextField
            multiline
            label={t('cart.condition.issue')}
            value={note.issue}
            maxLength={MAX_TEXT_LENGTH}
            onChangeText={issue => changeNote({issue})}
          />
        )}
      </ScrollView>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({fields: {gap: spacing.md}});
