import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, type Tone, useColors} from '../theme';
import type {Icon} from './Icon';
import {Text} from './Text';

export interface PillProps {
  label: string;
  /** `header` is for the charcoal header. */
  tone?: Tone | 'outline' | 'header';
  icon?: Icon;
}

export function Pill({
  label,
  tone = 'neutral',
  icon: IconComponent,
}: PillProps) {
  const colors = useColors();
  const {text, background} = {
    ...colors.tones,
    outline: {text: colors.mutedText, background: 'transparent'},
    header: {text: colors.onHeader, background: colors.headerControl},
  }[tone];
  const borderColor = tone === 'outline' ? text : 'transparent';
  return (
    <View
      style={[
        styles.pill,
        tone === 'header' && styles.header,
        {backgroundColor: background, borderColor},
      ]}>
      {IconComponent && <IconComponent color={text} size={14} />}
      {label !== '' && (
        <Text
          variant="badge"
          color={text}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

/** Marks a record that has a change which the server has not confirmed yet. */
export function PendingPill() {
  const {t} = useTranslation();
  return <Pill label={t('common.pending')} tone="outline" icon={CloudUpload} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  header: {minHeight: 28, paddingHorizontal: 11, paddingVertical: spacing.xs},
  label: {flexShrink: 1},
});
