import type {Schemas} from '../../../../src/services/types';
import {Pill} from '../../components/Pill';
import {Table} from '../../components/Table';
import styles from './Import.module.css';
import {formatColumnName} from './importTexts';

interface ProblemTableProps {
  problems: Schemas['ImportProblem'][];
  columns: Schemas['ImportColumn'][];
}

export function ProblemTable({problems, columns}: ProblemTableProps) {
  return (
    <Table label="Problems">
      <thead>
        <tr>
          <th className={styles.rowNumber}>Row</th>
          <th data-wide-only>Column</th>
          <th>Problem</th>
          <th className={styles.lastColumn} data-wide-only>
            Result
          </th>
        </tr>
      </thead>
      <tbody>
        {problems.map((problem, index) => (
          <ProblemRow key={index} problem={problem} columns={columns} />
        ))}
      </tbody>
    </Table>
  );
}

interface ProblemRowProps {
  problem: Schemas['ImportProblem'];
  columns: Schemas['ImportColumn'][];
}

function ProblemRow({problem, columns}: ProblemRowProps) {
  const columnName =
    problem.columnIndex !== null &&
    formatColumnName(columns, problem.columnIndex);
  const result = problem.isRowSkipped ? (
    <Pill tone="danger">Row skipped</Pill>
  ) : (
    <Pill tone="warning">Row imports</Pill>
  );
  return (
    <tr>
      <td className={styles.rowNumber}>{problem.rowNumber}</td>
      <td data-wide-only>{columnName}</td>
      <td>
        {problem.message}
        <small className={styles.problemDetails} data-narrow-only>
          {result}
          {columnName}
        </small>
      </td>
      <td className={styles.lastColumn} data-wide-only>
        {result}
      </td>
    </tr>
  );
}
