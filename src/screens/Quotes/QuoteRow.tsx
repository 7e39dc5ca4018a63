import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile, ListRow, Pill} from '../../components';
import {
  formatQuoteNumber,
  type Quote,
  UNASSIGNED_NUMBER,
} from '../../domain/quotes';
import {useIsNarrow, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {formatDateRange, formatShortDate} from '../../utils/dates';
import {AmountWithPill} from '../Office/AmountWithPill';
import {
  formatQuoteTitle,
  QUOTE_KIND_ICONS,
  QUOTE_STATUS_TONES,
} from './quoteDisplay';

interface QuoteRowProps {
  quote: Quote;
  hidesCustomer?: boolean;
}

export const QuoteRow = memo(function QuoteRowView({
  quote,
  hidesCustomer,
}: QuoteRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const customer = useRecord(
    'customers',
    hidesCustomer ? null : quote.customerId,
  );
  const {start, end, status} = quote;
  const dates =
    start && end
      ? formatDateRange(start, end)
      : formatShortDate(quote.createdAt);
  return (
    <ListRow
      title={customer?.name ?? formatQuoteTitle(t, quote)}
      subtitle={[
        customer &&
          quote.number !== UNASSIGNED_NUMBER &&
          formatQuoteNumber(quote.number),
        dates,
      ]}
      leading={!isNarrow && <IconTile icon={QUOTE_KIND_ICONS[quote.kind]} />}
      trailing={
        <AmountWithPill
          record={quote}
          pill={
            <Pill
              label={t(`quotes.status.${status}`)}
              tone={QUOTE_STATUS_TONES[status]}
            />
          }
        />
      }
      onPress={() =>
        navigation.navigate(RouteName.QuoteEdit, {quoteId: quote.id})
      }
    />
  );
});
