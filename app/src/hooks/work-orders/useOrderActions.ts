import {
  coded,
  isManager,
  mayReassign,
  movesFor,
  opsToRevive,
  t,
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

const pauseQuestion = (): TextQuestion => ({
  title: t('Pause this job'),
  label: t('Reason'),
  suggestions: [t('Waiting for parts'), t('No access'), t('Waiting for a contractor'), t('End of shift')],
  confirm: t('Pause job'),
});

const reopenQuestion = ({ targetId, planId }: WorkOrder): TextQuestion => ({
  title: t('Reopen this order?'),
  message: present([
    t('It goes back to In progress.'),
    targetId && t('Its maintenance record is voided.'),
    planId && t('Its plan goes back to the date that it had before.'),
  ]).join(' '),
  label: t('Reason (optional)'),
  optional: true,
  confirm: t('Reopen order'),
});

function cancelQuestion({ type }: WorkOrder): TextQuestion {
  const question = {
    title: t('Cancel this order?'),
    confirm: t(coded('order.confirmCancel', 'Yes, cancel it')),
    danger: true,
  };
  return type === 'preventive'
    ? { ...question, message: t('This skips the service, which counts against compliance.'), label: t('Reason') }
    : {
        ...question,
        message: t("A cancelled order can't be reopened."),
        label: t('Reason (optional)'),
        optional: true,
      };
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
      t('Job started'),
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
      t('Order assigned'),
      ...(assigneeId === actor.id ? opsToRevive(db, order) : []),
      from === 'open'
        ? ['workOrder status', id, { from, to: 'assigned', assigneeId }]
        : ['workOrder reassign', id, { assigneeId }],
    );
  const handOver: Action = isManager(actor)
    ? { label: order.assigneeId ? t('Reassign') : t('Assign'), icon: 'person-add', onPress: () => setSheet('assign') }
    : { label: t(coded('order.take', 'Take')), icon: 'hand-right', onPress: () => assign(actor.id) };

  const buttons: Record<OrderMove, Action> = {
    assign: { ...handOver, kind: 'primary' },
    start: { label: t(coded('work.start', 'Start')), icon: 'play', kind: 'primary', onPress: start },
    pause: {
      label: t(coded('work.pause', 'Pause')),
      icon: 'pause',
      onPress: () => askThenMove(pauseQuestion(), 'waiting', t('Job paused')),
    },
    resume: {
      label: t(coded('work.resume', 'Resume')),
      icon: 'play',
      kind: 'primary',
      onPress: () => move('in_progress', t('Job resumed')),
    },
    finish: {
      label: t(coded('order.finish', 'Finish')),
      icon: 'checkmark',
      kind: from === 'waiting' ? 'secondary' : 'primary',
      onPress: () => setSheet('finish'),
    },
    cancel: {
      label: t('Cancel order'),
      kind: 'danger',
      onPress: () => askThenMove(cancelQuestion(order), 'cancelled', t(coded('orderStatus.cancelled', 'Cancelled'))),
    },
    reopen: {
      label: t('Reopen'),
      icon: 'refresh',
      onPress: () => askThenMove(reopenQuestion(order), 'in_progress', t('Order reopened')),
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
