import type { Context } from '../../commands/context';
import { coded, type Message } from '../../language/message';
import type { Entity, Reader } from '../../records/types';
import { groupBy, oncePerList } from '../../values/collections';
import { SYSTEM_USER_ID } from '../../values/ids';
import type { AssetMovement } from '../assets/model';
import { systemReason } from '../assets/system-reasons';
import { custodyChangesOf } from '../custody/chains';
import type { Handover } from '../custody/model';
import { isUntouched } from '../preventive/plan-orders';
import type { Trace, Undoable } from './traces';

export const IMPORT_UNDONE = coded('reason.importUndone', 'Import undone');
const WORKED_ON = coded('undo.workedOn', 'Work has been recorded on it since');
const IN_USE = coded('undo.inUse', 'It is still in use');

/** No tag starts with a space, so this key frees the one that the record had. */
export const freedTag = (id: string) => ({ tagKey: ` ${id}`, unpaddedTag: null });

const idsIn = oncePerList(
  (records: readonly object[]) =>
    new Set(records.flatMap((each) => JSON.stringify(each).match(/[0-9a-f-]{36}/g) ?? [])),
);

/** For records that name others within their lines, where no index reaches. */
const namedBy = (db: Reader, id: string, ...entities: Entity[]): Entity[] =>
  entities.filter((entity) => idsIn(db.all(entity)).has(id));

const ownNamesIn = oncePerList(
  (records: readonly object[]) =>
    new Set(records.flatMap((each) => Object.keys(('extra' in each && each.extra) || {}))),
);

const movesByUnit = oncePerList((moves: readonly AssetMovement[]) =>
  (['fromUnitId', 'toUnitId'] as const).map((end) => groupBy(moves, (move) => move[end])),
);

const movesThrough = (db: Reader, unitId: string): AssetMovement[] =>
  movesByUnit(db.all('assetMovement'))
    .flatMap((moves) => moves.get(unitId) ?? [])
    .filter(({ assetId }) => db.get('asset', assetId));

const isByHand = ({ reasonCode }: AssetMovement): boolean =>
  reasonCode !== IMPORT_UNDONE.code && reasonCode !== systemReason('imported').reasonCode;

/** The signed papers of the handovers that an asset has been on since some time. */
export const signedHandovers = (db: Reader, assetId: string, since = '') =>
  db
    .find('custodyChange', 'assetId', assetId)
    .flatMap(({ handoverId, createdAt }) =>
      handoverId && createdAt >= since ? db.find('paper', 'sourceId', handoverId) : [],
    );

/** What rests on a record and is not `going` with it. Each list is read before any is judged, so that they load together. */
type Ties = (ctx: Context, id: string, going: ReadonlySet<string | null>) => (readonly unknown[])[];

const others = (records: readonly { id: string }[], going: ReadonlySet<string | null>) =>
  records.filter(({ id }) => !going.has(id));

const workOn: Ties = (ctx, id, going) => [
  ctx.find('workOrder', 'targetId', id).filter(({ planId }) => !going.has(planId)),
  others(ctx.find('preventivePlan', 'targetId', id), going),
  ctx.find('maintenanceRecord', 'targetId', id),
  ctx.find('attachment', 'parentId', id),
];

const TIES: Partial<Record<Undoable, [Message, Ties]>> = {
  asset: [
    WORKED_ON,
    (ctx, id, going) => [
      ...workOn(ctx, id, going),
      others(ctx.find('equipment', 'assetId', id), going),
      ctx.find('stocktakeLine', 'assetId', id),
      signedHandovers(ctx, id),
      namedBy(ctx, id, 'moveRequest', 'writeOff'),
    ],
  ],
  equipment: [
    WORKED_ON,
    (ctx, id, going) => [
      ...workOn(ctx, id, going),
      others(ctx.find('meterReading', 'equipmentId', id), going),
      ctx.find('roundStop', 'targetId', id),
    ],
  ],
  vehicle: [
    WORKED_ON,
    (ctx, id, going) => [
      ...workOn(ctx, id, going),
      others(ctx.find('odometerReading', 'vehicleId', id), going),
      ctx.find('roundStop', 'targetId', id),
      ctx.find('route', 'vehicleId', id),
      ctx.find('routeRun', 'vehicleId', id),
    ],
  ],
  preventivePlan: [
    WORKED_ON,
    (ctx, id, going) => [
      ctx.find('workOrder', 'planId', id).filter((order) => !isUntouched(ctx, order)),
      ctx.find('maintenanceRecord', 'planId', id),
      ctx
        .find('preventivePlan', 'targetId', ctx.need('preventivePlan', id).targetId)
        .filter((big) => big.coversPlanIds.includes(id) && !going.has(big.id)),
    ],
  ],
  handover: [
    IN_USE,
    (ctx, id) => {
      const { lines, custodianId } = ctx.need('handover', id);
      const standing = lines.filter(({ assetId, unitId }) => {
        const asset = ctx.get('asset', assetId);
        if (asset?.custodianId === custodianId) return asset.unitId === unitId;
        // Only an undoing changes custody in the server's own name.
        return asset && custodyChangesOf(ctx, assetId).at(-1)?.createdBy !== SYSTEM_USER_ID;
      });
      return [standing, ctx.find('paper', 'sourceId', id)];
    },
  ],
  custodian: [
    IN_USE,
    (ctx, id) => [ctx.find('asset', 'custodianId', id), namedBy(ctx, id, 'headChange', 'transfer', 'moveRequest')],
  ],
  assetField: [
    IN_USE,
    (ctx, id) => {
      const { name } = ctx.need('assetField', id);
      return [(['asset', 'equipment', 'vehicle'] as const).filter((entity) => ownNamesIn(ctx.all(entity)).has(name))];
    },
  ],
  planTemplate: [IN_USE, (ctx, id) => [ctx.find('preventivePlan', 'templateId', id)]],
  unit: [
    IN_USE,
    (ctx, id) => [
      ...(['asset', 'equipment', 'workOrder', 'route', 'stocktake'] as const).map((entity) =>
        ctx.find(entity, 'unitId', id),
      ),
      namedBy(
        ctx,
        id,
        'user',
        'vehicle',
        'contract',
        'campaign',
        'transfer',
        'moveRequest',
        'writeOff',
        'technicalLead',
      ),
      movesThrough(ctx, id).filter(isByHand),
      ctx.all('unit').some((unit) => unit.id !== id && !unit.archivedAt) ? [] : [id],
    ],
  ],
};

/** Where removing a record takes more than deleting it. One that a lasting history names is only put out of use. */
const REMOVALS: Partial<Record<Undoable, (ctx: Context, id: string, importNumber: number) => void>> = {
  asset(ctx, id) {
    ctx.update('asset', id, freedTag(id));
    ctx.remove('asset', id);
  },
  preventivePlan(ctx, id) {
    const { targetId } = ctx.update('preventivePlan', id, { opensOn: null });
    for (const order of ctx.find('workOrder', 'planId', id)) ctx.remove('workOrder', order.id);
    for (const line of ctx.find('planOccurrence', 'targetId', targetId))
      if (line.planId === id) ctx.remove('planOccurrence', line.id);
    ctx.remove('preventivePlan', id);
  },
  custodian(ctx, id) {
    const papers = ctx.source.find('handover', 'custodianId', id) as unknown as Handover[];
    const everHeld = papers.flatMap(({ lines }) => lines).filter(({ assetId }) => ctx.get('asset', assetId));
    if (everHeld.length === 0) ctx.remove('custodian', id);
    else ctx.update('custodian', id, { retiredAt: ctx.need('custodian', id).retiredAt ?? ctx.now });
  },
  unit(ctx, id, importNumber) {
    const { name, archivedAt } = ctx.need('unit', id);
    if (movesThrough(ctx, id).length === 0) ctx.remove('unit', id);
    // The number frees its name for the next import.
    else if (!archivedAt) ctx.update('unit', id, { name: `${name} (#${importNumber})`, archivedAt: ctx.now });
  },
};

/** Why these records, which an import made, can't go together. Undefined if they can. */
export function removalObstacle(ctx: Context, made: readonly Trace[], going: ReadonlySet<string>): Message | undefined {
  return made.flatMap(({ entity, id }) => {
    const [reason, ties] = TIES[entity] ?? [];
    return reason && ties?.(ctx, id, going).some(({ length }) => length > 0) ? reason : [];
  })[0];
}

export function removeMade(ctx: Context, { entity, id }: Trace, importNumber: number): void {
  const removal = REMOVALS[entity];
  if (removal) removal(ctx, id, importNumber);
  else ctx.remove(entity, id);
}
