import type {Schemas} from '../../../../src/services/types';
import {Card} from '../../components/Card';
import {Select} from '../../components/Input';
import {formatQuantity} from '../../utils/format';
import styles from './Import.module.css';
import {FIELD_LABELS, formatColumnName} from './importTexts';

type Field = Schemas['ImportField'] | null;

const MULTI_COLUMN_FIELDS: Field[] = [null, 'codes', 'notes'];

interface ColumnsCardProps {
  columns: Schemas['ImportColumn'][];
  fields: Field[];
  onChange(fields: Field[]): void;
}

export function ColumnsCard({columns, fields, onChange}: ColumnsCardProps) {
  /** A field that takes one column leaves the column that had it. */
  function assignField(columnIndex: number, field: Field) {
    const isExclusive = !MULTI_COLUMN_FIELDS.includes(field);
    const freed = fields.map(other =>
      isExclusive && other === field ? null : other,
    );
    onChange(
      freed.map((other, index) => (index === columnIndex ? field : other)),
    );
  }

  const shownColumns = columns
    .map((column, index) => ({
      ...column,
      index,
      name: formatColumnName(columns, index),
    }))
    .filter(column => column.header || column.samples.length > 0);
  const ignoredNames = shownColumns
    .filter(({index}) => !fields[index])
    .map(({name}) => name);

  return (
    <Card
      title="Columns"
      description={
        ignoredNames.length === 0
          ? 'Every column is matched. Change any that is wrong.'
          : `${formatQuantity(ignoredNames.length, 'column')} not imported: ${ignoredNames.join(', ')}.`
      }>
      <div className={styles.columns}>
        {shownColumns.map(({index, name, samples}) => (
          <div key={index} data-ignored={!fields[index]}>
            <strong title={name}>{name}</strong>
            <small>{samples.join(' · ') || 'Empty'}</small>
            <Select
              isCompact
              aria-label={`Import ${name} as`}
              value={fields[index] ?? ''}
              onChange={({target}) =>
                assignField(index, (target.value || null) as Field)
              }>
              <option value="">Not imported</option>
              {Object.entries(FIELD_LABELS).map(([field, label]) => (
                <option key={field} value={field}>
                  {label}
                </option>
              ))}
            </Select>
          </div>
        ))}
      </div>
    </Card>
  );
}
