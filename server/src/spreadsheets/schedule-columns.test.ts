import { expect, test } from 'vitest';
import { readFile } from './open-file';

const read =
  (kind) =>
  (content, options = {}) =>
    readFile({ bytes: Buffer.from(content), kind, options });
const [register, schedule, fleet] = ['assets', 'equipment', 'vehicles'].map(read);
const intervalsOf = ({ rows }) => rows.map(({ cells }) => cells.interval);

test.each([
  ['250 horas ou 6 meses', '6 months or 250 hours'],
  ['A cada 10.000km / 1 ano (o que ocorrer primeiro)', '12 months or 10000 km'],
  ['Every 500 hrs or six months, whichever comes first', '6 months or 500 hours'],
  ['twice a year', '6 months'],
  ['4x ao ano', '3 months'],
  ['every other week', '14 days'],
  ['Monthly (30 days)', '1 months'],
  ['3M', '3 months'],
  ['12,5 h', '12.5 hours'],
  ['Weekly/Monthly', undefined],
  ['twice a week', undefined],
  ['0 days', undefined],
])('the interval %j is %j', async (written, meant) => {
  expect(intervalsOf(await schedule(`Equipment;Frequency\nPump;${written}`))).toEqual([meant]);
});

test.each([
  ['Equipment,Every,Period\nPump,3,weeks\nFan,1,year', ['21 days', '12 months']],
  ['Equipment,Frequency,Interval\nPump,Weekly,3\nFan,Yearly,', ['21 days', '12 months']],
  ['Equipment,Foo,Bar\nPump,3,weeks\nFan,2,years', ['21 days', '24 months']],
  ['Equipment,Qty,Frequency\nPump,3,Weekly', ['7 days']],
  ['Equipment,Frequency,Interval (days)\nPump,Monthly,30', ['1 months']],
  ['Equipo,Diario,Semanal,Mensual\nBomba,✓,,x\nMotor,no,,6M\nRadio,,,', ['1 days; 1 months', '6 months', undefined]],
])('counts, periods and ticks: %j', async (file, intervals) => {
  expect(intervalsOf(await schedule(file))).toEqual(intervals);
});

test.each([
  ['a code of a kind is no tag', 'Code,Equipment,Serial\nP-1,Pump,A1\nP-1,Pump,A2\nP-1,Pump,A3', { tag: undefined }],
  ['row numbers are no tags', 'ID,Equipment\n1,Pump\n2,Fan', { tag: undefined }],
  ["a task's id is no tag", 'ID,Equipment,Task,Every\nT-1,Pump,Oil,week\nT-2,Pump,Paint,year', { tag: undefined }],
  [
    'tags can do without names',
    'Machine ID,Task,Every\nM-1,Oil,week\nM-1,Paint,year',
    { tag: 'Machine ID', name: undefined },
  ],
  [
    'a ward is no task',
    'Equipo,Servicio,Frecuencia\nMonitor,Urgencias,Anual\nCuna,Pediatría,Anual',
    { task: undefined },
  ],
  ['a description of work', 'Equipment,Description,Every\nPump,Check the seals,week', { task: 'Description' }],
  ['a description of a machine', 'Equipment,Description,Every\nPump,Blue with a handle,week', { task: undefined }],
  ["the work's status", 'Equipment,Status,Every\nPump,Overdue,week', { status: undefined }],
  ['days until due', 'Equipment,Days until due,Every\nPump,12,week', { nextDue: undefined }],
])('%s', async (_, file, expected) => {
  const { layout, questions } = await schedule(file);
  expect(Object.keys(expected).map((field) => layout.columns[field])).toEqual(Object.values(expected));
  expect(questions).toEqual([]);
});

test('the last service shows the order of day and month for the next', async () => {
  const list = await schedule('Equipment,Last done,Next due\nPump,25/03/2026,04/03/2027');
  expect(list).toMatchObject({ questions: [], rows: [{ cells: { nextDue: '2027-03-04' } }] });
});

test("a vehicle's model year is not its model", async () => {
  const { layout } = await fleet('Placa,Línea,Modelo,Vencimiento seguro\nABC123,Furgón,2018,2027-05-01');
  expect(layout.columns).toEqual({ plate: 'Placa', model: 'Línea', year: 'Modelo' });
});

test.each([
  ['Responsável pelo bem', true],
  ['Nombre del responsable actual', true],
  ['Responsável pelo cadastro', false],
  ['Responsible for purchase', false],
  ['Setor responsável', false],
])('%s names the custodian: %s', async (heading, does) => {
  const { layout } = await register(`Tag,Name,${heading}\nA1,Desk,Somebody`);
  expect(layout.columns.custodian).toBe(does ? heading : undefined);
});

test('tasks under headings are named after them on request', async () => {
  const file =
    'Laundry\nS.No,Check,Frequency,\n,,Daily,Yearly\nWasher,,,\n1,Clean the filter,X,\n2,Check the belt,,X\nDryer,,,\n1,Empty the lint trap,X,\n2,Check the drum,,X';
  expect((await schedule(file)).questions).toMatchObject([{ fields: ['name'] }]);
  expect((await schedule(file, { makeNames: true })).rows.map(({ cells }) => [cells.name, cells.interval])).toEqual([
    ['Washer', '1 days'],
    ['Washer', '12 months'],
    ['Dryer', '1 days'],
    ['Dryer', '12 months'],
  ]);
});

test("a bar code's value is no amount", async () => {
  const { layout } = await register('Nome,Valor do código de barras\nMesa,7890000012\nCadeira,7890000013');
  expect(layout.columns).toEqual({ name: 'Nome', tag: 'Valor do código de barras' });
});

test('a unit price beside unnamed counts is not taken for a total in silence', async () => {
  const { questions } = await read('budget')('Description,Foo,Unit price\nHinge,4,12.50\nScrew,20,0.40');
  expect(questions).toMatchObject([{ option: 'columns' }]);
});

test('a dated row is no header, whatever words it holds', async () => {
  const row = (tag) => `${tag};Bomba;Sala 1;Marca Um;9000 BTU;Manutenção;15/09/2026`;
  expect((await schedule(['Aa;Bb;Cc;Dd;Ee;Ff;Gg', row(4001), row(4002)].join('\n'))).layout.headerRow).toBe(1);
});

test.each([
  [
    'Equipment,Visit 1,Visit 2\nPump,April,October\nFan,,May\nLift,Jan,Mar\nOven,June,soon\nVan,,July',
    [6, 12, 0, 0, 12],
  ],
  ['Equipamento;Meses\nBomba;fev, maio, ago e novembro', [3]],
  ['Equipo,Ene,Feb,Jul\nBomba,x,,x\nMotor,,x,', [6, 12]],
])('evenly spaced months are an interval, and others are reported: %j', async (file, months) => {
  const list = await schedule(file);
  expect(intervalsOf(list)).toEqual(months.map((count) => (count ? `${count} months` : undefined)));
  expect(list.rows.map(({ unread }) => unread?.[0].why.code)).toEqual(
    months.map((count) => (count ? undefined : 'row.unevenMonths')),
  );
});

test('months that are not those of a service make no plan, and the report says so', async () => {
  const list = await schedule('Equipment,Month installed\nPump,April');
  expect(intervalsOf(list)).toEqual([undefined]);
  expect(list.notes).toContain('No plan is made from the months in “Month installed”.');
});

test("a task's details are not proposed as its machine", async () => {
  const { questions } = await schedule(
    'Task,Frequency,Grade,Tools\nClean vents,Monthly,Basic,Ladder\nCheck belt,Weekly,Expert,Gauge',
  );
  expect(questions).toMatchObject([{ fields: ['name'], proposed: { name: null } }]);
});

test('full-width headings, numbers, dates and intervals are read, and names stay as written', async () => {
  const assets = await register(
    'Ｔａｇ,Ｎａｍｅ,Ｖａｌｕｅ（ＪＰＹ）,Ａｃｑｕｉｒｅｄ\n1,ＰＣ,￥１，２００．５０,２０２４／０３／１５\n2,Mat,10²,',
  );
  expect(assets.rows.map(({ cells }) => cells)).toEqual([
    { tag: '1', name: 'ＰＣ', value: '1200.50', acquiredAt: '2024-03-15' },
    { tag: '2', name: 'Mat' },
  ]);
  expect(intervalsOf(await schedule('Equipment,Frequency\nPump,６　ｍｏｎｔｈｓ'))).toEqual(['6 months']);
});
