import Briefcase from 'lucide-react-native/icons/briefcase';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormField,
  MissingRecordScreen,
  RowCard,
  Screen,
  SwitchRow,
} from '../../components';
import type {Item} from '../../domain/records';
import {useRecord} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {useItemForm} from './useItemForm';

export function ItemEditScreen({route}: ScreenProps<'ItemEdit'>) {
  const {t} = useTranslation();
  const {itemId, ...options} = route.params ?? {};
  const item = useRecord('items', itemId);
  if (itemId && !item) {
    return <MissingRecordScreen title={t('inventory.editItem')} />;
  }
  return <ItemEditor item={item} {...options} />;
}

function ItemEditor(props: {
  item: Item | undefined;
  scannedCode?: string;
  operationId?: string;
}) {
  const {t} = useTranslation();
  const {form} = useItemForm(props);

  return (
    <Screen
      title={t(props.item ? 'inventory.editItem' : 'inventory.newItem')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <Card>
        <FormField form={form} name="name" label={t('inventory.fields.name')} />
        <FormField
          form={form}
          name="assetTag"
          label={t('common.assetTag')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          form={form}
          name="serial"
          label={t('inventory.fields.serial')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          form={form}
          name="category"
          label={t('inventory.fields.category')}
        />
        <FormField
          form={form}
          name="location"
          label={t('inventory.fields.location')}
        />
      </Card>
      <RowCard>
        <SwitchRow
          icon={Briefcase}
          label={t('inventory.fields.isCase')}
          value={form.values.isCase}
          onChange={isCase => form.setFieldValue('isCase', isCase)}
        />
      </RowCard>
    </Screen>
  );
}
