import Briefcase from 'lucide-react-native/icons/briefcase';
import Server from 'lucide-react-native/icons/server';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card, GradientBackdrop, Text, Touchable} from '../../components';
import {createStyles, radii, sizes, spacing, useColors} from '../../theme';
import {useAuthContext} from './AuthContext';
import {ServerSheet} from './ServerSheet';
import {getServerHost} from './serverUrl';

const GRADIENT_HEIGHT = 720;
const SUBMIT_BUTTON_CLEARANCE = 110;

interface AuthLayoutProps {
  title: string;
  /** The line under the card, which leads to another of these screens. */
  link: {prompt?: string; label: string; onPress: () => void};
  children: ReactNode;
}

export function AuthLayout({title, link, children}: AuthLayoutProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {serverUrl} = useAuthContext();
  const [isEditingServer, setIsEditingServer] = useState(false);

  return (
    <KeyboardAwareScrollView
      bottomOffset={SUBMIT_BUTTON_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        {paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm},
      ]}>
      <GradientBackdrop height={GRADIENT_HEIGHT} />
      <View style={styles.brand}>
        <View style={styles.logo}>
          <Briefcase color={colors.onHeader} size={44} strokeWidth={1.8} />
        </View>
        <Text variant="display" color={colors.onHeader}>
          Kitcall
        </Text>
        <Text color={colors.onHeader} align="center">
          {t('auth.tagline')}
        </Text>
      </View>
      <Card style={styles.card}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
      </Card>
      <Touchable
        role="link"
        aria-label={link.label}
        onPress={link.onPress}
        style={styles.link}>
        <Text align="center">
          {link.prompt}{' '}
          <Text variant="strong" color={colors.accent}>
            {link.label}
          </Text>
        </Text>
      </Touchable>
      <Touchable
        onPress={() => setIsEditingServer(true)}
        style={[styles.link, styles.server]}>
        <Server color={colors.mutedText} size={14} />
        <Text variant="caption" isMuted numberOfLines={1}>
          {serverUrl
            ? t('auth.server.current', {host: getServerHost(serverUrl)})
            : t('auth.server.choose')}
        </Text>
      </Touchable>
      {isEditingServer && (
        <ServerSheet onClose={() => setIsEditingServer(false)} />
      )}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {backgroundColor: colors.background},
  content: {flexGrow: 1, paddingHorizontal: sizes.pageMargin},
  brand: {
    flexGrow: 1,
    paddingVertical: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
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
  card: {marginBottom: spacing.sm, padding: 20, borderRadius: 32},
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  server: {gap: 6},
}));
