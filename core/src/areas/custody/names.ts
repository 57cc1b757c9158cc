import type { Message } from '../../language/message';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { DELETED_USER_NAME } from '../organisation/model';
import type { Custodian, Handover, Party } from './model';

export const isForgotten = ({ accountErasedAt, retiredAt }: Custodian): boolean => !!accountErasedAt && !!retiredAt;

/** A custodian's name, or what stands in for it, as a parameter of words that are stored or sent. */
export function whoHolds(db: Reader, id: string): string | Message {
  const custodian = db.get('custodian', id);
  return custodian && !isForgotten(custodian) ? custodian.name : DELETED_USER_NAME;
}

export function custodianName(db: Reader, id: string): string {
  const who = whoHolds(db, id);
  return typeof who === 'string' ? who : t(who);
}

export const partyLabel = ({ name, reference }: Party): string => (reference ? `${name} (${reference})` : name);

export const handoverTitle = ({ number }: Pick<Handover, 'number'>): string =>
  number === null ? t('Handover (number pending)') : t('Handover #{number}', { number });
