import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Contact from 'lucide-react-native/icons/contact';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Nfc from 'lucide-react-native/icons/nfc';
import Package from 'lucide-react-native/icons/package';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import {RouteName} from './routeNames';

/** The icon of each screen that the tab bar or the side menu links to. */
export const SECTION_ICONS = {
  [RouteName.Home]: House,
  [RouteName.Inventory]: Package,
  [RouteName.Shoots]: Clapperboard,
  [RouteName.Tasks]: SquareCheckBig,
  [RouteName.Checkouts]: ArrowLeftRight,
  [RouteName.Kits]: Briefcase,
  [RouteName.Checklists]: ListChecks,
  [RouteName.Repairs]: Wrench,
  [RouteName.Stocktakes]: ClipboardCheck,
  [RouteName.Crew]: Users,
  [RouteName.Labels]: QrCode,
  [RouteName.Customers]: Contact,
  [RouteName.Quotes]: FileText,
  [RouteName.Sales]: ReceiptText,
  [RouteName.Parcels]: Truck,
  [RouteName.Lockbox]: Lock,
  [RouteName.Notifications]: Bell,
  [RouteName.Sync]: RefreshCw,
  [RouteName.NfcWrite]: Nfc,
  [RouteName.Settings]: Settings,
};

export type SectionName = keyof typeof SECTION_ICONS;
