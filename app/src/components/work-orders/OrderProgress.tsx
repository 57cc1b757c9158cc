import {
  asStopwatch,
  coded,
  dueText,
  isUnfinished,
  occurrenceOfOrder,
  orderSteps,
  planStandings,
  reasonOf,
  t,
  userName,
  workedMs,
  type StatusChange,
  type WorkOrder,
} from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useNow } from '../../hooks/work-orders/useNow';
import { radius, space, usePalette } from '../../theme';
import { dotted } from '../../utils/lists';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { STATUS_LOOKS } from './order-look';

const Stopwatch = ({ steps }: { steps: readonly StatusChange[] }) => asStopwatch(workedMs(steps, useNow(1000)));

/** Where a plan stands after this order, until a later one has moved it on again. */
function NextService({ order }: { order: WorkOrder }) {
  const db = useRecords();
  const today = useToday();
  const plan = db.get('preventivePlan', order.planId);
  const line = plan?.active ? occurrenceOfOrder(db, order) : undefined;
  if (!plan || line?.occurrence !== plan.occurrence - 1) return null;
  return planStandings(db, [plan], today).map(({ id, due }) => (
    <Text key={id} variant="label" tone="onSolid">
      {dotted(t('Next service'), dueText(plan, due, today))}
    </Text>
  ));
}

/** Where the job stands once it has begun: a running timer, why it is paused, or that it is done. */
export function OrderProgress({ order }: { order: WorkOrder }) {
  const db = useRecords();
  const format = useFormat();
  const { tones } = usePalette();
  const { status } = order;
  if (status === 'open' || status === 'assigned') return null;

  const steps = orderSteps(db, order.id);
  const last = steps.filter((step) => step.from !== step.to).pop();
  const worked = asStopwatch(workedMs(steps, last?.at ?? order.updatedAt));
  const reason = last && reasonOf(last);
  const who = last && userName(db, last.userId);
  const { figure, caption } = {
    in_progress: { figure: <Stopwatch steps={steps} />, caption: t('Time worked') },
    waiting: { figure: t(coded('order.paused', 'Paused')), caption: dotted(reason, t('{worked} worked', { worked })) },
    done: {
      figure: t('Work done'),
      caption: dotted(format.date(order.doneAt), who, last && t('{worked} worked', { worked })),
    },
    cancelled: { figure: t('Order cancelled'), caption: dotted(format.date(order.closedAt), who, reason) },
  }[status];
  const { icon, tone } = STATUS_LOOKS[status];
  return (
    <Row gap="lg" style={{ backgroundColor: tones[tone].solid, borderRadius: radius.card, padding: space.lg }}>
      <Icon
        name={status === 'in_progress' ? 'stopwatch' : status === 'done' ? 'checkmark-circle' : icon}
        size={32}
        tone="onSolid"
      />
      <Stack grow gap="xs">
        <Text variant="figure" tone="onSolid" style={{ fontVariant: ['tabular-nums'] }}>
          {figure}
        </Text>
        {!!caption && <Text tone="onSolid">{caption}</Text>}
        {!isUnfinished(order) && <NextService order={order} />}
      </Stack>
    </Row>
  );
}
