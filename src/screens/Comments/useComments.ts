import {useMemo} from 'react';
import {sortOldestFirst} from '../../domain/chronology';
import {type Comment, commentsByParent} from '../../domain/comments';
import {useDataSelector} from '../../hooks';

/** Returns the thread of `parentId`, oldest first. */
export function useComments(parentId: string): Comment[] {
  const comments = useDataSelector(data =>
    commentsByParent.find(data.comments, parentId),
  );
  return useMemo(() => sortOldestFirst(comments), [comments]);
}
