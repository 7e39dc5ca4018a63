import Aperture from 'lucide-react-native/icons/aperture';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Cable from 'lucide-react-native/icons/cable';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import Monitor from 'lucide-react-native/icons/monitor';
import Package from 'lucide-react-native/icons/package';
import Radio from 'lucide-react-native/icons/radio';
import Telescope from 'lucide-react-native/icons/telescope';
import Video from 'lucide-react-native/icons/video';
import type {Item} from '../../domain/records';
import {foldText} from '../../domain/text';
import type {Icon} from '../Icon';

// A category is free text, so its icon is chosen by English, German and Spanish word stems.
const ICONS_BY_CATEGORY_PATTERN: [RegExp, Icon][] = [
  [/lens|objektiv|optic|optik|lente|objetivo|filt/, Aperture],
  [/grip|support|tripod|stativ|soporte/, Telescope],
  [/camera|kamera|camara|video/, Video],
  [/light|licht|leucht|lamp|luz|luces|ilumin/, Lightbulb],
  [/sound|audio|\bton|sonido|\bmic|mikro/, Mic],
  [/monitor|display|screen|pantalla/, Monitor],
  [/power|batter|akku|strom|bateria|energia/, BatteryFull],
  [/cable|kabel/, Cable],
  [/media|medien|card|karte|storage|speicher|tarjeta/, HardDrive],
  [/wireless|radio|comms|funk|inalambr/, Radio],
  [/case|bag|koffer|tasche|maleta/, Briefcase],
];

export function getItemIcon({
  category,
  isCase,
}: Pick<Item, 'category' | 'isCase'>): Icon {
  if (isCase) {
    return Briefcase;
  }
  const foldedCategory = foldText(category);
  return (
    ICONS_BY_CATEGORY_PATTERN.find(([pattern]) =>
      pattern.test(foldedCategory),
    )?.[1] ?? Package
  );
}
