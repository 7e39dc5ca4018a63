import type {Schemas} from '../../../../src/services/types';
import {ActionRow, Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {formatQuantity} from '../../utils/format';
import styles from './Import.module.css';
import {formatColumnName} from './importTexts';

type Options = Schemas['ImportOptions'];

interface Question {
  title: string;
  answers: {label: string; options: Options}[];
}

const QUESTIONS: Record<Schemas['QuestionKind'], Question> = {
  decimal_separator: {
    title: 'How does the file write numbers?',
    answers: [
      {label: 'Like 1,234.50', options: {decimalSeparator: 'point'}},
      {label: 'Like 1.234,50', options: {decimalSeparator: 'comma'}},
    ],
  },
  date_order: {
    title: 'How does the file write dates?',
    answers: [
      {label: 'Day first', options: {dateOrder: 'day_first'}},
      {label: 'Month first', options: {dateOrder: 'month_first'}},
    ],
  },
  weight_unit: {
    title: 'Which unit are the weights in?',
    answers: [
      {label: 'Kilograms', options: {weightUnit: 'kilogram'}},
      {label: 'Grams', options: {weightUnit: 'gram'}},
      {label: 'Pounds', options: {weightUnit: 'pound'}},
      {label: 'Ounces', options: {weightUnit: 'ounce'}},
    ],
  },
};

const QUANTITY_QUESTION: Question = {
  title: 'What should a quantity become?',
  answers: [
    {label: 'One item, with a note', options: {isOneItemPerUnit: false}},
    {label: 'One item per unit', options: {isOneItemPerUnit: true}},
  ],
};

interface QuestionsCardProps {
  preview: Schemas['ImportPreview'];
  options: Options;
  onChange(changes: Options): void;
}

export function QuestionsCard({
  preview,
  options,
  onChange,
}: QuestionsCardProps) {
  const questions = preview.questions.map(question => ({
    ...QUESTIONS[question.kind],
    hint: `Row ${question.rowNumber} has “${question.value}” under ${formatColumnName(preview.columns, question.columnIndex)}.`,
  }));
  if (preview.quantityRowCount > 0) {
    const hint = `${formatQuantity(preview.quantityRowCount, 'row')} with a quantity above one. Separate items each get a tag.`;
    questions.push({...QUANTITY_QUESTION, hint});
  }
  if (questions.length === 0) {
    return null;
  }

  const chosen: Record<string, unknown> = {isOneItemPerUnit: false, ...options};
  return (
    <Card title="Questions">
      {questions.map(({title, hint, answers}) => (
        <div key={title} className={styles.row} role="group" aria-label={title}>
          <div>
            <h3>{title}</h3>
            <small>{hint}</small>
          </div>
          <ActionRow>
            {answers.map(answer => (
              <Chip
                key={answer.label}
                isSelected={Object.entries(answer.options).every(
                  ([name, value]) => chosen[name] === value,
                )}
                onClick={() => onChange(answer.options)}>
                {answer.label}
              </Chip>
            ))}
          </ActionRow>
        </div>
      ))}
    </Card>
  );
}
