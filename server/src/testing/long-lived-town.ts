import { addDays, countIdFor, openOrderOf, type Intent, type Reader, type WorkOrder } from '@fmm/core';
import { openDueOrders } from '../preventive/jobs';
import { startStandIn } from '../stand-in/stand-in';
import { foundTestTown, newId, TestClient } from './test-client';

const CHECKLIST = [{ text: 'Oil level', kind: 'tick', required: true }];
const ROUTINES = [
  { intervalMonths: 1, schedule: 'fixed' },
  { intervalMonths: 24, schedule: 'floating' },
  { intervalMonths: 6, intervalHours: 500, schedule: 'floating' },
];

/** The ops that take an order from where it stands to done. */
export function finishing({ id, status, planId }: WorkOrder, assigneeId: string, more: object = {}): Intent[] {
  const steps = [
    status === 'open' && ['workOrder status', id, { from: 'open', to: 'assigned', assigneeId }],
    status !== 'in_progress' && ['workOrder status', id, { from: 'assigned', to: 'in_progress' }],
    planId && ['workOrder answer', id, { stepId: '1', value: true }],
    ['comment create', newId(), { workOrderId: id, text: 'Done' }],
    ['workOrder status', id, { from: 'in_progress', to: 'done', ...more }],
  ];
  return steps.filter(Boolean) as unknown as Intent[];
}

export function counting(db: Reader, unitId: string): Intent[] {
  const id = countIdFor(db, unitId);
  const codes = db.find('asset', 'unitId', unitId).map(({ tag }) => tag);
  return [
    ['stocktake create', id, { unitId, orJoin: true }],
    ['stocktake scan', id, { codes: [...codes, 'STRAY'] }],
  ];
}

/** A small town on a server whose clock the test moves on: three machines with a plan each, a van and its route. */
export async function longLivedTown(foundedAt = '2021-03-10T09:00:00.000Z', webRoot?: string) {
  let time = Date.parse(foundedAt);
  const server = await startStandIn({ webRoot, now: () => new Date((time += 1)).toISOString() });
  const { admin, unitA, unitB } = await foundTestTown(server, { timeZone: 'Pacific/Auckland' });
  const technician = await admin.invite('technician', [unitA]);
  const today = () => new Date(time).toISOString().slice(0, 10);

  for (const [at, routine] of ROUTINES.entries()) {
    const assetId = await admin.add('asset', { tag: `M${at}`, name: 'Pump', unitId: unitA });
    const targetId = await admin.add('equipment', { name: `Pump ${at}`, unitId: unitA, assetId });
    const plan = { title: `Service ${at}`, targetType: 'equipment', targetId, checklist: CHECKLIST };
    await admin.add('preventivePlan', { ...plan, ...routine, nextDueAt: addDays(today(), 2) });
  }
  for (const tag of ['D1', 'D2']) await admin.add('asset', { tag, name: 'Desk', unitId: unitA });
  const vehicleId = await admin.add('vehicle', { plate: 'VAN 1', model: 'Van', unitId: unitA, odometerKm: 10 });
  await admin.add('route', { name: 'School', kind: 'transport', unitId: unitA, vehicleId });

  async function pass(days: number): Promise<void> {
    time += days * 86_400_000;
    // Their sessions may have run out.
    for (const client of [admin, technician]) {
      Object.assign(client, { token: (await TestClient.signIn(server, client.user.email as string)).token });
    }
    await openDueOrders(server.services);
  }

  /** Every quarter, what is open is finished, the meters are read and Unit A is counted. */
  async function live(quarters: number): Promise<void> {
    for (let quarter = 0; quarter < quarters; quarter++) {
      await pass(91);
      const db = await admin.records();
      const orders = db.all('preventivePlan').flatMap((plan) => openOrderOf(db, plan) ?? []);
      await admin.must(
        ...db
          .all('equipment')
          .map(({ id, hours }): Intent => [
            'meterReading create',
            newId(),
            { equipmentId: id, hours: (hours ?? 0) + 200 },
          ]),
        ...orders.flatMap((order) => finishing(order, technician.user.id)),
        ...counting(db, unitA),
        ['stocktake close', countIdFor(db, unitA), {}],
      );
    }
  }

  return { server, admin, technician, unitA, unitB, today, pass, live };
}
