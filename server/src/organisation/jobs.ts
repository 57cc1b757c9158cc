import type { Job } from '../jobs/job';

export const organisationJobs: Job[] = [];
