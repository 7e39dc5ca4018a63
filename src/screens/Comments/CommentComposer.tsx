import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {Composer} from '../../components';
import type {CommentParent} from '../../domain/comments';
import {EMPTY_DRAFT} from '../../domain/mentions';
import {useDiscardGuard, useEnqueue} from '../../hooks';
import {createComment} from '../../sync/operations/comments.operations';
import {generateId} from '../../utils/ids';
import {MAX_TEXT_LENGTH} from '../../utils/validation';
import {MentionSuggestions} from './MentionSuggestions';
import {useCommentDraft} from './useCommentDraft';

interface CommentComposerProps extends CommentParent {
  /** Lets the screen scroll to the new comment. */
  onSent?: () => void;
}

/** The comment input with its @ suggestions, for the `footer` of a Screen. */
export function CommentComposer({onSent, ...parent}: CommentComposerProps) {
  const {t} = useTranslation();
  const enqueue = useEnqueue();
  const inputRef = useRef<TextInput>(null);
  const [isSending, setIsSending] = useState(false);
  const draft = useCommentDraft(EMPTY_DRAFT);
  const {text} = draft.content;
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const canSend = text !== '' && !isTooLong && !isSending;
  useDiscardGuard(text !== '');

  const sendComment = async () => {
    setIsSending(true);
    const comment = {id: generateId(), ...parent, ...draft.content};
    if (await enqueue(createComment(comment))) {
      draft.setDraft(EMPTY_DRAFT);
      onSent?.();
    }
    setIsSending(false);
  };

  return (
    <>
      <MentionSuggestions
        suggestions={draft.suggestions}
        mentionedMembers={draft.mentionedMembers}
        onSelect={member => {
          draft.selectMember(member);
          inputRef.current?.focus();
        }}
      />
      <Composer
        ref={inputRef}
        label={t('comments.field')}
        sendLabel={t('comments.send')}
        placeholder={t('comments.placeholder')}
        canSend={canSend}
        error={isTooLong && t('validation.tooLong', {count: MAX_TEXT_LENGTH})}
        onSend={sendComment}
        {...draft.inputProps}
      />
    </>
  );
}
