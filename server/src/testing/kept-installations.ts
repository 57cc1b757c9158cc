import { fileURLToPath } from 'node:url';

/** One folder for each release, holding a small installation as that release wrote it. */
export const KEPT_INSTALLATIONS = fileURLToPath(new URL('../../kept-installations', import.meta.url));

/** They hold only sample data, so their key is no secret. */
export const SAMPLE_KEY = '01'.repeat(32);
