import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { widths } from './metrics';
import { light, type Palette } from './palettes';

export * from './metrics';
export type { Palette, Tone } from './palettes';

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

export function useWidthClass(): { tablet: boolean; desktop: boolean } {
  const { width } = useWindowDimensions();
  return { tablet: width >= widths.tablet, desktop: width >= widths.desktop };
}

/** Fills the width up to a limit, and then stays in the middle. */
export const centred = (maxWidth: number) => ({ width: '100%', maxWidth, alignSelf: 'center' }) as const;
