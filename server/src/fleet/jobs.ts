import type { Job } from '../jobs/job';

export const fleetJobs: Job[] = [];
