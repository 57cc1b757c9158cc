import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareRows, listTotals, orderNamed, sortedList } from './list-columns';

const column = { id: 'cell', title: 'Cell', value: ({ cell }) => cell };
const sorted = (cells, sort, more = {}) =>
  sortedList(
    cells.map((cell) => ({ cell })),
    orderNamed([{ ...column, ...more }], sort),
  ).map(({ cell }) => cell);

test('a column sorts as a person would, with blanks last in both directions', () => {
  const rooms = ['Room 10', null, 'Écurie', 'room 2', ''];
  expect(sorted(rooms, 'cell')).toEqual(['Écurie', 'room 2', 'Room 10', null, '']);
  expect(sorted(rooms, '-cell')).toEqual(['Room 10', 'room 2', 'Écurie', null, '']);
  expect(sorted([9, null, -1, 100, 0], 'cell', { highestFirst: true })).toEqual([100, 9, 0, -1, null]);
  expect(orderNamed([column], 'constructor')).toBeUndefined();
});

test('sorting the distinct values gives what a stable sort of every row does', () => {
  const texts = fc.array(fc.option(fc.string({ unit: fc.constantFrom(...'aAé01 9'), maxLength: 3 })));
  const numbers = fc.array(fc.option(fc.integer({ min: -20, max: 20 })));
  fc.assert(
    fc.property(fc.oneof(texts, numbers), fc.boolean(), (cells, descending) => {
      const [rows, order] = [cells.map((cell, at) => ({ cell, at })), { column, descending }];
      expect(sortedList(rows, order)).toEqual([...rows].sort((a, b) => compareRows(order, a, b)));
    }),
    { seed: 3 },
  );
});

test('amounts add up only while they are in one currency', () => {
  const amount = { ...column, summed: true, currencyOf: ({ currency }) => currency };
  const euros = [250, null, 50].map((cell) => ({ cell, currency: 'EUR' }));
  expect(listTotals(euros, [amount]).get('cell')).toEqual({ sum: 300, currency: 'EUR' });
  expect(listTotals([...euros, { cell: 1, currency: 'BRL' }], [amount]).size).toBe(0);
});
