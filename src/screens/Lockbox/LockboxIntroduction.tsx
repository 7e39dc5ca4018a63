import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, IconTile, Screen, Text} from '../../components';
import {RouteName} from '../../navigation/routeNames';
import {spacing} from '../../theme';
import {IconHeaderCard} from './IconHeaderCard';
import {OfflineNotice} from './OfflineNotice';

const FEATURES = [
  {name: 'encrypted', icon: ShieldCheck},
  {name: 'links', icon: Link},
  {name: 'code', icon: KeyRound},
] as const;

export function LockboxIntroduction() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('lockbox.title')}
      hasGradient
      footer={
        <Button
          label={t('lockbox.setUp.start')}
          onPress={() => navigation.navigate(RouteName.LockboxSetUp)}
        />
      }>
      <IconHeaderCard
        icon={Lock}
        title={t('lockbox.intro.title')}
        hint={t('lockbox.intro.hint')}
      />
      <OfflineNotice />
      <Card style={styles.features}>
        {FEATURES.map(({name, icon}) => (
          <View key={name} style={styles.feature}>
            <IconTile icon={icon} />
            <View style={styles.text}>
              <Text variant="row">{t(`lockbox.intro.${name}.title`)}</Text>
              <Text variant="caption" isMuted>
                {t(`lockbox.intro.${name}.hint`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  features: {gap: spacing.lg},
  feature: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
