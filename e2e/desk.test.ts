import { addDays } from '@fmm/core';
import { expect, test } from 'vitest';
import { DESKTOP, foundTestTown, newId, setUpApp } from './support/harness';

const app = setUpApp();
const today = new Date().toISOString().slice(0, 10);

/** Some machines in unit A and one in unit B, each with a check that is overdue. */
async function townWithChecks(count: number) {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  const technician = await admin.invite('technician', [unitA]);
  const machines = Array.from({ length: count + 1 }, (_, at) => ({ id: newId(), at }));
  const routine = { title: 'Check', intervalMonths: 6, nextDueAt: addDays(today, -1), estimatedMinutes: 30 };
  await admin.must(
    ...machines.flatMap(({ id, at }) => [
      [
        'equipment create',
        id,
        { name: at < count ? `Extinguisher ${at}` : 'Far pump', unitId: at < count ? unitA : unitB },
      ],
      ['preventivePlan create', newId(), { targetType: 'equipment', targetId: id, ...routine }],
    ]),
  );
  return { admin, technician, unitA };
}

test('a planner hands out 131 orders from the grid, offline, and hears of the one that cannot go', async () => {
  const { admin, technician } = await townWithChecks(131);
  const { displayName, id } = technician.user;
  const planner = await app.visit(admin);
  await planner.goOffline();
  await planner.tap('Workload');
  await planner.tap(/^Unassigned .* 66 h · 132 jobs/);
  for (const button of ['Select', 'Select all', 'Assign']) await planner.tap(button);
  await planner.choose('Assignee', displayName);
  await planner.tap('Assign');
  await planner.sees(/#132 Check: Far pump/);
  await planner.tap('Change the other 131');
  await planner.sees('Changed 131 of 132');
  await planner.tap('Back');
  await planner.tap(/65.5 \/ .* 131 jobs · Overbooked/);
  await planner.goOnline();
  expect((await admin.records()).find('workOrder', 'assigneeId', id)).toHaveLength(131);

  await planner.open('/work-orders?type=preventive');
  await planner.choose('Assignee', 'Unassigned');
  await planner.stopsSeeing(/Extinguisher/);
  for (const button of ['Select', 'Select all', 'Postpone']) await planner.tap(button);
  await planner.fill({ 'New date': addDays(today, 9), Reason: 'No access' });
  await planner.tap('Postpone');
  await planner.sees('Changed 1 of 1');
});

test("the rail marks the area, works by keyboard and guards a form, and a manager's Home tells how things stand", async () => {
  const { admin, unitA } = await townWithChecks(2);
  await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA });
  const manager = await app.visit(admin, '/plans/form', { viewport: DESKTOP });
  const rail = manager.page.getByRole('navigation');
  const marked = () => rail.locator('[aria-current]').getAttribute('aria-label');
  expect(await marked()).toBe('Plans');

  await manager.fill({ Title: 'Half typed' });
  await rail.getByRole('link', { name: 'Agenda, 3 waiting' }).press('Enter');
  await manager.tap('Discard');
  await expect.poll(marked).toBe('Agenda, 3 waiting');
  await manager.tap('Back');
  for (const text of ['1 order to assign', '3 preventive jobs', '0% (0 of 3)', '2 jobs overdue now'])
    await manager.sees(text);
  await manager.tap(rail.getByRole('link', { name: 'Plans' }));
  await manager.page.waitForURL(/plans$/);
  await manager.page.goBack();
  await expect.poll(marked).toBe('Home');
  await manager.tap(/^Unit A/);
  await manager.sees('2 jobs came due');
  expect(await marked()).toBe('Compliance');

  await manager.page.setViewportSize({ width: 1000, height: 800 });
  await rail.waitFor({ state: 'detached' });
  await manager.sees('2 jobs came due');
});
