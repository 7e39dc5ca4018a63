import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Nfc from 'lucide-react-native/icons/nfc';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {type Icon, Text} from '../../components';
import type {Item} from '../../domain/records';
import {spacing, type Tone} from '../../theme';
import {NfcRings} from './NfcRings';
import type {NfcWriteState} from './useNfcWrite';

type Step = NfcWriteState['step'] | 'noItem' | 'unsupported';

interface Appearance {
  icon: Icon;
  tone: Tone;
}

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
  previousItem,
}: {
  step: Step;
  previousItem?: Item;
}) {
  const {t} = useTranslation();
  const appearance = APPEARANCES[step] ?? FAILURE_APPEARANCE;
  const title = t(`nfc.steps.${step}.title`, {name: previousItem?.name});

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.container}>
      <NfcRings {...appearance} isWaiting={step === 'waiting'} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text isMuted align="center">
          {t(`nfc.steps.${step}.hint`, {assetTag: previousItem?.assetTag})}
        </Text>
      </View>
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
  // The height of the longest step, so that the rings stay still from step to step.
  texts: {minHeight: 116, gap: spacing.xs},
});
