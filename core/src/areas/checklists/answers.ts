import { reject } from '../../commands/refusal';
import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import * as field from '../../values/fields';
import { derivedId, ID_PATTERN } from '../../values/ids';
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
  const named = { step: step.text };
  switch (step.kind) {
    case 'tick':
      return given === true ? plain('done') : reject('checklist.needsTick', '"{step}" needs a tick', named);
    case 'passFail':
      return given === 'pass' || given === 'fail'
        ? { ...plain(given), failed: given === 'fail' }
        : reject('checklist.needsVerdict', '"{step}" needs pass or fail', named);
    case 'number':
      return typeof given === 'number'
        ? { value: null, measured: given, failed: isOutsideLimits(step, given) }
        : reject('checklist.needsNumber', '"{step}" needs a number', named);
    case 'text':
      return typeof given === 'string' && given.trim()
        ? plain(given.trim())
        : reject('checklist.needsText', '"{step}" needs some text', named);
    case 'photo':
      return typeof given === 'string' && ID_PATTERN.test(given)
        ? plain(given)
        : reject('checklist.needsPhoto', '"{step}" needs a photo', named);
  }
}

export function measurement(value: number, unit: string | null): Message {
  const amount = coded('checklist.amount', '{value, number, ::.#########}', { value });
  return unit ? coded('checklist.amountInUnit', '{amount} {unit}', { amount, unit }) : amount;
}

export function answerText({
  kind,
  value,
  measured,
  unit,
}: Pick<ChecklistAnswer, 'kind' | 'value' | 'measured' | 'unit'>): string {
  if (kind === 'number') return t(measurement(measured ?? 0, unit));
  if (kind === 'text') return value ?? '';
  if (kind === 'passFail') return t(value === 'fail' ? coded('answer.fail', 'Fail') : coded('answer.pass', 'Pass'));
  return kind === 'photo' ? t('Photo taken') : t(coded('answer.done', 'Done'));
}

/** "Allowed: 2 to 4 bar", or null for a step without limits. */
export function limitsOf({ min, max, unit }: ChecklistStep): Message | null {
  if (max === null)
    return min === null ? null : coded('checklist.atLeast', 'Allowed: at least {min}', { min: measurement(min, unit) });
  return min === null
    ? coded('checklist.atMost', 'Allowed: at most {max}', { max: measurement(max, unit) })
    : coded('checklist.between', 'Allowed: {min} to {max}', {
        min: measurement(min, null),
        max: measurement(max, unit),
      });
}

export function limitsText(step: ChecklistStep): string | null {
  const limits = limitsOf(step);
  return limits && t(limits);
}
