import type { ReactElement, ReactNode } from 'react';
import { Directions, Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

export const GestureRoot = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView style={{ flex: 1 }}>{children}</GestureHandlerRootView>
);

export function SwipeDown({ onSwipe, children }: { onSwipe: () => void; children: ReactElement }) {
  const fling = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onSwipe);
  return <GestureDetector gesture={fling}>{children}</GestureDetector>;
}
