import { byRoom, commands, machineCount, machineFacts, machineOf, t, unitName, type Payload } from '@fmm/core';
import { useState } from 'react';
import { DraftFiles } from '../../components/attachments/DraftFiles';
import { ChoiceField, DateField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { PageFrame } from '../../components/frames/PageFrame';
import { Section } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { VisitFields } from '../../components/visits/VisitFields';
import { useDraftFiles } from '../../hooks/attachments/useDraftFiles';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { handedOff } from '../../utils/hand-off';
import { dotted, present } from '../../utils/lists';
import { newId } from '../../utils/new-id';

export function VisitFormScreen({ route }: ScreenProps<'VisitForm'>) {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const draft = useDraftFiles();
  const [id] = useState(newId);
  const plans = present(handedOff(route.params?.plans).map((planId) => db.get('preventivePlan', planId)));
  const companies = [...new Set(present(plans.map(({ contractId }) => db.get('contract', contractId)?.supplierName)))];
  const [initial] = useState({
    planIds: plans.map((plan) => plan.id),
    company: companies.length === 1 ? companies[0] : null,
    certificate: null,
    notes: null,
    doneAt: today,
  });
  const title = t("Record a contractor's visit");
  if (plans.length === 0) {
    return (
      <PageFrame title={title}>
        <EmptyState
          icon="ribbon-outline"
          title={t('No machines chosen')}
          message={t('Select the jobs or plans that the company served, and choose Record visit.')}
          action={{ label: t('Agenda'), onPress: () => nav.replace('Agenda') }}
        />
      </PageFrame>
    );
  }
  const options = plans
    .map((plan) => ({ plan, machine: machineFacts(db, plan) }))
    .sort((a, b) => byRoom(a.machine, b.machine))
    .map(({ plan, machine }) => ({
      value: plan.id,
      label: machine.label,
      detail: dotted(plan.title, unitName(db, machineOf(db, plan)?.unitId ?? null), machine.room),
    }));
  return (
    <FormFrame
      title={title}
      saveLabel={t('Record visit')}
      initial={initial}
      schema={commands['visit create'].payload}
      holdsWork={draft.files.length > 0}
      onSave={(values) => draft.saveWith('visit', id, ['visit create', id, values as Payload<'visit create'>])}
      onSaved={() => nav.replace('Visit', { id })}
    >
      {({ planIds }) => (
        <>
          <Section title={machineCount(planIds.length)} icon="hardware-chip" tone="green">
            <ChoiceField
              name="planIds"
              label={t('Machines')}
              hint={t('Take off any that the company did not serve. They stay due.')}
              options={options}
              many
            />
            <DateField name="doneAt" label={t('Date done')} />
          </Section>
          <Section title={t('Company')} icon="business" tone="violet">
            <VisitFields companies={companies.length > 1 ? companies : undefined} />
          </Section>
          <DraftFiles draft={draft} title={t('Certificate')} />
        </>
      )}
    </FormFrame>
  );
}
