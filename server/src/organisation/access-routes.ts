import {
  ADMINS,
  coded,
  field,
  mayComeIn,
  recordNotFound,
  type MadeLink,
  type MemberAccess,
  type User,
} from '@fmm/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object } from 'yup';
import { auditAccess } from '../accounts/audit';
import { googleOnly } from '../accounts/entering';
import { sessionsBody } from '../accounts/routes';
import { endChosen, sessionsOfMember, summariesOf } from '../accounts/session-list';
import { isLeftToGoogle, makeMemberCode, signInLink } from '../accounts/sign-in-links';
import { memberOf } from '../http/authentication';
import { HttpError, notFound, validated } from '../http/errors';
import { readUser } from '../read-records';
import type { Services } from '../services';
import { eraseAccount } from './erase-account';
import { invitationMail } from './mail';

export const userParams = object({ id: field.id('id').required() });

/** What administrators do about their people's ways in. */
export function accessRoutes(app: FastifyInstance, services: Services): void {
  async function parties(request: FastifyRequest): Promise<{ admin: User; user: User }> {
    const admin = memberOf(request, ADMINS);
    const user = await readUser(services, admin.orgId, validated(userParams, request.params).id);
    if (!user || user.deletedAt) throw notFound(recordNotFound('user'));
    return { admin, user };
  }

  app.get('/invitations/mail', (request) => invitationMail(services, memberOf(request, ADMINS).orgId));

  app.get('/users/:id/access', async (request): Promise<MemberAccess> => {
    const { user } = await parties(request);
    return {
      usesGoogle: await isLeftToGoogle(services, user, 'admin'),
      sessions: user.active ? summariesOf(await sessionsOfMember(services, user), request.caller) : [],
    };
  });

  app.post('/users/:id/link', async (request): Promise<MadeLink> => {
    const { admin, user } = await parties(request);
    if (!mayComeIn(user, services.now()))
      throw new HttpError(
        422,
        'refused',
        coded('signInLink.notForThem', 'Only an active member or an open invitation can have a sign-in link'),
      );
    if (await isLeftToGoogle(services, user, 'admin')) throw googleOnly(409);
    const { code, expiresAt } = await makeMemberCode(services, user, 'admin', admin);
    await auditAccess(services, admin, user, 'update', { signInLinkValidUntil: expiresAt });
    const origin = services.settings.publicUrl ?? `${request.protocol}://${request.host}`;
    return { code, link: signInLink(origin, code), expiresAt };
  });

  app.post('/users/:id/sessions/end', async (request) => {
    const { admin, user } = await parties(request);
    const { ids } = validated(sessionsBody, request.body);
    const sessionsEnded = await endChosen(services, user.active ? await sessionsOfMember(services, user) : [], ids);
    if (sessionsEnded > 0) await auditAccess(services, admin, user, 'update', { sessionsEnded });
    return {};
  });

  app.post('/users/:id/erase', async (request) => {
    const { admin, user } = await parties(request);
    await eraseAccount(services, admin, user);
    return {};
  });
}
