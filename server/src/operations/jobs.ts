import type { Job } from '../jobs/job';

export const operationJobs: Job[] = [];
