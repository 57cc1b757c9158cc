import { Command } from 'commander';
import { fileURLToPath } from 'node:url';
import { LINK_MINUTES, makeSignInCode, signInLink } from '../accounts/sign-in-links';
import { startDemo } from '../demo/start-demo';
import { openServices } from '../open-services';
import { readSettings, SetupError } from '../settings';
import { localUrl, startServer, type RunningServer } from '../start-server';

// The build puts the web app beside this file.
const webRoot = fileURLToPath(new URL('web', import.meta.url));

function runUntilStopped(server: RunningServer): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
}

const program = new Command('facility-maintenance').description('The server of Facility Maintenance Management');

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    const services = await openServices(readSettings(process.env));
    const server = await startServer(services, { webRoot });
    runUntilStopped(server);
    console.log(`Facility Maintenance is running at ${server.url}`);
    if (services.settings.googleClientIds.length > 0) return;
    // Output that is not a terminal ends up in logs, where a code must never stand.
    if (process.stdout.isTTY) {
      console.log(`Sign in within ${LINK_MINUTES} minutes: ${signInLink(server.url, await makeSignInCode(services))}`);
    } else {
      console.log('Google sign-in is not set up. The "link" command makes a sign-in link.');
    }
  });

program
  .command('demo')
  .description('serve a sample municipality that is forgotten on stopping')
  .action(async () => {
    const demo = await startDemo(process.env.PORT, webRoot);
    runUntilStopped(demo);
    console.log(`The demo is running at ${demo.url}`);
  });

program
  .command('link')
  .description(`print a sign-in link that works once, for ${LINK_MINUTES} minutes`)
  .argument('[email]', 'a member or an invited person; without it, the owner')
  .action(async (email?: string) => {
    const services = await openServices(readSettings(process.env));
    console.log(signInLink(localUrl(services.settings), await makeSignInCode(services, email)));
    await services.db.destroy();
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
