import {
  editing,
  isWholePlan,
  postponing,
  PRIORITY_NAMES,
  stopping,
  t,
  TOGETHER_FORMS,
  type PlanEdit,
} from '@fmm/core';
import { useContractOptions } from '../../hooks/preventive/usePlanOptions';
import { useOrganisation } from '../../hooks/useRecords';
import { changedFields } from '../../utils/form-values';
import { optionsFrom } from '../../utils/lists';
import { CheckField, ChoiceField, DateField, NumberField, SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Text } from '../ui/Text';
import { PlanReach, type WorkSheetProps } from './PlanReach';

export function PostponeWorkSheet({ work, apply, onClose }: WorkSheetProps) {
  const { timeZone } = useOrganisation();
  const ofPlans = work.some(({ plan }) => plan);
  return (
    <FormSheet
      title={t('Postpone {count, number} selected', { count: work.length })}
      saveLabel={t('Postpone')}
      initial={{ to: null as string | null, reason: null as string | null }}
      schema={TOGETHER_FORMS.postpone}
      toPayload={(values) => ({ ...values, needsReason: ofPlans })}
      onSave={({ to, reason }) => apply(postponing(to ?? '', reason ?? '', timeZone))}
      onClose={onClose}
    >
      {ofPlans && (
        <Text tone="secondary">
          {t('A service can be postponed once. Compliance still counts from its original date.')}
        </Text>
      )}
      <DateField name="to" label={t('New date')} />
      {ofPlans && (
        <TextField
          name="reason"
          label={t('Reason')}
          suggestions={[t('Waiting for parts'), t('No access'), t('Short of staff')]}
        />
      )}
    </FormSheet>
  );
}

export function StopWorkSheet({ work, apply, onClose }: WorkSheetProps) {
  const allPlans = work.every(isWholePlan);
  const hasOthers = work.some(({ plan }) => !plan);
  const needsReason = (withPlans: boolean) => hasOthers || !withPlans;
  return (
    <FormSheet
      title={t('Stop {count, number} selected', { count: work.length })}
      saveLabel={t('Stop')}
      initial={{ withPlans: allPlans, reason: null as string | null }}
      schema={TOGETHER_FORMS.stop}
      toPayload={({ withPlans, reason }) => ({ needsReason: needsReason(withPlans), reason })}
      onSave={({ withPlans, reason }) => apply(stopping(reason ?? '', withPlans))}
      onClose={onClose}
    >
      {({ withPlans }) => (
        <>
          {work.some(({ plan }) => plan) && (
            <>
              <Text tone="secondary">
                {withPlans
                  ? t(
                      'The plans bring no more work until they are started again. An order that someone has begun stays open.',
                    )
                  : t('Each job is skipped, which counts against compliance. Its plan goes on.')}
              </Text>
              {!allPlans && <CheckField name="withPlans" label={t('Stop their plans instead')} />}
            </>
          )}
          {hasOthers && (
            <Text tone="secondary">{t("Orders that belong to no plan are cancelled, and can't be reopened.")}</Text>
          )}
          {needsReason(withPlans) && <TextField name="reason" label={t('Reason')} />}
        </>
      )}
    </FormSheet>
  );
}

const AS_IT_IS = {
  priority: '',
  contractId: null,
  estimatedMinutes: null,
  leadDays: null,
  workingDaysOnly: '',
  withPlans: false,
};

function editOf(values: typeof AS_IT_IS): PlanEdit {
  const { workingDaysOnly, withPlans: _, ...edit } = changedFields(AS_IT_IS, values);
  return { ...edit, ...(workingDaysOnly && { workingDaysOnly: workingDaysOnly === 'yes' }) } as PlanEdit;
}

export function EditWorkSheet({ work, apply, onClose }: WorkSheetProps) {
  const contracts = useContractOptions(null);
  const unchanged = { value: '', label: t('Leave as it is') };
  return (
    <FormSheet
      title={t('Edit {count, number} selected', { count: work.length })}
      initial={AS_IT_IS}
      schema={TOGETHER_FORMS.edit}
      toPayload={editOf}
      onSave={async (values) =>
        Object.keys(editOf(values)).length > 0
          ? apply(editing(editOf(values), values.withPlans))
          : { saved: false, reason: t('Fill in what should change.') }
      }
      onClose={onClose}
    >
      <Text tone="secondary">{t('What you leave empty stays as it is.')}</Text>
      <SelectField name="priority" label={t('Priority')} options={[unchanged, ...optionsFrom(PRIORITY_NAMES)]} />
      {contracts.length > 0 && <ChoiceField name="contractId" label={t('Contract')} options={contracts} clearable />}
      <PlanReach work={work} />
      {work.some(({ plan }) => plan) && (
        <>
          <Text variant="strong">{t('For the plans')}</Text>
          <NumberField name="estimatedMinutes" label={t('Estimated minutes')} kind="whole" />
          <NumberField name="leadDays" label={t('Days of notice')} kind="whole" />
          <SelectField
            name="workingDaysOnly"
            label={t('Falls due on')}
            options={[unchanged, { value: 'yes', label: t('Working days only') }, { value: 'no', label: t('Any day') }]}
          />
        </>
      )}
    </FormSheet>
  );
}
