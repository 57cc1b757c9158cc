import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openServices } from '../../server/src/open-services';
import { readSettings } from '../../server/src/settings';
import { standInIdentify } from '../../server/src/stand-in/stand-in';
import { startServer } from '../../server/src/start-server';
import { KEPT_INSTALLATIONS, SAMPLE_KEY } from '../../server/src/testing/kept-installations';
import { TestClient } from '../../server/src/testing/test-client';
import { WEB_ROOT } from './browser';

/** Serves the web build on a copy of a release's installation, and signs its administrator in. */
export async function serveKept(release: string): Promise<{ admin: TestClient; stop(): Promise<void> }> {
  const folder = mkdtempSync(join(tmpdir(), 'facility-maintenance-'));
  const settings = readSettings({ PORT: '0', DATA_DIR: join(folder, 'data'), DATA_KEY_FILE: join(folder, 'key') });
  cpSync(join(KEPT_INSTALLATIONS, release, 'data'), settings.dataDir, { recursive: true });
  writeFileSync(settings.keyFile, SAMPLE_KEY);
  const server = await startServer(await openServices(settings, { identify: standInIdentify }), { webRoot: WEB_ROOT });
  return {
    admin: await TestClient.signIn(server, 'admin@example.org'),
    async stop() {
      await server.stop();
      rmSync(folder, { recursive: true });
    },
  };
}
