import {
  commands,
  intervalProblem,
  METER_UNITS,
  meterText,
  meterValue,
  originalDueDate,
  planWith,
  problemWith,
  type PreventivePlan,
  type TypedPlan,
} from '@fmm/core';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { CheckField, DateField, NumberField } from '../form/fields';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { NextDates } from './NextDates';

export const changesDueMark = ({ nextDueAt, nextDueKm, nextDueHours }: TypedPlan): boolean =>
  [nextDueAt, nextDueKm, nextDueHours].some((mark) => mark !== undefined);

/** The plan form's first date and reading, with the dates that `typed` would bring. */
export function StartSection({ plan, typed, editing }: { plan: PreventivePlan; typed: TypedPlan; editing: boolean }) {
  const { timeZone } = useOrganisation();
  const today = useToday();
  const reading = meterValue(useRecords(), plan);
  const meter = reading ?? 0;
  // The preview needs no title, but can't reckon with a number that is half typed.
  const sound = !problemWith(commands['preventivePlan update'].payload, {
    ...typed,
    title: undefined,
    checklist: undefined,
  });
  const draft = sound ? planWith(plan, { ...typed, title: '', checklist: [] }, { today, timeZone, meter }) : undefined;
  const problem = draft ? intervalProblem(draft, plan.targetType) : 'Check the numbers and dates';
  const { intervalKm = plan.intervalKm, intervalHours = plan.intervalHours } = typed;
  const meterName = intervalKm ? 'Km' : intervalHours && 'Hours';
  const now =
    reading === null
      ? 'The meter has never been read, so it stands at zero.'
      : `The meter shows ${meterText(plan.targetType, meter)} now.`;
  const unit = METER_UNITS[plan.targetType];
  return (
    <Section title="When it is due" icon="calendar" tone="violet">
      {!editing && <DateField name="lastDoneAt" label="Last done" hint="If you know." />}
      <DateField
        name="nextDueAt"
        label="Next due date"
        hint="Left empty, it is one interval after it was last done, or after today."
      />
      {!!meterName && !editing && (
        <NumberField
          name={`lastDone${meterName}`}
          label={`Reading when last done (${unit})`}
          hint={`${now} Left empty, it counts from there.`}
        />
      )}
      {!!meterName && (
        <NumberField
          name={`nextDue${meterName}`}
          label={`Next due reading (${unit})`}
          hint={editing ? now : 'Left empty, it is one interval further on.'}
        />
      )}
      {editing && changesDueMark(typed) && (originalDueDate(plan) ?? today) < today && (
        <>
          <Text tone="secondary">This plan is overdue. Dates that have gone by will stay in compliance as missed.</Text>
          <CheckField name="dateWasWrong" label="It was a mistake, and nothing was missed" />
        </>
      )}
      {draft && !problem ? <NextDates plan={draft} /> : <Text tone="secondary">{problem} to see the next dates.</Text>}
    </Section>
  );
}
