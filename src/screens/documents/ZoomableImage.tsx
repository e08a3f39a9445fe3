import { useState, type ReactElement } from 'react';
import { Animated, Dimensions, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface Zoom {
  scale: Animated.Value;
  offset: Animated.ValueXY;
  gesture: ComposedGesture;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function createZoom(): Zoom {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  const current = { scale: 1, x: 0, y: 0 };

  function applyChange(scaleFactor: number, changeX = 0, changeY = 0): void {
    const { width, height } = Dimensions.get('window');
    current.scale = clampValue(current.scale * scaleFactor, 1, MAX_SCALE);
    const overflow = (current.scale - 1) / 2;
    current.x = clampValue(current.x + changeX, -width * overflow, width * overflow);
    current.y = clampValue(current.y + changeY, -height * overflow, height * overflow);
    scale.setValue(current.scale);
    offset.setValue(current);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => applyChange(scaleChange)),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => applyChange(1, changeX, changeY)),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart(() => applyChange(current.scale > 1 ? 1 / current.scale : DOUBLE_TAP_SCALE)),
  );
  return { scale, offset, gesture };
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fills its parent, and zooms by pinch or double tap. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactElement {
  const [{ scale, offset, gesture }] = useState(createZoom);
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // By default Android decodes a local file at the view's size, which blurs it when zoomed.
          resizeMethod="scale"
          onError={onError}
          style={[styles.image, { transform: [...offset.getTranslateTransform(), { scale }] }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, image: { flex: 1 } });
