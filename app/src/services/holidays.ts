import type { HolidayOffer } from '@fmm/core';
import { api } from './api';

export const holidayOffer = (region: string | null, language: string): Promise<HolidayOffer> =>
  api({ url: '/calendar/holidays', params: { region: region ?? undefined, language } });
