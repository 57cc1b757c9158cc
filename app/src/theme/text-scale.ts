import { useWindowDimensions } from 'react-native';

/** A size of text, or of a line of it. The phone applies its own font scale. */
export const textSize = (points: number, _largest: number): number => points;

/** How much larger than usual the person has asked text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
