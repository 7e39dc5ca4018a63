import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, TextInput, View} from 'react-native';
import {
  Button,
  FieldError,
  IconButton,
  RowCard,
  SectionHeader,
  Text,
} from '../../components';
import {MAX_STEP_COUNT, moveStep} from '../../domain/checklists';
import {
  createStyles,
  fonts,
  radii,
  sizes,
  spacing,
  useColors,
} from '../../theme';
import {
  createStepField,
  MAX_STEP_LENGTH,
  type StepField,
} from './useTemplateForm';

interface StepsEditorProps {
  steps: StepField[];
  error?: string;
  onChange: (steps: StepField[]) => void;
}

export function StepsEditor({steps, error, onChange}: StepsEditorProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isReordering, setIsReordering] = useState(false);
  const [focusedKey, setFocusedKey] = useState<string>();

  const insertSteps = (
    currentSteps: StepField[],
    index: number,
    texts: string[],
  ) => {
    const newSteps = texts.map(createStepField);
    setFocusedKey(newSteps.at(-1)?.key);
    onChange([
      ...currentSteps.slice(0, index),
      ...newSteps,
      ...currentSteps.slice(index),
    ]);
  };
  // Each further line of pasted text becomes a step of its own.
  const changeStep = (index: number, input: string) => {
    const [text = '', ...otherLines] = input.split(/[\r\n]+/);
    const changedSteps = steps.map((step, stepIndex) =>
      stepIndex === index ? {...step, text} : step,
    );
    insertSteps(changedSteps, index + 1, otherLines);
  };
  const reorderAction = {
    label: t(isReordering ? 'common.done' : 'checklists.reorder'),
    onPress: () => {
      Keyboard.dismiss();
      setIsReordering(!isReordering);
    },
  };

  return (
    <>
      <SectionHeader
        title={t('checklists.steps')}
        action={steps.length > 1 ? reorderAction : undefined}
      />
      {steps.length > 0 && (
        <RowCard>
          {steps.map(({key, text}, index) => {
            const number = index + 1;
            return (
              <View key={key}>
                <View style={styles.row}>
                  <View aria-hidden style={styles.number}>
                    <Text
                      variant="badge"
                      color={colors.accent}
                      allowFontScaling={false}>
                      {number}
                    </Text>
                  </View>
                  <TextInput
                    multiline
                    scrollEnabled={false}
                    autoFocus={key === focusedKey}
                    aria-label={t('checklists.step', {number})}
                    placeholder={t('checklists.stepPlaceholder')}
                    placeholderTextColor={colors.mutedText}
                    selectionColor={colors.accent}
                    maxFontSizeMultiplier={2}
                    returnKeyType="next"
                    submitBehavior="submit"
                    value={text}
                    onChangeText={input => changeStep(index, input)}
                    onSubmitEditing={() => insertSteps(steps, index + 1, [''])}
                    style={styles.input}
                  />
                  {isReordering ? (
                    <>
                      <IconButton
                        icon={ArrowUp}
                        color={colors.accent}
                        label={t('checklists.moveUp', {number})}
                        isDisabled={index === 0}
                        onPress={() =>
                          onChange(moveStep(steps, index, index - 1))
                        }
                      />
                      <IconButton
                        icon={ArrowDown}
                        color={colors.accent}
                        label={t('checklists.moveDown', {number})}
                        isDisabled={index === steps.length - 1}
                        onPress={() =>
                          onChange(moveStep(steps, index, index + 1))
                        }
                      />
                    </>
                  ) : (
                    <IconButton
                      icon={X}
                      size={18}
                      color={colors.mutedText}
                      label={t('checklists.removeStep', {number})}
                      onPress={() =>
                        onChange(steps.filter(step => step.key !== key))
                      }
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
          })}
        </RowCard>
      )}
      {!!error && <FieldError message={error} />}
      <Button
        isCompact
        variant="secondary"
        icon={Plus}
        label={t('checklists.addStep')}
        isDisabled={steps.length >= MAX_STEP_COUNT}
        onPress={() => insertSteps(steps, steps.length, [''])}
      />
    </>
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
