import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';
import { upload } from './support/upload';

const app = setUpApp();
const HEADER = 'Description,Qty,Unit price,Total\n';
const lines = (cents) => [{ description: 'Roof repair', qty: 1, unitPriceCents: cents, totalCents: cents }];

async function withContract(originalValueCents = 1_000_000) {
  const { admin } = await foundTestTown(app.server);
  const contractId = await admin.add('contract', { supplierName: 'Roofers', originalValueCents });
  return { admin, contractId, budgets: async () => (await admin.records()).all('budget') };
}

test('acceptance check 4: 10,000.00 with an addendum of 2,000.00 and an expense of 1,000.00 leaves 11,000.00', async () => {
  const { admin } = await foundTestTown(app.server);
  const person = await app.visit(admin, '/contracts');
  await person.tap('Add contract');
  await person.fill({ Supplier: 'Roofers' });
  await person.page.getByLabel(/^Original value/).fill('10,000.00');
  await person.tap('Save');
  for (const [action, amount] of [
    ['Adjust value', '2000'],
    ['Add expense', '1000'],
  ]) {
    await person.tap(action);
    await person.page.getByLabel(/^Amount/).fill(amount);
    await person.tap('Save');
    await person.stopsSeeing(/^Amount/);
  }
  await person.sees(/\D11,000\.00 available/);
  await person.sees(/^8%$/);
});

test('acceptance check 5: a budget of 12,000.00 on that contract is blocked', async () => {
  const { admin, contractId, budgets } = await withContract();
  await admin.add('contractAdjustment', { contractId, kind: 'addendum', valueCents: 200_000 });
  await admin.add('expense', { contractId, valueCents: 100_000 });
  const person = await app.visit(admin, `/contracts/${contractId}`);
  await person.tap('Type a budget');
  await person.tap('Add line');
  await person.fill({ Description: 'New roof', Quantity: '2.5' });
  await person.page.getByLabel(/^Unit price/).fill('4800');
  await person.tap('Save line');
  await person.tap('Accept lines');
  await person.sees(/Budget of \D+12,000\.00/);
  await person.tap('Approve');
  await person.sees('Insufficient balance');
  await expect.poll(budgets).toMatchObject([{ status: 'draft', totalCents: 1_200_000 }]);
});

test('acceptance check 6: a CSV of three rows shows three draft lines with their totals', async () => {
  const { admin, contractId, budgets } = await withContract();
  const person = await app.visit(admin, `/contracts/${contractId}`);
  await upload(
    person,
    'Upload budget',
    'offer.csv',
    `${HEADER}Paint,4,12.50,50.00\nBrushes,3,2.20,6.60\nLabour,2.5,30.00,75.00`,
  );
  for (const shown of ['3 draft lines', /^\D+50\.00$/, /^\D+6\.60$/, /^\D+75\.00$/, /^\D+131\.60$/])
    await person.sees(shown);
  await person.tap('Accept lines');
  await expect
    .poll(budgets)
    .toMatchObject([{ status: 'draft', totalCents: 13160, sourceAttachmentId: expect.any(String) }]);
});

test('a file chosen offline is kept and read later, and its lines are mended before they are accepted', async () => {
  const { admin, contractId, budgets } = await withContract();
  const person = await app.visit(admin, `/contracts/${contractId}`);
  await person.goOffline();
  await upload(
    person,
    'Upload budget',
    'offer.csv',
    `${HEADER}Screws,400,0.087,34.80\nCable,2.5,10.05,25.15\nDelivery,,,5.00\nTotal,,,64.95`,
  );
  await person.sees('extraction needs the server');
  await person.page.reload();
  await person.sees('extraction needs the server');
  await person.goOnline();
  await person.sees('2 lines must be mended');
  await person.sees(/prints a total of \D+64\.95, but these lines add up to \D+59\.95/);
  await person.tap('Accept lines');
  await person.sees('Line 1 needs mending');
  await person.tap('Include row 4');
  await person.tap('Keep all totals');
  await person.stopsSeeing('prints a total');
  await person.tap('Accept lines');
  await expect
    .poll(budgets)
    .toMatchObject([{ totalCents: 6495, lines: [{ qty: 1 }, { qty: 1 }, { description: 'Delivery' }] }]);
});

test('a sheet without totals is multiplied out on request, and a line that may be a sum is asked about', async () => {
  const { admin, contractId } = await withContract();
  const person = await app.visit(admin, `/contracts/${contractId}`);
  const totals = async () => (await admin.records()).all('budget').map(({ totalCents }) => totalCents);
  await upload(person, 'Upload budget', 'parts.csv', 'Description,Qty,Unit price\nValve,2,7.50\nSeal,5,1');
  await person.sees('No values found; enter manually');
  await person.tap('Fill in quantity × price for 2 rows');
  await person.stopsSeeing('No values found');
  await person.tap('Accept lines');
  await expect.poll(totals).toEqual([2000]);

  await person.open(`/contracts/${contractId}`);
  await upload(person, 'Upload budget', 'work.csv', 'Service,Amount\nSurvey,10\nReport,20\nRepairs,30');
  await person.tap('“Repairs” is a line of its own');
  await person.stopsSeeing('equals the sum of the rows');
  await person.tap('Accept lines');
  await expect.poll(totals).toContain(6000);
});

test('a sheet without values asks for lines by hand, and a PDF is shown beside them', async () => {
  const { admin, contractId } = await withContract();
  const person = await app.visit(admin, `/contracts/${contractId}`);
  await upload(person, 'Upload budget', 'letter.csv', 'Dear customer,\nour offer follows');
  await person.sees('No values found; enter manually');
  await person.tap('Back');
  const page = await person.page.context().newPage();
  await page.setContent('<h1>Offer for the roof</h1>');
  const pdf = await page.pdf();
  await page.close();
  await upload(person, 'Upload budget', 'offer.pdf', pdf);
  await person.page.locator('canvas').first().waitFor();
  await person.sees('Add line');
  await expect
    .poll(async () => (await admin.records()).find('attachment', 'mime', 'application/pdf'))
    .toMatchObject([{ uploadState: 'uploaded' }]);
});

test('of two budgets approved offline that do not fit together, the second is told "Insufficient balance"', async () => {
  const { admin, contractId, budgets } = await withContract();
  const managers = [];
  for (const cents of [600_000, 700_000]) {
    const id = await admin.add('budget', { contractId, lines: lines(cents) });
    const person = await app.visit(await admin.invite('manager'), `/budgets/${id}`);
    await person.goOffline();
    await person.tap('Approve');
    await person.sees('Approve this budget?');
    await person.tap('Approve');
    await person.sees('once the server has checked the balance');
    managers.push(person);
  }
  for (const person of managers) await person.goOnline();
  await managers[1].sees(/^Draft$/);
  await managers[1].tap(/attention/i);
  await managers[1].sees('Insufficient balance');
  expect((await budgets()).filter(({ status }) => status === 'approved')).toMatchObject([{ totalCents: 600_000 }]);
});

test('a viewer reads a contract and its over-run, with nothing to change it', async () => {
  const { admin, contractId } = await withContract(100_000);
  await admin.add('expense', { contractId, valueCents: 125_000 });
  const person = await app.visit(await admin.invite('viewer'), `/contracts/${contractId}`);
  await person.sees(/Over-run: .*250\.00/);
  await person.sees(/^100%$/);
  expect(await person.page.getByRole('button', { name: /Edit|Delete|Add|Upload|Adjust|Suspend/ }).count()).toBe(0);
});

test('a final invoice typed as "6.000" is asked about, closing frees the rest, and paying it twice is questioned', async () => {
  const { admin, contractId } = await withContract();
  const id = await admin.add('budget', { contractId, lines: lines(800_000) });
  await admin.must(['budget status', id, { from: 'draft', to: 'approved' }]);
  const person = await app.visit(admin, `/budgets/${id}`);
  await person.tap('Record expense');
  await person.page.getByLabel(/^Amount/).fill('6.000');
  await person.sees('What does 6.000 mean?');
  await person.tap('6000.00');
  await person.tap('Save');
  await person.stopsSeeing(/^Amount/);
  await person.tap('Close budget');
  await person.sees(/frees the \D+2,000\.00/);
  await person.tap('Close budget');
  await person.sees('Undo closing');
  await person.tap('Contract');
  await person.sees(/\D4,000\.00 available/);
  await person.tap('Add expense');
  await person.page.getByLabel(/^Amount/).fill('6000');
  await person.choose('Budget', 'Roof repair');
  await person.tap('Save');
  await person.sees('It may be paid twice');
});

test("a manager's offline edit of a draft keeps a line that another added meanwhile", async () => {
  const { admin, contractId, budgets } = await withContract();
  const id = await admin.add('budget', { contractId, lines: lines(1000) });
  const person = await app.visit(await admin.invite('manager'), `/budgets/${id}`);
  await person.goOffline();
  await admin.must(['budget update', id, { lines: [...lines(1000), { ...lines(50)[0], description: 'Nails' }] }]);
  await person.tap('Edit');
  await person.tap('Edit line 1');
  await person.fill({ Quantity: '2' });
  await person.tap('Save line');
  await person.tap('Accept lines');
  await person.sees(/Budget of \D+20\.00/);
  await person.goOnline();
  await expect.poll(budgets).toMatchObject([{ totalCents: 2050, lines: [{ qty: 2 }, { description: 'Nails' }] }]);
});
