import {
  coded,
  COMPLIANCE_RESULT_NAMES,
  meterText,
  planHistory,
  reasonOf,
  t,
  userName,
  type Intent,
  type PlanOccurrence,
  type PreventivePlan,
} from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useLacks } from '../../hooks/history/usePast';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import type { Action } from '../../types/look';
import { dotted } from '../../utils/lists';
import { PastNotice } from '../history/PastNotice';
import { Section } from '../ui/Card';
import { Timeline, type TimelineEntry } from '../ui/Timeline';

function lookOf({ outcome, onTime }: PlanOccurrence): Pick<TimelineEntry, 'icon' | 'tone' | 'title'> {
  if (outcome === 'skipped')
    return { icon: 'play-skip-forward', tone: 'grey', title: t(COMPLIANCE_RESULT_NAMES.skipped) };
  if (outcome === 'missed') return { icon: 'close', tone: 'red', title: t(COMPLIANCE_RESULT_NAMES.missed) };
  const covered = outcome === 'covered';
  const icon = covered ? 'layers' : 'checkmark';
  return onTime
    ? { icon, tone: 'green', title: covered ? t('Covered on time') : t('Done on time') }
    : { icon, tone: 'amber', title: covered ? t('Covered late') : t('Done late') };
}

const visitText = (visit: PlanOccurrence | undefined): string =>
  visit ? t('With {plan}', { plan: visit.title }) : t('With another plan');

export function PlanHistory({ plan }: { plan: PreventivePlan }) {
  const nav = useNav();
  const db = useRecords();
  const partial = useLacks('services');
  const format = useFormat();
  const { confirm } = useFeedback();
  const { allows, perform } = useChanges();

  const actionOn = ({ orderId, recordId, occurrence }: PlanOccurrence): Action | false => {
    if (orderId) return { label: t('View order'), onPress: () => nav.navigate('WorkOrder', { id: orderId }) };
    if (!recordId || occurrence !== plan.occurrence - 1) return false;
    const intent: Intent = ['preventivePlan unrecord', plan.id, { recordId }];
    const message = t('The plan goes back to the date that it was due before.');
    const onPress = async () =>
      (await confirm({
        title: t('Void this record?'),
        message,
        confirm: t(coded('record.void', 'Void')),
        danger: true,
      })) && perform(t(coded('record.voided', 'Voided')), intent);
    return allows(intent) && { label: t('Void record'), onPress };
  };

  const entries = planHistory(db, plan).map((line): TimelineEntry => ({
    key: line.id,
    ...lookOf(line),
    detail: dotted(
      t('Due {date}', { date: format.date(line.dueOn) ?? '' }),
      line.reading !== null && t('Read {meter}', { meter: meterText(plan.targetType, line.reading) }),
      line.outcome === 'covered' && visitText(db.get('planOccurrence', line.settledWithId)),
      line.recordId && t('Recorded afterwards'),
      line.postponeReason && t('Postponed: {reason}', { reason: line.postponeReason }),
      reasonOf(line),
    ),
    byline:
      line.outcome === 'missed'
        ? t('It was not done')
        : dotted(userName(db, line.settledBy), format.date(line.settledAt)),
    pending: db.isPending('planOccurrence', line.id),
    action: actionOn(line),
  }));
  return (
    <Section title={t('History')} icon="time" tone="violet">
      <PastNotice gap="services" />
      <Timeline
        entries={entries}
        empty={
          partial ? '' : t('Nothing since the plan was set up. Each service shows here once it is done or skipped.')
        }
      />
    </Section>
  );
}
