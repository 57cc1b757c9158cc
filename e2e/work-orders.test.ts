import { addDays } from '@fmm/core';
import { expect, test } from 'vitest';
import { DESKTOP, foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();
const today = () => new Date().toISOString().slice(0, 10);

async function assignedOrder() {
  const town = await foundTestTown(app.server);
  const technician = await town.admin.invite('technician', [town.unitA]);
  const id = await town.admin.add('workOrder', {
    title: 'Leaking tap',
    unitId: town.unitA,
    assigneeId: technician.user.id,
  });
  return { ...town, technician, id };
}

test('acceptance check 1: a two-character title is refused, and a proper one is saved as #1, Open', async () => {
  const { admin } = await foundTestTown(app.server);
  const person = await app.visit(admin, '/work-orders');
  await person.sees('No work orders yet');
  await person.tap('Create');
  await person.fill({ Title: 'ab' });
  await person.choose('Unit', 'Unit A');
  await person.tap('Save');
  await person.sees('Title must be 3 to 120 characters long');
  await person.fill({ Title: 'Leaking tap, floor 2' });
  await person.tap('Save');
  await person.sees('#1 · Corrective');
  await person.sees(/^Open$/);
  await person.tap('Back');
  await person.sees('#1 · Unit A');
  expect((await admin.records()).all('workOrder')).toMatchObject([
    { number: 1, status: 'open', title: 'Leaking tap, floor 2' },
  ]);
});

test('acceptance check 2: assigning and starting show in the timeline, and as two status entries in the audit log', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  await admin.invite('technician', [unitA], 'plumber@example.org');
  const id = await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA });
  const person = await app.visit(admin, `/work-orders/${id}`);
  await person.tap('Assign');
  await person.tap('plumber');
  await person.tap('Start');
  await person.sees('Open → Assigned to plumber');
  await person.sees('Assigned → In progress');
  await person.stopsSeeing('Pending');
  await person.tap('Home');
  await person.tap('Audit log');
  await person.tap('Status: assigned → in progress');
  await person.tap("Show this record's history");
  await person.sees('One record');
  await person.sees('Status: open → assigned');
  expect(await person.text(/^Status$/).count()).toBe(2);
});

test('acceptance check 11: a viewer sees an order with no edit or status buttons', async () => {
  const { admin, id } = await assignedOrder();
  await admin.add('costLine', { workOrderId: id, description: 'Washer', unitPriceCents: 50 });
  const person = await app.visit(await admin.invite('viewer'), `/work-orders/${id}`);
  await person.sees('Washer');
  const buttons = await person.page
    .getByRole('button')
    .evaluateAll((all) => all.map((each) => each.ariaLabel ?? each.textContent));
  expect(buttons).toEqual(['Back', 'Home', 'Find anything']);
});

test('a technician starts, pauses and finishes a job offline, and its machine gets the record', async () => {
  const { admin, technician, unitA } = await assignedOrder();
  const pump = await admin.add('equipment', { name: 'Pump', unitId: unitA });
  await admin.add('workOrder', {
    title: 'Noisy bearing',
    targetType: 'equipment',
    targetId: pump,
    assigneeId: technician.user.id,
  });
  const person = await app.visit(technician);
  await person.goOffline();
  await person.tap('#2 Noisy bearing');
  await person.tap('Start');
  await person.sees(/^0:00:(0[2-9]|[1-5]\d)$/);
  await person.tap('Pause');
  await person.tap('Waiting for parts');
  await person.tap('Pause job');
  await person.sees(/^Waiting for parts · 0:0\d:\d\d worked$/);
  await person.tap('Resume');
  await person.tap('Add cost');
  await person.fill({ Description: 'Bearing', Quantity: '2.5', 'Unit price (USD)': '10.05' });
  await person.tap('Save');
  await person.sees(/Total .*25\.13/);
  await person.tap('Finish');
  await person.tap('Finish order');
  await person.sees('Closing needs at least one comment or a photo');
  await person.fill({ Note: 'Bearing replaced' });
  await person.tap('Finish order');
  await person.sees('Work done');
  await person.goOnline();
  expect((await admin.records()).all('maintenanceRecord')).toMatchObject([
    { targetId: pump, costCents: 2513, notes: 'Bearing replaced' },
  ]);
});

test('a service starts with one tap, questions a mistyped odometer, and says when the next is due', async () => {
  const { admin, technician, unitA } = await assignedOrder();
  const targetId = await admin.add('vehicle', { plate: 'VAN-1', unitId: unitA, odometerKm: 50_000 });
  const plan = { targetType: 'vehicle', targetId, title: 'Oil change', intervalKm: 10_000, nextDueKm: 50_000 };
  const planId = await admin.add('preventivePlan', plan);
  const { occurrence } = (await admin.records()).get('preventivePlan', planId);
  await admin.must(['preventivePlan open', planId, { occurrence }]);
  const [{ id }] = (await admin.records()).find('workOrder', 'planId', planId);
  const person = await app.visit(technician, `/work-orders/${id}`);
  await person.tap('Start');
  await person.tap('Finish');
  await person.fill({ 'Odometer (km)': '500100', Note: 'Oil and filter' });
  await person.tap('Finish order');
  await person.sees('Is this reading right?');
  await person.tap('Go back');
  await person.fill({ 'Odometer (km)': '50100' });
  await person.tap('Finish order');
  await person.sees(/^Next service · .*km/);
  await expect
    .poll(async () => (await admin.records()).all('maintenanceRecord'))
    .toMatchObject([{ odometerKm: 50_100, doneBy: technician.user.id, notes: 'Oil and filter' }]);
});

test('a status change appears live in a second browser', async () => {
  const { admin, technician, id } = await assignedOrder();
  const office = await app.visit(admin, `/work-orders?open=${id}`, { viewport: DESKTOP });
  await office.sees('Reassign');
  const field = await app.visit(technician, `/work-orders/${id}`);
  await field.tap('Start');
  await office.sees('Assigned → In progress');
  expect(await office.page.getByRole('button', { name: 'Pause', exact: true }).count()).toBe(1);
});

test('a status change that lost is explained, while the comment made with it is kept and a manager told', async () => {
  const { admin, technician, id } = await assignedOrder();
  const field = await app.visit(technician, `/work-orders/${id}`);
  await field.goOffline();
  await field.tap('Start');
  await field.tap('Add comment');
  await field.fill({ Comment: 'The valve is cracked' });
  await field.tap('Post comment');
  await field.stopsSeeing('Post comment');
  await admin.must(['workOrder status', id, { from: 'assigned', to: 'cancelled' }]);
  await field.goOnline();
  await field.sees('This order was changed to "Cancelled" before your change to "In progress" arrived');
  await field.sees('Order cancelled');

  const office = await app.visit(admin);
  await office.tap('Late notes on orders');
  await office.tap('Open order');
  await office.sees('The valve is cracked');
  expect((await admin.records()).get('workOrder', id).status).toBe('cancelled');
});

test("the form says when equipment is under warranty, and Home's overdue count opens its list", async () => {
  const { admin, unitA } = await assignedOrder();
  await admin.add('equipment', { name: 'Boiler', unitId: unitA, warrantyEnd: addDays(today(), 90) });
  const person = await app.visit(admin, '/work-orders/form');
  await person.fill({ Title: 'No hot water', 'Due date': addDays(today(), -2) });
  await person.field('Linked to').selectOption('equipment');
  await person.tap('Save');
  await person.sees('Choose the equipment');
  await person.choose('Equipment', 'Boiler');
  await person.sees('Boiler is under warranty until');
  await person.tap('Save');
  await person.sees('#2 · Corrective');
  await person.tap('Edit');
  await person.field('Priority').selectOption('urgent');
  await person.tap('Save');
  await person.sees('#2 · Corrective');
  await person.tap('Home');
  await person.tap('Overdue orders');
  await person.sees('No hot water');
  await person.sees(/^Urgent$/);
  expect(await person.text('Leaking tap').count()).toBe(0);
});

test('from a machine, a technician records past work and opens an order with a file', async () => {
  const { admin, technician, unitA } = await assignedOrder();
  const pump = await admin.add('equipment', { name: 'Pump', unitId: unitA });
  const person = await app.visit(technician, `/equipment/${pump}`);
  await person.tap('Record work');
  await person.fill({ 'What was done': 'Greased', 'Cost (USD)': '12.50' });
  await person.tap('Save');
  await person.sees(/1 job · .*12\.50 in all/);
  await person.tap('New order');
  await person.fill({ Title: 'Cracked housing' });
  const [chooser] = await Promise.all([person.page.waitForEvent('filechooser'), person.tap('Add files')]);
  await chooser.setFiles({ name: 'quote.csv', mimeType: 'text/csv', buffer: Buffer.from('part,price\nhousing,90\n') });
  await person.sees('quote.csv');
  await person.tap('Save');
  await person.sees('#2 · Corrective');
  const [order] = (await admin.records()).find('workOrder', 'targetId', pump);
  await expect
    .poll(async () => (await admin.records()).all('attachment'), { timeout: 30_000 })
    .toMatchObject([{ parentId: order.id, uploadState: 'uploaded' }]);
});
