import type {TFunction} from 'i18next';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileText from 'lucide-react-native/icons/file-text';
import type {Icon} from '../../components';
import {
  formatQuoteNumber,
  type Quote,
  UNASSIGNED_NUMBER,
} from '../../domain/quotes';
import type {Tone} from '../../theme';

export const QUOTE_STATUSES = [
  'draft',
  'sent',
  'accepted',
  'declined',
] as const;

export const QUOTE_STATUS_TONES: Record<Quote['status'], Tone> = {
  draft: 'neutral',
  sent: 'info',
  accepted: 'success',
  declined: 'danger',
};

export const QUOTE_KIND_ICONS: Record<Quote['kind'], Icon> = {
  quote: FileText,
  rental: CalendarRange,
};

/** "Rental Q-0042", or "Rental" until the server has assigned a number. */
export function formatQuoteTitle(
  t: TFunction,
  quote: Pick<Quote, 'kind' | 'number'>,
  {omitsKind = false} = {},
): string {
  const kind = t(`quotes.kind.${quote.kind}`);
  if (quote.number === UNASSIGNED_NUMBER) {
    return kind;
  }
  const quoteNumber = formatQuoteNumber(quote.number);
  return omitsKind ? quoteNumber : `${kind} ${quoteNumber}`;
}
