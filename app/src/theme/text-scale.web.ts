const USUAL_REM = 16;

// Pixels would ignore the browser's font size setting. React Native's types know only numbers.
export const textSize = (points: number, largest: number): number =>
  `min(${points / USUAL_REM}rem, ${largest}px)` as unknown as number;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

export const useTextScale = (): number => scale;
