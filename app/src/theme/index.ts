import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { widths } from './metrics';
import { forEachTone, light, type Palette, type Tone } from './palettes';
import { useTextScale } from './text-scale';

export * from './metrics';
export { useTextScale };
export * from './type-scale';
export { forEachTone, type Palette, type Tone } from './palettes';

export const PaletteContext = createContext<Palette>(light);
export const usePalette = (): Palette => useContext(PaletteContext);

/** Makes a hook that gives a component's styles in the current theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(define: (palette: Palette) => T): () => T {
  const sheets = new Map<Palette, T>();
  const sheetFor = (palette: Palette): T => {
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(define(palette)));
    return sheets.get(palette) as T;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}

/** A colour for text and icons. */
export type Ink = Tone | 'plain' | 'secondary' | 'onSolid';

export const useInks = themedStyles((palette) => ({
  ...forEachTone(palette, ({ text }) => ({ color: text })),
  plain: { color: palette.text },
  secondary: { color: palette.secondary },
  onSolid: { color: palette.onSolid },
}));

/** How much the window holds. Large text leaves room for less, and on a phone makes it `cramped`: one thing to a line. */
export function useWidthClass(): { cramped: boolean; tablet: boolean; desktop: boolean } {
  const room = useWindowDimensions().width / Math.max(1, useTextScale());
  return { cramped: room < widths.phone, tablet: room >= widths.tablet, desktop: room >= widths.desktop };
}

/** Fills the width up to a limit, and then stays in the middle. */
export const centred = (maxWidth: number) => ({ width: '100%', maxWidth, alignSelf: 'center' }) as const;
