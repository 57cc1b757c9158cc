import {
  campaignResult,
  findingsOf,
  groupBy,
  recordNotFound,
  unitsOfCampaign,
  type HistoryAnswer,
  type HistoryQuery,
} from '@fmm/core';
import { sql } from 'kysely';
import { HttpError } from '../http/errors';
import { anyOf, type Condition } from '../sync/first-sync/conditions';
import type { PastReader } from './past-reader';

/** Nearly all lines were found in their place, and of those it is enough to know what was seen when. */
export async function campaign(past: PastReader, { id }: HistoryQuery<'campaign'>): Promise<HistoryAnswer<'campaign'>> {
  const record = await past.read((db) => db.get('campaign', id));
  if (!record) throw new HttpError(404, 'not_found', recordNotFound('campaign'));
  const closedIds = await past.read((db) => {
    db.all('unit');
    return unitsOfCampaign(db, record).flatMap(({ count }) => (count?.closedAt ? count.id : []));
  });
  const inThem: Condition = closedIds.length > 0 ? sql`${sql.id('stocktakeId')} in (${sql.join(closedIds)})` : anyOf();
  await past.narrow('stocktakeLine', ['outcome', 'assetId', 'seenAt', 'listedUnitId'], inThem);
  const lines = await past.read((db) => db.all('stocktakeLine'));
  const unusual = lines.filter(({ outcome }) => outcome !== 'found');
  const whole = await past.read((db) => {
    // Read now, so that the long work below is done only once.
    for (const { assetId } of unusual) db.get('assetMovement', db.get('asset', assetId)?.lastMovementId);
    return unusual.flatMap((line) => db.get('stocktakeLine', line.id) ?? []);
  });
  const found = lines.filter(({ outcome }) => outcome === 'found');
  const byCount = groupBy(found.concat(whole), ({ stocktakeId }) => stocktakeId);
  return past.read((db) =>
    campaignResult(db, record, (count) => (count.closedAt ? (byCount.get(count.id) ?? []) : findingsOf(db, count))),
  );
}
