import * as fc from 'fast-check';
import {
  type CommentDraft,
  editDraft,
  EMPTY_DRAFT,
  findMentionQuery,
  getMentionIds,
  insertMention,
  type MentionCandidate,
  parseMentions,
  splitIntoSegments,
  suggestMembers,
} from './mentions';

const JON = {id: 'jon', name: 'Jon Keller'};
const OTHER_JON = {id: 'otherJon', name: 'Jon Keller'};
const KELLY = {id: 'kelly', name: 'Kelly Jones'};
const RENE = {id: 'rene', name: 'René van der Berg'};
const MEMBERS = [KELLY, RENE, JON];

/** Builds a draft by typing each string and selecting each member after an @. */
function writeDraft(...parts: (string | MentionCandidate)[]): CommentDraft {
  let draft = EMPTY_DRAFT;
  for (const part of parts) {
    const start = draft.text.length;
    const typedText = typeof part === 'string' ? part : '@';
    draft = editDraft(draft, draft.text + typedText, start);
    if (typeof part !== 'string') {
      draft = insertMention(draft, {start, text: ''}, part).draft;
    }
  }
  return draft;
}

function getMentionTexts(draft: CommentDraft) {
  return splitIntoSegments(draft)
    .filter(segment => segment.memberId)
    .map(segment => segment.text);
}

describe('findMentionQuery', () => {
  test.each([
    ['@', ''],
    ['Ask @Jo', 'Jo'],
    ['Ask @Jon Kel', 'Jon Kel'],
    ['(@Jo', 'Jo'],
    ['jon@example', undefined],
    ['Meet @ noon', undefined],
    ['@Jon\nHello', undefined],
    ['No mention', undefined],
  ])('at the end of %j finds %j', (text, expected) => {
    expect(findMentionQuery(writeDraft(text), text.length)?.text).toBe(
      expected,
    );
  });

  test('stops at the caret', () => {
    expect(findMentionQuery(writeDraft('@Jo bring it'), 3)?.text).toBe('Jo');
  });

  test('ignores a finished mention', () => {
    const draft = writeDraft(JON);

    expect(findMentionQuery(draft, draft.text.length)).toBeNull();
  });
});

test.each([
  ['', [JON, KELLY, RENE]],
  ['kel', [KELLY, JON]],
  ['jon k', [JON]],
  ['rene', [RENE]],
  ['van der', [RENE]],
  ['eller', []],
])('suggestMembers for %j', (queryText, expectedMembers) => {
  expect(suggestMembers(MEMBERS, queryText)).toEqual(expectedMembers);
});

describe('insertMention', () => {
  test('replaces the query and puts the caret after one space', () => {
    const draft = writeDraft('Ask @jo today');

    const result = insertMention(draft, {start: 4, text: 'jo'}, JON);

    expect([result.draft.text, result.caretIndex]).toEqual([
      'Ask @Jon Keller today',
      16,
    ]);
  });

  test('moves a later mention', () => {
    const draft = writeDraft('@ and ', RENE);

    const result = insertMention(draft, {start: 0, text: ''}, JON);

    expect(getMentionTexts(result.draft)).toEqual([
      '@Jon Keller',
      '@René van der Berg',
    ]);
  });
});

describe('editDraft', () => {
  test('moves a mention when text is typed before it', () => {
    const draft = editDraft(writeDraft(JON), 'Hi @Jon Keller ', 0);

    expect(getMentionTexts(draft)).toEqual(['@Jon Keller']);
  });

  test('keeps a mention when punctuation replaces the space after it', () => {
    const draft = editDraft(writeDraft(JON), '@Jon Keller,', 12);

    expect(getMentionIds(draft)).toEqual(['jon']);
  });

  test('keeps a mention when autocorrection changes a word before it', () => {
    const draft = writeDraft('teh ', JON);

    const editedDraft = editDraft(
      draft,
      'then @Jon Keller ',
      draft.text.length,
    );

    expect(getMentionTexts(editedDraft)).toEqual(['@Jon Keller']);
  });

  test.each([
    ['a character is deleted', '@Jon Kelle ', 11],
    ['a character is inserted', '@Jon xKeller ', 5],
    ['the name is extended', '@Jon Kellerman ', 11],
  ])('drops a mention when %s', (_, text, selectionEnd) => {
    expect(editDraft(writeDraft(JON), text, selectionEnd).mentions).toEqual([]);
  });

  test.each([
    [12, 'otherJon'],
    [24, 'jon'],
  ])(
    'deleting the namesake that ends at index %i keeps %s',
    (selectionEnd, expectedId) => {
      const draft = writeDraft(JON, OTHER_JON);

      const editedDraft = editDraft(draft, '@Jon Keller ', selectionEnd);

      expect(getMentionIds(editedDraft)).toEqual([expectedId]);
    },
  );

  test('leaves every remaining mention on its name, after any replacement', async () => {
    const draft = writeDraft('Hi ', JON, RENE, 'and ', OTHER_JON);
    const index = fc.nat(draft.text.length);
    const insertedText = fc.string({unit: fc.constantFrom(...'@Jon K\n🎬')});

    await fc.assert(
      fc.property(index, index, index, insertedText, (a, b, caret, text) => {
        const prefix = draft.text.slice(0, Math.min(a, b));
        const suffix = draft.text.slice(Math.max(a, b));

        const editedDraft = editDraft(draft, prefix + text + suffix, caret);

        expect(getMentionTexts(editedDraft)).toEqual(
          editedDraft.mentions.map(
            ({memberId}) => `@${memberId === 'rene' ? RENE.name : JON.name}`,
          ),
        );
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

test('getMentionIds lists a member who is mentioned twice once', () => {
  expect(getMentionIds(writeDraft(JON, RENE, JON))).toEqual(['jon', 'rene']);
});

describe('parseMentions', () => {
  test.each([
    ['@René van der Berg, ready?', ['@René van der Berg']],
    ['@Jon can you bring it?', ['@Jon']],
    ['@Jon Keller and @Jon Keller', ['@Jon Keller', '@Jon Keller']],
    ['@Jonas and crew@Jon', []],
    ['@Aiko', []],
  ])('in %j finds %j', (text, expectedTexts) => {
    expect(getMentionTexts(parseMentions(text, MEMBERS))).toEqual(
      expectedTexts,
    );
  });

  test('restores a draft with two members of the same name', () => {
    const draft = writeDraft(OTHER_JON, 'and ', JON);

    expect(parseMentions(draft.text, [OTHER_JON, JON])).toEqual(draft);
  });

  test('treats the characters of a name as text', () => {
    const draft = parseMentions('@A.* (B) @Ax', [{id: 'a', name: 'A.* (B)'}]);

    expect(getMentionTexts(draft)).toEqual(['@A.* (B)']);
  });
});
