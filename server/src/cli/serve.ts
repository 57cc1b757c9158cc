import type { Server } from 'node:https';
import { fileURLToPath } from 'node:url';
import { LINK_MINUTES, makeSignInCode, signInLink } from '../accounts/sign-in-links';
import { onSystemClock } from '../clock';
import { startDemo } from '../demo/start-demo';
import { readCertificate } from '../http/certificate';
import { openServices } from '../open-services';
import { claimDataFolder } from '../operations/one-server';
import type { Settings } from '../settings';
import { startServer, type RunningServer } from '../start-server';

// The build puts the web app beside the bundle.
const webRoot = fileURLToPath(new URL('web', import.meta.url));

function runUntilStopped(server: RunningServer): void {
  // Under npm, Ctrl+C arrives twice: from the terminal and from npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= server.stop()));
}

function renewCertificateOnHangUp({ app, services: { settings, log } }: RunningServer): void {
  const { tls } = settings;
  if (!tls) return;
  process.on('SIGHUP', () => {
    try {
      (app.server as Server).setSecureContext(readCertificate(tls));
    } catch (error) {
      log.error({ err: error }, 'The old certificate stays in use');
    }
  });
}

export async function serve(settings: Settings): Promise<void> {
  if (!settings.databaseUrl) claimDataFolder(settings);
  const services = await openServices(settings);
  const server = await startServer(services, { webRoot });
  runUntilStopped(server);
  renewCertificateOnHangUp(server);
  console.log(`Facility Maintenance is running at ${server.url}`);
  console.log(`Its data is in ${settings.dataDir}. Keep a copy of its key, ${settings.keyFile}, somewhere else.`);
  if (settings.googleClientIds.length > 0) return;
  // Output that is not a terminal ends up in logs, where a code must never stand.
  if (process.stdout.isTTY) {
    const link = signInLink(settings.publicUrl ?? server.url, await makeSignInCode(onSystemClock(services)));
    console.log(`Sign in within ${LINK_MINUTES} minutes: ${link}`);
  } else {
    console.log('Google sign-in is not set up. The "link" command makes a sign-in link.');
  }
}

export async function serveDemo(port: string | undefined): Promise<void> {
  const demo = await startDemo(port, webRoot);
  runUntilStopped(demo);
  console.log(`The demo is running at ${demo.url}`);
}
