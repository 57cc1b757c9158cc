import { ROLES } from '@fmm/core';
import { RECORD } from '../openapi/records';
import { flag, having, instant, listOf, named, orNull, text } from '../openapi/shapes';

const invitations = listOf(having({ id: text, orgId: text, organisationName: text, role: { enum: [...ROLES] } }));
const membership = {
  user: having({ id: text, orgId: orNull(text), displayName: text, role: { enum: [...ROLES, null] } }),
  organisation: orNull(RECORD),
  invitations,
  closed: invitations,
  needsLink: flag,
  deactivatedIn: orNull(text),
  mayCreate: flag,
};

export const SERVER_INFO = named('ServerInfo', having({ googleClientId: orNull(text) }));

export const MEMBERSHIP = named('Membership', having(membership, { unit: RECORD }));

export const SESSION = named('Session', having({ token: text, ...membership }));

export const SESSIONS = named(
  'Sessions',
  having(
    {
      sessions: listOf(
        having({
          id: text,
          way: orNull(text),
          device: orNull(text),
          startedAt: orNull(instant),
          lastUsedAt: instant,
          current: flag,
        }),
      ),
    },
    { usesGoogle: flag },
  ),
);
