import type {Schemas} from '../services/types';
import {foldText} from './text';

// A category is free text, so its kind is guessed from English, German and Spanish word stems.
const CATEGORY_PATTERNS = [
  ['lens', /lens|objektiv|optic|optik|lente|objetivo|filt/],
  ['grip', /grip|support|tripod|stativ|soporte/],
  ['camera', /camera|kamera|camara|video/],
  ['light', /light|licht|leucht|lamp|luz|luces|ilumin/],
  ['sound', /sound|audio|\bton|sonido|\bmic|mikro/],
  ['monitor', /monitor|display|screen|pantalla/],
  ['power', /power|batter|akku|strom|bateria|energia/],
  ['cable', /cable|kabel/],
  ['media', /media|medien|card|karte|storage|speicher|tarjeta/],
  ['radio', /wireless|radio|comms|funk|inalambr/],
  ['case', /case|bag|koffer|tasche|maleta/],
] as const;

/** Decides an item's icon, on the phone and in the web workspace. */
export type ItemKind = (typeof CATEGORY_PATTERNS)[number][0] | 'other';

export function getItemKind({
  category,
  isCase,
}: Pick<Schemas['ItemPublic'], 'category' | 'isCase'>): ItemKind {
  if (isCase) {
    return 'case';
  }
  const foldedCategory = foldText(category);
  return (
    CATEGORY_PATTERNS.find(([, pattern]) =>
      pattern.test(foldedCategory),
    )?.[0] ?? 'other'
  );
}
