import { afterAll, expect, test } from 'vitest';
import { planRuns } from '../fleet/jobs';
import { openDueOrders } from '../preventive/jobs';
import { foundTestTown, newId, startStandIn } from '../testing';
import { startMailServer } from '../testing/mail-server';
import { sendSummaries } from './summary-mail';

const mail = await startMailServer();
const server = await startStandIn({ env: mail.env });
afterAll(() => server.stop().then(mail.stop));

const dayAhead = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
/** The server on a later day, at a time in UTC. The towns here are three hours behind. */
const at = (days: number, time: string) => ({ ...server.services, now: () => `${dayAhead(days)}T${time}:00.000Z` });
const summariesTo = ({ user }) => mail.lettersTo(user.email);

const town = () => foundTestTown(server, { timeZone: 'America/Sao_Paulo' });

const addPlan = async ({ admin, unitA }, nextDueAt: string) =>
  admin.add('preventivePlan', {
    targetType: 'equipment',
    targetId: await admin.add('equipment', { name: 'Pump', unitId: unitA, warrantyEnd: dayAhead(20) }),
    title: 'Greasing',
    intervalDays: 30,
    leadDays: 0,
    nextDueAt,
  });

test("managers hear once in their organisation's morning, in their language, after an outage too", async () => {
  const founded = await town();
  const { admin, unitA, unitB } = founded;
  const [manager, quiet, gone] = [
    await admin.invite('manager'),
    await admin.invite('manager'),
    await admin.invite('manager'),
  ];
  const technician = await admin.invite('technician', [unitA]);
  await manager.must(['user chooseLanguage', manager.user.id, { language: 'es' }]);
  await quiet.must(['user chooseSummary', quiet.user.id, { wantsSummary: false }]);
  await gone.must(['user leave', gone.user.id, {}]);
  await addPlan(founded, dayAhead(3));
  await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA, dueAt: dayAhead(1) });
  const [lent, sent] = [newId(), newId()];
  const route = { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' };
  await admin.must(
    ['asset create', lent, { tag: 'L1', name: 'Ladder', unitId: unitA }],
    ['asset create', sent, { tag: 'S1', name: 'Desk', unitId: unitA }],
    ['asset move', lent, { ...route, returnBy: dayAhead(1) }],
    ['transfer create', newId(), { ...route, withReceipt: true, assetIds: [sent] }],
  );

  await sendSummaries(at(3, '09:55'));
  mail.box.answers.greeting = '421 Busy';
  await sendSummaries(at(3, '10:00'));
  expect(mail.box.letters).toEqual([]);
  mail.box.answers = {};
  await Promise.all([sendSummaries(at(3, '10:05')), sendSummaries(at(3, '10:05'))]);
  await sendSummaries(at(3, '11:00'));
  const counts = () => [admin, manager, quiet, gone, technician].map((each) => summariesTo(each).length);
  expect(counts()).toEqual([1, 1, 0, 0, 0]);
  expect(summariesTo(admin)[0]).toMatch(
    /1 work order\s+- #1 Leaking tap\s+1 loan\s+- L1 Ladder[^]*1 preventive job today\s+- Greasing: Pump[^]*1 transfer in transit[^]*1 warranty[^]*https:\/\/app.example.org/,
  );
  expect(summariesTo(manager)[0]).toContain('1 orden de trabajo');

  await sendSummaries(at(4, '15:00'));
  expect(counts()).toEqual([1, 1, 0, 0, 0]);
  await sendSummaries(at(5, '10:00'));
  expect(counts()).toEqual([2, 2, 0, 0, 0]);
});

test('a morning with nothing to tell brings no mail, then or later that day', async () => {
  const { admin, unitA } = await town();
  await sendSummaries(at(6, '10:00'));
  await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA, dueAt: dayAhead(1) });
  await sendSummaries(at(6, '11:00'));
  expect(summariesTo(admin)).toEqual([]);
  await sendSummaries(at(7, '10:00'));
  expect(summariesTo(admin)).toHaveLength(1);
});

test('a closed organisation gets no summary, no orders and no runs', async () => {
  const [open, closed] = [await town(), await town()];
  for (const each of [open, closed]) {
    await addPlan(each, dayAhead(5));
    await each.admin.add('route', {
      name: 'Park',
      kind: 'mowing',
      unitId: each.unitA,
      scheduleDays: [0, 1, 2, 3, 4, 5, 6],
    });
  }
  await closed.admin.must(['organisation close', closed.admin.user.orgId, {}]);
  for (const job of [openDueOrders, planRuns, sendSummaries]) await job(at(8, '10:00'));
  const made = async ({ admin }) => {
    const rowsOf = (table) => server.services.db.selectFrom(table).select('id').where('orgId', '=', admin.user.orgId);
    const runs = await rowsOf('routeRun').where('date', '=', dayAhead(8)).execute();
    return [await rowsOf('workOrder').execute(), runs, summariesTo(admin)].map(({ length }) => length > 0);
  };
  expect([await made(open), await made(closed)]).toEqual([
    [true, true, true],
    [false, false, false],
  ]);
});
