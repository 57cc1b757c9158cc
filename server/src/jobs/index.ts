import { calendarJobs } from '../calendar/renew-holidays';
import { fleetJobs } from '../fleet/jobs';
import { operationJobs } from '../operations/jobs';
import { organisationJobs } from '../organisation/jobs';
import { preventiveJobs } from '../preventive/jobs';
import { summaryJobs } from '../summary/summary-mail';
import type { Job } from './job';

/** What the server does by itself. Each job also runs at start, which makes up for downtime. */
export const jobs: Job[] = [
  ...calendarJobs,
  ...preventiveJobs,
  ...fleetJobs,
  ...organisationJobs,
  ...summaryJobs,
  ...operationJobs,
];
