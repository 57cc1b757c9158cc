import * as cell from './cell-kinds';
import type { CellTest, ColumnProfile } from './column-profile';
import { conditionCalled, isStatusWord } from './status-words';

/**
 * What a column's cells say of its holding a field. `telling` is enough without a heading, and
 * `never` overrules one. Undefined says nothing.
 */
export type Evidence = 'never' | 'unlikely' | 'likely' | 'telling' | undefined;

export type Holds = (column: ColumnProfile) => Evidence;

const mostlyAny = (column: ColumnProfile, ...tests: CellTest[]): boolean => tests.some((test) => column.mostly(test));
const isConditionWord: CellTest = (text) => conditionCalled(text) !== undefined;
const isNotText = (column: ColumnProfile): boolean =>
  mostlyAny(column, cell.isDate, cell.isMoney, cell.isEmail, cell.isLink);
const isState = (column: ColumnProfile): boolean => mostlyAny(column, isStatusWord, isConditionWord);
const repeats = ({ filled, uniqueness }: ColumnProfile): boolean => filled > 2 && uniqueness <= 0.5;

const MOST_STATUS_WORDS = 40;

export const text: Holds = (column) => (isNotText(column) ? 'never' : undefined);

export const words: Holds = (column) =>
  isNotText(column) || mostlyAny(column, cell.isNumber, cell.isYesOrNo) ? 'never' : undefined;

export const tag: Holds = (column) => {
  if (repeats(column) || mostlyAny(column, cell.isEmail, cell.isLink)) return 'never';
  if (column.fullness < 0.3 || (column.filled > 20 && column.uniqueness < 0.8)) return 'unlikely';
  return column.mostly(cell.isCode) && !column.countsUp && !column.mostly(cell.isYear) ? 'likely' : undefined;
};

export const serial: Holds = (column) => (column.filled > 2 && column.distinct === 1 ? 'never' : undefined);

export const name: Holds = (column) => {
  if (words(column)) return 'never';
  if (column.filled > 5 && column.fullness < 0.3) return 'unlikely';
  return column.mostly(cell.isWords) && !isState(column) ? 'likely' : undefined;
};

const place =
  (named: CellTest): Holds =>
  (column) => {
    if (mostlyAny(column, cell.isDate, cell.isEmail, cell.isLink, cell.hasCurrency, cell.isMeasure)) return 'never';
    if (column.mostly(cell.isNumber) && named === cell.namesSite) return 'unlikely';
    const recurs = repeats(column) && column.distinct > 1 && column.mostly(cell.isWords) && !isState(column);
    return column.mostly(named) || (recurs && named === cell.namesSite) ? 'likely' : undefined;
  };

export const unit = place(cell.namesSite);
export const room = place(cell.namesRoom);

export const status: Holds = (column) => {
  if (column.mostly(isConditionWord) || isNotText(column) || column.distinct > MOST_STATUS_WORDS) return 'never';
  return column.mostly(isStatusWord) ? 'telling' : undefined;
};

const isWholeCondition: CellTest = (each) => each.length > 1 && isConditionWord(each);

export const condition: Holds = (column) => {
  if (column.share(isConditionWord) < 0.3) return 'never';
  return column.mostly(isWholeCondition) ? 'telling' : undefined;
};

export const money: Holds = (column) => {
  if (column.share(cell.isNumber) === 0) return column.filled > 2 ? 'never' : 'unlikely';
  if (column.share(cell.isNumber) > 0.9 && column.share(cell.isMoney) > 0.5) return 'telling';
  return column.mostly(cell.isNumber) && !column.countsUp ? 'likely' : undefined;
};

export const date: Holds = (column) => {
  if (column.mostly(cell.isDate)) return 'likely';
  if (column.share(cell.mayBeDate) > 0 || column.mostly(cell.isYear)) return undefined;
  return column.filled > 2 ? 'never' : 'unlikely';
};

export const interval: Holds = (column) =>
  column.mostly(cell.isInterval) ? 'telling' : column.mostly(cell.isDate) ? 'never' : undefined;

/** Which figure it is, only arithmetic can tell. */
export const figure: Holds = (column) => {
  if (column.share(cell.isNumber) === 0) return 'never';
  return column.mostly(cell.isNumber) ? 'likely' : undefined;
};
