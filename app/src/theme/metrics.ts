import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;
export const radius = { control: 12, card: 16, tile: 20, sheet: 24, panel: 30, round: 999 } as const;
export const widths = { tablet: 700, desktop: 1024, form: 720, detail: 880, page: 1200 } as const;
export const TARGET = 44;

export const typeScale = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.5 },
  hero: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
