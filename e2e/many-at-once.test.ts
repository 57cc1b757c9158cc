import { expect, test } from 'vitest';
import { newId } from '@fmm/server/testing';
import { foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();

async function townWith(kinds: Record<string, number>) {
  const town = await foundTestTown(app.server);
  const creates = Object.entries(kinds).flatMap(([name, count]) =>
    Array.from({ length: count }, (_, at) => [
      'asset create',
      newId(),
      { tag: `${name[0]}${at}`, name, unitId: town.unitA, valueCents: 100 },
    ]),
  );
  await town.admin.must(...creates);
  const named = async (name) => (await town.admin.records()).all('asset').filter((asset) => asset.name === name);
  return { ...town, named, ids: creates.map(([, id]) => id) };
}

/** Counts what the page itself sees, so a tap to put the cursor in a field counts too. */
async function tapsTo({ page }, job: () => Promise<void>): Promise<number> {
  await page.evaluate(`window.taps = 0; window.onpointerdown = () => void window.taps++`);
  await job();
  return page.evaluate('window.taps');
}

test('offline, 300 values are corrected and 40 chairs written off in at most eight taps each', async () => {
  const { admin, named } = await townWith({ Desk: 300, Chair: 40 });
  const person = await app.visit(admin, '/assets');
  await person.sees('C0');
  await person.goOffline();
  const search = (words) => person.page.getByPlaceholder('Search tag').fill(words);

  await search('desk');
  await person.stopsSeeing('Chair');
  const correcting = await tapsTo(person, async () => {
    for (const name of ['Select', 'Select all', 'Edit', 'Value']) await person.tap(name);
    await person.tap(person.page.getByRole('dialog').getByRole('textbox'));
    await person.page.keyboard.type('250');
    await person.tap('Save');
    await person.sees('300 assets changed');
  });

  await search('chair');
  await person.stopsSeeing('Desk');
  const writingOff = await tapsTo(person, async () => {
    for (const name of ['Select', 'Select all', 'Write off', 'Beyond repair']) await person.tap(name);
    await person.tap(person.field('Reference (optional)'));
    await person.page.keyboard.type('Decree 12');
    await person.tap('Write off');
    await person.sees('Write-off (number pending)');
  });
  expect([correcting, writingOff]).toEqual([6, 6]);

  await person.goOnline();
  await person.sees('Write-off #1');
  expect((await named('Desk')).map(({ valueCents }) => valueCents)).toEqual(Array(300).fill(25_000));
  expect((await named('Chair')).map(({ status }) => status)).toEqual(Array(40).fill('disposed'));

  for (const name of ['Reverse', /^Only these assets/, 'C1 Chair', 'Done', 'Found again', 'Put back'])
    await person.tap(name);
  await person.sees('1 reversed');
  await person.tap(/^Print/);
  const paper = await person.page.locator('#printed-page').getAttribute('srcdoc');
  for (const text of ['Decree 12', 'C39', '40 assets', 'Found again']) expect(paper).toContain(text);
});

test('an own field is added in the form and renamed, and deleting a selection says what must stay', async () => {
  const { admin, ids, named, unitA, unitB } = await townWith({ Desk: 2 });
  const person = await app.visit(admin, `/assets/${ids[0]}`);
  for (const name of ['Edit', 'Poor', 'Add a field']) await person.tap(name);
  await person.fill({ 'Name of the field': 'Inv. no. [old]' });
  await person.tap('Add the field');
  await person.fill({ Brand: 'Acme', 'Inv. no. [old]': 'N-77' });
  // A colleague's edit of another field must outlive the open form.
  await admin.must(['asset update', ids[0], { extra: { Fund: 'Health' } }]);
  await person.tap('Save');
  await person.sees('N-77');
  for (const name of ['Edit', 'Rename or remove', /^Inv\. no/]) await person.tap(name);
  await person.fill({ 'Name of the field': 'Invoice' });
  await person.tap('Save');
  await expect
    .poll(async () => (await admin.records()).get('asset', ids[0]))
    .toMatchObject({ brand: 'Acme', condition: 'poor', extra: { Invoice: 'N-77', Fund: 'Health' } });

  await admin.must(['asset move', ids[0], { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]);
  await person.open('/assets');
  await person.sees('Unit B');
  for (const name of ['Select', 'Select all', 'Delete']) await person.tap(name);
  await person.sees('An asset with history can only be disposed of');
  await person.tap('Delete 1 asset');
  await expect.poll(async () => (await named('Desk')).map(({ id }) => id)).toEqual([ids[0]]);
});
