import { inLanguage } from '../../language/language';
import { coded, type Message } from '../../language/message';
import { tagKeyOf } from '../assets/codes';
import { plateKeyOf } from '../fleet/vehicles';
import { unitNameKey } from '../organisation/units';
import { roomKey } from '../rooms';
import { tagMaker } from './asset-row';
import type { Planning } from './import-plan';
import { rowProblem, type ListedRow, type RowProblem } from './read-list';

type Cells = ListedRow['cells'];

/** A machine, and the rows that give its tasks. */
export interface ListedMachine {
  /** What its rows say of the machine itself, under the number of the first. */
  row: ListedRow;
  rows: ListedRow[];
  /** For each of its rows, the cells that have no field and belong to the task. */
  taskLines: string[][];
  /** What the file knows it by. */
  key: string;
  /** The tag that it gets on request. */
  madeTag?: string;
}

const IDENTITY = ['plate', 'machineId', 'tag', 'serial', 'name'];
const OF_THE_TASK = ['interval', 'lastDone', 'nextDue'];

export const serialKey = (serial: string | null | undefined): string => serial?.trim().toLowerCase() ?? '';

export const placeKey = ({ unit = '', location = '' }: Cells): string => `${unitNameKey(unit)}\n${roomKey(location)}`;

const taskKey = ({ task = '', interval = '' }: Cells): string => `${unitNameKey(task)}\n${interval}`;

function machineKey(cells: Cells): string {
  const { plate, machineId, tag, serial, name, model = '' } = cells;
  if (plate) return `plate:${plateKeyOf(plate)}`;
  if (machineId) return `id:${machineId}`;
  if (tag) return `tag:${tagKeyOf(tag)}`;
  return serial ? `serial:${serialKey(serial)}` : `name:${unitNameKey(name ?? model)}\n${placeKey(cells)}`;
}

function repeats({ plate, tag, serial, task }: Cells, row: number, sameMachine: boolean): Message {
  if (task && sameMachine) return coded('row.taskRepeated', 'The same machine and task as row {row}', { row });
  if (plate) return coded('row.plateRepeated', 'The same plate as row {row}', { row });
  if (tag) return coded('row.tagRepeated', 'Tag {tag} is already in row {row}', { tag, row });
  return serial
    ? coded('row.serialRepeated', 'The same serial number as row {row}', { row })
    : coded('row.nameRepeated', 'The same name and unit as row {row}', { row });
}

/** A task under blank or merged cells is for the machine above it. */
function underMachine(row: ListedRow, above: ListedRow | undefined): ListedRow {
  const { cells } = row;
  if (!above || !cells.task || (cells.name && cells.task === above.cells.task)) return row;
  const fields = [...IDENTITY, 'unit', 'location'];
  if (fields.some((field) => cells[field] && cells[field] !== above.cells[field])) return row;
  const inherited = fields.filter((field) => above.cells[field]);
  return { ...row, cells: { ...Object.fromEntries(inherited.map((field) => [field, above.cells[field]])), ...cells } };
}

/** A column that differs between one machine's rows is about the tasks. */
const varies = (groups: readonly ListedRow[][], textOf: (row: ListedRow) => string | undefined): boolean =>
  groups.some((rows) => rows.length > 1 && new Set(rows.map(textOf).filter(Boolean)).size > 1);

function machineDescriber({ list }: Planning, groups: readonly ListedRow[][]) {
  const { columns } = list.layout;
  const headings = list.ownFields.filter(({ kept }) => kept).map(({ heading }) => heading);
  const ofTasks = headings.map((_, at) => varies(groups, ({ own }) => own?.[at]));
  const notesOfTasks = varies(groups, ({ cells }) => cells.notes);
  const linesOf = ({ cells, own = [], unread = [] }: ListedRow) => [
    ...(notesOfTasks && cells.notes ? [cells.notes] : []),
    ...own.flatMap((text, at) => (text && ofTasks[at] ? `${headings[at]}: ${text}` : [])),
    ...unread.flatMap(({ field, text }) =>
      OF_THE_TASK.includes(field) ? [columns[field], text].filter(Boolean).join(': ') : [],
    ),
  ];
  return (rows: ListedRow[]): Omit<ListedMachine, 'key'> => {
    const cells: Cells = {};
    for (const each of rows) for (const field in each.cells) cells[field] ??= each.cells[field];
    if (notesOfTasks) delete cells.notes;
    const own = headings.map((_, at) => (!ofTasks[at] && rows.find((each) => each.own?.[at])?.own?.[at]) || '');
    const unread = rows.flatMap((each) => each.unread ?? []).filter(({ field }) => !OF_THE_TASK.includes(field));
    const once = [...new Map(unread.map((cell) => [`${cell.field} ${cell.text}`, cell])).values()];
    return { row: { row: (rows[0] as ListedRow).row, cells, own, unread: once }, rows, taskLines: rows.map(linesOf) };
  };
}

export const taskWarnings = ({ unread = [] }: ListedRow): Message[] =>
  unread.flatMap(({ field, why }) => (OF_THE_TASK.includes(field) ? why : []));

/** Gathers a list's rows by machine. With `makeTags`, a row that repeats an untagged one is another machine. */
export function listedMachines(planning: Planning): { machines: ListedMachine[]; problems: RowProblem[] } {
  const { list, options, language } = planning;
  const groups = new Map<string, { rows: ListedRow[]; tasks: Map<string, number>; madeTag?: string }>();
  const tagMakers = new Map<string, ReturnType<typeof tagMaker>>();
  const problems: RowProblem[] = [];
  const makeTag = (row: ListedRow, task: string) => {
    if (!tagMakers.has(task)) tagMakers.set(task, tagMaker());
    // Only a machine's first row may give its model.
    return tagMakers.get(task)?.({
      ...row,
      cells: { ...row.cells, model: row.cells.name ? undefined : row.cells.model },
    });
  };
  let above: ListedRow | undefined;
  for (const written of list.rows) {
    const row = (above = underMachine(written, above));
    const { cells } = row;
    const task = taskKey(cells);
    const named = cells.model || IDENTITY.some((field) => cells[field]) ? machineKey(cells) : `row:${row.row}`;
    const madeTag = options.makeTags && named.startsWith('name') ? makeTag(row, task) : undefined;
    const group = groups.get(madeTag ?? named) ?? { rows: [], tasks: new Map<string, number>(), madeTag };
    groups.set(madeTag ?? named, group);
    const [first] = group.rows;
    const other = cells.serial && first?.cells.serial && serialKey(first.cells.serial) !== serialKey(cells.serial);
    const earlier = other ? first.row : group.tasks.get(task);
    if (earlier) problems.push(inLanguage(language, () => rowProblem(row, repeats(cells, earlier, !other))));
    else {
      group.rows.push(row);
      group.tasks.set(task, row.row);
    }
  }
  const gathered = [...groups.values()];
  const describe = machineDescriber(
    planning,
    gathered.map(({ rows }) => rows),
  );
  return { machines: [...groups].map(([key, { rows, madeTag }]) => ({ ...describe(rows), key, madeTag })), problems };
}
