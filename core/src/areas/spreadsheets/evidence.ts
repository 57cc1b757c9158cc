import * as cell from './cell-kinds';
import type { CellTest, ColumnProfile } from './column-profile';
import { isMonthName } from './spellings';
import { conditionCalled, isStatusWord } from './status-words';

/**
 * What a column's cells say of its holding a field. `telling` is enough without a heading, and
 * `never` overrules one. Undefined says nothing.
 */
export type Evidence = 'never' | 'unlikely' | 'likely' | 'telling' | undefined;

export type Holds = (column: ColumnProfile) => Evidence;

/** Whether a column with an unknown heading looks so much more like a field than the named one that it is a question. */
export type Outdoes = (unknown: ColumnProfile, named: ColumnProfile) => boolean;

export const sitesBesideRooms: Outdoes = (unknown, named) =>
  unknown.mostly(cell.namesSite) && !named.mostly(cell.namesSite) && named.share(cell.namesRoom) > 0.3;

export const machinesBesideTasks: Outdoes = (unknown, named) =>
  named.mostly(cell.namesWork) && !unknown.mostly(cell.namesWork);

const mostlyAny = (column: ColumnProfile, ...tests: CellTest[]): boolean => tests.some((test) => column.mostly(test));
const isConditionWord: CellTest = (text) => conditionCalled(text) !== undefined;
const isNotText = (column: ColumnProfile): boolean =>
  mostlyAny(column, cell.isDate, cell.isMoney, cell.isEmail, cell.isLink);
const isState = (column: ColumnProfile): boolean => mostlyAny(column, isStatusWord, isConditionWord);
const isLongNumber: CellTest = (each) => /^\d{10,}$/.test(each);
const isNearDate: CellTest = (each) =>
  cell.isDate(each) || /^20[2-4]\d[01]\d[0-3]\d$|^4[3-9](?!000|500)\d{3}$/.test(each);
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
    if (mostlyAny(column, cell.isDate, cell.isEmail, cell.isLink, cell.hasCurrency, cell.isMeasure, isMonthName))
      return 'never';
    if (column.mostly(cell.isNumber) && named === cell.namesSite) return 'unlikely';
    const recurs = repeats(column) && column.distinct > 1 && column.mostly(cell.isWords) && !isState(column);
    return column.mostly(named) || (recurs && named === cell.namesSite) ? 'likely' : undefined;
  };

export const unit = place(cell.namesSite);
/** Nothing else in a list of vehicles is called after schools and depots. */
export const vehicleUnit: Holds = (column) => (column.mostly(cell.namesSite) ? 'telling' : unit(column));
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
  if (column.mostly(isLongNumber)) return 'unlikely';
  if (column.share(cell.isNumber) > 0.9 && column.share(cell.isMoney) > 0.5) return 'telling';
  return column.mostly(cell.isNumber) && !column.countsUp ? 'likely' : undefined;
};

export const date: Holds = (column) => {
  if (column.mostly(cell.isDate)) return 'likely';
  if (column.share(cell.mayBeDate) > 0 || column.mostly(cell.isYear)) return undefined;
  return column.filled > 2 ? 'never' : 'unlikely';
};

/** "Days until due" and "Next service (km)" hold figures, some of which a spreadsheet would show as dates. */
export const dueDate: Holds = (column) => (column.share(isNearDate) > 0 ? date(column) : 'never');

export const interval: Holds = (column) => {
  if (mostlyAny(column, cell.isDate, cell.isYesOrNo)) return 'never';
  return column.mostly(cell.isInterval) && !column.mostly(cell.isDistance) ? 'telling' : undefined;
};

export const period: Holds = (column) => (column.mostly(cell.isPeriod) ? undefined : 'never');

export const task: Holds = (column) => {
  if (words(column) || mostlyAny(column, cell.isInterval, cell.isCode, isStatusWord)) return 'never';
  return column.mostly(cell.namesWork) && column.fullness > 0.5 ? 'telling' : undefined;
};

export const person: Holds = (column) => (column.mostly(cell.isEmail) ? undefined : words(column));

/** Unlike a register's, it repeats for each task. */
export const machineTag: Holds = (column) => {
  if (isNotText(column)) return 'never';
  const isOther = column.countsUp || mostlyAny(column, cell.isYear, cell.isInterval, cell.isCapacity);
  return column.mostly(cell.isCode) && !isOther ? 'likely' : undefined;
};

/** "S.No" also heads row numbers, which start again under each heading. */
export const machineSerial: Holds = (column) =>
  column.mostly(cell.isSmallCount) && column.uniqueness < 1 ? 'never' : undefined;

export const capacity: Holds = (column) => (column.mostly(cell.isCapacity) ? 'telling' : undefined);

export const plate: Holds = (column) => text(column) ?? (column.mostly(cell.isPlate) ? 'likely' : undefined);

/** In much of Latin America, "Modelo" is the year. */
export const vehicleModel: Holds = (column) =>
  column.mostly(cell.isYear) ? 'never' : (text(column) ?? (name(column) === 'likely' ? 'likely' : undefined));

export const reading: Holds = (column) => {
  if (column.share(cell.isReading) === 0) return 'never';
  return column.mostly(cell.isReading) && !column.countsUp && !column.mostly(cell.isYear) ? 'likely' : undefined;
};

export const year: Holds = (column) => (column.mostly(cell.isYear) ? 'telling' : undefined);

/** Which figure it is, only arithmetic can tell. */
export const figure: Holds = (column) => {
  if (column.share(cell.isNumber) === 0) return 'never';
  return column.mostly(cell.isNumber) ? 'likely' : undefined;
};
