import type { Role, View, ViewProps } from 'react-native';

/** What a keyboard can ask of a table. */
export interface TableKeys {
  move(rows: number, extending: boolean): void;
  /** A key that moves has been let go. */
  arrive(): void;
  tick(): void;
  tickAll(): void;
  escape(): void;
}

// A tablet's table is worked by touch.
export const CELL_ROLE: Role = 'cell';
export const tableInput = (_keys: TableKeys): ViewProps => ({});
export const focusRow = (_table: View | null, _index: number): boolean => true;
