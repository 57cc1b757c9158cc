import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestWorld } from '../testing';
import { lineProblem, mendLine } from './budget-lines';
import { contractStanding } from './standing';

function contractOf(originalValueCents) {
  const world = new TestWorld();
  const { id: contractId } = world.add('contract', { supplierName: 'Roofers', originalValueCents });
  const lines = (cents) => [{ description: 'Work', qty: 1, unitPriceCents: cents, totalCents: cents }];
  return {
    world,
    contractId,
    lines,
    standing: () => contractStanding(world, world.get('contract', contractId)),
    budget: (cents, more) => world.add('budget', { contractId, lines: lines(cents), ...more }).id,
    create: (entity, payload) => world.attempt([`${entity} create`, world.newId(), { contractId, ...payload }]),
    move: (id, to, from = 'draft', more) => world.attempt(['budget status', id, { from, to, ...more }]),
  };
}

test('a budget of exactly the balance is approved, and one cent more is not', () => {
  const { budget, move, standing } = contractOf(1000);
  expect(move(budget(1001), 'approved')).toEqual({ result: 'rejected', reason: 'Insufficient balance' });
  expect(move(budget(1000), 'approved').result).toBe('applied');
  expect(standing()).toMatchObject({ balanceCents: 0, reservedCents: 1000, executionPercent: 0 });
});

test('an expense uses up what its budget reserves, takes its order, and may overrun the contract', () => {
  const { world, budget, move, create, standing } = contractOf(1000);
  const order = world.add('workOrder', { title: 'Leaking roof', unitId: world.unitA });
  const budgetId = budget(600, { workOrderId: order.id });
  expect(create('expense', { budgetId, valueCents: 1 }).reason).toBe('Only an approved budget can be expensed');
  move(budgetId, 'approved');
  create('expense', { budgetId, valueCents: 250 });
  expect(standing()).toMatchObject({ balanceCents: 400, reservedCents: 350, executionPercent: 25 });
  expect(world.all('expense')).toMatchObject([{ workOrderId: order.id, date: '2027-03-01' }]);
  create('expense', { budgetId, valueCents: 950 });
  expect(standing()).toMatchObject({ balanceCents: -200, reservedCents: 0, executionPercent: 100, overrunCents: 200 });
  expect(world.attempt(['budget delete', budgetId, {}]).result).toBe('rejected');
});

test("an expense that is put against a budget later takes the budget's order, unless it names one", () => {
  const { world, contractId, budget, move } = contractOf(1000);
  const [roof, gutter] = ['Roof', 'Gutter'].map((title) => world.add('workOrder', { title, unitId: world.unitA }).id);
  const budgetId = budget(600, { workOrderId: roof });
  move(budgetId, 'approved');
  for (const workOrderId of [null, gutter]) {
    const { id } = world.add('expense', { contractId, valueCents: 100, workOrderId });
    world.must(['expense update', id, { budgetId }]);
    expect(world.get('expense', id).workOrderId).toBe(workOrderId ?? roof);
  }
});

test('nothing takes the value below zero', () => {
  const { world, contractId, create } = contractOf(1000);
  const addendum = world.add('contractAdjustment', { contractId, kind: 'addendum', valueCents: 500 });
  const refused = { result: 'rejected', reason: "The contract's value can't go below zero" };
  expect(create('contractAdjustment', { kind: 'subtraction', valueCents: 1501 })).toEqual(refused);
  expect(create('contractAdjustment', { kind: 'subtraction', valueCents: 1500 }).result).toBe('applied');
  expect(world.attempt(['contractAdjustment delete', addendum.id, {}])).toEqual(refused);
  expect(world.attempt(['contract update', contractId, { originalValueCents: 999 }])).toEqual(refused);
});

test('an approval needs an active contract and the total that was seen, and is final', () => {
  const { world, contractId, budget, move, lines } = contractOf(1000);
  const id = budget(100);
  world.must(['budget update', id, { lines: lines(900) }]);
  expect(move(id, 'approved', 'draft', { totalCents: 100 }).result).toBe('conflict');
  world.must(['contract status', contractId, { from: 'active', to: 'suspended' }]);
  expect(move(id, 'approved').reason).toBe('The contract is suspended');
  world.must(['contract status', contractId, { from: 'suspended', to: 'active' }]);
  expect(move(id, 'approved').result).toBe('applied');
  expect(move(id, 'rejected').result).toBe('conflict');
  expect(move(id, 'draft', 'approved').reason).toBe('An approval is final');
  expect(world.attempt(['budget update', id, { lines: lines(1) }]).result).toBe('rejected');
  expect(world.attempt(['contract delete', contractId, {}]).reason).toMatch(/Close it instead/);
});

test('a line that is off by more than a cent must be mended, in either way', () => {
  const { create } = contractOf(0);
  const line = { description: 'Cable', qty: 2.5, unitPriceCents: 1005, totalCents: 2515 };
  expect(create('budget', { lines: [line] }).reason).toBe('Line 1 needs mending: 2.5 × 10.05 is 25.13, not 25.15');
  expect(lineProblem({ ...line, totalCents: 2512 })).toBeUndefined();
  expect(mendLine(line, 'recompute')).toEqual({ ...line, totalCents: 2513 });
  expect(mendLine(line, 'keepTotal')).toEqual({ ...line, qty: 1, unitPriceCents: 2515 });
});

test('viewers and technicians change nothing', () => {
  const { world, contractId } = contractOf(1000);
  for (const actor of [world.member('viewer'), world.member('technician', [world.unitA])]) {
    expect(world.attempt(['expense create', world.newId(), { contractId, valueCents: 1 }], actor).reason).toMatch(
      /may not/,
    );
  }
});

test('the balance follows the formula after any adjustments, approvals and expenses', () => {
  const step = fc.record({
    kind: fc.constantFrom('addendum', 'subtraction', 'approve', 'reject', 'expense', 'expenseOnBudget'),
    cents: fc.integer({ min: 1, max: 600_000 }),
    pick: fc.nat(),
  });
  const holds = fc.property(fc.nat(1_000_000), fc.array(step, { maxLength: 40, size: 'max' }), (original, steps) => {
    const { budget, move, create, standing } = contractOf(original);
    let [value, spent] = [original, 0];
    const approved = [];
    const balance = () => approved.reduce((rest, { left }) => rest - Math.max(left, 0), value - spent);
    for (const { kind, cents: valueCents, pick } of steps) {
      if (kind === 'addendum' || kind === 'subtraction') {
        const next = value + (kind === 'addendum' ? valueCents : -valueCents);
        expect(create('contractAdjustment', { kind, valueCents }).result).toBe(next >= 0 ? 'applied' : 'rejected');
        if (next >= 0) value = next;
      } else if (kind === 'approve') {
        const [id, fits] = [budget(valueCents), valueCents <= balance()];
        expect(move(id, 'approved').reason).toBe(fits ? undefined : 'Insufficient balance');
        if (fits) approved.push({ id, left: valueCents });
      } else if (kind === 'reject') {
        move(budget(valueCents), 'rejected');
      } else {
        const against = kind === 'expenseOnBudget' ? approved[pick % approved.length] : undefined;
        create('expense', { valueCents, budgetId: against?.id });
        spent += valueCents;
        if (against) against.left -= valueCents;
      }
      expect(standing()).toMatchObject({ balanceCents: balance(), valueCents: value, spentCents: spent });
    }
  });
  fc.assert(holds, { seed: 6, numRuns: 100 });
});
