import Server from 'lucide-react-native/icons/server';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Button,
  Card,
  GradientBackdrop,
  Text,
  Touchable,
} from '../../components';
import {createStyles, sizes, spacing, useColors} from '../../theme';
import {AuthBrand} from './AuthBrand';
import {useAuthContext} from './AuthContext';
import {ServerSheet} from './ServerSheet';
import {getServerHost} from './serverUrl';

// It ends above the links, which need the page's colour behind them for contrast.
const GRADIENT_HEIGHT = 280;
const SUBMIT_BUTTON_CLEARANCE = 110;

interface AuthLayoutProps {
  title: string;
  /** The line under the card, which leads to another of these screens. */
  link: {prompt?: string; label: string; onPress: () => void};
  hasLongForm?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthLayout({
  title,
  link,
  hasLongForm,
  onBack,
  children,
}: AuthLayoutProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {serverUrl} = useAuthContext();
  const [isEditingServer, setIsEditingServer] = useState(false);
  const editServer = () => setIsEditingServer(true);

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBarBackdrop, {height: insets.top}]} />
      <KeyboardAwareScrollView
        bottomOffset={SUBMIT_BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom},
        ]}>
        <AuthBrand isCompact={hasLongForm} onBack={onBack} />
        <View style={styles.form}>
          <GradientBackdrop height={GRADIENT_HEIGHT} />
          <Card style={styles.card}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {!serverUrl && (
              <Button
                isCompact
                variant="secondary"
                icon={Server}
                label={t('auth.server.choose')}
                onPress={editServer}
              />
            )}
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
          {!!serverUrl && (
            <Touchable onPress={editServer} style={styles.link}>
              <Server color={colors.mutedText} size={14} />
              <Text
                variant="caption"
                isMuted
                numberOfLines={1}
                style={styles.host}>
                {t('auth.server.current', {host: getServerHost(serverUrl)})}
              </Text>
            </Touchable>
          )}
        </View>
      </KeyboardAwareScrollView>
      {isEditingServer && (
        <ServerSheet onClose={() => setIsEditingServer(false)} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBarBackdrop: {backgroundColor: colors.gradientStart},
  content: {flexGrow: 1},
  form: {flexGrow: 0.4, paddingHorizontal: sizes.pageMargin},
  card: {marginBottom: spacing.sm, padding: 20, borderRadius: 32},
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  host: {flexShrink: 1},
}));
