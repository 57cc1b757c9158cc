import { reject } from '../commands/refusal';
import * as field from '../values/fields';
import { derivedId, ID_PATTERN } from '../values/ids';
import type { ChecklistAnswer } from './model';
import type { ChecklistStep } from './steps';

/** True for a tick, "pass" or "fail", a number, a text, or the id of a photo on the order. */
export type AnswerValue = boolean | number | string;

export const textAnswer = field.text('Answer', 2000);
export const numberAnswer = field.decimal('Answer', -1e12, 1e12);

export type Verdict = Pick<ChecklistAnswer, 'value' | 'measured' | 'failed'>;

/** A step has one answer in an order, whoever gives it on whichever device. */
export const answerId = (orderId: string, stepId: string): string => derivedId('answer', orderId, stepId);

export const isOutsideLimits = ({ min, max }: ChecklistStep, value: number): boolean =>
  value < (min ?? -Infinity) || value > (max ?? Infinity);

/** Turns down a value of the wrong kind for its step. */
export function judge(step: ChecklistStep, given: AnswerValue): Verdict {
  const plain = (value: string): Verdict => ({ value, measured: null, failed: false });
  const needs = (what: string): never => reject(`"${step.text}" needs ${what}`);
  switch (step.kind) {
    case 'tick':
      return given === true ? plain('done') : needs('a tick');
    case 'passFail':
      return given === 'pass' || given === 'fail'
        ? { ...plain(given), failed: given === 'fail' }
        : needs('pass or fail');
    case 'number':
      return typeof given === 'number'
        ? { value: null, measured: given, failed: isOutsideLimits(step, given) }
        : needs('a number');
    case 'text':
      return typeof given === 'string' && given.trim() ? plain(given.trim()) : needs('some text');
    case 'photo':
      return typeof given === 'string' && ID_PATTERN.test(given) ? plain(given) : needs('a photo');
  }
}

const withUnit = (amount: number | null, unit: string | null): string => (unit ? `${amount} ${unit}` : `${amount}`);

export function answerText({
  kind,
  value,
  measured,
  unit,
}: Pick<ChecklistAnswer, 'kind' | 'value' | 'measured' | 'unit'>): string {
  if (kind === 'number') return withUnit(measured, unit);
  if (kind === 'text') return value ?? '';
  if (kind === 'passFail') return value === 'fail' ? 'Fail' : 'Pass';
  return kind === 'photo' ? 'Photo taken' : 'Done';
}

/** "Allowed: 2 to 4 bar", or null for a step without limits. */
export function limitsText({ min, max, unit }: ChecklistStep): string | null {
  if (min !== null && max !== null) return `Allowed: ${min} to ${withUnit(max, unit)}`;
  if (min !== null) return `Allowed: at least ${withUnit(min, unit)}`;
  return max === null ? null : `Allowed: at most ${withUnit(max, unit)}`;
}
