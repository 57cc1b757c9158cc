import { FORMAT, seesEveryUnit, windowMonthAt, type Actor, type PackedPage } from '@fmm/core';
import type { Services } from '../services';
import { readCounter } from './counter';
import { formatCursor, parseCursor, scopeOf, type Cursor } from './cursor';
import { readPart } from './first-sync/read-part';
import { readWindow } from './first-sync/read-window';
import { sharedPart } from './first-sync/shared-parts';
import { freshSpan, sharedSpan } from './spans';
import { VisibleChanges } from './visible-changes';

// A position holds at most one record, so a span of positions bounds a page without sorting anything.
const SPAN = 5000;
const MOST_SPANS = 10;

export interface PageStart extends Cursor {
  head: number;
  continues: boolean;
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
  if (continues) return { ...held, head, continues };
  const fresh = { epoch, head, scope, continues, floor: head };
  if (!forApp) return { ...fresh, position: 0 };
  return { ...fresh, position: head, filling: { month: windowMonthAt(services.now()), part: '', after: 0 } };
}

interface PageOptions {
  /** The app gets the window, packed. Anyone else gets every record. */
  inBlocks?: boolean;
  span?: number;
  mostSpans?: number;
  start?: PageStart;
  /** Whether it may use what was just read for someone else. */
  shared?: boolean;
}

/** The next page of what a person may see, after the cursor that their device holds. */
export async function readPage(
  services: Services,
  actor: Actor,
  since: string | null,
  { inBlocks = false, span = SPAN, mostSpans = MOST_SPANS, start, shared = false }: PageOptions = {},
): Promise<PackedPage> {
  const { orgId } = actor;
  start ??= await startOfPage(services, actor, since, inBlocks);
  const { epoch, head, scope, continues, floor } = start;
  let { position } = start;
  const common = { format: FORMAT, follows: since, reset: since !== null && !continues, epoch };

  if (start.filling) {
    const { filling } = start;
    const { blocks, next, ...stage } = await readWindow(
      services,
      actor,
      { ...start, filling },
      span,
      shared ? sharedPart : readPart,
    );
    const page = {
      ...common,
      ...stage,
      changes: {},
      removed: {},
      cursor: formatCursor({ epoch, scope, position, floor: 0, filling: next }),
      // What has changed while the last page was read is in it only in part.
      more: !!next || position < (await readCounter(services, orgId)).position,
      filling: !!next,
      windowMonth: filling.month,
      position,
      serverTime: services.now(),
    };
    return { page, blocks };
  }

  const windowMonth = inBlocks ? windowMonthAt(services.now()) : undefined;
  const visible = new VisibleChanges(actor, { windowMonth, onlyWindow: inBlocks });
  const readSpan = shared ? sharedSpan : freshSpan;
  const byUnit = !seesEveryUnit(actor.role);
  for (let spans = 0; position < head && spans < mostSpans && visible.size < span / 2; spans++) {
    const upTo = Math.min(position < floor ? floor : head, position + span);
    const { changes, source } = await readSpan(services, { orgId, epoch, after: position, upTo, byUnit }, start);
    await visible.add(changes, source, { withDeleted: upTo > floor });
    position = upTo;
  }
  const page = {
    ...visible.asPage(),
    ...common,
    cursor: formatCursor({ epoch, scope, position, floor }),
    more: position < head,
    filling: position < floor,
    fillsAt: position < floor ? floor : undefined,
    windowMonth,
    position,
    serverTime: services.now(),
  };
  return { page, blocks: [] };
}
