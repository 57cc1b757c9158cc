import type { Point } from '@fmm/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { DrawingSurfaceProps } from './surface-props';

/** A native gesture that starts at once, so a sheet that scrolls can't take an upright stroke for its own. */
export function DrawingSurface({ onDraw, onLift, children }: DrawingSurfaceProps) {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const draw = ({ x, y }: Point) => onDraw({ x: x / size.width, y: y / size.height });
  const pen = Gesture.Pan()
    .withTestId('pen')
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(draw)
    .onUpdate(draw)
    .onFinalize(onLift);
  return (
    <GestureDetector gesture={pen}>
      <View testID="pad" collapsable={false} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {children}
      </View>
    </GestureDetector>
  );
}
