import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  /** Gets no event, so that a function with optional parameters can be passed as it is. */
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that is a button unless `role` says otherwise, and that dims while pressed. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        onPress();
      }}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
