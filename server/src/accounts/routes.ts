import {
  coded,
  emailField,
  emailKey,
  field,
  inLanguage,
  newOrganisationSchema,
  type Membership,
  type User,
} from '@fmm/core';
import type { FastifyRequest } from 'fastify';
import { object } from 'yup';
import { badRequest, HttpError, unauthorised } from '../http/errors';
import type { Api } from '../http/route-schema';
import { NOTHING } from '../openapi/shapes';
import { eraseOwnAccount } from '../organisation/erase-account';
import { mailSignInLinks } from '../organisation/link-mail';
import { languageOf } from '../language/languages';
import type { Services } from '../services';
import type { AccountRow } from '../storage/schema';
import { accountFor, readAccount } from './accounts';
import { auditSignIn } from './audit';
import { alreadyAMember, enter, noLongerOpen } from './entering';
import { foundOrganisation, membershipAlone, membershipOf } from './membership';
import { PHONE_RETURN_POLICY, phoneReturnPage } from './phone-return-page';
import { lastMembership, prospectsOf } from './prospects';
import { FOUNDING, MEMBERSHIP, SESSION, SESSIONS } from './replies';
import { endChosen, ownSessions, summariesOf } from './session-list';
import { deleteSession } from './sessions';
import { signIn } from './sign-in';
import { memberShownBy, signInWithCode } from './sign-in-links';

const googleBody = object({
  idToken: field.text('idToken', 8000).required(),
  nonceSecret: field
    .text('nonceSecret', 200)
    .meta({ description: 'If the ID token has a nonce: the text whose SHA-256 it is, in hexadecimal.' }),
});
const linkBody = object({ code: field.text('code', 200).required() });
const mailLinkBody = object({ email: emailField.required() });
const invitationBody = object({ orgId: field.id('orgId'), code: field.text('code', 200) });
const revokeBody = object({
  tokenHash: field.text('tokenHash', 64).required().meta({ description: 'In hexadecimal.' }),
});
export const sessionsBody = object({ ids: field.list('ids', field.text('id', 32).required(), 1000).required() });

export function accountRoutes(app: Api, services: Services): void {
  /** Every route that reaches past one membership gets its account here, and a link's session has none. */
  async function accountOf({ caller }: FastifyRequest): Promise<AccountRow> {
    const account = caller.accountId && (await readAccount(services.db, caller.accountId));
    if (!account) throw unauthorised();
    return account;
  }

  /** The account of a caller who belongs nowhere, unless to the organisation that they ask for. */
  async function freeAccountOf(request: FastifyRequest, askedFor?: string): Promise<AccountRow> {
    if (request.caller.user) throw alreadyAMember();
    const account = await accountOf(request);
    const last = await lastMembership(services, account);
    if (last?.active && last.orgId !== askedFor) throw alreadyAMember();
    return account;
  }

  async function welcome(request: FastifyRequest, user: User): Promise<Membership> {
    await auditSignIn(services, user);
    return membershipOf(services, await accountOf(request), user);
  }

  app.post(
    '/auth/google',
    { schema: { summary: 'Sign in with a Google ID token', access: 'anyone', body: googleBody, reply: SESSION } },
    async ({ body, headers }) => {
      const { idToken, nonceSecret } = body;
      const account = await accountFor(services, await services.identify(idToken, nonceSecret));
      return signIn(services, account, { way: 'google', userAgent: headers['user-agent'] });
    },
  );

  app.post(
    '/auth/link',
    { schema: { summary: "Sign in with a link's code", access: 'anyone', body: linkBody, reply: SESSION } },
    async ({ body, headers }) => signInWithCode(services, body.code, headers['user-agent']),
  );

  app.post(
    '/auth/mail-link',
    {
      schema: {
        summary: 'Ask for a sign-in link by mail',
        description: 'The answer is the same for any address. It is 409 `no_mail` if the server sends no mail.',
        access: 'anyone',
        body: mailLinkBody,
        reply: NOTHING,
      },
    },
    async ({ body, log }) => {
      if (!services.settings.mail)
        throw new HttpError(
          409,
          'no_mail',
          coded('account.noMail', 'This server sends no mail. Ask an administrator for a link.'),
        );
      // Not awaited, so that neither the answer nor its delay tells who has an account.
      mailSignInLinks(services, emailKey(body.email)).catch((err: unknown) =>
        log.error({ err }, 'A link was not mailed'),
      );
      return {};
    },
  );

  app.get(
    '/auth/return',
    { schema: { summary: "Pass Google's answer on to the phone app", access: 'anyone', reply: 'text/html' } },
    (request, reply) =>
      reply
        .type('text/html')
        .header('content-security-policy', PHONE_RETURN_POLICY)
        .send(inLanguage(languageOf(request), phoneReturnPage)),
  );

  app.get(
    '/auth/me',
    {
      schema: { summary: 'The caller, their organisation and their invitations', access: 'session', reply: MEMBERSHIP },
    },
    async (request) => {
      const { accountId, user } = request.caller;
      return user && !accountId
        ? membershipAlone(services, user)
        : membershipOf(services, await accountOf(request), user);
    },
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this session', access: 'session', reply: NOTHING } },
    async ({ caller }) => {
      await deleteSession(services, caller.sessionHash);
      return {};
    },
  );

  // A device that signed out offline has forgotten its token, and keeps only this much.
  app.post(
    '/auth/revoke',
    {
      schema: {
        summary: "End a session, given its token's SHA-256",
        access: 'anyone',
        body: revokeBody,
        reply: NOTHING,
      },
    },
    async ({ body }) => {
      await deleteSession(services, body.tokenHash);
      return {};
    },
  );

  app.get(
    '/auth/sessions',
    { schema: { summary: 'Where the caller is signed in', access: 'session', reply: SESSIONS } },
    async ({ caller }) => ({
      sessions: summariesOf(await ownSessions(services, caller), caller),
    }),
  );

  app.post(
    '/auth/sessions/end',
    { schema: { summary: "End some of the caller's sessions", access: 'session', body: sessionsBody, reply: NOTHING } },
    async ({ caller, body }) => {
      await endChosen(services, await ownSessions(services, caller), body.ids);
      return {};
    },
  );

  app.post(
    '/auth/join',
    {
      schema: {
        summary: 'Accept an invitation, or reopen an organisation',
        description:
          "Give the `orgId` of an invitation or of an organisation that the caller closed, or the `code` of an invitation's link. A member must leave their organisation first, or gets 409 `already_member`.",
        access: 'session',
        body: invitationBody,
        reply: MEMBERSHIP,
      },
    },
    async (request) => {
      const { orgId, code } = request.body;
      if (!orgId && !code)
        throw badRequest(coded('account.nothingToJoin', "Give the orgId of an invitation, or its link's code"));
      const account = await freeAccountOf(request, code ? undefined : orgId);
      const { open, closed } = await prospectsOf(services, account);
      const chosen = code
        ? await memberShownBy(services, code, account)
        : [...open, ...closed].find((user) => user.orgId === orgId);
      if (!chosen) throw noLongerOpen();
      return welcome(request, await enter(services, account, chosen, request.caller.sessionHash));
    },
  );

  app.post(
    '/auth/erase',
    { schema: { summary: 'Delete the account of a caller who belongs nowhere', access: 'session', reply: NOTHING } },
    async (request) => {
      await eraseOwnAccount(services, (await freeAccountOf(request)).id);
      return {};
    },
  );

  app.post(
    '/organisations',
    {
      schema: {
        summary: 'Create an organisation',
        description:
          'The caller becomes its administrator, and their token goes on working. A member of another gets 409 `already_member`.',
        access: 'session',
        body: newOrganisationSchema,
        reply: FOUNDING,
      },
    },
    async (request) => {
      const account = await freeAccountOf(request);
      const { user, unit } = await foundOrganisation(services, account, request.body, request.caller.sessionHash);
      return { ...(await welcome(request, user)), unit };
    },
  );
}
