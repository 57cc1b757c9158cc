import { readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { faultsOn, SMALL_PHONE } from './support/accessibility';
import { DESKTOP, foundTestTown, newId, setUpApp, type Person } from './support/harness';
import { jumpTo } from './support/screen-addresses';

const app = setUpApp();
const PATIENTLY = { timeout: 15_000 };
let admin;

beforeAll(async () => {
  const town = await foundTestTown(app.server);
  admin = town.admin;
  const nextDueAt = app.server.services.now().slice(0, 10);
  const records = (at: number) => {
    const [unitId, targetId] = [at % 2 ? town.unitA : town.unitB, newId()];
    return [
      ['asset create', newId(), { tag: `C${at}`, name: `Item ${at}`, unitId, brand: 'Oakline', valueCents: at * 100 }],
      ['equipment create', targetId, { name: `Item ${at}`, unitId }],
      [
        'preventivePlan create',
        newId(),
        { targetType: 'equipment', targetId, title: 'Oil', intervalDays: 30, nextDueAt },
      ],
    ];
  };
  await admin.must(...Array.from({ length: 60 }, (_, at) => records(at + 1)).flat());
  await admin.add('workOrder', { title: '=Item()', unitId: town.unitA });
});

const rowsOf = ({ page }: Person) => page.getByRole('rowgroup').getByRole('row');
const rowAt = (person: Person, place: number) =>
  rowsOf(person).and(person.page.locator(`[aria-rowindex="${place + 1}"]`));

const rowsInView = (person: Person) =>
  rowsOf(person).evaluateAll((rows) => {
    const frame = rows[0]?.closest('[role=rowgroup]').getBoundingClientRect();
    const boxes = rows.map((row) => row.getBoundingClientRect());
    return boxes.filter(({ top, bottom }) => top >= frame.top && bottom <= Math.min(frame.bottom, innerHeight)).length;
  });

async function exported(person: Person): Promise<string[]> {
  const [download] = await Promise.all([person.page.waitForEvent('download'), person.tap('Export')]);
  return readFileSync(await download.path(), 'utf8')
    .trim()
    .split('\r\n');
}

const LONG_LISTS = ['/assets', '/equipment', '/plans', '/agenda', '/work-orders'];

test('18 rows fit at 1440 by 900, also beside an open record, and the table starts at 1024', async () => {
  const person = await app.visit(admin, '/no-such-page', { viewport: DESKTOP });
  for (const path of LONG_LISTS) {
    await jumpTo(person.page, path);
    await expect.poll(() => rowsInView(person), { ...PATIENTLY, message: path }).toBeGreaterThanOrEqual(18);
    await person.tap(rowAt(person, 2));
    await person.page.getByRole('button', { name: 'Close details' }).waitFor();
    await expect.poll(() => rowsInView(person), { ...PATIENTLY, message: path }).toBeGreaterThanOrEqual(18);
  }
  expect(await faultsOn(person)).toEqual([]);
  await jumpTo(person.page, '/agenda?view=month');
  expect(await faultsOn(person)).toEqual([]);
  await person.page.setViewportSize({ width: 1024, height: 768 });
  await person.page.getByRole('button', { name: 'Columns' }).waitFor();
  const { x, width } = await person.page.getByRole('grid').boundingBox();
  expect(x + width).toBeLessThan(1024);
});

test("a small phone gives the rows two-thirds of a list's first screen, and exports what the filter shows", async () => {
  const person = await app.visit(admin, '/no-such-page', { viewport: SMALL_PHONE });
  for (const path of ['/units', '/users', '/audit-log', ...LONG_LISTS]) {
    await jumpTo(person.page, path);
    const { y } = await person.page.locator('[data-row="0"]').filter({ visible: true }).boundingBox();
    expect(y, path).toBeLessThanOrEqual(SMALL_PHONE.height / 3);
  }
  await person.tap('Filter and sort');
  await person.choose('Unit', 'Unit A');
  await person.choose('Sort', 'Number');
  const lines = await exported(person);
  expect(lines).toHaveLength(1 + 31);
  expect(lines[1]).toMatch(/^61,'=Item\(\),,Unit A,/);

  await jumpTo(person.page, '/audit-log');
  expect((await exported(person)).filter((line) => /^C\d+ Item/.test(line))).toHaveLength(60);
});

test('the address keeps the search, filters and order, and the device keeps the columns', async () => {
  const person = await app.visit(admin, '/assets', { viewport: DESKTOP });
  const { page } = person;
  const steps = await page.evaluate(() => history.length);
  await person.sees(/1,830\.00/);
  await person.choose('Unit', 'Unit A');
  await person.tap('Sort by Value');
  await page.getByRole('main').getByRole('searchbox').pressSequentially('c1');
  for (const control of ['Columns', 'Brand', 'Done']) await person.tap(control);
  await page.waitForURL(/q=c1/);
  expect(await page.evaluate(() => history.length)).toBe(steps);

  await page.reload();
  await person.tap('Add asset');
  await page.waitForURL(/form/);
  await page.goBack();
  for (const text of ['6 rows', /76\.00/]) await person.sees(text);
  expect(await rowAt(person, 1).innerText()).toMatch(/Item 19\s+C19\s+Unit A\s+Oakline/);
  expect(await page.getByRole('columnheader', { name: 'Value' }).getAttribute('aria-sort')).toBe('descending');
});

test('Shift selects a range, and the arrow keys walk the rows and the record beside them', async () => {
  const person = await app.visit(admin, '/assets', { viewport: DESKTOP });
  const { page } = person;
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await person.tap('Select Item 3');
  await rowAt(person, 9).click({ modifiers: ['Shift'] });
  await person.sees('7 selected');
  await press('Shift+ArrowUp', 'Shift+ArrowUp');
  await person.sees('5 selected');
  await press('End', 'Space');
  await person.sees('6 selected');
  expect(await rowAt(person, 60).getAttribute('aria-selected')).toBe('true');
  await press('Control+a');
  await person.sees('60 selected');

  await press('Escape', 'Home');
  await rowAt(person, 1).and(page.locator(':focus')).waitFor();
  await press('Enter');
  await page.getByRole('heading', { name: 'Item 1' }).waitFor();
  await press('ArrowDown', 'ArrowDown');
  await page.getByRole('heading', { name: 'Item 3' }).waitFor();
  await press('Escape');
  await page.getByRole('button', { name: 'Close details' }).waitFor({ state: 'detached' });
  expect(await page.locator(':focus').innerText()).toMatch(/Item 3\s/);
});
