import type { Horizon } from './horizon';
import type { Entity, Source } from './types';
import { DeviceWindow } from './window';
import { windowRuleOf } from './window-rules';

/** What a device's copy holds of the past. It goes by the records as the server sent them, not by unsent changes. */
export class Holdings {
  private readonly window: DeviceWindow;

  constructor(
    private readonly copy: Source,
    readonly horizon: Horizon,
    readonly awaitsPast = false,
  ) {
    this.window = new DeviceWindow(copy, horizon);
  }

  /** Undefined for a record that is not in the copy. */
  hasDetails(entity: Entity, id: string): boolean | undefined {
    const record = this.copy.get(entity, id);
    if (!record) return undefined;
    const { open } = windowRuleOf(entity);
    return this.awaitsPast ? !open || record[open.field] === open.value : this.window.hasDetails(entity, record);
  }

  /** Whether it holds all of the entity's records that are dated at this time or later. */
  reaches(entity: Entity, time: string): boolean {
    const { dated } = windowRuleOf(entity);
    return !dated || this.window.reaches(dated.reach, time);
  }
}
