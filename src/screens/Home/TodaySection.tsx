import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  type ButtonProps,
  Card,
  RowCard,
  SectionHeader,
  Text,
} from '../../components';
import {listTodaysShoots, listUpcomingShoots} from '../../domain/shoots';
import {
  useCollection,
  useCurrentMember,
  useDataSelector,
  useToday,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {openScreen} from '../../navigation/tabs';
import {spacing} from '../../theme';
import {ShootRow} from '../Shoots/ShootRow';
import {FeaturedShoot} from './FeaturedShoot';
import {DIAL_OVERLAP} from './GearSummary';

const MAX_OTHER_SHOOT_COUNT = 3;

function Prompt({
  title,
  hint,
  action,
}: {
  title: string;
  hint: string;
  action: ButtonProps;
}) {
  return (
    <>
      <View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text isMuted align="center">
          {hint}
        </Text>
      </View>
      <Button isCompact icon={Plus} {...action} />
    </>
  );
}

/** The card under the dial: today's shoot, or else the next one, or else the next step of the setup. */
export function TodaySection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shoots = useCollection('shoots');
  const hasItems = useDataSelector(data => data.items.size > 0);
  const member = useCurrentMember();
  const today = useToday();
  const [featuredShoot, ...otherShoots] = useMemo(() => {
    const todaysShoots = listTodaysShoots(shoots, today, member.id);
    return todaysShoots.length > 0
      ? todaysShoots
      : listUpcomingShoots(shoots, today).slice(0, 1);
  }, [shoots, today, member.id]);

  const prompt = hasItems ? (
    <Prompt
      title={t('home.noShoot.title')}
      hint={t('shoots.empty.hint')}
      action={{
        label: t('shoots.newShoot'),
        variant: 'secondary',
        onPress: () => navigation.navigate(RouteName.ShootEdit),
      }}
    />
  ) : (
    <Prompt
      title={t('home.welcome.title')}
      hint={t('home.welcome.hint')}
      action={{
        label: t('home.welcome.action'),
        onPress: () => navigation.navigate(RouteName.ItemEdit),
      }}
    />
  );

  return (
    <>
      <Card style={styles.card}>
        {featuredShoot ? <FeaturedShoot shoot={featuredShoot} /> : prompt}
      </Card>
      {!hasItems && featuredShoot && <Card>{prompt}</Card>}
      {otherShoots.length > 0 && (
        <>
          <SectionHeader
            title={t('home.alsoToday')}
            action={{
              label: t('common.seeAll'),
              onPress: () => openScreen(navigation, RouteName.Shoots),
            }}
          />
          <RowCard>
            {otherShoots.slice(0, MAX_OTHER_SHOOT_COUNT).map(shoot => (
              <ShootRow key={shoot.id} shoot={shoot} />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: DIAL_OVERLAP + spacing.md},
});
