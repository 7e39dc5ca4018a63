import {
  type DrawerContentComponentProps,
  useDrawerStatus,
} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar, joinDetails, Pill, Text, Touchable} from '../components';
import {useCurrentMember, useIsNfcSupported, useWorkspace} from '../hooks';
import {createStyles, radii, sizes, spacing, useColors} from '../theme';
import {RouteName} from './routeNames';
import {SECTION_ICONS, type SectionName} from './sections';
import {openScreen, TAB_NAMES, TAB_SCREENS} from './tabs';
import {useSectionBadges} from './useSectionBadges';

const FIELD_SECTIONS: SectionName[] = [
  RouteName.Checkouts,
  RouteName.Kits,
  RouteName.Checklists,
  RouteName.Repairs,
  RouteName.Stocktakes,
  RouteName.Crew,
  RouteName.Labels,
];
const OFFICE_SECTIONS: SectionName[] = [
  RouteName.Customers,
  RouteName.Quotes,
  RouteName.Sales,
  RouteName.Parcels,
  RouteName.Lockbox,
];
const PHONE_SECTIONS: SectionName[] = [
  RouteName.Notifications,
  RouteName.Sync,
  RouteName.NfcWrite,
  RouteName.Settings,
];

export function SideMenu({navigation}: DrawerContentComponentProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const member = useCurrentMember();
  const workspace = useWorkspace();
  const isNfcSupported = useIsNfcSupported();
  const badges = useSectionBadges();
  const isOpen = useDrawerStatus() === 'open';

  const openSection = (section: SectionName) => {
    navigation.closeDrawer();
    openScreen(navigation, section);
  };

  const renderGroup = (title: string, sections: SectionName[]) => (
    <View>
      <Text role="heading" variant="caption" isMuted style={styles.groupTitle}>
        {title}
      </Text>
      {sections.map(section => {
        const IconComponent = SECTION_ICONS[section];
        const badge = badges[section];
        return (
          <Touchable
            key={section}
            role="menuitem"
            onPress={() => openSection(section)}
            style={styles.link}>
            <IconComponent color={colors.text} size={sizes.icon} />
            <Text variant="label" style={styles.fill}>
              {t(`navigation.sections.${section}`)}
            </Text>
            {badge && <Pill {...badge} />}
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <View aria-hidden={!isOpen} style={styles.menu}>
      <View style={[styles.header, {paddingTop: insets.top + spacing.sm}]}>
        <Avatar name={member.name} />
        <View style={styles.fill}>
          <Text variant="row" color={colors.onHeader} numberOfLines={1}>
            {member.name}
          </Text>
          <Text
            variant="caption"
            color={colors.onHeaderMuted}
            numberOfLines={2}>
            {joinDetails([t(`common.role.${member.role}`), workspace.name])}
          </Text>
        </View>
      </View>
      <ScrollView
        contentContainerStyle={{paddingBottom: insets.bottom + spacing.lg}}>
        <View style={styles.tiles}>
          {TAB_NAMES.map(tab => {
            const [section] = TAB_SCREENS[tab];
            const IconComponent = SECTION_ICONS[section];
            return (
              <Touchable
                key={tab}
                role="menuitem"
                onPress={() => openSection(section)}
                style={styles.tile}>
                <IconComponent color={colors.accent} size={sizes.icon} />
                <Text
                  variant="badge"
                  color={colors.accent}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                  style={styles.tileLabel}>
                  {t(`navigation.sections.${section}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
        {renderGroup(t('navigation.groups.field'), FIELD_SECTIONS)}
        {member.role === 'admin' &&
          renderGroup(t('navigation.groups.office'), OFFICE_SECTIONS)}
        {renderGroup(
          t('navigation.groups.phone'),
          PHONE_SECTIONS.filter(
            section => section !== RouteName.NfcWrite || isNfcSupported,
          ),
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  menu: {flex: 1, backgroundColor: colors.card},
  header: {
    padding: 20,
    paddingBottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.header,
  },
  fill: {flex: 1},
  tiles: {
    paddingTop: sizes.pageMargin,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    gap: 6,
  },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 50,
    paddingVertical: 10,
    paddingHorizontal: 2,
    alignItems: 'center',
    gap: 2,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentTint,
  },
  tileLabel: {fontSize: 11},
  groupTitle: {marginTop: spacing.md, marginBottom: 2, marginHorizontal: 22},
  link: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
}));
