import KeyRound from 'lucide-react-native/icons/key-round';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Notice,
  Screen,
  showErrorToast,
  showToast,
  Skeleton,
} from '../../components';
import {createRecovery, type Recovery} from '../../domain/lockboxEncryption';
import {isSameRecoveryCode} from '../../domain/recoveryCode';
import {useDevice, useDiscardGuard, useSession} from '../../hooks';
import {IconHeaderCard} from './IconHeaderCard';
import {OfflineNotice} from './OfflineNotice';
import {RecoveryCodeCard} from './RecoveryCodeCard';
import {RecoveryCodeField} from './RecoveryCodeField';
import {useRecoveryCodeForm} from './useRecoveryCodeForm';

interface RecoveryCodeStepsProps {
  title: string;
  warning: string;
  successText: string;
  keyBytes: Uint8Array;
  /** Called once the user has typed the code back. */
  saveWrappedKey: (wrappedKey: string) => Promise<void>;
}

/** Generates a recovery code, shows it, and has the user confirm it before it takes effect. */
export function RecoveryCodeSteps(props: RecoveryCodeStepsProps) {
  const {cryptography} = useDevice();
  const [recovery, setRecovery] = useState<Recovery>();
  // A later render must not replace a code that the user may have written down.
  const [keyBytes] = useState(props.keyBytes);

  useEffect(() => {
    createRecovery(cryptography, keyBytes).then(setRecovery, showErrorToast);
  }, [cryptography, keyBytes]);

  if (!recovery) {
    return (
      <Screen title={props.title}>
        <Skeleton rowCount={2} />
      </Screen>
    );
  }
  return <GeneratedCodeSteps {...props} recovery={recovery} />;
}

function GeneratedCodeSteps({
  title,
  warning,
  successText,
  saveWrappedKey,
  recovery,
}: RecoveryCodeStepsProps & {recovery: Recovery}) {
  const {t} = useTranslation();
  const {engine} = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const leave = useDiscardGuard(isConfirming);

  const form = useRecoveryCodeForm(async code => {
    if (!isSameRecoveryCode(code, recovery.code)) {
      return t('lockbox.code.mismatch');
    }
    await saveWrappedKey(recovery.wrappedKey);
    await engine.pull();
    showToast(successText);
    leave();
  });

  if (!isConfirming) {
    return (
      <Screen
        title={title}
        hasGradient
        footer={
          <Button
            label={t('lockbox.code.saved')}
            onPress={() => setIsConfirming(true)}
          />
        }>
        <RecoveryCodeCard code={recovery.code} />
        <Notice tone="warning" text={warning} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      hasGradient
      footer={
        <Button
          label={t('lockbox.code.confirm')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <IconHeaderCard
        icon={KeyRound}
        title={t('lockbox.code.confirmTitle')}
        hint={t('lockbox.code.confirmHint')}>
        <RecoveryCodeField form={form} />
      </IconHeaderCard>
      <OfflineNotice />
      <Button
        variant="plain"
        label={t('lockbox.code.showAgain')}
        onPress={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
