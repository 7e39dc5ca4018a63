import ScanLine from 'lucide-react-native/icons/scan-line';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';

/** What the sheet of a ScanScreen shows before the first scan. */
export function ScanHint({title, hint}: {title: string; hint: string}) {
  return (
    <ListRow
      title={title}
      subtitle={hint}
      leading={<IconTile icon={ScanLine} />}
    />
  );
}
