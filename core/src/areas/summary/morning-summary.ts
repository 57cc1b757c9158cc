import { longDate } from '../../language/formats';
import { coded } from '../../language/message';
import { t } from '../../language/translate';
import { query } from '../../records/query';
import { MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import { addDays, type CalendarDate } from '../../values/dates';
import { compareKeys } from '../../values/text';
import { dateIn } from '../../values/zones';
import { agendaOf, outlooksOf, type Viewpoint } from '../agenda/agenda';
import { jobTitle } from '../agenda/reminders';
import { isLoanOverdue } from '../assets/loans';
import { isTransferLate, routeLabel, transferTitle } from '../assets/transfers';
import { recordLabel } from '../describing/describe';
import { endingWarranties, isRetired } from '../equipment/lookups';
import type { User } from '../organisation/model';
import { orderLabel } from '../work-orders/order-facts';
import { toDoAmong } from '../work-orders/order-lists';

const MOST_NAMED = 5;
const CONTRACT_WARNING_DAYS = 30;

export const SUMMARY_HEADINGS = {
  overdue: coded('summary.overdue', 'Overdue'),
  due: coded('summary.due', 'Due'),
  arriving: coded('summary.arriving', 'Arriving'),
  expiring: coded('summary.expiring', 'Expiring'),
} as const;
export type SummaryHeading = keyof typeof SUMMARY_HEADINGS;

const TOPICS = {
  overdueJobs: [
    'overdue',
    (count) => t('{count, plural, one {# preventive job} other {# preventive jobs}}', { count }),
  ],
  overdueOrders: ['overdue', (count) => t('{count, plural, one {# work order} other {# work orders}}', { count })],
  lateTransfers: [
    'overdue',
    (count) => t('{count, plural, one {# late transfer} other {# late transfers}}', { count }),
  ],
  overdueLoans: ['overdue', (count) => t('{count, plural, one {# loan} other {# loans}}', { count })],
  jobsToday: [
    'due',
    (count) => t('{count, plural, one {# preventive job} other {# preventive jobs}} today', { count }),
  ],
  ordersToday: ['due', (count) => t('{count, plural, one {# work order} other {# work orders}} today', { count })],
  jobsThisWeek: [
    'due',
    (count) => t('{count, plural, one {# preventive job} other {# preventive jobs}} in the next 7 days', { count }),
  ],
  transfers: ['arriving', (count) => t('{count, plural, one {# transfer} other {# transfers}} in transit', { count })],
  warranties: [
    'expiring',
    (count) => t('{count, plural, one {# warranty} other {# warranties}} within 30 days', { count }),
  ],
  contracts: [
    'expiring',
    (count) => t('{count, plural, one {# contract} other {# contracts}} within 30 days', { count }),
  ],
} as const satisfies Record<string, readonly [SummaryHeading, (count: number) => string]>;
export type SummaryTopic = keyof typeof TOPICS;

export interface SummaryLine {
  topic: SummaryTopic;
  heading: SummaryHeading;
  count: number;
  /** "3 preventive jobs". */
  text: string;
  /** The first few, the most pressing first. */
  names: string[];
}

function lineOn<Item>(topic: SummaryTopic, items: readonly Item[], nameOf: (item: Item) => string): SummaryLine {
  const [heading, words] = TOPICS[topic];
  const count = items.length;
  return { topic, heading, count, text: words(count), names: items.slice(0, MOST_NAMED).map(nameOf) };
}

const ending = (name: string, date: CalendarDate | null): string =>
  t('{name}, on {date}', { name, date: longDate(date ?? '') });

/**
 * What a manager should know this morning, for Home and the mail alike. It is empty when there is nothing.
 * Of all orders it needs only the unfinished, and of all assets only the lent.
 */
export function morningSummary(db: Reader, viewpoint: Viewpoint): SummaryLine[] {
  const { today, timeZone } = viewpoint;
  const jobs = agendaOf(outlooksOf(db, viewpoint));
  const jobsIn = (group: string) => jobs.filter(({ outlook }) => outlook.group === group);
  // A running plan's order is told as its job.
  const ofJobs = new Set(jobs.map(({ outlook }) => outlook.orderId));
  const orders = toDoAmong(db.all('workOrder')).filter(({ id }) => !ofJobs.has(id));
  const ordersDue = (when: (day: CalendarDate) => boolean) =>
    orders.filter(({ dueAt }) => dueAt && when(dateIn(dueAt, timeZone)));
  const inTransit = db.find('transfer', 'status', 'in_transit');
  const transferLine = (topic: SummaryTopic, late: boolean) =>
    lineOn(
      topic,
      inTransit.filter((transfer) => isTransferLate(transfer, today, timeZone) === late),
      (transfer) => `${transferTitle(transfer)}: ${routeLabel(db, transfer)}`,
    );
  const loans = db.all('asset').filter((asset) => isLoanOverdue(asset, today));
  const warranties = endingWarranties(db, today).filter((machine) => !isRetired(db, machine));
  const lastWarned = addDays(today, CONTRACT_WARNING_DAYS);
  const contracts = db
    .all('contract')
    .filter(({ status, endDate }) => status === 'active' && endDate && endDate >= today && endDate <= lastWarned)
    .sort((a, b) => compareKeys(a.endDate ?? '', b.endDate ?? ''));
  return [
    lineOn('overdueJobs', jobsIn('overdue'), jobTitle),
    lineOn(
      'overdueOrders',
      ordersDue((day) => day < today),
      orderLabel,
    ),
    transferLine('lateTransfers', true),
    lineOn('overdueLoans', loans, ({ id }) => recordLabel(db, 'asset', id) ?? ''),
    lineOn('jobsToday', jobsIn('today'), jobTitle),
    lineOn(
      'ordersToday',
      ordersDue((day) => day === today),
      orderLabel,
    ),
    lineOn('jobsThisWeek', jobsIn('week'), jobTitle),
    transferLine('transfers', false),
    lineOn('warranties', warranties, ({ name, warrantyEnd }) => ending(name, warrantyEnd)),
    lineOn('contracts', contracts, ({ supplierName, endDate }) => ending(supplierName, endDate)),
  ].filter(({ count }) => count > 0);
}

export const summaryOnHome = query(morningSummary);

export const getsSummary = (user: User): boolean =>
  user.wantsSummary && user.active && !!user.joinedAt && !!user.email && MANAGERS.includes(user.role);
