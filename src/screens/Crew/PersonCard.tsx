import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Card,
  ContactButtons,
  joinDetails,
  LabelledValue,
  PendingPill,
  Pill,
  Text,
} from '../../components';
import {isMember, type Person} from '../../domain/crew';
import {useIsPending} from '../../hooks';
import {spacing} from '../../theme';
import {getRoleLabel} from './PersonRow';

export function PersonCard({person}: {person: Person}) {
  const {t} = useTranslation();
  const isPending = useIsPending(person.id);
  const {phone, company} = isMember(person)
    ? {phone: null, company: null}
    : person;
  const email = isMember(person) && !person.isActive ? null : person.email;
  const occupation = joinDetails([person.jobTitle, company]);

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={person.name} size={84} />
        <Text
          role="heading"
          variant="headline"
          align="center"
          style={styles.name}>
          {person.name}
        </Text>
        {occupation !== '' && (
          <Text isMuted align="center">
            {occupation}
          </Text>
        )}
        <View style={styles.pills}>
          <Pill label={getRoleLabel(t, person)} />
          {isPending && <PendingPill />}
        </View>
      </View>
      {!!(phone || email) && (
        <>
          <View style={styles.contact}>
            {!!phone && (
              <LabelledValue label={t('crew.fields.phone')} value={phone} />
            )}
            {!!email && (
              <LabelledValue label={t('crew.fields.email')} value={email} />
            )}
          </View>
          <ContactButtons phone={phone} email={email} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingTop: spacing.sm, gap: 2},
  name: {marginTop: spacing.sm},
  pills: {
    marginTop: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  contact: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
