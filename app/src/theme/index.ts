import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { widths } from './metrics';
import { forEachTone, light, type Palette, type Tone } from './palettes';
import { useTextScale } from './text-scale';

export * from './metrics';
export { MENU_LINE, TABLE_LINE } from './pointer';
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

interface WidthClass {
  /** Large text on a phone: one thing to a line. */
  cramped: boolean;
  tablet: boolean;
  /** The window is wide enough for the side rail. */
  rail: boolean;
  /** What is left beside the rail is wide enough for two columns, or for a record beside its list. */
  desktop: boolean;
}

export const useGrowth = (): number => Math.max(1, useTextScale());

export const useRailWidth = (): number => widths.rail * useGrowth();

/** How much a screen holds. Large text leaves room for less. */
export function useWidthClass(): WidthClass {
  const whole = useWindowDimensions().width / useGrowth();
  const rail = whole >= widths.desktop;
  const room = rail ? whole - widths.rail : whole;
  return { cramped: room < widths.phone, tablet: room >= widths.tablet, rail, desktop: room >= widths.desktop };
}

/** Fills the width up to a limit, and then stays in the middle. */
export const centred = (maxWidth: number) => ({ width: '100%', maxWidth, alignSelf: 'center' }) as const;
