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
import {getItemKind, type ItemKind} from '../../domain/itemKinds';
import type {Item} from '../../domain/records';
import type {Icon} from '../Icon';

const ICONS: Record<ItemKind, Icon> = {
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

export function getItemIcon(item: Pick<Item, 'category' | 'isCase'>): Icon {
  return ICONS[getItemKind(item)];
}
