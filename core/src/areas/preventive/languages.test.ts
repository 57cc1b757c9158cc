import { expect, test } from 'vitest';
import es from '../../../../languages/es.json';
import ptBR from '../../../../languages/pt-BR.json';
import { ENGLISH, inLanguage, reasonOf } from '../../language';
import { TestWorld } from '../../testing';
import { monthGrid } from '../agenda';
import { meterText } from '../meters';
import { descriptionOf, orderSteps, searchOrders, titleOf } from '../work-orders';
import { openOrderOf } from './occurrences';
import { scheduleSentence } from './plan-wording';
import { startersBeside, starterTemplates } from './starters';

const PORTUGUESE = { tag: 'pt-BR', locale: 'pt-BR', catalogue: ptBR };
const SPANISH = { tag: 'es', locale: 'es-MX', catalogue: es };

function withPlan() {
  const world = new TestWorld();
  const asset = world.add('asset', { tag: 'P1', name: 'Bomba', unitId: world.unitA });
  const pump = world.add('equipment', { name: 'Bomba', unitId: world.unitA, assetId: asset.id });
  const checklist = [{ id: 'bar', text: 'Pressão', kind: 'number', min: 2.5, max: 4, unit: 'bar' }];
  const routine = { title: 'Revisão', intervalMonths: 1, nextDueAt: '2027-03-02', checklist };
  const plan = world.add('preventivePlan', { targetType: 'equipment', targetId: pump.id, ...routine });
  return { world, asset, order: openOrderOf(world, plan) };
}

test("a failed step's order is stored in English and read in any language, until someone rewrites it", () => {
  const { world, order } = withPlan();
  inLanguage(PORTUGUESE, () =>
    world.must(['workOrder answer', order.id, { stepId: 'bar', value: 4.0625, note: 'Vaza {muito}' }]),
  );
  const corrective = () => world.all('workOrder').find(({ type }) => type === 'corrective');
  const read = (language) => inLanguage(language, () => [titleOf(corrective()), descriptionOf(corrective())]);
  expect(corrective().title).toBe('Failed check: Pressão');
  expect(read(ENGLISH)[1]).toBe(
    'Found during #1 Revisão: Bomba: Pressão\nMeasured 4.0625 bar. Allowed: 2.5 to 4 bar.\nVaza {muito}',
  );
  expect(read(PORTUGUESE)).toEqual([
    'Não conforme: Pressão',
    'Encontrado durante #1 Revisão: Bomba: Pressão\nMedido: 4,0625 bar. Permitido: de 2,5 a 4 bar.\nVaza {muito}',
  ]);
  expect(searchOrders(world, world.all('workOrder'), 'conforme')).toEqual([]);
  expect(inLanguage(SPANISH, () => searchOrders(world, world.all('workOrder'), 'conforme'))).toEqual([corrective()]);
  world.must([
    'workOrder update',
    corrective().id,
    { title: 'Trocar a válvula', description: corrective().description },
  ]);
  expect(read(SPANISH)).toEqual(['Trocar a válvula', expect.stringMatching(/^Detectado durante/)]);
});

test("the system's reason for ending work is read in the reader's language", () => {
  const { world, asset, order } = withPlan();
  world.must(['asset status', asset.id, { from: 'in_use', to: 'disposed', reason: 'Sucata' }]);
  for (const record of [orderSteps(world, order.id).at(-1), world.get('planOccurrence', order.id)]) {
    expect(record.reason).toBe('The asset was disposed of');
    expect(inLanguage(SPANISH, () => reasonOf(record))).toBe('El bien fue dado de baja');
  }
});

test('a starter that was added in one language is not offered again in another, until it is renamed', () => {
  const world = new TestWorld();
  const { id, title } = world.add('planTemplate', {
    ...inLanguage(PORTUGUESE, starterTemplates).pump,
    starterName: 'pump',
  });
  const offered = () => startersBeside(world.all('planTemplate')).map((starter) => starter.id);
  expect(title).toBe('Inspeção de bomba');
  expect(offered()).not.toContain('pump');
  world.must(['planTemplate update', id, { title: 'Bomba da piscina' }]);
  expect(offered()).toContain('pump');
});

test('schedules, readings and weeks follow the locale', () => {
  const routine = { ...starterTemplates().vehicle, seasonMonths: [1, 2, 12] };
  inLanguage(PORTUGUESE, () => {
    expect(scheduleSentence(routine)).toBe(
      'Todo ano ou a cada 15.000 km, o que ocorrer primeiro, a contar da última execução. ' +
        'Somente nestes meses: dezembro a fevereiro. A ordem abre 14 dias antes ou aos 90% do intervalo do medidor.',
    );
    expect([0, 1, 1200.5].map((hours) => meterText('equipment', hours))).toEqual([
      '0 horas',
      '1 hora',
      '1.200,5 horas',
    ]);
    expect(monthGrid('2027-03-10')[0].slice(0, 2)).toEqual([null, '2027-03-01']);
  });
  expect(monthGrid('2027-03-10')[0][0]).toBe('2027-03-01');
});
