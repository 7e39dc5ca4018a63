import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {isConnectionError} from '../services/ApiError';
import {createStyles, radii, shadows, spacing, useColors} from '../theme';
import {getErrorText} from '../utils/errors';
import {Button, type ButtonProps} from './Button';
import type {Icon} from './Icon';
import {Text} from './Text';

const SHORT_SCREEN_HEIGHT = 700;

export interface EmptyStateProps {
  icon: Icon;
  title: string;
  hint: string;
  /** Its icon is a plus, unless it names another or `undefined`. */
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon: IconComponent,
  title,
  hint,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const colors = useColors();
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const isShortScreen = height / fontScale < SHORT_SCREEN_HEIGHT;
  return (
    <View style={[styles.container, isShortScreen && styles.shortContainer]}>
      <View style={[styles.circle, isShortScreen && styles.smallCircle]}>
        <View style={styles.tile}>
          <IconComponent color={colors.accent} size={46} strokeWidth={1.7} />
        </View>
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text isMuted align="center">
        {hint}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button icon={Plus} {...action} />
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

export function NoResultsState({
  hasFilters,
  onClear,
}: {
  hasFilters?: boolean;
  onClear?: () => void;
}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noResults.title')}
      hint={t(
        hasFilters ? 'common.noResults.filterHint' : 'common.noResults.hint',
      )}
      action={
        onClear && {
          label: t(
            hasFilters ? 'common.noResults.clear' : 'common.clearSearch',
          ),
          onPress: onClear,
          variant: 'secondary',
          icon: undefined,
        }
      }
    />
  );
}

/** For content that needs the server and did not load. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const {t} = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={t(isOffline ? 'common.offline.title' : 'common.loadFailed')}
      hint={isOffline ? t('common.offline.hint') : getErrorText(error)}
      action={{
        label: t('common.tryAgain'),
        onPress: onRetry,
        icon: RefreshCw,
        variant: 'secondary',
      }}
    />
  );
}

const useStyles = createStyles(colors => ({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  circle: {
    width: 148,
    height: 148,
    marginBottom: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tones.info.background,
  },
  shortContainer: {paddingVertical: spacing.sm},
  smallCircle: {marginTop: -24, marginBottom: -14, transform: [{scale: 0.66}]},
  tile: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.card,
    boxShadow: shadows.segment,
    transform: [{rotate: '-6deg'}],
  },
  action: {alignSelf: 'stretch', marginTop: spacing.lg, gap: spacing.xs},
}));
