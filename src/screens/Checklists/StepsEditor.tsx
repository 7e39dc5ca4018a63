import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button, FieldError, RowCard, SectionHeader} from '../../components';
import {MAX_STEP_COUNT, moveStep} from '../../domain/checklists';
import {StepInputRow} from './StepInputRow';
import {createStepField, type StepField} from './useTemplateForm';

interface StepsEditorProps {
  steps: StepField[];
  error?: string;
  onChange: (steps: StepField[]) => void;
}

export function StepsEditor({steps, error, onChange}: StepsEditorProps) {
  const {t} = useTranslation();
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
          {steps.map(({key, text}, index) => (
            <StepInputRow
              key={key}
              text={text}
              index={index}
              isLast={index === steps.length - 1}
              autoFocus={key === focusedKey}
              isReordering={isReordering}
              onChangeText={input => changeStep(index, input)}
              onSubmit={() => insertSteps(steps, index + 1, [''])}
              onMove={targetIndex =>
                onChange(moveStep(steps, index, targetIndex))
              }
              onRemove={() => onChange(steps.filter(step => step.key !== key))}
            />
          ))}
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
