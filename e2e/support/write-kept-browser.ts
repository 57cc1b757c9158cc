import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { KEPT_INSTALLATIONS } from '../../server/src/testing/kept-installations';
import { sampleFiles } from '../../server/src/testing/sample-files';
import { launchBrowser, Person } from './browser';
import { serveKept } from './serve-kept';
import { upload } from './upload';

const [{ admin, stop }, browser] = await Promise.all([serveKept(version), launchBrowser()]);
const records = await admin.records();
const [asset] = records.all('asset');
const [library] = records.find('unit', 'name', 'Central Library');
const { url } = admin.server;
const session = { name: 'session', value: JSON.stringify({ server: url, token: admin.token, user: admin.user }) };
const storageState = { cookies: [], origins: [{ origin: url, localStorage: [session] }] };
const person = await Person.arrive(browser, url, { storageState });
await person.open(`/assets/${asset?.id}`);
await person.sees('History');

await person.goOffline();
await person.tap('Edit');
await person.fill({ Name: 'Long ladder' });
await person.tap('Save');
await person.sees('1 change pending');
await upload(person, 'Take photo', 'photo.png', sampleFiles().png);
await person.sees('2 changes pending');
await person.tap('Move');
await person.choose('Destination', 'Central Library');
await person.fill({ Reason: 'For the high shelves' });
await person.tap('Move asset');
await person.sees('3 changes pending');

const [stored] = (await person.page.context().storageState({ indexedDB: true })).origins;
const kept = { stored, asset: { id: asset?.id, name: 'Long ladder', unitId: library?.id }, pending: 3 };
writeFileSync(join(KEPT_INSTALLATIONS, version, 'browser.json'), `${JSON.stringify(kept).replace(admin.token, '')}\n`);
await browser.close();
await stop();
