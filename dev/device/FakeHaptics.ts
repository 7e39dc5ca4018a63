import type {HapticFeedback, Haptics} from '../../src/device/system';

export class FakeHaptics implements Haptics {
  readonly played: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback): void {
    this.played.push(feedback);
  }
}
