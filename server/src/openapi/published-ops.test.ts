// Every op and field that has been published, used as a program would. Add to this, and never take from it.
import { planOrderId } from '@fmm/core';
import { expect, test } from 'vitest';
import { newId } from '../testing';
import { describedTown } from '../testing/described-town';

test('people and settings', async () => {
  const { admin, orgId, unitA, add, send, stored, day } = await describedTown();
  expect((await stored('organisation', orgId)).workingDays).toEqual([1, 2, 3, 4, 5]);
  const rules = { movesNeedApproval: true, movesNeedReceipt: true, workingDays: [1, 2, 3] };
  await send('organisation update', orgId, { name: 'Town', timeZone: 'Europe/Lisbon', currency: 'EUR', ...rules });
  expect(await stored('organisation', orgId)).toMatchObject(rules);
  await add('holiday', { date: day(9), name: 'Fair' });
  const unit = await add('unit', { name: 'Depot', address: 'Quay 1' });
  await send('unit update', unit, { name: 'Yard', address: 'Quay 2' });
  for (const op of ['archive', 'restore']) await send(`unit ${op}`, unit);
  const person = { role: 'driver', unitIds: [unitA], displayName: 'Sample Driver' };
  const invited = await add('user', { email: 'invited@example.org', ...person });
  for (const op of ['renew', 'delete']) await send(`user ${op}`, invited);
  const member = await admin.invite('viewer');
  await send('user update', member.user.id, { ...person, active: true });
  await send('user rename', member.user.id, { displayName: 'Sample Member' }, member);
  for (const op of ['requestDeletion', 'keep', 'leave']) await send(`user ${op}`, member.user.id, {}, member);
  await send('supportMessage close', await add('supportMessage', { text: 'Help' }));
});

test('assets, moves, counts and files', async () => {
  const { admin, unitA, unitB, add, send, stored, day } = await describedTown();
  const details = { name: 'Desk', category: 'Furniture', location: 'Hall', serial: 'S1', acquiredAt: day(-90) };
  const more = { valueCents: 100, condition: 'new', brand: 'B', model: 'M', supplier: 'S', notes: 'N' };
  const id = await add('asset', { tag: '1', unitId: unitA, status: 'storage', ...details, ...more, extra: { A: 'a' } });
  await send('asset update', id, { tag: 'T1', ...details, ...more, extra: { B: 'b' } });
  expect(await stored('asset', id)).toMatchObject({ ...details, ...more, extra: { A: 'a', B: 'b' } });
  for (const condition of ['good', 'fair', 'poor', 'unserviceable']) await send('asset update', id, { condition });
  await send('asset status', id, { from: 'storage', to: 'repair', reason: 'Wobbles' });
  await send('asset status', id, { from: 'repair', to: 'in_use' });

  const move = { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed', location: 'Lab', returnBy: day(5) };
  await send('asset move', id, { ...move, afterMovementId: null, movedAt: day(-1) });
  await send('asset loan', id, { returnBy: day(6) });
  await send('asset reverse', id, { movementId: (await stored('asset', id)).lastMovementId, reason: 'A slip' });
  const assetIds = [id];
  const sender = await admin.invite('manager');
  for (const op of ['refuse', 'recall', 'receive']) {
    const transfer = await send('transfer create', newId(), { ...move, assetIds, withReceipt: true }, sender);
    await send(`transfer ${op}`, transfer, { assetIds, note: 'Seen' });
  }
  await send('moveNotice delete', (await sender.records()).all('moveNotice')[0].id, {}, sender);

  await send('stocktake delete', await add('stocktake', { unitId: unitB }));
  const count = await add('stocktake', { unitId: unitA });
  await send('stocktake scan', count, { codes: ['T1', 'X'], location: 'Hall' });
  await send('stocktake unscan', count, { code: 'X' });
  await send('stocktake close', count);
  await send('stocktake accept', count, { assetIds });
  const custodianId = await add('custodian', { name: 'Sample Clerk', reference: '7', userId: sender.user.id });
  await add('handover', { custodianId, assetIds });
  expect(await stored('asset', id)).toMatchObject({ custodianId, location: 'Hall', lastSeenAt: expect.any(String) });

  const file = { parentType: 'asset', parentId: id, mime: 'image/png', sizeBytes: 9, fileName: 'a.png', caption: 'A' };
  await send('attachment withdraw', await send('attachment update', await add('attachment', file), { caption: 'B' }));
  await send('attachment delete', await add('attachment', file));

  await add('writeOff', { assetIds, reason: 'Broken', date: day(0), reference: '12' });
  expect(await stored('asset', id)).toMatchObject({ status: 'disposed', disposedOn: day(0) });
  const another = (tag) => add('asset', { tag, name: 'Chair', unitId: unitA });
  await send('asset status', await another('T2'), { from: 'in_use', to: 'disposed', reason: 'Broken' });
  await send('asset delete', await another('T3'));
});

test('equipment, vehicles and routes', async () => {
  const { unitA: unitId, add, send, stored, day } = await describedTown();
  const assetId = await add('asset', { tag: 'T1', name: 'Pump', unitId });
  const details = { name: 'Pump', assetId, serial: 'S1', manufacturer: 'M', warrantyEnd: day(90) };
  const equipmentId = await add('equipment', { ...details, unitId, hours: 10 });
  await send('equipment update', equipmentId, details);
  await send('meterReading void', await add('meterReading', { equipmentId, hours: 5000, confirmJump: true }));
  await send('equipment replaceMeter', equipmentId, { finalHours: 20, hours: 1 });
  expect((await stored('equipment', equipmentId)).hours).toBe(1);
  await send('equipment tag', await add('equipment', { name: 'Fan', unitId }), { assetId: newId(), tag: 'T2' });
  await send('equipment delete', await add('equipment', { name: 'Saw', unitId }));

  const vehicle = { plate: 'A1', unitId, model: 'Van', year: 2020, status: 'workshop' };
  const vehicleId = await add('vehicle', { ...vehicle, odometerKm: 100 });
  for (const status of ['inactive', 'active']) await send('vehicle update', vehicleId, { ...vehicle, status });
  const reading = { vehicleId, km: 5000, confirmJump: true, lat: 1, lng: 2 };
  await send('odometerReading void', await add('odometerReading', { ...reading, note: 'Trip' }));
  const route = { name: 'Parks', unitId, vehicleId, kind: 'transport', areas: ['North'], scheduleDays: [] };
  const routeId = await add('route', route);
  const run = await add('routeRun', { routeId, date: day(0) });
  await send('routeRun status', run, { from: 'planned', to: 'skipped', reason: 'Rain' });
  await send('routeRun status', run, { from: 'skipped', to: 'planned' });
  await send('routeRun status', run, { from: 'planned', to: 'running', ...reading });
  await send('routeRun status', run, { from: 'running', to: 'done', km: 5010 });
  await send('route update', routeId, { ...route, kind: 'mowing', scheduleDays: [0, 6] });
  await send('vehicle replaceMeter', vehicleId, { finalKm: 5020, km: 2 });
  expect((await stored('vehicle', vehicleId)).odometerKm).toBe(2);
  await send('route delete', await add('route', { name: 'Schools', unitId }));
  await send('vehicle delete', await add('vehicle', { plate: 'A2', unitId }));
});

test('work orders and contracts', async () => {
  const { admin, unitA: unitId, add, send, day } = await describedTown();
  const terms = { supplierName: 'S', originalValueCents: 900, supplierTaxId: '1', number: '2', startDate: day(-9) };
  const contractId = await add('contract', { ...terms, endDate: day(9), currency: 'EUR', status: 'suspended' });
  await send('contract update', contractId, { ...terms, endDate: day(90) });
  await send('contract status', contractId, { from: 'suspended', to: 'active' });

  const target = { targetType: 'vehicle', targetId: await add('vehicle', { plate: 'A1', unitId }) };
  const details = { title: 'Leak', description: 'Oil', location: 'Yard', priority: 'high', dueAt: day(1) };
  const order = { ...details, ...target, unitId, contractId };
  const fitter = await admin.invite('technician', [unitId]);
  const workOrderId = await add('workOrder', { ...order, type: 'corrective' });
  await send('workOrder update', workOrderId, order);
  await send('workOrder status', workOrderId, { from: 'open', to: 'assigned', assigneeId: fitter.user.id });
  await send('workOrder reassign', workOrderId, { assigneeId: admin.user.id });
  await send('comment create', newId(), { workOrderId, text: 'Mended' }, fitter);
  await send('costLine delete', await add('costLine', { workOrderId, description: 'Oil', qty: 2, unitPriceCents: 5 }));
  await send('workOrder status', workOrderId, { from: 'assigned', to: 'in_progress' });
  await send('workOrder status', workOrderId, { from: 'in_progress', to: 'waiting', reason: 'Parts' });
  await send('workOrder status', workOrderId, { from: 'waiting', to: 'done', doneAt: day(0), reading: 10 });
  const cancelled = await add('workOrder', { ...order, assigneeId: fitter.user.id });
  await send('workOrder status', cancelled, { from: 'assigned', to: 'cancelled' });
  await send('comment create', newId(), { workOrderId: cancelled, text: 'Late' }, fitter);
  await send('notice delete', (await admin.records()).all('notice')[0].id);
  await send('workOrder delete', cancelled);
  const work = { title: 'Wash', kind: 'preventive', doneAt: day(0), odometerKm: 20, hours: null, costCents: 5 };
  await send('maintenanceRecord delete', await add('maintenanceRecord', { ...target, ...work, notes: 'N' }));

  const amount = { valueCents: 5, date: day(0) };
  const adjustment = await add('contractAdjustment', { contractId, kind: 'addendum', reason: 'More', ...amount });
  const file = { parentType: 'contract', parentId: contractId, mime: 'text/csv', sizeBytes: 9 };
  const lines = [{ description: 'Paint', qty: 2, unitPriceCents: 5, totalCents: 10 }];
  const budget = { lines, workOrderId, sourceAttachmentId: await add('attachment', file) };
  const budgetId = await add('budget', { contractId, ...budget });
  await send('budget update', budgetId, budget);
  await send('budget status', budgetId, { from: 'draft', to: 'approved', totalCents: 10 });
  const expense = { ...amount, description: 'Invoice', budgetId, workOrderId };
  await send('expense delete', await send('expense update', await add('expense', { contractId, ...expense }), expense));
  await send('budget delete', budgetId);
  await send('contractAdjustment delete', adjustment);
  await send('contract delete', await add('contract', terms));
});

test('plans and templates', async () => {
  const { admin, unitA: unitId, add, send, stored, day } = await describedTown();
  const targetId = await add('equipment', { name: 'Pump', unitId, hours: 10 });
  const target = { targetType: 'equipment', targetId };
  const contractId = await add('contract', { supplierName: 'S', originalValueCents: 9 });
  const takers = { assigneeId: admin.user.id, contractId };
  const step = { id: 'seal', text: 'Seal', kind: 'passFail' };
  const task = { title: 'Check', instructions: 'Look', priority: 'low', estimatedMinutes: 30, checklist: [step] };
  const intervals = { intervalDays: 30, intervalMonths: null, intervalKm: null, intervalHours: 250 };
  const routine = { ...task, ...intervals, schedule: 'fixed', leadDays: 2, seasonMonths: [] };
  const next = { nextDueAt: day(20), nextDueKm: null, nextDueHours: 255 };
  const last = { lastDoneAt: day(-10), lastDoneKm: null, lastDoneHours: 5 };
  const plan = { ...routine, ...next, ...last, ...takers, coversPlanIds: [], active: true };
  const id = await add('preventivePlan', { ...target, ...plan });
  await send('preventivePlan update', id, plan);
  await send('preventivePlan pause', id, { from: day(2), resumesOn: day(4) });
  await send('preventivePlan resume', id, { from: day(2) });
  await send('preventivePlan postpone', id, { to: day(25), reason: 'Closed', occurrence: 1 });
  await send('preventivePlan open', id, { occurrence: 1, starting: true });
  await send('workOrder status', planOrderId(id, 1), { from: 'assigned', to: 'in_progress' });
  await send('workOrder answer', planOrderId(id, 1), { stepId: step.id, value: 'pass', note: 'Dry', step });
  await send('preventivePlan skip', id, { reason: 'Closed', occurrence: 1 });
  await send('preventivePlan record', id, { doneAt: day(0), reading: 12, costCents: 5, notes: 'N' });
  await send('preventivePlan unrecord', id, { recordId: (await admin.records()).all('maintenanceRecord')[0].id });

  const template = await add('planTemplate', { ...routine, title: 'Service', coversTemplateIds: [] });
  await send('planTemplate update', template, { ...routine, title: 'Care', coversTemplateIds: [], updatePlans: true });
  const application = { targetType: 'equipment', targetIds: [targetId], firstDueAt: day(9), spreadDays: 5 };
  await send('planTemplate apply', template, { ...application, ...takers, adopt: true });
  expect((await stored('preventivePlan', id)).templateId).toBe(template);
  await send('preventivePlan delete', id);
  await send('planTemplate delete', template);

  const lastMonday = { intervalMonths: 1, monthlyOn: { week: -1, weekday: 1 } };
  for (const rule of [lastMonday, { intervalDays: 14, weekdays: [1, 4], workingDaysOnly: true }]) {
    await add('planTemplate', { title: `Routine ${newId()}`, ...rule });
    const made = await add('preventivePlan', { ...target, title: 'Routine', ...rule });
    expect(await stored('preventivePlan', made)).toMatchObject(rule);
  }
});
