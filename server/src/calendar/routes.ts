import { coded, dateIn, FEED_SCOPES, field, SourceReader, type FeedStatus, type HolidayOffer } from '@fmm/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { hashOf, newSecret } from '../accounts/secrets';
import { tiedTo } from '../accounts/sessions';
import { memberOf, PUBLIC } from '../http/authentication';
import { notFound, unauthorised, validated } from '../http/errors';
import { readRecords, readUser } from '../read-records';
import type { Services } from '../services';
import { calendarAside } from './calendar-file';
import { holidayOffer } from './public-holidays';

export const feedRequest = field.shape({ scope: field.choice('Scope', FEED_SCOPES) });

export const holidayQuery = field.shape({
  region: field.text('Country or state', 16),
  language: field.text('Language', 8),
});

export function calendarRoutes(app: FastifyInstance, services: Services): void {
  const { db } = services;
  const ownerOf = (request: FastifyRequest) => {
    const { orgId, id: userId } = memberOf(request);
    return { orgId, userId };
  };

  app.get('/calendar/holidays', async (request): Promise<HolidayOffer> => {
    const { orgId } = memberOf(request);
    const { region, language = 'en' } = validated(holidayQuery, request.query);
    const organisation = await readRecords(services, orgId, (source) =>
      new SourceReader(source).get('organisation', orgId),
    );
    return holidayOffer(region, language, dateIn(services.now(), organisation?.timeZone ?? 'UTC'));
  });

  app.get('/calendar/feed', async (request): Promise<FeedStatus> => {
    const feed = await db
      .selectFrom('calendarFeed')
      .select(['scope', 'createdAt'])
      .where((where) => where.and(tiedTo(memberOf(request))))
      .executeTakeFirst();
    return { feed: feed ?? null };
  });

  app.post('/calendar/feed', async (request) => {
    const { scope = 'all' } = validated(feedRequest, request.body ?? {});
    const token = newSecret();
    const feed = { hash: hashOf(token), scope, createdAt: services.now(), ...tiedTo(memberOf(request)) };
    await db
      .insertInto('calendarFeed')
      .values(feed)
      .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet(feed))
      .execute();
    return { path: `/calendar/${token}/agenda.ics` };
  });

  app.post('/calendar/feed/revoke', async (request): Promise<FeedStatus> => {
    await db
      .deleteFrom('calendarFeed')
      .where((where) => where.and(ownerOf(request)))
      .execute();
    return { feed: null };
  });

  app.get<{ Params: { token: string } }>('/calendar/:token/agenda.ics', PUBLIC, async ({ params }, reply) => {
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
  });
}
