import { ENTITIES, isSeenByUnitsAlone, isWindowed, sumOf } from '@fmm/core';
import { LRUCache } from 'lru-cache';
import { scopeOf } from '../cursor';
import { readPart, type Stretch } from './read-part';

const recentStretches = new LRUCache<string, Stretch>({
  maxSize: 48_000_000,
  sizeCalculation: ({ blocks }) => 1000 + sumOf(blocks, ({ columns }) => columns.length),
  ttl: 10_000,
  ttlAutopurge: true,
});

/** Lets people of the same role and units who sync together share one reading, for as long as nothing is written. */
export const sharedPart: typeof readPart = async (reading, part, after, room) => {
  const { actor, moment, floor, horizon } = reading;
  const key = JSON.stringify([actor.orgId, moment, floor, horizon, scopeOf(actor), part.name, after, room]);
  const kept = recentStretches.get(key);
  if (kept) return kept;
  const stretch = await readPart(reading, part, after, room);
  // What one person got none of, another may still see.
  const sent = part.sends === 'rows' ? [part.entity] : ENTITIES.filter(isWindowed);
  if (sent.every((entity) => isSeenByUnitsAlone(actor, entity))) recentStretches.set(key, stretch);
  return stretch;
};
