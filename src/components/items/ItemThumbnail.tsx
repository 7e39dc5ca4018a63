import type {Item} from '../../domain/records';
import {IconTile} from '../IconTile';
import {getItemIcon} from './categoryIcons';

export function ItemThumbnail({item, size}: {item: Item; size?: number}) {
  return <IconTile icon={getItemIcon(item)} size={size} />;
}
