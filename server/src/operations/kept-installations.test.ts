import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { sampleFiles, TestClient } from '../testing';
import { KEPT_INSTALLATIONS, SAMPLE_KEY } from '../testing/kept-installations';
import { TestInstallation } from '../testing/test-installation';
import { moveToPostgres } from './move-to-postgres';
import { restore } from './restore';

describe.each(readdirSync(KEPT_INSTALLATIONS))('what release %s wrote', (release) => {
  const kept = join(KEPT_INSTALLATIONS, release);
  const { writtenAt, records } = JSON.parse(readFileSync(join(kept, 'contents.json'), 'utf8'));

  async function withItsKey() {
    const installation = await TestInstallation.make();
    writeFileSync(installation.settings.keyFile, SAMPLE_KEY);
    return installation;
  }

  async function expectAllThere(installation) {
    // At the time of its writing, no job has anything to add.
    const admin = await TestClient.signIn(await installation.serve({ now: () => writtenAt }), 'admin@example.org');
    const seen = await admin.records();
    for (const [entity, { count, example }] of Object.entries(records)) {
      expect(seen.all(entity).length, entity).toBe(count);
      expect(seen.get(entity, example.id), entity).toMatchObject(example);
    }
    const manual = seen.all('attachment').find(({ fileName }) => fileName === 'manual.pdf');
    const download = await admin.request(`/attachments/${manual.id}`);
    expect(Buffer.from(await download.arrayBuffer())).toEqual(sampleFiles().pdf);

    const id = await admin.add('workOrder', { title: 'Life goes on', unitId: records.unit.example.id });
    const highest = Math.max(...seen.all('workOrder').map(({ number }) => number));
    expect((await admin.records()).get('workOrder', id).number).toBeGreaterThan(highest);
  }

  test('its data folder opens', async () => {
    const installation = await withItsKey();
    const { settings } = installation;
    cpSync(join(kept, 'data'), settings.dataDir, { recursive: true });
    if (settings.databaseUrl) await moveToPostgres(settings, settings.databaseUrl);
    await expectAllThere(installation);
  });

  test('its backup restores', async () => {
    const installation = await withItsKey();
    await restore({ ...installation.settings, backupDir: join(kept, 'data/backups') });
    await expectAllThere(installation);
  });
});
