import fc from 'fast-check';
import { expect, test } from 'vitest';
import { problemsByField, problemWith } from './check';
import { addDays, addMonths, isCalendarDate, toInstant } from './dates';
import * as field from './fields';
import { centsAsDecimal, lineTotalCents, toCents } from './money';
import { asTypedNumber, parseTypedNumber, possibleMeanings, typedValue } from './typed-numbers';
import { dateIn, endOfDay, startOfDay } from './zones';

const seeded = { seed: 20270106, numRuns: 2000 };

test('only days that exist are dates', () => {
  expect(['2028-02-29', '2027-12-31'].filter(isCalendarDate)).toHaveLength(2);
  expect(
    ['2027-02-29', '2027-04-31', '2027-13-01', '2027-00-10', '2027-01-00', '2027-1-1', '0002-01-01'].filter(
      isCalendarDate,
    ),
  ).toEqual([]);
});

test("a month keeps its day, or stops at the month's end", () => {
  expect([1, 2, 13].map((months) => addMonths('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2028-02-29',
  ]);
});

test('a day begins and ends where the zone says, through every clock change', () => {
  // Santiago and Havana change their clocks at midnight, and Lord Howe by half an hour.
  const zones = [
    'America/Santiago',
    'America/Havana',
    'Australia/Lord_Howe',
    'Europe/Lisbon',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Pacific/Honolulu',
  ];
  for (const timeZone of zones) {
    const format = new Intl.DateTimeFormat('en-CA', { timeZone });
    for (let day = '2027-01-01'; day < '2028-03-01'; day = addDays(day, 1)) {
      const [start, end] = [startOfDay(day, timeZone), endOfDay(day, timeZone)].map(Date.parse);
      const edges = [start - 1, start, end, end + 1];
      const days = [addDays(day, -1), day, day, addDays(day, 1)];
      expect(edges.map((time) => format.format(time))).toEqual(days);
      expect(edges.map((time) => dateIn(toInstant(time), timeZone))).toEqual(days);
    }
  }
});

test('a product of decimals is rounded once, half away from zero', () => {
  expect([lineTotalCents(2.5, 1005), lineTotalCents(2.5, -1005), lineTotalCents(1.005, 100)]).toEqual([
    2513, -2513, 101,
  ]);
});

test('an amount survives being shown and typed again, under either decimal mark', () => {
  const mark = fc.constantFrom('.' as const, ',' as const);
  const property = fc.property(fc.integer({ min: -1e13, max: 1e13 }), mark, mark, (cents, shownWith, readWith) => {
    expect(toCents(parseTypedNumber(asTypedNumber(centsAsDecimal(cents), shownWith), readWith)!)).toBe(cents);
  });
  fc.assert(property, seeded);
});

test('the other mark separates thousands only between full groups', () => {
  const typed = ['1.234,56', '1 234,5', '1.234', '27.83', '0.125', '1.2.3', '1e3', ''];
  expect(typed.map((text) => parseTypedNumber(text, ','))).toEqual([
    '1234.56',
    '1234.5',
    '1234',
    '27.83',
    '0.125',
    null,
    null,
    null,
  ]);
});

test.each([
  ['10.000', 'money', '.', [1_000_000, 1000]],
  ['10,000', 'money', ',', [1_000_000, 1000]],
  ['1.234', 'money', '.', [123_400]],
  ['53.060', 'whole', '.', [53_060]],
  ['-1.250', 'decimal', '.', [-1250, -1.25]],
])('%s as %s has no value until the person says what it means', (typed, kind, mark, meanings) => {
  expect(typedValue(typed, kind, mark)).toBeNaN();
  expect(possibleMeanings(typed, kind, mark)).toEqual(meanings);
});

test('a number with one meaning is taken as typed', () => {
  const typed = ['10,000', '10.00', '0.125', '1250.500', ' '];
  expect(typed.map((text) => typedValue(text, 'decimal', '.'))).toEqual([10_000, 10, 0.125, 1250.5, null]);
});

test('leaving fields out of a check never changes its verdict', () => {
  const schema = field.shape({
    name: field.filledText('Name').required(),
    room: field.text('Room', 3).nullable(),
    kind: field.choice('Kind', ['loan', 'move']),
    until: field.date('Until').when('kind', ([kind], date) => (kind === 'loan' ? date.required() : date)),
  });
  const value = fc.constantFrom(null, undefined, '', 'loan', 'abc', '2027-01-06', 7);
  const values = fc.record({ name: value, room: value, kind: value, until: value, other: value }, { requiredKeys: [] });
  const agree = (given) => (problemWith(schema, given) === null) === (problemsByField(schema, given).length === 0);
  fc.assert(
    fc.property(
      values.map((given) => ({ ...given })),
      agree,
    ),
    seeded,
  );
  expect(problemWith(schema, { name: 'Desk', kind: 'loan' })).toMatchObject({ code: 'field.required' });
});
