import { REQUEST_STATUS_NAMES, t, type RequestStatus } from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook } from '../../types/look';

const TONES: Record<RequestStatus, Tone> = { waiting: 'amber', approved: 'green', declined: 'red', withdrawn: 'grey' };

export const requestBadge = (status: RequestStatus): BadgeLook => ({
  label: t(REQUEST_STATUS_NAMES[status]),
  tone: TONES[status],
});
