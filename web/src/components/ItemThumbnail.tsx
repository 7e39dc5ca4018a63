import {useQuery} from '@tanstack/react-query';
import {
  Aperture,
  BatteryFull,
  Briefcase,
  Cable,
  HardDrive,
  Lightbulb,
  type LucideIcon,
  Mic,
  Monitor,
  Package,
  Radio,
  Telescope,
  Video,
} from 'lucide-react';
import type {ReactNode} from 'react';
import {getItemKind, type ItemKind} from '../../../src/domain/itemKinds';
import type {Schemas} from '../../../src/services/types';
import {buildThumbnailQuery} from '../api/board';
import {useObjectUrl} from '../utils/useObjectUrl';
import {Thumbnail} from './Identity';

const ICONS: Record<ItemKind, LucideIcon> = {
  lens: Aperture,
  grip: Telescope,
  camera: Video,
  light: Lightbulb,
  sound: Mic,
  monitor: Monitor,
  power: BatteryFull,
  cable: Cable,
  media: HardDrive,
  radio: Radio,
  case: Briefcase,
  other: Package,
};

export function ItemThumbnail({item}: {item: Schemas['BoardItem']}) {
  const Icon = ICONS[getItemKind(item)];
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
