import {
  commands,
  intervalProblem,
  isMeterUnread,
  machineOf,
  meterText,
  meterUnit,
  meterOf,
  originalDueDate,
  phrase,
  planWith,
  problemWith,
  t,
  workCalendarOf,
  type PreventivePlan,
  type TypedPlan,
} from '@fmm/core';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { CheckField, DateField, NumberField } from '../form/fields';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { NextDates } from './NextDates';

const KM_FIELDS = { last: 'lastDoneKm', next: 'nextDueKm' };
const HOURS_FIELDS = { last: 'lastDoneHours', next: 'nextDueHours' };

export const changesDueMark = ({ nextDueAt, nextDueKm, nextDueHours }: TypedPlan): boolean =>
  [nextDueAt, nextDueKm, nextDueHours].some((mark) => mark !== undefined);

/** The plan form's first date and reading, with the dates that `typed` would bring. */
export function StartSection({ plan, typed, editing }: { plan: PreventivePlan; typed: TypedPlan; editing: boolean }) {
  const { timeZone } = useOrganisation();
  const today = useToday();
  const db = useRecords();
  const machine = machineOf(db, plan);
  // The preview needs no title, but can't reckon with a number that is half typed.
  const sound = !problemWith(commands['preventivePlan update'].payload, {
    ...typed,
    title: undefined,
    checklist: undefined,
  });
  const draft = sound
    ? planWith(plan, { ...typed, title: '', checklist: [] }, { today, timeZone, machine, calendar: workCalendarOf(db) })
    : undefined;
  const problem = draft ? intervalProblem(draft, plan.targetType) : phrase('Check the numbers and dates');
  const { intervalKm = plan.intervalKm, intervalHours = plan.intervalHours } = typed;
  const meterFields = intervalKm ? KM_FIELDS : intervalHours && HOURS_FIELDS;
  const now = isMeterUnread(machine)
    ? t('The meter has never been read.')
    : t('The meter shows {meter} now.', { meter: meterText(plan.targetType, meterOf(machine)) });
  const unit = meterUnit(plan.targetType);
  return (
    <Section title={t('When it is due')} icon="calendar" tone="violet">
      {!editing && <DateField name="lastDoneAt" label={t('Last done')} hint={t('If you know.')} />}
      <DateField
        name="nextDueAt"
        label={t('Next due date')}
        hint={t('Left empty, it is one interval after it was last done, or after today.')}
      />
      {!!meterFields && !editing && (
        <NumberField
          name={meterFields.last}
          label={t('Reading when last done ({unit})', { unit })}
          hint={
            isMeterUnread(machine)
              ? t("Left empty, it counts from the meter's first reading.")
              : t('{now} Left empty, it counts from there.', { now })
          }
        />
      )}
      {!!meterFields && (
        <NumberField
          name={meterFields.next}
          label={t('Next due reading ({unit})', { unit })}
          hint={editing ? now : t('Left empty, it is one interval further on.')}
        />
      )}
      {editing && changesDueMark(typed) && (originalDueDate(plan) ?? today) < today && (
        <>
          <Text tone="secondary">
            {t('This plan is overdue. Dates that have gone by will stay in compliance as missed.')}
          </Text>
          <CheckField name="dateWasWrong" label={t('It was a mistake, and nothing was missed')} />
        </>
      )}
      {draft && !problem && <NextDates plan={draft} />}
      {problem && <Text tone="secondary">{t('{problem} to see the next dates.', { problem })}</Text>}
    </Section>
  );
}
