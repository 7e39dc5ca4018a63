import {useTranslation} from 'react-i18next';
import {Card, RowCard, Text} from '../../components';
import type {Comment} from '../../domain/comments';
import {CommentRow} from './CommentRow';

export function CommentsCard({comments}: {comments: Comment[]}) {
  const {t} = useTranslation();
  if (comments.length === 0) {
    return (
      <Card>
        <Text isMuted>{t('comments.empty')}</Text>
      </Card>
    );
  }
  return (
    <RowCard>
      {comments.map(comment => (
        <CommentRow key={comment.id} comment={comment} />
      ))}
    </RowCard>
  );
}
