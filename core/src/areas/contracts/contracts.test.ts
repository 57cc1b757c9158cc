import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { awaitsApproval, editedLine, lineProblem, mendLine } from './budget-lines';
import { keyedLines, lineEditsBetween } from './line-edits';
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
    doubt: (entity, payload) => world.doubt([`${entity} create`, world.newId(), { contractId, ...payload }]),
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

test("an expense that is switched to another budget gives up the old budget's order for the new one's", () => {
  const { world, contractId, budget, move } = contractOf(1000);
  const [roof, gutter] = ['Roof', 'Gutter'].map((title) => world.add('workOrder', { title, unitId: world.unitA }).id);
  const budgets = [roof, gutter, null].map((workOrderId) => budget(100, { workOrderId }));
  for (const id of budgets) move(id, 'approved');
  const { id } = world.add('expense', { contractId, valueCents: 100, budgetId: budgets[0] });
  const orderAfter = (changes) => {
    world.must(['expense update', id, changes]);
    return world.get('expense', id).workOrderId;
  };
  expect(orderAfter({ budgetId: budgets[1] })).toBe(gutter);
  expect(orderAfter({ budgetId: budgets[2] })).toBe(null);
  expect(orderAfter({ budgetId: budgets[0], workOrderId: gutter })).toBe(gutter);
});

test('closing a budget frees what it has not paid, and can be undone while the balance allows', () => {
  const { world, budget, move, create, standing } = contractOf(10_000);
  const budgetId = budget(8000);
  expect(world.attempt(['budget close', budgetId, {}]).result).toBe('rejected');
  move(budgetId, 'approved');
  create('expense', { budgetId, valueCents: 6000 });
  world.must(['budget close', budgetId, {}]);
  expect(standing()).toMatchObject({ reservedCents: 0, balanceCents: 4000 });
  expect(world.attempt(['budget close', budgetId, {}])).toMatchObject({ result: 'applied', writes: [] });
  world.must(['budget unclose', budgetId, {}]);
  expect(standing()).toMatchObject({ reservedCents: 2000, balanceCents: 2000 });
  world.must(['budget close', budgetId, {}]);
  move(budget(2001), 'approved');
  expect(world.attempt(['budget unclose', budgetId, {}]).reason).toBe('Insufficient balance');
});

test('a budget that the first release approved reserves from that day, also once it is closed', () => {
  const { world, contractId, budget, move } = contractOf(1000);
  const id = budget(600);
  world.now = '2027-03-10T09:00:00.000Z';
  move(id, 'approved');
  world.source.written.put('budget', { ...world.get('budget', id), approvedAt: null });
  world.now = '2027-03-20T09:00:00.000Z';
  world.must(['budget close', id, {}]);
  const reservedOn = (date) =>
    contractStanding(world, world.get('contract', contractId), { date, at: `${date}T23:59:59.999Z` }).reservedCents;
  expect(['2027-03-09', '2027-03-10', '2027-03-19', '2027-03-20'].map(reservedOn)).toEqual([0, 600, 600, 0]);
});

test('likely slips are questioned, and still accepted', () => {
  const { world, contractId, budget, move, create, doubt } = contractOf(1_000_000);
  const budgetId = budget(800_000);
  move(budgetId, 'approved');
  expect(doubt('expense', { budgetId, valueCents: 600_000 })).toBeNull();
  create('expense', { budgetId, valueCents: 600_000 });
  const slips = [
    ['expense', { valueCents: 1, date: '2072-03-01' }, '1 March 2072 is in the future.'],
    ['expense', { valueCents: 1, date: '1927-03-01' }, 'more than 5 years ago'],
    ['expense', { budgetId, valueCents: 600_000 }, 'It may be paid twice.'],
    ['expense', { budgetId, valueCents: 200_001 }, /8,000.01 paid on a budget of .*8,000.00/],
    ['expense', { valueCents: 200_001 }, /0.01 overdrawn/],
    ['contractAdjustment', { kind: 'subtraction', valueCents: 250_000 }, /500.00 overdrawn/],
    ['contractAdjustment', { kind: 'addendum', valueCents: 1, date: '2072-03-01' }, 'in the future'],
  ];
  for (const [entity, payload, question] of slips) expect(doubt(entity, payload)).toMatch(question);
  expect(doubt('contractAdjustment', { kind: 'subtraction', valueCents: 200_000 })).toBeNull();
  expect(world.doubt(['contract update', contractId, { originalValueCents: 100 }])).toMatch('overdrawn');
  expect(world.doubt(['contract update', contractId, { endDate: '2072-01-01' }])).toMatch('30 years');

  world.must(['contract update', contractId, { endDate: '2027-02-28' }]);
  const approval = ['budget status', budget(100), { from: 'draft', to: 'approved' }];
  expect(world.doubt(approval)).toBe('The contract ended on 28 February 2027.');
  world.must(approval);
  for (const [entity, payload] of slips) expect(create(entity, payload).result).toBe('applied');
});

test('an unknown currency is questioned, and so is a change once amounts exist', () => {
  const world = new TestWorld();
  const doubt = (currency) => world.doubt(['organisation update', world.admin.orgId, { currency }]);
  expect(['EUR', 'BRL', 'XOF', 'CHF'].map(doubt)).toEqual([null, null, null, null]);
  expect(doubt('ERU')).toMatch('ERU is not a known currency');
  world.add('asset', { tag: 'A', name: 'Desk', unitId: world.unitA, valueCents: 100 });
  expect(doubt('EUR')).toMatch('without being converted');
  expect(doubt('USD')).toBeNull();
});

test("two managers' edits of one draft both hold, and for one line the last wins", () => {
  const { world, contractId } = contractOf(1000);
  const line = (description, cents) => ({ description, qty: 1, unitPriceCents: cents, totalCents: cents });
  const { id } = world.add('budget', {
    contractId,
    lines: ['Tiles', 'Nails', 'Glue', 'Van'].map((name) => line(name, 10)),
  });
  const seen = keyedLines(world.get('budget', id));
  const [tiles, nails, glue, van] = seen;
  const priced = (old, cents) => ({ ...old, ...line(old.description, cents) });
  const edit = (...lines) => world.must(['budget update', id, lineEditsBetween(seen, lines)]);
  edit(priced(nails, 21), priced(glue, 31), van, { ...line('Paint', 5), key: 'first' });
  edit(tiles, nails, priced(glue, 32), priced(van, 42), { ...line('Brush', 6), key: 'second' });
  const merged = [line('Nails', 21), line('Glue', 32), line('Van', 42), line('Paint', 5), line('Brush', 6)];
  expect(world.get('budget', id).lines).toEqual(merged);
  expect(world.get('budget', id).totalCents).toBe(106);

  world.must(['budget update', id, { lines: [line('Ladder', 1), line('Van', 2)] }]);
  edit(tiles, nails, glue, priced(van, 43));
  expect(world.get('budget', id).lines).toEqual([line('Ladder', 1), line('Van', 43)]);
});

test("a marked line keeps the supplier's total until its quantity or price is changed", () => {
  const line = { description: 'Screws', qty: 400, unitPriceCents: 9, totalCents: 3480 };
  expect(editedLine(line, { description: 'Wood screws', qty: 400, unitPriceCents: 9 }).totalCents).toBe(3480);
  expect(editedLine(line, { description: 'Screws', qty: 4, unitPriceCents: 870 }).totalCents).toBe(3480);
  expect(editedLine(line, { description: 'Screws', qty: 300, unitPriceCents: 9 }).totalCents).toBe(2700);
});

test('an abandoned upload is no budget to approve', () => {
  const { world, contractId, budget } = contractOf(1000);
  world.add('budget', { contractId, lines: [] });
  const id = budget(100);
  expect(world.all('budget').filter(awaitsApproval)).toMatchObject([{ id }]);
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
