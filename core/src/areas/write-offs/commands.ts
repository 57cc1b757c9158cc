import { command, reaction, type Reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { coded, phrase } from '../../language/message';
import { storedReason } from '../../language/reasons';
import { MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { assetIdsField, sortOut } from '../assets/batches';
import { assetLabel } from '../assets/codes';
import { dateIfPast, disposalObstacle, disposalTime, disposeOf, doubtDisposalDate, putBack } from '../assets/disposal';
import { reasonCodeField, reasonGiven } from '../assets/system-reasons';
import { unitName } from '../organisation/names';
import type { WriteOff } from './model';
import { reversedIds, standingLines } from './write-offs';

const reasonField = field.filledText('Reason', 300).required();

/**
 * Disposes of up to 10,000 assets in one numbered paper, as of `date` or else today. An asset that is in transit, is
 * disposed of, or has moved since that date is left out, and the paper says so.
 */
const createWriteOff = command({
  act: phrase('write assets off'),
  roles: MANAGERS,
  payload: field.shape({
    assetIds: assetIdsField,
    reason: reasonField,
    reasonCode: reasonCodeField,
    date: field.date('Date of disposal').nullable(),
    reference: field.text('Reference', 200).nullable(),
  }),
  run(ctx, id, { assetIds, date, reference, ...typed }) {
    const [at, reason] = [disposalTime(ctx, date), reasonGiven(typed.reason, typed.reasonCode)];
    const [{ timeZone }, pastDate] = [ctx.organisation, dateIfPast(date, ctx.today)];
    const { taken, leftOut } = sortOut(ctx, assetIds, (asset) => disposalObstacle(ctx, asset, timeZone, pastDate));
    const writeOff = ctx.create('writeOff', id, {
      number: ctx.nextNumber('writeOff'),
      date: date ?? ctx.today,
      ...storedReason(reason),
      reference: reference?.trim() || null,
      lines: taken.map(({ id: assetId, tag, name, serial, unitId, condition, acquiredAt, valueCents }) => ({
        assetId,
        tag,
        name,
        serial,
        unitName: unitName(ctx, unitId),
        condition,
        acquiredAt,
        valueCents,
      })),
      leftOut: leftOut.map(({ assetId, asset, reason: why }) => ({
        assetId,
        label: asset ? assetLabel(asset) : null,
        ...storedReason(why),
      })),
      reversals: [],
    });
    for (const asset of taken) disposeOf(ctx, asset, { at, reason, writeOff });
  },
  doubt: (ctx, _id, { assetIds, date }) =>
    doubtDisposalDate(
      assetIds.flatMap((assetId) => ctx.get('asset', assetId) ?? []),
      date,
    ),
});

function noteReversal(ctx: Context, { id, reversals }: WriteOff, assetIds: string[], reason: string): void {
  ctx.update('writeOff', id, { reversals: [...reversals, { assetIds, reason, userId: ctx.actor.id, at: ctx.now }] });
}

const NOT_ON_IT = coded('writeOff.notOnIt', 'The asset is not written off by this paper, or is back already');

/** Puts the given assets of a write-off, or all of them, back on the books from today. Its lines stay as they are. */
const reverseWriteOff = command({
  act: phrase('reverse a write-off'),
  roles: MANAGERS,
  payload: field.shape({ assetIds: assetIdsField.optional(), reason: reasonField }),
  run(ctx, id, { assetIds, reason }) {
    const writeOff = ctx.need('writeOff', id);
    const standing = standingLines(writeOff);
    const asked = assetIds ?? (standing.length > 0 ? standing : writeOff.lines).map(({ assetId }) => assetId);
    const { taken } = sortOut(ctx, asked, ({ disposal, unitId }) => {
      if (disposal?.writeOffId !== id) return NOT_ON_IT;
      const unit = ctx.get('unit', unitId);
      return unit?.archivedAt ? coded('unit.archived', '{unit} is archived', { unit: unit.name }) : null;
    });
    for (const asset of taken) putBack(ctx, asset, reason.trim());
    noteReversal(
      ctx,
      writeOff,
      taken.map((asset) => asset.id),
      reason.trim(),
    );
  },
});

export const writeOffCommands = {
  'writeOff create': createWriteOff,
  'writeOff reverse': reverseWriteOff,
};

/** A line can also be reversed from its asset's page. */
const paperFollowsAsset = reaction('asset', (ctx, asset, before) => {
  const writeOff = !asset.disposal && ctx.get('writeOff', before?.disposal?.writeOffId);
  if (!writeOff || reversedIds(writeOff.reversals).has(asset.id)) return;
  noteReversal(ctx, writeOff, [asset.id], ctx.get('statusChange', asset.reversals?.at(-1)?.stepId)?.reason ?? '');
});

export const writeOffReactions: Reaction[] = [paperFollowsAsset];
