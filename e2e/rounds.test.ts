import { currentOrderId } from '@fmm/core';
import { sampleFiles } from '@fmm/server/testing';
import { expect, test } from 'vitest';
import { DESKTOP, foundTestTown, newId, setUpApp } from './support/harness';

const app = setUpApp();
const CHECKS = [
  { id: 'seal', text: 'Seal intact', kind: 'passFail', required: true },
  { id: 'hose', text: 'Hose sound', kind: 'passFail', required: true },
  { id: 'sign', text: 'Sign the tag' },
];
const PNG = { name: 'certificate.png', mimeType: 'image/png', buffer: Buffer.from(sampleFiles().png) };

async function school(count, checklist = CHECKS) {
  const { admin, unitA: unitId } = await foundTestTown(app.server);
  const contractId = await admin.add('contract', { supplierName: 'Fire Co', originalValueCents: 1000 });
  const routine = { title: 'Extinguisher check', intervalMonths: 1, checklist, contractId };
  const nextDueAt = app.server.services.now().slice(0, 10);
  const intents = Array.from({ length: count }, (_, at) => {
    const [assetId, targetId, place] = [newId(), newId(), { name: 'Extinguisher', unitId }];
    const location = `Room ${1 + Math.floor(at / 4)}`;
    return [
      ['asset create', assetId, { ...place, tag: `E-${at + 1}`, category: 'Extinguishers', location }],
      ['equipment create', targetId, { ...place, assetId, capacity: '6 kg' }],
      ['preventivePlan create', newId(), { ...routine, targetType: 'equipment', targetId, nextDueAt }],
    ];
  });
  await admin.must(...intents.flat());
  return { admin, unitId, contractId, technician: await admin.invite('technician', [unitId]) };
}

const inHand = (person, tag) => person.page.getByRole('heading', { name: tag, exact: true }).waitFor();
const step = (person, text, answer) => person.page.getByRole('group', { name: text }).getByLabel(answer);
const printed = (person) => person.page.frameLocator('#printed-page').locator('body').textContent();

async function addFile(person, button) {
  const chooser = person.page.waitForEvent('filechooser');
  await person.tap(button);
  await (await chooser).setFiles(PNG);
}

test('offline on a phone, 40 extinguishers take at most 50 taps: one fails, and one is not found', async () => {
  const { admin, technician } = await school(40);
  const person = await app.visit(technician);
  const { page } = person;
  let taps = 0;
  await page.exposeFunction('noteTap', () => taps++);
  const countTaps = () => page.evaluate('addEventListener("pointerdown", () => noteTap(), true)');
  await countTaps();
  await person.goOffline();
  await person.tap(/^Agenda/);
  await person.tap('Unit A: 40 extinguishers');

  // A hand scanner types wherever the cursor is, and ends with Enter.
  const scan = (tag) => page.keyboard.type(`${tag}\n`);
  for (let number = 1; number <= 40; number++) {
    await inHand(person, `E-${number}`);
    if (number === 21) {
      await page.reload();
      await inHand(person, 'E-21');
      await countTaps();
    }
    if (number % 7 === 2) await scan(`E-${number}`);
    if (number === 7) {
      await person.tap(step(person, 'Hose sound', 'Fail'));
      await person.tap('Mark as failed');
      await person.tap('The rest pass');
    } else if (number === 30) await person.tap('Not found');
    // Either end in turn, since quick taps on one spot are a double tap.
    else await page.getByRole('button', { name: 'All pass' }).click({ position: { x: number % 2 ? 20 : 150, y: 30 } });
  }
  await person.sees('39 of 40 checked · 1 with a failure · 1 not found');
  await person.tap('Finish the round');
  await person.tap('Routine round');
  await person.tap('Finish and close the orders');
  await person.sees('Round finished');
  expect(taps).toBeGreaterThan(40);
  expect(taps).toBeLessThanOrEqual(50);

  await person.goOnline();
  const db = await admin.records();
  const tagOf = ({ targetId }) => db.get('asset', db.get('equipment', targetId).assetId).tag;
  expect(db.all('maintenanceRecord').map(({ notes }) => notes)).toEqual(Array(39).fill('Routine round'));
  expect(db.find('workOrder', 'type', 'corrective').map(tagOf)).toEqual(['E-7']);
  const due = db.all('preventivePlan').filter(({ lastDoneAt }) => !lastDoneAt);
  expect(due.map((plan) => [tagOf(plan), db.get('workOrder', currentOrderId(plan)).status])).toEqual([
    ['E-30', 'open'],
  ]);
});

test('a round asks for numbers and photos, takes a slip back, and is signed', async () => {
  const pressure = { id: 'bar', text: 'Pressure', kind: 'number', required: true, min: 10, max: 14, unit: 'bar' };
  const { admin, technician, unitId } = await school(3, [CHECKS[0], pressure, { text: 'Gauge', kind: 'photo' }]);
  const person = await app.visit(technician, `/agenda/round?unit=${unitId}&work=Extinguisher check`);
  await person.tap('Not found');
  await inHand(person, 'E-2');
  await person.tap('Undo');
  await inHand(person, 'E-1');
  await person.fill({ 'Tag or code': 'X-9\n' });
  await person.sees('Asset not found');
  await person.fill({ 'Tag or code': 'E-3\n' });
  await person.tap('All pass');
  await person.sees('This still needs an answer.');
  await person.page.keyboard.type('12');
  await addFile(person, 'Take photo');
  await person.sees('Photo taken');
  await person.tap('All pass');
  await inHand(person, 'E-1');

  await person.tap('Home');
  await person.tap('Continue the round at Unit A');
  await person.tap('Finish the round');
  await person.sees('2 machines were not checked, and stay due.');
  await person.fill({ Note: 'Wing closed' });
  await person.tap('Add a signature');
  await person.tap('Sign with my typed name');
  await person.fill({ "Signer's name": 'The caretaker' });
  await person.tap('Finish and close the orders');
  await person.sees('The caretaker (signed by typing)');
  await expect.poll(async () => (await admin.records()).all('maintenanceRecord').length).toBe(1);
  const answers = (await admin.records()).all('checklistAnswer');
  expect(answers.map(({ kind, measured }) => measured ?? kind).sort()).toEqual([12, 'passFail', 'photo']);
});

test("offline, a contractor gets a work sheet, their visit is recorded once, and the building's proof tells of it", async () => {
  const { admin, unitId, contractId } = await school(3);
  const person = await app.visit(admin, '/agenda?view=buildings', { viewport: DESKTOP });
  await person.goOffline();
  await person.tap(person.page.getByRole('row', { name: 'Unit A: 3 extinguishers' }).getByRole('checkbox'));
  await person.tap('Work sheet');
  expect(await printed(person)).toMatch(/Room 1 · E-3 Extinguisher.*Hose sound/);
  await person.tap('Record visit');
  await person.fill({ 'Certificate number': 'C-77' });
  await addFile(person, 'Add files');
  await person.sees('certificate');
  await person.tap('Record visit');
  await person.sees("Contractor's visit ·");
  await person.tap('E-2 Extinguisher');
  await person.tap('Visit and certificate');
  await person.page.getByRole('button', { name: /^Open certificate/ }).waitFor();

  await person.open(`/contracts/${contractId}`);
  for (const text of ['3 plans', '100% (3 of 3)']) await person.sees(text);
  await person.open(`/compliance?unit=${unitId}`);
  await person.tap('Maintenance proof');
  await person.tap('Name one');
  await person.fill({ Name: 'An Engineer', 'Professional registration': 'R-1' });
  await person.tap('Save');
  await person.tap('Export PDF');
  expect(await printed(person)).toMatch(/6 kg.*Every month.*Fire Co · Certificate C-77.*An Engineer · R-1/);
  await person.goOnline();
  await expect.poll(async () => (await admin.records()).all('attachment')[0]?.uploadState).toBe('uploaded');
});
