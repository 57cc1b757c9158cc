import type { ViewProps } from 'react-native';

// A phone's screen reader goes by where the rows are, and needs no help.
export const markRow = (_index: number): ViewProps => ({});
export const tabInRowOrder = (_rowCount: number): ViewProps => ({});
