import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, Touchable} from '../components';
import {createStyles, radii, shadows, spacing, useColors} from '../theme';
import {RouteName, type TabName} from './routeNames';
import {SECTION_ICONS} from './sections';
import {TAB_SCREENS} from './tabs';

const SCAN_BUTTON_SIZE = 72;
const SCAN_BUTTON_RISE = 20;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const tabs = state.routes.map((route, index) => {
    const [section] = TAB_SCREENS[route.name as TabName];
    const IconComponent = SECTION_ICONS[section];
    const isSelected = index === state.index;
    const color = isSelected ? colors.accent : colors.mutedText;
    const selectTab = () => {
      // The focused tab's stack answers this event by going back to its first screen.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected) {
        navigation.navigate(route.name);
      }
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}>
        <IconComponent color={color} size={24} />
        <Text
          variant="badge"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
          style={styles.label}>
          {t(`navigation.sections.${section}`)}
        </Text>
      </Touchable>
    );
  });

  // The container includes the raised part of the Scan button, which Android would not let be pressed outside it.
  return (
    <View
      style={styles.container}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}>
      <View
        role="tablist"
        style={[
          styles.bar,
          {paddingBottom: Math.max(insets.bottom, spacing.sm)},
        ]}>
        {tabs.slice(0, 2)}
        <View style={styles.gap} />
        {tabs.slice(2)}
      </View>
      <View style={styles.scanRing}>
        <Touchable
          aria-label={t('navigation.scan')}
          onPress={() => navigation.navigate(RouteName.Scanner)}
          style={styles.scanButton}>
          <ScanLine color={colors.onAccent} size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SCAN_BUTTON_RISE,
    pointerEvents: 'box-none',
  },
  bar: {
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: `${shadows.bar}, 0 -1px 0 ${colors.border}`,
  },
  tab: {
    flex: 1,
    paddingTop: 13,
    paddingBottom: spacing.xs,
    alignItems: 'center',
    gap: 2,
  },
  label: {fontSize: 11},
  gap: {width: SCAN_BUTTON_SIZE},
  scanRing: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  scanButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
