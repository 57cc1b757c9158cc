import { inLanguage, type Language } from '../../language/language';
import { t } from '../../language/translate';
import { foldText } from '../../values/text';
import { FIT, type FieldRule, type Vocabulary } from './field-rule';
import { VOCABULARIES, type SheetKind } from './vocabularies';

/** For each field, its heading in each of the product's languages. */
export type OwnHeadings = Record<string, string[]>;

const eachRule = <T>(vocabulary: Vocabulary, make: (rule: FieldRule, field: string) => T): Record<string, T> =>
  Object.fromEntries(Object.entries(vocabulary).map(([field, rule]) => [field, make(rule, field)]));

export const ownHeadingsOf = (kind: SheetKind, languages: readonly Language[]): OwnHeadings =>
  eachRule(VOCABULARIES[kind], ({ label }) => languages.map((each) => foldText(inLanguage(each, () => t(label)))));

/** Also takes the headings that the product writes itself, below any other name for a field. */
export const vocabularyOf = (kind: SheetKind, own: OwnHeadings = {}): Vocabulary =>
  eachRule(VOCABULARIES[kind], (rule, field) => ({
    ...rule,
    ownHeadings: own[field],
    fit: (heading) =>
      Math.max(rule.fit(heading), !rule.exportOnly && own[field]?.includes(foldText(heading)) ? FIT.like : FIT.denied),
  }));

/** A header with all of one language's headings is ours, and is read so, whatever its words mean in other languages. */
export function forHeader(vocabulary: Vocabulary, headings: readonly string[]): Vocabulary {
  const rules = Object.values(vocabulary);
  const written = new Set(headings.map(foldText));
  const isWhole = (at: number) =>
    rules.every(({ ownHeadings, seldom }) => seldom || written.has(ownHeadings?.[at] as string));
  const language = rules[0]?.ownHeadings?.findIndex((_, at) => isWhole(at)) ?? -1;
  if (language < 0) return vocabulary;
  return eachRule(vocabulary, (rule) => ({
    ...rule,
    ...(written.has(rule.ownHeadings?.[language] as string) && {
      holds: undefined,
      fit: (heading: string) => (foldText(heading) === rule.ownHeadings?.[language] ? FIT.named : FIT.none),
    }),
  }));
}
