import {
  campaignResult,
  findingsOf,
  groupBy,
  recordNotFound,
  unitsOfCampaign,
  type FieldName,
  type HistoryAnswer,
  type HistoryQuery,
} from '@fmm/core';
import { sql } from 'kysely';
import { HttpError } from '../http/errors';
import { allOf, anyOf, not, type Condition } from '../sync/first-sync/conditions';
import type { PastReader } from './past-reader';

const SIGHTING = ['outcome', 'assetId', 'seenAt', 'listedUnitId'] as const;
const DETAILS = ['tag', 'name', 'code', 'location', 'listedLocation', 'valueCents'] as const;
const isFound: Condition = sql`${sql.id('outcome')} = 'found'`;

/** Nearly all lines were found in their place, and of those it is enough to know what was seen when. */
export async function campaign(past: PastReader, { id }: HistoryQuery<'campaign'>): Promise<HistoryAnswer<'campaign'>> {
  const record = await past.read((db) => db.get('campaign', id));
  if (!record) throw new HttpError(404, 'not_found', recordNotFound('campaign'));
  const closedIds = await past.read((db) => {
    db.all('unit');
    return unitsOfCampaign(db, record).flatMap(({ count }) => (count?.closedAt ? count.id : []));
  });
  const inThem: Condition = closedIds.length > 0 ? sql`${sql.id('stocktakeId')} in (${sql.join(closedIds)})` : anyOf();
  const linesWhere = async (where: Condition, fields: readonly FieldName<'stocktakeLine'>[]) => {
    await past.narrow('stocktakeLine', fields, allOf(inThem, where));
    return past.read((db) => db.all('stocktakeLine'));
  };
  const found = await linesWhere(isFound, SIGHTING);
  const others = await linesWhere(not(isFound), [...SIGHTING, ...DETAILS]);
  const byCount = groupBy(found.concat(others), ({ stocktakeId }) => stocktakeId);
  await past.read((db) =>
    others.map(({ assetId }) => db.get('assetMovement', db.get('asset', assetId)?.lastMovementId)),
  );
  return past.read((db) =>
    campaignResult(db, record, (count) => (count.closedAt ? (byCount.get(count.id) ?? []) : findingsOf(db, count))),
  );
}
