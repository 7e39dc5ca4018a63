import {isAscii} from './text';

export interface CodeLookup<Item> {
  getItemById(id: string): Item | undefined;
  /** `key` is a result of normalizeCode. */
  getItemByCodeKey(key: string): Item | undefined;
}

// These limits are the server's.
export const MAX_ASSET_TAG_LENGTH = 100;
export const MAX_CODE_COUNT = 50;
const MAX_CODE_LENGTH = 500;

const URL_SCHEME = /^HTTPS?:\/\//;
const ZERO_PADDED_UPC = /^0\d{12}$/;
const LABEL_URL =
  /^(?:https?:\/\/[^?#]+\/i|kitcall:\/\/items)\/([0-9a-f-]{36})\/?(?:[?#].*)?$/i;
const URL_PATH = /^https?:\/\/[^/?#]+\/([^?#]*)/i;
const DIGITS_ONLY = /^\d+$/;
// Snipe-IT's routes that take an asset tag. Its other routes take a database id.
const ASSET_TAG_ROUTE = /^(?:ht|bytag)$/i;

/** Returns the key under which two spellings of one code compare equal. */
export function normalizeCode(code: string): string {
  const key = (isAscii(code) ? code : code.normalize('NFC'))
    .trim()
    .toUpperCase();
  if (URL_SCHEME.test(key)) {
    // The leading slashes keep a URL's key apart from every ordinary tag.
    return key.replace(URL_SCHEME, '//').replace(/\/+$/, '');
  }
  // iOS reports a UPC-A code as an EAN-13 code with a leading zero.
  if (ZERO_PADDED_UPC.test(key) && hasValidCheckDigit(key)) {
    return key.slice(1);
  }
  return key;
}

function hasValidCheckDigit(ean13: string): boolean {
  const weightedSum = [...ean13].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

/** Returns the keys that identify `item`, starting with that of its asset tag. */
export function getCodeKeys(item: {
  assetTag: string;
  codes: readonly string[];
}): string[] {
  return [item.assetTag, ...item.codes].map(normalizeCode);
}

/** Returns the URL on a label or NFC sticker. It stays valid when the asset tag changes. */
export function buildLabelUrl(publicUrl: string, itemId: string): string {
  return `${publicUrl}/i/${itemId}`;
}

/** Returns the item id in a label URL or app link. Any host matches, since servers move. */
function parseLabelUrl(code: string): string | undefined {
  return LABEL_URL.exec(code.trim())?.[1]?.toLowerCase();
}

/** Returns the tag at the end of another product's label URL, if it ends in one. */
function parseForeignLabelUrl(code: string): string | undefined {
  const path = URL_PATH.exec(code.trim())?.[1] ?? '';
  const [lastSegment, route = ''] = path.split('/').filter(Boolean).reverse();
  if (!lastSegment) {
    return undefined;
  }
  const tag = decodePathSegment(lastSegment);
  const isDatabaseId = DIGITS_ONLY.test(tag) && !ASSET_TAG_ROUTE.test(route);
  return isDatabaseId ? undefined : tag;
}

function decodePathSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    // A label printer may leave a literal percent sign unescaped.
    return segment;
  }
}

/** A QR code can hold a whole contact card or document, which the server does not store. */
export function isStorableCode(code: string): boolean {
  return code.length <= MAX_CODE_LENGTH && !/[\0\r\n]/.test(code);
}

/** Returns the asset tag to propose for a new item that carries `code`, or else ''. */
export function suggestAssetTag(code: string): string {
  const isUrl = URL_SCHEME.test(code.toUpperCase());
  const tag = isUrl ? parseForeignLabelUrl(code) : code;
  return tag && !parseLabelUrl(code) && tag.length <= MAX_ASSET_TAG_LENGTH
    ? tag
    : '';
}

/** Returns the item that a scanned or typed `code` identifies. */
export function resolveScannedCode<Item>(
  code: string,
  lookup: CodeLookup<Item>,
): Item | undefined {
  const itemId = parseLabelUrl(code);
  const item =
    (itemId ? lookup.getItemById(itemId) : undefined) ??
    lookup.getItemByCodeKey(normalizeCode(code));
  if (item) {
    return item;
  }
  const foreignTag = parseForeignLabelUrl(code);
  return foreignTag
    ? lookup.getItemByCodeKey(normalizeCode(foreignTag))
    : undefined;
}
