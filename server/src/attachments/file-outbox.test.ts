import { ATTACHMENT_GONE, FileOutbox, filesOnTheirOwn, notNow, TransportError } from '@fmm/core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { foundTestTown, newId, sampleFiles, startStandIn, uploadForm } from '../testing';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterEach(() => server.faults.clear());
afterAll(() => server.stop());

function memoryFiles() {
  const [notes, contents] = [new Map(), new Map()];
  return {
    list: async () => [...notes.values()],
    read: async (id) => contents.get(id),
    put: async (file, bytes) => void (notes.set(file.id, file), bytes && contents.set(file.id, bytes)),
    remove: async (id) => void (notes.delete(id), contents.delete(id)),
  };
}

const photo = (bytes = sampleFiles().jpg) => ({ id: newId(), fileName: 'Photo.jpg', mime: 'image/jpeg', bytes });

async function technicianWithAsset() {
  const { admin, unitA } = await foundTestTown(server);
  const parent = {
    parentType: 'asset',
    parentId: await admin.add('asset', { tag: 'T1', name: 'Pump', unitId: unitA }),
  };
  const technician = await admin.invite('technician', [unitA]);
  const device = await technician.device();
  await device.sync();
  const network = { up: true, uploads: 0 };
  const upload = async ({ id, fileName }, bytes) => {
    if (!network.up) throw new TransportError('offline', 'Offline');
    network.uploads++;
    if (network.answer) throw notNow(network.answer);
    const response = await technician.request('/attachments', uploadForm({ id }, fileName, bytes));
    const { error } = await response.json();
    if (response.status >= 500) throw new TransportError('failed', error.message);
    if (!error) return { result: 'stored' };
    return error.code === ATTACHMENT_GONE ? { result: 'gone' } : { result: 'refused', reason: error.message };
  };
  const store = memoryFiles();
  const open = () => FileOutbox.open({ device, store, upload, deviceTime: Date.now });
  const stored = async () => (await admin.records()).all('attachment').map(({ uploadState }) => uploadState);
  return { admin, parent, device, network, store, open, outbox: await open(), stored, unitA };
}

test('a file waits for its op, and the two count as one change all along', async () => {
  const { parent, device, outbox, network, stored } = await technicianWithAsset();
  const pending = () => device.state.queue.length + filesOnTheirOwn(outbox.state.files, device.state.queue).length;
  await outbox.attach(parent, [photo()]);
  await outbox.send();
  expect([pending(), network.uploads]).toEqual([1, 0]);
  await device.sync();
  expect([pending(), await stored()]).toEqual([1, ['pending']]);
  await outbox.send();
  expect([pending(), await stored()]).toEqual([0, ['uploaded']]);
});

test('being offline is not a try, five failures mark a file failed, and Retry sends it', async () => {
  const { parent, device, outbox, network, stored } = await technicianWithAsset();
  const file = photo();
  await outbox.attach(parent, [file]);
  await device.sync();
  network.up = false;
  for (let time = 0; time < 6; time++) await expect(outbox.send()).rejects.toMatchObject({ kind: 'offline' });
  network.up = true;
  server.faults.force('serverError', '/attachments', 5);
  while (await outbox.send());
  expect([network.uploads, outbox.state.files[0].state]).toEqual([5, 'failed']);
  await outbox.retry(file.id);
  await outbox.send();
  expect(await stored()).toEqual(['uploaded']);
});

test('a full disk is no try: the file says what it waits for, and the server gets the rest it asks for', async () => {
  const { parent, device, outbox, network, open, stored } = await technicianWithAsset();
  await outbox.attach(parent, [photo()]);
  await device.sync();
  network.answer = { status: 507, message: 'The disk is full' };
  for (let time = 0; time < 6; time++) await expect(outbox.send()).rejects.toMatchObject({ kind: 'busy' });
  network.answer.retryAfterMs = 600_000;
  for (let time = 0; time < 3; time++) await expect(outbox.send()).rejects.toMatchObject({ kind: 'busy' });
  expect([network.uploads, outbox.state.files]).toMatchObject([
    7,
    [{ state: 'waiting', tries: 0, reason: 'The disk is full' }],
  ]);
  network.answer = undefined;
  await (await open()).send();
  expect(await stored()).toEqual(['uploaded']);
});

test('leaving the organisation waits for a pending photo, and for changes made after it', async () => {
  const { admin, parent, device, outbox, stored } = await technicianWithAsset();
  const { id } = device.state.view.actor;
  await outbox.attach(parent, [photo()]);
  await device.submit([['user leave', id, {}]]);
  await device.submit([['asset update', parent.parentId, { name: 'Old pump' }]]);
  await device.sync();
  expect([device.hasOpsToSend, (await admin.records()).get('user', id).active]).toEqual([false, true]);
  await outbox.send();
  // The sync ends with the server's word that they are no longer a member.
  await expect(device.sync()).rejects.toThrow();
  const records = await admin.records();
  expect([await stored(), records.get('asset', parent.parentId).name, records.get('user', id).active]).toEqual([
    ['uploaded'],
    'Old pump',
    false,
  ]);
});

test('a refused file fails at once with the reason, and holds no other back', async () => {
  const { parent, device, outbox, stored } = await technicianWithAsset();
  await outbox.attach(parent, [photo(sampleFiles().pdf), photo()]);
  await device.sync();
  expect(await outbox.send()).toBe(false);
  expect(outbox.state.files).toMatchObject([
    { state: 'failed', reason: expect.stringMatching(/name says/) },
    { state: 'sent' },
  ]);
  expect((await stored()).sort()).toEqual(['failed', 'uploaded']);
});

test('when the record of a form is refused, none of its files stay', async () => {
  const { device, outbox, store, unitA } = await technicianWithAsset();
  const parentId = newId();
  const before = [['asset create', parentId, { tag: 'T1', name: 'Twin', unitId: unitA }]];
  expect(await outbox.attach({ parentType: 'asset', parentId }, [photo()], { before })).toMatchObject({ saved: false });
  expect([...(await store.list()), ...device.state.queue]).toEqual([]);
});

test('a file whose op is refused is kept until the person discards that', async () => {
  const { admin, parent, device, outbox, store, network } = await technicianWithAsset();
  await outbox.attach(parent, [photo()]);
  await admin.must(['asset delete', parent.parentId, {}]);
  await device.sync();
  await outbox.send();
  expect([(await store.list()).length, network.uploads]).toEqual([1, 0]);
  await device.discard([device.state.queue[0].key]);
  await expect.poll(() => store.list()).toEqual([]);
});

test('after a restart, a file that was sent goes again if the server is still waiting for it', async () => {
  const { parent, device, outbox, store, open, stored } = await technicianWithAsset();
  await outbox.attach(parent, [photo()]);
  await device.sync();
  await store.put({ ...outbox.state.files[0], state: 'sent' });
  await (await open()).send();
  expect(await stored()).toEqual(['uploaded']);
});
