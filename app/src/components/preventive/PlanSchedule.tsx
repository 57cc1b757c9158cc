import { coded, plansOn, t, type PreventivePlan } from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { Button, ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { NextDates } from './NextDates';
import { PauseSheet } from './PlanSheets';

/** A plan's dates, its pauses and the plans that it is nested with. */
export function PlanSchedule({ plan }: { plan: PreventivePlan }) {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const format = useFormat();
  const { perform } = useChanges();
  const { confirm } = useFeedback();
  const mayEdit = useRoleMay()('preventivePlan update');
  const [pausing, setPausing] = useState(false);
  const { id, active } = plan;
  const related = plansOn(db, plan.targetId).filter(
    (other) => plan.coversPlanIds.includes(other.id) || other.coversPlanIds.includes(id),
  );
  const message = t(
    'It opens no more orders, and one that nobody has begun is withdrawn. It keeps its history, with any dates that it has missed, and you can start it again later.',
  );
  const stop = async () =>
    (await confirm({ title: t('Stop this plan?'), message, confirm: t(coded('plan.stop', 'Stop')), danger: true })) &&
    perform(t(coded('dueState.stopped', 'Stopped')), ['preventivePlan update', id, { active: false }]);
  return (
    <Section title={t('Schedule')} icon="calendar" tone="green">
      <NextDates plan={plan} />
      {plan.pauses
        .filter(({ resumesOn }) => resumesOn > today)
        .map(({ from, resumesOn }) => (
          <InfoRow
            key={from + resumesOn}
            icon="pause-circle-outline"
            label={t('Paused from {date}', { date: format.date(from) ?? '' })}
            value={t('Resumes {date}', { date: format.date(resumesOn) ?? '' })}
            trailing={
              mayEdit && (
                <Button
                  kind="quiet"
                  label={from > today ? t('Remove') : t('Resume now')}
                  onPress={() => perform(t('Pause ended'), ['preventivePlan resume', id, { from }])}
                />
              )
            }
          />
        ))}
      {related.map((other) => (
        <InfoRow
          key={other.id}
          icon="layers-outline"
          label={other.coversPlanIds.includes(id) ? t('Covered by') : t(coded('plan.covers', 'Covers'))}
          value={other.title}
          onPress={() => nav.push('Plan', { id: other.id })}
        />
      ))}
      <ButtonRow
        actions={[
          mayEdit &&
            active && { label: t(coded('work.pause', 'Pause')), icon: 'pause', onPress: () => setPausing(true) },
          mayEdit && active && { label: t('Stop plan'), icon: 'stop', onPress: stop },
        ]}
      />
      {pausing && <PauseSheet planIds={[id]} onClose={() => setPausing(false)} />}
    </Section>
  );
}
