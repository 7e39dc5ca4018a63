import {createGroupIndex, createSearchIndex} from './indexes';
import type {RecordOf} from './records';

export type LockboxDoc = RecordOf<'lockboxDocs'>;
export type LockboxKeyRecord = RecordOf<'lockboxKeys'>;
export type ShareLink = RecordOf<'shareLinks'>;
export type ShareLinkStatus = 'active' | 'expired' | 'revoked';

export interface WorkspaceKey {
  /** The id of the LockboxKeyRecord that holds it wrapped. */
  id: string;
  bytes: Uint8Array;
}

// The formats that both platforms' <Image> decodes.
const IMAGE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/gif',
  'image/webp',
  'image/heic',
];

export const searchLockboxDocs = createSearchIndex<LockboxDoc>({
  getSearchText: doc => `${doc.title} ${doc.fileName}`,
});

export const shareLinksByDoc = createGroupIndex<ShareLink>(link => link.docId);

export function getShareLinkStatus(
  link: ShareLink,
  now: number,
): ShareLinkStatus {
  if (link.revoked) {
    return 'revoked';
  }
  return Date.parse(link.expiresAt) > now ? 'active' : 'expired';
}

export function getFileFormat(mimeType: string): 'pdf' | 'image' | 'other' {
  if (mimeType === 'application/pdf') {
    return 'pdf';
  }
  return IMAGE_TYPES.includes(mimeType) ? 'image' : 'other';
}
