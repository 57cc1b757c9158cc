import { coded, dateIn, FEED_SCOPES, field, ROLES, SourceReader, type FeedStatus, type HolidayOffer } from '@fmm/core';
import type { FastifyRequest } from 'fastify';
import { object, string } from 'yup';
import { hashOf, newSecret } from '../accounts/secrets';
import { tiedTo } from '../accounts/sessions';
import { memberOf } from '../http/authentication';
import { notFound, unauthorised } from '../http/errors';
import type { Api } from '../http/route-schema';
import { having, named, text, typed } from '../openapi/shapes';
import { readRecords, readUser } from '../read-records';
import type { Services } from '../services';
import { calendarAside } from './calendar-file';
import { holidayOffer } from './public-holidays';

const feedRequest = field.shape({
  scope: field.choice('Scope', FEED_SCOPES).meta({
    description: '`all`, the default, is all the work that the caller sees. `mine` is theirs and the unassigned.',
  }),
});
const feedParams = object({ token: string().defined() });

const holidayQuery = field.shape({
  region: field.text('Country or state', 16).meta({ description: 'Such as `BR` or `BR-SP`.' }),
  language: field.text('Language', 8).meta({ description: 'That of the names. By default, English.' }),
});

async function allowNoBody(request: FastifyRequest): Promise<void> {
  request.body ??= {};
}

export function calendarRoutes(app: Api, services: Services): void {
  const { db } = services;
  const ownerOf = (request: FastifyRequest) => {
    const { orgId, id: userId } = memberOf(request);
    return { orgId, userId };
  };

  app.get(
    '/calendar/holidays',
    {
      schema: {
        summary: 'The countries whose holidays are known, and the states and holidays of one',
        access: ROLES,
        querystring: holidayQuery,
        reply: typed('HolidayOffer'),
      },
    },
    async (request): Promise<HolidayOffer> => {
      const { orgId } = memberOf(request);
      const { region, language = 'en' } = request.query;
      const organisation = await readRecords(services, orgId, (source) =>
        new SourceReader(source).get('organisation', orgId),
      );
      return holidayOffer(region, language, dateIn(services.now(), organisation?.timeZone ?? 'UTC'));
    },
  );

  app.get(
    '/calendar/feed',
    { schema: { summary: 'Whether the caller has a calendar feed', access: ROLES, reply: typed('FeedStatus') } },
    async (request): Promise<FeedStatus> => {
      const feed = await db
        .selectFrom('calendarFeed')
        .select(['scope', 'createdAt'])
        .where((where) => where.and(tiedTo(memberOf(request))))
        .executeTakeFirst();
      return { feed: feed ?? null };
    },
  );

  app.post(
    '/calendar/feed',
    {
      schema: {
        summary: "Make or replace the caller's calendar feed",
        description: 'Its `path` is given only this once, and any earlier one stops working.',
        access: ROLES,
        body: feedRequest,
        reply: named('FeedAddress', having({ path: text })),
      },
      preValidation: allowNoBody,
    },
    async (request) => {
      const { scope = 'all' } = request.body;
      const token = newSecret();
      const feed = { hash: hashOf(token), scope, createdAt: services.now(), ...tiedTo(memberOf(request)) };
      await db
        .insertInto('calendarFeed')
        .values(feed)
        .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet(feed))
        .execute();
      return { path: `/calendar/${token}/agenda.ics` };
    },
  );

  app.post(
    '/calendar/feed/revoke',
    { schema: { summary: "End the caller's calendar feed", access: ROLES, reply: typed('FeedStatus') } },
    async (request): Promise<FeedStatus> => {
      await db
        .deleteFrom('calendarFeed')
        .where((where) => where.and(ownerOf(request)))
        .execute();
      return { feed: null };
    },
  );

  app.get(
    '/calendar/:token/agenda.ics',
    {
      schema: {
        summary: 'A calendar feed',
        description:
          'The first 2,000 jobs of the next 26 weeks, as all-day events. It answers 404 for an address that is not in use, and 401 once its owner has lost access.',
        access: 'anyone',
        params: feedParams,
        reply: 'text/calendar',
      },
    },
    async ({ params }, reply) => {
      const feed = await db
        .selectFrom('calendarFeed')
        .selectAll()
        .where('hash', '=', hashOf(params.token))
        .executeTakeFirst();
      if (!feed) throw notFound(coded('calendar.unknown', 'This calendar address is not in use'));
      const user = await readUser(services, feed.orgId, feed.userId);
      if (!user?.active || user.leftAt || user.deletedAt || user.deactivations !== feed.deactivations)
        throw unauthorised(coded('calendar.noAccess', 'The owner of this calendar no longer has access'));
      const calendar = await calendarAside(services, { user, scope: feed.scope });
      return reply.type('text/calendar; charset=utf-8').send(calendar);
    },
  );
}
