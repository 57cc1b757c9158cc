import type { TextStyle } from 'react-native';
import { textSize } from './text-scale';

/** Text grows with the person's setting up to this size. Beyond it, one word of a title is wider than a phone. */
const LARGEST_TEXT = 40;

const VARIANTS = {
  title: { size: 32, line: 38, fontWeight: '800', letterSpacing: -0.5 },
  hero: { size: 28, line: 34, fontWeight: '700' },
  figure: { size: 24, line: 30, fontWeight: '800' },
  heading: { size: 18, line: 24, fontWeight: '700' },
  strong: { size: 16, line: 22, fontWeight: '600' },
  input: { size: 16, line: 22 },
  body: { size: 15, line: 22 },
  button: { size: 15, line: 20, fontWeight: '600' },
  label: { size: 14, line: 20, fontWeight: '600' },
  cell: { size: 14, line: 18 },
  small: { size: 13, line: 18 },
  caption: { size: 12, line: 16, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof VARIANTS;

export const mostGrowth = (variant: TextVariant): number => LARGEST_TEXT / VARIANTS[variant].size;

export const typeScale = Object.fromEntries(
  Object.entries(VARIANTS).map(([variant, { size, line, ...look }]) => [
    variant,
    { ...look, fontSize: textSize(size, LARGEST_TEXT), lineHeight: textSize(line, (LARGEST_TEXT * line) / size) },
  ]),
) as Record<TextVariant, Pick<TextStyle, 'fontSize' | 'lineHeight' | 'fontWeight' | 'letterSpacing'>>;
