import { packPage, seesEveryUnit, type Actor, type PackedPage } from '@fmm/core';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import { longRead } from '../workload/long-read';
import { readPage, startOfPage, type PageStart } from './read-page';

export interface PageRequest {
  actor: Actor;
  since: string | null;
  inBlocks: boolean;
}

// Short pages keep a crowd's turns short.
const MOST_SPANS_IN_A_CROWD = 3;

const bytesOf = (packed: PackedPage, { inBlocks }: PageRequest): Buffer =>
  Buffer.from(inBlocks ? packPage(packed) : JSON.stringify(packed.page));

export async function sharedPageBytes(services: Services, request: PageRequest): Promise<Buffer> {
  const { actor, since, inBlocks } = request;
  const options = { inBlocks, shared: true, mostSpans: MOST_SPANS_IN_A_CROWD };
  return bytesOf(await readPage(services, actor, since, options), request);
}

/** A page that was read ahead is only good for the same person, and while nothing has been written. */
const aheadKey = (actor: Actor, since: string | null, { epoch, head, scope }: PageStart): string =>
  [actor.orgId, actor.id, epoch, head, scope, since].join();

async function readInPlace(services: Services, request: PageRequest, start: PageStart): Promise<Buffer> {
  const { actor, since, inBlocks } = request;
  const { pagesAhead } = services.workload;
  const packed =
    (await pagesAhead.take(aheadKey(actor, since, start))) ??
    (await readPage(services, actor, since, { inBlocks, start }));
  const { cursor, filling } = packed.page;
  if (inBlocks && filling) {
    pagesAhead.read(aheadKey(actor, cursor, start), async () => {
      await sleep(0);
      return readPage(services, actor, cursor, { inBlocks });
    });
  }
  return bytesOf(packed, request);
}

/** This process reads short pages, and long ones while nobody else wants one. A crowd is served by the side process. */
export async function pageBytes(services: Services, request: PageRequest): Promise<Buffer> {
  const { actor, since, inBlocks } = request;
  const { bounds, longReads, reading } = services.workload;
  const start = await startOfPage(services, actor, since, inBlocks);
  const inPlace = () => readInPlace(services, request, start);
  if (start.head - (start.filling ? 0 : start.position) <= bounds.shortRead) return inPlace();
  // Records that came to a person's units bring all their history, which no span bounds.
  const isBounded = seesEveryUnit(actor.role) || !!start.filling || start.position < start.floor;
  const aside = () => reading.rota.take(actor.orgId, () => reading.run(services, 'sharedPageBytes', request));
  return longRead(services, actor.orgId, isBounded && longReads.size === 0 ? inPlace : aside);
}
