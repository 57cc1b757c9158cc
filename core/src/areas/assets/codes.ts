import type { Reader } from '../../records/types';
import type { Asset } from './model';

export const tagKeyOf = (tag: string): string => tag.trim().toLowerCase();

export const withoutLeadingZeros = (tagKey: string): string => tagKey.replace(/^0+/, '');

/** What an asset is looked up by. */
export function keysOfTag(tag: string): Pick<Asset, 'tagKey' | 'unpaddedTag'> {
  const tagKey = tagKeyOf(tag);
  return { tagKey, unpaddedTag: tagKey.startsWith('0') ? withoutLeadingZeros(tagKey) : null };
}

export const LONGEST_TAG = 64;

const QR_INFIX = ':asset:';

export const qrValueOf = (orgId: string, assetId: string): string => `${orgId}${QR_INFIX}${assetId}`;

/** Whether a code that no asset has is worth offering as a new one's tag. A QR label or a web address is not. */
export const couldBeTag = (code: string): boolean =>
  code.length <= LONGEST_TAG && !code.includes(QR_INFIX) && !code.includes('://');

/** Spreadsheets drop leading zeros and barcodes add them. With two assets that fit, neither is meant. */
function onlyAssetButForZeros(db: Reader, tagKey: string): Asset | undefined {
  const bare = withoutLeadingZeros(tagKey);
  const current = [...db.find('asset', 'tagKey', bare), ...db.find('asset', 'unpaddedTag', bare)];
  const former = [...db.find('formerTag', 'tagKey', bare), ...db.find('formerTag', 'unpaddedTag', bare)];
  const fitting = [...current, ...former.flatMap(({ assetId }) => db.get('asset', assetId) ?? [])];
  return bare && fitting.every(({ id }) => id === fitting[0]?.id) ? fitting[0] : undefined;
}

/** The asset behind a scanned or typed code: one of this organisation's QR values, a tag or a former tag. */
export function assetByCode(db: Reader, code: string): Asset | undefined {
  const key = tagKeyOf(code);
  const labelled = db.get('asset', key.split(QR_INFIX)[1]);
  if (labelled?.qrValue === key) return labelled;
  const [tagged] = db.find('asset', 'tagKey', key);
  if (tagged) return tagged;
  const [former] = db.find('formerTag', 'tagKey', key);
  if (former) return db.get('asset', former.assetId);
  return couldBeTag(key) ? onlyAssetButForZeros(db, key) : undefined;
}

export const assetLabel = ({ tag, name }: Pick<Asset, 'tag' | 'name'>): string => `${tag} ${name}`;
