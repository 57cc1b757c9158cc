import { outlooksOf, type Outlook, type Viewpoint } from '../areas/agenda/agenda';
import type { PreventivePlan } from '../areas/preventive/model';
import { openOrderOf } from '../areas/preventive/occurrences';
import type { WorkOrder } from '../areas/work-orders/model';
import type { Actor } from '../records/types';
import type { CalendarDate } from '../values/dates';
import { dateIn } from '../values/zones';
import { TestWorld } from './test-world';

/** A world whose plans are worked through day by day. */
export class PlanWorld extends TestWorld {
  constructor(
    start: CalendarDate,
    private readonly timeZone = 'UTC',
  ) {
    super({ timeZone, now: `${start}T06:00:00.000Z` });
  }

  get viewpoint(): Viewpoint {
    return { today: dateIn(this.now, this.timeZone), timeZone: this.timeZone };
  }

  get outlooks(): Outlook[] {
    return outlooksOf(this, this.viewpoint);
  }

  /** Gives a new machine in unit A a plan, unless the fields name a target. */
  plan(title: string, fields: { targetId?: string; unitId?: string; hours?: number }): PreventivePlan {
    const { unitId = this.unitA, hours, ...routine } = fields;
    const targetId = fields.targetId ?? this.add('equipment', { name: `${title} machine`, unitId, hours }).id;
    return this.add('preventivePlan', { targetType: 'equipment', targetId, title, ...routine });
  }

  /** Moves the clock, and lets the scheduler run unless the test is about a device without one. */
  goTo(day: CalendarDate, { scheduler = true } = {}): void {
    this.now = `${day}T09:00:00.000Z`;
    if (!scheduler) return;
    for (const { id, opensOn } of this.all('preventivePlan')) {
      if (opensOn && opensOn <= day) this.must(['preventivePlan catchUp', id, {}], this.system);
    }
  }

  /** Does the plan's current work from start to finish. */
  service({ id: planId }: PreventivePlan, by: Actor = this.admin): void {
    const plan = this.get('preventivePlan', planId) as PreventivePlan;
    this.must(['preventivePlan open', planId, { occurrence: plan.occurrence }], by);
    const { id, status } = openOrderOf(this, plan) as WorkOrder;
    if (status === 'open') this.must(['workOrder status', id, { from: 'open', to: 'assigned', assigneeId: by.id }], by);
    this.must(['workOrder status', id, { from: 'assigned', to: 'in_progress' }], by);
    this.add('comment', { workOrderId: id, text: 'Done' }, by);
    this.must(['workOrder status', id, { from: 'in_progress', to: 'done' }], by);
  }
}
