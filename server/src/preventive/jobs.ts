import type { Job } from '../jobs/job';

export const preventiveJobs: Job[] = [];
