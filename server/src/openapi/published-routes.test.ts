// Every route, option and field of a reply that has been published. Add to this, and never take from it.
import { makeOp } from '@fmm/core';
import { expect, test } from 'vitest';
import { newId, sampleFiles, TestClient, uploadForm } from '../testing';
import { routesIn } from '../testing/described-routes';
import { describedTown } from '../testing/described-town';

const words = (text) => text.split(' ').filter(Boolean);

test('each route takes and gives what was published, and the description names all of it', async () => {
  const { server, admin, orgId, unitA, add, send, day, description, faultsIn } = await describedTown();
  const routes = new Map(routesIn(description));
  const fieldsOf = ({ $ref, allOf = [], properties = {} } = {}) =>
    $ref
      ? fieldsOf(description.components.schemas[$ref.split('/').at(-1)])
      : [...Object.keys(properties), ...allOf.flatMap(fieldsOf)];

  async function call(route, gives = '', { as = admin, part, query = {}, json = {}, form = {}, file } = {}) {
    const described = routes.get(route);
    const expectAmong = (names, all) =>
      expect
        .soft(
          names.filter((name) => !all.includes(name)),
          route,
        )
        .toEqual([]);
    for (const [place, sent] of Object.entries({ query, json, form }))
      expectAmong(Object.keys(sent), fieldsOf(described[place]));
    expectAmong(Object.keys(form.options ?? {}), fieldsOf(described.form?.properties.options));
    expectAmong(words(gives), fieldsOf(described.reply));

    const [method, path] = route.replace(/\{\w+\}/, part).split(' ');
    const body = file ? uploadForm(form.options ? { options: JSON.stringify(form.options) } : form, ...file) : json;
    const response = await as.request(`${path}?${new URLSearchParams(query)}`, method === 'GET' ? undefined : body);
    expect(response.status, route).toBe(200);
    if (!described.reply) return response.body.cancel();
    const reply = await response.json();
    expect.soft(faultsIn(described.reply, reply), route).toBeNull();
    expectAmong(words(gives), Object.keys(reply));
    return reply;
  }

  for (const path of words('/health /openapi.json /auth/options /auth/return /events /server/health'))
    await call(`GET ${path}`);
  await call('POST /server/key-copy');

  const caller = 'user organisation invitations';
  await call('POST /auth/google', `token ${caller}`, { json: { idToken: 'first@example.org', nonceSecret: 'secret' } });
  await call('GET /auth/me', caller);
  const joiner = await TestClient.signIn(server, 'joiner@example.org');
  const joined = await add('user', { email: 'joiner@example.org', role: 'viewer' });
  await call('POST /auth/join', caller, { as: joiner, json: { orgId } });
  await send('user requestDeletion', joined, {}, joiner);
  await call('POST /auth/logout', '', { as: joiner });
  await call('POST /users/{id}/erase', '', { part: joined });
  const invited = await add('user', { email: 'invited@example.org', role: 'viewer' });
  const { code } = await call('POST /users/{id}/link', 'code link expiresAt', { part: invited });
  await call('POST /auth/link', `token ${caller}`, { json: { code } });
  await call('POST /organisations', 'organisation unit user', {
    as: await TestClient.signIn(server, 'founder@example.org'),
    json: { name: 'Other Town', firstUnit: 'Hall', timeZone: 'UTC', currency: 'EUR' },
  });

  await call('GET /sync', 'changes removed cursor more reset follows', { query: { since: '' } });
  const [parentId, sentAt] = [await add('asset', { tag: 'T1', name: 'Desk', unitId: unitA }), server.services.now()];
  const op = { ...makeOp(['asset update', parentId, { name: 'Table' }], newId(), sentAt), baseVersion: 1 };
  await call('POST /sync/ops', 'results', { json: { ops: [op], sentAt } });
  const filters = { userId: admin.user.id, entity: 'asset', entityId: parentId, from: day(-1), to: day(1), cursor: '' };
  expect((await call('GET /audit', 'entries cursor', { query: filters })).entries).toHaveLength(2);
  const { id } = await call('POST /attachments', 'id fileKey url', {
    form: { parentType: 'asset', parentId, caption: 'Top', id: newId() },
    file: ['a.png', sampleFiles().png],
  });
  await call('GET /attachments/{id}', '', { part: id });

  const { path } = await call('POST /calendar/feed', 'path', { json: { scope: 'mine' } });
  await call('GET /calendar/feed', 'feed');
  await call('GET /calendar/{token}/agenda.ics', '', { part: path.split('/')[2] });
  await call('POST /calendar/feed/revoke', 'feed');

  const layout = 'sheet sheets headerRow headings columns ignored questions';
  const report = `${layout} created updated moved unchanged examples problems newUnits notes committed`;
  const importing = { commit: true, createUnits: true, defaultUnitId: unitA, dateOrder: 'dmy' };
  for (const [route, gives, options, text] of [
    [
      'POST /budgets/extract',
      `${layout} lines skipped printedTotalCents`,
      {},
      'Description,Qty,Unit price,Total\nPaint,2,5,10\nTotal,,,10\n',
    ],
    [
      'POST /imports/assets',
      report,
      { ...importing, statuses: { Shelved: 'storage' } },
      'Tag,Name,Status\nT2,Chair,Shelved\n',
    ],
    ['POST /imports/equipment', report, { ...importing, interval: '12 months' }, 'Equipment,Serial number\nPump,S1\n'],
  ]) {
    const file = ['list.csv', text];
    const { sheet, headerRow, columns } = await call(route, layout, { file });
    const form = { options: { ...options, sheet, headerRow, columns, decimalMark: '.' } };
    const { lines, created, committed } = await call(route, gives, { file, form });
    expect(committed ? created : lines.length, route).toBe(1);
  }
}, 120_000);
