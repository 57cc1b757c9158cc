import Papa from 'papaparse';
import { decimalMark } from '../../language/formats';
import { inLanguage, perLanguage, type Language } from '../../language/language';
import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { foldText } from '../../values/text';
import { asTypedNumber } from '../../values/typed-numbers';
import { STEP_KINDS, type ChecklistStep } from '../checklists/steps';
import { CHOICE_NAMES } from '../describing/choice-names';

/** How a value is written in a cell, in the language being spoken, and read again in any of several. */
export interface CellSpelling<Value> {
  write(value: Value): string | number;
  /** Undefined where the text is no such value. */
  read(text: string, languages: readonly Language[]): Value | undefined;
}

export const AS_TEXT: CellSpelling<string> = { write: (text) => text, read: (text) => text };

/** With either decimal mark, and none between thousands. */
export const AS_FIGURE: CellSpelling<number> = {
  write: (figure) => figure,
  read: (text) => (/^-?\d+([.,]\d+)?(e-\d+)?$/.test(text) ? Number(text.replace(',', '.')) : undefined),
};

// Peru and Uruguay spell September their own way.
const wordKey = (word: string): string => foldText(word.trim()).replace('setiembre', 'septiembre');

export function asOneOf<Value>(values: readonly Value[], write: (value: Value) => string): CellSpelling<Value> {
  const byWord = perLanguage(() => new Map(values.map((value) => [wordKey(write(value)), value])));
  return {
    write,
    read(text, languages) {
      const key = wordKey(text);
      return languages.map((each) => inLanguage(each, byWord).get(key)).find((value) => value !== undefined);
    },
  };
}

const whole = <Value>(values: (Value | undefined)[]): Value[] | undefined =>
  values.includes(undefined) ? undefined : (values as Value[]);

export const asListOf = <Value>({ write, read }: CellSpelling<Value>): CellSpelling<Value[]> => ({
  write: (values) => values.map((value) => write(value)).join(', '),
  read: (text, languages) => whole(text.split(/[,;]/).map((word) => read(word, languages))),
});

export const AS_YES_OR_NO = asOneOf([true, false], (value) => (value ? t('yes') : t('no')));

/** A small table within one cell. A part that holds a bar or a line break is quoted. */
export const asLines = (lines: string[][]): string =>
  Papa.unparse(lines, { delimiter: ' | ', newline: '\n', quotes: (part: string) => part.includes('|') });

export const linesIn = (text: string): string[][] =>
  Papa.parse<string[]>(text, { delimiter: ' | ', skipEmptyLines: 'greedy' }).data;

export type WrittenStep = Omit<ChecklistStep, 'id'>;

const STEP_KIND = asOneOf(STEP_KINDS, (kind) => t(CHOICE_NAMES[kind] as Message));
const STEP_NEED = asOneOf([true, false], (required) =>
  t(required ? coded('export.stepRequired', 'required') : coded('export.stepOptional', 'optional')),
);

function stepParts({ text, kind, required, min, max, unit }: WrittenStep): string[] {
  const limits = [min, max].map((limit) => asTypedNumber(limit ?? '', decimalMark())).join('..');
  const parts = [text, STEP_KIND.write(kind), STEP_NEED.write(required), limits, unit].map(String);
  const said = [true, kind !== 'tick', required, limits !== '..', !!unit];
  return parts.slice(0, said.lastIndexOf(true) + 1);
}

function stepIn(parts: string[], languages: readonly Language[]): WrittenStep | undefined {
  const [text, kind, need, limits = '..', unit] = parts.map((part) => part.trim());
  const [min, max] = limits.split('..').map((limit) => (limit ? AS_FIGURE.read(limit, languages) : null));
  const step = {
    text,
    kind: kind ? STEP_KIND.read(kind, languages) : 'tick',
    required: need ? STEP_NEED.read(need, languages) : false,
    min,
    max,
    unit: unit || null,
  };
  return whole(Object.values(step)) && (step as WrittenStep);
}

/** A line for each step: "Pressure | number | required | 1.5..3 | bar", or only the words of one to tick. */
export const AS_CHECKLIST: CellSpelling<WrittenStep[]> = {
  write: (steps) => asLines(steps.map(stepParts)),
  read: (text, languages) => whole(linesIn(text).map((parts) => stepIn(parts, languages))),
};
