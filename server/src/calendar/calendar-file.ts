import type { FeedScope, User } from '@fmm/core';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import { longRead } from '../workload/long-read';
import { calendarOf, calendarText } from './feed';

interface CalendarRequest {
  user: User;
  scope: FeedScope;
}

export async function calendarFile(services: Services, { user, scope }: CalendarRequest): Promise<string> {
  const now = services.now();
  return calendarText(await readRecords(services, user.orgId, (source) => calendarOf(source, user, scope, now)));
}

/** A calendar forecasts every plan of the organisation, so the side process makes it. */
export function calendarAside(services: Services, request: CalendarRequest): Promise<string> {
  const { reading } = services.workload;
  const { orgId } = request.user;
  return longRead(services, orgId, () =>
    reading.rota.take(orgId, () => reading.run(services, 'calendarFile', request)),
  );
}
