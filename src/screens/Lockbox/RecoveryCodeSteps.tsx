import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Notice,
  Screen,
  showErrorToast,
  showToast,
  Skeleton,
  Text,
} from '../../components';
import {createRecovery, type Recovery} from '../../domain/lockboxEncryption';
import {isSameRecoveryCode} from '../../domain/recoveryCode';
import {
  useDevice,
  useDiscardGuard,
  useSession,
  useWorkspace,
} from '../../hooks';
import {createStyles, radii, spacing} from '../../theme';
import {EmblemCard} from './EmblemCard';
import {OfflineNotice} from './OfflineNotice';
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
  return <Steps {...props} recovery={recovery} />;
}

function Steps({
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
        <CodeCard code={recovery.code} />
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
      <EmblemCard
        icon={KeyRound}
        title={t('lockbox.code.confirmTitle')}
        hint={t('lockbox.code.confirmHint')}>
        <RecoveryCodeField form={form} />
      </EmblemCard>
      <OfflineNotice />
      <Button
        variant="plain"
        label={t('lockbox.code.showAgain')}
        onPress={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function CodeCard({code}: {code: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {shareSheet} = useDevice();
  const shareTitle = t('lockbox.code.shareTitle', {
    workspace: useWorkspace().name,
  });
  const groups = code.split('-');

  return (
    <EmblemCard
      icon={KeyRound}
      title={t('lockbox.code.saveTitle')}
      hint={t('lockbox.code.saveHint')}>
      <Text selectable variant="title" align="center" style={styles.code}>
        {`${groups.slice(0, 4).join(' ')}\n${groups.slice(4).join(' ')}`}
      </Text>
      <Button
        variant="secondary"
        isCompact
        icon={Share}
        label={t('lockbox.code.share')}
        onPress={() =>
          shareSheet.shareText(code, shareTitle).catch(showErrorToast)
        }
      />
    </EmblemCard>
  );
}

const useStyles = createStyles(colors => ({
  code: {
    paddingVertical: spacing.lg,
    borderRadius: radii.notice,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    letterSpacing: 1,
    lineHeight: 32,
  },
}));
