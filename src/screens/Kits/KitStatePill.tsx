import {useTranslation} from 'react-i18next';
import {Pill} from '../../components';
import type {KitState} from '../../domain/kits';
import type {Tone} from '../../theme';

const TONES: Record<KitState, Tone> = {
  ready: 'success',
  picked_up: 'info',
  returned: 'neutral',
};

export function KitStatePill({state}: {state: KitState}) {
  const {t} = useTranslation();
  return <Pill tone={TONES[state]} label={t(`kits.state.${state}`)} />;
}
