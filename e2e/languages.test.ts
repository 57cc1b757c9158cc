import { startStandIn } from '@fmm/server/testing';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { WEB_ROOT } from './support/browser';
import { foundTestTown, Person, setUpApp } from './support/harness';

const app = setUpApp();

const keptLanguages = ({ page }: Person) =>
  page.evaluate(async () =>
    (await (await caches.open('languages')).keys()).map(({ url }) => url.split('/').at(-1)).sort(),
  );
const tagsOf = (files: string[]) => files.map((file) => file.split('.')[0]);
const pageLanguage = ({ page }: Person) => page.evaluate(() => document.documentElement.lang);

test("a person's language follows the device until they choose, and then follows them", async () => {
  const { admin } = await foundTestTown(app.server, { language: 'pt-BR' });
  const phone = await app.visit(admin, '/settings', { locale: 'pt-BR' });
  await phone.sees('Configurações');
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  expect([await pageLanguage(phone), tagsOf(await keptLanguages(phone))]).toEqual(['pt-BR', ['pt-BR']]);
  const office = await app.visit(admin, '/assets/form');
  await office.fill({ Name: 'Half typed' });

  await phone.page.context().setOffline(true);
  await phone.tap('Español');
  await phone.sees('Este idioma ainda não está neste dispositivo');
  await phone.page.context().setOffline(false);
  await phone.tap('Español');
  await phone.sees('Configuración');
  await phone.screenshot('language-settings');
  expect(await pageLanguage(phone)).toBe('es');
  await expect.poll(async () => (await admin.records()).get('user', admin.user.id).language).toBe('es');

  expect(await office.field('Name').inputValue()).toBe('Half typed');
  await office.fill({ Name: '' });
  await office.tap('Home');
  await office.sees('Administrador');
  await expect.poll(async () => tagsOf(await keptLanguages(office))).toEqual(['en', 'es', 'pt-BR']);

  await phone.page.context().setOffline(true);
  await phone.page.reload();
  await phone.sees('Configuración');
  await phone.page.evaluate(() => localStorage.removeItem('session'));
  await phone.page.reload();
  await phone.sees('No se puede conectar con el servidor');
});

test('a new version that takes over offline already has its own edition of the language', async () => {
  const webRoot = mkdtempSync(join(tmpdir(), 'facility-maintenance-'));
  cpSync(WEB_ROOT, webRoot, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const server = await startStandIn({ webRoot });
  onTestFinished(() => server.stop().then(() => rmSync(webRoot, { recursive: true })));
  const { admin } = await foundTestTown(server, { language: 'es' });
  const person = await app.visit(admin, '/settings', { locale: 'es-PE' });
  await person.page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  const named = (start: string) =>
    `languages/${readdirSync(join(webRoot, 'languages')).find((name) => name.startsWith(start))}`;
  const [spanish, keeper] = [named('es.'), named('keep-')];
  const rewrite = (from: string, to: string, change: (text: string) => string) =>
    writeFileSync(join(webRoot, to), change(readFileSync(join(webRoot, from), 'utf8')));
  const toNextEdition = (text: string) => text.replace(spanish, 'languages/es.next.json');
  rewrite(spanish, 'languages/es.next.json', (text) => text.replaceAll('"Configuración"', '"Ajustes"'));
  rewrite(keeper, 'languages/keep-next.js', toNextEdition);
  rewrite('index.html', 'index.html', toNextEdition);
  rewrite('service-worker.js', 'service-worker.js', (text) =>
    text.replace(keeper, 'languages/keep-next.js').replace(/("index.html",revision:")/, '$1next'),
  );
  await person.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await person.sees(/nueva versión|versión nueva/);

  rmSync(join(webRoot, 'languages/es.next.json'));
  await person.page.context().setOffline(true);
  await person.tap(/Recargar|Actualizar/);
  await person.sees('Ajustes');
  expect(await keptLanguages(person)).toEqual(['es.next.json']);
});
