import { addDays, dateIn } from '@fmm/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { foundTestTown, sheetUpload, startStandIn } from '../testing';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());

const inDays = (days) => addDays(dateIn(new Date().toISOString(), 'UTC'), days);

async function town() {
  const made = await foundTestTown(server);
  const sending = (kind) => (lines, options) =>
    made.admin.json(`/imports/${kind}`, sheetUpload(lines.join('\n'), { commit: true, ...options }));
  const all = async (entity, order = 'name') =>
    [...(await made.admin.records()).all(entity)].sort((a, b) => a[order].localeCompare(b[order]));
  return {
    ...made,
    send: sending('equipment'),
    sendFleet: sending('vehicles'),
    all,
    plans: () => all('preventivePlan', 'title'),
  };
}

describe('a schedule', () => {
  test('with months by name makes plans that keep to those months, once', async () => {
    const { send, plans } = await town();
    const file = ['Equipment,Unit,Visit 1,Visit 2', 'Hoist,Unit A,April,October'];
    await send(file);
    const [plan] = await plans();
    expect(plan).toMatchObject({
      intervalMonths: 6,
      schedule: 'fixed',
      nextDueAt: expect.stringMatching(/-(04|10)-28$/),
    });
    expect(plan.nextDueAt >= inDays(-1) && plan.nextDueAt <= inDays(184)).toBe(true);
    expect(await send(file)).toMatchObject({ created: 0, updated: 0 });
  });

  test('links or makes each asset, and makes one named plan for each task', async () => {
    const { admin, unitA, send, all, plans } = await town();
    const assetId = await admin.add('asset', { tag: '7001', name: 'CHILLER, AIR COOLED', unitId: unitA });
    const contractId = await admin.add('contract', { supplierName: 'Frio Ltda', originalValueCents: 100 });
    const { user } = await admin.invite('technician', [unitA]);
    const file = [
      'Tombo;Máquina;Unidade;Sala;Potência;Tarefa;Frequência;Última;Próxima;Responsável;Gás;Ferramenta',
      `7001;Chiller;Unit A;Cobertura;30 TR;Lavar serpentina;Trimestral;20/01/2025;;frio ltda;R-410A;Lavadora`,
      `7002;Compressor;Unit B;Oficina;;Trocar óleo;500 h ou 1 ano;;${inDays(40)};Ninguém;;`,
      `7001;Chiller;Unit A;;;Medir pressão;Mensal;;;${user.email};;Manômetro`,
    ];
    expect(await send(file)).toMatchObject({
      created: 3,
      problems: [],
      warnings: [{ row: 3, code: 'row.notAssignee' }],
    });
    expect(await all('asset')).toMatchObject([
      { tag: '7001', name: 'CHILLER, AIR COOLED', location: 'Cobertura', extra: { Gás: 'R-410A' } },
      { tag: '7002', location: 'Oficina' },
    ]);
    expect(await all('equipment')).toMatchObject([{ assetId, capacity: '30 TR' }, { assetId: expect.any(String) }]);
    expect(await plans()).toMatchObject([
      { title: 'Lavar serpentina', nextDueAt: '2025-04-20', contractId, instructions: 'Ferramenta: Lavadora' },
      { title: 'Medir pressão', intervalMonths: 1, assigneeId: user.id, instructions: 'Ferramenta: Manômetro' },
      { intervalMonths: 12, intervalHours: 500, nextDueAt: inDays(40), instructions: 'Responsável: Ninguém' },
    ]);
    expect(await send(file)).toMatchObject({ unchanged: 3, conflicts: { count: 0 }, outdated: { count: 0 } });
    expect((await admin.json('/imports/1/undo', { commit: true })).stays).toEqual([]);
    expect([await all('equipment'), await plans(), await all('asset')]).toMatchObject([[], [], [{ location: null }]]);
    expect(await send(file)).toMatchObject({ created: 3 });
  });

  test('asks for the interval that goes with due dates', async () => {
    const { admin, send, plans } = await town();
    const file = ['Equipment,Site,Service due', `Scale,Unit A,${inDays(30)}`, 'Ladder,Unit A,'];
    expect(await send(file)).toMatchObject({
      committed: false,
      questions: [{ option: 'interval', proposed: '12 months' }],
    });
    expect(
      (await admin.request('/imports/equipment', sheetUpload(file.join('\n'), { interval: 'often' }))).status,
    ).toBe(400);
    expect(await send(file, { interval: '6 months' })).toMatchObject({ created: 2 });
    expect(await plans()).toMatchObject([{ intervalMonths: 6, nextDueAt: inDays(30) }]);
    expect(await send(file.with(1, `Scale,Unit A,${inDays(50)}`))).toMatchObject({ updated: 1, questions: [] });
    expect(await plans()).toMatchObject([{ intervalMonths: 6, nextDueAt: inDays(50) }]);
  });

  test('offers a checklist for each task, and gives only those that are chosen', async () => {
    const { send, plans } = await town();
    const file = ['Equipment,Site,Task,Every', 'Extinguisher 1,Unit A,Inspection,month', ',,Refill,year'];
    expect((await send(file, { commit: false })).tasks).toEqual([
      { name: 'Inspection', plans: 1, proposed: 'extinguisher' },
      { name: 'Refill', plans: 1, proposed: null },
    ]);
    expect((await send(file, { checklists: { Refill: 'none such' } })).questions).toMatchObject([
      { option: 'checklists' },
    ]);
    await send(file, { checklists: { Inspection: 'extinguisher' } });
    expect((await plans()).map(({ checklist }) => checklist.length > 0)).toEqual([true, false]);
  });

  test('keeps what it cannot read, and the row with it', async () => {
    const { send, all, plans } = await town();
    const report = await send([
      'Equipment,Site,Task,Frequency,Last done,Warranty',
      `Kiln,Unit A,Reline,Yearly,${inDays(9)},soon`,
      'Kiln,Unit A,Repaint,As needed,,',
    ]);
    expect(report).toMatchObject({ created: 2, problems: [] });
    expect(await plans()).toMatchObject([
      { title: 'Reline', lastDoneAt: null, instructions: `Last done: ${inDays(9)}` },
    ]);
    expect(await all('asset')).toMatchObject([{ notes: 'Warranty: soon\nRepaint · Frequency: As needed' }]);
  });

  test('tells namesakes apart by their rooms, or by tags that are made on request', async () => {
    const { send, all } = await town();
    const file = ['Equipment,Site,Room', 'Fan,Unit A,Hall', 'Fan,Unit A,Gym', 'Fan,Unit A,Gym'];
    expect(await send(file)).toMatchObject({ created: 2, problems: [{ row: 4, code: 'row.nameRepeated' }] });
    expect(await send(file, { makeTags: true })).toMatchObject({ created: 1, unchanged: 2 });
    expect(await send(file, { makeTags: true })).toMatchObject({ unchanged: 3 });
    expect(await all('equipment')).toHaveLength(3);
  });

  test('that comes again undoes no move, renaming, edit or deletion', async () => {
    const { admin, unitA, unitB, send, all, plans } = await town();
    const file = [
      'Equipment,Site,Room,Task,Frequency',
      'Pump,Unit A,Cellar,Grease,Monthly',
      'Pump,Unit A,Cellar,Paint,Yearly',
    ];
    await send(file);
    const [[pump], [grease, paint]] = [await all('equipment'), await plans()];
    await admin.must(['asset move', pump.assetId, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed there' }]);
    await admin.must(['preventivePlan update', grease.id, { title: 'Grease the bearings', intervalMonths: 2 }]);
    await admin.must(['preventivePlan delete', paint.id, {}]);
    expect(await send(file)).toMatchObject({ unchanged: 2, created: 0 });
    expect(await all('equipment')).toMatchObject([{ unitId: unitB }]);
    expect(await plans()).toMatchObject([{ title: 'Grease the bearings', intervalMonths: 2 }]);
  });

  test("takes a tag that only a machine's first row gives, and no spreadsheet error for one", async () => {
    const { send, all } = await town();
    const rows = ['P-1,Pump,Unit A,Grease,month', ',Pump,Unit A,Paint,year', '#REF!,Fan,Unit A,Clean,year'];
    expect(await send(['Tag,Equipment,Site,Task,Every', ...rows])).toMatchObject({ created: 3 });
    expect(await all('equipment')).toMatchObject([{ name: 'Fan', assetId: null }, { name: 'Pump' }]);
  });

  test('brings back a deleted machine only when told to', async () => {
    const { admin, send, all } = await town();
    const file = ['Equipment,Site', 'Ladder,Unit A'];
    await send(file);
    await admin.must(['equipment delete', (await all('equipment'))[0].id, {}]);
    expect(await send(file)).toMatchObject({ unchanged: 1, outdated: { count: 1 } });
    expect(await send(file, { overwrite: { outdated: true } })).toMatchObject({ created: 1 });
  });

  test('gives a tag and a name to what a plainer list had made', async () => {
    const { send, all, plans } = await town();
    await send(['Equipment,Site,Frequency', 'Boiler,Unit A,Yearly']);
    expect(await all('asset')).toEqual([]);
    await send([
      'Tag,Equipment,Site,Task,Frequency',
      'B-1,Boiler,Unit A,Descale,Yearly',
      'B-1,Boiler,Unit A,Test valve,Weekly',
    ]);
    expect(await all('equipment')).toMatchObject([{ assetId: (await all('asset'))[0].id }]);
    expect(await plans()).toMatchObject([{ title: 'Descale' }, { title: 'Test valve' }]);
  });

  test('sorted by task previews as it imports, however long it is', async () => {
    const { send } = await town();
    const rows = ['Clean', 'Oil'].flatMap((task) =>
      Array.from({ length: 340 }, (_, at) => `F-${at},Fan,Unit A,${task},Yearly`),
    );
    expect(await send(['Tag,Equipment,Site,Task,Frequency', ...rows], { commit: false })).toMatchObject({
      created: 680,
      problems: [],
    });
  });
});

test('a fleet list makes vehicles and plans, asks about status words, and never winds an odometer back', async () => {
  const { unitB, sendFleet, all, plans } = await town();
  const file = [
    'Placa;Marca;Modelo;Ano;Lotação;Km;Situação;Renavam;Serviço;Periodicidade',
    'ABC-1D23;Marca Um;Furgão;2019/2020;Unit A;45.200 km;Ativo;0099;Troca de óleo;10.000 km ou 6 meses',
    'XYZ 9876;;Ônibus;antigo;Unit A;;Leiloado;;;',
  ];
  const { questions } = await sendFleet(file);
  expect(questions).toMatchObject([{ option: 'statuses', proposed: { Leiloado: 'disposed' } }]);
  expect(await sendFleet(file, { statuses: questions[0].proposed })).toMatchObject({ created: 2, problems: [] });
  expect(await all('vehicle', 'plate')).toMatchObject([
    { model: 'Marca Um Furgão', year: 2019, odometerKm: 45200, status: 'active', extra: { Renavam: '0099' } },
    { model: 'Ônibus', year: null, status: 'inactive', notes: 'Ano: antigo' },
  ]);
  expect(await plans()).toMatchObject([{ title: 'Troca de óleo', intervalMonths: 6, nextDueKm: 55200 }]);
  expect(await sendFleet(['Plate,Site,Odometer', 'abc1d23,Unit B,45300'])).toMatchObject({ moved: 1 });
  await sendFleet(['Plate,Odometer', 'ABC-1D23,100']);
  expect((await all('vehicle', 'plate'))[0]).toMatchObject({ plate: 'ABC-1D23', unitId: unitB, odometerKm: 45300 });
});
