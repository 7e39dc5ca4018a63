import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  MissingRecordScreen,
  Screen,
  TextField,
} from '../../components';
import type {Comment} from '../../domain/comments';
import {parseMentions} from '../../domain/mentions';
import {
  useCollection,
  useDiscardGuard,
  useEnqueue,
  useRecord,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {updateComment} from '../../sync/operations/comments.operations';
import {hasChanges, pickChanges} from '../../utils/forms';
import {MAX_TEXT_LENGTH} from '../../utils/validation';
import {MentionSuggestions} from './MentionSuggestions';
import {useCommentDraft} from './useCommentDraft';

export function CommentEditScreen({route}: ScreenProps<RouteName.CommentEdit>) {
  const {t} = useTranslation();
  const comment = useRecord('comments', route.params.commentId);
  if (!comment) {
    return <MissingRecordScreen title={t('comments.edit')} />;
  }
  return <CommentEditor comment={comment} />;
}

function CommentEditor({comment}: {comment: Comment}) {
  const {t} = useTranslation();
  const enqueue = useEnqueue();
  const members = useCollection('members');
  const draft = useCommentDraft(
    parseMentions(comment.text, members.getMany(comment.mentionIds)),
  );
  const [original] = useState(draft.content);
  const [isSaving, setIsSaving] = useState(false);
  const {text} = draft.content;
  const isEdited = hasChanges(pickChanges(original, draft.content));
  const leave = useDiscardGuard(isEdited);

  const error =
    (text === '' && t('validation.required')) ||
    (text.length > MAX_TEXT_LENGTH &&
      t('validation.tooLong', {count: MAX_TEXT_LENGTH}));

  const saveComment = async () => {
    setIsSaving(true);
    const request = updateComment({commentId: comment.id, ...draft.content});
    if (!isEdited || (await enqueue(request))) {
      leave();
    } else {
      setIsSaving(false);
    }
  };

  return (
    <Screen
      title={t('comments.edit')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!!error || isSaving}
          onPress={saveComment}
        />
      }>
      <Card>
        <TextField
          autoFocus
          multiline
          label={t('comments.field')}
          error={error}
          {...draft.inputProps}
        />
        <MentionSuggestions
          suggestions={draft.suggestions}
          mentionedMembers={draft.mentionedMembers.filter(
            ({id}) => !comment.mentionIds.includes(id),
          )}
          onSelect={draft.selectMember}
        />
      </Card>
    </Screen>
  );
}
