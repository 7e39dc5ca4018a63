import {useIsFocused, useNavigation} from '@react-navigation/native';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Nfc from 'lucide-react-native/icons/nfc';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDevice} from '../../hooks/useDevice';
import {useIsForeground} from '../../hooks/useIsForeground';
import {useIsNfcSupported} from '../../hooks/useIsNfcSupported';
import {createStyles, radii, spacing, useColors} from '../../theme';
import {Button} from '../Button';
import {Text} from '../Text';
import {CameraNotice} from './CameraNotice';
import {CodeEntry} from './CodeEntry';
import {ScanFrame} from './ScanFrame';
import {ScanTopBar} from './ScanTopBar';
import {useCameraState} from './useCameraState';
import {type ScanListener, useScanHandler} from './useScanHandler';

const SHEET_PADDING = 18;

export interface ScanScreenProps {
  /** A title, or a control such as a SegmentedControl. */
  title: ReactNode;
  onScan: ScanListener;
  /** The scrolling content of the sheet. Keep it to a few dozen rows. */
  children?: ReactNode;
  footer?: ReactNode;
  /** Ignores the camera, as while a sheet or a dialog is open. */
  isPaused?: boolean;
  /** For codes that are not on gear: it names the manual field, and hides NFC. */
  codeLabel?: string;
  /** The default goes back. */
  onClose?: () => void;
}

/** A full screen that keeps scanning, with torch, NFC and manual entry, above a sheet of results. */
export function ScanScreen({
  title,
  onScan,
  children,
  footer,
  isPaused,
  codeLabel,
  onClose,
}: ScanScreenProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {CameraView} = useDevice().camera;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const hasNfc = useIsNfcSupported() && !codeLabel;
  const {cameraState, markUnavailable} = useCameraState();
  const {
    feedback,
    isReadingNfc,
    handleCameraCode,
    handleTypedCode,
    toggleNfcRead,
  } = useScanHandler(onScan);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const typeLabelKey = codeLabel ? 'scanner.typeCode' : 'scanner.typeTag';
  const isCameraBlocked =
    cameraState === 'denied' || cameraState === 'unavailable';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      {cameraState === 'granted' && (
        <View style={StyleSheet.absoluteFill}>
          <CameraView
            isActive={isFocused && isForeground}
            isTorchOn={isTorchOn}
            onCodeScanned={code => !isPaused && handleCameraCode(code)}
            onUnavailable={markUnavailable}
          />
          <View style={styles.shade} />
        </View>
      )}
      <ScanTopBar
        title={title}
        hasTorch={cameraState === 'granted'}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onClose={onClose ?? navigation.goBack}
      />

      <ScrollView
        scrollEnabled={isCameraBlocked}
        keyboardShouldPersistTaps="handled"
        style={styles.viewfinder}
        contentContainerStyle={[
          styles.viewfinderContent,
          isCameraBlocked ? styles.notice : styles.aim,
        ]}>
        {isCameraBlocked && <CameraNotice reason={cameraState} />}
        {(!isCameraBlocked || feedback) && (
          <ScanFrame feedback={feedback} hasCorners={!isCameraBlocked} />
        )}
        <View style={styles.tools}>
          {cameraState === 'denied' && (
            <Button
              isCompact
              variant="onDark"
              label={t('common.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
          {hasNfc && (
            <Button
              isCompact
              variant="onDark"
              icon={Nfc}
              label={t(isReadingNfc ? 'scanner.cancelNfc' : 'scanner.tapTag')}
              onPress={toggleNfcRead}
            />
          )}
          {!isCameraBlocked && (
            <Button
              isCompact
              variant="onDark"
              icon={KeyboardIcon}
              label={t(isTyping ? 'scanner.stopTyping' : typeLabelKey)}
              onPress={() => setIsTyping(!isTyping)}
            />
          )}
        </View>
        {isReadingNfc && (
          <Text color={colors.onHeader} align="center">
            {t('scanner.nfcPrompt')}
          </Text>
        )}
      </ScrollView>

      <View
        style={[
          styles.sheet,
          {paddingBottom: Math.max(insets.bottom, spacing.lg)},
        ]}>
        {(isTyping || isCameraBlocked) && (
          <CodeEntry
            label={codeLabel ?? t('common.assetTag')}
            autoFocus={isTyping}
            onSubmit={handleTypedCode}
          />
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.results}
          contentContainerStyle={styles.resultsContent}>
          {children}
        </ScrollView>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.header},
  // Keeps the white controls readable over a bright picture.
  shade: {
    position: 'absolute',
    inset: 0,
    backgroundColor: 'rgba(0, 0, 0, 0.3)',
    pointerEvents: 'none',
  },
  viewfinder: {flex: 1},
  viewfinderContent: {
    padding: spacing.lg,
    alignItems: 'center',
    gap: spacing.lg,
  },
  // The frame is anchored at the top, so that it stays still while the sheet grows.
  aim: {flex: 1, paddingTop: spacing.xxl},
  notice: {flexGrow: 1, justifyContent: 'center'},
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
  },
  sheet: {
    maxHeight: '46%',
    paddingTop: spacing.md,
    paddingHorizontal: SHEET_PADDING,
    gap: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    // In the dark scheme, the sheet has almost the colour of the screen behind it.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  // It spans the sheet, so that it does not clip a button that overlaps the padding.
  results: {marginHorizontal: -SHEET_PADDING},
  resultsContent: {paddingHorizontal: SHEET_PADDING},
}));
