import type { Intent } from '../commands/make-op';
import type { Table } from '../documents/table';
import { unitNameKey } from '../organisation/units';
import type { Reader } from '../records/types';
import { compareText } from '../values/text';
import type { ListedRow, ReadList, RowProblem } from './read-list';
import { oneLine, quoted, type SheetLayout, type SheetOptions, type SheetQuestion } from './sheet';

export const IMPORT_REASON = 'Imported from a spreadsheet';
export const NO_UNIT = 'It has no unit';
const LONGEST_UNIT_NAME = 120;

export interface RowPlan extends ListedRow {
  /** A row that both moves and changes something counts as moved. */
  outcome: 'created' | 'updated' | 'moved' | 'unchanged';
  /** What the preview shows of it. */
  label: string;
  change: string;
  intents: Intent[];
}

export interface ImportPlan {
  newUnits: string[];
  unitIntents: Intent[];
  rows: RowPlan[];
  problems: RowProblem[];
  questions: SheetQuestion[];
  notes: string[];
}

export interface ImportReport extends SheetLayout, Record<RowPlan['outcome'], number> {
  committed: boolean;
  newUnits: string[];
  problems: RowProblem[];
  questions: SheetQuestion[];
  notes: string[];
  /** The first few rows of each outcome. */
  examples: Pick<RowPlan, 'row' | 'outcome' | 'label' | 'change'>[];
}

export interface Planning {
  db: Reader;
  list: ReadList;
  options: SheetOptions;
  newId(): string;
}

/** Finds the units that a file names, and keeps those that would have to be made. */
export class UnitFinder {
  private readonly ids: Map<string, string>;
  private readonly unknown = new Map<string, { id: string; name: string }>();
  private wantsDefault = false;

  constructor(private readonly planning: Planning) {
    this.ids = new Map(planning.db.all('unit').map(({ id, name }) => [unitNameKey(name), id]));
  }

  /** The unit of this name, or without a name the default one. Otherwise, why there is none. */
  find(name: string | undefined): { id: string } | string {
    const { options, list, newId } = this.planning;
    if (!name) {
      if (options.defaultUnitId) return { id: options.defaultUnitId };
      this.wantsDefault ||= !list.layout.columns.unit;
      return NO_UNIT;
    }
    const key = unitNameKey(name);
    const id = this.ids.get(key);
    if (id) return { id };
    if (name.length > LONGEST_UNIT_NAME) return `A unit's name can have at most ${LONGEST_UNIT_NAME} characters`;
    const unit = this.unknown.get(key) ?? { id: newId(), name };
    this.unknown.set(key, unit);
    return options.createUnits ? unit : `There is no unit called ${quoted(name)}`;
  }

  /** Plans each row. `planRow` gives a reason where it can't. */
  plan(planRow: (row: ListedRow) => Omit<RowPlan, keyof ListedRow> | string): Omit<ImportPlan, 'notes'> {
    const { list, options } = this.planning;
    const rows: RowPlan[] = [];
    const problems = [...list.problems];
    for (const row of list.rows) {
      const planned = planRow(row);
      if (typeof planned === 'string') problems.push({ ...row, reason: planned });
      else rows.push({ row: row.row, cells: row.cells, ...planned });
    }
    const units = [...this.unknown.values()];
    const whichUnit = { option: 'defaultUnitId', message: 'The file names no unit. Which unit are these in?' } as const;
    return {
      rows,
      problems,
      newUnits: units.map(({ name }) => name).sort(compareText),
      unitIntents: options.createUnits ? units.map(({ id, name }) => ['unit create', id, { name }]) : [],
      questions: this.wantsDefault ? [...list.questions, whichUnit] : list.questions,
    };
  }
}

type Plain = string | number | null | undefined;

/** The filled values that differ from the record's by more than spacing. */
export function differences<Values extends Record<string, Plain>>(
  record: Record<keyof Values, Plain>,
  values: Values,
): Partial<Values> {
  const differs = ([field, value]: [string, Plain]) =>
    value !== undefined && oneLine(String(value)) !== oneLine(String(record[field] ?? ''));
  return Object.fromEntries(Object.entries(values).filter(differs)) as Partial<Values>;
}

/** The rows that were left out, under the file's own headings, so that they can be mended and imported. */
export function problemTable({ problems, columns }: Pick<ImportReport, 'problems' | 'columns'>): Table {
  return {
    columns: ['Row', 'Problem', ...Object.values(columns)].map((title) => ({ title })),
    rows: problems.map(({ row, reason, cells }) => [
      row,
      reason,
      ...Object.keys(columns).map((field) => cells[field] ?? null),
    ]),
  };
}
