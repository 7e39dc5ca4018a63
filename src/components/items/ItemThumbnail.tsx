import type {Item} from '../../domain/records';
import {sizes} from '../../theme';
import type {Icon} from '../Icon';
import {IconTile} from '../IconTile';
import {Photo, type PhotoSource, usePhotoSource} from '../Photo';
import {getItemIcon} from './categoryIcons';

interface PhotoTileProps {
  source: PhotoSource | null;
  icon: Icon;
  size?: number;
}

/** A photo in the shape of an IconTile, which stands in while there is none. */
export function PhotoTile({
  source,
  icon,
  size = sizes.thumbnail,
}: PhotoTileProps) {
  const tile = <IconTile icon={icon} size={size} />;
  const shape = {width: size, height: size, borderRadius: size * 0.29};
  return source ? (
    <Photo source={source} size="thumbnail" fallback={tile} style={shape} />
  ) : (
    tile
  );
}

export function ItemThumbnail({item, size}: {item: Item; size?: number}) {
  return (
    <PhotoTile
      source={usePhotoSource(item)}
      icon={getItemIcon(item)}
      size={size}
    />
  );
}
