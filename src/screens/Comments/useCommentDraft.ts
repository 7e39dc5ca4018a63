import {useMemo, useState} from 'react';
import type {TextInputProps} from 'react-native';
import {
  type CommentDraft,
  editDraft,
  findMentionQuery,
  getMentionIds,
  insertMention,
  suggestMembers,
} from '../../domain/mentions';
import type {Member} from '../../domain/records';
import {findTextChange} from '../../domain/textChange';
import {useCollection, useCurrentMember} from '../../hooks';

const MAX_SUGGESTION_COUNT = 20;

export interface CommentDraftState {
  /** What a comment stores. */
  content: {text: string; mentionIds: string[]};
  mentionedMembers: Member[];
  suggestions: Member[];
  inputProps: TextInputProps;
  selectMember(member: Member): void;
  setDraft(draft: CommentDraft): void;
}

/** The text of a comment with its mentions, and the members that an unfinished mention matches. */
export function useCommentDraft(initialDraft: CommentDraft): CommentDraftState {
  const members = useCollection('members');
  const authorId = useCurrentMember().id;
  const [draft, setDraft] = useState(initialDraft);
  // The input owns its selection, except right after a mention was inserted.
  const [caret, setCaret] = useState({
    index: initialDraft.text.length,
    isForced: false,
  });

  const teammates = useMemo(
    () =>
      members.getAll().filter(({id, isActive}) => isActive && id !== authorId),
    [members, authorId],
  );
  const query = findMentionQuery(draft, caret.index);
  const mentionIds = getMentionIds(draft);

  return {
    content: {text: draft.text.trim(), mentionIds},
    mentionedMembers: members.getMany(mentionIds),
    suggestions: query
      ? suggestMembers(teammates, query.text).slice(0, MAX_SUGGESTION_COUNT)
      : [],
    inputProps: {
      value: draft.text,
      selection: caret.isForced
        ? {start: caret.index, end: caret.index}
        : undefined,
      onChangeText(text) {
        const {end} = findTextChange(draft.text, text, caret.index);
        setDraft(editDraft(draft, text, caret.index));
        setCaret({index: end, isForced: false});
      },
      onSelectionChange: ({nativeEvent}) =>
        setCaret({index: nativeEvent.selection.end, isForced: false}),
    },
    selectMember(member) {
      if (query) {
        const result = insertMention(draft, query, member);
        setDraft(result.draft);
        setCaret({index: result.caretIndex, isForced: true});
      }
    },
    setDraft,
  };
}
