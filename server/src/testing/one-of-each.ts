import { countIdFor, runIdOf, SourceReader, type Source } from '@fmm/core';
import type { SampleTown } from '../demo/sample-town';

async function addAssets({ act, newId, units, read }: SampleTown): Promise<void> {
  const id = newId();
  const reason = 'Needed there';
  await act(
    'manager',
    [
      ['asset create', id, { tag: 'OLD-1', name: 'Ladder', unitId: units.townHall, valueCents: 12_350 }],
      ['asset update', id, { tag: '00123', location: 'Store room' }],
      ['transfer create', newId(), { fromUnitId: units.townHall, toUnitId: units.depot, reason, assetIds: [id] }],
    ],
    2,
  );
  const custodianId = newId();
  await act(
    'manager',
    [
      ['custodian create', custodianId, { name: 'Sample Storekeeper', reference: 'S-1' }],
      ['handover create', newId(), { custodianId, assetIds: [id], headOfUnitIds: [units.depot] }],
    ],
    2,
  );
  // The later of two rival moves leaves a notice for the author of the earlier.
  await act('admin', [['asset move', id, { fromUnitId: units.depot, toUnitId: units.school, reason }]], 1);
  await act('manager', [['asset move', id, { fromUnitId: units.depot, toUnitId: units.clinic, reason }]]);
  await act('manager', [['campaign create', newId(), { name: 'Inventory', unitIds: [units.clinic] }]]);
  const countId = await read((source) => countIdFor(new SourceReader(source), units.clinic));
  await act('technician', [
    ['stocktake create', countId, { unitId: units.clinic }],
    ['stocktake scan', countId, { codes: ['00123', 'UNKNOWN'] }],
  ]);
}

async function addPapers({ act, newId, units }: SampleTown): Promise<void> {
  const [assetId, id] = [newId(), newId()];
  const load = { fromUnitId: units.depot, toUnitId: units.school, reason: 'Spare', assetIds: [assetId] };
  await act('admin', [
    ['letterhead create', newId(), { part: 'transfer', text: 'Received in good order.' }],
    ['asset create', assetId, { tag: 'SIGNED-1', name: 'Desk', unitId: units.depot }],
    ['moveRequest create', id, load],
    ['moveRequest approve', id, {}],
    ['paper sign', id, { kind: 'transfer', party: 0, signature: { name: 'Sample Signer', drawing: 'M9 9l0 0 50 20' } }],
  ]);
}

async function addPreventiveWork({ act, newId, units, people, read, day }: SampleTown): Promise<void> {
  const [targetId, planId] = [newId(), newId()];
  const service = { title: 'Service', intervalMonths: 6, checklist: [{ id: 'oil', text: 'Check the oil' }] };
  await act('manager', [
    ['equipment create', targetId, { name: 'Generator', unitId: units.depot, warrantyEnd: day(200) }],
    ['meterReading create', newId(), { equipmentId: targetId, hours: 12.5 }],
    ['planTemplate create', newId(), service],
    ['holiday create', newId(), { date: day(30), name: 'Town day' }],
    ['preventivePlan create', planId, { ...service, targetType: 'equipment', targetId, nextDueAt: day(0) }],
  ]);
  const dropped = newId();
  await act('manager', [
    [
      'preventivePlan create',
      dropped,
      { title: 'Test run', intervalDays: 7, targetType: 'equipment', targetId, nextDueAt: day(1) },
    ],
    // Its order is withdrawn with it.
    ['preventivePlan delete', dropped, {}],
  ]);
  const orderOfPlan = (source: Source) => source.find('workOrder', 'planId', planId)[0]?.id ?? '';
  const workOrderId = await read(orderOfPlan);
  await act('technician', [
    ['workOrder status', workOrderId, { from: 'open', to: 'assigned', assigneeId: people.technician.id }],
    ['workOrder status', workOrderId, { from: 'assigned', to: 'in_progress' }],
    ['workOrder answer', workOrderId, { stepId: 'oil', value: true }],
    ['costLine create', newId(), { workOrderId, description: 'Oil', qty: 2.5, unitPriceCents: 1005 }],
    ['comment create', newId(), { workOrderId, text: 'Topped up' }],
    ['workOrder status', workOrderId, { from: 'in_progress', to: 'done' }],
  ]);
}

async function addRounds({ act, newId, units, day }: SampleTown): Promise<void> {
  const [targetId, planId, unitId, title] = [newId(), newId(), units.depot, 'Extinguisher check'];
  await act('manager', [
    ['equipment create', targetId, { name: 'Extinguisher', unitId, capacity: '6 kg' }],
    [
      'preventivePlan create',
      planId,
      { title, intervalDays: 30, targetType: 'equipment', targetId, nextDueAt: day(0) },
    ],
    ['unit nameLead', unitId, { name: 'Sample Engineer', registration: 'S-1' }],
    ['preventivePlan notFound', planId, { occurrence: 1 }],
    ['round create', newId(), { unitId, title, jobs: [{ planId, occurrence: 1 }], note: 'Store locked' }],
    ['visit create', newId(), { planIds: [planId], company: 'Sample Fire Safety' }],
  ]);
}

async function addTheRest({ act, newId, units, day }: SampleTown): Promise<void> {
  const [vehicleId, routeId, contractId, workOrderId] = [newId(), newId(), newId(), newId()];
  const lines = [{ description: 'Tiles', qty: 2, unitPriceCents: 500, totalCents: 1000 }];
  await act('manager', [
    ['vehicle create', vehicleId, { plate: 'SAMPLE 1', unitId: units.depot }],
    ['odometerReading create', newId(), { vehicleId, km: 120, lat: 51.5, lng: -0.125 }],
    ['route create', routeId, { name: 'Verges', kind: 'mowing', vehicleId, unitId: units.depot, areas: ['North'] }],
    ['routeRun create', runIdOf(routeId, day(0)), { routeId, date: day(0) }],
    ['contract create', contractId, { supplierName: 'Sample Roofs', originalValueCents: 1_000_000 }],
    ['contractAdjustment create', newId(), { contractId, kind: 'addendum', valueCents: 200_000 }],
    ['budget create', newId(), { contractId, lines }],
    ['expense create', newId(), { contractId, valueCents: 100_000 }],
    ['workOrder create', workOrderId, { title: 'Loose rung', unitId: units.depot }],
    ['workOrder status', workOrderId, { from: 'open', to: 'cancelled', reason: 'Entered twice' }],
  ]);
  await act('technician', [
    // A comment on a cancelled order leaves a notice for the managers.
    ['comment create', newId(), { workOrderId, text: 'Already tightened' }],
    ['supportMessage create', newId(), { text: 'A sample question' }],
  ]);
}

/** A record of every kind that an op can make. */
export async function addOneOfEach(town: SampleTown): Promise<void> {
  for (const add of [addAssets, addPapers, addPreventiveWork, addRounds, addTheRest]) await add(town);
}
