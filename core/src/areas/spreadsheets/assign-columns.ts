import { t } from '../../language/translate';
import { FIT, headingKey, type FieldRule } from './field-rule';
import { fitOf, type FoundTable, type SheetColumn } from './find-table';
import { quoted, type SheetQuestion } from './sheet';

/** A column that could hold a field. */
export interface Candidate {
  column: SheetColumn;
  /** What speaks for it. Every field chooses on one ground before any chooses on the next. */
  ground: (typeof GROUNDS)[number];
  score: number;
}

export type Taken = Record<string, SheetColumn>;

export interface Assignment {
  /** With an open question, this includes what it proposes. */
  taken: Taken;
  notes: string[];
  questions: SheetQuestion[];
  /** The fields whose columns were taken for what they hold, and not for their headings. */
  guessed?: string[];
}

const GROUNDS = ['name', 'likeness', 'hint', 'contents', 'guess', 'empty'] as const;
const WORTH = { unlikely: -0.3, likely: 0.1, telling: 0.15 };
const CLEAR_LEAD = 0.03;
const MOST_GUESSES_NAMED = 2;
const MOST_RIVALS_NAMED = 4;

function weigh(table: FoundTable, field: string, column: SheetColumn): Candidate | undefined {
  const rule = table.vocabulary[field] as FieldRule;
  const fit = fitOf(rule, column);
  if (fit === FIT.denied || (fit === FIT.none && !rule.holds)) return undefined;
  if ((rule.byHeadingOnly && fit < FIT.like) || table.rulesOut?.(field, column)) return undefined;
  const profile = table.profileOf(column);
  if (profile.filled === 0) return fit >= FIT.like ? { column, ground: 'empty', score: fit } : undefined;
  const evidence = rule.holds?.(profile);
  if (evidence === 'never') return undefined;
  const score = fit + (evidence ? WORTH[evidence] : 0);
  // The cells can count against a field's own name, but they don't reorder its names.
  if (fit > FIT.named - CLEAR_LEAD && evidence !== 'unlikely') return { column, ground: 'name', score: fit };
  if (fit >= FIT.like) return { column, ground: evidence === 'unlikely' ? 'hint' : 'likeness', score };
  if (evidence === 'unlikely') return undefined;
  if (fit > FIT.none) return { column, ground: evidence ? 'hint' : 'guess', score };
  return evidence && { column, ground: evidence === 'telling' ? 'contents' : 'guess', score };
}

/** The columns that could hold a field, best first. The person's choice has no rivals. */
export function candidatesFor(table: FoundTable, field: string): Candidate[] {
  const chosen = table.chosen.get(field);
  if (chosen !== undefined) return chosen ? [{ column: chosen, ground: 'name', score: FIT.named }] : [];
  const spokenFor = [...table.chosen.values()];
  return table.columns
    .filter((column) => !spokenFor.includes(column))
    .flatMap((column) => weigh(table, field, column) ?? [])
    .sort((a, b) => GROUNDS.indexOf(a.ground) - GROUNDS.indexOf(b.ground) || b.score - a.score);
}

export const byHeading = ({ ground }: Candidate): boolean => ground === 'name' || ground === 'likeness';

const headingsOf = (columns: readonly SheetColumn[]): string =>
  columns
    .slice(0, MOST_RIVALS_NAMED)
    .map(({ heading }) => quoted(heading))
    .join(', ');

/** Says why a column was taken, if its heading alone did not settle it. */
export function noteOn({ label }: FieldRule, { column, ground }: Candidate, rivals: readonly SheetColumn[]): string[] {
  const words = { label, heading: quoted(column.heading), rivals: headingsOf(rivals) };
  if (rivals.length > 0) return [t('{label} is read from {heading}, and not from {rivals}.', words)];
  return ground === 'contents' || ground === 'guess'
    ? [t('{label} is read from {heading}, going by what it holds.', words)]
    : [];
}

export const isUnnamed = ({ vocabulary }: FoundTable, column: SheetColumn): boolean =>
  Object.values(vocabulary).every((rule) => fitOf(rule, column) < FIT.like);

/** Points to the few columns that might hold a field which got none. */
export function noteOnGuesses(table: FoundTable, { label }: FieldRule, guesses: readonly SheetColumn[]): string[] {
  const columns = guesses.filter((column) => isUnnamed(table, column));
  if (columns.length === 0 || columns.length > MOST_GUESSES_NAMED) return [];
  return [t('No column is read as {label}. It may be one of these: {rivals}.', { label, rivals: headingsOf(columns) })];
}

/** Asks for these fields' columns, and proposes those that are `taken`. */
export function columnsQuestion(table: FoundTable, fields: string[], taken: Taken): SheetQuestion {
  const labels = fields.map((field) => t((table.vocabulary[field] as FieldRule).label)).join(', ');
  const message =
    table.headerRow === 0
      ? t('The file has no header: its first row already holds data. Check what each column holds.')
      : table.foreign
        ? t('The headings are not ones that we know. Check what each column holds.')
        : t('Choose the column for: {labels}.', { labels });
  const proposed = Object.keys(table.vocabulary).flatMap((field) => {
    const heading = taken[field]?.heading ?? null;
    return heading || fields.includes(field) ? [[field, heading] as const] : [];
  });
  return { option: 'columns', message, fields, proposed: Object.fromEntries(proposed) };
}

/**
 * Gives each field the column that its heading and cells speak for most, and asks where there is no clear best.
 * `spared` are needed fields that this file may do without.
 */
export function assignColumns(table: FoundTable, spared: readonly string[] = []): Assignment {
  const { foreign, vocabulary } = table;
  const fields = Object.entries(vocabulary).map(([field, rule]) => ({
    field,
    rule,
    needed: !!rule.needed && !spared.includes(field),
    candidates: candidatesFor(table, field),
  }));
  const picks = new Map<string, Candidate>();
  const isFree = (column: SheetColumn) => [...picks.values()].every((pick) => pick.column !== column);
  for (const ground of GROUNDS) {
    for (const { field, needed, candidates } of fields) {
      // A guess is only ever proposed, and a column that is named but empty is better than one.
      const named = candidates.some((each) => each.ground === 'empty');
      if (picks.has(field) || (ground === 'guess' && (named || !(needed || foreign)))) continue;
      const best = candidates.find((each) => each.ground === ground && isFree(each.column));
      if (best) picks.set(field, best);
    }
  }

  // A known heading gives way, as a proposal, to an unknown one over cells that fit far better.
  const doubted: string[] = [];
  for (const { field, rule, needed, candidates } of fields) {
    const pick = picks.get(field);
    if (!pick || isUnnamed(table, pick.column)) continue;
    const outdoes = (column: SheetColumn) =>
      pick.ground === 'empty' ? needed : rule.outdoes?.(table.profileOf(column), table.profileOf(pick.column));
    const better = candidates.find(({ column }) => isFree(column) && isUnnamed(table, column) && outdoes(column));
    if (!better || better.ground === 'hint') continue;
    picks.set(field, better);
    doubted.push(field);
    for (const other of fields) {
      const freed = other.candidates.find((each) => each.column === pick.column && byHeading(each));
      if (freed && !picks.has(other.field) && isFree(freed.column)) picks.set(other.field, freed);
    }
  }

  const notes: string[] = [];
  for (const { field, rule, needed, candidates } of fields) {
    const pick = picks.get(field);
    const others = candidates.filter(({ column, ground }) => isFree(column) && ground !== 'empty');
    if (!pick) {
      // Tags beside other columns, none of which could be names, are an update.
      if (needed && !(field === 'name' && !foreign && picks.has('tag') && table.columns.length > 1))
        doubted.push(field);
      else if (rule.expected && others.length > 0) doubted.push(field);
      else if (rule.weighty && !rule.needed)
        notes.push(
          ...noteOnGuesses(
            table,
            rule,
            others.map(({ column }) => column),
          ),
        );
      continue;
    }
    const settled = byHeading(pick) || pick.ground === 'empty';
    const close = others.some(({ ground, score }) => ground === pick.ground && score > pick.score - CLEAR_LEAD);
    // A guess stands only for a field that the file must have, and that no other column could hold.
    const shaky = pick.ground === 'guess' && (!needed || candidates.length > 1);
    if (!settled && (rule.weighty || foreign) && (close || shaky)) doubted.push(field);
    // A room stands in for a unit, or a description for a name, only if no unknown heading hides the real one.
    const standsIn =
      rule.secondBest?.test(headingKey(pick.column.heading)) ||
      fields.some(
        (other) =>
          !picks.has(other.field) && other.candidates.some((each) => each.column === pick.column && byHeading(each)),
      );
    const rivals = others.filter(({ ground, column }) =>
      ground === 'guess' ? standsIn && isUnnamed(table, column) : !settled || ground !== 'contents',
    );
    notes.push(
      ...noteOn(
        rule,
        pick,
        rivals.map(({ column }) => column),
      ),
    );
  }

  const taken = Object.fromEntries(
    fields.flatMap(({ field }) => (picks.has(field) ? [[field, (picks.get(field) as Candidate).column]] : [])),
  );
  const guessed = [...picks].flatMap(([field, { ground }]) =>
    ground === 'contents' || ground === 'guess' ? field : [],
  );
  const unexplained = foreign && table.columns.some((column) => isFree(column) && table.profileOf(column).filled > 0);
  if (doubted.length === 0 && !unexplained && !(foreign && table.headerRow === 0))
    return { taken, notes, questions: [], guessed };
  const asked = foreign ? fields.filter(({ field, rule }) => rule.weighty || picks.has(field)) : [];
  const open = [...new Set([...asked.map(({ field }) => field), ...doubted])];
  return { taken, notes: [], questions: [columnsQuestion(table, open, taken)] };
}
