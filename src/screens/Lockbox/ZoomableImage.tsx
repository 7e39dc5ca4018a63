import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

const MAX_SCALE = 6;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

export function ZoomableImage({uri, label, onError}: ZoomableImageProps) {
  const size = useSharedValue({width: 0, height: 0});
  const viewport = useSharedValue({scale: 1, x: 0, y: 0});

  const updateViewport = (
    scaleChange: number,
    changeX: number,
    changeY: number,
  ) => {
    'worklet';
    const {x, y} = viewport.value;
    const scale = clamp(viewport.value.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (size.value.width * (scale - 1)) / 2;
    const maxY = (size.value.height * (scale - 1)) / 2;
    viewport.value = {
      scale,
      x: clamp(x + changeX, -maxX, maxX),
      y: clamp(y + changeY, -maxY, maxY),
    };
  };

  const pinch = usePinchGesture({
    onUpdate: event => updateViewport(event.scaleChange, 0, 0),
  });
  const pan = usePanGesture({
    onUpdate: event => updateViewport(1, event.changeX, event.changeY),
  });
  const gesture = useSimultaneousGestures(pinch, pan);

  const transform = useAnimatedStyle(() => ({
    transform: [
      {translateX: viewport.value.x},
      {translateY: viewport.value.y},
      {scale: viewport.value.scale},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.frame}
        onLayout={({nativeEvent: {layout}}) =>
          size.set({width: layout.width, height: layout.height})
        }>
        <Animated.Image
          accessible
          role="img"
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          style={[styles.image, transform]}
          onError={onError}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  image: {flex: 1},
});
