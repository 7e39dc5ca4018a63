import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AvatarStack,
  Button,
  joinDetails,
  Text,
  Touchable,
} from '../../components';
import {getNextKitAction} from '../../domain/kitProgress';
import {countDays, getDayNumber, type Shoot} from '../../domain/shoots';
import {useIsNarrow, usePeople, useToday} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {spacing, useColors} from '../../theme';
import {formatDateRange} from '../../utils/dates';
import {useShootKits} from '../Kits/useKitData';

export function FeaturedShoot({shoot}: {shoot: Shoot}) {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const kits = useShootKits(shoot);
  const crew = usePeople(shoot.crewIds);
  const dayNumber = getDayNumber(shoot, today);
  const dayCount = countDays(shoot);
  const nextAction = getNextKitAction(kits, shoot, today);
  const openShoot = () =>
    navigation.navigate(RouteName.ShootDetail, {shootId: shoot.id});

  const schedule = dayNumber
    ? [
        t('common.today'),
        dayCount > 1 && t('home.dayOf', {day: dayNumber, total: dayCount}),
      ]
    : [t('home.nextShoot'), formatDateRange(shoot.start, shoot.end)];
  const details = joinDetails([
    shoot.location,
    kits.length > 0 &&
      t('home.kitsPickedUp', {
        count: kits.length,
        pickedUp: kits.filter(({state}) => state !== 'ready').length,
      }),
  ]);

  return (
    <>
      <Touchable onPress={openShoot} style={styles.summary}>
        <View style={styles.row}>
          <View style={styles.text}>
            <Text variant="caption" isMuted>
              {joinDetails(schedule)}
            </Text>
            <Text variant="title" numberOfLines={2}>
              {shoot.name}
            </Text>
          </View>
          {crew.length > 0 && !isNarrow && (
            <AvatarStack
              names={crew.map(person => person.name)}
              maxCount={crew.length > 3 ? 2 : 3}
            />
          )}
        </View>
        {details !== '' && (
          <View style={styles.row}>
            {shoot.location !== '' && (
              <MapPin color={colors.mutedText} size={14} />
            )}
            <Text
              variant="caption"
              isMuted
              numberOfLines={2}
              style={styles.text}>
              {details}
            </Text>
          </View>
        )}
      </Touchable>
      {nextAction ? (
        <Button
          isCompact
          icon={ScanLine}
          label={t(`kits.${nextAction.action}.named`, {
            name: nextAction.kit.name,
          })}
          onPress={() =>
            navigation.navigate(RouteName.ShootKit, {
              shootId: shoot.id,
              kitId: nextAction.kit.id,
              action: nextAction.action,
            })
          }
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          label={t('home.openShoot')}
          onPress={openShoot}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  text: {flex: 1},
});
