import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components';
import {RouteName} from '../../navigation/routeNames';
import {QUOTE_KIND_ICONS} from './quoteDisplay';

export function NewQuoteSheet({
  customerId,
  onClose,
}: {
  customerId?: string;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionSheet
      title={t('quotes.chooseKind')}
      actions={(['rental', 'quote'] as const).map(kind => ({
        icon: QUOTE_KIND_ICONS[kind],
        label: t(`quotes.kind.${kind}`),
        description: t(`quotes.kindHint.${kind}`),
        onPress: () =>
          navigation.navigate(RouteName.QuoteEdit, {kind, customerId}),
      }))}
      onClose={onClose}
    />
  );
}
