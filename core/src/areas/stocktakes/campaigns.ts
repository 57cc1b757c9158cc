import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { query } from '../../records/query';
import { MANAGERS, seesEveryUnit } from '../../records/roles';
import type { Actor, Reader } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import * as field from '../../values/fields';
import { compareKeys } from '../../values/text';
import { startOfDay } from '../../values/zones';
import { countsNewestFirst } from './findings';
import type { Campaign, Stocktake } from './model';

const MOST_UNITS = 2000;

/** A count belongs to a campaign by its unit and its time, so one that is started offline needs no word of it. */
export const isPartOf = (campaign: Campaign, count: Stocktake): boolean =>
  campaign.unitIds.includes(count.unitId) &&
  (!count.closedAt || count.closedAt >= campaign.startedAt) &&
  (!campaign.closedAt || count.startedAt <= campaign.closedAt);

export const UNIT_PROGRESS_NAMES = {
  notStarted: coded('unitProgress.notStarted', 'Not started'),
  open: coded('unitProgress.open', 'Under way'),
  closed: coded('unitProgress.closed', 'Closed'),
} as const;
export type UnitProgress = keyof typeof UNIT_PROGRESS_NAMES;

export interface CampaignUnit {
  /** The unit's id. */
  id: string;
  progress: UnitProgress;
  /** If the unit was counted again, this is the later count. */
  count: Stocktake | undefined;
}

/** Those of a campaign's units whose counts this person sees. */
export function unitsOfCampaign(db: Reader, campaign: Campaign, actor?: Actor): CampaignUnit[] {
  const seen = campaign.unitIds.filter((id) => !actor || seesEveryUnit(actor.role) || actor.unitIds.includes(id));
  return seen.map((id) => {
    const count = countsNewestFirst(db.find('stocktake', 'unitId', id)).find((each) => isPartOf(campaign, each));
    return { id, progress: count?.status ?? 'notStarted', count };
  });
}

/** The open ones first, and then the newest. */
export const campaignList = query((db) =>
  [...db.all('campaign')].sort(
    (a, b) => Number(!!a.closedAt) - Number(!!b.closedAt) || compareKeys(b.startedAt, a.startedAt),
  ),
);

const campaignFields = {
  name: field.filledText('Name'),
  unitIds: field.ids('Units', MOST_UNITS).min(1, coded('campaign.noUnits', 'Choose at least one unit')),
  from: field.date('First day').nullable(),
};

function startOf(ctx: Context, from: CalendarDate): Instant {
  if (from > ctx.today) reject('date.inFuture', "{label} can't be in the future", { label: phrase('First day') });
  return startOfDay(from, ctx.organisation.timeZone);
}

const knownUnits = (ctx: Context, unitIds: string[]): string[] =>
  ctx.needAll('unit', [...new Set(unitIds)]).map(({ id }) => id);

/**
 * Begins an inventory of up to 2,000 units. Their counts belong to it until it is closed, including those that are
 * under way already. With `from`, so do the counts that were closed on or after that day.
 */
const startCampaign = command({
  act: phrase('start a campaign'),
  roles: MANAGERS,
  payload: field.shape({
    ...campaignFields,
    name: campaignFields.name.required(),
    unitIds: campaignFields.unitIds.required(),
  }),
  run(ctx, id, { name, unitIds, from }) {
    const startedAt = from ? startOf(ctx, from) : ctx.now;
    ctx.create('campaign', id, { name: name.trim(), unitIds: knownUnits(ctx, unitIds), startedAt, closedAt: null });
  },
});

/** Changes the name, the units or the first day of an open campaign. */
const editCampaign = command({
  act: phrase('edit a campaign'),
  roles: MANAGERS,
  payload: field.shape(campaignFields),
  run(ctx, id, { name, unitIds, from }) {
    if (ctx.need('campaign', id).closedAt) conflict('campaign.closed', 'This campaign is closed');
    ctx.update('campaign', id, {
      name: name?.trim(),
      unitIds: unitIds && knownUnits(ctx, unitIds),
      startedAt: from ? startOf(ctx, from) : undefined,
    });
  },
});

/** Ends a campaign, so that later counts are no part of it. None of its counts may be under way. */
const closeCampaign = command({
  act: phrase('close a campaign'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const campaign = ctx.need('campaign', id);
    if (campaign.closedAt) conflict('campaign.closed', 'This campaign is closed');
    const count = unitsOfCampaign(ctx, campaign).filter(({ progress }) => progress === 'open').length;
    if (count > 0) {
      reject(
        'campaign.underWay',
        'First close {count, plural, one {the count that is} other {the # counts that are}} under way',
        { count },
      );
    }
    ctx.update('campaign', id, { closedAt: ctx.now }, { action: 'status' });
  },
});

/** Deletes a campaign. Its counts stay. */
const deleteCampaign = command({
  act: phrase('delete a campaign'),
  roles: MANAGERS,
  payload: field.nothing(),
  run: (ctx, id) => ctx.remove('campaign', ctx.need('campaign', id).id),
});

export const campaignCommands = {
  'campaign create': startCampaign,
  'campaign update': editCampaign,
  'campaign close': closeCampaign,
  'campaign delete': deleteCampaign,
};
