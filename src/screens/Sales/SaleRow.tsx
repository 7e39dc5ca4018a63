import {useNavigation} from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile, ListRow} from '../../components';
import type {Sale} from '../../domain/quotes';
import {useIsNarrow, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {formatShortDate} from '../../utils/dates';
import {AmountWithPill} from '../Office/AmountWithPill';

interface SaleRowProps {
  sale: Sale;
  hidesCustomer?: boolean;
}

export const SaleRow = memo(function SaleRowView({
  sale,
  hidesCustomer,
}: SaleRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const customer = useRecord(
    'customers',
    hidesCustomer ? null : sale.customerId,
  );
  const name = sale.lines[0]?.label ?? '';
  const otherCount = sale.lines.length - 1;
  const summary =
    otherCount > 0 ? t('sales.summary', {name, otherCount}) : name;
  return (
    <ListRow
      title={customer?.name ?? summary}
      subtitle={[formatShortDate(sale.soldAt), customer && summary]}
      leading={!isNarrow && <IconTile icon={ReceiptText} />}
      trailing={<AmountWithPill record={sale} />}
      onPress={() => navigation.navigate(RouteName.SaleEdit, {saleId: sale.id})}
    />
  );
});
