import type {Checkout} from '../../domain/records';
import type {Draft} from '../view/Draft';

/** Updates the state of the kit that `checkout` picked up, after that checkout opened or closed. */
export function refreshKitState(_draft: Draft, _checkout: Checkout): void {}
