import { ENTITIES } from '@fmm/core';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { version } from '../../../package.json';
import { foundSampleTown } from '../demo/sample-town';
import { buildApp } from '../http/build-app';
import { jobs } from '../jobs';
import { openServices } from '../open-services';
import { backUp } from '../operations/back-up';
import { readSettings } from '../settings';
import { standInIdentify } from '../stand-in/stand-in';
import { KEPT_INSTALLATIONS, SAMPLE_KEY } from './kept-installations';
import { addOneOfEach } from './one-of-each';
import { sampleFiles, uploadForm } from './sample-files';
import { TestClient } from './test-client';

const folder = mkdtempSync(join(tmpdir(), 'facility-maintenance-'));
const written = join(folder, 'installation');
const settings = readSettings({ DATA_DIR: join(written, 'data'), DATA_KEY_FILE: join(folder, 'key') });
writeFileSync(settings.keyFile, SAMPLE_KEY);
const services = await openServices(settings, { identify: standInIdentify });
const town = await foundSampleTown(services);
await addOneOfEach(town);

const app = await buildApp(services);
const admin = await TestClient.signIn({ url: await app.listen({ host: '127.0.0.1', port: 0 }) }, 'admin@example.org');
const parentId = await admin.add('workOrder', { title: 'Read the boiler manual', unitId: town.units.depot });
await admin.json('/attachments', uploadForm({ parentType: 'workOrder', parentId }, 'manual.pdf', sampleFiles().pdf));
await admin.json('/calendar/feed', {});
for (const job of jobs) await job.run({ ...services, settings: { ...settings, backupDir: undefined } });

const seen = await admin.records();
const lacking = ENTITIES.filter((entity) => seen.all(entity).length === 0);
if (lacking.length > 0) throw new Error(`Add one of each of these to one-of-each.ts: ${lacking.join(', ')}`);
const records = ENTITIES.map((entity) => [entity, { count: seen.all(entity).length, example: seen.all(entity)[0] }]);
const contents = { writtenAt: services.now(), records: Object.fromEntries(records) as object };
writeFileSync(join(written, 'contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
await backUp(services);
await app.close();
await services.db.destroy();

const kept = join(KEPT_INSTALLATIONS, version);
rmSync(kept, { recursive: true, force: true });
cpSync(written, kept, { recursive: true });
rmSync(folder, { recursive: true });
console.log(`Wrote ${kept}`);
