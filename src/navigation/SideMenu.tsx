import {
  type DrawerContentComponentProps,
  useDrawerStatus,
} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar, joinDetails, Text} from '../components';
import {useCurrentMember, useIsNfcSupported, useWorkspace} from '../hooks';
import {createStyles, sizes, spacing, useColors} from '../theme';
import {RouteName} from './routeNames';
import type {SectionName} from './sections';
import {SectionRow, SectionTile} from './SideMenuLinks';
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
      {sections.map(section => (
        <SectionRow
          key={section}
          section={section}
          badge={badges[section]}
          onPress={() => openSection(section)}
        />
      ))}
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
            return (
              <SectionTile
                key={tab}
                section={section}
                onPress={() => openSection(section)}
              />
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
    paddingHorizontal: 10,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  groupTitle: {marginTop: spacing.md, marginBottom: 2, marginHorizontal: 22},
}));
