import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Card,
  ContactButtons,
  Divider,
  PendingPill,
  Text,
} from '../../components';
import type {Customer} from '../../domain/office';
import {useIsPending} from '../../hooks';
import {spacing} from '../../theme';

export function CustomerCard({customer}: {customer: Customer}) {
  const isPending = useIsPending(customer.id);
  const {name, email, phone, address, notes} = customer;
  const contactDetails = [address, email, phone].filter(Boolean).join('\n');

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={name} size={56} />
        <View style={styles.name}>
          <Text role="heading" variant="title">
            {name}
          </Text>
          {isPending && <PendingPill />}
        </View>
      </View>
      {!!contactDetails && <Text selectable>{contactDetails}</Text>}
      <ContactButtons phone={phone} email={email} />
      {!!notes && (
        <>
          <Divider />
          <Text isMuted selectable>
            {notes}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  name: {flex: 1, alignItems: 'flex-start'},
});
