import {
  addIntervals,
  canTakeTemplate,
  coded,
  commands,
  daysBetween,
  field,
  hasDateInterval,
  likePlanOn,
  intervalText,
  isCalendarDate,
  scheduleSentence,
  starterNamed,
  startersBeside,
  t,
  templatesByTitle,
  type CalendarDate,
  type Intent,
  type PlanTarget,
  type Routine,
} from '@fmm/core';
import { useState } from 'react';
import { CheckField, ChoiceField, DateField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { FirstDates } from '../../components/preventive/FirstDates';
import { NoMachines } from '../../components/preventive/NoMachines';
import { TEMPLATE_ICON } from '../../components/preventive/plan-look';
import { ResponsibleFields } from '../../components/preventive/ResponsibleFields';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useMachineOptions } from '../../hooks/preventive/usePlanOptions';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { handedOff } from '../../utils/hand-off';
import { newId } from '../../utils/new-id';

interface Values {
  /** A template's id, or a starter's name. */
  template: string | null;
  targetIds: string[];
  firstDueAt: CalendarDate | null;
  spread: boolean;
  adopt: boolean;
  assigneeId: string | null;
  contractId: string | null;
}

const SCHEMA = field
  .shape({ template: field.text('Template').required(coded('template.missing', 'Choose a template')) })
  .concat(commands['planTemplate apply'].payload);

const TITLES_NAMED = 3;

const kindFor = (routine: Routine | undefined): PlanTarget | undefined =>
  routine?.intervalKm ? 'vehicle' : routine?.intervalHours ? 'equipment' : undefined;

function MachinesField({ kind }: { kind: PlanTarget | undefined }) {
  const options = useMachineOptions(kind);
  if (options.length === 0) return <NoMachines kind={kind} />;
  const hint = t('Search by name or unit, and select all that match.');
  return <ChoiceField name="targetIds" label={t('Machines')} hint={hint} options={options} many clearable />;
}

export function ApplyTemplateScreen({ route }: ScreenProps<'ApplyTemplate'>) {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const { save } = useChanges();
  const [starterId] = useState(newId);
  const [appliedId, setAppliedId] = useState<string>();
  const [initial] = useState<Values>({
    template: route.params?.template ?? null,
    targetIds: [...handedOff(route.params?.selection)],
    firstDueAt: today,
    spread: false,
    adopt: true,
    assigneeId: null,
    contractId: null,
  });
  const own = templatesByTitle(db);
  const templates = [
    ...own.map((each) => ({ value: each.id, label: each.title, detail: intervalText(each) })),
    ...startersBeside(own).map((each) => ({
      value: each.id,
      label: each.title,
      detail: t('Starter · {interval}', { interval: intervalText(each) }),
    })),
  ];

  /** What the form's values come to: the routine, the machines that will get it, and how their dates are spread. */
  const outcomeOf = ({ template, targetIds, firstDueAt, spread, adopt, assigneeId, contractId }: Values) => {
    const starter = starterNamed(template);
    const routine = starter ?? db.get('planTemplate', template);
    const templateId = starter ? starterId : (template ?? '');
    const kind = kindFor(routine);
    const chosen = targetIds.filter((id) => {
      const machine = kind ? db.get(kind, id) : (db.get('equipment', id) ?? db.get('vehicle', id));
      return machine && canTakeTemplate(db, templateId, machine);
    });
    const first = routine && hasDateInterval(routine) && firstDueAt && isCalendarDate(firstDueAt) ? firstDueAt : null;
    const spreadDays = routine && first && spread ? daysBetween(first, addIntervals(routine, first)) : null;
    const alike = new Map(
      chosen.flatMap((id) => (routine && likePlanOn(db, routine, id)) ?? []).map((plan) => [plan.targetId, plan.title]),
    );
    return {
      alike: alike.size,
      alikeTitles: [...new Set(alike.values())].slice(0, TITLES_NAMED).join(', '),
      fresh: adopt ? chosen.filter((id) => !alike.has(id)) : chosen,
      starter,
      routine,
      templateId,
      payload: { targetIds: chosen, firstDueAt: first, spreadDays, assigneeId, contractId, adopt },
    };
  };

  const apply = async (values: Values) => {
    const { starter, templateId, payload } = outcomeOf(values);
    const intents = (['equipment', 'vehicle'] as const).flatMap((targetType): Intent[] => {
      const targetIds = payload.targetIds.filter((id) => db.get(targetType, id));
      return targetIds.length > 0 ? [['planTemplate apply', templateId, { ...payload, targetType, targetIds }]] : [];
    });
    if (starter) intents.unshift(['planTemplate create', templateId, { ...starter, starterName: values.template }]);
    setAppliedId(templateId);
    return save(...intents);
  };

  return (
    <FormFrame
      title={t('Apply a template')}
      subtitle={t('Each machine gets a plan of its own')}
      saveLabel={t('Create plans')}
      initial={initial}
      schema={SCHEMA}
      toPayload={(values) => ({ template: outcomeOf(values).routine && values.template, ...outcomeOf(values).payload })}
      onSave={apply}
      onSaved={initial.targetIds.length === 1 ? undefined : () => nav.replace('Plans', { template: appliedId })}
    >
      {(values) => {
        const { routine, payload, alike, alikeTitles, fresh } = outcomeOf(values);
        const { firstDueAt, spreadDays } = payload;
        const count = payload.targetIds.length;
        const leftOut = values.targetIds.length - count;
        const unread = routine?.intervalHours
          ? payload.targetIds.filter((id) => db.get('equipment', id)?.hours === null).length
          : 0;
        return (
          <>
            <Section title={t('What and where')} icon={TEMPLATE_ICON} tone="green">
              <ChoiceField name="template" label={t('Template')} options={templates} />
              {routine && <Text tone="secondary">{scheduleSentence(routine)}</Text>}
              <MachinesField kind={kindFor(routine)} />
              {leftOut > 0 && (
                <Callout tone="amber">
                  {t(
                    'Left out: {count, plural, one {# machine} other {# machines}} with this plan already, disposed of, or with another kind of meter.',
                    { count: leftOut },
                  )}
                </Callout>
              )}
              {alike > 0 && (
                <CheckField
                  name="adopt"
                  label={t(
                    'Adopt {count, plural, one {# existing plan} other {# existing plans}} of the same interval',
                    { count: alike },
                  )}
                  hint={
                    values.adopt
                      ? t(
                          "Such as: {titles}. They keep their titles, dates and history, and take this template's steps.",
                          { titles: alikeTitles },
                        )
                      : t('Those machines will have both plans.')
                  }
                />
              )}
              {unread > 0 && (
                <Callout>
                  {t(
                    'No hour reading yet on {count, plural, one {# machine} other {# machines}}, so the hours will count from the first one.',
                    { count: unread },
                  )}
                </Callout>
              )}
            </Section>
            {(!routine || hasDateInterval(routine)) && (count === 0 || fresh.length > 0) && (
              <Section title={t('First dates')} icon="calendar" tone="violet">
                <DateField
                  name="firstDueAt"
                  label={t('First due date')}
                  hint={t('Left empty, it is one interval from today.')}
                />
                {!!values.firstDueAt && (
                  <CheckField
                    name="spread"
                    label={t('Spread the first dates')}
                    hint={t("Over the working days of one interval, with each unit's machines together.")}
                  />
                )}
                {routine && !!firstDueAt && (
                  <FirstDates routine={routine} targetIds={fresh} first={firstDueAt} spreadDays={spreadDays} />
                )}
              </Section>
            )}
            <Section title={t('Who does it')} icon="person" tone="amber">
              <ResponsibleFields />
            </Section>
          </>
        );
      }}
    </FormFrame>
  );
}
