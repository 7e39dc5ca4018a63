import {foldText} from './text';
import {findTextChange} from './textChange';

export interface MentionCandidate {
  id: string;
  name: string;
}

/** The characters from `start` up to `end` of a text, which name one member after an @. */
interface Mention {
  memberId: string;
  start: number;
  end: number;
}

/** A comment being written. Mentions are ranges, so members with one name stay distinct. */
export interface CommentDraft {
  text: string;
  /** Sorted by `start`, without overlaps. */
  mentions: Mention[];
}

/** The text between an @ at index `start` and the caret. */
interface MentionQuery {
  start: number;
  text: string;
}

interface TextSegment {
  text: string;
  memberId: string | null;
}

export const EMPTY_DRAFT: CommentDraft = {text: '', mentions: []};

const MAX_QUERY_LENGTH = 60;
const WORD_CHARACTER = /[\p{L}\p{N}\p{M}_]/u;

function isWordCharacter(character: string | undefined): boolean {
  return character !== undefined && WORD_CHARACTER.test(character);
}

/** Whether the range is a word of its own, unlike `@Jon` in `@Jonas` or in `mail@Jon`. */
function isSeparateWord(text: string, start: number, end: number): boolean {
  return !isWordCharacter(text[start - 1]) && !isWordCharacter(text[end]);
}

/** Returns the unfinished mention that ends at `caretIndex`, or null. */
export function findMentionQuery(
  draft: CommentDraft,
  caretIndex: number,
): MentionQuery | null {
  const start = draft.text.slice(0, caretIndex).lastIndexOf('@');
  if (start < 0 || isWordCharacter(draft.text[start - 1])) {
    return null;
  }
  const text = draft.text.slice(start + 1, caretIndex);
  const isInMention = draft.mentions.some(
    mention => mention.start <= start && start < mention.end,
  );
  if (isInMention || text.length > MAX_QUERY_LENGTH || /^\s|\n/.test(text)) {
    return null;
  }
  return {start, text};
}

/** Returns the members with a word that starts with `queryText`, first-name matches first. */
export function suggestMembers<Member extends MentionCandidate>(
  members: readonly Member[],
  queryText: string,
): Member[] {
  const query = foldText(queryText);
  return members
    .map(member => {
      const name = foldText(member.name);
      const matchIndex = ` ${name}`.indexOf(` ${query}`);
      return {member, name, matchIndex};
    })
    .filter(({matchIndex}) => matchIndex >= 0)
    .sort(
      (a, b) =>
        Math.sign(a.matchIndex) - Math.sign(b.matchIndex) ||
        a.name.localeCompare(b.name),
    )
    .map(({member}) => member);
}

/** Returns the draft with `text`, and the mentions outside the replaced range moved with it. */
function replaceRange(
  draft: CommentDraft,
  text: string,
  start: number,
  end: number,
): CommentDraft {
  const offset = text.length - draft.text.length;
  const mentions = draft.mentions
    .filter(mention => mention.end <= start || mention.start >= end)
    .map(mention =>
      mention.end <= start
        ? mention
        : {
            ...mention,
            start: mention.start + offset,
            end: mention.end + offset,
          },
    )
    .filter(mention => isSeparateWord(text, mention.start, mention.end));
  return {text, mentions};
}

/** Replaces `query` with the member's name and a space. */
export function insertMention(
  draft: CommentDraft,
  query: MentionQuery,
  member: MentionCandidate,
): {draft: CommentDraft; caretIndex: number} {
  const {start} = query;
  const queryEnd = start + 1 + query.text.length;
  const replacedEnd = draft.text[queryEnd] === ' ' ? queryEnd + 1 : queryEnd;
  const label = `@${member.name}`;
  const text = `${draft.text.slice(0, start)}${label} ${draft.text.slice(replacedEnd)}`;
  const end = start + label.length;
  const mentions = [
    ...replaceRange(draft, text, start, replacedEnd).mentions,
    {memberId: member.id, start, end},
  ].sort((a, b) => a.start - b.start);
  return {draft: {text, mentions}, caretIndex: end + 1};
}

/** Applies a change of the input's text. A mention that the change touches becomes plain text. */
export function editDraft(
  draft: CommentDraft,
  text: string,
  selectionEnd: number,
): CommentDraft {
  const {start, previousEnd} = findTextChange(draft.text, text, selectionEnd);
  return replaceRange(draft, text, start, previousEnd);
}

/** Returns each mentioned member's id once, in the order of the text. */
export function getMentionIds(draft: CommentDraft): string[] {
  return [...new Set(draft.mentions.map(mention => mention.memberId))];
}

/** Splits the text into plain segments and mentions. */
export function splitIntoSegments(draft: CommentDraft): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const {memberId, start, end} of draft.mentions) {
    segments.push({text: draft.text.slice(index, start), memberId: null});
    segments.push({text: draft.text.slice(start, end), memberId});
    index = end;
  }
  segments.push({text: draft.text.slice(index), memberId: null});
  return segments.filter(segment => segment.text !== '');
}

/**
 * Finds where a posted comment names `mentionedMembers`, by full name or by first name.
 * Members with the same name are matched in their order, which is that of `mentionIds`.
 */
export function parseMentions(
  text: string,
  mentionedMembers: readonly MentionCandidate[],
): CommentDraft {
  const labels = mentionedMembers
    .flatMap(({id, name}) => [
      {memberId: id, label: `@${name}`},
      {memberId: id, label: `@${name.split(' ')[0]}`},
    ])
    .sort((a, b) => b.label.length - a.label.length);
  const mentions: Mention[] = [];

  let start = text.indexOf('@');
  while (start >= 0) {
    const matches = labels.filter(
      ({label}) =>
        text.startsWith(label, start) &&
        isSeparateWord(text, start, start + label.length),
    );
    const match =
      matches.find(
        ({label, memberId}) =>
          label === matches[0]?.label &&
          !mentions.some(mention => mention.memberId === memberId),
      ) ?? matches[0];
    const end = start + (match?.label.length ?? 1);
    if (match) {
      mentions.push({memberId: match.memberId, start, end});
    }
    start = text.indexOf('@', end);
  }
  return {text, mentions};
}
