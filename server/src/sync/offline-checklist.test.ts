import { currentOrderId } from '@fmm/core';
import { expect, onTestFinished, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';

test('offline, a technician fails a step and finishes; the upload is retried, and there is one corrective order', async () => {
  const server = await startStandIn({ now: () => '2027-03-10T12:00:00.000Z' });
  onTestFinished(() => server.stop());
  const { admin, unitA } = await foundTestTown(server);
  const technician = await admin.invite('technician', [unitA]);
  const targetId = await admin.add('equipment', { name: 'Pump', unitId: unitA });
  const checklist = [{ id: 'seal', text: 'Seal is dry', kind: 'passFail', required: true }];
  const routine = {
    title: 'Service',
    intervalDays: 30,
    nextDueAt: '2027-03-10',
    assigneeId: technician.user.id,
    checklist,
  };
  const planId = await admin.add('preventivePlan', { targetType: 'equipment', targetId, ...routine });

  // Each upload reaches the server twice, as when its first reply is lost.
  const { pull, push } = technician.transport;
  const device = await technician.device(undefined, {
    pull,
    push: (...sent) => push(...sent).then(() => push(...sent)),
  });
  await device.sync();
  const orderId = currentOrderId((await admin.records()).get('preventivePlan', planId));
  const saved = await device.submit([
    ['workOrder status', orderId, { from: 'assigned', to: 'in_progress' }],
    ['workOrder answer', orderId, { stepId: 'seal', value: 'fail', note: 'Drips' }],
    ['comment create', newId(), { workOrderId: orderId, text: 'Serviced' }],
    ['workOrder status', orderId, { from: 'in_progress', to: 'done' }],
  ]);
  expect(saved.saved).toBe(true);
  await device.sync();

  const records = await admin.records();
  const correctives = records.all('workOrder').filter(({ type }) => type === 'corrective');
  expect(correctives).toMatchObject([{ number: 2, targetId }]);
  expect(records.all('checklistAnswer')).toMatchObject([{ failed: true, correctiveOrderId: correctives[0].id }]);
  expect(records.all('maintenanceRecord')).toHaveLength(1);
  expect(records.get('preventivePlan', planId).nextDueAt).toBe('2027-04-09');
});
