import {
  addDays,
  coded,
  compareText,
  DAY_MS,
  groupBy,
  yearsAhead,
  type CalendarDate,
  type HolidayOffer,
  type OfferedHoliday,
  type Region,
} from '@fmm/core';
import { notFound } from '../http/errors';

const DAYS_OFF = ['public', 'bank', 'optional'];
// A change of the clocks shortens a whole day.
const LEEWAY_MS = 2 * 3_600_000;

/** Its data is large, so it is read only when someone needs it. */
const library = async () => (await import('date-holidays')).default;

const regionsOf = (names: Record<string, string> = {}, prefix = ''): Region[] =>
  Object.entries(names)
    .map(([code, name]) => ({ code: prefix + code, name }))
    .sort((a, b) => compareText(a.name, b.name));

/** The whole days off of a region such as `BR` or `BR-SP`, from today to the end of next year, in its own language. */
export async function holidaysOf(region: string, today: CalendarDate): Promise<OfferedHoliday[]> {
  const Holidays = await library();
  const [country = '', state] = region.split('-');
  const calendar = new Holidays({ country, state });
  const all = yearsAhead(today).flatMap((year) => calendar.getHolidays(year));
  const daysOff = all.filter(({ type }) => DAYS_OFF.includes(type));
  return [...groupBy(daysOff, ({ rule }) => rule)].flatMap(([rule, times]) => {
    const days = times
      .flatMap(({ date, start, end, name }) => {
        const length = Math.floor((end.getTime() - start.getTime() + LEEWAY_MS) / DAY_MS);
        return Array.from({ length }, (_, at) => ({ date: addDays(date.slice(0, 10), at), name: name.slice(0, 120) }));
      })
      .filter(({ date }) => date >= today);
    return days.length > 0 ? { rule, isPublic: times.some(({ type }) => type === 'public'), days } : [];
  });
}

export async function holidayOffer(
  region: string | undefined,
  language: string,
  today: CalendarDate,
): Promise<HolidayOffer> {
  const world = new (await library())();
  const countries = regionsOf(world.getCountries(language));
  if (!region) return { countries, states: [], holidays: [] };
  const country = countries.find(({ code }) => code === region.split('-')[0])?.code;
  const states = country ? regionsOf(world.getStates(country, language), `${country}-`) : [];
  if (region !== country && !states.some(({ code }) => code === region))
    throw notFound(coded('holiday.unknownRegion', 'No holidays are known for this country or state'));
  const holidays = await holidaysOf(region, today);
  return {
    countries,
    states,
    holidays: holidays.sort((a, b) => compareText(a.days[0]?.date ?? '', b.days[0]?.date ?? '')),
  };
}
