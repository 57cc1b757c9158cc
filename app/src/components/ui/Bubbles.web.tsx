import { StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../../theme';
import { bubbleLook, BUBBLES } from './bubble-layout';

// CSS does on the web what Reanimated does on a phone, without its download.
const styles = StyleSheet.create({
  rising: {
    animationKeyframes: [{ to: { transform: 'translateY(calc(-100vh - 100%))' } }],
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
    animationPlayState: matchMedia('(prefers-reduced-motion: reduce)').matches ? 'paused' : 'running',
  } as ViewStyle,
});

export function Bubbles() {
  const { glass } = usePalette();
  return BUBBLES.map((bubble) => {
    const timing = { animationDuration: `${bubble.seconds}s`, animationDelay: `${-bubble.start * bubble.seconds}s` };
    return <View key={bubble.left} style={[bubbleLook(bubble, glass), styles.rising, timing as ViewStyle]} />;
  });
}
