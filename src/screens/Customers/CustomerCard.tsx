import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Card,
  ContactButtons,
  Divider,
  type Icon,
  PendingPill,
  Text,
} from '../../components';
import type {Customer} from '../../domain/office';
import {useIsPending} from '../../hooks';
import {spacing, useColors} from '../../theme';

export function CustomerCard({customer}: {customer: Customer}) {
  const isPending = useIsPending(customer.id);
  const {name, email, phone, address, notes} = customer;

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={name} size={56} />
        <View style={styles.name}>
          <Text role="heading" variant="title">
            {name}
          </Text>
          {isPending && (
            <View style={styles.pill}>
              <PendingPill />
            </View>
          )}
        </View>
      </View>
      {!!address && <ContactDetail icon={MapPin} text={address} />}
      {!!phone && <ContactDetail icon={Phone} text={phone} />}
      {!!email && <ContactDetail icon={Mail} text={email} />}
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

function ContactDetail({
  icon: IconComponent,
  text,
}: {
  icon: Icon;
  text: string;
}) {
  const colors = useColors();
  return (
    <View style={styles.detail}>
      <IconComponent color={colors.mutedText} size={18} />
      <Text selectable style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  name: {flex: 1, gap: spacing.xs},
  pill: {alignSelf: 'flex-start'},
  detail: {flexDirection: 'row', gap: spacing.md},
  detailText: {flex: 1, minWidth: 0},
});
