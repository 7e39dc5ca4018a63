import {StyleSheet} from 'react-native';
import {sizes, useColors} from '../theme';
import type {Icon} from './Icon';
import {Touchable} from './Touchable';

export interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon: IconComponent,
  label,
  onPress,
  color,
  size = sizes.icon,
  isDisabled,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}>
      <IconComponent color={color ?? colors.text} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
