import { makeOp } from '@fmm/core';
import { afterAll, expect, test } from 'vitest';
import { sendWaitingMail } from '../organisation/mail';
import { foundTestTown, newId, startStandIn } from '../testing';
import { startMailServer } from '../testing/mail-server';

const mail = await startMailServer();
const server = await startStandIn({ env: mail.env });
afterAll(() => server.stop().then(mail.stop));

const asking = (languages) => (languages === undefined ? {} : { 'accept-language': languages });

test.each([
  [undefined, 'Please sign in'],
  ['', 'Please sign in'],
  ['fr, ;;q=x', 'Please sign in'],
  ['en-US, es;q=0.9', 'Please sign in'],
  ['es;q=0, de', 'Please sign in'],
  ['pt-PT', 'Entre na sua conta'],
  ['fr, en;q=0.5, es-419;q=0.8', 'Inicie sesión'],
])('an error keeps its code, and is worded for Accept-Language: %s', async (languages, message) => {
  const reply = await fetch(`${server.url}/sync`, { headers: asking(languages) });
  expect(await reply.json()).toEqual({ error: { code: 'unauthorised', message } });
});

test("an op's reason follows each request, also when the op is sent again, and typed braces stay text", async () => {
  const { admin, unitA } = await foundTestTown(server);
  const asset = { tag: "{A'1", name: 'Desk', unitId: unitA };
  await admin.add('asset', asset);
  const ops = [makeOp(['asset create', newId(), asset], newId(), server.services.now())];
  const send = async (languages) =>
    (await (await admin.request('/sync/ops', { ops }, asking(languages))).json()).results[0];
  const [inSpanish, inEnglish] = [await send('es'), await send()];
  expect(inEnglish.reason).toBe("Tag {A'1 is already taken");
  expect(inSpanish).toEqual({ ...inEnglish, reason: expect.stringMatching(/^El código.* \{A'1 /) });
});

test("mail and the calendar are in the reader's language, or else the organisation's", async () => {
  const { admin } = await foundTestTown(server, { language: 'pt-BR' });
  const email = `${newId()}@example.org`;
  await admin.add('user', { email, role: 'driver' });
  await sendWaitingMail(server.services);
  expect(mail.lettersTo(email)[0]).toContain('Subject: Entrar em Test Town');
  expect(mail.lettersTo(email)[0]).not.toMatch(/invited|signs you in/);

  const { path } = await admin.json('/calendar/feed', {});
  const calendar = async () => (await fetch(server.url + path)).text();
  expect(await calendar()).toContain('NAME:Manutenção');
  await admin.must(['user chooseLanguage', admin.user.id, { language: 'es' }]);
  expect(await calendar()).toContain('NAME:Mantenimiento');
  await admin.json('/auth/mail-link', { email: admin.user.email });
  await expect.poll(() => mail.lettersTo(admin.user.email)[0]).toContain('Si usted no lo pidi');

  await admin.must(['user chooseLanguage', admin.user.id, { language: 'sw' }]);
  expect(await calendar()).toContain('NAME:Manutenção');
});

test("nobody chooses another's language, and only a tag is taken", async () => {
  const { admin, orgId } = await foundTestTown(server);
  const { user } = await admin.invite('viewer');
  const results = await admin.send(
    ['user chooseLanguage', user.id, { language: 'es' }],
    ['organisation update', orgId, { language: '../es' }],
    ['organisation update', orgId, { language: null }],
  );
  expect(results.map(({ result }) => result)).toEqual(['rejected', 'rejected', 'rejected']);
});

test('the page that returns to the phone app follows the browser', async () => {
  const page = await (await fetch(`${server.url}/auth/return`, { headers: asking('es-MX') })).text();
  expect(page).toMatch(/<html lang="es">[^]*Volver a la aplicación[^]*<script>const app = 'fac/);
});
