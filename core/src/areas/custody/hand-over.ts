import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { storedReason } from '../../language/reasons';
import { t } from '../../language/translate';
import { recordNotFound } from '../../records/entity-names';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { assetLabel } from '../assets/codes';
import type { Asset } from '../assets/model';
import { hasLeftOwnUnit, isOvertaken } from '../assets/move-races';
import type { Unit } from '../organisation/model';
import { changeCustody, changeHead, custodyChangesOf, hasChangedSince } from './chains';
import { needServingCustodian, retire, retirementObstacle } from './custodians';
import { holderOf } from './holdings';
import type { Custodian, HandoverLine, Party } from './model';
import { custodianName } from './names';

export const MAX_HANDOVER_ASSETS = 10_000;
const MAX_UNITS = 10_000;

/** What the author took to be so, as far as they said. */
interface Expected {
  fromCustodianId?: string | null;
  inUnits?: ReadonlySet<string>;
}

const MOVED = coded('handover.lineMoved', 'The asset was moved meanwhile');
const HANDED_OVER = coded('handover.lineOvertaken', 'Someone else answers for the asset by now');

function obstacleTo(ctx: Context, asset: Asset, { fromCustodianId, inUnits }: Expected): Message | null {
  // Read before any verdict, so that the server loads both in one round.
  const [last, movedLater] = hasChangedSince(asset, ctx.now)
    ? [custodyChangesOf(ctx, asset.id).at(-1), isOvertaken(ctx, asset)]
    : [];
  if (asset.status === 'disposed') return coded('handover.lineDisposed', 'The asset has been disposed of');
  if (!ctx.worksIn(asset.unitId))
    return coded('asset.notYoursToChange', 'Only the unit that holds an asset can change it');
  if (movedLater || inUnits?.has(asset.unitId) === false) return MOVED;
  if (fromCustodianId && holderOf(ctx, asset) !== fromCustodianId) return HANDED_OVER;
  return last && last.createdBy !== ctx.actor.id && last.createdAt > ctx.now ? HANDED_OVER : null;
}

function sortAssets(ctx: Context, assetIds: readonly string[], expected: Expected) {
  const assets: Asset[] = [];
  const leftOut: { assetId: string; label: string | null; reason: Message }[] = [];
  // The paper names what it leaves out too, so those units count among its own.
  const namedUnitIds = new Set<string>();
  for (const assetId of new Set(assetIds)) {
    const asset = ctx.get('asset', assetId);
    if (asset && ctx.sees('asset', asset)) {
      const reason = obstacleTo(ctx, asset, expected);
      if (reason) leftOut.push({ assetId, label: assetLabel(asset), reason });
      else assets.push(asset);
      if (ctx.worksIn(asset.unitId)) namedUnitIds.add(asset.unitId);
    } else if (asset && ctx.actor.unitIds.some((unitId) => hasLeftOwnUnit(ctx, assetId, unitId))) {
      leftOut.push({ assetId, label: assetLabel(asset), reason: MOVED });
    } else {
      leftOut.push({ assetId, label: null, reason: recordNotFound('asset') });
    }
  }
  return { assets, leftOut, namedUnitIds };
}

/** The one person who answered for all of this, if there is one. */
function soleHolder(ctx: Context, assets: readonly Asset[], units: readonly Unit[]): string | null {
  const holders = new Set([...assets.map((asset) => holderOf(ctx, asset)), ...units.map(({ headId }) => headId)]);
  return (holders.size === 1 && [...holders][0]) || null;
}

const partyOf = ({ name, reference }: Custodian): Party => ({ name, reference });

export function handoverLine(asset: Asset): HandoverLine {
  const { id: assetId, tag, name, serial, valueCents, unitId, location, condition } = asset;
  return { assetId, tag, name, serial, valueCents, unitId, location, condition };
}

const joined = (first: Message, next: Message): Message =>
  coded('sentences.joined', '{first}. {next}', { first, next });

/**
 * Makes `custodianId` answer for the assets, in any units, in one numbered paper. One that has been disposed of, or that
 * someone else moved or handed over after this op was made, is left out with its reason. So is one that is not held by
 * `fromCustodianId` or not in one of `unitIds`, where those are given. A manager can also pass on the headship of
 * `headOfUnitIds`, and `retire` the giver.
 */
export const handOver = command({
  act: phrase('hand over assets'),
  roles: MAINTAINERS,
  payload: field.shape({
    custodianId: field.id('Custodian').required(),
    assetIds: field.ids('Assets', MAX_HANDOVER_ASSETS).required(),
    fromCustodianId: field.id('Previous custodian').nullable(),
    unitIds: field.ids('Units', MAX_UNITS),
    headOfUnitIds: field.ids('Head of', MAX_UNITS),
    retire: field.flag('Retire the previous custodian'),
    note: field.text('Note', 300).nullable(),
  }),
  run(ctx, id, { custodianId, assetIds, fromCustodianId, unitIds, headOfUnitIds = [], note, retire: isLeaving }) {
    if ((headOfUnitIds.length > 0 || isLeaving) && !MANAGERS.includes(ctx.actor.role))
      reject('handover.managersOnly', 'Only a manager or an administrator can change a head or retire a custodian');
    if (fromCustodianId === custodianId) reject('handover.toSelf', 'Choose someone else to hand over to');
    if (isLeaving && !fromCustodianId) reject('handover.nobodyToRetire', 'Say who is to be retired');
    const { assets, leftOut, namedUnitIds } = sortAssets(ctx, assetIds, {
      fromCustodianId,
      inUnits: unitIds && new Set(unitIds),
    });
    const receiver = needServingCustodian(ctx, custodianId);
    const asked = ctx.needAll('unit', [...new Set(headOfUnitIds)]);
    const units = asked.filter(
      ({ headId, archivedAt }) => !archivedAt && (!fromCustodianId || headId === fromCustodianId),
    );
    const giverId = fromCustodianId ?? soleHolder(ctx, assets, units);
    const giver = giverId && giverId !== custodianId ? ctx.need('custodian', giverId) : null;
    const notices = asked
      .filter((unit) => !units.includes(unit))
      .slice(0, 5)
      .map(({ name }) =>
        coded('handover.headshipKept', 'The headship of {unit} had changed, and was left as it is', { unit: name }),
      );
    if (assets.length === 0 && units.length === 0) {
      const reason = leftOut[0]?.reason ?? notices[0];
      if (reason) reject('handover.nothingHanded', 'Nothing could be handed over. {reason}.', { reason });
      reject('transfer.empty', 'Choose at least one asset');
    }

    const handover = ctx.create('handover', id, {
      number: ctx.nextNumber('handover'),
      custodianId,
      receiver: partyOf(receiver),
      fromCustodianId: giver?.id ?? null,
      giver: giver && partyOf(giver),
      note: note?.trim() || null,
      unitIds: [...new Set([...namedUnitIds, ...units.map((unit) => unit.id)])],
      headOfUnitIds: units.map((unit) => unit.id),
      lines: assets.map(handoverLine),
      leftOut: leftOut.map((line) => ({ ...line, ...storedReason(line.reason) })),
    });
    for (const asset of assets) {
      const arrivedAt =
        (hasChangedSince(asset, ctx.now) && ctx.get('assetMovement', asset.lastMovementId)?.movedAt) || '';
      changeCustody(ctx, asset, custodianId, { at: arrivedAt > ctx.now ? arrivedAt : ctx.now, handover });
    }
    for (const unit of units) changeHead(ctx, unit, custodianId, id);
    if (leftOut.length > 0) {
      notices.unshift(
        coded(
          'handover.partlyMade',
          '{count, plural, one {# asset} other {# assets}} could not be handed over, and the paper says why',
          { count: leftOut.length },
        ),
      );
    }
    if (isLeaving && giver) {
      const obstacle = retirementObstacle(ctx, giver.id);
      if (obstacle) notices.push(obstacle);
      else retire(ctx, giver.id);
    }
    if (notices.length > 0) ctx.notice = notices.reduce(joined);
  },
  doubt: (ctx, _id, { custodianId, assetIds, headOfUnitIds }) =>
    !headOfUnitIds?.length && assetIds.every((assetId) => ctx.get('asset', assetId)?.custodianId === custodianId)
      ? t('{name} answers for all of this already. This makes another paper.', {
          name: custodianName(ctx, custodianId),
        })
      : null,
});
