import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import {generateKey} from '../../domain/lockboxEncryption';
import {useCollection, useDevice, useSession} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {createLockboxKey} from '../../services/lockbox.api';
import {generateId} from '../../utils/ids';
import {RecoveryCodeSteps} from './RecoveryCodeSteps';
import {useStoreKey} from './useStoredKey';

export function LockboxSetUpScreen({
  navigation,
}: ScreenProps<RouteName.LockboxSetUp>) {
  const {t} = useTranslation();
  const {api} = useSession();
  const {cryptography} = useDevice();
  const storeKey = useStoreKey();
  const [keyRecord] = useCollection('lockboxKeys').getAll();
  const [key] = useState(() => ({
    id: generateId(),
    bytes: generateKey(cryptography),
  }));

  async function saveWrappedKey(wrappedKey: string) {
    await createLockboxKey(api, {id: key.id, wrappedKey});
    await storeKey(key);
  }

  if (keyRecord && keyRecord.id !== key.id) {
    return (
      <Screen title={t('lockbox.setUp.title')}>
        <EmptyState
          icon={Users}
          title={t('lockbox.setUp.takenTitle')}
          hint={t('errors.lockbox_already_set_up')}
          action={{
            label: t('lockbox.setUp.enterTheirCode'),
            icon: undefined,
            onPress: () => navigation.popTo(RouteName.Lockbox),
          }}
        />
      </Screen>
    );
  }
  return (
    <RecoveryCodeSteps
      title={t('lockbox.setUp.title')}
      warning={t('lockbox.setUp.warning')}
      successText={t('lockbox.setUp.done')}
      keyBytes={key.bytes}
      saveWrappedKey={saveWrappedKey}
    />
  );
}
