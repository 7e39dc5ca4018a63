import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast, useConfirm} from '../../components';
import {getExtraGear} from '../../domain/kitProgress';
import type {Shoot} from '../../domain/shoots';
import {useAppDispatch, useEnqueue} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {returnExtraGear} from '../../sync/operations/shoots.operations';
import {groupBy} from '../../utils/groupBy';
import {cartActions} from '../Cart/cart.slice';
import {useKitData} from '../Kits/useKitData';

const MAX_NAMED_ITEM_COUNT = 5;

export function useExtraGear(shoot: Shoot) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const enqueue = useEnqueue();
  const data = useKitData();
  const extraItems = useMemo(() => getExtraGear(data, shoot), [data, shoot]);

  const scanExtraGear = () => {
    dispatch(cartActions.changeCart({shootId: shoot.id}));
    navigation.navigate(RouteName.Scanner, {mode: 'checkout'});
  };

  /** Asks first, and resolves with whether the return was queued. */
  const returnAll = async (): Promise<boolean> => {
    const count = extraItems.length;
    const names = extraItems
      .slice(0, MAX_NAMED_ITEM_COUNT)
      .map(item => item.name);
    const checkouts = [...groupBy(extraItems, item => item.checkoutId)].map(
      ([checkoutId, items]) => ({
        checkoutId,
        itemIds: items.map(item => item.id),
      }),
    );
    const isConfirmed = await confirm({
      title: t('shoots.extraGear.confirmTitle'),
      message: t('shoots.extraGear.confirmMessage', {
        names: [...names, ...(count > names.length ? ['…'] : [])].join(', '),
      }),
      confirmLabel: t('shoots.extraGear.confirm', {count}),
    });
    const isQueued =
      isConfirmed &&
      (await enqueue(returnExtraGear({shootId: shoot.id, checkouts})));
    if (isQueued) {
      showToast(t('shoots.extraGear.returned', {count}));
    }
    return isQueued;
  };

  return {extraItems, scanExtraGear, returnAll};
}
