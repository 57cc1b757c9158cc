import { ENTITIES, FORMAT, seesAllOf, seesEveryUnit, type Actor, type Block, type PackedPage } from '@fmm/core';
import type { Services } from '../services';
import { readCounter } from './counter';
import { formatCursor, parseCursor, scopeOf } from './cursor';
import { freshSpan, type ReadSpan } from './spans';
import { VisibleChanges } from './visible-changes';

// A position holds at most one record, so a span of positions bounds a page without sorting anything.
const SPAN = 5000;
const MOST_SPANS = 10;

export interface PageStart {
  epoch: string;
  head: number;
  scope: string;
  continues: boolean;
  floor: number;
  position: number;
}

export async function startOfPage(
  services: Services,
  actor: Actor,
  since: string | null,
  forApp: boolean,
): Promise<PageStart> {
  const { epoch, position: head } = await readCounter(services, actor.orgId);
  const scope = scopeOf(actor);
  const held = since ? parseCursor(since, { forApp }) : undefined;
  const continues = held?.epoch === epoch && held.scope === scope && held.position <= head && held.floor <= head;
  return {
    epoch,
    head,
    scope,
    continues,
    floor: continues ? held.floor : head,
    position: continues ? held.position : 0,
  };
}

interface PageOptions {
  inBlocks?: boolean;
  span?: number;
  mostSpans?: number;
  start?: PageStart;
  readSpan?: ReadSpan;
}

/** The next page of what a person may see, after the cursor that their device holds. */
export async function readPage(
  services: Services,
  actor: Actor,
  since: string | null,
  { inBlocks = false, span = SPAN, mostSpans = MOST_SPANS, start, readSpan = freshSpan }: PageOptions = {},
): Promise<PackedPage> {
  const { orgId } = actor;
  start ??= await startOfPage(services, actor, since, inBlocks);
  const { epoch, head, scope, continues, floor } = start;
  let { position } = start;

  const visible = new VisibleChanges(actor);
  const blocks: Block[] = [];
  const byUnit = !seesEveryUnit(actor.role);
  for (let spans = 0; position < head && spans < mostSpans && blocks.length === 0 && visible.size < span / 2; spans++) {
    const upTo = Math.min(position < floor ? floor : head, position + span);
    const filling = upTo <= floor;
    // What a first sync needn't sift goes from the database to the device without being parsed.
    const unsifted = ENTITIES.filter((entity) => inBlocks && filling && seesAllOf(actor, entity));
    const contents = await readSpan(services, { orgId, epoch, after: position, upTo, unsifted, byUnit }, start);
    blocks.push(...contents.blocks);
    await visible.add(contents.changes, contents.source, { withDeleted: !filling });
    position = upTo;
  }
  const page = {
    ...visible.asPage(),
    format: FORMAT,
    follows: since,
    cursor: formatCursor({ epoch, scope, position, floor }),
    more: position < head,
    reset: since !== null && !continues,
    filling: position < floor,
    fillsAt: position < floor ? floor : undefined,
    epoch,
    position,
    serverTime: services.now(),
  };
  return { page, blocks };
}
