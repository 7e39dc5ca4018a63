import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {Image, type ImageProps} from 'react-native';
import type {LocalFile} from '../device/files';
import {useDevice} from '../hooks/useDevice';
import {useAppSelector, useSession} from '../hooks/useSession';
import {buildAuthorization} from '../services/apiClient';
import {selectPhotoUpload} from '../sync/photos/photoUploads.slice';

/** A file on the phone, or a record's `photoUrl`. */
export type PhotoSource = LocalFile | string;

/** Returns the photo of an item or a ticket, including one that has not been uploaded yet. */
export function usePhotoSource(
  record: {id: string; photoUrl: string | null} | undefined,
): PhotoSource | null {
  const upload = useAppSelector(
    state => record && selectPhotoUpload(state, record.id),
  );
  return upload ? upload.file : (record?.photoUrl ?? null);
}

interface PhotoProps extends Omit<ImageProps, 'source'> {
  source: PhotoSource;
  size: 'thumbnail' | 'full';
  /** Shown until the photo is on the phone. */
  fallback: ReactNode;
}

/** A photo from the server is downloaded once, and stays visible offline. */
export function Photo({source, size, fallback, ...imageProps}: PhotoProps) {
  const {files} = useDevice();
  const {account, getToken} = useSession();
  const url =
    typeof source === 'string'
      ? `${account.serverUrl}${source}?size=${size}`
      : '';
  const download = useQuery({
    queryKey: ['photo', url],
    queryFn: () =>
      files.getCachedDownload(url, {
        Authorization: buildAuthorization(getToken()),
      }),
    enabled: url !== '',
    staleTime: Infinity,
  });
  const uri = typeof source === 'string' ? download.data : source.uri;
  return uri ? (
    <Image accessibilityIgnoresInvertColors source={{uri}} {...imageProps} />
  ) : (
    fallback
  );
}
