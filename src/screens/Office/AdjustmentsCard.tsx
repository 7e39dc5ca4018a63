import {type FormikProps, getIn} from 'formik';
import {useTranslation} from 'react-i18next';
import {Card, FormField} from '../../components';
import {getCurrencySymbol} from '../../utils/numbers';
import {FieldRow} from './FieldRow';
import type {PricingValues} from './pricingForm';

interface AdjustmentsCardProps<Values> {
  form: FormikProps<Values>;
  currency: string;
}

/** Discount and shipping. An error shows at once, because the live total ignores that value. */
export function AdjustmentsCard<Values extends PricingValues>({
  form,
  currency,
}: AdjustmentsCardProps<Values>) {
  const {t} = useTranslation();
  return (
    <Card>
      <FieldRow>
        <FormField
          form={form}
          name="discountPct"
          label={t('office.discount')}
          error={getIn(form.errors, 'discountPct')}
          keyboardType="decimal-pad"
          placeholder="0"
          suffix="%"
          selectTextOnFocus
        />
        <FormField
          form={form}
          name="shipping"
          label={t('office.shipping')}
          error={getIn(form.errors, 'shipping')}
          keyboardType="decimal-pad"
          placeholder="0"
          suffix={getCurrencySymbol(currency)}
          selectTextOnFocus
        />
      </FieldRow>
    </Card>
  );
}
