import { inEnglish, SIGN_IN_WAY_NAMES, type AuditAction, type User } from '@fmm/core';
import { addAuditEntry } from '../audit/entries';
import type { Services } from '../services';
import type { Arrival } from './sessions';

/** Notes something that `author` did about a person's access, which changed no record. */
export async function auditAccess(
  services: Services,
  author: User,
  about: User,
  action: AuditAction,
  facts: Record<string, string | number | null | undefined>,
): Promise<void> {
  const given = Object.entries(facts).filter(([, value]) => value != null);
  const diff = Object.fromEntries(given.map(([fact, to]) => [fact, { to }]));
  const entry = { userId: author.id, entity: 'user', entityId: about.id, action, diff, at: services.now() };
  await addAuditEntry(services, author.orgId, entry);
}

export const auditSignIn = (services: Services, user: User, arrival?: Arrival): Promise<void> => {
  const way = arrival && SIGN_IN_WAY_NAMES[arrival.way];
  return auditAccess(services, user, user, 'login', {
    signedInWith: way && inEnglish(way),
    signedInWithCode: way?.code,
    linkMadeBy: arrival?.madeBy,
  });
};
