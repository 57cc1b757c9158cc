import {
  isManager,
  mayReassign,
  movesFor,
  opsToRevive,
  type Intent,
  type OrderMove,
  type OrderStatus,
  type WorkOrder,
} from '@fmm/core';
import { useState } from 'react';
import { useFeedback, type TextQuestion } from '../../context/FeedbackContext';
import type { Action } from '../../types/look';
import { present } from '../../utils/lists';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';

const PAUSE: TextQuestion = {
  title: 'Pause this job',
  label: 'Reason',
  suggestions: ['Waiting for parts', 'No access', 'Waiting for a contractor', 'End of shift'],
  confirm: 'Pause job',
};

const reopenQuestion = ({ targetId, planId }: WorkOrder): TextQuestion => ({
  title: 'Reopen this order?',
  message: present([
    'It goes back to In progress.',
    targetId && 'Its maintenance record is voided.',
    planId && 'Its plan goes back to the date that it had before.',
  ]).join(' '),
  label: 'Reason (optional)',
  optional: true,
  confirm: 'Reopen order',
});

function cancelQuestion({ type }: WorkOrder): TextQuestion {
  const question = { title: 'Cancel this order?', confirm: 'Yes, cancel it', danger: true };
  return type === 'preventive'
    ? { ...question, message: 'This skips the service, which counts against compliance.', label: 'Reason' }
    : { ...question, message: "A cancelled order can't be reopened.", label: 'Reason (optional)', optional: true };
}

/** The buttons that this person's role and the order's status allow, and the sheet that one has opened. */
export function useOrderActions(order: WorkOrder) {
  const db = useRecords();
  const { actor } = db;
  const { perform } = useChanges();
  const { ask } = useFeedback();
  const [sheet, setSheet] = useState<'assign' | 'finish'>();
  const { id, status: from } = order;

  const move = (to: OrderStatus, done: string, reason?: string) =>
    perform(done, ['workOrder status', id, { from, to, reason }]);
  const start = () =>
    perform(
      'Job started',
      ...opsToRevive(db, order),
      ...(from === 'open' ? [['workOrder reassign', id, { assigneeId: actor.id }] satisfies Intent] : []),
      ['workOrder status', id, { from: 'assigned', to: 'in_progress' }],
    );
  const askThenMove = async (question: TextQuestion, to: OrderStatus, done: string) => {
    const reason = await ask(question);
    if (reason !== null) await move(to, done, reason);
  };
  const assign = (assigneeId: string) =>
    perform(
      'Order assigned',
      ...(assigneeId === actor.id ? opsToRevive(db, order) : []),
      from === 'open'
        ? ['workOrder status', id, { from, to: 'assigned', assigneeId }]
        : ['workOrder reassign', id, { assigneeId }],
    );
  const handOver: Action = isManager(actor)
    ? { label: order.assigneeId ? 'Reassign' : 'Assign', icon: 'person-add', onPress: () => setSheet('assign') }
    : { label: 'Take', icon: 'hand-right', onPress: () => assign(actor.id) };

  const buttons: Record<OrderMove, Action> = {
    assign: { ...handOver, kind: 'primary' },
    start: { label: 'Start', icon: 'play', kind: 'primary', onPress: start },
    pause: { label: 'Pause', icon: 'pause', onPress: () => askThenMove(PAUSE, 'waiting', 'Job paused') },
    resume: { label: 'Resume', icon: 'play', kind: 'primary', onPress: () => move('in_progress', 'Job resumed') },
    finish: {
      label: 'Finish',
      icon: 'checkmark',
      kind: from === 'waiting' ? 'secondary' : 'primary',
      onPress: () => setSheet('finish'),
    },
    cancel: {
      label: 'Cancel order',
      kind: 'danger',
      onPress: () => askThenMove(cancelQuestion(order), 'cancelled', 'Cancelled'),
    },
    reopen: {
      label: 'Reopen',
      icon: 'refresh',
      onPress: () => askThenMove(reopenQuestion(order), 'in_progress', 'Order reopened'),
    },
  };
  const moves = movesFor(actor, order);
  const allowed = (...some: OrderMove[]) => some.filter((each) => moves.includes(each)).map((each) => buttons[each]);
  // Whoever may take an order can start it with the same tap.
  const takesToStart = !isManager(actor) && moves.includes('assign');
  return {
    /** Doing the work. The next step comes last, under the thumb. */
    steps: takesToStart
      ? [handOver, buttons.start]
      : from === 'waiting'
        ? allowed('finish', 'resume')
        : allowed('start', 'pause', 'finish'),
    /** Deciding who does it, and whether. */
    actions: takesToStart
      ? []
      : present([...allowed('assign'), mayReassign(actor, order) && handOver, ...allowed('reopen', 'cancel')]),
    sheet,
    closeSheet: () => setSheet(undefined),
    assign,
  };
}
