import { coded } from '../../language/message';
import * as field from '../../values/fields';

export const STEP_KINDS = ['tick', 'passFail', 'number', 'text', 'photo'] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export interface ChecklistStep {
  /** Unique within its checklist. */
  id: string;
  text: string;
  kind: StepKind;
  required: boolean;
  /** For a number: a value outside these limits fails the step. */
  min: number | null;
  max: number | null;
  unit: string | null;
}

const FURTHEST_LIMIT = 1e9;

export const stepSchema = field
  .shape({
    id: field.filledText('Step id', 64),
    text: field.filledText('Step', 300).required(),
    kind: field.choice('Kind of step', STEP_KINDS),
    required: field.flag('Required'),
    min: field.decimal('Lowest value', -FURTHEST_LIMIT, FURTHEST_LIMIT).nullable(),
    max: field.decimal('Highest value', -FURTHEST_LIMIT, FURTHEST_LIMIT).nullable(),
    unit: field.text('Measured in', 20).nullable(),
  })
  .test(
    'limits',
    coded('checklist.limitsCrossed', "A step's lowest value can't lie above its highest"),
    (step) => (step?.min ?? -Infinity) <= (step?.max ?? Infinity),
  )
  .required(coded('checklist.stepNotObject', 'Each step must be an object'));

export const checklistSchema = field
  .list('Checklist', stepSchema, 100)
  .test('ids', coded('checklist.stepIdTwice', 'Each step needs an id of its own'), (steps) => {
    const ids = (steps ?? []).map((step, at) => step?.id ?? String(at + 1));
    return new Set(ids).size === ids.length;
  });

export type TypedStep = Pick<ChecklistStep, 'text'> & Partial<ChecklistStep>;

export const withStepDefaults = (steps: readonly TypedStep[]): ChecklistStep[] =>
  steps.map(({ id, text, kind = 'tick', required = false, min = null, max = null, unit = null }, at) => ({
    id: id ?? String(at + 1),
    text: text.trim(),
    kind,
    required,
    min,
    max,
    unit,
  }));
