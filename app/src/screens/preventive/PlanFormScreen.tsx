import {
  BLANK_ROUTINE,
  blankPlan,
  commands,
  dateIn,
  intervalText,
  machineName,
  machineOf,
  plansOn,
  ROUTINE_FIELDS,
  t,
  withIntervalCheck,
  type OnMachine,
  type Payload,
  type TypedPlan,
} from '@fmm/core';
import { ChoiceField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { ChecklistEditor } from '../../components/preventive/ChecklistEditor';
import { NoMachines } from '../../components/preventive/NoMachines';
import { ResponsibleFields } from '../../components/preventive/ResponsibleFields';
import { IntervalSection, WorkSection } from '../../components/preventive/RoutineFields';
import { changesDueMark, StartSection } from '../../components/preventive/StartSection';
import { Section } from '../../components/ui/Card';
import { useMachineOptions } from '../../hooks/preventive/usePlanOptions';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { changedFields, formValues } from '../../utils/form-values';

const FIELDS = [
  ...ROUTINE_FIELDS,
  'targetId',
  'assigneeId',
  'contractId',
  'coversPlanIds',
  'lastDoneAt',
  'lastDoneKm',
  'lastDoneHours',
  'nextDueAt',
  'nextDueKm',
  'nextDueHours',
] as const;

type Values = TypedPlan & { targetId: string; dateWasWrong: boolean };

const SCHEMA = withIntervalCheck(commands['preventivePlan create'].payload);
const NO_HOURS = { intervalHours: null, lastDoneHours: null, nextDueHours: null };
const NO_KM = { intervalKm: null, lastDoneKm: null, nextDueKm: null };

function MachineField() {
  const options = useMachineOptions();
  if (options.length === 0) return <NoMachines />;
  return <ChoiceField name="targetId" label={t('Equipment or vehicle')} options={options} />;
}

export function PlanFormScreen({ route }: ScreenProps<'PlanForm'>) {
  const { id: editedId, targetId: givenTargetId } = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const { timeZone } = useOrganisation();
  const { save } = useChanges();
  const {
    id,
    record: plan,
    initial,
    missing,
  } = useRecordForm('preventivePlan', editedId, (stored) => {
    const dated = stored && { ...stored, lastDoneAt: stored.lastDoneAt && dateIn(stored.lastDoneAt, timeZone) };
    const values = formValues(FIELDS, dated ?? { ...BLANK_ROUTINE, targetId: givenTargetId, coversPlanIds: [] });
    // A reading that fell on a meter which has since been replaced is below zero on the new one, and can't be typed.
    const offMeter = Object.entries(values).filter(([, value]) => typeof value === 'number' && value < 0);
    return { ...values, ...Object.fromEntries(offMeter.map(([name]) => [name, null])), dateWasWrong: false } as Values;
  });
  if (missing) return <NotFound entity="preventivePlan" />;

  const targetOf = ({ targetId }: Values): OnMachine => ({
    targetType: db.get('vehicle', targetId) ? 'vehicle' : 'equipment',
    targetId,
  });
  const othersOn = (targetId: string) => (targetId ? plansOn(db, targetId).filter((other) => other.id !== id) : []);

  // Fields that have gone from the form, as the machine or an interval was changed, keep no value.
  const toPayload = (values: Values) => {
    const { dateWasWrong, ...fields } = values;
    const target = targetOf(values);
    const others = othersOn(values.targetId);
    return {
      ...fields,
      ...target,
      ...((target.targetType === 'vehicle' || values.intervalHours === null) && NO_HOURS),
      ...((target.targetType === 'equipment' || values.intervalKm === null) && NO_KM),
      coversPlanIds: values.coversPlanIds?.filter((small) => others.some((other) => other.id === small)),
    };
  };
  const typedIn = (values: Values): TypedPlan => {
    const { targetType, targetId, ...typed } = toPayload(values);
    return plan ? changedFields<TypedPlan>(initial, typed) : typed;
  };
  const edits = (values: Values) => {
    const typed = typedIn(values);
    return values.dateWasWrong && changesDueMark(typed) ? { ...typed, dateWasWrong: true } : typed;
  };
  const fixedMachine = initial.targetId ? machineOf(db, targetOf(initial)) : undefined;

  return (
    <FormFrame
      title={plan ? t('Edit plan') : t('New plan')}
      subtitle={fixedMachine && machineName(fixedMachine)}
      initial={initial}
      schema={SCHEMA}
      toPayload={toPayload}
      onSave={(values) =>
        plan
          ? save(['preventivePlan update', id, edits(values)])
          : save(['preventivePlan create', id, toPayload(values) as Payload<'preventivePlan create'>])
      }
      onSaved={plan ? undefined : () => nav.replace('Plan', { id })}
    >
      {(values) => {
        const target = targetOf(values);
        const others = othersOn(values.targetId);
        return (
          <>
            <Section title={t('What it is')} icon="create">
              {!fixedMachine && <MachineField />}
              <TextField name="title" label={t('Title')} hint={t('Each of its orders is called this.')} />
            </Section>
            <IntervalSection targetType={target.targetType} />
            <StartSection plan={plan ?? blankPlan(id, target)} typed={typedIn(values)} editing={!!plan} />
            <WorkSection>
              <ResponsibleFields unitId={machineOf(db, target)?.unitId} />
              {others.length > 0 && (
                <ChoiceField
                  name="coversPlanIds"
                  label={t('Covers these smaller plans')}
                  hint={t(
                    "When they fall due together, only this plan's order opens. It carries their steps, and finishing it settles them too.",
                  )}
                  options={others.map((other) => ({
                    value: other.id,
                    label: other.title,
                    detail: intervalText(other),
                  }))}
                  many
                  clearable
                />
              )}
            </WorkSection>
            <ChecklistEditor />
          </>
        );
      }}
    </FormFrame>
  );
}
