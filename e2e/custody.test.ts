import type { Intent } from '@fmm/core';
import { newId } from '@fmm/server/testing';
import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();

/** Ana heads unit A and all that is in it. */
async function townWithHead(assets: number) {
  const town = await foundTestTown(app.server);
  const { admin, unitA } = town;
  const [ana, bo] = [
    await admin.add('custodian', { name: 'Ana Sample' }),
    await admin.add('custodian', { name: 'Bo Sample' }),
  ];
  const chairs = Array.from({ length: assets }, (_, at): Intent => [
    'asset create',
    newId(),
    { tag: `C${at}`, name: 'Chair', unitId: unitA, location: `Room ${at % 2}`, valueCents: 1000 },
  ]);
  await admin.must(['unit appoint', unitA, { headId: ana }], ...chairs);
  return { ...town, ana, bo, chairIds: chairs.map(([, id]) => id) };
}

test("on a phone, offline, a leaving head's 300 assets go to a successor, signed, in at most eight taps", async () => {
  const { admin, unitA, ana, bo } = await townWithHead(300);
  const person = await app.visit(await admin.invite('manager'), '/');
  const { page } = person;
  await person.goOffline();
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1), true),
  );

  for (const name of [/^Custodians/, 'Ana Sample', 'Hand over everything']) await person.tap(name);
  await person.choose('Custodian', 'Bo Sample');
  await person.tap('Retire Ana Sample as a custodian');
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y } = await pad.boundingBox();
  await page.mouse.move(x + 40, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 80, { steps: 5 });
  await page.mouse.up();
  await person.tap('Hand over');
  await person.sees('Signed paper');
  expect(Number(await page.evaluate(() => sessionStorage.taps))).toBeLessThanOrEqual(8);

  await person.goOnline();
  await person.sees('Handover #1');
  const db = await admin.records();
  expect(db.find('asset', 'custodianId', bo)).toHaveLength(300);
  expect([db.get('unit', unitA).headId, db.get('custodian', ana).retiredAt]).toEqual([bo, expect.any(String)]);
  expect(db.all('paper')).toMatchObject([
    { signatures: [{ party: 0, name: 'Bo Sample', drawing: expect.any(String) }] },
  ]);
});

test("from a unit's page a technician hands a room to someone new, prints their list, and moves an asset on", async () => {
  const { admin, unitA, unitB, bo, chairIds } = await townWithHead(3);
  const person = await app.visit(await admin.invite('technician', [unitA, unitB]), '/');
  for (const name of [/^Units/, 'Unit A', 'Room 0', 'Hand over', 'New custodian']) await person.tap(name);
  await person.fill({ Name: 'Cy Sample' });
  for (const name of ['Save', 'Hand over']) await person.tap(name);
  await person.sees('Ana Sample → Cy Sample');

  for (const name of [/^Custodian\s*Cy Sample/, 'Print list']) await person.tap(name);
  expect(await person.page.locator('#printed-page').getAttribute('srcdoc')).toMatch(/Cy Sample.*C0.*C2.*20\.00/);
  await person.tap('Show in the register');
  await person.stopsSeeing('C1');

  await person.open(`/assets/${chairIds[0]}`);
  await person.sees('In the care of Cy Sample');
  await person.tap('Move');
  await person.tap('Unit B');
  await person.choose('New custodian \\(optional\\)', 'Bo Sample');
  await person.tap('Move asset');
  await person.sees('Until then with Cy Sample');
  await expect
    .poll(async () => (await admin.records()).get('asset', chairIds[0]))
    .toMatchObject({ unitId: unitB, custodianId: bo });
});
