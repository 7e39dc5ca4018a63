import type {FormikProps} from 'formik';
import {useTranslation} from 'react-i18next';
import {Card, FormField, SectionHeader} from '../../components';
import {
  countItemsByCategory,
  countItemsByLocation,
} from '../../domain/inventory';
import {useCollection, useWorkspace} from '../../hooks';
import {getCurrencySymbol} from '../../utils/numbers';
import type {ItemFormValues} from './itemForm';
import {SuggestionChips} from './SuggestionChips';

const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

export function ItemIdentityFields({
  form,
}: {
  form: FormikProps<ItemFormValues>;
}) {
  const {t} = useTranslation();
  const items = useCollection('items');
  return (
    <Card>
      <FormField
        form={form}
        name="name"
        label={t('inventory.fields.name')}
        placeholder={t('inventory.examples.name')}
      />
      <FormField
        form={form}
        name="assetTag"
        label={t('common.assetTag')}
        placeholder={t('inventory.examples.assetTag')}
        hint={t('inventory.fields.assetTagHint')}
        {...CODE_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="serial"
        label={t('inventory.fields.serial')}
        placeholder={t('inventory.fields.optional')}
        {...CODE_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="category"
        label={t('inventory.fields.category')}
        placeholder={t('inventory.examples.category')}
      />
      <SuggestionChips
        text={form.values.category}
        usageCounts={countItemsByCategory(items)}
        onSelect={category => form.setFieldValue('category', category)}
      />
      <FormField
        form={form}
        name="location"
        label={t('inventory.fields.location')}
        placeholder={t('inventory.examples.location')}
      />
      <SuggestionChips
        text={form.values.location}
        usageCounts={countItemsByLocation(items)}
        onSelect={location => form.setFieldValue('location', location)}
      />
    </Card>
  );
}

export function ItemValueFields({form}: {form: FormikProps<ItemFormValues>}) {
  const {t} = useTranslation();
  const currencySymbol = getCurrencySymbol(useWorkspace().currency);
  return (
    <>
      <SectionHeader title={t('inventory.valueSection')} />
      <Card>
        <FormField
          form={form}
          name="dayRate"
          label={t('inventory.fields.dayRate')}
          inputMode="decimal"
          suffix={currencySymbol}
        />
        <FormField
          form={form}
          name="replacementValue"
          label={t('inventory.fields.replacementValue')}
          inputMode="decimal"
          suffix={currencySymbol}
        />
        <FormField
          form={form}
          name="weight"
          label={t('inventory.fields.weight')}
          inputMode="decimal"
          suffix="kg"
        />
        <FormField
          form={form}
          name="originCountry"
          label={t('inventory.fields.originCountry')}
        />
      </Card>
    </>
  );
}
