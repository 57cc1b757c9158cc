import {
  addDays,
  compareKeys,
  currentOrderId,
  dateIn,
  dueDateOf,
  groupBy,
  isPressing,
  isUnfinished,
  machineOf,
  meterOf,
  openOrderOf,
  opsToStart,
  planDue,
  plannedVisits,
  planOrderId,
  plansOn,
  startOfDay,
  workCalendarOf,
} from '@fmm/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';
import { openDueOrders } from './jobs';

// The clocks change twice a year here, and 29 February 2028 lies on the way.
const ZONE = 'America/New_York';
const FIRST_DAY = '2027-01-01';
const DAYS = 1096;
const SEED = 2027;

const fixed = { schedule: 'fixed' };
const workdays = { workingDaysOnly: true };
const SUMMER = [4, 5, 6, 7, 8, 9];

/** Always done on its day, so that it can be held against the forecast. The yearly plan covers the monthly. */
const PUNCTUAL = [
  { title: 'Monthly', intervalMonths: 1, nextDueAt: '2027-01-31', ...fixed },
  { title: 'Yearly', intervalMonths: 12, nextDueAt: '2027-02-28', leadDays: 14, ...fixed },
  { title: 'Summer', intervalDays: 45, nextDueAt: '2027-04-10', seasonMonths: SUMMER },
  {
    title: 'First Monday',
    intervalMonths: 1,
    monthlyOn: { week: 1, weekday: 1 },
    nextDueAt: '2027-02-01',
    ...workdays,
  },
  { title: 'Twice in a fortnight', intervalDays: 14, weekdays: [1, 4], nextDueAt: '2027-01-07', ...workdays, ...fixed },
  { title: 'On the 1st', intervalMonths: 1, nextDueAt: '2027-04-01', ...workdays, ...fixed },
];

const HOLIDAYS = [2027, 2028, 2029].flatMap((year) =>
  ['01-01', '07-04', '07-05', '09-06', '11-01', '12-25'].map((day) => `${year}-${day}`),
);
/** They are set on the first day, and so is the forecast. */
const PAUSES = [
  { from: '2027-08-02', resumesOn: '2027-08-21' },
  { from: '2028-12-20', resumesOn: '2029-01-08' },
];

/** Left to chance, on each of two machines. The second covers the first. */
const UNRULY = [
  { title: 'Fortnightly', intervalDays: 14, nextDueAt: '2027-01-08', ...fixed },
  { title: 'Quarterly', intervalMonths: 3, nextDueAt: '2027-02-05' },
  { title: 'By the hour', intervalHours: 150, intervalMonths: 6 },
];

const finishing = (workOrderId) => [
  ['comment create', newId(), { workOrderId, text: 'Done' }],
  ['workOrder status', workOrderId, { from: 'in_progress', to: 'done' }],
];

/** Starts the plan's work if need be, and finishes it. */
function doWork(device, plan) {
  const { view } = device.state;
  return device.submit([...(opsToStart(view, view.actor, plan) ?? []), ...finishing(currentOrderId(plan))]);
}

async function setUp(server) {
  const { admin, unitA, unitB } = await foundTestTown(server, { timeZone: ZONE });
  for (const date of HOLIDAYS) await admin.add('holiday', { date, name: 'Holiday' });
  const machines = [];
  for (const [at, plans] of [PUNCTUAL, UNRULY, UNRULY].entries()) {
    const assetId = await admin.add('asset', { tag: `M${at}`, name: 'Machine', unitId: unitA });
    const targetId = await admin.add('equipment', { name: 'Machine', unitId: unitA, assetId, hours: 0 });
    const planIds = [];
    for (const plan of plans) {
      const coversPlanIds = planIds.length === 1 ? [...planIds] : [];
      planIds.push(await admin.add('preventivePlan', { targetType: 'equipment', targetId, coversPlanIds, ...plan }));
    }
    for (const id of at === 0 ? planIds.slice(2) : [])
      await admin.must(...PAUSES.map((pause) => ['preventivePlan pause', id, pause]));
    machines.push({ assetId, targetId });
  }
  const technicians = [await admin.invite('technician', [unitA, unitB]), await admin.invite('technician', [unitA])];
  const phones = await Promise.all(technicians.map((technician) => technician.device()));
  return { admin, units: [unitA, unitB], machines, office: await admin.device(), phones };
}

function checkOpenOrders(db) {
  const open = groupBy(db.all('workOrder').filter(isUnfinished), ({ planId }) => planId);
  for (const plan of db.all('preventivePlan')) {
    const order = openOrderOf(db, plan);
    expect((open.get(plan.id) ?? []).map(({ id }) => id)).toEqual(order ? [order.id] : []);
  }
}

function checkLedger(db) {
  const lines = db.all('planOccurrence').filter(({ outcome }) => outcome !== 'withdrawn');
  for (const plan of db.all('preventivePlan')) {
    const settled = lines.filter(({ planId, outcome }) => planId === plan.id && outcome !== 'open');
    const numbered = settled.filter(({ id, occurrence }) => id === planOrderId(plan.id, occurrence));
    expect(numbered.map(({ occurrence }) => occurrence).sort((a, b) => a - b)).toEqual(
      Array.from({ length: plan.occurrence - 1 }, (_, at) => at + 1),
    );
    if (plan.title !== 'Fortnightly') continue;
    const calendar = [];
    for (let day = '2027-01-08'; day < plan.nextDueAt; day = addDays(day, 14)) calendar.push(day);
    expect(settled.map(({ dueOn }) => dueOn).sort()).toEqual(calendar);
  }
  const done = lines.filter(({ outcome }) => outcome === 'done');
  // Work that was finished offline on a cancelled order is in the history too, but settles nothing.
  const recorded = db.all('maintenanceRecord').flatMap(({ workOrderId }) => db.get('workOrder', workOrderId) ?? []);
  expect(recorded.flatMap(({ id, status }) => (status === 'cancelled' ? [] : id)).sort()).toEqual(
    done.flatMap(({ orderId }) => orderId ?? []).sort(),
  );
  expect(done.filter(({ orderId, recordId }) => !orderId && !db.get('maintenanceRecord', recordId))).toEqual([]);
}

test('over three years no plan has two open orders, each occurrence counts once, and the forecast comes true', async () => {
  let now = `${FIRST_DAY}T15:00:00.000Z`;
  const server = await startStandIn({ now: () => now, env: { REQUESTS_PER_ADDRESS: '100000' } });
  const draws = fc.sample(fc.noBias(fc.nat(9999)), { seed: SEED, numRuns: DAYS * 30 });
  const chance = (percent) => draws.pop() < percent * 100;
  const pick = (list) => list[draws.pop() % list.length];
  const happened = new Set();
  try {
    const { admin, units, machines, office, phones } = await setUp(server);
    const [punctual, ...unruly] = machines;
    // Sorted, since the databases give rows in different orders and the seed must pick the same plan on both.
    const unrulyPlans = ({ state }) =>
      unruly.flatMap(({ targetId }) => plansOn(state.view, targetId).toSorted((a, b) => compareKeys(a.title, b.title)));
    const act = async (what, ...intents) => (await office.submit(intents)).saved && happened.add(what);
    await Promise.all([office, ...phones].map((device) => device.sync()));
    const lastDay = addDays(FIRST_DAY, DAYS - 1);
    const forecast = plannedVisits(
      plansOn(office.state.view, punctual.targetId),
      workCalendarOf(office.state.view),
      FIRST_DAY,
      lastDay,
    );
    const offlineUntil = phones.map(() => 0);
    let serverOffUntil = 0;
    let phoneHasSynced = false;

    for (let day = 0; day < DAYS; day++) {
      const today = addDays(FIRST_DAY, day);
      // Just after midnight, or late in the evening when the date in UTC has already turned.
      now = new Date(Date.parse(startOfDay(today, ZONE)) + pick([0.5, 16, 22]) * 3_600_000).toISOString();
      if (chance(1)) serverOffUntil = day + pick([2, 4, 9]);
      const serverUp = day >= serverOffUntil;
      if (!serverUp) happened.add('outage');
      else if ((await openDueOrders(server.services)) > 0 || office.state.queue.length > 0 || phoneHasSynced) {
        await office.sync();
        checkOpenOrders(office.state.view);
        phoneHasSynced = false;
      }

      for (const title of ['Yearly', ...PUNCTUAL.map((plan) => plan.title)]) {
        const plan = plansOn(office.state.view, punctual.targetId).find((each) => each.title === title);
        if (dueDateOf(plan) === today) expect(await doWork(office, plan)).toEqual({ saved: true });
      }

      const { view } = office.state;
      const plan = pick(unrulyPlans(office));
      const { occurrence } = plan;
      const { assetId, targetId } = pick(unruly);
      const fromUnitId = view.get('asset', assetId).unitId;
      if (chance(12)) {
        const hours = view.get('equipment', targetId).hours + pick([10, 25, 60]);
        await act('reading', ['meterReading create', newId(), { equipmentId: targetId, hours, confirmJump: true }]);
      } else if (chance(1)) {
        const { hours } = view.get('equipment', targetId);
        const left = () =>
          unrulyPlans(office).map((each) => planDue(each, meterOf(machineOf(office.state.view, each)), today));
        const before = left();
        await act('new meter', ['equipment replaceMeter', targetId, { finalHours: hours, hours: pick([0, 3, 900]) }]);
        expect(left()).toEqual(before);
      } else if (chance(3)) await act('skip', ['preventivePlan skip', plan.id, { occurrence, reason: 'No access' }]);
      else if (chance(2)) await act('paper', ['preventivePlan record', plan.id, { doneAt: addDays(today, -3) }]);
      else if (chance(2)) {
        await act('postponement', [
          'preventivePlan postpone',
          plan.id,
          { occurrence, to: addDays(today, 20), reason: 'Parts' },
        ]);
      } else if (chance(5)) {
        await act('reopening', [
          'workOrder status',
          planOrderId(plan.id, occurrence - 1),
          { from: 'done', to: 'in_progress' },
        ]);
      } else if (chance(2)) {
        const toUnitId = units.find((id) => id !== fromUnitId);
        await act('move', ['asset move', assetId, { fromUnitId, toUnitId, reason: 'Needed' }]);
      } else if (openOrderOf(view, plan)?.status === 'in_progress' && chance(50)) await doWork(office, plan);

      for (const [at, phone] of phones.entries()) {
        if (chance(3)) offlineUntil[at] = day + pick([3, 7, 20]);
        if (!chance(12)) continue;
        const online = serverUp && day >= offlineUntil[at];
        if (online) {
          phoneHasSynced ||= phone.state.queue.length > 0;
          await phone.sync();
        }
        const seen = phone.state.view;
        const due = pick(
          unrulyPlans(phone).filter((each) => isPressing(planDue(each, meterOf(machineOf(seen, each)), today))),
        );
        if (due && (await doWork(phone, due)).saved && !online) happened.add('offline work');
        if (!online || phone.state.queue.length === 0) continue;
        await phone.sync();
        phoneHasSynced = true;
      }
      for (const device of [office, ...phones]) {
        const stuck = device.state.queue.filter(({ state }) => state === 'conflict' || state === 'rejected');
        expect(stuck.filter(({ reason }) => reason.includes('could not apply'))).toEqual([]);
        if (stuck.length > 0) happened.add('conflict');
        if (stuck.length > 0) await device.discard(stuck.map(({ key }) => key));
      }
    }

    for (const device of [office, ...phones]) await device.sync();
    const db = await admin.records();
    checkOpenOrders(db);
    checkLedger(db);
    const kept = db.find('planOccurrence', 'targetId', punctual.targetId).filter(({ outcome }) => outcome !== 'open');
    expect(
      kept.map((line) => `${dateIn(line.settledAt, ZONE)} ${line.title} ${line.outcome}`).sort(compareKeys),
    ).toEqual(
      forecast
        .map(({ doneOn, plan, coveredBy }) => `${doneOn} ${plan.title} ${coveredBy ? 'covered' : 'done'}`)
        .sort(compareKeys),
    );
    expect(kept.map(({ dueOn }) => dueOn)).toContain('2028-02-29');
    const onWorkdays = kept.filter(({ planId }) => db.get('preventivePlan', planId).workingDaysOnly);
    const isPaused = (day) => PAUSES.some(({ from, resumesOn }) => from <= day && day < resumesOn);
    const isOff = (day) => HOLIDAYS.includes(day) || new Date(day).getUTCDay() % 6 === 0 || isPaused(day);
    expect(onWorkdays.filter(({ dueOn, onTime }) => isOff(dueOn) || !onTime)).toEqual([]);
    const months = onWorkdays.flatMap(({ title, dueOn }) => (title === 'On the 1st' ? dueOn.slice(0, 7) : []));
    // April 2027 to December 2029, but for the two that fall in the pauses.
    expect([months.length, new Set(months).size]).toEqual([31, 31]);
    for (const { outcome } of db.all('planOccurrence')) happened.add(outcome);
    expect([...happened]).toEqual(
      expect.arrayContaining(
        'outage,offline work,conflict,reading,new meter,skip,paper,postponement,reopening,move,covered,missed'.split(
          ',',
        ),
      ),
    );
  } finally {
    await server.stop();
  }
}, 300_000);
