import { field, newOrganisationSchema } from '@fmm/core';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { PUBLIC } from '../http/authentication';
import { notFound, validated } from '../http/errors';
import type { Services } from '../services';
import { acceptInvitation, alreadyAMember, foundOrganisation, invitationsFor, membershipOf } from './membership';
import { PHONE_RETURN_PAGE, PHONE_RETURN_POLICY } from './phone-return-page';
import { endSession } from './sessions';
import { accountFor, auditSignIn, signIn } from './sign-in';
import { redeemSignInCode } from './sign-in-links';

export const googleBody = object({
  idToken: field.text('idToken', 8000).required(),
  nonceSecret: field.text('nonceSecret', 200),
});
export const linkBody = object({ code: field.text('code', 200).required() });
export const invitationBody = object({ orgId: field.id('orgId').required() });

export function accountRoutes(app: FastifyInstance, services: Services): void {
  app.post('/auth/google', PUBLIC, async (request) => {
    const { idToken, nonceSecret } = validated(googleBody, request.body);
    return signIn(services, await accountFor(services, await services.identify(idToken, nonceSecret)));
  });

  app.post('/auth/link', PUBLIC, async (request) =>
    signIn(services, await redeemSignInCode(services, validated(linkBody, request.body).code)),
  );

  app.get('/auth/return', PUBLIC, (_request, reply) =>
    reply.type('text/html').header('content-security-policy', PHONE_RETURN_POLICY).send(PHONE_RETURN_PAGE),
  );

  app.get('/auth/me', ({ caller }) => membershipOf(services, caller));

  app.post('/auth/logout', async ({ caller }) => {
    await endSession(services, caller.sessionHash);
    return {};
  });

  app.post('/auth/join', async ({ caller, body }) => {
    const { orgId } = validated(invitationBody, body);
    if (caller.user) throw alreadyAMember();
    const invitation = (await invitationsFor(services, caller.account)).find((each) => each.orgId === orgId);
    if (!invitation) throw notFound('This invitation is no longer open');
    const person = await acceptInvitation(services, caller.account, invitation);
    await auditSignIn(services, person.user);
    return membershipOf(services, person);
  });

  app.post('/organisations', async ({ caller, body }) => {
    const details = validated(newOrganisationSchema, body);
    if (caller.user) throw alreadyAMember();
    const { person, unit } = await foundOrganisation(services, caller.account, details);
    await auditSignIn(services, person.user);
    return { ...(await membershipOf(services, person)), unit };
  });
}
