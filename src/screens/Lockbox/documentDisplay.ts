import type {TFunction} from 'i18next';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {Icon} from '../../components';
import {getFileFormat, type LockboxDoc} from '../../domain/lockbox';
import {formatNumber} from '../../utils/numbers';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function getDocumentIcon({
  kind,
  mimeType,
}: Pick<LockboxDoc, 'kind' | 'mimeType'>): Icon {
  if (kind === 'policy') {
    return ShieldCheck;
  }
  return getFileFormat(mimeType) === 'image' ? FileImage : FileText;
}

export function formatFileSize(t: TFunction, byteCount: number): string {
  return byteCount < MEGABYTE
    ? t('lockbox.kilobytes', {
        size: formatNumber(Math.ceil(byteCount / KILOBYTE)),
      })
    : t('lockbox.megabytes', {size: formatNumber(byteCount / MEGABYTE, 1)});
}
