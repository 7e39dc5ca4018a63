import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {Button, showErrorToast, Text} from '../../components';
import {useDevice, useIsNarrow, useWorkspace} from '../../hooks';
import {createStyles, radii, spacing} from '../../theme';
import {IconHeaderCard} from './IconHeaderCard';

// Below this, four groups do not fit on a line.
const MIN_FOUR_GROUP_WIDTH = 300;

function formatCodeLines(code: string, groupsPerLine: number): string {
  const groups = code.split('-');
  const lines = [];
  for (let index = 0; index < groups.length; index += groupsPerLine) {
    lines.push(groups.slice(index, index + groupsPerLine).join(' '));
  }
  return lines.join('\n');
}

export function RecoveryCodeCard({code}: {code: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {shareSheet} = useDevice();
  const shareTitle = t('lockbox.code.shareTitle', {
    workspace: useWorkspace().name,
  });
  const groupsPerLine = useIsNarrow(MIN_FOUR_GROUP_WIDTH) ? 2 : 4;

  return (
    <IconHeaderCard
      icon={KeyRound}
      title={t('lockbox.code.saveTitle')}
      hint={t('lockbox.code.saveHint')}>
      <Text selectable variant="title" align="center" style={styles.code}>
        {formatCodeLines(code, groupsPerLine)}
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
