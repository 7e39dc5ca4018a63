import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  AvatarStack,
  Card,
  Rows,
  Sheet,
  Text,
  Touchable,
} from '../../components';
import {countDays, getTravelTotal, type Shoot} from '../../domain/shoots';
import {usePeople} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {sizes, useColors} from '../../theme';
import {formatMoney} from '../../utils/numbers';
import {PersonRow} from '../Crew/PersonRow';

function TravelRate({shoot}: {shoot: Shoot}) {
  const {t} = useTranslation();
  const formatAmount = (amount: string) =>
    formatMoney(amount, shoot.currency, {hidesZeroCents: true});
  return (
    <View accessible style={styles.column}>
      <Text variant="caption" isMuted>
        {t('shoots.travelRate')}
      </Text>
      {Number(shoot.travelRatePerDay) === 0 ? (
        <Text isMuted>{t('common.notSet')}</Text>
      ) : (
        <>
          <Text variant="row">
            {t('shoots.perDay', {amount: formatAmount(shoot.travelRatePerDay)})}
          </Text>
          <Text variant="caption" isMuted>
            {t('shoots.travelTotal', {
              amount: formatAmount(getTravelTotal(shoot)),
              count: countDays(shoot),
            })}
          </Text>
        </>
      )}
    </View>
  );
}

/** The crew, which opens as a list, beside the travel rate. */
export function ShootCrewCard({shoot}: {shoot: Shoot}) {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const crew = usePeople(shoot.crewIds);
  const [isListOpen, setIsListOpen] = useState(false);

  const openPerson = (personId: string) => {
    setIsListOpen(false);
    navigation.navigate(RouteName.PersonDetail, {personId});
  };

  return (
    <>
      <Card style={styles.card}>
        <Touchable
          onPress={() =>
            crew.length > 0
              ? setIsListOpen(true)
              : navigation.navigate(RouteName.ShootEdit, {shootId: shoot.id})
          }
          style={[styles.column, styles.crew]}>
          <Text variant="caption" isMuted>
            {t('shoots.crew')}
          </Text>
          {crew.length > 0 ? (
            <AvatarStack
              names={crew.map(person => person.name)}
              maxCount={crew.length > 4 ? 3 : 4}
            />
          ) : (
            <Text variant="label" color={colors.accent}>
              {t('shoots.addCrew')}
            </Text>
          )}
        </Touchable>
        <TravelRate shoot={shoot} />
      </Card>
      {isListOpen && (
        <Sheet title={t('shoots.crew')} onClose={() => setIsListOpen(false)}>
          <ScrollView>
            <Rows>
              {crew.map(person => (
                <PersonRow
                  key={person.id}
                  person={person}
                  onPress={() => openPerson(person.id)}
                />
              ))}
            </Rows>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {flexGrow: 1, maxWidth: '100%'},
  crew: {minHeight: sizes.touchTarget},
});
