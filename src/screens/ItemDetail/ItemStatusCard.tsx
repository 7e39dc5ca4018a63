import {StackActions, useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wrench from 'lucide-react-native/icons/wrench';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  IconTile,
  ItemThumbnail,
  ListRow,
  RowCard,
} from '../../components';
import {findPerson} from '../../domain/people';
import type {Item} from '../../domain/records';
import {useCurrentMember, useDataSelector, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {sizes, useColors} from '../../theme';
import {formatDateTime, formatRelativeDate} from '../../utils/dates';
import {useOpenTickets} from './useOpenTickets';

/** The item's holder, open repairs and case. It renders nothing if the item has none of them. */
export function ItemStatusCard({item}: {item: Item}) {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const isHeldByMe = useCurrentMember().id === item.holderId;
  const holderName = useDataSelector(
    data => findPerson(data, item.holderId)?.name ?? '',
  );
  const checkout = useRecord('checkouts', item.checkoutId);
  const shoot = useRecord('shoots', checkout?.shootId);
  const parentCase = useRecord('items', item.parentCaseId);
  const tickets = useOpenTickets(item.id);
  if (!checkout && !parentCase && tickets.length === 0) {
    return null;
  }

  const chevron = <ChevronRight color={colors.text} size={18} />;
  return (
    <RowCard>
      {checkout && (
        <ListRow
          title={
            isHeldByMe
              ? t('inventory.detail.heldByYou')
              : t('inventory.detail.heldBy', {name: holderName})
          }
          subtitle={[
            checkout.dueAt
              ? t('inventory.detail.due', {
                  date: formatDateTime(checkout.dueAt),
                })
              : t('inventory.detail.noDueDate'),
            shoot?.name,
          ]}
          leading={<Avatar name={holderName} size={sizes.thumbnail} />}
          trailing={chevron}
          onPress={() =>
            navigation.navigate(RouteName.CheckoutDetail, {
              checkoutId: checkout.id,
            })
          }
        />
      )}
      {tickets.map(ticket => (
        <ListRow
          key={ticket.id}
          title={ticket.issue}
          subtitle={[
            t(`repairs.status.${ticket.status}`),
            formatRelativeDate(ticket.createdAt),
          ]}
          leading={<IconTile icon={Wrench} tone="warning" />}
          trailing={chevron}
          onPress={() =>
            navigation.navigate(RouteName.RepairDetail, {ticketId: ticket.id})
          }
        />
      ))}
      {parentCase && (
        <ListRow
          title={t('inventory.detail.packedIn', {name: parentCase.name})}
          subtitle={[parentCase.assetTag, parentCase.location]}
          leading={<ItemThumbnail item={parentCase} />}
          trailing={chevron}
          onPress={() =>
            navigation.dispatch(
              StackActions.push(RouteName.ItemDetail, {itemId: parentCase.id}),
            )
          }
        />
      )}
    </RowCard>
  );
}
