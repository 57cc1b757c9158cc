import { foldText } from '../../values/text';

export interface ServiceInterval {
  count: number;
  unit: 'days' | 'months' | 'hours';
}

const UNITS: [words: RegExp, ServiceInterval][] = [
  [/^(d|days?|dias?|daily|diari[ao])$/, { count: 1, unit: 'days' }],
  [/^(w|wks?|weeks?|semanas?|weekly|semanal)$/, { count: 7, unit: 'days' }],
  [/^(fortnights?|fortnightly)$/, { count: 14, unit: 'days' }],
  [/^(quinzenal|quincenal)$/, { count: 15, unit: 'days' }],
  [/^(mos?|mths?|months?|mes|meses|monthly|mensal|mensual)$/, { count: 1, unit: 'months' }],
  [/^bimestral$/, { count: 2, unit: 'months' }],
  [/^(quarters?|quarterly|trimestral)$/, { count: 3, unit: 'months' }],
  [/^[cq]uatrimestral$|^quadrimestral$/, { count: 4, unit: 'months' }],
  [/^(semestral|half ?yearly|semi ?annual(ly)?|six monthly|twice a year)$/, { count: 6, unit: 'months' }],
  [/^(y|yrs?|years?|anos?|yearly|annual(ly)?|anual)$/, { count: 12, unit: 'months' }],
  [/^(h|hrs?|hours?|horas?)$/, { count: 1, unit: 'hours' }],
];

const unitCalled = (word: string): ServiceInterval | undefined => UNITS.find(([words]) => words.test(word))?.[1];

/** "6 Months", "Quarterly", "a cada 90 dias". A bare number takes its unit from the heading: "Interval (days)". */
export function readInterval(written: string, heading = ''): ServiceInterval | undefined {
  const text = foldText(written)
    .replace(/^(every|each|a cada|cada) /, '')
    .replace(/(\d)[., ](?=\d{3}\b)/g, '$1');
  const [, digits, rest = ''] = /^([1-9]\d*)?([^\d]*)$/.exec(text) ?? [];
  const word = rest.replace(/[-.]/g, ' ').trim();
  const inHeading = () => (foldText(heading).match(/[a-z]{3,}/g) ?? []).map(unitCalled).find(Boolean);
  const each = word ? unitCalled(word) : digits ? inHeading() : undefined;
  return each && { count: each.count * Number(digits ?? 1), unit: each.unit };
}
