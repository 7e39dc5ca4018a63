import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Nfc from 'lucide-react-native/icons/nfc';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {type Icon, Text} from '../../components';
import {radii, spacing, type Tone, useColors} from '../../theme';
import type {NfcWriteState} from './useNfcWrite';

type Step = NfcWriteState['step'] | 'noItem' | 'unsupported';

interface Appearance {
  icon: Icon;
  tone: Tone;
}

// Below this height, the rings shrink to keep the instructions above the buttons.
const SHORT_SCREEN_HEIGHT = 720;

const FAILURE_APPEARANCE: Appearance = {icon: CircleAlert, tone: 'danger'};
const APPEARANCES: Partial<Record<Step, Appearance>> = {
  noItem: {icon: Nfc, tone: 'info'},
  ready: {icon: Nfc, tone: 'info'},
  waiting: {icon: Nfc, tone: 'info'},
  occupied: {icon: TriangleAlert, tone: 'warning'},
  written: {icon: Check, tone: 'success'},
  disabled: {icon: Nfc, tone: 'neutral'},
  unsupported: {icon: Nfc, tone: 'neutral'},
};

export function NfcStatus({
  step,
  previousItemName,
}: {
  step: Step;
  previousItemName?: string;
}) {
  const {t} = useTranslation();
  const colors = useColors();
  const {icon: IconComponent, tone} = APPEARANCES[step] ?? FAILURE_APPEARANCE;
  const {text, background} = colors.tones[tone];
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const ringShape = {
    padding: isShortScreen ? spacing.sm : 22,
    borderRadius: radii.round,
  };
  const isWaiting = step === 'waiting';
  const title = t(`nfc.steps.${step}.title`, {name: previousItemName});

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.outerRing,
          ringShape,
          {borderColor: isWaiting ? colors.accent : background},
        ]}>
        <View style={[ringShape, {backgroundColor: background}]}>
          <View
            style={[
              ringShape,
              {backgroundColor: isWaiting ? colors.accent : colors.card},
            ]}>
            <IconComponent
              color={isWaiting ? colors.onAccent : text}
              size={isShortScreen ? 32 : 52}
              strokeWidth={1.7}
            />
          </View>
        </View>
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text isMuted align="center">
        {t(`nfc.steps.${step}.hint`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  outerRing: {marginBottom: spacing.md, borderWidth: 2},
});
