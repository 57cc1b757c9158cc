import { foldText } from '../../values/text';
import { narrowed } from './sheet';
import type { Routine } from '../preventive/model';

export type Intervals = Pick<Routine, 'intervalDays' | 'intervalMonths' | 'intervalHours' | 'intervalKm'>;
type Measure = keyof Intervals;
type Span = [Measure, number];

const MEASURES: [Measure, string][] = [
  ['intervalDays', 'days'],
  ['intervalMonths', 'months'],
  ['intervalHours', 'hours'],
  ['intervalKm', 'km'],
];

const PERIODS: [words: RegExp, ...Span][] = [
  [/^(d|days?|dias?|daily|diari[ao]|diariamente)$/, 'intervalDays', 1],
  [/^(w|wks?|weeks?|semanas?|weekly|semanal(mente)?)$/, 'intervalDays', 7],
  [/^(fortnights?|fortnightly|bi ?weekly)$/, 'intervalDays', 14],
  [/^quin[zc]ena(s|l|lmente)?$/, 'intervalDays', 15],
  [/^(m|mos?|mths?|months?|mes|meses|monthly|mensu?al(mente)?)$/, 'intervalMonths', 1],
  [/^bimestr(es?|al(mente)?)$/, 'intervalMonths', 2],
  [/^(quarters?|quarterly|trimestr(es?|al(mente)?))$/, 'intervalMonths', 3],
  [/^[cq]ua[td]rimestr(es?|al(mente)?)$/, 'intervalMonths', 4],
  [/^(semestr(es?|al(mente)?)|half ?year(ly)?|semi ?ann?ual(ly)?)$/, 'intervalMonths', 6],
  [/^(y|yrs?|years?|anos?|yearly|annual(ly)?|anual(mente)?)$/, 'intervalMonths', 12],
  [/^(biennial(ly)?|bienal)$/, 'intervalMonths', 24],
  [/^(quinquennial|quinquenal)$/, 'intervalMonths', 60],
  [/^((running|operating|engine) )?(h|hs|hrs?|hours?|horas?)( (de|of) [a-z]+)?$/, 'intervalHours', 1],
  [/^(kms?|(k|qu)ilomet(re|er|ro)s?)$/, 'intervalKm', 1],
  [/^(mil|k) kms?$/, 'intervalKm', 1000],
];

const COUNTS = 'one|once|uma?|una? two|twice|other|dois|duas|dos three|tres four|quatro|cuatro five|cinco six|seis'
  .split(' ')
  .map((words) => new RegExp(`^(${words})\\b`));
const WHICHEVER_FIRST = /[ ,(-]*\b(whichever|l?o que)\b.*$/;
const TIMES_IN = /^(?:x|times?|vez(?:es)?|veces)? ?\b(?:a|per|por|ao|al|no|na) (.+)$/;

function periodCalled(word: string): Span | undefined {
  const [, measure, length] = PERIODS.find(([words]) => words.test(word)) ?? [];
  return measure && [measure, length as number];
}

/** The period that a heading names, as in "Interval (days)". */
export const periodIn = (heading: string): Span | undefined =>
  (foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[a-z]{3,}|km/g) ?? []).map(periodCalled).find(Boolean);

function readSpan(written: string, heading: string): Span | undefined {
  const bare = written.replace(/^(every|each|a cada|cada) /, '');
  const text = COUNTS.reduce((each, words, at) => each.replace(words, String(at + 1)), bare);
  const [whole, digits, rest = ''] = /^(\d+(?:[.,]\d+)?)?(\D*)$/.exec(text) ?? [];
  const count = Number(digits?.replace(',', '.') ?? 1);
  if (!whole || count === 0) return undefined;
  const word = rest.replace(/[-._]/g, ' ').trim();
  const within = digits && TIMES_IN.exec(word)?.[1];
  const [measure, length = 0] = (word ? periodCalled(within || word) : digits && periodIn(heading)) || [];
  const span = within ? length / count : length * count;
  return measure && (Number.isInteger(span) || measure === 'intervalHours') ? [measure, span] : undefined;
}

const isByDate = ([measure]: Span): boolean => measure === 'intervalDays' || measure === 'intervalMonths';

/**
 * "6 Months", "Quarterly", "twice a year", "250 horas ou 6 meses".
 * A bare number takes its period from the heading.
 */
export function readInterval(written: string, heading = ''): Intervals | undefined {
  const parts = foldText(narrowed(written))
    .replace(WHICHEVER_FIRST, '')
    .replace(/\(e?s\)/g, '')
    .replace(/(\d)[., ](?=\d{3}(?!\d))/g, '$1')
    .split(/ (?:or|ou|o) |[/()]/);
  const spans = parts.flatMap((part) => (part.trim() ? [readSpan(part.trim(), heading)] : []));
  const [first, second] = spans;
  if (!first || spans.length > 2 || spans.includes(undefined)) return undefined;
  const ofOneKind = second && isByDate(first) === isByDate(second);
  // "Monthly (30 days)" says one thing twice, but "Weekly/Monthly" does not.
  if (ofOneKind && !written.includes('(')) return undefined;
  const intervals: Intervals = { intervalDays: null, intervalMonths: null, intervalHours: null, intervalKm: null };
  for (const [measure, count] of second && !ofOneKind ? [first, second] : [first]) intervals[measure] = count;
  return intervals;
}

/** One spelling for each interval: "6 months or 250 hours". */
export const intervalKey = (intervals: Intervals): string =>
  MEASURES.flatMap(([measure, name]) => (intervals[measure] ? `${intervals[measure]} ${name}` : [])).join(' or ');

/** Between the intervals of a row that has ticks under several. */
export const BETWEEN_INTERVALS = '; ';

/** Whether the text is an interval that can go with a due date. */
export function isDateInterval(text: string): boolean {
  const intervals = readInterval(text);
  return !!(intervals?.intervalDays ?? intervals?.intervalMonths);
}
