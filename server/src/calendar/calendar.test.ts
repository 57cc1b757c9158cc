import { afterAll, beforeAll, expect, test } from 'vitest';
import { foundTestTown, startStandIn } from '../testing';

let server;
beforeAll(async () => {
  server = await startStandIn({ now: () => '2027-03-10T12:00:00.000Z' });
});
afterAll(() => server.stop());

async function townWithPlans() {
  // At noon in London it is already 11 March here.
  const town = await foundTestTown(server, { timeZone: 'Pacific/Auckland' });
  const { admin, unitA, unitB } = town;
  const addPlan = async (name, unitId, fields) => {
    const targetId = await admin.add('equipment', { name, unitId });
    return admin.add('preventivePlan', { targetType: 'equipment', targetId, title: 'Service', ...fields });
  };
  await addPlan('Pump', unitA, { intervalMonths: 3, nextDueAt: '2027-03-31', schedule: 'fixed' });
  await addPlan('Lift', unitB, { intervalMonths: 12, nextDueAt: '2027-03-10' });
  return { ...town, addPlan, technician: await admin.invite('technician', [unitA]) };
}

const subscribe = async (client, body = {}) => server.url + (await client.json('/calendar/feed', body)).path;

async function eventsAt(address) {
  const text = (await (await fetch(address)).text()).replaceAll('\r\n ', '');
  return text
    .split('\r\nBEGIN:VEVENT')
    .slice(1)
    .map((event) => `${/^DTSTART;VALUE=DATE:(\d+)/m.exec(event)[1]} ${/^SUMMARY:(.*)/m.exec(event)[1]}`);
}

test("a calendar program reads half a year without signing in, with overdue work on the organisation's today", async () => {
  const { admin } = await townWithPlans();
  const address = await subscribe(admin);
  expect((await fetch(address)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(await eventsAt(address)).toEqual([
    '20270311 Overdue: Service: Lift',
    '20270331 Service: Pump',
    '20270630 Service: Pump',
  ]);
});

test("the feed follows its owner's units, role and access", async () => {
  const { admin, technician, unitB } = await townWithPlans();
  const address = await subscribe(technician);
  const change = (changes) => admin.must(['user update', technician.user.id, changes]);
  expect(await eventsAt(address)).toEqual(['20270331 Service: Pump', '20270630 Service: Pump']);
  await change({ unitIds: [unitB] });
  expect(await eventsAt(address)).toEqual(['20270311 Overdue: Service: Lift']);
  await change({ role: 'viewer' });
  expect(await eventsAt(address)).toHaveLength(3);
  await change({ active: false });
  expect((await fetch(address)).status).toBe(401);
});

test("a feed of one's own work leaves out what is assigned to others", async () => {
  const { admin, technician, unitA, addPlan } = await townWithPlans();
  await addPlan('Boiler', unitA, { intervalMonths: 12, nextDueAt: '2027-04-02', assigneeId: technician.user.id });
  expect(await eventsAt(await subscribe(admin, { scope: 'mine' }))).not.toContain('20270402 Service: Boiler');
  expect(await eventsAt(await subscribe(technician, { scope: 'mine' }))).toContain('20270402 Service: Boiler');
  expect((await admin.request('/calendar/feed', { scope: 'everything' })).status).toBe(400);
});

test("a new address ends the old one, and revoking ends that, without touching anyone else's", async () => {
  const { admin, technician } = await townWithPlans();
  const [theirs, old, current] = [await subscribe(technician), await subscribe(admin), await subscribe(admin)];
  const statuses = () => Promise.all([theirs, old, current].map(async (address) => (await fetch(address)).status));
  expect(await statuses()).toEqual([200, 404, 200]);
  await admin.json('/calendar/feed/revoke', {});
  expect(await statuses()).toEqual([200, 404, 404]);
  expect(await admin.json('/calendar/feed')).toEqual({ feed: null });
});

test('the token is stored only as a hash, and opens nothing but the feed', async () => {
  const { admin } = await townWithPlans();
  const token = (await subscribe(admin)).split('/').at(-2);
  expect(JSON.stringify(await server.services.db.selectFrom('calendarFeed').selectAll().execute())).not.toContain(
    token,
  );
  expect((await fetch(`${server.url}/sync`, { headers: { authorization: `Bearer ${token}` } })).status).toBe(401);
  expect((await fetch(`${server.url}/calendar/feed`)).status).toBe(401);
});

test("a machine's name cannot add lines to the calendar", async () => {
  const { admin, unitA, addPlan } = await townWithPlans();
  await addPlan('Fan\r\nEND:VEVENT\r\nBEGIN:VEVENT\rSUMMARY:x;y', unitA, {
    intervalMonths: 12,
    nextDueAt: '2027-09-01',
  });
  const address = await subscribe(admin);
  expect(await eventsAt(address)).toHaveLength(4);
  expect(await (await fetch(address)).text()).not.toMatch(/\r(?!\n)/);
});
