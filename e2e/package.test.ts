import { uploadForm } from '@fmm/server/testing';
import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { TestInstallation } from '../server/src/testing/test-installation';
import { WEB_ROOT } from './support/browser';
import { setUpApp, TestClient } from './support/harness';

const CHECKOUT = fileURLToPath(new URL('..', import.meta.url));
const app = setUpApp();

/** Unpacks what `npm pack` makes. Its dependencies are linked in, since installing them compiles for minutes. */
function unpackInto(folder) {
  execSync(`npm pack --silent --pack-destination "${folder}"`, { cwd: CHECKOUT });
  execSync(`tar -xzf ${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`, { cwd: folder });
  const root = join(folder, 'package');
  const { bin, dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  mkdirSync(join(root, 'node_modules'));
  for (const name of Object.keys(dependencies))
    symlinkSync(join(CHECKOUT, 'node_modules', name), join(root, 'node_modules', name), 'junction');
  return { cli: join(root, bin['facility-maintenance']), web: join(root, 'dist/web') };
}

test('the packed product works outside the checkout: sign in, import a register, move an asset, back up', async () => {
  const installation = await TestInstallation.make();
  const { cli, web } = unpackInto(installation.folder);
  expect(readdirSync(web, { recursive: true })).toEqual(readdirSync(WEB_ROOT, { recursive: true }));
  installation.cli = cli;
  const server = await installation.spawn();

  const code = (await installation.run('link')).output.trim().split('#code=')[1];
  const { token } = await new TestClient(server, '', {}).json('/auth/link', { code });
  const owner = new TestClient(server, token, {});
  owner.user = (await owner.json('/organisations', { name: 'Test Town', firstUnit: 'Depot' })).user;
  await owner.add('unit', { name: 'School' });
  await owner.json(
    '/imports/assets',
    uploadForm({ options: '{"commit":true}' }, 'a.csv', 'Tag,Name,Unit\nT1,Piano,Depot\n'),
  );

  const [{ id }] = (await owner.records()).all('asset');
  const person = await app.visit(owner, `/assets/${id}`);
  await person.tap('Move');
  await person.choose('Destination', 'School');
  await person.fill({ Reason: 'For the concert' });
  await person.tap('Move asset');
  await expect.poll(async () => (await owner.records()).all('assetMovement')).toHaveLength(1);
  expect((await installation.run('backup')).code).toBe(0);
});
