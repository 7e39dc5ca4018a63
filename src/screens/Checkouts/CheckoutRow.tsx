import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, ListRow} from '../../components';
import {findPerson} from '../../domain/people';
import type {Checkout} from '../../domain/records';
import {useDataSelector, useNow, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {formatRelativeDate} from '../../utils/dates';
import {CheckoutStatusPill} from './CheckoutStatusPill';
import {describeDueDate} from './describeDueDate';

export function useAssigneeName({assigneeId}: Checkout): string {
  const {t} = useTranslation();
  return (
    useDataSelector(data => findPerson(data, assigneeId)?.name) ??
    t('common.outsideCrew')
  );
}

export const CheckoutRow = memo(function CheckoutRowView({
  checkout,
}: {
  checkout: Checkout;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const assigneeName = useAssigneeName(checkout);
  const shoot = useRecord('shoots', checkout.shootId);
  const {itemIds, returnedItemIds, state, closedAt, dueAt, createdAt} =
    checkout;

  const countText =
    state === 'partial'
      ? t('checkouts.stillOut', {
          count: itemIds.length - returnedItemIds.length,
          total: itemIds.length,
        })
      : t('common.itemCount', {count: itemIds.length});
  const dateText =
    dueAt && !closedAt
      ? describeDueDate(t, dueAt, now)
      : formatRelativeDate(closedAt ?? createdAt);

  return (
    <ListRow
      title={assigneeName}
      subtitle={[countText, dateText, shoot?.name]}
      leading={<Avatar name={assigneeName} />}
      trailing={<CheckoutStatusPill checkout={checkout} />}
      onPress={() =>
        navigation.navigate(RouteName.CheckoutDetail, {checkoutId: checkout.id})
      }
    />
  );
});
