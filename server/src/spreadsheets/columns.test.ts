import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { readFile } from './open-file';

const read =
  (kind) =>
  (content, options = {}) =>
    readFile({ bytes: Buffer.from(content), kind, options });
const [register, budget, services] = ['assets', 'budget', 'equipment'].map(read);
const cellsOf = ({ rows }) => rows.map(({ cells }) => cells);
const totals = ({ lines }) => lines.map((line) => line.totalCents);

describe('a column is known by what it holds', () => {
  test.each([
    ['money under a strange heading', 'Tag;Name;Saldo\n1;Desk;10,50\n2;Lamp;4,00', { value: 'Saldo' }],
    ['a weight is no value', 'Tag;Name;Peso\n1;Desk;10,50\n2;Lamp;4,00', { value: undefined }],
    ['a code that repeats', 'Asset code,Ref,Name\nZ,R1,Saw\nZ,R2,Drill\nZ,R3,Vice', { tag: 'Ref' }],
    ['row numbers', 'ID,Nº Patrim.,Name\n1,7731,Saw\n2,1204,Drill', { tag: 'Nº Patrim.' }],
    ['row numbers and nothing else', 'ID,Name,Serial\n1,Saw,X1\n2,Drill,X2', { tag: 'ID', serial: 'Serial' }],
    ['units of measure', 'Tag,Name,Unidad,Ubicación\n1,Saw,PZA,Norte\n2,Bits,JUEGO,Sur', { unit: 'Ubicación' }],
    ['a parent place', 'Tag,Name,Location,Parent site\n1,PC,Lab,East', { unit: 'Parent site', location: 'Location' }],
    ['conditions', 'Tag,Name,Estado\n1,Saw,B\n2,Drill,R', { condition: 'Estado', status: undefined }],
    ['statuses', 'Tag,Name,Condition\n1,Saw,In repair\n2,Drill,In use', { status: 'Condition', condition: undefined }],
    ['an item that is a number', 'Item,Tag,Objeto\n1,A1,Saw\n2,A2,Drill', { name: 'Objeto' }],
  ])('%s', async (_, file, expected) => {
    const { layout, questions } = await register(file);
    expect(Object.keys(expected).map((field) => layout.columns[field])).toEqual(Object.values(expected));
    expect(questions).toEqual([]);
  });

  test('and its rivals are named, with samples under each heading', async () => {
    expect(await register('Barcode,Tag,Name\n881,A1,Saw\n882,A2,Saw')).toMatchObject({
      notes: ['Tag is read from “Tag”, and not from “Barcode”.'],
      layout: { samples: [['881', '882'], ['A1', 'A2'], ['Saw']] },
    });
  });

  test('and two that are equally good are a question', async () => {
    const file = 'Tag;Name;Valor atual;Valor avaliado\n1;Desk;10,50;12,00';
    expect((await register(file)).questions).toMatchObject([
      { option: 'columns', fields: ['value'], proposed: { value: 'Valor atual' } },
    ]);
    const answered = await register(file, { columns: { value: 'Valor avaliado' } });
    expect(answered).toMatchObject({ questions: [], rows: [{ cells: { value: '12.00' } }] });
  });

  test('also in a service list', async () => {
    const { layout } = await services('Device,Cycle,Date done\nPump,Monthly,2026-05-01');
    expect(layout.columns).toEqual({ name: 'Device', interval: 'Cycle', lastDone: 'Date done' });
  });
});

describe('under headings that mean nothing', () => {
  test('columns that can be only one thing each are taken', async () => {
    const list = await register('Foo;Bar;Baz\n5510;Desk;10,50\n7720;Lamp;4,00');
    expect(list).toMatchObject({ layout: { columns: { tag: 'Foo', name: 'Bar', value: 'Baz' } }, questions: [] });
  });

  test.each([
    'Foo,Bar,Baz\nA1,Desk,North\nA2,Lamp,South',
    'Foo,Bar,Baz\nA1,Desk,X-77\nA2,Lamp,X-78',
    'Foo,Bar,Baz\nA1,Desk,2020-01-31\nA2,Equipment,2021-01-31',
    'Inventory of asset tags\nFoo,Bar,Baz\nA1,Desk,Room 4\nA2,Lamp,Room 5',
  ])('any other file is a question: %j', async (file) => {
    const { layout, questions, rows } = await register(file);
    expect([layout.headings, rows]).toEqual([['Foo', 'Bar', 'Baz'], []]);
    expect(questions).toMatchObject([{ option: 'columns', proposed: { tag: 'Foo' } }]);
  });

  test("a budget's figures are found by multiplying, and asked for if that fails", async () => {
    const found = await budget('Foo,Bar,Baz,Qux\n12.50,Hinge,50.00,4\n0.40,Screw,8.00,20\n,Total,58.00,');
    expect(found).toMatchObject({ columns: { description: 'Bar', qty: 'Qux', unitPrice: 'Foo' }, questions: [] });
    expect(totals(found)).toEqual([5000, 800]);
    expect((await budget('Foo,Bar,Baz\nHinge,4,12.50\nScrew,20,0.40')).questions).toMatchObject([
      { option: 'columns' },
    ]);
  });
});

test('a file with no header is told so, and loses no row', async () => {
  const file = 'A-100,Desk\nA-101,Lamp';
  const [question] = (await register(file)).questions;
  expect(question.message).toContain('no header');
  expect(cellsOf(await register(file, { columns: question.proposed }))).toEqual([
    { tag: 'A-100', name: 'Desk' },
    { tag: 'A-101', name: 'Lamp' },
  ]);
});

test('tags and serials are read as their labels have them', async () => {
  const list = await register('Tag,Name,Serial\n501.0,Desk,S/N\nTOTAL,Theodolite,sem número\n2E+3,Probe,K9');
  expect(cellsOf(list)).toEqual([
    { tag: '501', name: 'Desk' },
    { tag: 'TOTAL', name: 'Theodolite' },
    { tag: '2E+3', name: 'Probe', serial: 'K9' },
  ]);
  expect(cellsOf(await register('Tag,Name\n1.0,Desk\n1.1,Drawer'))[0].tag).toBe('1.0');
});

test('a total gets no made tag, in whichever column it says so', async () => {
  const list = await register('Site,Tag,Name,Value\nEast,,Desk,10\nTotal,,,10', { makeTags: true });
  expect(list).toMatchObject({ rows: [{ row: 2 }], problems: [{ row: 3, code: 'row.isTotal' }] });
});

test('lines that are each one quoted cell are opened', async () => {
  expect(cellsOf(await register('"Tag,""Name"""\n"A1,""Desk, oak"""'))).toEqual([{ tag: 'A1', name: 'Desk, oak' }]);
});

test.each(['Fogão', 'Baño', 'AÇÃO', 'Pá', 'Cañón 3 m²', 'É'])('a short Windows-1252 file keeps %s', async (name) => {
  expect(cellsOf(await register(iconv.encode(`Tag;Name\n1;${name}`, 'win1252')))).toEqual([{ tag: '1', name }]);
});

test('an accent far down a long file is read too', async () => {
  const rows = Array.from({ length: 30_000 }, (_, at) => `${at},Desk`);
  expect(cellsOf(await register(['Tag,Name', ...rows, 'X,Fogão'].join('\n'))).at(-1).name).toBe('Fogão');
});

describe('a budget', () => {
  test('of amounts alone asks about a line that equals the others, unless a total settles it', async () => {
    const file = 'Service,Amount\nSurvey,100\nReport,200\nRepairs,300';
    expect((await budget(file)).questions).toMatchObject([{ option: 'sums', proposed: { 4: true } }]);
    const asLine = await budget(file, { sums: { 4: false } });
    expect([totals(asLine), asLine.questions, asLine.printedTotalCents]).toEqual([[1e4, 2e4, 3e4], [], undefined]);
    expect(totals(await budget(file, { sums: { 4: true } }))).toEqual([1e4, 2e4]);
    const settled = await budget(`${file}\nTotal,600`);
    expect([totals(settled), settled.questions]).toEqual([[1e4, 2e4, 3e4], []]);
  });

  test('without totals has no lines until they are asked for', async () => {
    const file = 'Description,Qty,Unit price\nCable,2.5,10.05\nClip,3,1';
    expect(await budget(file)).toMatchObject({ lines: [], questions: [], withoutTotal: 2 });
    expect(totals(await budget(file, { multiply: true }))).toEqual([2513, 300]);
  });
});

describe('one unknown heading never hands its field to a rival in silence', () => {
  test.each([
    [register, 'Tag,Name,Foo,Location\n1,Saw,East School,Room 1', { unit: 'Foo' }],
    [register, 'ID,Name,Foo\n,Saw,A1\n,Drill,A2', { tag: 'Foo' }],
    [services, 'Equipment,Foo,Sala\nPump,Escola Leste,Sala 1', { unit: 'Foo', location: 'Sala' }],
    [services, 'Name,Frequency,Foo\nOil change,Weekly,Pump', { name: 'Foo', task: 'Name' }],
    [budget, 'Description,Qty,Rate,Foo,Amount paid\nPosts,4,5,20,10\nWire,2,3,6,6', { total: 'Foo' }],
    [budget, 'Name,Qty,Foo,Price,Total (one),Total (all)\nPosts,2,4,5,10,20\nWire,1,2,3,4,6', { total: 'Total (all)' }],
  ])('it is a question, which its proposal settles: %#', async (reader, file, proposed) => {
    const { questions } = await reader(file);
    expect(questions).toMatchObject([{ option: 'columns', proposed }]);
    expect((await reader(file, { columns: questions[0].proposed })).questions).toEqual([]);
  });

  test.each([
    [register, 'Foo,Barcode,Name\nA1,881,Saw\nA2,882,Drill', 'Tag is read from “Barcode”, and not from “Foo”.'],
    [
      register,
      'Tag,Name,Foo,Sala\n1,A saw,Red,Sala 1\n2,Vice,Red,Sala 1\n3,Axe,Tan,Sala 2\n4,Awl,Tan,Sala 2',
      'Unit is read from “Sala”, and not from “Foo”.',
    ],
    [budget, 'Description,Qty,Price,Foo,Total\nPosts,4,5,20,18', 'Total is read from “Total”, and not from “Foo”.'],
    [budget, 'Component,Foo,Total\nPosts,Oak posts,18', 'Description is read from “Component”, and not from “Foo”.'],
    [
      register,
      'Tag,Name,Status,Acquired,Foo\n1,Van,Disposed,2010-01-20,2015-06-30',
      'No column is read as Date of disposal. It may be one of these: “Foo”.',
    ],
  ])('or a note, where the known heading may well be right: %#', async (reader, file, note) => {
    expect(await reader(file)).toMatchObject({ questions: [], notes: [note] });
  });
});
