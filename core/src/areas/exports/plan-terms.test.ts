import fc from 'fast-check';
import { expect, test } from 'vitest';
import es from '../../../../languages/es.json';
import pt from '../../../../languages/pt-BR.json';
import { ENGLISH, inLanguage } from '../../language/language';
import { inEnglish } from '../../language/translate';
import { STEP_KINDS, withStepDefaults } from '../checklists/steps';
import { blankPlan } from '../preventive/plan-draft';
import { PRIORITIES } from '../work-orders/model';
import { changedTerms, PLAN_TERM_COLUMNS, readPlanTerms, termCells } from './plan-terms';

const LANGUAGES = [
  ENGLISH,
  { tag: 'pt-BR', locale: 'pt-BR', catalogue: pt },
  { tag: 'es', locale: 'es', catalogue: es },
];
const BLANK = blankPlan('', { targetType: 'equipment', targetId: '' });

const words = fc
  .string({ unit: fc.constantFrom(...'aé1 |"\n,;.'), minLength: 1 })
  .map((text) => text.trim())
  .filter(Boolean);
const limit = fc.option(fc.integer({ min: -1e6, max: 1e6 }).map((thousandths) => thousandths / 1000));
const terms = fc.record({
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  monthlyOn: fc.record({ week: fc.constantFrom(1, 2, 3, 4, -1), weekday: fc.nat(6) }),
  seasonMonths: fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], { minLength: 1 }),
  workingDaysOnly: fc.boolean(),
  active: fc.boolean(),
  schedule: fc.constantFrom('fixed', 'floating'),
  priority: fc.constantFrom(...PRIORITIES),
  leadDays: fc.nat(365),
  nextDueHours: fc.nat(1e6).map((tenths) => tenths / 10),
  instructions: words,
  checklist: fc.array(
    fc.record({
      text: words,
      kind: fc.constantFrom(...STEP_KINDS),
      required: fc.boolean(),
      min: limit,
      max: limit,
      unit: fc.option(words),
    }),
    { minLength: 1 },
  ),
});

test("a plan's terms are read as they were written, in any language", () => {
  const writers = fc.constantFrom(...LANGUAGES, { ...LANGUAGES[2], locale: 'es-PE' });
  fc.assert(
    fc.property(terms, writers, (given, language) => {
      const plan = { ...BLANK, ...given, checklist: withStepDefaults(given.checklist) };
      const written = inLanguage(language, () => termCells(plan));
      const cells = Object.fromEntries(
        Object.keys(PLAN_TERM_COLUMNS).map((field, at) => [field, `${written[at] ?? ''}`]),
      );
      const { typed, warnings } = readPlanTerms(cells, 'equipment', LANGUAGES);
      expect([typed, warnings, changedTerms(plan, typed)]).toEqual([given, [], {}]);
    }),
    { seed: 19, numRuns: 150 },
  );
});

test('an edited checklist keeps the ids of the steps that stay, and a cell that makes no sense is reported', () => {
  const plan = { ...BLANK, checklist: withStepDefaults([{ text: 'Oil' }, { text: 'Belt' }]) };
  const cells = { checklist: 'Fan\r\nBelt | photo', weekdays: 'Monday, Someday', nextDueKm: '5' };
  const { typed, warnings } = readPlanTerms(cells, 'equipment', LANGUAGES);
  expect(changedTerms(plan, typed)).toMatchObject({ checklist: [{ id: '3' }, { id: '2', kind: 'photo' }] });
  expect(warnings.map(inEnglish)).toEqual([
    '“Monday, Someday” under “Weekdays” is not something that this plan can take',
    '“5” under “Next due at km” is not something that this plan can take',
  ]);
});
