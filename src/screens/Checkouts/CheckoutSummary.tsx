import {useNavigation} from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, ListRow, RowCard, SelectRow} from '../../components';
import type {Checkout} from '../../domain/records';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {formatDateTime} from '../../utils/dates';
import {useAssigneeName} from './CheckoutRow';
import {CheckoutStatusPill} from './CheckoutStatusPill';

/** The holder and the shoot of a checkout. `children` are further rows. */
export function CheckoutSummary({
  checkout,
  children,
}: {
  checkout: Checkout;
  children?: ReactNode;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const assigneeName = useAssigneeName(checkout);
  const shoot = useRecord('shoots', checkout.shootId);
  return (
    <RowCard>
      <ListRow
        title={assigneeName}
        subtitle={t('checkouts.takenAt', {
          date: formatDateTime(checkout.createdAt, {isInSentence: true}),
        })}
        leading={<Avatar name={assigneeName} />}
        trailing={<CheckoutStatusPill checkout={checkout} />}
        onPress={() =>
          navigation.navigate(RouteName.PersonDetail, {
            personId: checkout.assigneeId,
          })
        }
      />
      {shoot && (
        <SelectRow
          icon={Clapperboard}
          label={t('common.shoot')}
          value={shoot.name}
          onPress={() =>
            navigation.navigate(RouteName.ShootDetail, {shootId: shoot.id})
          }
        />
      )}
      {children}
    </RowCard>
  );
}
