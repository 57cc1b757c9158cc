import { having, listOf, meaning, named, text, typed } from '../openapi/shapes';

export const MEMBERSHIP = typed('Membership');

export const FOUNDING = named('Founding', { allOf: [MEMBERSHIP, having({ unit: typed('Unit') })] });

export const SESSION = named('Session', {
  allOf: [
    MEMBERSHIP,
    having({ token: meaning(text, 'The bearer token. It lasts until it has gone unused for 90 days.') }),
  ],
});

export const SESSIONS = named('Sessions', having({ sessions: listOf(typed('SessionSummary')) }));
