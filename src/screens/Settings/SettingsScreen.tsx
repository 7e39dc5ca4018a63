import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {
  Button,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  SectionHeader,
  SelectRow,
  useConfirm,
} from '../../components';
import {useIsAdmin, useSessionManager, useSyncCounts} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {useColors} from '../../theme';
import {PreferencesCard} from './PreferencesCard';
import {ProfileCard} from './ProfileCard';
import {useOpenWebPage} from './useOpenWebPage';

export function SettingsScreen({navigation}: ScreenProps<RouteName.Settings>) {
  const {t} = useTranslation();
  const colors = useColors();
  const isAdmin = useIsAdmin();
  const openWebPage = useOpenWebPage();
  const sessionManager = useSessionManager();
  const confirm = useConfirm();
  const {pendingCount} = useSyncCounts();

  const signOut = async () => {
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message:
        pendingCount > 0
          ? t('settings.signOut.pending', {count: pendingCount})
          : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
    });
    if (isConfirmed) {
      await sessionManager.signOut();
    }
  };

  return (
    <Screen title={t('settings.title')} hasGradient>
      <ProfileCard onEdit={() => navigation.navigate(RouteName.ProfileEdit)} />
      <RowCard>
        <ListRow
          leading={<IconTile icon={Monitor} />}
          title={t('settings.web.title')}
          subtitle={t(
            isAdmin ? 'settings.web.adminHint' : 'settings.web.memberHint',
          )}
          trailing={<ExternalLink color={colors.text} size={18} />}
          onPress={() => openWebPage('')}
        />
      </RowCard>
      <SectionHeader title={t('settings.thisPhone')} />
      <PreferencesCard />
      <SectionHeader title={t('settings.account')} />
      <RowCard>
        <SelectRow
          icon={KeyRound}
          label={t('settings.password.change')}
          onPress={() => navigation.navigate(RouteName.ChangePassword)}
        />
        <SelectRow
          icon={UserX}
          label={t('settings.deletion.title')}
          onPress={() => navigation.navigate(RouteName.DeleteAccount)}
        />
      </RowCard>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('settings.signOut.label')}
        onPress={signOut}
      />
    </Screen>
  );
}
