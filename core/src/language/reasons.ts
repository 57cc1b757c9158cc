import type { Message, Params } from './message';
import { inEnglish, retold } from './translate';

/** Beside a record's English `reason`, where the system wrote that and no person did. */
export interface ReasonCode {
  reasonCode: string | null;
  reasonParams: Params | null;
}

export const NO_REASON_CODE: ReasonCode = { reasonCode: null, reasonParams: null };

/** The fields that store a reason: what a person typed, or a message of the system's own. */
export function storedReason(reason: string | Message): ReasonCode & { reason: string };
export function storedReason(reason: string | Message | null): ReasonCode & { reason: string | null };
export function storedReason(reason: string | Message | null): ReasonCode & { reason: string | null } {
  if (reason === null || typeof reason === 'string') return { reason, ...NO_REASON_CODE };
  return { reason: inEnglish(reason), reasonCode: reason.code, reasonParams: reason.params ?? null };
}

/** A reason among the facts of an audit entry, which has no use for empty ones. */
export const citedReason = (reason: string | Message): Record<string, string | Params> =>
  Object.fromEntries(Object.entries(storedReason(reason)).filter(([, value]) => value !== null));

/** A stored reason, in the language being spoken. */
export const reasonOf = <Typed extends string | null>(
  record: Partial<ReasonCode> & { reason: Typed },
): Typed | string => record.reason && retold(record.reason, record.reasonCode, record.reasonParams);
