import type { Job } from '../jobs/job';
import { sendWaitingMail } from './mail';

export const organisationJobs: Job[] = [{ name: 'mail', everyMs: 60_000, run: sendWaitingMail }];
