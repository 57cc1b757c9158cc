import {
  dateIn,
  DAY_MS,
  getsSummary,
  groupBy,
  inLanguage,
  longDate,
  MANAGERS,
  morningSummary,
  SourceReader,
  startOfDay,
  SUMMARY_HEADINGS,
  t,
  type Entity,
  type Language,
  type Organisation,
  type Source,
  type SummaryLine,
  type User,
} from '@fmm/core';
import { ago } from '../clock';
import type { Job } from '../jobs/job';
import { openOrganisations, type OpenOrganisation } from '../jobs/open-organisations';
import { languageFor } from '../language/languages';
import { forgetLetters, passOver, post, stillToSend, type Letter } from '../organisation/post-office';
import { readRecords } from '../read-records';
import type { Services } from '../services';

const HOUR_MS = DAY_MS / 24;
/** A server that was down all morning sends none, since the next is not far off. */
const MORNING = { from: 7 * HOUR_MS, until: 12 * HOUR_MS };
/** Anyone can found an organisation, so none may use the operator's mail server without limit. */
const MOST_READERS = 200;
const KIND = 'summary';

function summaryText(lines: readonly SummaryLine[], appAddress: string): string {
  const listed = ({ text, names, count }: SummaryLine) => [
    text,
    ...names.map((name) => `  - ${name}`),
    ...(count > names.length ? [`  ${t('and {count, number} more', { count: count - names.length })}`] : []),
  ];
  return [
    ...[...groupBy(lines, ({ heading }) => heading)].map(([heading, under]) =>
      [`== ${t(SUMMARY_HEADINGS[heading])} ==`, ...under.flatMap(listed)].join('\n'),
    ),
    t('Open the app: {appAddress}', { appAddress }),
    t('You can turn this mail off in Settings, under Morning summary.'),
  ].join('\n\n');
}

/** Gives the summary in any language. Years of closed orders, and the assets that are not lent, stay unread. */
async function summariser(services: Services, { id: orgId, timeZone }: OpenOrganisation, today: string) {
  const { db, tables } = services;
  const rowsOf = (entity: Entity) => tables.select(db, entity).where('orgId', '=', orgId);
  const lists = new Map([
    ['workOrder', tables.toRecords('workOrder', await rowsOf('workOrder').where('closedAt', 'is', null).execute())],
    ['asset', tables.toRecords('asset', await rowsOf('asset').where('loan', 'is not', null).execute())],
  ]);
  const narrowed = (source: Source): Source => ({
    get: (entity, id) => source.get(entity, id),
    find: (entity, field, value) => source.find(entity, field, value),
    all: (entity) => lists.get(entity) ?? source.all(entity),
  });
  return (language: Language) =>
    readRecords(services, orgId, (source) =>
      inLanguage(language, () => morningSummary(new SourceReader(narrowed(source)), { today, timeZone })),
    );
}

async function sendSummariesOf(services: Services, open: OpenOrganisation, appAddress: string): Promise<void> {
  const { id: orgId, timeZone } = open;
  const today = dateIn(services.now(), timeZone);
  const sinceMidnight = Date.parse(services.now()) - Date.parse(startOfDay(today, timeZone));
  if (sinceMidnight < MORNING.from || sinceMidnight >= MORNING.until) return;

  const { organisation, readers } = await readRecords(services, orgId, (source) => {
    const db = new SourceReader(source);
    return {
      organisation: db.get('organisation', orgId) as Organisation,
      readers: MANAGERS.flatMap((role) => db.find('user', 'role', role)).filter(getsSummary),
    };
  });
  const keyOf = ({ id }: User) => `${KIND} ${today} ${id}`;
  const unsent = await stillToSend(services, orgId, readers.slice(0, MOST_READERS), keyOf);
  if (unsent.length === 0) return;

  const summaryIn = await summariser(services, open, today);
  for (const [language, alike] of groupBy(unsent, (user) => languageFor(user.language, organisation.language))) {
    const lines = await summaryIn(language);
    const letters = alike.map((user): Letter => ({
      orgId,
      key: keyOf(user),
      write: async () =>
        inLanguage(language, () => ({
          to: { name: '', address: user.email ?? '' },
          subject: t('{organisation}: summary for {date}', { organisation: organisation.name, date: longDate(today) }),
          text: summaryText(lines, appAddress),
          headers: { 'Auto-Submitted': 'auto-generated' },
        })),
    }));
    await (lines.length > 0 ? post(services, letters, async () => true) : passOver(services, letters));
  }
  await forgetLetters(services, orgId, KIND, ago(services, 7 * DAY_MS));
}

/** Mails each manager and administrator once in their organisation's morning, if there is anything to tell. */
export async function sendSummaries(services: Services): Promise<void> {
  const { mail } = services.settings;
  if (!mail) return;
  for (const organisation of await openOrganisations(services)) {
    await sendSummariesOf(services, organisation, mail.link).catch((error: unknown) =>
      services.log.error({ err: error, orgId: organisation.id }, "An organisation's summary could not be made"),
    );
  }
}

export const summaryJobs: Job[] = [{ name: 'morning summary', everyMs: 5 * 60_000, run: sendSummaries }];
