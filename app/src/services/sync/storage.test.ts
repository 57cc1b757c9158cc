import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { deleteItemAsync } from 'expo-secure-store';
import { readFileSync, writeFileSync } from 'node:fs';
import { closeDatabases, databasePath } from '../../testing/stand-ins/sqlite';

let user = 0;
let alert;
beforeEach(() => void user++);

/** Starts the app's process again. Only what is stored remains. */
function restart() {
  closeDatabases();
  jest.resetModules();
  alert = jest.spyOn(jest.requireActual('react-native').Alert, 'alert').mockImplementation();
}

async function open() {
  const storage = await jest.requireActual('./storage').openDeviceStorage(`user-${user}`);
  return { ...storage, files: await jest.requireActual('../files/file-store').openFileStore(`user-${user}`) };
}

async function withUnsentWork() {
  restart();
  const { pages, queue, files } = await open();
  await pages.append(0, ['Stepladder'], false);
  await queue.put([['op', 'Move the stepladder to São João']]);
  await files.put({ id: 'photo' }, Uint8Array.of(1, 2, 3));
}

test('unsent changes and photos are there after a restart, and the records are not stored in plain text', async () => {
  await withUnsentWork();
  restart();
  const { pages, queue, files } = await open();
  expect(await pages.readAfter(0)).toEqual([{ key: 1, text: 'Stepladder' }]);
  expect(await queue.readAll()).toEqual([['op', 'Move the stepladder to São João']]);
  expect(await files.list()).toEqual([{ id: 'photo' }]);
  expect([...(await files.read('photo'))]).toEqual([1, 2, 3]);
  expect(readFileSync(databasePath(`copy-user-${user}.db`), 'latin1')).not.toContain('Stepladder');
  expect(alert).not.toHaveBeenCalled();
});

test('the storage works after signing out and in', async () => {
  await withUnsentWork();
  await (await open()).pages.clear();
  const { pages } = await open();
  await pages.append(0, ['Again'], false);
  expect(await pages.readAfter(0)).toEqual([{ key: 1, text: 'Again' }]);
});

test('a write that fails leaves the copy as it was, and takes no other write with it', async () => {
  await withUnsentWork();
  const { pages, sent } = await open();
  const writes = [pages.append(1, ['New', null], true), sent.put([['op', 'sent']]), pages.append(1, ['Next'], false)];
  expect((await Promise.allSettled(writes)).map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
    'fulfilled',
  ]);
  expect((await pages.readAfter(0)).map(({ text }) => text)).toEqual(['Stepladder', 'Next']);
  expect(await sent.readAll()).toEqual([['op', 'sent']]);
});

test('a phone restored without its key starts afresh, and says so once', async () => {
  await withUnsentWork();
  await deleteItemAsync('device-key');
  restart();
  const { pages, queue, files } = await open();
  expect([await pages.readAfter(0), await queue.readAll(), await files.list()]).toEqual([[], [], []]);
  expect(new File(Paths.document, 'attachments', `user-${user}`, 'photo').exists).toBe(false);
  expect(alert).toHaveBeenCalledTimes(1);

  await queue.put([['op', 'New work']]);
  restart();
  expect(await (await open()).queue.readAll()).toEqual([['op', 'New work']]);
  expect(alert).not.toHaveBeenCalled();
});

test('a ruined database costs no unsent change or photo', async () => {
  await withUnsentWork();
  restart();
  writeFileSync(databasePath(`copy-user-${user}.db`), Buffer.alloc(8192, 7));
  const { pages, queue, files } = await open();
  expect(await pages.readAfter(0)).toEqual([]);
  expect(await queue.readAll()).toHaveLength(1);
  expect(await files.read('photo')).toHaveLength(3);
});

test('a secure store that refuses once, as on a locked phone, costs nothing', async () => {
  await withUnsentWork();
  restart();
  const keys = await AsyncStorage.getAllKeys();
  jest.spyOn(jest.requireMock('expo-secure-store'), 'getItemAsync').mockRejectedValueOnce(new Error('Locked'));
  await expect(open()).rejects.toThrow('Locked');
  expect(await (await open()).pages.readAfter(0)).toHaveLength(1);
  expect(await AsyncStorage.getAllKeys()).toEqual(keys);
});

test('the opening page lies beside the log, and goes with it', async () => {
  const { pages } = await open();
  await pages.append(0, ['First', 'Second'], false);
  await pages.keepOpening(1, 'Stale');
  expect(await pages.readOpening()).toBeUndefined();
  await pages.keepOpening(2, 'Home');
  expect([await pages.readOpening(), (await pages.readAfter(0)).length]).toEqual(['Home', 2]);
  await pages.append(2, ['Anew'], true);
  expect(await pages.readOpening()).toBeUndefined();
});
