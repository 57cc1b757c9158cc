import {
  coded,
  estimateText,
  intervalText,
  meterText,
  occurrenceOfOrder,
  t,
  type PreventivePlan,
  type WorkOrder,
} from '@fmm/core';
import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { PLAN_ICON } from './plan-look';
import { PostponeSheet } from './PlanSheets';

/** On a plan's order: where it comes from, how to do it, and a way to postpone it. */
export function OrderPlan({ order }: { order: WorkOrder }) {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const format = useFormat();
  const [postponing, setPostponing] = useState<PreventivePlan>();
  const plan = db.get('preventivePlan', order.planId);
  const line = occurrenceOfOrder(db, order);
  if (!plan || !line) return null;
  const open = line.outcome === 'open';
  const covered = plan.coversPlanIds.flatMap((id) => db.get('preventivePlan', id)?.title ?? []);
  const mayPostpone = open && !line.postponeReason && may('preventivePlan postpone');
  return (
    <Section
      title={t('Plan')}
      icon={PLAN_ICON}
      tone="green"
      action={mayPostpone && { label: t('Postpone'), icon: 'calendar-outline', onPress: () => setPostponing(plan) }}
    >
      <InfoRow
        icon="repeat-outline"
        label={intervalText(plan)}
        value={plan.title}
        onPress={() => nav.navigate('Plan', { id: plan.id })}
      />
      <InfoRow icon="reader-outline" label={t('Instructions')} value={plan.instructions} />
      <InfoRow
        icon="speedometer-outline"
        label={t(coded('work.dueReading', 'Due at'))}
        value={line.dueMeter === null || line.dueMeter < 0 ? null : meterText(plan.targetType, line.dueMeter)}
      />
      <InfoRow
        icon="calendar-outline"
        label={t(coded('plan.postponed', 'Postponed'))}
        value={
          line.postponeReason &&
          dotted(
            line.dueOn && t(coded('plan.postponedFrom', 'From {date}', { date: format.date(line.dueOn) ?? '' })),
            line.postponeReason,
          )
        }
      />
      <InfoRow
        icon="hourglass-outline"
        label={t('Estimated time')}
        value={plan.estimatedMinutes && estimateText(plan.estimatedMinutes)}
      />
      {open && <InfoRow icon="layers-outline" label={t('Also settles, if due')} value={covered.join(', ')} />}
      {postponing && <PostponeSheet plan={postponing} onClose={() => setPostponing(undefined)} />}
    </Section>
  );
}
