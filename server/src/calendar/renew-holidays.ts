import {
  dateIn,
  groupBy,
  opsToAddHolidays,
  SourceReader,
  yearlyDates,
  yearsAhead,
  type CalendarDate,
  type Holiday,
} from '@fmm/core';
import { v7 } from 'uuid';
import type { Job } from '../jobs/job';
import { openOrganisations } from '../jobs/open-organisations';
import type { Services } from '../services';
import { anyTables } from '../storage/schema';
import { opsFor, systemActor } from '../sync/apply-ops';
import { writeTo } from '../sync/writer';
import { holidaysOf } from './public-holidays';

type Yearly = Pick<Holiday, 'orgId' | 'date' | 'name' | 'region' | 'deletedAt'> & { rule: string };

/** The days that follow a series' last. A deleted day counts as known, so it doesn't come back. */
async function daysAfter(series: readonly Yearly[], today: CalendarDate) {
  const { date: last, name, rule, region } = series.at(-1) as Yearly;
  const isStocked = yearsAhead(today).every((year) => last >= String(year));
  if (isStocked || series.every(({ deletedAt }) => deletedAt)) return [];
  const days = region
    ? ((await holidaysOf(region, today)).find((each) => each.rule === rule)?.days ?? [])
    : yearlyDates(rule, today).map((date) => ({ date, name }));
  return days.filter(({ date }) => date > last && date >= today).map((day) => ({ ...day, rule, region }));
}

async function renewFor(services: Services, orgId: string, yearly: readonly Yearly[], today: CalendarDate) {
  const series = groupBy(yearly, ({ region, rule }) => `${region} ${rule}`).values();
  const days = (await Promise.all([...series].map((each) => daysAfter(each, today)))).flat();
  if (days.length === 0) return;
  await writeTo(services, orgId, async (writer) => {
    const intents = await writer.read((source) => opsToAddHolidays(new SourceReader(source), days, v7));
    if (intents.length > 0) await writer.apply(systemActor(orgId), opsFor(intents, services.now()));
  });
}

/** Keeps each yearly holiday stored to the end of next year. */
export async function renewHolidays(services: Services): Promise<void> {
  const yearly = await anyTables(services.db)
    .selectFrom('holiday')
    .select(['orgId', 'date', 'name', 'rule', 'region', 'deletedAt'])
    .where('rule', 'is not', null)
    .orderBy('date')
    .execute();
  const byOrganisation = groupBy(yearly as Yearly[], ({ orgId }) => orgId);
  for (const { id: orgId, timeZone } of await openOrganisations(services)) {
    await renewFor(services, orgId, byOrganisation.get(orgId) ?? [], dateIn(services.now(), timeZone)).catch(
      (error: unknown) => services.log.error({ err: error, orgId }, "An organisation's holidays could not be renewed"),
    );
  }
}

export const calendarJobs: Job[] = [{ name: 'renew holidays', everyMs: 6 * 3_600_000, run: renewHolidays }];
