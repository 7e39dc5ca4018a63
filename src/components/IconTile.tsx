import {StyleSheet, View} from 'react-native';
import {sizes, type Tone, useColors} from '../theme';
import type {Icon} from './Icon';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

/** The rounded square that leads a row. */
export function IconTile({
  icon: IconComponent,
  tone,
  size = sizes.thumbnail,
}: IconTileProps) {
  const colors = useColors();
  const {text, background} = tone
    ? colors.tones[tone]
    : {text: colors.accent, background: colors.accentTint};
  const shape = {width: size, height: size, borderRadius: size * 0.29};
  return (
    <View style={[styles.tile, shape, {backgroundColor: background}]}>
      <IconComponent
        color={text}
        size={size * 0.48}
        strokeWidth={size > sizes.thumbnail ? 1.6 : 2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
