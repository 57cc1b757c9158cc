import { dutiesOf } from '../areas/compliance/compliance';
import { unitName } from '../areas/organisation/names';
import type { PreventivePlan } from '../areas/preventive/model';
import { currentOrderId, openOrderOf } from '../areas/preventive/occurrences';
import { planHistory } from '../areas/preventive/plan-lists';
import { opsToStart } from '../areas/preventive/start-work';
import type { WorkOrder } from '../areas/work-orders/model';
import type { Intent } from '../commands/make-op';
import type { Actor } from '../records/types';
import type { CalendarDate } from '../values/dates';
import { PlanWorld } from './plan-world';

/** A test organisation with one machine, and short ways to plan and do its work. */
export class PumpWorld extends PlanWorld {
  readonly pump = this.add('equipment', { name: 'Pump', unitId: this.unitA }).id;

  constructor(start: CalendarDate = '2027-03-01', timeZone?: string) {
    super(start, timeZone);
  }

  /** Gives a function that reads the plan as it then stands. */
  addPlan(fields: object): (() => PreventivePlan) & { id: string } {
    const { id } = this.add('preventivePlan', {
      targetType: 'equipment',
      targetId: this.pump,
      title: 'Service',
      ...fields,
    });
    return Object.assign(() => this.get('preventivePlan', id) as PreventivePlan, { id });
  }

  orderOf(plan: () => PreventivePlan): WorkOrder | undefined {
    return openOrderOf(this, plan());
  }

  start(plan: () => PreventivePlan, actor: Actor = this.admin): string {
    for (const intent of opsToStart(this, actor, plan()) ?? []) this.must(intent, actor);
    return currentOrderId(plan());
  }

  /** Gives the id of the finished order. */
  finish(plan: () => PreventivePlan, details: { doneAt?: string; reading?: number } = {}): string {
    const workOrderId = this.start(plan);
    this.add('comment', { workOrderId, text: 'Done' });
    this.must(['workOrder status', workOrderId, { from: 'in_progress', to: 'done', ...details }]);
    return workOrderId;
  }

  /** "2027-03-10 done late", oldest first. */
  ledger(plan: () => PreventivePlan): string[] {
    return planHistory(this, plan())
      .reverse()
      .map(({ dueOn, outcome, onTime }) => `${dueOn} ${outcome}${onTime === false ? ' late' : ''}`);
  }

  /** Gives the pump an asset, with which it can be moved and disposed of. */
  tagPump(): string {
    const assetId = this.newId();
    this.must(['equipment tag', this.pump, { assetId, tag: 'P-1' }]);
    return assetId;
  }

  /** Gives the reading's id. */
  read(hours: number, more: object = {}): string {
    return this.add('meterReading', { equipmentId: this.pump, hours, confirmJump: true, ...more }).id;
  }

  /** "2027-03-10 Service late in Unit A" for all that compliance counts up to a day, oldest first. */
  duties(to: CalendarDate = '2099-12-31'): string[] {
    return dutiesOf(this, { from: '1900-01-01', to }, this.viewpoint)
      .map(({ dueOn, title, result, unitId }) => `${dueOn} ${title} ${result} in ${unitName(this, unitId)}`)
      .sort();
  }

  refusal(intent: Intent, actor?: Actor): string | undefined {
    const outcome = this.attempt(intent, actor);
    return outcome.result === 'applied' ? undefined : outcome.reason;
  }
}
