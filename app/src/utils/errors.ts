import { t } from '@fmm/core';

export const messageOf = (error: unknown): string =>
  error instanceof Error && error.message ? error.message : t('Something went wrong. Please try again.');
