import {type CodeLookup, resolveScannedCode} from './codes';

export interface NfcLookup<Item> extends CodeLookup<Item> {
  /** `uid` is a result of normalizeNfcUid. */
  getItemByNfcUid(uid: string): Item | undefined;
}

const ISO_15693_BYTE_COUNT = 8;
const ISO_15693_PREFIX = 'E0';

/** Returns `uid` as upper-case hexadecimal, in the same byte order on every platform. */
export function normalizeNfcUid(uid: string): string {
  const digits = uid.replace(/[\s:-]/g, '').toUpperCase();
  if (digits.length !== ISO_15693_BYTE_COUNT * 2) {
    return digits;
  }
  // Android reports an ISO 15693 UID least significant byte first, and iOS the reverse.
  const reversedDigits = (digits.match(/../g) ?? []).reverse().join('');
  const candidates = [digits, reversedDigits].filter(candidate =>
    candidate.startsWith(ISO_15693_PREFIX),
  );
  return candidates.sort()[0] ?? digits;
}

/**
 * Returns the item that a tapped tag identifies. The URL on the tag wins over its UID,
 * because the phone that rewrote the tag may not have synced the new link yet.
 */
export function resolveNfcTag<Item>(
  tag: {uid: string; url: string | null},
  lookup: NfcLookup<Item>,
): Item | undefined {
  return (
    (tag.url ? resolveScannedCode(tag.url, lookup) : undefined) ??
    lookup.getItemByNfcUid(normalizeNfcUid(tag.uid))
  );
}
