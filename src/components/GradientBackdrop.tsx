import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../theme';

/** The blue that fades into the page. It starts above its parent, to cover an overscroll. */
export function GradientBackdrop({height}: {height: number}) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View style={[styles.backdrop, {height}]}>
      <View
        style={[styles.overscroll, {backgroundColor: colors.gradientStart}]}
      />
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.42" stopColor={colors.gradientStart} />
            <Stop offset="0.72" stopColor={colors.gradientMiddle} />
            <Stop offset="1" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  overscroll: {position: 'absolute', top: -599, left: 0, right: 0, height: 600},
});
