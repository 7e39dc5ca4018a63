import {useNavigation} from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import type {Item} from '../../domain/records';
import {useEnqueue} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {restoreItem} from '../../sync/operations/items.operations';
import {useOpenCart} from '../Cart/useOpenCart';
import {useOpenTickets} from './useOpenTickets';

export function ItemPrimaryAction({item}: {item: Item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const enqueue = useEnqueue();
  const {addToCart} = useOpenCart();
  const [ticket] = useOpenTickets(item.id);

  switch (item.status) {
    case 'available':
      return (
        <Button
          icon={ShoppingCart}
          label={t('inventory.detail.addToCart')}
          onPress={() => addToCart(item.id, 'checkout')}
        />
      );
    case 'checked_out':
      return (
        <Button
          icon={Undo2}
          label={t('inventory.detail.return')}
          onPress={() => addToCart(item.id, 'return')}
        />
      );
    case 'in_repair':
      return (
        <Button
          icon={Wrench}
          label={t(
            ticket ? 'inventory.detail.viewTicket' : 'repairs.newTicket',
          )}
          onPress={() =>
            ticket
              ? navigation.navigate(RouteName.RepairDetail, {
                  ticketId: ticket.id,
                })
              : navigation.navigate(RouteName.RepairEdit, {itemId: item.id})
          }
        />
      );
    case 'retired':
      return (
        <Button
          icon={ArchiveRestore}
          label={t('inventory.restore.action')}
          onPress={() => enqueue(restoreItem({itemId: item.id}))}
        />
      );
  }
}
