import type {SplashScreen} from '../../src/device/system';

export class FakeSplashScreen implements SplashScreen {
  isVisible = true;

  async hide(): Promise<void> {
    this.isVisible = false;
  }
}
