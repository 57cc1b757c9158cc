import {
  addDays,
  checkOf,
  complianceOf,
  dateIn,
  documentAsHtml,
  evidenceOf,
  gapInProof,
  linesOfJob,
  passesFor,
  proofDocument,
  proofOf,
} from '@fmm/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId } from '../testing';
import { finishing, longLivedTown } from '../testing/long-lived-town';

const WORK = 'Filter check';
const checklist = [
  { id: 'filter', text: 'Filter clean', kind: 'passFail', required: true },
  { id: 'air', text: 'Air', kind: 'number', max: 16, unit: '°C' },
];
let town, whole, viewpoint, template, period, unit, recentProofs;

const ask = (name, query) => town.admin.json(`/history/${name}?${new URLSearchParams(query)}`);
const plansOf = (db) => db.all('preventivePlan').filter(({ title }) => title === WORK);

async function offline(client) {
  const device = await client.device();
  await device.sync();
  return device;
}

/** Walks the whole round on a device, and leaves it in the queue. */
async function walk(device, note, answersOf = (plan, passes) => passes) {
  const plans = plansOf(device.state.view);
  for (const plan of plans) {
    const saved = await device.submit([checkOf(plan, answersOf(plan, passesFor(linesOfJob(device.state.view, plan))))]);
    expect(saved).toEqual({ saved: true });
  }
  const jobs = plans.map(({ id, occurrence }) => ({ planId: id, occurrence }));
  const signature = { name: 'Caretaker <b>', drawing: null };
  await device.submit([['round create', newId(), { unitId: unit, title: WORK, jobs, note, signature }]]);
}

beforeAll(async () => {
  town = await longLivedTown();
  const { admin, technician, unitA, unitB } = town;
  unit = unitA;
  const targetIds = [];
  for (const tag of ['AC1', 'AC2']) {
    const place = { name: 'Air conditioner', unitId: unit };
    const assetId = await admin.add('asset', { ...place, tag, category: 'Cooling', location: 'Hall' });
    targetIds.push(await admin.add('equipment', { ...place, assetId, capacity: '9,000 BTU/h' }));
  }
  template = await admin.add('planTemplate', { title: WORK, intervalMonths: 3, checklist });
  period = { from: town.today() };
  await admin.must(['planTemplate apply', template, { targetIds, firstDueAt: town.today() }]);

  const colleague = await admin.invite('technician', [unit]);
  const [first, second] = [await offline(technician), await offline(colleague)];
  const tooWarm = (plan, passes) =>
    plan.targetId === targetIds[0] ? [...passes, { step: plan.checklist[1], value: 21 }] : passes;
  await walk(first, 'First round', tooWarm);
  await walk(second, 'The same round');
  for (const device of [first, second]) await device.sync();
  expect(second.state.queue.map(({ state }) => state)).toEqual(['noticed', 'noticed']);
  const [corrective] = (await admin.records()).find('workOrder', 'type', 'corrective');
  await admin.must(...finishing(corrective, admin.user.id));

  await town.pass(90);
  const later = await offline(technician);
  await walk(later, 'Second round');
  await later.sync();
  const { view } = (await offline(admin)).state;
  const recent = { unit, from: view.horizon.details, to: addDays(town.today(), 1) };
  const then = { timeZone: 'Pacific/Auckland', today: dateIn(town.server.services.now(), 'Pacific/Auckland') };
  expect(gapInProof(view, recent, then.timeZone)).toBeUndefined();
  const onDevice = proofOf(view, evidenceOf(view, recent, then), then);
  recentProofs = [JSON.parse(JSON.stringify(onDevice)), await ask('proof', { ...recent, rows: 'all' })];
  // Its work stays in the proof of the building where it was done.
  const { assetId } = (await admin.records()).get('equipment', targetIds[1]);
  await admin.must(['asset move', assetId, { fromUnitId: unit, toUnitId: unitB, reason: 'Needed there' }]);
  await town.pass(60);
  whole = await admin.records();
  const { timeZone } = whole.all('organisation')[0];
  viewpoint = { timeZone, today: dateIn(town.server.services.now(), timeZone) };
  period.to = viewpoint.today;
});
afterAll(() => town.server.stop());

test('the proof has each service once with its answers and signer, and each failure with its repair', async () => {
  const query = { ...period, unit, template };
  const proof = await ask('proof', { ...query, rows: 'all' });
  expect(proof.totals).toMatchObject({ machines: 2, services: 4, failures: 1, unrepaired: 0, score: { onTime: 4 } });
  const page = documentAsHtml(proofDocument(whole, query, proof, viewpoint), whole.all('organisation')[0]);
  for (const words of [
    '9,000 BTU/h',
    'Every 3 months',
    'Filter clean: Pass; Air: 21 °C (Outside its limits) — First round',
    'Filter clean: Pass; Air: Not answered — Second round',
    'Signed by Caretaker &lt;b&gt;',
  ])
    expect(page).toContain(words);
  expect(page).not.toContain('Pump');
});

test('the server gives the proof and the compliance that a whole copy would, however they are narrowed', async () => {
  const dueCounts = [];
  for (const filter of [{}, { template }, { kind: 'cooling' }, { kind: 'vehicle' }]) {
    const query = { ...period, unit, ...filter };
    const own = proofOf(whole, evidenceOf(whole, query, viewpoint), viewpoint);
    expect(await ask('proof', { ...query, rows: 'all' })).toEqual(JSON.parse(JSON.stringify(own)));
    const { total } = await ask('compliance', query);
    expect(total).toEqual(complianceOf(whole, query, viewpoint).total);
    dueCounts.push(total.due);
  }
  expect(dueCounts[0]).toBeGreaterThan(4);
  expect(dueCounts.slice(1)).toEqual([4, 4, 0]);
});

test("within its window, a device makes the server's proof by itself", () => {
  expect(recentProofs[0].totals.services).toBe(2);
  expect(recentProofs[0]).toEqual(recentProofs[1]);
});

test('a device knows exactly what it lacks for a proof', async () => {
  const gapOf = async (from) =>
    gapInProof((await offline(town.admin)).state.view, { from, to: town.today(), unit }, viewpoint.timeZone);
  expect(await gapOf(period.from)).toEqual({ lacks: 'answers', services: 4 });
  expect(await gapOf(period.to)).toBeUndefined();
  await town.pass(365);
  expect(await gapOf(period.from)).toEqual({ lacks: 'work' });
});
