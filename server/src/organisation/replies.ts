import { ROLES } from '@fmm/core';
import { anyObject, flag, having, instant, listOf, mapOf, named, orNull, text, whole } from '../openapi/shapes';
import { rowProblems } from '../spreadsheets/replies';

export const AUDIT_PAGE = named(
  'AuditPage',
  having({
    entries: listOf(
      having(
        { id: whole, userId: text, entity: text, entityId: text, action: text, diff: anyObject, at: instant },
        { partOf: text },
      ),
    ),
    cursor: orNull(text),
  }),
);

export const PEOPLE_IMPORT = named(
  'PeopleImport',
  having({
    people: listOf(
      having({ row: whole, email: text, displayName: orNull(text), role: { enum: [...ROLES] }, unitIds: listOf(text) }),
    ),
    known: listOf(having({ row: whole, email: text })),
    problems: rowProblems,
    committed: flag,
  }),
);

export const INVITATION_MAIL = named(
  'InvitationMail',
  having({
    mail: mapOf({ enum: ['waiting', 'sent', 'failed', 'refused'] }),
  }),
);

export const SIGN_IN_LINK = named('SignInLink', having({ code: text, link: text, expiresAt: instant }));
