import type { Intent } from '../../commands/make-op';
import type { Table } from '../../documents/table';
import { inLanguage, type Language } from '../../language/language';
import { coded, isMessage, type Message } from '../../language/message';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { inChunks } from '../../values/collections';
import type { CalendarDate } from '../../values/dates';
import type { AssetKeys, Lookalike } from './asset-matcher';
import type { OwnColumn } from './own-columns';
import { rowProblem, type ListedRow, type ReadList, type RowProblem } from './read-list';
import type { Answers } from './remembered-answers';
import type { Difference, Recollection, Saying } from './row-merge';
import type { SheetLayout, SheetOptions, SheetQuestion } from './sheet';

export const NO_NAME = coded('row.noName', 'It has no name');
export const NO_TAG = coded('row.noTag', 'It has no tag');
const ROWS_AT_A_TIME = 1000;

export interface RowPlan extends ListedRow {
  /** A row that both moves and changes something counts as moved. */
  outcome: 'created' | 'updated' | 'moved' | 'unchanged';
  /** What the preview shows of it. */
  label: string;
  change: string;
  intents: Intent[];
  /** The unit that it ends up in. A new unit is made only for a row that is stored. */
  unitId?: string;
  /** It needs what the row before it makes, so the two are checked and stored in one piece. */
  follows?: boolean;
  /** Whom its asset goes to once the rows are stored. */
  handover?: { assetId: string; custodianId: string };
  /** These two are a `RowMerge`'s outcome. */
  differences?: Difference[];
  sayings?: Saying[];
  /** What it could not take as it stands. None of these leaves it out. */
  warnings?: Message[];
}

/** A task for which plans are made, with the template or starter that its name suggests. */
export interface ImportedTask {
  name: string;
  plans: number;
  proposed: string | null;
}

export interface ImportPlan {
  tasks?: ImportedTask[];
  newUnits: string[];
  unitIntents: Intent[];
  rows: RowPlan[];
  problems: RowProblem[];
  questions: SheetQuestion[];
  notes: string[];
  lookalikes?: Lookalike[];
  /** What follows the stored rows as a whole, in groups that each stand or fall together. */
  closingIntents?(stored: readonly RowPlan[]): Intent[][];
}

/** Values that a person has changed, which stay: `conflicts` where the file has changed too, and else `outdated`. */
export interface Differences {
  count: number;
  /** How many of them the option `overwrite` gave to the file. */
  overwritten: number;
  listed: (Omit<Difference, 'list'> & Pick<RowPlan, 'row' | 'label'>)[];
}

export interface ImportReport
  extends SheetLayout, Record<RowPlan['outcome'], number>, Record<Difference['list'], Differences> {
  committed: boolean;
  /** What it is undone by, once it has changed something. */
  number?: number;
  /** Rows with an unknown tag that may be a known asset. The option `sameAssets` answers for them. */
  lookalikes?: Lookalike[];
  tasks?: ImportedTask[];
  /** The names of unknown units. */
  newUnits: string[];
  /** The rows that are left out. */
  problems: RowProblem[];
  /** The options that must be given before anything is written. */
  questions: SheetQuestion[];
  notes: string[];
  ownFields: OwnColumn[];
  /** The first few cells that could not be read, in rows that are imported all the same. */
  warnings: Pick<RowProblem, 'row' | 'reason' | 'code'>[];
  /** Earlier answers that were used where the options gave none. */
  remembered: Answers;
  /** The first few rows of each outcome. */
  examples: Pick<RowPlan, 'row' | 'outcome' | 'label' | 'change'>[];
}

export interface Planning {
  list: ReadList;
  options: SheetOptions;
  /** What the report is worded in. */
  language: Language;
  /** All of the product's, as the file may be an export in any of them. */
  languages: readonly Language[];
  today: CalendarDate;
  newId(): string;
  /** `work` may be run several times, so it must only read. */
  read<T>(work: (db: Reader) => T): Promise<T>;
  /** What files have said under these ids, and what people have changed of their records. */
  recall(ids: readonly string[]): Promise<Recollection>;
  /** Of the whole register. */
  assetKeys(): Promise<AssetKeys[]>;
  /** Told how many rows are planned so far. Other work may run before it returns. */
  planned(rows: number): Promise<void>;
}

/** What a row would do, or the reason why it is left out. */
type RowPlanner = (row: ListedRow) => Omit<RowPlan, keyof ListedRow> | Message;

/** Plans a list piece by piece. `plannerFor` looks up what a piece's rows need. */
export async function planRows(
  { list, language, planned }: Planning,
  plannerFor: (rows: readonly ListedRow[]) => RowPlanner | Promise<RowPlanner>,
): Promise<Pick<ImportPlan, 'rows' | 'problems'>> {
  const rows: RowPlan[] = [];
  const problems = [...list.problems];
  let done = 0;
  for (const piece of inChunks(list.rows, ROWS_AT_A_TIME)) {
    const planRow = await plannerFor(piece);
    for (const listed of piece) {
      const plan = inLanguage(language, () => planRow(listed));
      if (isMessage(plan)) problems.push(inLanguage(language, () => rowProblem(listed, plan)));
      else rows.push(Object.assign(plan, listed));
    }
    await planned((done += piece.length));
  }
  return { rows, problems };
}

/** The rows that were left out, under the file's own headings, so that they can be mended and imported. */
export function problemTable({
  problems,
  columns,
  ownFields,
}: Pick<ImportReport, 'problems' | 'columns' | 'ownFields'>): Table {
  const ownHeadings = ownFields.filter(({ kept }) => kept).map(({ heading }) => heading);
  return {
    columns: [t('Row'), t('Problem'), ...Object.values(columns), ...ownHeadings].map((title) => ({ title })),
    rows: problems.map(({ row, reason, cells, own = [] }) => [
      row,
      reason,
      ...Object.keys(columns).map((field) => cells[field] ?? null),
      ...own,
    ]),
  };
}
