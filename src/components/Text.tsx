import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {type TextVariant, typography, useColors} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  isMuted?: boolean;
  color?: string;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  isMuted,
  color,
  align,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const textColor = color ?? (isMuted ? colors.mutedText : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], {color: textColor, textAlign: align}, style]}
      {...props}
    />
  );
}
