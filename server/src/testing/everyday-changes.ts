import {
  addDays,
  countIdFor,
  currentOrderId,
  isLent,
  linesInTransit,
  loanReturn,
  opsToStart,
  type DeviceView,
  type Intent,
} from '@fmm/core';
import { newId } from './test-client';

interface Choice {
  view: DeviceView;
  units: string[];
  today: string;
  /** Text that the change carries, by which its effect is found on the server. */
  mark: string;
  /** Two random numbers, which pick the record and the rest. */
  a: number;
  b: number;
}

export const pick = <T>(from: readonly T[], by: number): T => from[by % from.length] as T;

type Change = (choice: Choice) => Intent[] | undefined;

const move =
  (lent: boolean): Change =>
  ({ view, units, today, mark, a, b }) => {
    const asset = pick(view.all('asset'), a);
    if (!asset) return undefined;
    const from = { fromUnitId: asset.unitId, afterMovementId: asset.lastMovementId };
    const to = { toUnitId: pick(units, b), reason: mark, returnBy: lent ? addDays(today, 9) : null };
    return [['asset move', asset.id, { ...from, ...to }]];
  };

/** What people do in a day, each as the ops that the app would save for it, if this person has anything to do it to. */
export const EVERYDAY_CHANGES = {
  create: ({ units, mark, a, b }) => [
    ['asset create', newId(), { tag: `T${a % 8}`, serial: mark, name: 'Chair', unitId: pick(units, b) }],
  ],
  edit: ({ view, mark, a }) => {
    const asset = pick(view.all('asset'), a);
    return asset && [['asset update', asset.id, { name: mark, location: mark }]];
  },
  move: move(false),
  lend: move(true),
  giveBack: ({ view, a }) => {
    const asset = pick(view.all('asset').filter(isLent), a);
    return asset && [loanReturn(asset)];
  },
  undo: ({ view, a }) => {
    const { id, lastMovementId: movementId } = pick(view.all('asset'), a) ?? {};
    return movementId ? [['asset reverse', id, { movementId }]] : undefined;
  },
  transfer: ({ view, units, a, b }) => {
    const fromUnitId = pick(view.all('asset'), a)?.unitId;
    const assetIds = view.find('asset', 'unitId', fromUnitId ?? '').map(({ id }) => id);
    const load = { fromUnitId, toUnitId: pick(units, b), reason: 'Refit', withReceipt: a % 3 > 0, assetIds };
    return [['transfer create', newId(), load]];
  },
  answer: ({ view, a, b }) => {
    const transfer = pick(view.find('transfer', 'status', 'in_transit'), a);
    if (!transfer) return undefined;
    const assetIds = linesInTransit(transfer).map(({ assetId }) => assetId);
    const verb = pick(['receive', 'receive', 'refuse', 'recall'] as const, b);
    return [[`transfer ${verb}`, transfer.id, { assetIds: assetIds.slice(a % 2) }]];
  },
  count: ({ view, units, mark, a, b }) => {
    const unitId = pick(units, b);
    const id = countIdFor(view, unitId);
    const codes = [mark, pick(view.all('asset'), a)?.qrValue ?? mark];
    return [
      ['stocktake create', id, { unitId, orJoin: true }],
      ['stocktake scan', id, { codes, unitId }],
    ];
  },
  closeCount: ({ view, a }) => {
    const count = pick(view.find('stocktake', 'status', 'open'), a);
    return count && [['stocktake close', count.id, {}]];
  },
  order: ({ view, mark, a }) => {
    const { id: targetId, unitId } = pick(view.all('asset'), a) ?? {};
    return targetId
      ? [['workOrder create', newId(), { title: mark, unitId, targetType: 'asset', targetId }]]
      : undefined;
  },
  comment: ({ view, mark, a }) => {
    const order = pick(view.all('workOrder'), a);
    return order && [['comment create', newId(), { workOrderId: order.id, text: mark }]];
  },
  status: ({ view, a, b }) => {
    const order = pick(view.all('workOrder'), a);
    if (!order) return undefined;
    const next = { open: 'assigned', assigned: 'in_progress', in_progress: 'waiting' } as const;
    const to = b % 4 === 0 ? 'cancelled' : (next[order.status as keyof typeof next] ?? 'in_progress');
    return [['workOrder status', order.id, { from: order.status, to, reason: 'No parts' }]];
  },
  service: ({ view, mark, a }) => {
    const plan = pick(view.all('preventivePlan'), a);
    if (!plan) return undefined;
    const workOrderId = currentOrderId(plan);
    const start = opsToStart(view, view.actor, plan);
    const from = start ? 'in_progress' : view.get('workOrder', workOrderId)?.status;
    return (
      from && [
        ...(start ?? []),
        ['comment create', newId(), { workOrderId, text: mark }],
        ['workOrder status', workOrderId, { from, to: 'done' }],
      ]
    );
  },
  skip: ({ view, a }) => {
    const plan = pick(view.all('preventivePlan'), a);
    return plan && [['preventivePlan skip', plan.id, { occurrence: plan.occurrence, reason: 'Closed' }]];
  },
} satisfies Record<string, Change>;
