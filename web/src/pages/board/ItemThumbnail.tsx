import {useQuery} from '@tanstack/react-query';
import {Briefcase, Package} from 'lucide-react';
import type {ReactNode} from 'react';
import type {Schemas} from '../../../../src/services/types';
import {buildThumbnailQuery} from '../../api/board';
import {Thumbnail} from '../../components/Identity';
import {useObjectUrl} from '../../utils/useObjectUrl';

export function ItemThumbnail({item}: {item: Schemas['ItemPublic']}) {
  const Icon = item.isCase ? Briefcase : Package;
  return (
    <Thumbnail>
      {item.photoUrl ? (
        <Photo photoUrl={item.photoUrl} fallback={<Icon />} />
      ) : (
        <Icon />
      )}
    </Thumbnail>
  );
}

/** An `img` cannot send the bearer token, so the photo is fetched and shown as a blob. */
function Photo({photoUrl, fallback}: {photoUrl: string; fallback: ReactNode}) {
  const source = useObjectUrl(useQuery(buildThumbnailQuery(photoUrl)).data);
  return source ? <img src={source} alt="" /> : fallback;
}
