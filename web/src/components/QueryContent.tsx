import type {UseQueryResult} from '@tanstack/react-query';
import {CloudOff} from 'lucide-react';
import type {ReactNode} from 'react';
import {getErrorMessage} from '../api/errors';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import styles from './QueryContent.module.css';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders the query's data, or else a skeleton, or else its error with a retry button. */
export function QueryContent<Data>({query, children}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <EmptyState
        icon={CloudOff}
        title="This didn’t load"
        hint={getErrorMessage(query.error)}>
        <Button onClick={() => query.refetch()}>Try again</Button>
      </EmptyState>
    );
  }
  return (
    <div className={styles.skeleton} role="progressbar" aria-label="Loading">
      <div />
      <div />
      <div />
      <div />
    </div>
  );
}
