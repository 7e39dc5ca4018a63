import Contact from 'lucide-react-native/icons/contact';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Divider,
  EmptyState,
  IconTile,
  ListRow,
  SearchField,
  SelectRow,
  Sheet,
  VirtualList,
} from '../../components';
import {searchCustomers} from '../../domain/office';
import {foldText} from '../../domain/text';
import {useCollection, useEnqueue, useRecord} from '../../hooks';
import {createCustomer} from '../../sync/operations/customers.operations';
import {generateId} from '../../utils/ids';
import {buildRequiredText} from '../../utils/validation';
import {CustomerRow} from './CustomerRow';

interface CustomerPickerRowProps {
  customerId: string;
  error: string | undefined;
  onChange: (customerId: string) => void;
}

/** Chooses a customer, or creates one from the typed name. */
export function CustomerPickerRow({
  customerId,
  error,
  onChange,
}: CustomerPickerRowProps) {
  const {t} = useTranslation();
  const customer = useRecord('customers', customerId);
  const [isOpen, setIsOpen] = useState(false);
  const selectCustomer = (id: string) => {
    setIsOpen(false);
    onChange(id);
  };
  return (
    <>
      <SelectRow
        icon={Contact}
        label={t('office.customer')}
        value={customer?.name}
        placeholder={t('office.choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CustomerSheet
          onSelect={selectCustomer}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function CustomerSheet({
  onSelect,
  onClose,
}: {
  onSelect: (customerId: string) => void;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const customers = useCollection('customers');
  const enqueue = useEnqueue();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchCustomers(customers, query),
    [customers, query],
  );
  const name = query.trim();
  const canCreate =
    buildRequiredText(t).isValidSync(name) &&
    !matches.some(match => foldText(match.name) === foldText(name));

  const addCustomer = async () => {
    const id = generateId();
    if (await enqueue(createCustomer({id, name}))) {
      onSelect(id);
    }
  };

  return (
    <Sheet title={t('office.customer')} onClose={onClose} isTall>
      <SearchField
        isOnCard
        value={query}
        onChange={setQuery}
        placeholder={t('customers.picker.search')}
      />
      {canCreate && (
        <ListRow
          title={t('customers.picker.add', {name})}
          leading={<IconTile icon={Plus} size={44} />}
          onPress={addCustomer}
        />
      )}
      {customers.size === 0 && !name && (
        <EmptyState
          icon={Contact}
          title={t('customers.empty.title')}
          hint={t('customers.picker.empty')}
        />
      )}
      <VirtualList
        data={matches}
        keyExtractor={customer => customer.id}
        renderItem={({item}) => (
          <CustomerRow customer={item} onPress={onSelect} />
        )}
        ItemSeparatorComponent={Divider}
      />
    </Sheet>
  );
}
