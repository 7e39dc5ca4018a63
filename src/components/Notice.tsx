import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, type Tone, useColors} from '../theme';
import type {Icon} from './Icon';
import {Text} from './Text';

const ICONS: Record<Tone, Icon> = {
  success: CircleCheck,
  info: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
  neutral: Info,
};

interface NoticeProps {
  tone: Tone;
  text: string;
  title?: string;
  icon?: Icon;
}

export function Notice({
  tone,
  text,
  title,
  icon: IconComponent = ICONS[tone],
}: NoticeProps) {
  const {text: color, background} = useColors().tones[tone];
  return (
    <View style={[styles.notice, {backgroundColor: background}]}>
      <IconComponent color={color} size={sizes.icon} />
      <View style={styles.text}>
        {!!title && (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        )}
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          color={color}
          style={styles.message}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: 14,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.notice,
  },
  text: {flex: 1},
  message: {fontSize: 13},
});
