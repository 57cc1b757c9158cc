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
import type { FastifyRequest } from 'fastify';
import { object } from 'yup';
import { auditAccess } from '../accounts/audit';
import { googleOnly } from '../accounts/entering';
import { sessionsBody } from '../accounts/routes';
import { endChosen, sessionsOfMember, summariesOf } from '../accounts/session-list';
import { isLeftToGoogle, makeMemberCode, signInLink } from '../accounts/sign-in-links';
import { memberOf } from '../http/authentication';
import { HttpError, notFound } from '../http/errors';
import type { Api } from '../http/route-schema';
import { NOTHING, typed } from '../openapi/shapes';
import { readUser } from '../read-records';
import type { Services } from '../services';
import { eraseAccount } from './erase-account';
import { invitationMail } from './mail';

const userParams = object({ id: field.id('id').required() });

/** What administrators do about their people's ways in. */
export function accessRoutes(app: Api, services: Services): void {
  async function parties(request: FastifyRequest<{ Params: { id: string } }>): Promise<{ admin: User; user: User }> {
    const admin = memberOf(request);
    const user = await readUser(services, admin.orgId, request.params.id);
    if (!user || user.deletedAt) throw notFound(recordNotFound('user'));
    return { admin, user };
  }

  app.get(
    '/invitations/mail',
    { schema: { summary: "What became of each invitation's mail", access: ADMINS, reply: typed('InvitationMail') } },
    (request) => invitationMail(services, memberOf(request).orgId),
  );

  app.get(
    '/users/:id/access',
    {
      schema: {
        summary: 'How a member signs in, and where',
        access: ADMINS,
        params: userParams,
        reply: typed('MemberAccess'),
      },
    },
    async (request): Promise<MemberAccess> => {
      const { user } = await parties(request);
      return {
        usesGoogle: await isLeftToGoogle(services, user, 'admin'),
        sessions: user.active ? summariesOf(await sessionsOfMember(services, user), request.caller) : [],
      };
    },
  );

  app.post(
    '/users/:id/link',
    {
      schema: {
        summary: 'Make a one-time link to one membership',
        description:
          'It lasts 3 days, or until a newer one is made. The answer is 409 for someone who signs in with Google.',
        access: ADMINS,
        params: userParams,
        reply: typed('MadeLink'),
      },
    },
    async (request): Promise<MadeLink> => {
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
    },
  );

  app.post(
    '/users/:id/sessions/end',
    {
      schema: {
        summary: "End a member's sessions",
        access: ADMINS,
        params: userParams,
        body: sessionsBody,
        reply: NOTHING,
      },
    },
    async (request) => {
      const { admin, user } = await parties(request);
      const { ids } = request.body;
      const sessionsEnded = await endChosen(services, user.active ? await sessionsOfMember(services, user) : [], ids);
      if (sessionsEnded > 0) await auditAccess(services, admin, user, 'update', { sessionsEnded });
      return {};
    },
  );

  app.post(
    '/users/:id/erase',
    {
      schema: {
        summary: "Erase a person's name and address",
        description:
          'For someone who has asked for it, has left or has been deactivated. Their work stays, under "Deleted user". A refusal is 422, with the reason.',
        access: ADMINS,
        params: userParams,
        reply: NOTHING,
      },
    },
    async (request) => {
      const { admin, user } = await parties(request);
      await eraseAccount(services, admin, user);
      return {};
    },
  );
}
