import { groupBy } from '../../values/collections';
import { sumOf } from '../../values/money';
import { foldText } from '../../values/text';
import { assignColumns, candidatesFor, type Assignment, type Candidate, type Taken } from './assign-columns';
import { isPeriod, isSmallCount, isWhole, namesWork } from './cell-kinds';
import { saysNoNumber } from './column-profile';
import { FIT, headingKey, type FieldRule } from './field-rule';
import { fitOf, type FoundTable, type SheetColumn } from './find-table';
import { periodIn } from './intervals';
import { monthColumnsOf, type MonthColumn } from './service-months';
import { textIn, type SheetOptions, type SheetRow } from './sheet';
import { isStatusWord, mayMeanDisposed } from './status-words';
import { tickColumnsOf, type TickColumn } from './ticks';

const PLAN_DETAILS = ['task', 'assignee', 'contract', 'instructions', 'priority'];
const MOST_SLIPS = 0.25;

const pairKey = (field: string, column: SheetColumn | undefined): string => `${field} ${column?.place}`;

const keyIn = ({ cells }: SheetRow, column: SheetColumn | undefined): string =>
  column ? foldText(textIn(cells[column.place])) : '';

/** A column of counts and one of periods that make an interval together: "2" beside "weeks". */
function countAndPeriod(table: FoundTable): Taken {
  const { columns, vocabulary, chosen, foreign } = table;
  const period = columns.find((column) => table.profileOf(column).mostly(isPeriod));
  if (!period || chosen.has('period') || [...chosen.values()].includes(period)) return {};
  const fits = (field: string, column: SheetColumn) => fitOf(vocabulary[field] as FieldRule, column) >= FIT.like;
  const counts = columns.filter((column) => table.profileOf(column).mostly(isWhole) && !periodIn(column.heading));
  const wantsCount = foreign || fits('period', period) || table.profileOf(period).mostly((text) => /s$/i.test(text));
  const isBeside = (column: SheetColumn) =>
    column.place === period.place - 1 &&
    !Object.keys(vocabulary).some((field) => fits(field, column)) &&
    !/^(n|qty|qtde?|quant\w*|cant\w*)$/.test(headingKey(column.heading));
  const interval = chosen.has('interval')
    ? counts.find((column) => column === chosen.get('interval'))
    : (counts.find((column) => fits('interval', column)) ?? (wantsCount ? counts.find(isBeside) : undefined));
  return interval ? { interval, period } : {};
}

/** A schedule repeats a tag or serial for each task, so what tells it from other codes is that it stays with one machine. */
function staysWithOneMachine(
  { body }: FoundTable,
  code: SheetColumn,
  { name, unit, serial, location }: Taken,
): boolean {
  const coded = body.filter((row) => keyIn(row, code) && !saysNoNumber(keyIn(row, code)));
  const machinesIn = (rows: SheetRow[]) =>
    Math.max(
      1,
      ...[name, unit, serial, location].map(
        (column) => new Set(rows.map((row) => keyIn(row, column)).filter(Boolean)).size,
      ),
    );
  const groups = [...groupBy(coded, (row) => keyIn(row, code)).values()];
  const slips = sumOf(groups, (rows) => (rows.length > 1 ? machinesIn(rows) - 1 : 0));
  return slips <= Math.max(1, groups.length * MOST_SLIPS);
}

/** Under a heading such as "Code", small numbers would meet the register's tags by chance, and an "ID" may be the task's. */
function isOtherCode(table: FoundTable, tag: SheetColumn, { task }: Taken): boolean {
  if (fitOf(table.vocabulary.tag as FieldRule, tag) > (FIT.like + FIT.named) / 2) return false;
  const profile = table.profileOf(tag);
  return profile.mostly(isSmallCount) || (!!task && headingKey(tag.heading) === 'id' && profile.uniqueness === 1);
}

/** The fields whose columns make no sense beside the others that were taken. */
function misfits(table: FoundTable, taken: Taken, timings: readonly SheetColumn[]): string[] {
  const { tag, serial, name, status, task, plate } = taken;
  const isSchedule = timings.length > 0 || taken.interval || taken.nextDue || taken.lastDone;
  const words = [...new Set(status && !plate ? table.body.map((row) => keyIn(row, status)).filter(Boolean) : [])];
  // A hospital's "Servicio" is a ward.
  const isWard = task && /^servic(e|i?o)$/.test(headingKey(task.heading)) && !table.profileOf(task).share(namesWork);
  const machines = () => new Set(table.body.map((row) => keyIn(row, tag ?? plate ?? serial ?? name))).size;
  return [
    ...(isSchedule || table.foreign ? [] : PLAN_DETAILS),
    ...(isWard && machines() === table.body.length ? ['task'] : []),
    ...(tag && (isOtherCode(table, tag, taken) || !staysWithOneMachine(table, tag, taken)) ? ['tag'] : []),
    ...(serial && !tag && !staysWithOneMachine(table, serial, taken) ? ['serial'] : []),
    ...(tag ? [] : ['custodian']),
    // "Overdue" and "Done" are said of the work, and not of the asset.
    ...(words.every(isStatusWord) || words.some(mayMeanDisposed) ? [] : ['status']),
  ].filter((field) => taken[field] && !table.chosen.has(field));
}

/** Several unknown columns of words, all after the tasks, are about those, so none is proposed as the machine. */
const describeTasks = (names: readonly Candidate[], { task }: Taken): boolean =>
  !!task && names.length > 1 && names.every(({ ground, column }) => ground === 'guess' && column.place > task.place);

/** Assigns the columns of a list of machines, in which a row is a machine, a task or both. */
export function assignMachineColumns(
  found: FoundTable,
  options: SheetOptions,
): Assignment & { ticks: TickColumn[]; months: MonthColumn[] } {
  const ticks = tickColumnsOf(found);
  const months = monthColumnsOf(found);
  const timings = [...ticks, ...months].map(({ column }) => column);
  const refused = new Set<string>();
  const table: FoundTable = {
    ...found,
    chosen: new Map([['period', null], ...Object.entries(countAndPeriod(found)), ...found.chosen]),
    columns: found.columns.filter((column) => !timings.includes(column)),
    rulesOut: (field, column) => refused.has(pairKey(field, column)),
  };
  for (;;) {
    const assignment = assignColumns(table, ['name']);
    const { taken } = assignment;
    const unfit = misfits(table, taken, timings);
    for (const field of unfit) refused.add(pairKey(field, taken[field]));
    if (unfit.length > 0) continue;
    // Tags can do without names, unless a column may hold them.
    const isFree = ({ column }: Candidate) => !Object.values(taken).includes(column);
    const names = table.vocabulary.name ? candidatesFor(table, 'name').filter(isFree) : [];
    const spared = options.makeNames || (taken.tag && names.length === 0);
    if (!table.foreign && !taken.name && describeTasks(names, taken))
      for (const { column } of names) refused.add(pairKey('name', column));
    return { ...(spared ? assignment : assignColumns(table)), ticks, months };
  }
}
