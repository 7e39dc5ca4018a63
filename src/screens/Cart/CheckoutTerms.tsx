import User from 'lucide-react-native/icons/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  DateRow,
  PersonPickerSheet,
  Rows,
  SegmentedControl,
  SelectRow,
  ShootPickerRow,
  Text,
} from '../../components';
import type {Cart} from '../../domain/cart';
import type {PersonType} from '../../domain/records';
import {useAppDispatch, useCurrentMember, usePersonName} from '../../hooks';
import {spacing} from '../../theme';
import {OutsideCrewSheet} from '../Crew/OutsideCrewSheet';
import {cartActions} from './cart.slice';

/** Who takes the cart, for which shoot, and until when. */
export function CheckoutTerms({
  cart: {assignee, shootId, dueAt},
}: {
  cart: Cart;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const member = useCurrentMember();
  const assigneeName = usePersonName(assignee?.id);
  const [openPicker, setOpenPicker] = useState<PersonType | null>(null);
  const changeCart = (changes: Partial<Cart>) =>
    dispatch(cartActions.changeCart(changes));

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="row">
        {t('cart.whoTakesIt')}
      </Text>
      <SegmentedControl
        options={[
          {value: 'me', label: t('cart.me')},
          {value: 'member', label: t('cart.teammate')},
          {value: 'crew', label: t('cart.outsideCrew')},
        ]}
        value={assignee?.type ?? 'me'}
        onChange={type =>
          type === 'me' ? changeCart({assignee: null}) : setOpenPicker(type)
        }
      />
      <View>
        <Rows>
          {assignee && (
            <SelectRow
              icon={User}
              label={t('cart.assignee')}
              value={assigneeName}
              onPress={() => setOpenPicker(assignee.type)}
            />
          )}
          <ShootPickerRow
            shootId={shootId}
            onChange={id => changeCart({shootId: id})}
          />
          <DateRow
            mode="datetime"
            label={t('checkouts.dueBack')}
            value={dueAt}
            onChange={timestamp => changeCart({dueAt: timestamp})}
            onClear={() => changeCart({dueAt: null})}
          />
        </Rows>
      </View>
      {openPicker === 'member' && (
        <PersonPickerSheet
          title={t('cart.teammate')}
          personType="member"
          excludedId={member.id}
          value={assignee?.id}
          onSelect={id => changeCart({assignee: {type: 'member', id}})}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'crew' && (
        <OutsideCrewSheet
          value={assignee?.id}
          onSelect={id => changeCart({assignee: {type: 'crew', id}})}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingBottom: spacing.xs},
});
