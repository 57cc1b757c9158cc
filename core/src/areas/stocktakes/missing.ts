import { query } from '../../records/query';
import type { Asset } from '../assets/model';

/** A write-off leaves `missingSince` as it is, so that an asset whose write-off is reversed is missing again. */
export const isMissing = ({ missingSince, status }: Asset): boolean => missingSince !== null && status !== 'disposed';

export const missingAssetCount = query((db) => db.all('asset').filter(isMissing).length);
