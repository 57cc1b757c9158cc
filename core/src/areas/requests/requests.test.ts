import { beforeEach, describe, expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { loanReturn } from '../assets/loans';
import { countIdFor } from '../stocktakes/findings';
import { requestSummary, unreadAnswers } from './requests';
import { permittedMove } from './way-to-move';

let world, unitA, unitB, technician, manager, chair, pump, ends;

beforeEach(() => {
  world = new TestWorld();
  ({ unitA, unitB } = world);
  technician = world.member('technician', [unitA]);
  manager = world.member('manager');
  chair = world.add('asset', { tag: 'C1', name: 'Chair', unitId: unitA }).id;
  pump = world.add('equipment', { name: 'Pump', unitId: unitA, assetId: chair }).id;
  ends = { fromUnitId: unitA, toUnitId: unitB, reason: 'Spare' };
});

const set = (rules) => world.must(['organisation update', world.admin.orgId, rules]);
const places = () => [world.get('asset', chair).unitId, world.get('equipment', pump).unitId];
const refusal = (intent, actor) => world.attempt(intent, actor).reason;
const ask = (payload) => world.add('moveRequest', payload, technician).id;
const readerOf = (actor) => ({ actor, get: world.get.bind(world) });
const transfer = (more) => ['transfer create', world.newId(), { ...ends, assetIds: [chair], ...more }];

describe('a request', () => {
  test('to send things away becomes a transfer with an empty approval, and the asker is told', () => {
    const id = ask({ ...ends, assetIds: [chair], location: 'Hall', returnBy: '2027-04-01' });
    expect(places()).toEqual([unitA, unitA]);
    expect(world.doubt(['moveRequest create', world.newId(), { ...ends, assetIds: [chair] }])).toMatch(/still waiting/);
    world.must(['moveRequest approve', id, {}], manager);
    expect(world.get('transfer', id)).toMatchObject({ number: 1, reason: 'Spare', createdBy: manager.id });
    expect(world.get('asset', chair)).toMatchObject({
      unitId: unitB,
      location: 'Hall',
      loan: { returnBy: '2027-04-01' },
    });
    expect(unreadAnswers(world, technician.id)).toMatchObject([{ status: 'approved', closedBy: manager.id }]);
    world.must(['moveRequest read', id, {}], technician);
    expect(unreadAnswers(world, technician.id)).toEqual([]);
  });

  test('for things is in words, and the manager chooses the assets', () => {
    const desk = world.add('asset', { tag: 'D1', name: 'Desk', unitId: unitB }).id;
    const id = ask({ toUnitId: unitA, reason: 'A desk' });
    expect(requestSummary(world, world.get('moveRequest', id))).toBe('Unit A needs: A desk');
    expect(refusal(['moveRequest approve', id, {}])).toBe('Choose the assets to send');
    expect(refusal(['moveRequest approve', id, { ...ends, assetIds: [chair] }])).toMatch(/for the unit that asked/);
    world.must(['moveRequest approve', id, { fromUnitId: unitB, assetIds: [desk] }]);
    expect(world.get('asset', desk).unitId).toBe(unitA);
  });

  test('may leave the destination to the manager, and keeps waiting if its assets can no longer go', () => {
    const id = ask({ fromUnitId: unitA, assetIds: [chair], reason: 'Broken' });
    expect(refusal(['moveRequest approve', id, {}])).toBe('Choose where the assets go');
    world.must(['asset move', chair, ends]);
    expect(refusal(['moveRequest approve', id, { toUnitId: unitB }])).toMatch(/None of these assets can be sent/);
    expect(world.get('moveRequest', id).status).toBe('waiting');
  });

  test('is only for one’s own unit and its assets', () => {
    const desk = world.add('asset', { tag: 'D1', name: 'Desk', unitId: unitB }).id;
    const asking = (payload) => refusal(['moveRequest create', world.newId(), payload], technician);
    expect(asking({ toUnitId: unitB, reason: 'A desk' })).toMatch(/don't work in Unit B/);
    expect(asking({ ...ends, assetIds: [desk] })).toBe('None of these assets can be sent. Asset not found.');
    expect(asking({ toUnitId: unitA, assetIds: [desk], reason: 'That one' })).toMatch(/name both/);
    expect(asking({ reason: 'A desk' })).toMatch(/Choose the unit/);
  });

  test('is declined with a reason, or withdrawn by its asker, and then takes no other answer', () => {
    const [declined, withdrawn] = [ask({ toUnitId: unitA, reason: 'A desk' }), ask({ ...ends, assetIds: [chair] })];
    expect(refusal(['moveRequest decline', declined, { reason: ' ' }])).toBe('Reason is required');
    world.must(['moveRequest decline', declined, { reason: 'None left' }]);
    expect(refusal(['moveRequest withdraw', withdrawn, {}], world.member('technician', [unitA]))).toMatch(
      /whoever made/,
    );
    world.must(['moveRequest withdraw', withdrawn, {}], technician);
    expect(unreadAnswers(world, technician.id)).toMatchObject([{ id: declined, note: 'None left' }]);
    expect(world.attempt(['moveRequest approve', withdrawn, {}])).toMatchObject({ result: 'conflict' });
    expect(refusal(['moveRequest withdraw', declined, {}], technician)).toMatch(/already been declined/);
    expect(places()).toEqual([unitA, unitA]);
  });
});

test('both rules are off at first', () => {
  expect(world.get('organisation', world.admin.orgId)).toMatchObject({
    movesNeedApproval: false,
    movesNeedReceipt: false,
  });
  const move = ['asset move', chair, ends];
  expect(permittedMove(readerOf(technician), move, world.newId())).toBe(move);
});

describe('where moves need approval', () => {
  test('a technician’s move or transfer is refused, and goes through as a request with all that was typed', () => {
    set({ movesNeedApproval: true });
    const move = ['asset move', chair, { ...ends, afterMovementId: null, movedAt: '2027-02-20' }];
    for (const intent of [move, transfer(), transfer({ withReceipt: true })])
      expect(refusal(intent, technician)).toMatch(/need a manager's approval/);
    const id = world.newId();
    world.must(permittedMove(readerOf(technician), move, id), technician);
    expect(places()).toEqual([unitA, unitA]);
    world.must(['moveRequest approve', id, {}], manager);
    expect(places()).toEqual([unitB, unitB]);
    expect(world.find('assetMovement', 'assetId', chair)[0].movedAt).toMatch(/^2027-02-20/);
  });

  test('a loan can be neither returned nor kept without it, even by a move that raced the loan', () => {
    const both = world.member('technician', [unitA, unitB]);
    world.must(['asset move', chair, { ...ends, returnBy: '2027-04-01' }]);
    set({ movesNeedApproval: true });
    const giveBack = loanReturn(world.get('asset', chair));
    expect(refusal(giveBack, both)).toMatch(/approval/);
    expect(refusal(['asset loan', chair, {}], both)).toMatch(/Only a manager/);
    expect(refusal(['asset move', chair, { ...ends, afterMovementId: null }], both)).toMatch(/approval/);
    expect(world.get('asset', chair)).toMatchObject({ unitId: unitB, loan: { lenderUnitId: unitA } });
    const id = world.newId();
    world.must(permittedMove(readerOf(both), giveBack, id), both);
    world.must(['moveRequest approve', id, {}]);
    expect(world.get('asset', chair)).toMatchObject({ unitId: unitA, loan: null });
    expect(world.get('transfer', id).reasonCode).toBe('reason.returnedFromLoan');
  });

  test('a technician still receives, and a manager still moves', () => {
    set({ movesNeedApproval: true });
    world.must(['asset move', chair, ends], manager);
    const back = transfer({ fromUnitId: unitB, toUnitId: unitA, withReceipt: true });
    world.must(back, manager);
    world.must(['transfer receive', back[1], { assetIds: [chair] }], technician);
    expect(places()).toEqual([unitA, unitA]);
  });
});

describe('where moves need a receipt', () => {
  const inTransit = () => world.get('asset', chair).transferId;
  const receive = () => world.must(['transfer receive', inTransit(), { assetIds: [chair] }]);

  test('nobody moves without one, and a transfer has one unless it says otherwise', () => {
    set({ movesNeedReceipt: true });
    for (const actor of [technician, manager, world.admin]) {
      for (const intent of [['asset move', chair, ends], transfer({ withReceipt: false })])
        expect(refusal(intent, actor)).toMatch(/need a receipt/);
    }
    world.must(transfer(), technician);
    expect(places()).toEqual([unitA, unitA]);
    receive();
    expect(places()).toEqual([unitB, unitB]);
  });

  test('a request from before the rule is sent with one', () => {
    const id = ask({ ...ends, assetIds: [chair], withReceipt: false });
    set({ movesNeedReceipt: true });
    expect(refusal(['moveRequest approve', id, { withReceipt: false }])).toMatch(/need a receipt/);
    world.must(['moveRequest approve', id, {}]);
    expect([places(), inTransit()]).toEqual([[unitA, unitA], id]);
  });

  test('undoing a move, returning a loan and winning a race need one too', () => {
    const unitC = world.add('unit', { name: 'Unit C' }).id;
    world.must(['asset update', chair, { location: 'Office' }]);
    world.must(['asset move', chair, { ...ends, returnBy: '2027-04-01' }]);
    set({ movesNeedReceipt: true });
    const lent = world.get('asset', chair);
    const race = ['asset move', chair, { ...ends, toUnitId: unitC, afterMovementId: null }];
    for (const intent of [['asset reverse', chair, { movementId: lent.lastMovementId }], loanReturn(lent), race])
      expect(refusal(intent, manager)).toMatch(/need a receipt/);
    world.must(permittedMove(readerOf(manager), loanReturn(lent), world.newId()), manager);
    expect(places()).toEqual([unitB, unitB]);
    receive();
    expect(world.get('asset', chair)).toMatchObject({ unitId: unitA, location: 'Office', loan: null });
  });

  test('a count’s corrections are sent, and take effect when they are received', () => {
    set({ movesNeedReceipt: true });
    const id = countIdFor(world, unitB);
    world.must(['stocktake create', id, { unitId: unitB }]);
    world.must(['stocktake scan', id, { codes: ['C1'], location: 'Attic' }]);
    world.must(['stocktake close', id, {}]);
    world.must(['stocktake accept', id, { assetIds: [chair] }]);
    expect(places()).toEqual([unitA, unitA]);
    expect(world.attempt(['stocktake accept', id, { assetIds: [chair] }]).result).toBe('conflict');
    receive();
    expect(world.get('asset', chair)).toMatchObject({ unitId: unitB, location: 'Attic' });
  });
});

test('no edit changes the unit of an asset or of its equipment', () => {
  const desk = world.add('asset', { tag: 'D1', name: 'Desk', unitId: unitB }).id;
  for (const intent of [
    ['asset update', chair, { unitId: unitB }],
    ['asset updateMany', chair, { assetIds: [chair], unitId: unitB }],
    ['equipment update', pump, { unitId: unitB }],
    ['equipment update', pump, { assetId: desk }],
  ])
    expect(world.attempt(intent).result, intent[0]).toBe('rejected');
  world.attempt(['unit placeAssets', unitB, { assetIds: [chair], location: 'Hall' }]);
  expect(places()).toEqual([unitA, unitA]);
});
