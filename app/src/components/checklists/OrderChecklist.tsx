import { checklistOf, mayCarryOut, orderLabel, t, type WorkOrder } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { Section } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { RecordRow } from '../ui/RecordRow';
import { Text } from '../ui/Text';
import { StepRow } from './StepRow';

/** On a corrective order that a failed step opened: the way back to that service. */
function FoundDuring({ order }: { order: WorkOrder }) {
  const nav = useNav();
  const db = useRecords();
  const [answer] = db.find('checklistAnswer', 'correctiveOrderId', order.id);
  const service = db.get('workOrder', answer?.workOrderId);
  if (!service) return null;
  return (
    <RecordRow
      icon="list"
      tone="violet"
      title={t('Found during a service')}
      subtitle={orderLabel(service)}
      onPress={() => nav.push('WorkOrder', { id: service.id })}
    />
  );
}

export function OrderChecklist({ order }: { order: WorkOrder }) {
  const db = useRecords();
  if (!order.planId) return <FoundDuring order={order} />;
  const lines = checklistOf(db, order);
  if (lines.length === 0) return null;
  const { status } = order;
  const editable = (status === 'in_progress' || status === 'waiting') && mayCarryOut(db.actor, order);
  const answered = lines.filter(({ answer }) => answer).length;
  const failed = lines.filter(({ answer }) => answer?.failed).length;
  return (
    <Section title={t('Checklist')} icon="list" tone="violet">
      <Text variant="label" tone="secondary" aria-live="polite">
        {dotted(
          t('{answered} of {count} answered', { answered, count: lines.length }),
          failed > 0 && t('{failed, plural, other {# failed}}', { failed }),
          (status === 'open' || status === 'assigned') && t('Opens when the job starts'),
        )}
      </Text>
      <ProgressBar
        label={t('Steps answered')}
        fraction={answered / lines.length}
        tone={failed > 0 ? 'amber' : 'green'}
      />
      {lines.map((line) => (
        <StepRow key={line.step.id} {...line} order={order} editable={editable} />
      ))}
    </Section>
  );
}
