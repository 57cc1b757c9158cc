import { DeviceWindow, ENTITIES, ROLES, unpackPage } from '@fmm/core';
import { memoryStorage } from '@fmm/core/testing';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { foundSampleTown } from '../demo/sample-town';
import { newId, startStandIn, TestClient } from '../testing';
import { addOneOfEach } from '../testing/one-of-each';

let server, admin;

beforeAll(async () => {
  server = await startStandIn({ fill: async (services) => addOneOfEach(await foundSampleTown(services)) });
  admin = await TestClient.signIn(server, 'admin@example.org');
  const records = await admin.records();
  const [{ id: unitId }] = records.all('unit');
  const [{ id: vehicleId }] = records.all('vehicle');
  const sample = (arbitrary) => fc.sample(arbitrary, { seed: 8, numRuns: 60 });
  const texts = [
    'two\nlines\r\n',
    '"\\\u2028\u0001😀',
    '[1]',
    'null',
    '007',
    ...sample(fc.string({ unit: 'grapheme' })),
  ];
  const gone = newId();
  await admin.must(
    ...texts.map((text, at) => ['asset create', newId(), { tag: `T${at}`, name: 'Desk', location: text, unitId }]),
    ...sample(fc.double({ min: -90, max: 90, noNaN: true })).map((lat, at) => [
      'odometerReading create',
      newId(),
      { vehicleId, km: 200 + at, lat, lng: 0.1 + 0.2 },
    ]),
    ['asset create', gone, { tag: 'GONE', name: 'Desk', unitId }],
    ['asset delete', gone, {}],
  );
}, 60_000);
afterAll(() => server.stop());

test.each(ROLES)(
  'a packed first sync gives a device the very records that it keeps of a plain one: %s',
  async (role) => {
    const client = await TestClient.signIn(server, `${role}@example.org`);
    const storage = memoryStorage();
    await (await client.device(storage)).sync();
    const [{ view }, plain] = [(await client.device(storage)).state, await client.records()];
    const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
    const window = new DeviceWindow(plain.source, view.horizon);
    for (const entity of ENTITIES)
      expect(byId(view.all(entity)), entity).toStrictEqual(byId(window.keptOf(entity, plain.all(entity))));

    const [{ text }] = await storage.pages.readAfter(0);
    expect(unpackPage(text).blocks).not.toEqual([]);
  },
);
