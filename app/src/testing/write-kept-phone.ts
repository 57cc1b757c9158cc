import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { getItemAsync } from 'expo-secure-store';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../../package.json';
import { signInWithCode } from '../services/accounts';
import { connection } from '../services/api';
import { SessionKeeper } from '../services/session-keeper';
import { newId } from '../utils/new-id';
import { KEPT, serveKept } from './kept-phones';
import { closeDatabases, databasePath } from './stand-ins/sqlite';

// Only Jest can run the phone's code here, so this script has the form of a test.
jest.mock('axios', () => jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs'));

const PHOTO = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const base64 = (bytes) => Buffer.from(bytes).toString('base64');

test('a phone syncs with the kept installation, works offline, and what it stored is kept', async () => {
  const server = await serveKept(version);
  const keeper = new SessionKeeper();
  await keeper.begin(server.url, await signInWithCode(server.url, server.code));
  const { workspace, session } = keeper.state;
  const { device, outbox } = workspace;
  await device.sync();
  connection.server = 'http://127.0.0.1:1';
  await server.stop();

  const { view } = device.state;
  const [asset] = view.all('asset');
  const toUnitId = view.find('unit', 'name', 'Works Depot')[0].id;
  const [orderId, commentId, photoId] = [newId(), newId(), newId()];
  const from = { fromUnitId: asset.unitId, afterMovementId: asset.lastMovementId };
  const saved = await device.submit([
    ['asset move', asset.id, { ...from, toUnitId, reason: 'Needed at the depot' }],
    ['workOrder create', orderId, { title: 'Loose rung', unitId: toUnitId }],
    ['workOrder status', orderId, { from: 'open', to: 'assigned', assigneeId: session.user.id }],
    ['comment create', commentId, { workOrderId: orderId, text: 'Written in the basement' }],
  ]);
  const photo = { id: photoId, fileName: 'Rung.png', mime: 'image/png', bytes: Buffer.from(PHOTO, 'base64') };
  const attached = await outbox.attach({ parentType: 'workOrder', parentId: orderId }, [photo]);
  expect([saved, attached]).toEqual([{ saved: true }, { saved: true }]);
  await keeper.stop();
  closeDatabases();

  const database = `copy-${session.user.id}.db`;
  const file = `attachments/${session.user.id}/${photoId}`;
  const phone = {
    stored: {
      secrets: {
        'device-key': await getItemAsync('device-key'),
        session: (await getItemAsync('session')).replace(session.token, ''),
      },
      texts: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
      databases: { [database]: base64(readFileSync(databasePath(database))) },
      documents: { [file]: base64(await new File(Paths.document, file).bytes()) },
    },
    unsent: [
      ['asset', asset.id, { unitId: toUnitId }],
      ['workOrder', orderId, { title: 'Loose rung', status: 'assigned' }],
      ['comment', commentId, { text: 'Written in the basement' }],
      ['attachment', photoId, { fileName: 'Rung.png' }],
    ],
    photo: { id: photoId, bytes: PHOTO },
  };
  writeFileSync(join(KEPT, version, 'phone.json'), `${JSON.stringify(phone, null, 2)}\n`);
});
