import type { Context } from '../../commands/context';
import type { AnyRecord } from '../../records/types';
import type { Instant } from '../../values/dates';
import { setStatus } from '../assets/asset-status';
import { putBack } from '../assets/disposal';
import type { Asset, KeptStatus } from '../assets/model';
import { ownValue, withOwnValues } from '../assets/own-fields';
import { moveObstacle, writeMove } from '../assets/perform-move';
import { changeCustody } from '../custody/chains';
import { passOnToOrder, PLAN_CHANGED } from '../preventive/define-plan';
import { isMachineDisposed, needMachine } from '../preventive/machines';
import { reviewMachine } from '../preventive/review';
import { freedTag, IMPORT_UNDONE, signedHandovers } from './remove-made';
import type { UndoStep } from './traces';

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** Fields that go back together or not at all. */
const TOGETHER = [
  ['tag', 'tagKey', 'unpaddedTag'],
  ['plate', 'plateKey'],
  ['status', 'pastStatuses'],
  ['unitId', 'pastUnits'],
];

/** One record's changes on their way back. Each is settled once: it goes back, is back already, or stays. */
class Reversal {
  /** The fields that stay as they are. */
  readonly staying: string[] = [];
  private readonly open: Map<string, [before: unknown, after: unknown]>;

  constructor(
    private readonly ctx: Context,
    readonly step: UndoStep,
  ) {
    this.open = new Map(Object.entries(step.changes ?? {}));
  }

  private get record(): AnyRecord {
    return this.ctx.source.get(this.step.entity, this.step.id) as AnyRecord;
  }

  wasEdited(...fields: string[]): boolean {
    return fields.some((field) => this.step.edited.includes(field));
  }

  /** For fields that follow others by themselves. */
  passOver(...fields: string[]): void {
    for (const field of fields) this.open.delete(field);
  }

  /** Settles a field, and gives its earlier value if it is to go back. */
  settle<Value>(field: string, isBarred: (before: Value) => boolean = () => false): { before: Value } | undefined {
    const change = this.open.get(field);
    this.open.delete(field);
    if (!change || same(this.record[field], change[0])) return undefined;
    const before = change[0] as Value;
    if (same(this.record[field], change[1]) && !this.wasEdited(field) && !isBarred(before)) return { before };
    this.staying.push(field);
    return undefined;
  }

  /** Writes back the earlier values of some fields, as far as they still have the import's. */
  restore(...fields: string[]): void {
    const { entity, id, changes = {} } = this.step;
    const intact = fields.filter((field) => changes[field] && same(this.record[field], changes[field][1]));
    this.ctx.update(entity, id, Object.fromEntries(intact.map((field) => [field, changes[field]?.[0]])));
    this.passOver(...fields);
  }

  /** Settles all that is left, each field by itself. */
  settleRest(isBarred: (field: string, before: unknown) => boolean = () => false): void {
    this.settleOwnFields();
    for (const [lead = '', ...rest] of [...TOGETHER, ...[...this.open.keys()].map((field) => [field])]) {
      if (this.settle(lead, (before) => isBarred(lead, before))) this.restore(lead, ...rest);
      this.passOver(...rest);
    }
  }

  private settleOwnFields(): void {
    const [before = null, after = null] = (this.open.get('extra') ?? []) as Asset['extra'][];
    if (!this.open.delete('extra')) return;
    const now = this.record.extra as Asset['extra'];
    const back = new Map<string, string | null>();
    for (const name of Object.keys({ ...before, ...after })) {
      const [was = null, became, is] = [before, after, now].map((extra) => ownValue({ extra }, name));
      if (was === became || is === was) continue;
      if (is === became && !this.wasEdited(`extra.${name}`)) back.set(name, was);
      else this.staying.push(`extra.${name}`);
    }
    this.ctx.update(this.step.entity as 'asset', this.step.id, { extra: withOwnValues(now, back) });
  }
}

const isClosed = (ctx: Context, unitId: unknown): boolean => ctx.get('unit', unitId as string)?.archivedAt !== null;

function putStatusBack(ctx: Context, reversal: Reversal): void {
  const asset = ctx.need('asset', reversal.step.id);
  const status = reversal.settle<KeptStatus>('status', () => isClosed(ctx, asset.unitId));
  reversal.passOver('disposedAt', 'disposedOn', 'disposal');
  if (!status) return;
  if (asset.status !== 'disposed') return setStatus(ctx, asset, status.before, IMPORT_UNDONE);
  putBack(ctx, asset, IMPORT_UNDONE);
  // A file's disposal may be dated years back, and those years are to read as they did before the import.
  ctx.update('asset', asset.id, { reversals: asset.reversals });
}

function moveBack(ctx: Context, reversal: Reversal, isSignedFor: boolean): void {
  const { id, changes } = reversal.step;
  const [asset, reverses] = [ctx.need('asset', id), ctx.get('assetMovement', changes?.lastMovementId?.[1] as string)];
  if (!reverses) return;
  const isSettledIn = isSignedFor || reversal.wasEdited('location', 'custodianId', 'loan');
  const home = reversal.settle(
    'unitId',
    (unitId) => isSettledIn || isClosed(ctx, unitId) || !!moveObstacle(ctx, asset),
  );
  if (home) {
    const way = { toUnitId: reverses.fromUnitId, location: reverses.fromLocation };
    writeMove(ctx, asset, { ...way, reason: IMPORT_UNDONE, reverses, received: true });
    reversal.restore('missingSince', 'lastSeenAt');
  }
  reversal.passOver('location', 'custodianId');
}

function putAssetBack(ctx: Context, reversal: Reversal, importedAt: Instant): void {
  const { id, changes } = reversal.step;
  const isSignedFor = !!changes?.custodianId && signedHandovers(ctx, id, importedAt).length > 0;
  putStatusBack(ctx, reversal);
  moveBack(ctx, reversal, isSignedFor);
  reversal.passOver('unitId', 'lastMovementId', 'loan', 'missingSince', 'lastSeenAt');
  const custodian = reversal.settle<string | null>(
    'custodianId',
    (before) => isSignedFor || (!!before && ctx.get('custodian', before)?.retiredAt !== null),
  );
  if (custodian) changeCustody(ctx, ctx.need('asset', id), custodian.before, { at: ctx.now });
  reversal.settleRest((field) => field === 'location' && reversal.wasEdited('unitId'));
  for (const former of changes?.tagKey ? ctx.find('formerTag', 'tagKey', ctx.need('asset', id).tagKey) : []) {
    ctx.update('formerTag', former.id, freedTag(former.id));
    ctx.remove('formerTag', former.id);
  }
}

/** A plan's interval and dates hang together, so it goes back whole or not at all. */
function putPlanBack(ctx: Context, reversal: Reversal): void {
  const { id, changes = {} } = reversal.step;
  const plan = ctx.need('preventivePlan', id);
  // Its disposal stopped it, and it starts again when that is undone.
  if (isMachineDisposed(ctx, needMachine(ctx, plan))) return;
  reversal.passOver('opensOn', 'occurrence', 'countsFrom', 'briefChangedAt', 'meterReachedOn');
  const hasMovedOn = reversal.wasEdited('occurrence', ...Object.keys(changes));
  reversal.settleRest(() => hasMovedOn);
  const restored = ctx.need('preventivePlan', id);
  if (restored === plan) return;
  passOnToOrder(ctx, plan, restored);
  reviewMachine(ctx, plan.targetId, { planId: id, change: PLAN_CHANGED });
}

function putMachineBack(ctx: Context, reversal: Reversal): void {
  const { entity, id, changes } = reversal.step;
  reversal.passOver('hours', 'odometerKm', 'meterReadAt');
  if (entity === 'equipment' && !changes?.assetId && ctx.need(entity, id).assetId) reversal.passOver('unitId');
  reversal.settleRest((field, before) => {
    if (field === 'unitId') return isClosed(ctx, before) || ctx.find('route', 'vehicleId', id).length > 0;
    return field === 'plate' && ctx.find('vehicle', 'plateKey', String(changes?.plateKey?.[0])).length > 0;
  });
}

/** A route loses its vehicle when that is moved. */
function putRouteBack(ctx: Context, reversal: Reversal): void {
  const { unitId } = ctx.need('route', reversal.step.id);
  reversal.settleRest((_field, vehicleId) => ctx.get('vehicle', vehicleId as string)?.unitId !== unitId);
}

/** Takes back an import's changes to a record that was there before it, and gives the fields that stay. */
export function putChangesBack(ctx: Context, step: UndoStep, importedAt: Instant): string[] {
  const reversal = new Reversal(ctx, step);
  if (step.entity === 'asset') putAssetBack(ctx, reversal, importedAt);
  else if (step.entity === 'preventivePlan') putPlanBack(ctx, reversal);
  else if (step.entity === 'route') putRouteBack(ctx, reversal);
  else putMachineBack(ctx, reversal);
  return reversal.staying;
}
