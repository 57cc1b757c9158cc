import {
  addDays,
  checklistOf,
  compareKeys,
  complianceOf,
  dateIn,
  DeviceWindow,
  ENTITIES,
  findingsOf,
  isUnfinished,
  makeOp,
  orderCostCents,
  orderSteps,
  outlooksOf,
  Overlay,
  packPage,
  pressingCounts,
  REPORTS,
  runOp,
  SourceReader,
  TransportError,
} from '@fmm/core';
import { memoryStorage } from '@fmm/core/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newId } from '../testing';
import { counting, finishing, longLivedTown } from '../testing/long-lived-town';
import { readPage } from './read-page';

const byId = (records) => [...records].sort((a, b) => compareKeys(a.id, b.id));

/** Changes of every kind that reads the past, to any record that the server has, however old. */
function changesOf(db, { a, b }, town) {
  const pick = (entity, test = () => true) => {
    const records = [...db.all(entity)].filter(test).sort((x, y) => compareKeys(y.createdAt, x.createdAt));
    // The newest and the oldest are both likely.
    return records[b % 2 ? a % Math.min(records.length, 3) : a % records.length];
  };
  const [machine, plan, asset, order, reading, record, count, vehicle, route] = [
    'equipment',
    'preventivePlan',
    'asset',
    'workOrder',
    'meterReading',
    'maintenanceRecord',
    'stocktake',
    'vehicle',
    'route',
  ].map((entity) => pick(entity));
  const [open, done] = [pick('workOrder', isUnfinished), pick('workOrder', ({ status }) => status === 'done')];
  const past = addDays(town.today(), -[1, 20, 100, 200, 500][b % 5]);
  const hours = (id) => (db.get('equipment', id)?.hours ?? 0) + (a % 4) * 150;
  const toUnitId = asset.unitId === town.unitA ? town.unitB : town.unitA;
  const target = { targetType: 'equipment', targetId: machine.id };
  const about = [target, { targetType: 'asset', targetId: asset.id }, {}][b % 3];
  const unitId = db.get(about.targetType ?? 'unit', about.targetId)?.unitId ?? town.unitA;
  return {
    order: [['workOrder create', newId(), { title: 'Leak', unitId, ...about }]],
    finish: open && finishing(open, town.admin.user.id, b % 3 ? {} : { doneAt: past }),
    service: open?.targetType === 'equipment' && finishing(open, town.admin.user.id, { reading: hours(open.targetId) }),
    reopen: done && [['workOrder status', done.id, { from: 'done', to: 'in_progress', reason: 'Not done' }]],
    comment: order && [['comment create', newId(), { workOrderId: order.id, text: 'Noted' }]],
    cost: order && [['costLine create', newId(), { workOrderId: order.id, description: 'Oil', unitPriceCents: 500 }]],
    read: [['meterReading create', newId(), { equipmentId: machine.id, hours: hours(machine.id) }]],
    readLate: [['meterReading create', newId(), { equipmentId: machine.id, hours: a * 20, readAt: past }]],
    correct: reading && [['meterReading correct', reading.id, { hours: Math.max(reading.hours + a * 3 - 150, 0) }]],
    void: reading && [['meterReading void', reading.id, {}]],
    drive: [['odometerReading create', newId(), { vehicleId: vehicle.id, km: vehicle.odometerKm + a }]],
    run: [['routeRun create', newId(), { routeId: route.id, date: b % 2 ? past : town.today() }]],
    skip: [['preventivePlan skip', plan.id, { occurrence: plan.occurrence, reason: 'Closed' }]],
    paper: [['preventivePlan record', plan.id, { doneAt: b % 2 ? past : null, reading: hours(plan.targetId) }]],
    unrecord: record?.planId && [['preventivePlan unrecord', record.planId, { recordId: record.id }]],
    history: [['maintenanceRecord create', newId(), { ...target, title: 'Belt', doneAt: past, costCents: a }]],
    forget: record && [['maintenanceRecord delete', record.id, {}]],
    move: [
      [
        'asset move',
        asset.id,
        { fromUnitId: asset.unitId, toUnitId, reason: 'Needed', afterMovementId: asset.lastMovementId },
      ],
    ],
    remove: asset.tag === 'D2' && [['asset delete', asset.id, {}]],
    count: counting(db, town.unitA),
    close: count && [['stocktake close', count.id, {}]],
    uncount: count && [['stocktake delete', count.id, {}]],
  };
}

const KINDS = `order finish finish service service reopen reopen comment cost read readLate correct void drive run skip
  paper unrecord history forget move move remove count close uncount wait wait wait wait restart`.split(/\s+/);
const step = fc.record({ who: fc.nat(3), kind: fc.constantFrom(...KINDS), a: fc.nat(99), b: fc.nat(99) });

/** All that a device works out by itself: Home, the agenda, reports within its horizon, and the details that it claims. */
function figuresOf(db, view, now) {
  const { timeZone, currency } = db.all('organisation')[0];
  const viewpoint = { today: dateIn(now, timeZone), timeZone };
  const period = { from: view.wholeSince ?? '2000-01-01', to: addDays(viewpoint.today, 60) };
  // Lists in another order would put equal rows in another order.
  const sorted = new SourceReader({
    get: (entity, id) => db.source.get(entity, id),
    find: (entity, field, value) => byId(db.source.find(entity, field, value)),
    all: (entity) => byId(db.source.all(entity)),
  });
  const whole = (entity) => sorted.all(entity).filter(({ id }) => view.hasDetails(entity, id));
  const figures = {
    home: pressingCounts(sorted, viewpoint),
    agenda: outlooksOf(sorted, viewpoint),
    compliance: complianceOf(sorted, period, viewpoint),
    reports:
      view.actor.role === 'admin' &&
      Object.values(REPORTS).map(({ compute }) => compute(sorted, period, { ...viewpoint, currency })),
    costs: byId(view.all('workOrder')).map(({ id }) => orderCostCents(sorted, id)),
    orders: whole('workOrder').map((order) => [
      checklistOf(sorted, order).filter(({ answer }) => answer).length,
      orderSteps(sorted, order.id),
      sorted.find('comment', 'workOrderId', order.id),
    ]),
    counts: whole('stocktake').map((count) => findingsOf(sorted, count)),
  };
  // A long table makes its rows only when it is asked.
  return JSON.parse(JSON.stringify(figures, (key, value) => (key === 'rows' ? value.slice() : value)));
}

/** Its pages are tiny, and the test may cut the line between two of them. */
async function phoneOf(town, client) {
  const storage = memoryStorage();
  const transport = {
    push: (ops, sentAt) => client.transport.push(ops, sentAt),
    async pull(since) {
      if (phone.pagesLeft-- <= 0) throw new TransportError('offline', 'No signal');
      return packPage(await readPage(town.server.services, client.user, since, { inBlocks: true, span: 48 }));
    },
  };
  const open = () => client.device(storage, transport);
  const phone = { client, storage, open, pagesLeft: Infinity, device: await open() };
  return phone;
}

async function expectAgreement(town, phone) {
  phone.pagesLeft = Infinity;
  await phone.device.sync();
  await phone.device.discard(phone.device.state.queue.map(({ key }) => key));
  const [{ view }, db] = [phone.device.state, await phone.client.records()];
  const window = new DeviceWindow(db.source, view.horizon);
  for (const entity of ENTITIES) {
    const expected = new Set([...window.keptOf(entity, db.all(entity)), ...view.all(entity)].map(({ id }) => id));
    expect(byId(view.all(entity)), entity).toEqual(byId([...expected].map((id) => db.get(entity, id) ?? { id })));
  }
  const now = town.server.services.now();
  expect(figuresOf(view, view, now)).toEqual(figuresOf(db, view, now));
  return db;
}

test('a windowed device and a whole copy agree on every rule and figure, through years of changes', async () => {
  const seen = { applied: 0, refused: 0, leftToServer: 0, dropped: 0 };
  const property = fc.asyncProperty(fc.array(step, { minLength: 50, maxLength: 60 }), async (steps) => {
    const town = await longLivedTown();
    try {
      await town.live(6);
      const phones = [await phoneOf(town, town.admin), await phoneOf(town, town.technician)];
      for (const { who, kind, a, b } of steps) {
        const at = Number(who === 3);
        if (kind === 'wait') await town.pass([3, 20, 45, 130][a % 4]);
        else if (kind === 'restart') {
          // A first sync that is cut short, and goes on after others have changed things.
          phones[b % 2] = Object.assign(await phoneOf(town, phones[b % 2].client), { pagesLeft: a % 12 });
          await phones[b % 2].device.sync().catch((error) => expect(error).toBeInstanceOf(TransportError));
        } else {
          const { device } = phones[at];
          const db = await expectAgreement(town, phones[at]);
          const whole = new Overlay(db.source);
          if (db.all('asset').length * db.all('equipment').length === 0) continue;
          for (const intent of changesOf(db, { a, b }, town)[kind] || []) {
            const op = makeOp(intent, newId(), town.server.services.now());
            const isLeft = device.doubts([op]).some((doubt) => doubt.includes('not on this device'));
            const saved = await device.submit([intent]);
            if (isLeft) {
              expect(saved).toEqual({ saved: true });
              seen.leftToServer++;
              break;
            }
            const made = saved.saved ? device.state.queue.at(-1).op : op;
            const outcome = runOp(whole, made, { actor: device.state.view.actor, now: made.createdAt });
            expect(saved.saved, `${kind}: ${JSON.stringify([saved, outcome.reason])}`).toBe(
              outcome.result === 'applied',
            );
            seen[saved.saved ? 'applied' : 'refused']++;
            const { view } = device.state;
            for (const entity of ENTITIES) {
              for (const record of view.all(entity)) expect(record, kind).toEqual(whole.get(entity, record.id));
            }
          }
          await device.sync();
        }
      }
      for (const phone of phones) {
        await expectAgreement(town, phone);
        phone.device = await phone.open();
        const db = await expectAgreement(town, phone);
        seen.dropped += db.all('workOrder').length - phone.device.state.view.all('workOrder').length;
      }
    } finally {
      await town.server.stop();
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true });
  expect(Math.min(...Object.values(seen)), JSON.stringify(seen)).toBeGreaterThan(10);
}, 600_000);
