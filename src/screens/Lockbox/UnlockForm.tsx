import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Screen, Text} from '../../components';
import {
  DecryptionError,
  recoverWorkspaceKey,
} from '../../domain/lockboxEncryption';
import {useCollection, useDevice, useSession} from '../../hooks';
import {deleteLockboxKey, fetchLockboxKey} from '../../services/lockbox.api';
import {IconHeaderCard} from './IconHeaderCard';
import {OfflineNotice} from './OfflineNotice';
import {RecoveryCodeField} from './RecoveryCodeField';
import {useLockboxAction} from './useLockboxAction';
import {useRecoveryCodeForm} from './useRecoveryCodeForm';
import {useStoreKey} from './useStoredKey';

export function UnlockForm({keyId}: {keyId: string}) {
  const {t} = useTranslation();
  const {api} = useSession();
  const {cryptography} = useDevice();
  const storeKey = useStoreKey();
  const [isHelpShown, setIsHelpShown] = useState(false);

  const form = useRecoveryCodeForm(async code => {
    // The replica could still hold the wrapping of an earlier code.
    const record = await fetchLockboxKey(api);
    if (!record) {
      return t('errors.lockbox_key_changed');
    }
    try {
      const bytes = await recoverWorkspaceKey(cryptography, {
        code,
        wrappedKey: record.wrappedKey,
      });
      await storeKey({id: record.id, bytes});
    } catch (error) {
      if (error instanceof DecryptionError) {
        return t('lockbox.unlock.wrongCode');
      }
      throw error;
    }
  });

  return (
    <Screen
      title={t('lockbox.title')}
      hasGradient
      footer={
        <Button
          label={t('lockbox.unlock.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <IconHeaderCard
        icon={Lock}
        title={t('lockbox.unlock.title')}
        hint={t('lockbox.unlock.hint')}>
        <RecoveryCodeField form={form} />
      </IconHeaderCard>
      <OfflineNotice />
      {isHelpShown ? (
        <LostCodeHelp keyId={keyId} />
      ) : (
        <Button
          variant="plain"
          label={t('lockbox.lost.title')}
          onPress={() => setIsHelpShown(true)}
        />
      )}
    </Screen>
  );
}

function LostCodeHelp({keyId}: {keyId: string}) {
  const {t} = useTranslation();
  const {api} = useSession();
  const documentCount = useCollection('lockboxDocs').size;
  const {runAction, isRunning} = useLockboxAction(
    () => deleteLockboxKey(api, keyId),
    {
      title: t('lockbox.lost.confirmTitle'),
      message: t('lockbox.lost.confirmMessage', {count: documentCount}),
      confirmLabel: t('lockbox.lost.confirm'),
    },
  );

  return (
    <Card>
      <Text role="heading" variant="row">
        {t('lockbox.lost.title')}
      </Text>
      <Text isMuted>{t('lockbox.lost.hint')}</Text>
      <Button
        variant="danger"
        isCompact
        label={t('lockbox.lost.erase')}
        isLoading={isRunning}
        onPress={runAction}
      />
    </Card>
  );
}
