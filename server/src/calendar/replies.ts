import { flag, having, instant, listOf, named, orNull, text } from '../openapi/shapes';

export const HOLIDAY_OFFER = named(
  'HolidayOffer',
  having({
    countries: listOf(having({ code: text, name: text })),
    states: listOf(having({ code: text, name: text })),
    holidays: listOf(having({ rule: text, isPublic: flag, days: listOf(having({ date: text, name: text })) })),
  }),
);

export const FEED_STATUS = named('FeedStatus', having({ feed: orNull(having({ scope: text, createdAt: instant })) }));

export const FEED_ADDRESS = named('FeedAddress', having({ path: text }));
