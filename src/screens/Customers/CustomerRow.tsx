import {memo} from 'react';
import {Avatar, ListRow, PendingPill} from '../../components';
import type {Customer} from '../../domain/office';
import {useIsPending} from '../../hooks';

interface CustomerRowProps {
  customer: Customer;
  onPress: (customerId: string) => void;
}

export const CustomerRow = memo(function CustomerRowView({
  customer,
  onPress,
}: CustomerRowProps) {
  const isPending = useIsPending(customer.id);
  return (
    <ListRow
      title={customer.name}
      subtitle={[customer.email ?? customer.phone]}
      leading={<Avatar name={customer.name} />}
      trailing={isPending && <PendingPill />}
      onPress={() => onPress(customer.id)}
    />
  );
});
