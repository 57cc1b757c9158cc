import type { EntityTable } from '../../records/types';

export type CalendarRecords = Record<never, never>;

export const calendarEntities: EntityTable<CalendarRecords> = {};
