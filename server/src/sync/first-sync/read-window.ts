import { horizonOf, sumOf, type Actor, type Block } from '@fmm/core';
import type { Database } from '../../storage/database';
import type { Cursor, Filling } from '../cursor';
import { partsOfWindow } from './parts';
import { PLAIN_RECORD, readPart } from './read-part';

export interface WindowPage {
  blocks: Block[];
  /** Where the first sync goes on, unless this was its end. */
  next: Filling | undefined;
  /** Whether all that is current has been sent by now. */
  usable: boolean;
  /** How much of what is current has been sent, from 0 to 1. */
  progress: number;
}

/**
 * The next page of an app's first sync. It reads the tables as they are now, and the pages that follow its end tell
 * of all that has changed since its cursor's position.
 */
export async function readWindow(
  database: Database,
  actor: Actor,
  { epoch, head, position: floor, filling }: Cursor & { head: number; filling: Filling },
  room: number,
  read = readPart,
): Promise<WindowPage> {
  const { orgId } = actor;
  const [organisation] = await database.tables.load(database.db, orgId, 'organisation');
  const horizon = horizonOf(filling.month, organisation?.createdAt ?? filling.month);
  const parts = partsOfWindow({ engine: database.engine, actor }, horizon, floor);
  const firstOfPast = parts.findIndex(({ past }) => past);
  // A part that this release doesn't know means starting over, which only sends some records again.
  const known = parts.findIndex(({ name }) => name === filling.part);
  const first = Math.max(known, 0);
  let [at, after] = [first, known < 0 ? 0 : filling.after];

  const reading = { database, actor, horizon, floor, moment: `${epoch} ${head}` };
  const blocks: Block[] = [];
  const used = () => sumOf(blocks, ({ columns }) => columns.length) / PLAIN_RECORD;
  for (let part = parts[at]; part && used() < room / 2; part = parts[at]) {
    // Home need not wait for a page to fill up with the past, unless the whole organisation is this small.
    if (at === firstOfPast && at > first && used() > room / 10) break;
    const { blocks: more, next } = await read(reading, part, after, room);
    blocks.push(...more);
    [at, after] = next === null ? [at + 1, 0] : [at, next];
  }
  const part = parts[at];
  return {
    blocks,
    next: part && { month: filling.month, part: part.name, after },
    usable: at >= firstOfPast,
    progress: Math.min((at + 1) / (firstOfPast + 1), 1),
  };
}
