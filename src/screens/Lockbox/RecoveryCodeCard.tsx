import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {Button, showErrorToast, Text} from '../../components';
import {useDevice, useWorkspace} from '../../hooks';
import {createStyles, radii, spacing} from '../../theme';
import {IconHeaderCard} from './IconHeaderCard';

export function RecoveryCodeCard({code}: {code: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {shareSheet} = useDevice();
  const shareTitle = t('lockbox.code.shareTitle', {
    workspace: useWorkspace().name,
  });
  const groups = code.split('-');

  return (
    <IconHeaderCard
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
    </IconHeaderCard>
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
