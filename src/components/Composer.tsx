import Send from 'lucide-react-native/icons/send';
import type {Ref} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {createStyles, fonts, sizes, spacing, useColors} from '../theme';
import {FieldError} from './FieldError';
import {IconButton} from './IconButton';

interface ComposerProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers, as is `sendLabel`. */
  label: string;
  sendLabel: string;
  canSend: boolean;
  error?: string | false;
  onSend: () => void;
  ref?: Ref<TextInput>;
}

/** A one-line input that grows with its text, and its send button, for the `footer` of a screen. */
export function Composer({
  label,
  sendLabel,
  canSend,
  error,
  onSend,
  ...inputProps
}: ComposerProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <>
      <View style={styles.box}>
        <TextInput
          multiline
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          style={styles.input}
          {...inputProps}
        />
        <IconButton
          icon={Send}
          label={sendLabel}
          color={canSend ? colors.accent : colors.text}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
      {!!error && <FieldError message={error} />}
    </>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    minHeight: sizes.control,
    paddingVertical: 2.5,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: sizes.control / 2,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingLeft: 18,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
