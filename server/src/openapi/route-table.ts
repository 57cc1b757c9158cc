import { field, newOrganisationSchema, type QuestionName } from '@fmm/core';
import { object } from 'yup';
import { googleBody, invitationBody, linkBody, mailLinkBody, revokeBody, sessionsBody } from '../accounts/routes';
import { downloadParams, uploadFields } from '../attachments/routes';
import { feedRequest, holidayQuery } from '../calendar/routes';
import { HISTORY_ROUTES } from '../history/routes';
import { userParams } from '../organisation/access-routes';
import { auditQuery } from '../organisation/audit-log';
import { optionsSchema } from '../spreadsheets/upload';
import { batchSchema } from '../sync/incoming-ops';
import { pageQuery } from '../sync/routes';
import { jsonSchemaOf, ref, type JsonSchema } from './json-schema';
import type { REPLIES } from './replies';

export interface DescribedRoute {
  summary: string;
  /** It needs no session. */
  open?: true;
  path?: JsonSchema;
  query?: JsonSchema;
  json?: JsonSchema;
  /** The parts of a multipart form, apart from its `file`. */
  form?: JsonSchema;
  /** A reply's name, or the media type of one that is not JSON. */
  gives: keyof typeof REPLIES | `${string}/${string}`;
}

/** Requests are described by the very schemas that check them. A test fails if a route is missing here. */
export function describeRoutes(): Record<string, DescribedRoute> {
  const sheet = { type: 'object', properties: { options: jsonSchemaOf(optionsSchema) } };
  const batch = jsonSchemaOf(batchSchema);
  const ops = { ...batch.properties?.ops, items: ref('Op') };
  const [user, sessions] = [jsonSchemaOf(userParams), jsonSchemaOf(sessionsBody)];
  const history = (name: QuestionName) => jsonSchemaOf(HISTORY_ROUTES[name].query);
  return {
    'GET /health': { summary: 'Whether the server and its database are ready', open: true, gives: 'Health' },
    'GET /openapi.json': { summary: 'This description', open: true, gives: 'Nothing' },
    'GET /auth/options': { summary: 'What the app needs to know before sign-in', open: true, gives: 'ServerInfo' },
    'POST /auth/google': {
      summary: 'Sign in with a Google ID token',
      open: true,
      json: jsonSchemaOf(googleBody),
      gives: 'Session',
    },
    'POST /auth/link': {
      summary: "Sign in with a link's code",
      open: true,
      json: jsonSchemaOf(linkBody),
      gives: 'Session',
    },
    'POST /auth/mail-link': {
      summary: 'Ask for a sign-in link by mail',
      open: true,
      json: jsonSchemaOf(mailLinkBody),
      gives: 'Nothing',
    },
    'POST /auth/revoke': {
      summary: "End a session, given its token's SHA-256",
      open: true,
      json: jsonSchemaOf(revokeBody),
      gives: 'Nothing',
    },
    'GET /auth/return': { summary: "Pass Google's answer on to the phone app", open: true, gives: 'text/html' },
    'GET /auth/me': { summary: 'The caller, their organisation and their invitations', gives: 'Membership' },
    'POST /auth/join': {
      summary: 'Accept an invitation, or reopen an organisation',
      json: jsonSchemaOf(invitationBody),
      gives: 'Membership',
    },
    'POST /auth/logout': { summary: 'End this session', gives: 'Nothing' },
    'GET /auth/sessions': { summary: 'Where the caller is signed in', gives: 'Sessions' },
    'POST /auth/sessions/end': { summary: "End some of the caller's sessions", json: sessions, gives: 'Nothing' },
    'POST /auth/erase': { summary: 'Delete the account of a caller who belongs nowhere', gives: 'Nothing' },
    'POST /organisations': {
      summary: 'Create an organisation',
      json: jsonSchemaOf(newOrganisationSchema),
      gives: 'Membership',
    },
    'GET /sync': { summary: 'The next page of records and changes', query: jsonSchemaOf(pageQuery), gives: 'Page' },
    'POST /sync/ops': {
      summary: 'Make changes, in order',
      json: { ...batch, properties: { ...batch.properties, ops } },
      gives: 'Results',
    },
    'GET /events': {
      summary: 'A "change" event after each commit that the caller may see',
      gives: 'text/event-stream',
    },
    'POST /attachments': { summary: 'Upload a file', form: jsonSchemaOf(uploadFields), gives: 'Upload' },
    'GET /attachments/{id}': { summary: 'Download a file', path: jsonSchemaOf(downloadParams), gives: '*/*' },
    'POST /budgets/extract': { summary: "Read a budget's lines from a spreadsheet", form: sheet, gives: 'Extraction' },
    'POST /imports/assets': { summary: 'Preview or import an asset register', form: sheet, gives: 'Import' },
    'POST /imports/equipment': { summary: 'Preview or import an equipment list', form: sheet, gives: 'Import' },
    'GET /audit': { summary: 'The audit log, newest first', query: jsonSchemaOf(auditQuery), gives: 'AuditPage' },
    'POST /imports/people': { summary: 'Preview or invite a list of people', form: sheet, gives: 'PeopleImport' },
    'GET /invitations/mail': { summary: "What became of each invitation's mail", gives: 'InvitationMail' },
    'GET /users/{id}/access': { summary: 'How a member signs in, and where', path: user, gives: 'Sessions' },
    'POST /users/{id}/link': { summary: 'Make a one-time link to one membership', path: user, gives: 'SignInLink' },
    'POST /users/{id}/sessions/end': {
      summary: "End a member's sessions",
      path: user,
      json: sessions,
      gives: 'Nothing',
    },
    'POST /users/{id}/erase': { summary: "Erase a person's name and address", path: user, gives: 'Nothing' },
    'GET /history/record': {
      summary: "One record's whole history, or its details",
      query: history('record'),
      gives: 'Past',
    },
    'GET /history/records': {
      summary: 'Records that devices may have dropped, by id',
      query: history('records'),
      gives: 'Past',
    },
    'GET /history/orders': {
      summary: 'The latest orders closed before a day that match',
      query: history('orders'),
      gives: 'Past',
    },
    'GET /history/locations': {
      summary: 'The latest odometer readings with a place before a day',
      query: history('locations'),
      gives: 'Past',
    },
    'GET /history/counts': { summary: "Each count's result", query: history('counts'), gives: 'CountResults' },
    'GET /history/campaign': {
      summary: "A campaign's combined result",
      query: history('campaign'),
      gives: 'CampaignResult',
    },
    'GET /history/report': { summary: 'A report over any period', query: history('report'), gives: 'Report' },
    'GET /history/compliance': {
      summary: 'Compliance over any period',
      query: history('compliance'),
      gives: 'Compliance',
    },
    'GET /history/proof': {
      summary: "A building's proof of maintenance over any period",
      query: history('proof'),
      gives: 'Proof',
    },
    'GET /calendar/holidays': {
      summary: 'The countries whose holidays are known and, for a region such as BR or BR-SP, its states and holidays',
      query: jsonSchemaOf(holidayQuery),
      gives: 'HolidayOffer',
    },
    'GET /calendar/feed': { summary: 'Whether the caller has a calendar feed', gives: 'FeedStatus' },
    'POST /calendar/feed': {
      summary: "Make or replace the caller's calendar feed",
      json: jsonSchemaOf(feedRequest),
      gives: 'FeedAddress',
    },
    'POST /calendar/feed/revoke': { summary: "End the caller's calendar feed", gives: 'FeedStatus' },
    'GET /calendar/{token}/agenda.ics': {
      summary: 'A calendar feed',
      open: true,
      path: jsonSchemaOf(object({ token: field.text('token').required() })),
      gives: 'text/calendar',
    },
    'GET /server/health': { summary: 'How backups and disk space stand', gives: 'ServerHealth' },
    'POST /server/key-copy': { summary: 'Confirm that a copy of the key is kept', gives: 'ServerHealth' },
  };
}
