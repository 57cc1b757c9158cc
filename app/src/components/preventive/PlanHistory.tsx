import {
  meterText,
  OCCURRENCE_OUTCOME_NAMES,
  planHistory,
  userName,
  type Intent,
  type PlanOccurrence,
  type PreventivePlan,
} from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import type { Action } from '../../types/look';
import { dotted } from '../../utils/lists';
import { Section } from '../ui/Card';
import { Timeline, type TimelineEntry } from '../ui/Timeline';

function lookOf({ outcome, onTime }: PlanOccurrence): Pick<TimelineEntry, 'icon' | 'tone' | 'title'> {
  const name = OCCURRENCE_OUTCOME_NAMES[outcome];
  if (outcome === 'skipped') return { icon: 'play-skip-forward', tone: 'grey', title: name };
  if (outcome === 'missed') return { icon: 'close', tone: 'red', title: name };
  const icon = outcome === 'covered' ? 'layers' : 'checkmark';
  return onTime ? { icon, tone: 'green', title: `${name} on time` } : { icon, tone: 'amber', title: `${name} late` };
}

export function PlanHistory({ plan }: { plan: PreventivePlan }) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const { confirm } = useFeedback();
  const { allows, perform } = useChanges();

  const actionOn = ({ orderId, recordId, occurrence }: PlanOccurrence): Action | false => {
    if (orderId) return { label: 'View order', onPress: () => nav.navigate('WorkOrder', { id: orderId }) };
    if (!recordId || occurrence !== plan.occurrence - 1) return false;
    const intent: Intent = ['preventivePlan unrecord', plan.id, { recordId }];
    const message = 'The plan goes back to the date that it was due before.';
    const onPress = async () =>
      (await confirm({ title: 'Void this record?', message, confirm: 'Void', danger: true })) &&
      perform('Voided', intent);
    return allows(intent) && { label: 'Void record', onPress };
  };

  const entries = planHistory(db, plan).map((line): TimelineEntry => ({
    key: line.id,
    ...lookOf(line),
    detail: dotted(
      `Due ${format.date(line.dueOn)}`,
      line.reading !== null && `Read ${meterText(plan.targetType, line.reading)}`,
      line.outcome === 'covered' && `With ${db.get('planOccurrence', line.settledWithId)?.title ?? 'another plan'}`,
      line.recordId && 'Recorded afterwards',
      line.postponeReason && `Postponed: ${line.postponeReason}`,
      line.reason,
    ),
    byline:
      line.outcome === 'missed' ? 'It was not done' : dotted(userName(db, line.settledBy), format.date(line.settledAt)),
    pending: db.isPending('planOccurrence', line.id),
    action: actionOn(line),
  }));
  return (
    <Section title="History" icon="time" tone="violet">
      <Timeline
        entries={entries}
        empty="Nothing since the plan was set up. Each service shows here once it is done or skipped."
      />
    </Section>
  );
}
