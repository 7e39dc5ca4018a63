import Send from 'lucide-react-native/icons/send';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {FieldError, IconButton} from '../../components';
import type {CommentParent} from '../../domain/comments';
import {EMPTY_DRAFT} from '../../domain/mentions';
import {useDiscardGuard, useEnqueue} from '../../hooks';
import {createComment} from '../../sync/operations/comments.operations';
import {createStyles, fonts, sizes, spacing, useColors} from '../../theme';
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
  const colors = useColors();
  const styles = useStyles();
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
      <View style={styles.box}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('comments.field')}
          placeholder={t('comments.placeholder')}
          placeholderTextColor={colors.mutedText}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          style={styles.input}
          {...draft.inputProps}
        />
        <IconButton
          icon={Send}
          label={t('comments.send')}
          color={canSend ? colors.accent : colors.text}
          isDisabled={!canSend}
          onPress={sendComment}
        />
      </View>
      {isTooLong && (
        <FieldError
          message={t('validation.tooLong', {count: MAX_TEXT_LENGTH})}
        />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    minHeight: sizes.control,
    paddingVertical: 2.5,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: sizes.control / 2,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 124,
    alignSelf: 'center',
    paddingLeft: 18,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
