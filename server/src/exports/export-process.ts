// The program that writes one organisation's archive to its standard output, and ends.
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { pipeline } from 'node:stream/promises';
import { openLog } from '../log';
import { openAside, type Opening } from '../workload/open-aside';
import { organisationArchive, type ArchiveOrder } from './archive';

process.on('disconnect', () => process.exit(1));
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
const log = openLog(process.stderr);
try {
  const [{ order, ...opening }] = (await once(process, 'message')) as [Opening & { order: ArchiveOrder }];
  await pipeline(organisationArchive(await openAside(opening, log), order), process.stdout, { end: false });
  process.stdout.write('', () => process.exit());
} catch (error) {
  log.error({ err: error }, 'An export failed');
  process.exit(1);
}
