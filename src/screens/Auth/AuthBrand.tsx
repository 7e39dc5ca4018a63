import Briefcase from 'lucide-react-native/icons/briefcase';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {HeaderButton, Text} from '../../components';
import {createStyles, radii, sizes, spacing, useColors} from '../../theme';

// In points at the normal text size. Below it, the full logo would push the links off the screen.
const MIN_FULL_SIZE_SCREEN_HEIGHT = 760;

interface AuthBrandProps {
  /** Forces the one-line logo, to leave room for a long form. */
  isCompact?: boolean;
  onBack?: () => void;
}

/** The blue area above the form. It grows into the room that the form leaves. */
export function AuthBrand({isCompact, onBack}: AuthBrandProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const isFullSize =
    !isCompact && height / fontScale >= MIN_FULL_SIZE_SCREEN_HEIGHT;

  return (
    <View style={[styles.brand, !isFullSize && styles.compactBrand]}>
      {onBack && (
        <View style={styles.back}>
          <HeaderButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        </View>
      )}
      <View style={[styles.logo, !isFullSize && styles.compactLogo]}>
        <Briefcase
          color={colors.onHeader}
          size={isFullSize ? 44 : 24}
          strokeWidth={1.8}
        />
      </View>
      <Text variant="display" color={colors.onHeader} maxFontSizeMultiplier={1}>
        Kitcall
      </Text>
      {isFullSize && (
        <Text color={colors.onHeader} align="center">
          {t('auth.tagline')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  brand: {
    // The gradient below extends behind this view.
    zIndex: 1,
    flexGrow: 1,
    paddingVertical: spacing.xl,
    paddingHorizontal: sizes.pageMargin,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.gradientStart,
  },
  compactBrand: {
    paddingVertical: spacing.md,
    flexDirection: 'row',
    gap: spacing.md,
  },
  back: {position: 'absolute', top: spacing.md, left: 10},
  logo: {
    width: 88,
    height: 88,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.headerEdge,
    backgroundColor: colors.header,
  },
  compactLogo: {
    width: 46,
    height: 46,
    marginBottom: 0,
    borderRadius: 14,
    borderWidth: 2,
  },
}));
