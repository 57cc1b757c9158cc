import type { Intent } from '../../commands/make-op';
import type { Reader } from '../../records/types';
import { derivedId } from '../../values/ids';
import { foldText } from '../../values/text';
import type { ImportKind } from './read-list';
import type { SheetLayout, SheetOptions } from './sheet';

/** The answers that hold for the next file too. */
export type Answers = Pick<SheetOptions, 'columns' | 'ownFields' | 'dateOrder' | 'decimalMark' | 'statuses'>;

const MOST_STATUS_WORDS = 500;

const wordsId = (): string => derivedId('importMemory', 'statuses');

/** Files without a header have nothing to be known by. */
const layoutId = (kind: ImportKind, { headerRow, headings }: SheetLayout): string | undefined =>
  headerRow === 0 ? undefined : derivedId('importMemory', kind, ...[...headings].sort());

const answersUnder = (db: Reader, id: string | undefined): Answers =>
  JSON.parse(db.get('importMemory', id)?.answers ?? '{}') as Answers;

/** What the organisation answered for files with these headings, and what it has said of status words. */
export const recalledAnswers = (db: Reader, kind: ImportKind, layout: SheetLayout): Answers => ({
  ...answersUnder(db, layoutId(kind, layout)),
  ...answersUnder(db, wordsId()),
});

/** The options, with recalled answers wherever they say nothing themselves. */
export function withAnswers(options: SheetOptions, recalled: Answers): SheetOptions {
  const { columns, ownFields, statuses } = recalled;
  const spokenFor = Object.values(options.columns ?? {});
  const stillFree = Object.entries(columns ?? {}).filter(([, heading]) => !heading || !spokenFor.includes(heading));
  const answered = new Set(Object.keys(options.statuses ?? {}).map(foldText));
  const stillMeant = Object.entries(statuses ?? {}).filter(([word]) => !answered.has(foldText(word)));
  return {
    ...recalled,
    ...options,
    ...(columns && { columns: { ...Object.fromEntries(stillFree), ...options.columns } }),
    ...(ownFields && { ownFields: { ...ownFields, ...options.ownFields } }),
    ...(statuses && { statuses: { ...Object.fromEntries(stillMeant), ...options.statuses } }),
  };
}

/** Keeps the answers that a file was imported with. */
export function rememberIntents(kind: ImportKind, layout: SheetLayout, options: SheetOptions): Intent[] {
  const { columns, ownFields, dateOrder, decimalMark, statuses } = options;
  const latestWords = statuses && Object.fromEntries(Object.entries(statuses).slice(-MOST_STATUS_WORDS));
  const kept: [string | undefined, Answers][] = [
    [layoutId(kind, layout), { columns, ownFields, dateOrder, decimalMark }],
    [wordsId(), { statuses: latestWords }],
  ];
  return kept.flatMap(([id, answers]): Intent[] =>
    id && Object.values(answers).some(Boolean) ? [['importMemory save', id, { answers: JSON.stringify(answers) }]] : [],
  );
}
