import Briefcase from 'lucide-react-native/icons/briefcase';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {Icon} from '../../components';
import type {Outcome, StocktakeScope} from '../../domain/stocktakes';
import type {Tone} from '../../theme';

export const OUTCOME_TONES: Record<Outcome, Tone> = {
  found: 'success',
  missing: 'danger',
  checkedOut: 'info',
  unexpected: 'warning',
};

export function isCountedOutcome(outcome: Outcome | undefined): boolean {
  return outcome === 'found' || outcome === 'unexpected';
}

export function getScopeIcon({caseId}: StocktakeScope): Icon {
  return caseId ? Briefcase : MapPin;
}
