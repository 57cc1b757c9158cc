import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded } from '../../language/message';
import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import { hadUnitAt } from '../work-orders/late-work';
import type { Departure } from '../work-orders/model';
import { orderUnitAt } from '../work-orders/order-facts';
import { machineOf, type Machine, type OnMachine } from './plan-meter';

const MACHINE_DELETED = coded('plan.machineGone', "The plan's equipment or vehicle has been deleted");

export const needMachine = (ctx: Context, plan: OnMachine): Machine => machineOf(ctx, plan) ?? reject(MACHINE_DELETED);

/** Work that was done offline may arrive after its machine was deleted. */
export const lastKnownMachine = (ctx: Context, { targetType, targetId }: OnMachine): Machine =>
  (ctx.source.get(targetType, targetId) as Machine | undefined) ?? reject(MACHINE_DELETED);

export const disposedAt = (db: Reader, machine: Machine): Instant | null =>
  ('assetId' in machine && db.get('asset', machine.assetId)?.disposedAt) || null;

export const isMachineDisposed = (db: Reader, machine: Machine): boolean => disposedAt(db, machine) !== null;

export function departuresOf(db: Reader, machine: Machine): Departure[] {
  if ('plate' in machine)
    return machine.pastUnits.map(({ unitId, until }) => ({ unitId, assigneeId: null, at: until }));
  const movements = machine.assetId ? db.find('assetMovement', 'assetId', machine.assetId) : [];
  return movements.map(({ fromUnitId, createdAt }) => ({ unitId: fromUnitId, assigneeId: null, at: createdAt }));
}

export const machineUnitAt = (db: Reader, machine: Machine, at: Instant): string =>
  orderUnitAt({ unitId: machine.unitId, departures: departuresOf(db, machine) }, at);

/** For a change made offline: the unit in which its author had the machine then, if it is out of their sight by now. */
export function unitBeforeLosing(ctx: Context, target: OnMachine): string | undefined {
  const machine = machineOf(ctx, target);
  if (!machine || ctx.sees(target.targetType, machine) || ctx.now < machine.createdAt) return undefined;
  const unitId = machineUnitAt(ctx, machine, ctx.now);
  return hadUnitAt(ctx, unitId, ctx.now) ? unitId : undefined;
}
