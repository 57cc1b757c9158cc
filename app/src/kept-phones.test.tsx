import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { setItemAsync } from 'expo-secure-store';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { KEPT, serveKept } from './testing/kept-phones';
import { closeDatabases, databasePath } from './testing/stand-ins/sqlite';

// The phone's XMLHttpRequest is native, so requests go through axios's build for Node. That has no files by address.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));
jest.mock('./services/files/local-file', () => ({
  releaseAll() {},
  release() {},
  localFileOf: async (bytes, name, type) => ({
    name,
    blob: new (jest.requireActual('node:buffer').Blob)([bytes], { type }),
  }),
  appendFile: (form, { blob, name }) => form.append('file', blob, name),
}));

const until = ({ subscribe }, holds) => holds() || new Promise((done) => subscribe(() => holds() && done()));

async function restorePhone({ secrets, texts, databases, documents }, session) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(texts);
  for (const [name, secret] of Object.entries(secrets)) await setItemAsync(name, secret);
  await setItemAsync('session', JSON.stringify({ ...JSON.parse(secrets.session), ...session }));
  for (const [name, bytes] of Object.entries(databases))
    writeFileSync(databasePath(name), Buffer.from(bytes, 'base64'));
  for (const [path, bytes] of Object.entries(documents)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(Buffer.from(bytes, 'base64')));
  }
}

test.each(readdirSync(KEPT))(
  'what a phone of release %s stored opens offline, and its work arrives',
  async (release) => {
    const { stored, unsent, photo } = JSON.parse(readFileSync(join(KEPT, release, 'phone.json'), 'utf8'));
    // Each release's phone has a key of its own, which the app reads once.
    jest.resetModules();
    const { signInWithCode } = jest.requireActual('./services/accounts');
    const { api, connection } = jest.requireActual('./services/api');
    const keeper = new (jest.requireActual('./services/session-keeper').SessionKeeper)();
    const server = await serveKept(release);
    try {
      const { token } = await signInWithCode(server.url, server.code);
      await restorePhone(stored, { server: 'http://127.0.0.1:1', token });
      await keeper.start();
      expect(keeper.state.notice).toBeNull();
      const { workspace } = keeper.state;
      const { device, outbox } = workspace;
      await until(workspace, () => workspace.status.offline);
      expect(device.state.complete).toBe(true);
      for (const [entity, id, fields] of unsent) expect(device.state.view.get(entity, id)).toMatchObject(fields);

      connection.server = server.url;
      await workspace.syncNow();
      expect(device.state.queue).toEqual([]);
      await until(outbox, () => outbox.state.files[0].state !== 'waiting');
      expect(outbox.state.files).toMatchObject([{ state: 'sent' }]);
      const { changes } = await api({ url: '/sync' });
      for (const [entity, id, fields] of unsent)
        expect(changes[entity].find((each) => each.id === id)).toMatchObject(fields);
      const bytes = await api({ url: `/attachments/${photo.id}`, responseType: 'arraybuffer' });
      expect(Buffer.from(bytes).toString('base64')).toBe(photo.bytes);
    } finally {
      await keeper.stop();
      closeDatabases();
      await server.stop();
    }
  },
);
