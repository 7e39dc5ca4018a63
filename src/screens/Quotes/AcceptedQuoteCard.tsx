import {useNavigation} from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Card, Text} from '../../components';
import {salesByQuote} from '../../domain/office';
import {getLineItemIds, getRentalDueAt} from '../../domain/quotes';
import {useCollection, useDataSelector, useWorkspace} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {useOpenCart} from '../Cart/useOpenCart';
import {OutsideCrewSheet} from '../Crew/OutsideCrewSheet';
import type {QuoteValues} from './quoteForm';

interface AcceptedQuoteCardProps {
  quoteId: string;
  values: QuoteValues;
  /** Each action first saves the quote, and stops if that resolves with false. */
  saveForm: () => Promise<boolean>;
}

/** The next steps of an accepted quote: hand out the rented gear, and record the sale. */
export function AcceptedQuoteCard({
  quoteId,
  values,
  saveForm,
}: AcceptedQuoteCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timeZone} = useWorkspace();
  const {replaceCart} = useOpenCart();
  const items = useCollection('items').getMany(getLineItemIds(values.lines));
  const sale = useDataSelector(
    data => salesByQuote.find(data.sales, quoteId)[0],
  );
  const [isChoosingCollector, setIsChoosingCollector] = useState(false);
  const hasRentedGear = values.kind === 'rental' && items.length > 0;

  const chooseCollector = async () => setIsChoosingCollector(await saveForm());

  const fillCart = (crewId: string) =>
    replaceCart({
      mode: 'checkout',
      itemIds: items.map(item => item.id),
      assignee: {type: 'crew', id: crewId},
      dueAt: values.end && getRentalDueAt(values.end, timeZone),
    });

  const openSale = async () => {
    if (await saveForm()) {
      navigation.navigate(
        RouteName.SaleEdit,
        sale ? {saleId: sale.id} : {quoteId},
      );
    }
  };

  return (
    <>
      <Card>
        <Text isMuted>
          {t(
            hasRentedGear
              ? 'quotes.accepted.rentalHint'
              : 'quotes.accepted.quoteHint',
          )}
        </Text>
        <ButtonRow>
          {hasRentedGear && (
            <Button
              isCompact
              icon={ShoppingCart}
              label={t('quotes.accepted.checkOut')}
              onPress={chooseCollector}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            icon={ReceiptText}
            label={t(
              sale ? 'quotes.accepted.openSale' : 'quotes.accepted.createSale',
            )}
            onPress={openSale}
          />
        </ButtonRow>
      </Card>
      {isChoosingCollector && (
        <OutsideCrewSheet
          onSelect={fillCart}
          onClose={() => setIsChoosingCollector(false)}
        />
      )}
    </>
  );
}
