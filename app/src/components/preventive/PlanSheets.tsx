import {
  commands,
  dueMeterOf,
  longDate,
  machineOf,
  meterOf,
  meterText,
  meterUnit,
  restartDate,
  t,
  type Intent,
  type Payload,
  type PreventivePlan,
  type Saved,
} from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useJumpQuestion } from '../../hooks/meters/useJumpQuestion';
import { useChanges } from '../../hooks/useChanges';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formValues } from '../../utils/form-values';
import { DateField, NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Text } from '../ui/Text';

interface PlanSheetProps {
  plan: PreventivePlan;
  onClose: () => void;
}

export function PostponeSheet({ plan, onClose }: PlanSheetProps) {
  const { save } = useChanges();
  return (
    <FormSheet
      title={t('Postpone this service')}
      saveLabel={t('Postpone service')}
      initial={formValues(['occurrence', 'to', 'reason'], { occurrence: plan.occurrence })}
      schema={commands['preventivePlan postpone'].payload}
      onSave={(values) => save(['preventivePlan postpone', plan.id, values as Payload<'preventivePlan postpone'>])}
      onClose={onClose}
    >
      <Text tone="secondary">
        {t('A service can be postponed once. Compliance still counts from its original date.')}
      </Text>
      <DateField
        name="to"
        label={t('New date')}
        hint={plan.nextDueAt ? t('It is due on {date}.', { date: longDate(plan.nextDueAt) }) : undefined}
      />
      <TextField
        name="reason"
        label={t('Reason')}
        suggestions={[t('Waiting for parts'), t('No access'), t('Short of staff')]}
      />
    </FormSheet>
  );
}

export function RecordWorkSheet({ plan, onClose }: PlanSheetProps) {
  const { save } = useChanges();
  const { toast } = useFeedback();
  const askAboutJump = useJumpQuestion();
  const { currency } = useOrganisation();
  const meter = meterText(plan.targetType, meterOf(machineOf(useRecords(), plan)));
  const record = async (work: Payload<'preventivePlan record'>): Promise<Saved> => {
    const refusal = work.reading != null && (await askAboutJump(plan, work.reading, work.doneAt)).refusal;
    if (refusal) return { saved: false, reason: refusal };
    const result = await save(['preventivePlan record', plan.id, work]);
    if (result.saved) toast(t('Work recorded'));
    return result;
  };
  return (
    <FormSheet
      title={t('Record work already done')}
      saveLabel={t('Save record')}
      initial={formValues(['doneAt', 'reading', 'costCents', 'notes'], { doneAt: useToday() })}
      schema={commands['preventivePlan record'].payload}
      onSave={(values) => record(values as Payload<'preventivePlan record'>)}
      onClose={onClose}
    >
      <Text tone="secondary">
        {t(
          'For {title} done without an order, such as from a paper sheet. It moves the plan on, unless it is no newer than the last service.',
          { title: plan.title },
        )}
      </Text>
      <DateField name="doneAt" label={t('Date done')} />
      {dueMeterOf(plan) !== null && (
        <NumberField
          name="reading"
          label={t('Reading on that day ({unit})', { unit: meterUnit(plan.targetType) })}
          hint={t('Left empty, it is taken as {meter}.', { meter })}
        />
      )}
      <NumberField name="costCents" label={t('Cost ({currency})', { currency })} kind="money" />
      <TextField name="notes" label={t('Notes')} multiline />
    </FormSheet>
  );
}

export function RestartSheet({ plan, onClose }: PlanSheetProps) {
  const { save } = useChanges();
  return (
    <FormSheet
      title={t('Start the plan again')}
      saveLabel={t('Start plan')}
      initial={{ active: true, nextDueAt: restartDate(plan, useToday()) }}
      schema={commands['preventivePlan update'].payload}
      onSave={(values) => save(['preventivePlan update', plan.id, values])}
      onClose={onClose}
    >
      <Text tone="secondary">
        {t('Its old due date has gone by. Dates that passed while it was stopped won’t count against compliance.')}
      </Text>
      <DateField name="nextDueAt" label={t('Next due date')} />
    </FormSheet>
  );
}

interface PauseSheetProps {
  planIds: readonly string[];
  onClose: () => void;
  onPaused?: () => void;
}

export function PauseSheet({ planIds, onClose, onPaused }: PauseSheetProps) {
  const { save } = useChanges();
  const { toast } = useFeedback();
  const count = planIds.length;
  const pause = async (pause: Payload<'preventivePlan pause'>) => {
    const result = await save(...planIds.map((id): Intent => ['preventivePlan pause', id, pause]));
    if (result.saved) {
      toast(t('{count, plural, =1 {Paused this plan} other {Paused # plans}}', { count }));
      onPaused?.();
    }
    return result;
  };
  return (
    <FormSheet
      title={t('{count, plural, =1 {Pause this plan} other {Pause # plans}}', { count })}
      saveLabel={t('Save pause')}
      initial={formValues(['from', 'resumesOn'], { from: useToday() })}
      schema={commands['preventivePlan pause'].payload}
      onSave={(values) => pause(values as Payload<'preventivePlan pause'>)}
      onClose={onClose}
    >
      <Text tone="secondary">
        {t(
          'Work that would fall due in the pause moves to after it, and doesn’t count against compliance. Work that is overdue already stays overdue.',
        )}
      </Text>
      <DateField name="from" label={t('First day of the pause')} />
      <DateField name="resumesOn" label={t('Work resumes on')} />
    </FormSheet>
  );
}
