const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** ASCII needs no Unicode normalization, which is a slow platform call on Hermes. */
export function isAscii(text: string): boolean {
  return !NON_ASCII.test(text);
}

/** Returns `text` without case or diacritics, for search and sorting. */
export function foldText(text: string): string {
  if (isAscii(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/ß/g, 'ss');
}

export function splitSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** `foldedText` is a result of foldText, and `terms` of splitSearchTerms. */
export function hasTerms(
  foldedText: string,
  terms: readonly string[],
): boolean {
  for (let index = 0; index < terms.length; index++) {
    if (!foldedText.includes(terms[index]!)) {
      return false;
    }
  }
  return true;
}
