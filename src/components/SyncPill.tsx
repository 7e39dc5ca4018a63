import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {useAppSelector} from '../hooks/useSession';
import {useSyncCounts} from '../hooks/useSyncCounts';
import {RouteName} from '../navigation/routeNames';
import {sizes} from '../theme';
import {joinDetails} from './ListRow';
import {Pill, type PillProps} from './Pill';
import {Touchable} from './Touchable';

const MIN_WIDTH_FOR_LABEL = 360;

/** With `isShort`, the icon alone says that the phone is offline while changes are pending. */
function useSyncPillProps(isShort: boolean): PillProps {
  const {t} = useTranslation();
  const {connection, fullPullProgress, isStorageFull} = useAppSelector(
    state => state.syncStatus,
  );
  const {pendingCount, attentionCount} = useSyncCounts();
  const pendingLabel =
    pendingCount > 0 && t('sync.pill.pending', {count: pendingCount});

  if (isStorageFull) {
    return {
      tone: 'danger',
      icon: CircleAlert,
      label: t('sync.pill.storageFull'),
    };
  }
  if (attentionCount > 0) {
    return {
      tone: 'danger',
      icon: CircleAlert,
      label: t('sync.pill.attention', {count: attentionCount}),
    };
  }
  if (connection === 'offline' || connection === 'failing') {
    return {
      tone: 'header',
      icon: CloudOff,
      label:
        isShort && pendingLabel
          ? pendingLabel
          : joinDetails([t(`sync.pill.${connection}`), pendingLabel]),
    };
  }
  if (fullPullProgress !== null) {
    return {
      tone: 'header',
      icon: RefreshCw,
      label: t('sync.pill.progress', {
        percent: Math.floor(fullPullProgress * 100),
      }),
    };
  }
  if (pendingLabel || connection === 'connecting') {
    return {
      tone: 'header',
      icon: RefreshCw,
      label: pendingLabel || t('sync.pill.syncing'),
    };
  }
  return {tone: 'header', icon: Check, label: t('sync.pill.upToDate')};
}

/** The header's sync state, which opens the Sync screen. */
export function SyncPill({isHiddenWhenSynced}: {isHiddenWhenSynced?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_LABEL);
  const pillProps = useSyncPillProps(isNarrow);
  const isSynced = pillProps.icon === Check;
  // A narrow header has room for the label only if it has no buttons and the phone is not up to date.
  const isIconOnly = isNarrow && (isHiddenWhenSynced || isSynced);
  if (isHiddenWhenSynced && isSynced) {
    return null;
  }
  return (
    <Touchable
      aria-label={`${t('sync.title')}: ${pillProps.label}`}
      onPress={() => navigation.navigate(RouteName.Sync)}
      style={styles.target}>
      <Pill {...pillProps} label={isIconOnly ? '' : pillProps.label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '52%',
    marginRight: 10,
    justifyContent: 'center',
  },
});
