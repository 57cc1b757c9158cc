import { ENTITIES, FORMAT, seesAllOf, seesEveryUnit, type Actor, type Block, type PackedPage } from '@fmm/core';
import type { Services } from '../services';
import { LoadingSource } from '../storage/loading-source';
import { readChanges } from './changes';
import { readCounter } from './counter';
import { formatCursor, parseCursor, scopeOf } from './cursor';
import { sourceAround, VisibleChanges } from './visible-changes';

// A position holds at most one record, so a span of positions bounds a page without sorting anything.
const SPAN = 5000;
const MOST_SPANS = 10;

/** The next page of what a person may see, after the cursor that their device holds. */
export async function readPage(
  services: Services,
  actor: Actor,
  since: string | null,
  { inBlocks = false, span = SPAN } = {},
): Promise<PackedPage> {
  const { orgId } = actor;
  const { epoch, position: head } = await readCounter(services, orgId);
  const scope = scopeOf(actor);
  const held = since ? parseCursor(since, { forApp: inBlocks }) : undefined;
  const continues = held?.epoch === epoch && held.scope === scope && held.position <= head && held.floor <= head;
  const floor = continues ? held.floor : head;
  let position = continues ? held.position : 0;

  const visible = new VisibleChanges(actor);
  const blocks: Block[] = [];
  const everywhere = seesEveryUnit(actor.role);
  for (
    let spans = 0;
    position < head && spans < MOST_SPANS && blocks.length === 0 && visible.size < span / 2;
    spans++
  ) {
    const upTo = Math.min(position < floor ? floor : head, position + span);
    const filling = upTo <= floor;
    // What a first sync needn't sift goes from the database to the device without being parsed.
    const unsifted = ENTITIES.filter((entity) => inBlocks && filling && seesAllOf(actor, entity));
    for (const entity of unsifted) {
      const block = await services.tables.blockIn(services.db, orgId, entity, { after: position, upTo });
      if (block) blocks.push(block);
    }
    const entities = ENTITIES.filter((entity) => !unsifted.includes(entity));
    const scopeAfter = everywhere ? upTo : Math.max(position, floor);
    const changes = await readChanges(services, orgId, { after: position, upTo, scopeAfter, entities });
    const source = everywhere
      ? new LoadingSource(services.tables, services.db, orgId)
      : sourceAround(changes, services, orgId);
    await visible.add(changes, source, { withDeleted: !filling });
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
