import { commands, ENTITIES, makeOp } from '@fmm/core';
import { Validator } from '@seriousme/openapi-schema-validator';
import Ajv from 'ajv/dist/2020';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { sampleData } from '../demo/sample-data';
import { foundSampleTown } from '../demo/sample-town';
import { foundTestTown, newId, sampleFiles, startStandIn, TestClient, uploadForm } from '../testing';
import { faultFinder, routesIn } from '../testing/described-routes';
import fromSource from './from-source.json';
import { ref } from './json-schema';
import { recordName } from './records';
import { openApiRoutes } from './routes';

async function described(options) {
  const served = [];
  const server = await startStandIn({
    ...options,
    prepare: (app) =>
      app.addHook('onRoute', ({ method, url }) => {
        if (method !== 'HEAD') served.push(`${method} ${url.replace(/:(\w+)/g, '{$1}')}`);
      }),
  });
  onTestFinished(server.stop);
  const document = await (await fetch(`${server.url}/openapi.json`)).json();
  return { server, served, document, faultsIn: faultFinder(document) };
}

test('the description is valid OpenAPI, and has every route', async () => {
  const { served, document } = await described();
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  // That validator doesn't look inside schemas.
  const ajv = new Ajv();
  for (const [name, schema] of Object.entries(document.components.schemas))
    expect(ajv.validateSchema(schema), name).toBe(true);
  expect(
    routesIn(document)
      .map(([route]) => route)
      .sort(),
  ).toEqual(served.sort());
});

test('a route without a schema is refused', () => {
  const app = Fastify();
  openApiRoutes(app);
  expect(() => app.get('/new', async () => ({}))).toThrow('GET /new needs a schema');
});

test("every op that can be sent is described by its command's comment, whose tags name fields of its payload", () => {
  const sendable = Object.keys(commands).filter((name) => commands[name].roles.length > 0);
  expect(sendable.filter((name) => !fromSource.ops[name])).toEqual([]);
  for (const [name, { fields }] of Object.entries(fromSource.ops))
    expect(Object.keys(commands[name].payload.fields), name).toEqual(expect.arrayContaining(Object.keys(fields)));
});

test("the sample town's records are as it says, and have no field that it lacks", async () => {
  const { server, document, faultsIn } = await described({
    async fill(services) {
      const town = await foundSampleTown(services);
      for (const add of sampleData) await add(town);
    },
  });
  const records = await (await TestClient.signIn(server, 'admin@example.org')).records();
  const { schemas } = document.components;
  const faults = new Set();
  for (const entity of ENTITIES) {
    const known = { ...schemas.Stamped.properties, ...schemas[recordName(entity)].properties };
    for (const record of records.all(entity)) {
      const fault = faultsIn(ref(recordName(entity)), record) ?? Object.keys(record).find((name) => !(name in known));
      if (fault) faults.add(`${entity}: ${fault}`);
    }
  }
  expect([...faults]).toEqual([]);
}, 120_000);

test('it accepts and refuses the ops that the server does', async () => {
  const { server, faultsIn } = await described();
  const { admin, unitA } = await foundTestTown(server);
  const good = { tag: 'T1', name: 'Desk', unitId: unitA, category: null };
  const bad = [{ tag: undefined }, { name: 'x'.repeat(6000) }, { valueCents: 1.5 }, { colour: 'red' }, { unitId: '7' }];
  for (const payload of [...bad.map((change) => ({ ...good, ...change })), good]) {
    const op = JSON.parse(JSON.stringify(makeOp(['asset create', newId(), payload], newId(), server.services.now())));
    const { results } = await admin.json('/sync/ops', { ops: [op] });
    expect([faultsIn(ref('Op'), op) === null, results[0].result === 'applied']).toEqual([
      payload === good,
      payload === good,
    ]);
  }
});

test('the replies are as it says', async () => {
  const { server, document, faultsIn } = await described();
  const { admin, unitA } = await foundTestTown(server);
  const parentId = await admin.add('asset', { tag: 'T1', name: 'Desk', unitId: unitA });
  const register = uploadForm({}, 'list.csv', 'Tag,Name,Unit\nT2,Chair,Unit C\n,Lamp,Unit A\n');
  const invited = await admin.add('user', { email: 'invited@example.org', role: 'viewer' });
  const bodies = {
    'POST /users/{id}/link': {},
    'POST /imports/people': uploadForm({}, 'staff.csv', 'E-mail,Role\na@example.org,Viewer\nb,Viewer\n'),
    'POST /auth/google': { idToken: 'newcomer@example.org' },
    'POST /sync/ops': { ops: [{}, makeOp(['unit create', newId(), { name: 'C' }], newId(), server.services.now())] },
    'POST /attachments': uploadForm({ parentType: 'asset', parentId }, 'a.png', sampleFiles().png),
    'POST /budgets/extract': uploadForm({}, 'budget.csv', 'Description,Qty,Unit price,Total\nPaint,2,5,10\n'),
    'POST /imports/assets': register,
    'POST /imports/equipment': register,
    'POST /calendar/feed': {},
    'POST /server/key-copy': {},
  };
  const past = `?entity=asset&id=${parentId}&ids=${parentId}&unit=${parentId}&kind=ledger&before=2030-01-01&from=2020-01-01&to=2030-01-01`;
  const campaignId = await admin.add('campaign', { name: 'Inventory', unitIds: [unitA] });
  const queryOf = (route) =>
    route.endsWith('/campaign') ? `?id=${campaignId}` : route.includes('/history/') ? past : '';
  for (const [route, { reply }] of routesIn(document)) {
    if (!reply || !(route.startsWith('GET') || route in bodies)) continue;
    const path = route.split(' ')[1].replace('{id}', invited) + queryOf(route);
    expect(faultsIn(reply, await admin.json(path, bodies[route])), route).toBeNull();
  }
  expect(faultsIn(ref('Error'), await (await admin.request('/auth/link', {})).json())).toBeNull();
});
