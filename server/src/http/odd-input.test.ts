import { commands, inChunks, makeOp, ROLES } from '@fmm/core';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { sampleData } from '../demo/sample-data';
import { foundSampleTown } from '../demo/sample-town';
import { jobs } from '../jobs';
import { jsonSchemaOf } from '../openapi/json-schema';
import { COULD_NOT_APPLY } from '../sync/run-batch';
import { newId, sampleFiles, startStandIn, TestClient, uploadForm } from '../testing';
import { routesIn, servedDescription } from '../testing/described-routes';
import { OddInput } from '../testing/odd-input';

const SEED = Number(process.env.TEST_SEED ?? 1);
const TRIES = 40;

let server, admin, input;
const logged = [];

beforeAll(async () => {
  server = await startStandIn({
    log: pino({ level: 'error' }, { write: (line) => logged.push(line.slice(0, 900)) }),
    async fill(services) {
      const town = await foundSampleTown(services);
      for (const add of sampleData) await add(town);
    },
  });
  admin = await TestClient.signIn(server, 'admin@example.org');
  input = new OddInput(SEED, await admin.records());
}, 120_000);
afterEach(() => expect(logged.splice(0)).toEqual([]));
afterAll(() => server.stop());

async function expectNoFault(response, what) {
  const text = await response.text();
  expect(response.status, `${what}: ${text}`).toBeLessThan(500);
  if (!response.ok)
    expect(JSON.parse(text).error, what).toEqual({ code: expect.any(String), message: expect.any(String) });
  return response.status;
}

function send(client, route, { type = 'application/json', body, query = '', part = newId() }) {
  const [method, path] = route.split(' ');
  return fetch(server.url + path.replace(/\{\w+\}/, () => part) + query, {
    method,
    headers: { authorization: `Bearer ${client.token}`, ...(typeof body === 'string' && { 'content-type': type }) },
    body: method === 'GET' ? undefined : body,
  });
}

const BROKEN_BODIES = [
  ...['', '{', 'null', '[]', '"x"', '{"__proto__":{"a":1}}', '{"ops":[1e999]}'].map((body) => ({ body })),
  { body: `{"ops":${'['.repeat(50_000)}${']'.repeat(50_000)}}` },
  { type: 'text/plain', body: 'hello' },
  { type: 'application/xml', body: '<a/>' },
  { type: 'multipart/form-data', body: 'no boundary' },
  {
    type: 'multipart/form-data; boundary=x',
    body: '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  },
  {
    type: 'multipart/form-data; boundary=x',
    body: '--x\r\ncontent-disposition: form-data; name="__proto__"\r\n\r\n1\r\n--x--',
  },
];

function oddRequest({ path, query, json, form }) {
  const oddly = (schema) => (input.oneIn(4) ? input.allowed(schema) : input.spoilt(input.allowed(schema)));
  const asTexts = (schema) =>
    Object.entries(Object(oddly(schema)))
      .slice(0, 20)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
  const content = input.pick([
    input.oddText(),
    `Tag,Name,Total\n${input.oddText()},${input.oddText()},1`,
    ...Object.values(sampleFiles()),
  ]);
  return {
    part: path && input.pick([encodeURIComponent(input.oddText().toWellFormed()), '%ff', '%00']),
    query: `?${new URLSearchParams(query ? [...asTexts(query), ...(input.oneIn(4) ? asTexts(query) : [])] : [])}`.slice(
      0,
      8000,
    ),
    body: form
      ? uploadForm(
          Object.fromEntries(asTexts(form)),
          input.pick(['a.csv', 'a.png', input.oddText()]),
          content.slice(0, input.pick([40, 1e6])),
        )
      : JSON.stringify(oddly(json ?? { type: 'object' })),
  };
}

const routes = routesIn(await servedDescription()).filter(([route]) => route !== 'GET /events');

test.each(routes)('%s answers malformed input with a clear error', async (route, described) => {
  const caller = () => {
    if (route === 'POST /organisations' || route === 'POST /auth/join')
      return TestClient.signIn(server, `${newId()}@example.org`);
    return route === 'POST /auth/logout' ? TestClient.signIn(server, 'admin@example.org') : admin;
  };
  // Each spreadsheet starts a process.
  const tries = described.form?.properties.options ? TRIES / 5 : TRIES;
  const takesInput = described.path || described.query || described.json || described.form;
  const requests = [
    ...(route.startsWith('POST') ? BROKEN_BODIES : []),
    ...Array.from({ length: takesInput ? tries : 1 }, () => oddRequest(described)),
  ];
  for (const request of requests)
    await expectNoFault(await send(await caller(), route, request), JSON.stringify(request).slice(0, 300));
});

test('oversized requests are refused with 413, and a batch of too many ops with 400', async () => {
  // The server hangs up on such a request, which a client that is still sending may notice first.
  const declaring = (url, bytes) =>
    server.app.inject({
      method: 'POST',
      url,
      headers: { authorization: `Bearer ${admin.token}`, 'content-type': 'application/json' },
      payload: JSON.stringify({ text: 'x'.repeat(bytes) }),
    });
  for (const [route] of routes.filter(([each]) => each.startsWith('POST'))) {
    const response = await declaring(route.slice(5), route === 'POST /sync/ops' ? 16_000_000 : 1_100_000);
    expect(response.statusCode, route).toBe(413);
  }
  for (const [route] of routes.filter(([, { form }]) => form)) {
    const body = uploadForm({ parentType: 'asset', parentId: input.idFor('asset') }, 'a.csv', 'x'.repeat(27e6));
    expect(await expectNoFault(await send(admin, route, { body }), route), route).toBe(413);
  }
  expect((await admin.request('/sync/ops', { ops: Array(1001).fill({}) })).status).toBe(400);
});

test(
  'every op is applied or refused with a reason, whatever it holds and whoever sends it',
  { timeout: 300_000 },
  async () => {
    const people = await Promise.all(ROLES.map((role) => TestClient.signIn(server, `${role}@example.org`)));
    // What removes records or people comes last, so that the other ops still find theirs.
    const isFinal = ([name]) => /delete|archive|^user /.test(name) + (name === 'user leave');
    const inOrder = Object.entries(commands).sort((a, b) => isFinal(a) - isFinal(b));
    const outcomes = { applied: 0, conflict: 0, rejected: 0 };
    const crashed = [];
    for (const [name, { payload, roles }] of inOrder) {
      const schema = jsonSchemaOf(payload);
      const ops = Array.from({ length: TRIES }, () => {
        const id = name.endsWith(' create') && !input.oneIn(8) ? newId() : input.idFor(name.split(' ')[0]);
        const op = makeOp(
          [name, id, input.allowed(schema)],
          newId(),
          input.oneIn(8) ? '1970-01-01T00:00:00Z' : server.services.now(),
        );
        return input.oneIn(8) ? input.spoilt(op) : input.oneIn(3) ? { ...op, payload: input.spoilt(op.payload) } : op;
      });
      for (const batch of inChunks(ops, 10)) {
        const allowed = people.filter(({ user }) => roles.includes(user.role));
        const response = await input.pick(allowed.length > 0 ? allowed : people).request('/sync/ops', { ops: batch });
        expect(response.status, name).toBeLessThan(500);
        for (const [at, { result, reason }] of ((await response.json()).results ?? []).entries()) {
          outcomes[result]++;
          if (result !== 'applied') expect(reason, name).toMatch(/\w/);
          if (reason === COULD_NOT_APPLY.text) crashed.push(JSON.stringify(batch[at]).slice(0, 600));
        }
      }
    }
    expect(crashed).toEqual([]);
    expect(outcomes.applied).toBeGreaterThan(inOrder.length * 3);

    // What was stored must not trip those who read it.
    for (const job of jobs) await job.run(server.services);
    for (const person of people) {
      for (const path of ['/sync', '/audit']) await expectNoFault(await person.request(path), path);
      const { path } = await (await person.request('/calendar/feed', {})).json();
      if (path) await expectNoFault(await person.request(path), 'calendar');
    }
  },
);
