import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {FieldError, IconButton, Text} from '../../components';
import {
  createStyles,
  fonts,
  radii,
  sizes,
  spacing,
  useColors,
} from '../../theme';
import {MAX_STEP_LENGTH} from './useTemplateForm';

interface StepInputRowProps {
  text: string;
  index: number;
  isLast: boolean;
  autoFocus: boolean;
  /** Shows the move buttons in place of the remove button. */
  isReordering: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function StepInputRow({
  text,
  index,
  isLast,
  autoFocus,
  isReordering,
  onChangeText,
  onSubmit,
  onMove,
  onRemove,
}: StepInputRowProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const number = index + 1;
  return (
    <View>
      <View style={styles.row}>
        <View aria-hidden style={styles.number}>
          <Text variant="badge" color={colors.accent} allowFontScaling={false}>
            {number}
          </Text>
        </View>
        <TextInput
          multiline
          scrollEnabled={false}
          autoFocus={autoFocus}
          aria-label={t('checklists.step', {number})}
          placeholder={t('checklists.stepPlaceholder')}
          placeholderTextColor={colors.mutedText}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          returnKeyType="next"
          submitBehavior="submit"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {isReordering ? (
          <>
            <IconButton
              icon={ArrowUp}
              color={colors.accent}
              label={t('checklists.moveUp', {number})}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              color={colors.accent}
              label={t('checklists.moveDown', {number})}
              isDisabled={isLast}
              onPress={() => onMove(index + 1)}
            />
          </>
        ) : (
          <IconButton
            icon={X}
            size={18}
            color={colors.mutedText}
            label={t('checklists.removeStep', {number})}
            onPress={onRemove}
          />
        )}
      </View>
      {text.trim().length > MAX_STEP_LENGTH && (
        <FieldError
          message={t('validation.tooLong', {count: MAX_STEP_LENGTH})}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: sizes.control,
    marginRight: -10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
