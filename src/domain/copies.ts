export const MAX_COPY_COUNT = 200;

const LAST_NUMBER = /(\d+)(\D*)$/;

/** Adds one to a string of digits, and keeps its leading zeros. It may exceed Number's range. */
function incrementDigits(digits: string): string {
  return String(BigInt(digits) + 1n).padStart(digits.length, '0');
}

/** Returns the tag after `assetTag`: P-009 gives P-010, and TRIPOD gives TRIPOD-2. */
export function getNextAssetTag(assetTag: string): string {
  return LAST_NUMBER.test(assetTag)
    ? assetTag.replace(
        LAST_NUMBER,
        (_match, digits: string, suffix: string) =>
          incrementDigits(digits) + suffix,
      )
    : `${assetTag}-2`;
}

/** Returns the `count` unused tags that follow `assetTag`. */
export function generateCopyTags(
  assetTag: string,
  count: number,
  isTagUsed: (assetTag: string) => boolean,
): string[] {
  const tags: string[] = [];
  let tag = assetTag;
  while (tags.length < count) {
    tag = getNextAssetTag(tag);
    if (!isTagUsed(tag)) {
      tags.push(tag);
    }
  }
  return tags;
}
