import { planOrderId } from '@fmm/core';
import { expect, onTestFinished, test } from 'vitest';
import { foundTestTown, startStandIn } from '../testing';

test("a script services a vehicle with the least that each op takes, and voids the service's mistyped reading", async () => {
  const server = await startStandIn();
  onTestFinished(() => server.stop());
  const { admin, unitA } = await foundTestTown(server);
  const vehicleId = await admin.add('vehicle', { plate: 'AB-1', unitId: unitA });
  await admin.add('odometerReading', { vehicleId, km: 50_000 });
  const plan = { targetType: 'vehicle', targetId: vehicleId, title: 'Oil', intervalKm: 10_000 };
  const planId = await admin.add('preventivePlan', plan);
  const workOrderId = planOrderId(planId, 1);
  const standing = async () => {
    const records = await admin.records();
    return [records.get('vehicle', vehicleId).odometerKm, records.get('preventivePlan', planId).nextDueKm];
  };

  await admin.must(['preventivePlan open', planId, { occurrence: 1 }]);
  await admin.must(['workOrder status', workOrderId, { from: 'open', to: 'assigned' }]);
  await admin.must(['workOrder status', workOrderId, { from: 'assigned', to: 'in_progress' }]);
  await admin.add('comment', { workOrderId, text: 'Done' });
  await admin.must(['workOrder status', workOrderId, { from: 'in_progress', to: 'done', reading: 501_000 }]);
  expect(await standing()).toEqual([501_000, 511_000]);

  const slip = (await admin.records()).all('odometerReading').find(({ km }) => km === 501_000);
  await admin.must(['odometerReading void', slip.id, {}]);
  expect(await standing()).toEqual([50_000, 60_000]);
});
