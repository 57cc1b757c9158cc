import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { usePalette } from '../../theme';
import { bubbleLook, BUBBLES, type Bubble } from './bubble-layout';

function RisingBubble({ bubble }: { bubble: Bubble }) {
  const { glass } = usePalette();
  const distance = useWindowDimensions().height + bubble.size;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: bubble.seconds * 1000, easing: Easing.linear }), -1));
  }, [progress, bubble]);
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: -((progress.get() + bubble.start) % 1) * distance }],
  }));
  return <Animated.View style={[bubbleLook(bubble, glass), rising]} />;
}

export const Bubbles = () => BUBBLES.map((bubble) => <RisingBubble key={bubble.left} bubble={bubble} />);
