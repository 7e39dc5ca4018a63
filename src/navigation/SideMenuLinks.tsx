import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pill, Text, Touchable} from '../components';
import type {PillProps} from '../components/Pill';
import {createStyles, radii, sizes, spacing, useColors} from '../theme';
import {SECTION_ICONS, type SectionName} from './sections';

interface SectionLinkProps {
  section: SectionName;
  onPress: () => void;
}

export function SectionTile({section, onPress}: SectionLinkProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const IconComponent = SECTION_ICONS[section];
  return (
    <Touchable role="menuitem" onPress={onPress} style={styles.tile}>
      <IconComponent color={colors.accent} size={sizes.icon} />
      <Text
        variant="badge"
        color={colors.accent}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={styles.tileLabel}>
        {t(`navigation.sections.${section}`)}
      </Text>
    </Touchable>
  );
}

export function SectionRow({
  section,
  badge,
  onPress,
}: SectionLinkProps & {badge: PillProps | undefined}) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const IconComponent = SECTION_ICONS[section];
  return (
    <Touchable role="menuitem" onPress={onPress} style={styles.row}>
      <IconComponent color={colors.text} size={sizes.icon} />
      <View style={styles.rowContent}>
        <Text variant="label" style={styles.rowLabel}>
          {t(`navigation.sections.${section}`)}
        </Text>
        {badge && <Pill {...badge} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flex: 1,
    paddingVertical: 10,
    alignItems: 'center',
    gap: 2,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentTint,
  },
  tileLabel: {fontSize: 11},
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  // With large text, the badge moves under the label.
  rowContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  rowLabel: {flexShrink: 1},
}));
