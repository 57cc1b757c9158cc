import { addDays, currentOrderId, shortDate } from '@fmm/core';
import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();
const day = (offset) => addDays(app.server.services.now().slice(0, 10), offset);

test('acceptance check 10: equipment whose warranty ends in 10 days is listed on Home as expiring', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  await admin.add('equipment', { name: 'New boiler', unitId: unitA, warrantyEnd: day(31) });
  await admin.add('equipment', { name: 'Old lift', unitId: unitA, warrantyEnd: day(-1) });
  const person = await app.visit(admin, '/equipment');
  await person.tap('Add equipment');
  await person.fill({ Name: 'Vaccine refrigerator', 'End of warranty': day(10) });
  await person.choose('Unit', 'Unit A');
  await person.tap('Save');
  await person.sees(/Ends in 10 days/);
  await person.tap('Home');
  await person.sees('Warranty expiring: Vaccine refrigerator');
  await person.tap('1 Warranties expiring');
  await person.sees(/Warranty to/);
  await person.sees(/^Vaccine refrigerator$/);
  expect(await person.text(/New boiler|Old lift/).count()).toBe(0);
});

test('selected assets become equipment, and selected equipment leads to a template', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const addAsset = (tag) => admin.add('asset', { tag, name: `Pump ${tag}`, unitId: unitA });
  const assetIds = [await addAsset('P1'), await addAsset('P2'), await addAsset('P3')];
  await admin.add('equipment', { name: 'Pump P1', unitId: unitA, assetId: assetIds[0] });
  const person = await app.visit(admin, '/assets');
  await person.sees('Pump P3');
  for (const button of ['Select', 'Select all', 'Make equipment']) await person.tap(button);
  await person.sees(/2 assets are now equipment. Left out: 1/);
  for (const button of ['Home', /^Equipment/, 'Select', 'Select all', 'Apply a template']) await person.tap(button);
  await expect.poll(() => person.page.url()).toContain('/templates/apply?selection=');
  const linked = async () =>
    (await admin.records())
      .all('equipment')
      .map(({ assetId }) => assetId)
      .sort();
  await expect.poll(linked).toEqual([...assetIds].sort());
});

test('a manager logs hours, confirms a jump, voids it, and moves unlinked equipment', async () => {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  const id = await admin.add('equipment', { name: 'Compressor', unitId: unitA, hours: 120 });
  const person = await app.visit(admin, `/equipment/${id}`);
  await person.tap('Add reading');
  await person.fill({ 'Reading (hours)': '119' });
  await person.tap('Save reading');
  await person.sees('The reading must be at least the last one, 120 hours');
  await person.fill({ 'Reading (hours)': '12100' });
  await person.tap('Save reading');
  await person.tap('Confirm reading');
  await person.tap('Void 12,100 hours');
  await person.tap('Void reading');
  await person.stopsSeeing('12,100 hours');

  await person.tap('Move');
  await person.fill({ Tag: 'EQ-7' });
  await person.tap('Save and go on');
  await person.sees('Move EQ-7');
  await person.tap('Unit B');
  await person.tap('Move asset');
  await person.sees('EQ-7 · Unit B');
  await expect
    .poll(async () => (await admin.records()).get('equipment', id))
    .toMatchObject({ unitId: unitB, hours: 120 });
});

test("work recorded in a machine's history moves the plan that it was for, and other work moves none", async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const targetId = await admin.add('equipment', { name: 'Compressor', unitId: unitA });
  const routine = { title: 'Oil change', intervalDays: 30, nextDueAt: day(-3) };
  await admin.add('preventivePlan', { targetType: 'equipment', targetId, ...routine });
  const person = await app.visit(admin, '/equipment');
  await person.tap('Service overdue');
  await person.tap('Record work');
  await person.tap('Something else');
  await person.fill({ 'What was done': 'Replaced the hose' });
  await person.tap('Save');
  for (const text of ['Replaced the hose', '3 days overdue']) await person.sees(text);

  await person.tap('Record work');
  await person.tap('Oil change');
  await person.tap('Save record');
  await person.sees(`Due ${shortDate(day(30))}`);
  await expect.poll(async () => (await admin.records()).all('workOrder'), { timeout: 30_000 }).toEqual([]);
});

test('an odometer reading has coordinates with permission, and is saved without them otherwise', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const id = await admin.add('vehicle', { plate: 'AB-12', unitId: unitA });
  const allowed = { permissions: ['geolocation'], geolocation: { latitude: 38.7, longitude: -9.1 } };
  for (const [km, options, told] of [
    ['10', allowed, /^Reading saved$/],
    ['20', { permissions: [] }, 'Reading saved without a location'],
  ]) {
    const person = await app.visit(admin, `/fleet/${id}`, options);
    await person.tap('Add reading');
    await person.fill({ 'Reading (km)': km });
    await person.tap('Record where I am');
    await person.tap('Save reading');
    await person.sees(told);
  }
  const positions = async () =>
    Object.fromEntries((await admin.records()).all('odometerReading').map(({ km, lat }) => [km, lat]));
  await expect.poll(positions).toEqual({ 10: 38.7, 20: null });
});

test('each reading gets the position at which it was taken', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const id = await admin.add('vehicle', { plate: 'AB-12', unitId: unitA });
  const person = await app.visit(admin, `/fleet/${id}`, { permissions: ['geolocation'] });
  const positions = async () => (await admin.records()).all('odometerReading').map(({ lat }) => lat);
  for (const latitude of [38, 39]) {
    await person.page.context().setGeolocation({ latitude, longitude: -9 });
    await person.tap('Add reading');
    await person.fill({ 'Reading (km)': `${latitude}` });
    await person.page.getByRole('checkbox', { name: 'Record where I am' }).check();
    await person.tap('Save reading');
    await expect.poll(positions).toContain(latitude);
  }
});

test('offline, a technician works through every kind of step; a failure leaves one corrective order', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const technician = await admin.invite('technician', [unitA]);
  const assetId = await admin.add('asset', { tag: 'P-1', name: 'Pump', unitId: unitA });
  const targetId = await admin.add('equipment', { name: 'Pump', unitId: unitA, assetId });
  const checklist = [
    { text: 'Isolate the power', required: true },
    { text: 'Seal is dry', kind: 'passFail' },
    { text: 'Pressure', kind: 'number', min: 2, max: 4, unit: 'bar' },
    { text: 'Remarks', kind: 'text' },
    { text: 'Gauge', kind: 'photo' },
  ];
  const routine = { title: 'Monthly service', intervalDays: 30, nextDueAt: day(0), checklist };
  const planId = await admin.add('preventivePlan', { targetType: 'equipment', targetId, ...routine });
  const orderId = currentOrderId((await admin.records()).get('preventivePlan', planId));

  const person = await app.visit(technician, `/assets/${assetId}`);
  await person.sees('Due today');
  await person.goOffline();
  await person.tap('Start');
  await person.sees('0 of 5 answered');
  await person.tap('Pass');
  await person.tap('Enter value');
  await person.fill({ 'Value (bar)': '4.5' });
  await person.sees(/outside the limits/);
  await person.tap('Save answer');
  await person.sees('Corrective order opened');
  await person.tap('Enter answer');
  await person.fill({ Answer: 'Runs loud' });
  await person.tap('Save answer');
  const chooser = person.page.waitForEvent('filechooser');
  await person.page.getByRole('group', { name: 'Gauge' }).getByRole('button', { name: 'Take photo' }).click();
  await (await chooser).setFiles({ name: 'gauge.png', mimeType: 'image/png', buffer: await person.page.screenshot() });
  await person.sees('4 of 5 answered · 1 failed');

  await person.tap('Finish');
  await person.sees(/Answer the required step "Isolate the power" first/);
  await person.tap('Close');
  await person.tap('Isolate the power');
  await person.sees('5 of 5 answered');
  await person.tap('Finish');
  await person.tap('Finish order');
  await person.sees('Order finished');
  await person.goOnline();
  await person.tap('Corrective order #2');
  await person.sees(/Measured 4.5 bar/);
  await person.sees('Found during a service');

  await expect.poll(async () => (await admin.records()).get('workOrder', orderId).status).toBe('done');
  const records = await admin.records();
  expect([records.all('checklistAnswer').length, records.all('workOrder').length]).toEqual([5, 2]);
});

test('a manager corrects the reading of a service, enters an old one, and is asked about a jump in recorded work', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const targetId = await admin.add('vehicle', { plate: 'AB-1', unitId: unitA, odometerKm: 53_060 });
  const person = await app.visit(admin, `/fleet/${targetId}`);
  await person.tap('Record work');
  await person.fill({ 'What was done': 'Tyres', 'Odometer (km)': '530700' });
  await person.tap('Save');
  await person.sees(/jump of 477,640 km/);
  await person.tap('Confirm reading');
  await person.tap('Correct 530,700 km');
  await person.fill({ 'Right reading (km)': '53070' });
  await person.tap('Save correction');
  await person.stopsSeeing(/530,700/);
  await person.tap('Add reading');
  await person.fill({ 'Reading (km)': '51000', 'Date read': day(-40) });
  await person.tap('Save reading');
  await person.sees(/^51,000 km$/);
  await expect.poll(async () => (await admin.records()).all('odometerReading')).toHaveLength(3);
  expect((await admin.records()).all('maintenanceRecord')).toMatchObject([{ odometerKm: 53_070 }]);
});

test("overdue work shows in the month, an asset shows its equipment's orders, and disposal lists them", async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const assetId = await admin.add('asset', { tag: 'P-1', name: 'Pump', unitId: unitA });
  const target = {
    targetType: 'equipment',
    targetId: await admin.add('equipment', { name: 'Pump', unitId: unitA, assetId }),
  };
  await admin.add('workOrder', { ...target, title: 'Leaking seal' });
  const planId = await admin.add('preventivePlan', {
    ...target,
    title: 'Grease',
    intervalDays: 90,
    nextDueAt: day(-45),
  });
  const person = await app.visit(admin, '/agenda?view=month');
  await person.sees('Overdue from earlier months');

  await person.page.goto(`${app.server.url}/plans/${planId}`);
  await person.tap('Edit');
  await person.fill({ 'Next due date': day(45) });
  await person.tap('It was a mistake, and nothing was missed');
  await person.tap('Save');
  await expect
    .poll(async () => (await admin.records()).all('planOccurrence'))
    .toMatchObject([{ outcome: 'withdrawn' }]);

  await person.page.goto(`${app.server.url}/assets/${assetId}`);
  await person.sees('Leaking seal');
  await person.tap('Status');
  await person.tap('Disposed');
  await person.sees('#1 Leaking seal');
  await person.fill({ Reason: 'Worn out' });
  await person.tap('Save status');
  await person.sees('No orders are open.');
});
