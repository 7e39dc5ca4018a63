import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {type ReactNode, type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps, View} from 'react-native';
import {createStyles, fonts, radii, sizes, spacing, useColors} from '../theme';
import {FieldError} from './FieldError';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | false;
  hint?: string;
  /** A unit, such as `%`, or a control. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  secureTextEntry,
  multiline,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="caption" isMuted aria-hidden style={styles.caption}>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          multiline && styles.multilineBox,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}>
        <TextInput
          aria-label={label}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.mutedText}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multilineInput]}
          {...props}
        />
        {typeof suffix === 'string' ? (
          <Text style={styles.unit}>{suffix}</Text>
        ) : (
          suffix
        )}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {!!error && <FieldError message={error} />}
      {!error && !!hint && (
        <Text variant="caption" isMuted style={styles.caption}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: {gap: 6},
  caption: {marginHorizontal: 6},
  box: {
    minHeight: sizes.control,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: sizes.control / 2,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  multilineBox: {borderRadius: radii.notice},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.tones.danger.text},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 18,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {minHeight: 96, textAlignVertical: 'top'},
  unit: {marginRight: spacing.md},
}));
