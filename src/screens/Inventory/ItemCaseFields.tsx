import type {FormikProps} from 'formik';
import Briefcase from 'lucide-react-native/icons/briefcase';
import PackageOpen from 'lucide-react-native/icons/package-open';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getFieldError,
  Notice,
  RowCard,
  SelectRow,
  SelectSheet,
  SwitchRow,
} from '../../components';
import {getCaseContents} from '../../domain/cases';
import {searchItems} from '../../domain/inventory';
import {useCollection} from '../../hooks';
import type {ItemFormValues} from './itemForm';

interface ItemCaseFieldsProps {
  form: FormikProps<ItemFormValues>;
  itemId: string;
}

export function ItemCaseFields({form, itemId}: ItemCaseFieldsProps) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const [isChoosingCase, setIsChoosingCase] = useState(false);
  const contents = getCaseContents(items, itemId);

  const buildCaseOptions = () => {
    const excludedIds = new Set([itemId, ...contents.map(({id}) => id)]);
    return searchItems(
      items,
      '',
      item => item.isCase && !excludedIds.has(item.id),
    ).map(item => ({
      value: item.id,
      label: item.name,
      description: item.assetTag,
    }));
  };

  return (
    <>
      <RowCard>
        <SwitchRow
          icon={Briefcase}
          label={t('inventory.fields.isCase')}
          value={form.values.isCase}
          onChange={isCase => form.setFieldValue('isCase', isCase)}
        />
        <SelectRow
          icon={PackageOpen}
          label={t('inventory.fields.parentCase')}
          value={items.get(form.values.parentCaseId)?.name}
          placeholder={t('inventory.fields.noCase')}
          error={getFieldError(form, 'parentCaseId')}
          onPress={() => setIsChoosingCase(true)}
        />
      </RowCard>
      {!form.values.isCase && contents.length > 0 && (
        <Notice tone="warning" text={t('inventory.case.willEmpty')} />
      )}
      {isChoosingCase && (
        <SelectSheet
          title={t('inventory.fields.parentCase')}
          options={[
            {value: null, label: t('inventory.fields.noCase')},
            ...buildCaseOptions(),
          ]}
          value={form.values.parentCaseId}
          onSelect={caseId => form.setFieldValue('parentCaseId', caseId)}
          onClose={() => setIsChoosingCase(false)}
        />
      )}
    </>
  );
}
