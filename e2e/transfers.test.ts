import { addDays, type Intent } from '@fmm/core';
import { expect, test } from 'vitest';
import { foundTestTown, newId, setUpApp } from './support/harness';

const app = setUpApp();

async function townWithChairs(count: number) {
  const town = await foundTestTown(app.server);
  const ids = Array.from({ length: count }, () => newId());
  const tags = ids.map((_, at) => `CH-${String(at + 1).padStart(2, '0')}`);
  const chair = (at: number) => ({ tag: tags[at], name: 'Chair', unitId: town.unitA, location: `Room ${at % 2}` });
  await town.admin.must(...ids.map((id, at): Intent => ['asset create', id, chair(at)]));
  const tagsIn = async (unitId: string) =>
    (await town.admin.records())
      .find('asset', 'unitId', unitId)
      .map(({ tag }) => tag)
      .sort();
  return { ...town, ids, tags, tagsIn };
}

test('ten chairs are sent with receipt while offline; the destination receives nine and refuses one', async () => {
  const { admin, unitA, unitB, tags, tagsIn } = await townWithChairs(10);
  const sender = await app.visit(await admin.invite('technician', [unitA]), '/transfers');
  const receiver = await app.visit(await admin.invite('technician', [unitB]));

  await sender.goOffline();
  await sender.tap('Move assets');
  await sender.tap('Unit B');
  await sender.tap('Send with receipt');
  await sender.field('Tag or code').pressSequentially(`${tags[0]}\n${tags[0]}\n`);
  await sender.sees('CH-01 Chair: Already on the list');
  await sender.fill({ 'Tag or code': tags.slice(1).join('\n') });
  await sender.sees(/^10 assets/);
  await sender.tap('Send transfer');
  await sender.sees('Transfer (number pending)');
  await sender.goOnline();
  await sender.sees('Transfer #1');

  await receiver.tap('1 transfer to receive');
  await receiver.tap('Receive or refuse');
  await receiver.fill({ 'Tag or code': tags.slice(0, 8).join('\n') });
  await receiver.tap('CH-09 Chair');
  await receiver.sees('9 of 10 ticked');
  await receiver.page.reload();
  await receiver.sees('9 of 10 ticked');
  await receiver.tap('Receive 9');
  await sender.sees('1 of 10 assets not yet received');
  await receiver.tap('CH-10 Chair');
  await receiver.tap('Refuse 1');
  await receiver.fill({ Note: 'Broken leg' });
  await receiver.tap('Refuse');
  await receiver.tap('View transfer');
  for (const person of [sender, receiver]) {
    for (const text of ['9 received', '1 refused', 'Broken leg']) await person.sees(text);
  }
  expect([await tagsIn(unitA), await tagsIn(unitB)]).toEqual([['CH-10'], tags.slice(0, 9)]);
});

test('ticks wait for whoever leaves, are not offered for a recall, and go once they are confirmed', async () => {
  const { admin, unitA, unitB, ids } = await townWithChairs(3);
  const load = { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed', assetIds: ids, withReceipt: true };
  const person = await app.visit(admin, `/transfers/${await admin.add('transfer', load)}`);
  await person.tap('Receive or refuse');
  await person.field('Tag or code').pressSequentially('CH-01');
  await person.page.keyboard.press('Tab');
  await person.page.keyboard.type('stray\n');
  await person.sees('stray: Asset not found');
  for (const name of ['Back', 'Leave', 'Recall']) await person.tap(name);
  await person.sees('0 of 3 ticked');
  for (const name of ['Back', 'Receive or refuse']) await person.tap(name);
  await person.sees('stray: Asset not found');
  await person.tap('Receive 1');
  await person.sees('0 of 2 ticked');
  await expect.poll(() => person.page.evaluate(() => Object.keys(localStorage).join())).not.toContain('ticks');
});

test('Home leads back to a transfer that was being filled when the app closed', async () => {
  const { admin } = await townWithChairs(2);
  const person = await app.visit(admin, '/transfers/form');
  await person.fill({ 'Tag or code': 'CH-01\nCH-02\n' });
  await person.sees(/^2 assets/);
  await person.open('/');
  await person.tap('A transfer that you have not sent');
  for (const name of ['Unit B', 'Send transfer']) await person.tap(name);
  await person.sees('Transfer #1');
  await person.tap('Home');
  await person.sees('Transfers');
  await person.stopsSeeing('A transfer that you have not sent');
});

test('"Move everything" empties one room, and a selection is sent and recalled', async () => {
  const { admin, unitA, unitB, tagsIn } = await townWithChairs(4);
  const person = await app.visit(admin, `/assets?unit=${unitA}`);
  await person.tap('Move everything');
  await person.tap(/^Room 1/);
  await person.tap('Unit B');
  await person.tap('Send transfer');
  await person.sees('Transfer #1');
  expect(await tagsIn(unitB)).toEqual(['CH-02', 'CH-04']);

  await person.tap('Back');
  await person.tap('Select');
  await person.tap('Select all');
  await person.tap('Move');
  await person.tap('Unit B');
  await person.tap('Send with receipt');
  await person.tap('Send transfer');
  await person.tap('Recall');
  await person.tap('Tick all');
  await person.tap('Recall 2');
  await person.sees('Recall 2 assets?');
  await person.tap('Recall');
  await person.sees('Nothing left in transit');
  await expect.poll(async () => (await admin.records()).find('transfer', 'status', 'closed')).toHaveLength(2);
  expect(await tagsIn(unitA)).toEqual(['CH-01', 'CH-03']);
});

test('a scanned asset is moved in three taps, undone and then disposed of', async () => {
  const { admin, ids } = await townWithChairs(1);
  const person = await app.visit(admin, '/scan');
  await person.fill({ 'Tag or code': 'ch-01\n' });
  for (const name of ['Move', 'Unit B', 'Move asset']) await person.tap(name);
  await person.sees('Unit A → Unit B');
  await person.tap('Undo last move');
  await person.tap('Undo the move');
  await person.sees('Unit B → Unit A');
  for (const name of ['Status', 'Disposed', 'Save status']) await person.tap(name);
  await person.sees('Give a reason for the disposal');
  for (const name of ['Sold', 'Save status']) await person.tap(name);
  await expect
    .poll(async () => (await admin.records()).get('asset', ids[0]))
    .toMatchObject({ status: 'disposed', location: 'Room 0' });
});

test('a technician who moves an asset away is told that it has left, and a viewer gets no controls', async () => {
  const { admin, unitA, ids } = await townWithChairs(1);
  const viewer = await app.visit(await admin.invite('viewer'), `/assets/${ids[0]}`);
  const technician = await app.visit(await admin.invite('technician', [unitA]), `/assets/${ids[0]}`);
  for (const name of ['Move', 'Unit B', 'Move asset']) await technician.tap(name);
  await technician.sees('It has left your units');
  await viewer.sees('Unit A → Unit B');
  const controls = viewer.page.getByRole('button', { name: /^(Move|Transfer|Status|Edit|Delete|Undo last move)$/ });
  expect(await controls.count()).toBe(0);
});

test('an overdue loan shows on Home, and one tap brings it back', async () => {
  const { admin, unitA, unitB, ids, tagsIn } = await townWithChairs(1);
  const today = new Date().toISOString().slice(0, 10);
  const dates = { movedAt: addDays(today, -9), returnBy: addDays(today, -2) };
  await admin.must(['asset move', ids[0], { fromUnitId: unitA, toUnitId: unitB, reason: 'Loan', ...dates }]);
  const person = await app.visit(admin);
  await person.sees('Overdue loan: CH-01 Chair');
  await person.tap('Return');
  await person.stopsSeeing('Overdue loan');
  await expect.poll(() => tagsIn(unitA)).toEqual(['CH-01']);
});

test('someone whose offline move lost is told, and moves the asset anyway', async () => {
  const { admin, unitA, unitB, ids, tagsIn } = await townWithChairs(1);
  const depot = await admin.add('unit', { name: 'Depot' });
  const person = await app.visit(await admin.invite('manager'), `/assets/${ids[0]}`);
  await person.goOffline();
  for (const name of ['Move', 'Depot', 'Move asset']) await person.tap(name);
  await person.sees('Unit A → Depot');
  // Waiting out the toast keeps the two moves further apart than a slow request can shift them.
  await person.stopsSeeing('Asset moved');
  await admin.must(['asset move', ids[0], { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]);
  await person.goOnline();
  await person.tap(/attention/);
  await person.sees('CH-01 was moved to Unit B after you made this move');
  await person.tap('Move anyway');
  await person.sees('All clear');
  expect(await tagsIn(depot)).toEqual(['CH-01']);
});

test('a loan needs its date, a refusal reaches the sender, and the rest of the load goes back at once', async () => {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  const assetIds = [];
  for (const tag of ['L1', 'L2', 'L3'])
    assetIds.push(await admin.add('asset', { tag, name: 'Lamp', unitId: unitA, location: `Room ${tag}` }));
  const [sender, borrower] = [await admin.invite('technician', [unitA]), await admin.invite('technician', [unitB])];
  const lender = await app.visit(sender, `/assets/${assetIds[0]}`);
  for (const name of ['Move', 'Unit B', 'Loan', 'Move asset']) await lender.tap(name);
  await lender.sees('A loan needs its return date');
  await lender.screenshot('loan-date');

  const returnBy = addDays(new Date().toISOString().slice(0, 10), 30);
  const load = { fromUnitId: unitA, toUnitId: unitB, reason: 'Fair', withReceipt: true, returnBy, assetIds };
  const id = await sender.add('transfer', load);
  await borrower.must(
    ['transfer receive', id, { assetIds: assetIds.slice(1) }],
    ['transfer refuse', id, { assetIds: assetIds.slice(0, 1), note: 'Damaged' }],
  );
  const home = await app.visit(sender);
  await home.sees('Unit B refused 1 asset');
  await home.screenshot('refusal');

  const holder = await app.visit(borrower, `/transfers/${id}`, { colorScheme: 'dark' });
  await holder.screenshot('lent-load');
  await holder.tap('Return 2 assets');
  await holder.tap('Return');
  await home.tap('1 transfer to receive');
  const back = (await admin.records()).find('transfer', 'fromUnitId', unitB)[0];
  await sender.must(['transfer receive', back.id, { assetIds }]);
  expect((await admin.records()).get('asset', assetIds[2])).toMatchObject({ location: 'Room L3', loan: null });
});

test("registering another unit's tag says that it is taken", async () => {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  await admin.add('asset', { tag: 'B1', name: 'Lamp', unitId: unitB });
  const person = await app.visit(await admin.invite('technician', [unitA]), '/assets/form');
  await person.fill({ Tag: 'B1', Name: 'Drill', 'Date acquired': '2072-01-06' });
  await person.tap('Save');
  await person.sees('is in the future');
  await person.screenshot('future-date');
  await person.tap('Yes, save it');
  await person.sees('It was not registered');
  await person.sees('Tag B1 is already taken');
});
