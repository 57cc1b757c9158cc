import type { Reader } from '../../records/types';
import type { Asset } from './model';

export const tagKeyOf = (tag: string): string => tag.trim().toLowerCase();

export const LONGEST_TAG = 64;

const QR_INFIX = ':asset:';

export const qrValueOf = (orgId: string, assetId: string): string => `${orgId}${QR_INFIX}${assetId}`;

/** Whether a code that no asset has is worth offering as a new one's tag. A QR label or a web address is not. */
export const couldBeTag = (code: string): boolean =>
  code.length <= LONGEST_TAG && !code.includes(QR_INFIX) && !code.includes('://');

/** The asset behind a scanned or typed code: one of this organisation's QR values, a tag or a former tag. */
export function assetByCode(db: Reader, code: string): Asset | undefined {
  const key = tagKeyOf(code);
  const labelled = db.get('asset', key.split(QR_INFIX)[1]);
  if (labelled?.qrValue === key) return labelled;
  return db.find('asset', 'tagKey', key)[0] ?? db.get('asset', db.find('formerTag', 'tagKey', key)[0]?.assetId);
}

export const assetLabel = ({ tag, name }: Pick<Asset, 'tag' | 'name'>): string => `${tag} ${name}`;
