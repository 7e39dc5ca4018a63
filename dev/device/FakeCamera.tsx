import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import type {
  CameraPermission,
  CameraScanner,
  CameraViewProps,
} from '../../src/device/camera';

export class FakeCamera implements CameraScanner {
  permission: CameraPermission = 'granted';
  /** The user's answer to the permission prompt. */
  promptResult: CameraPermission = 'granted';
  isAvailable = true;
  private readonly activeViews = new Set<CameraViewProps>();

  get isScanning(): boolean {
    return this.activeViews.size > 0;
  }

  get isTorchOn(): boolean {
    return [...this.activeViews].some(view => view.isTorchOn);
  }

  getPermission(): CameraPermission {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  /** Delivers one frame that shows `code` to every active view. */
  scanCode(code: string): void {
    if (!this.isScanning) {
      throw new Error(`Cannot scan code "${code}": no camera view is active`);
    }
    [...this.activeViews].forEach(view => view.onCodeScanned(code));
  }

  readonly CameraView = (props: CameraViewProps) => (
    <Viewfinder
      {...props}
      isAvailable={this.isAvailable}
      activeViews={this.activeViews}
    />
  );
}

interface ViewfinderProps extends CameraViewProps {
  isAvailable: boolean;
  activeViews: Set<CameraViewProps>;
}

function Viewfinder(props: ViewfinderProps) {
  const {isActive, isAvailable, isTorchOn, activeViews, onUnavailable} = props;

  useEffect(() => {
    if (!isAvailable) {
      onUnavailable();
    }
  }, [isAvailable, onUnavailable]);

  useEffect(() => {
    if (isActive && isAvailable) {
      activeViews.add(props);
    }
    return () => {
      activeViews.delete(props);
    };
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="viewfinder" cx="50%" cy="32%" rx="90%" ry="45%">
            <Stop offset="0" stopColor={isTorchOn ? '#7C8696' : '#4A5261'} />
            <Stop offset="1" stopColor="#1B1E25" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#viewfinder)" />
      </Svg>
    </View>
  );
}
