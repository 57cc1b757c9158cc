import { addMonths, type CalendarDate, type Instant } from '../values/dates';
import { horizonOf, WHOLE_PAST, type Horizon } from './horizon';
import type { Entity, Source } from './types';
import { DeviceWindow } from './window';
import { isHistory, windowRuleOf } from './window-rules';

/** What a device's copy holds of the past. It goes by the records as the server sent them, not by unsent changes. */
export class Holdings {
  readonly horizon: Horizon;
  readonly window: DeviceWindow;

  /** `month` names the window, and is left out for a copy that has everything. */
  constructor(
    private readonly copy: Source,
    month?: CalendarDate,
    readonly awaitsPast = false,
  ) {
    const [organisation] = month ? copy.all('organisation') : [];
    this.window = new DeviceWindow(copy, month && organisation ? horizonOf(month, organisation.createdAt) : WHOLE_PAST);
    const ahead = month && addMonths(month, 12);
    this.horizon = { ...this.window.horizon, ...(awaitsPast && ahead && { results: ahead, details: ahead }) };
  }

  /** Undefined for a record that is not in the copy. */
  hasDetails(entity: Entity, id: string): boolean | undefined {
    const record = this.copy.get(entity, id);
    if (!record) return undefined;
    return this.awaitsPast ? this.window.isOpen(entity, record) : this.window.hasDetails(entity, record);
  }

  /** Whether it may lack some of the entity's records: any at all, or any that are dated at this time or later. */
  mayLack(entity: Entity, since: Instant | CalendarDate = ''): boolean {
    const { dated, follows } = windowRuleOf(entity);
    if (this.awaitsPast && (follows || isHistory(entity))) return true;
    const reach = dated?.reach ?? (follows && (follows === 'details' ? 'details' : 'results'));
    return !!reach && !this.window.reaches(reach, since);
  }
}
