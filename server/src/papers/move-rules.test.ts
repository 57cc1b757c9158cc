import { moveIn, permittedMove } from '@fmm/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn, sheetUpload } from '../testing';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());

async function townWithChair() {
  const town = await foundTestTown(server);
  return { ...town, chair: await town.admin.add('asset', { tag: 'C1', name: 'Chair', unitId: town.unitA }) };
}

test.each([
  ['movesNeedApproval', 'moveRequest', (id) => ['moveRequest approve', id, {}]],
  ['movesNeedReceipt', 'transfer', (id, chair) => ['transfer receive', id, { assetIds: [chair] }]],
])('an offline move that meets %s is kept, and goes on with all that was typed', async (rule, entity, finish) => {
  const { admin, orgId, unitA, unitB, chair } = await townWithChair();
  const device = await (await admin.invite('technician', [unitA])).device();
  await device.sync();
  const typed = { reason: 'For the fair', location: 'Tent', returnBy: `${new Date().getFullYear() + 1}-06-01` };
  await device.submit([['asset move', chair, { fromUnitId: unitA, toUnitId: unitB, afterMovementId: null, ...typed }]]);
  await admin.must(['organisation update', orgId, { [rule]: true }]);
  await device.sync();
  const [kept] = device.state.queue;
  expect([kept.state, device.state.view.get('asset', chair).unitId]).toEqual(['rejected', unitA]);

  const id = newId();
  expect(await device.submit([permittedMove(device.state.view, moveIn(kept.op), id)])).toEqual({ saved: true });
  await device.sync();
  expect((await admin.records()).get(entity, id).number).toBe(1);
  await admin.must(finish(id, chair));
  const db = await admin.records();
  expect(db.all('assetMovement')).toMatchObject([
    { reason: typed.reason, toLocation: 'Tent', returnBy: typed.returnBy },
  ]);
});

test.each(['assets', 'equipment'])('an import of %s moves nothing where moves need a receipt', async (kind) => {
  const { admin, orgId, unitA, chair } = await townWithChair();
  const pump = await admin.add('equipment', { name: 'Chair', unitId: unitA, assetId: chair, serial: 'S-1' });
  await admin.must(['organisation update', orgId, { movesNeedReceipt: true }]);
  const sheet = sheetUpload('Tag,Name,Serial number,Unit\nC1,Chair,S-1,Unit B\n', { commit: true });
  const reply = await admin.request(`/imports/${kind}`, sheet);
  expect(await reply.text()).toContain('Moves need a receipt');
  const db = await admin.records();
  expect([db.get('asset', chair).unitId, db.get('equipment', pump).unitId]).toEqual([unitA, unitA]);
});
