import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  Divider,
  PendingPill,
  Text,
} from '../../components';
import {buildMailUrl, buildPhoneUrl} from '../../domain/crew';
import type {Customer} from '../../domain/office';
import {useIsPending} from '../../hooks';
import {spacing} from '../../theme';
import {openLink} from '../Office/openLink';

export function CustomerCard({customer}: {customer: Customer}) {
  const {t} = useTranslation();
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
      {!!(phone || email) && (
        <ButtonRow>
          {!!phone && (
            <Button
              isCompact
              variant="secondary"
              icon={Phone}
              label={t('customers.call')}
              onPress={() => openLink(buildPhoneUrl(phone))}
            />
          )}
          {!!email && (
            <Button
              isCompact
              variant="secondary"
              icon={Mail}
              label={t('customers.write')}
              onPress={() => openLink(buildMailUrl(email))}
            />
          )}
        </ButtonRow>
      )}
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
