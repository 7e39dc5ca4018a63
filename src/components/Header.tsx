import {
  DrawerActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, sizes, spacing, useColors} from '../theme';
import {IconButton, type IconButtonProps} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface HeaderProps {
  title: string;
  /** Shown at the right: HeaderButtons, a HeaderTextButton or a pill. */
  actions?: ReactNode;
  /** Shown under the title: a SearchField or a SegmentedControl. */
  accessory?: ReactNode;
  hasEdge?: boolean;
}

/** The charcoal header. It has the menu button on the first screen of a tab, and Back elsewhere. */
export function Header({title, actions, accessory, hasEdge}: HeaderProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const isFirstScreen = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );

  return (
    <View
      style={[
        styles.header,
        hasEdge && styles.edge,
        {paddingTop: insets.top + spacing.xs},
      ]}>
      <View style={styles.bar}>
        {isFirstScreen ? (
          <HeaderButton
            icon={Menu}
            label={t('common.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          <HeaderButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Text
          role="heading"
          variant="title"
          color={colors.onHeader}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {!!accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

export function HeaderButton(props: IconButtonProps) {
  return <IconButton color={useColors().onHeader} size={24} {...props} />;
}

export function HeaderTextButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}) {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={useStyles().textButton}>
      <Text color={colors.onHeader} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    zIndex: 1,
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.header,
    // In the dark scheme, the cards that scroll under the header have almost its colour.
    boxShadow: `0 1px 0 ${colors.border}`,
  },
  edge: {boxShadow: `0 3px 0 ${colors.headerEdge}`},
  bar: {
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  title: {flex: 1, marginRight: spacing.xs},
  accessory: {
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    gap: spacing.sm,
  },
  textButton: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    justifyContent: 'center',
  },
}));
