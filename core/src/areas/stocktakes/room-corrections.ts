import { command } from '../../commands/command';
import { conflict } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import * as field from '../../values/fields';
import { roomChangesOf } from '../rooms/room-lists';
import { roomKey, roomMeant, spellRoom } from '../rooms/spelling';
import { changedPlaceSince, findingsOf } from './findings';
import type { Finding, Stocktake } from './model';

const MOST_CORRECTIONS = 10_000;

export const correctedAssetIds = field
  .ids('Assets', MOST_CORRECTIONS)
  .min(1, coded('stocktake.noAssetChosen', 'Choose an asset'))
  .required();

/** Whether it was scanned in another room than the register has, and nobody has put it anywhere since. */
export function isInAnotherRoom(db: Reader, { unitId }: Stocktake, finding: Finding): boolean {
  const { outcome, assetId, location, seenAt } = finding;
  const asset = outcome === 'found' && location && db.get('asset', assetId);
  if (!asset || !seenAt || asset.location === location || asset.unitId !== unitId) return false;
  return (
    asset.status !== 'disposed' &&
    roomKey(asset.location) !== roomKey(roomMeant(db, unitId, location, seenAt)?.name ?? location) &&
    !changedPlaceSince(db, asset, seenAt) &&
    !roomChangesOf(db, asset.id).some(({ renamed, createdAt }) => !renamed && createdAt > seenAt)
  );
}

export const roomCorrectionsOf = (db: Reader, count: Stocktake, findings: readonly Finding[]): string[] =>
  findings.flatMap((each) => (each.assetId && isInAnotherRoom(db, count, each) ? each.assetId : []));

/** Puts up to 10,000 assets into the rooms in which this count scanned them, while it is open or afterwards. */
export const correctRooms = command({
  act: phrase('correct rooms after a count'),
  roles: MAINTAINERS,
  payload: field.shape({ assetIds: correctedAssetIds }),
  run(ctx, id, { assetIds }) {
    const count = ctx.need('stocktake', id);
    const chosen = new Set<string | null>(assetIds);
    const due = findingsOf(ctx, count).filter((each) => chosen.has(each.assetId) && isInAnotherRoom(ctx, count, each));
    if (due.length === 0) conflict('stocktake.roomsAreRight', 'There is no room left to correct for these assets');
    for (const { assetId, location, seenAt } of due) {
      const room = spellRoom(ctx, count.unitId, location, seenAt ?? undefined);
      ctx.update('asset', assetId ?? '', { location: room }, { cite: { stocktakeId: id } });
    }
    if (due.length < chosen.size) {
      ctx.notice = coded(
        'stocktake.roomsPartlyCorrected',
        '{count, plural, one {# asset was} other {# assets were}} left out: moved or corrected since the scan',
        { count: chosen.size - due.length },
      );
    }
  },
});
