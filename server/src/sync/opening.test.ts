import {
  addDays,
  budgetsToApprove,
  countOf,
  expiringWarranties,
  FORMAT,
  loanReturn,
  morningSummary,
  openCounts,
  openWork,
  overdueLoans,
  pressingCounts,
  remindersFor,
  transfersUnderWay,
  type Device,
  type Intent,
} from '@fmm/core';
import { memoryStorage } from '@fmm/core/testing';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { newId } from '../testing';
import { finishing, longLivedTown } from '../testing/long-lived-town';

const { server, admin, technician, unitA, unitB, today, live, pass } = await longLivedTown();
afterAll(server.stop);

const NOTES = 1100;
const lend = (id: string): Intent => [
  'asset move',
  id,
  { fromUnitId: unitA, toUnitId: unitB, reason: 'Loan', afterMovementId: null, returnBy: addDays(today(), 1) },
];

beforeAll(async () => {
  await live(2);
  const [first, second] = (await admin.records()).all('equipment');
  const [lent, sent] = [await addAsset('L1'), await addAsset('S1')];
  const orderId = await admin.add('workOrder', { title: 'Leak', unitId: unitA });
  await admin.must(
    lend(lent),
    [
      'transfer create',
      newId(),
      { fromUnitId: unitA, toUnitId: unitB, reason: 'Move', withReceipt: true, assetIds: [sent] },
    ],
    ['equipment update', first.id, { warrantyEnd: addDays(today(), 60) }],
    ['equipment update', second.id, { warrantyEnd: addDays(today(), 60) }],
    ['asset status', second.assetId, { from: 'in_use', to: 'disposed', reason: 'Broken' }],
  );
  // Enough text that reading it all would hold up a start.
  const note = (): Intent => ['comment create', newId(), { workOrderId: orderId, text: 'x'.repeat(1900) }];
  for (let half = 0; half < 2; half++) await admin.must(...Array.from({ length: NOTES / 2 }, note));
  await pass(40);
}, 60_000);

const addAsset = (tag: string) => admin.add('asset', { tag, name: 'Ladder', unitId: unitA });

function shownOnHome({ state: { view } }: Device) {
  const viewpoint = { today: today(), timeZone: 'Pacific/Auckland' };
  const now = `${today()}T12:00:00.000Z`;
  const { waiting, transit, late } = transfersUnderWay(view, { ...viewpoint, receivesFor: [] });
  return {
    work: openWork(view, technician.user.id, now),
    plans: pressingCounts(view, viewpoint),
    reminders: remindersFor(view, view.actor, now),
    loans: overdueLoans(view, today()),
    warranties: expiringWarranties(view, today()),
    transfers: { waiting, transit, late },
    summary: morningSummary(view, viewpoint),
    budgets: budgetsToApprove(view),
    counts: openCounts(view),
    hasAssets: countOf(view, 'asset') > 0,
  };
}

async function restarted() {
  const storage = memoryStorage();
  const first = await admin.device(storage);
  await first.sync();
  return { storage, first, device: await admin.device(storage) };
}

test('a start reads only what Home shows, which is the same as from the whole copy', async () => {
  const { storage, first } = await restarted();
  const reads = vi.spyOn(storage.pages, 'readAfter');
  const device = await admin.device(storage);
  expect(await Promise.all(reads.mock.results.map(({ value }) => value))).toEqual([[]]);
  expect([device.state.homeOnly, countOf(device.state.view, 'comment')]).toEqual([true, 0]);
  const shown = shownOnHome(device);
  expect(shown).toEqual(shownOnHome(first));
  expect([shown.loans.length, shown.warranties.length, shown.transfers.late.length]).toEqual([1, 1, 1]);
  expect(shown.plans.overdue).toBeGreaterThan(0);

  await device.readWhole();
  expect(device.state.homeOnly).toBe(false);
  expect(device.state.view.all('comment')).toEqual(first.state.view.all('comment'));
});

test('Home follows what others do meanwhile, and none of it is missing from the whole copy later', async () => {
  const { storage, device } = await restarted();
  const { first: whole } = await restarted();
  const order = device.state.view.all('workOrder').find(({ planId }) => planId);
  await admin.must(...finishing(order, technician.user.id), lend(await addAsset('L2')));
  await pass(3);
  await device.sync();
  await whole.sync();
  const again = await admin.device(storage);
  for (const each of [device, again]) {
    expect(each.state.homeOnly).toBe(true);
    expect(shownOnHome(each)).toEqual(shownOnHome(whole));
    await each.readWhole();
    expect(each.state.view.all('comment')).toEqual(whole.state.view.all('comment'));
  }
});

test('no command runs on a part of the copy: not when it is saved, heard of, or replayed at a start', async () => {
  const { storage, device } = await restarted();
  const otherTab = await admin.device(storage);
  const [loan] = shownOnHome(device).loans;
  expect(device.objection(loanReturn(loan))).toBeNull();
  expect(await device.submit([loanReturn(loan)])).toEqual({ saved: true });
  await otherTab.hear({ put: [...device.state.queue], drop: [] });
  for (const { state } of [device, otherTab, await admin.device(storage)]) {
    expect([state.homeOnly, state.view.get('asset', loan.id).unitId]).toEqual([false, unitA]);
  }
});

test("another release's opening page is passed over", async () => {
  const { storage } = await restarted();
  const [{ key }] = (await storage.pages.readAfter(0)).slice(-1);
  const text = await storage.pages.readOpening();
  await storage.pages.keepOpening(key, text.replace(`"format":${FORMAT}`, `"format":${FORMAT - 1}`));
  const { state } = await admin.device(storage);
  expect([state.homeOnly, countOf(state.view, 'comment') > NOTES]).toEqual([false, true]);
});
