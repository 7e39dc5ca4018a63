/** The range from `start` up to `previousEnd` was replaced by the range from `start` up to `end`. */
export interface TextChange {
  start: number;
  previousEnd: number;
  end: number;
}

/**
 * Finds the smallest replacement that turns `previousText` into `text`.
 *
 * `selectionEnd` is where the selection ended before the change. It decides which of two equal
 * ranges was changed, such as one of two mentions of members with the same name.
 */
export function findTextChange(
  previousText: string,
  text: string,
  selectionEnd: number,
): TextChange {
  let start = 0;
  let previousEnd = previousText.length;
  let end = text.length;

  const skipCommonSuffix = (minPreviousEnd: number) => {
    while (
      previousEnd > minPreviousEnd &&
      end > start &&
      previousText[previousEnd - 1] === text[end - 1]
    ) {
      previousEnd -= 1;
      end -= 1;
    }
  };

  skipCommonSuffix(selectionEnd);
  while (
    start < Math.min(previousEnd, end) &&
    previousText[start] === text[start]
  ) {
    start += 1;
  }
  // Autocorrection changes text before the selection, so the common suffix can be longer.
  skipCommonSuffix(start);
  return {start, previousEnd, end};
}
