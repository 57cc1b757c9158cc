import type { ViewStyle } from 'react-native';

export interface Bubble {
  /** Percent of the width. */
  left: number;
  size: number;
  seconds: number;
  /** How far up it is at first, from 0 to 1. */
  start: number;
}

export const BUBBLES: readonly Bubble[] = [
  { left: 4, size: 70, seconds: 26, start: 0.2 },
  { left: 17, size: 32, seconds: 19, start: 0.85 },
  { left: 33, size: 110, seconds: 34, start: 0.1 },
  { left: 52, size: 44, seconds: 22, start: 0.6 },
  { left: 68, size: 86, seconds: 30, start: 0.9 },
  { left: 86, size: 52, seconds: 24, start: 0.35 },
];

export const bubbleLook = ({ left, size }: Bubble, backgroundColor: string): ViewStyle => ({
  position: 'absolute',
  left: `${left}%`,
  bottom: -size,
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
  pointerEvents: 'none',
});
