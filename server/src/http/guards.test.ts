import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { get as httpsGet } from 'node:https';
import { join } from 'node:path';
import which from 'which';
import { expect, onTestFinished, test } from 'vitest';
import { openLog } from '../log';
import { foundTestTown, startStandIn } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { allRows, TestInstallation } from '../testing/test-installation';

async function town(options?) {
  const server = await startStandIn(options);
  onTestFinished(server.stop);
  return { server, ...(await foundTestTown(server)) };
}

test('every answer carries the security headers, and the policy names only the origins that are set', async () => {
  const env = {
    SENTRY_DSN: 'https://abc@crashes.example.org/1',
    MAP_TILE_URL: 'https://tiles.example.org/{z}/{x}/{y}.png',
  };
  const { server } = await town({ env });
  for (const path of ['/health', '/sync', '/nowhere']) {
    const { headers } = await fetch(server.url + path);
    const policy = headers.get('content-security-policy');
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
    expect(policy.match(/https:[^ ;]+/g)).toEqual(['https://tiles.example.org', 'https://crashes.example.org']);
    expect(policy).not.toContain('upgrade-insecure-requests');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('cross-origin-opener-policy')).toBeNull();
  }
});

test('one busy session is slowed down, and colleagues behind the same address are not', async () => {
  const { admin } = await town({ env: { REQUESTS_PER_SESSION: '10' } });
  const colleague = await admin.invite('viewer');
  for (let count = 0; count < 10; count++) await admin.request('/sync');
  const refused = await admin.request('/sync');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await refused.json()).error.code).toBe('too_many_requests');
  expect((await colleague.request('/sync')).status).toBe(200);
});

test.each([
  ['', 429],
  ['127.0.0.1', 401],
])('bad tokens count against their address, which only a trusted proxy (%j) may name', async (proxies, status) => {
  const { server, admin } = await town({ env: { REQUESTS_PER_ADDRESS: '5', TRUSTED_PROXIES: proxies } });
  const guess = async (from) =>
    (await fetch(`${server.url}/sync`, { headers: { authorization: 'Bearer guess', 'x-forwarded-for': from } })).status;
  for (let count = 0; count < 5; count++) await guess('127.0.0.2');
  expect(await guess('127.0.0.2')).toBe(429);
  expect(await guess('127.0.0.3')).toBe(status);
  expect((await admin.request('/sync')).status).toBe(200);
  expect((await admin.request('/health')).status).toBe(200);
});

test("an organisation's streams are limited, and a closed one makes room", async () => {
  const { server, admin } = await town({ env: { MAX_STREAMS: '2' } });
  const [first] = [await openEventStream(admin), await openEventStream(admin)];
  await expect(openEventStream(admin)).rejects.toThrow('429');
  await openEventStream((await foundTestTown(server)).admin);
  first.close();
  await expect.poll(() => openEventStream(admin), { timeout: 30_000 }).toBeDefined();
});

test('the log holds no token and nothing that a record says, and the database holds no token', async () => {
  let written = '';
  const { server, admin } = await town({
    log: openLog({ write: (line) => (written += line) }),
    prepare: (app) =>
      app.get('/failing/:token', async (request) => {
        request.log.warn({ req: request }, 'About to fail');
        JSON.parse('Grand piano\n    at the town hall');
      }),
  });
  const response = await admin.request(`/failing/${admin.token}`);
  expect(await response.json()).toEqual({
    error: { code: 'server_error', message: expect.not.stringContaining('Grand') },
  });
  const row = { orgId: 'Grand piano', confirmedAt: 'now' };
  const insert = server.services.db.insertInto('keyCopy').values([row, row]);
  await insert.execute().catch((err) => server.services.log.error({ err }, 'Refused'));

  expect(written.trim().split('\n')).toHaveLength(3);
  expect(written).toContain('SyntaxError');
  for (const secret of [admin.token, 'Grand', 'town hall']) expect(written).not.toContain(secret);
  expect((await allRows(server.services)).join()).not.toContain(admin.token);
});

test('stopping finishes a request that is under way, turns new ones away and ends the streams', async () => {
  const installation = await TestInstallation.make();
  const server = await installation.serve();
  const { admin } = await foundTestTown(server);
  const stream = await openEventStream(admin);
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': 'application/json' };
  const slow = httpRequest(`${server.url}/sync/ops`, { method: 'POST', headers });
  const arrived = once(server.app.server, 'request');
  slow.write('{"ops":');
  await arrived;

  const stopped = server.stop();
  await stream.ended;
  expect((await admin.request('/health')).status).toBe(503);
  const [response] = await once(slow.end('[]}'), 'response');
  expect(response.statusCode).toBe(200);
  await stopped;
});

test.runIf(which.sync('openssl', { nothrow: true }))('with a certificate it serves HTTPS', async () => {
  const installation = await TestInstallation.make();
  const [cert, key] = ['cert.pem', 'key.pem'].map((name) => join(installation.folder, name));
  Object.assign(installation.env, { TLS_CERT_FILE: cert, TLS_KEY_FILE: key });
  expect((await installation.run('serve')).output).toContain('not a certificate');
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost'.split(' ');
  execFileSync('openssl', [...selfSigned, '-out', cert, '-keyout', key], { stdio: 'ignore' });
  const { url } = await installation.spawn();
  const [response] = await once(httpsGet(`${url}/health`, { ca: readFileSync(cert) }), 'response');
  expect(response.statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toContain('max-age');
});

test('a body that is not what a route takes is refused under the documented codes, and an empty one passes', async () => {
  const server = await startStandIn();
  onTestFinished(server.stop);
  const { admin } = await foundTestTown(server);
  async function answerTo(path, body, type = 'application/json') {
    const headers = { authorization: `Bearer ${admin.token}`, 'content-type': type };
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    return `${response.status} ${(await response.json()).error?.code ?? ''}`.trim();
  }
  expect(await answerTo('/sync/ops', '{ops')).toBe('400 bad_request');
  expect(await answerTo('/sync/ops', '')).toBe('400 bad_request');
  expect(await answerTo('/sync/ops', 'ops=1', 'application/x-www-form-urlencoded')).toBe('415 wrong_type');
  expect(await answerTo('/auth/logout', '')).toBe('200');
});
