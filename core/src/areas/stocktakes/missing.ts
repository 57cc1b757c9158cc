import { query } from '../../records/query';
import type { Asset } from '../assets/model';

export const isMissing = ({ missingSince }: Asset): boolean => missingSince !== null;

export const missingAssetCount = query((db) => db.all('asset').filter(isMissing).length);
