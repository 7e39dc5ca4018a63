import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  FormField,
  MissingRecordScreen,
  OutdatedNotice,
  SaveFooter,
  Screen,
} from '../../components';
import type {Customer} from '../../domain/office';
import {usePendingOp, useRecord, useRecordForm} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {
  createCustomer,
  updateCustomer,
} from '../../sync/operations/customers.operations';
import {generateId} from '../../utils/ids';
import {getRejectedInput} from '../../utils/rejectedOperations';

import {
  buildCustomerSchema,
  toCustomerFields,
  toCustomerValues,
} from './customerForm';

export function CustomerEditScreen({
  route,
}: ScreenProps<RouteName.CustomerEdit>) {
  const {t} = useTranslation();
  const {customerId, operationId} = route.params ?? {};
  const customer = useRecord('customers', customerId);
  if (customerId && !customer) {
    return <MissingRecordScreen title={t('customers.edit')} />;
  }
  return (
    <CustomerEditor
      key={customerId}
      customer={customer}
      operationId={operationId}
    />
  );
}

function CustomerEditor({
  customer,
  operationId,
}: {
  customer: Customer | undefined;
  operationId: string | undefined;
}) {
  const {t} = useTranslation();
  const input = {
    ...customer,
    ...getRejectedInput(
      usePendingOp(operationId),
      createCustomer,
      updateCustomer,
    ),
  };
  const [customerId] = useState(() => input.id ?? generateId());
  const {form, isOutdated, reloadForm, saveAndLeave} = useRecordForm({
    storedValues: customer && toCustomerValues(customer),
    initialValues: toCustomerValues(input),
    validationSchema: buildCustomerSchema(t),
    operationId,
    toFields: toCustomerFields,
    buildCreation: fields => createCustomer({id: customerId, ...fields}),
    buildUpdate: changes => updateCustomer({customerId, changes}),
  });

  return (
    <Screen
      title={t(customer ? 'customers.edit' : 'customers.new')}
      footer={<SaveFooter form={form} onSave={saveAndLeave} />}>
      {isOutdated && <OutdatedNotice onReload={reloadForm} />}
      <Card>
        <FormField
          form={form}
          name="name"
          label={t('customers.fields.name')}
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="email"
          label={t('customers.fields.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          form={form}
          name="phone"
          label={t('customers.fields.phone')}
          keyboardType="phone-pad"
        />
        <FormField
          form={form}
          name="address"
          label={t('customers.fields.address')}
          hint={t('customers.addressHint')}
          multiline
        />
      </Card>
      <Card>
        <FormField
          form={form}
          name="notes"
          label={t('customers.fields.notes')}
          hint={t('customers.notesHint')}
          multiline
        />
      </Card>
    </Screen>
  );
}
