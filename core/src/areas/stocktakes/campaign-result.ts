import { coded } from '../../language/message';
import type { Reader } from '../../records/types';
import { compareText } from '../../values/text';
import { unitName } from '../organisation/names';
import { unitsOfCampaign, type UnitProgress } from './campaigns';
import { changedPlaceSince, findingsOf } from './findings';
import type { Campaign, Finding, Stocktake } from './model';

/** `elsewhere` is found too, but not by the unit whose books it is on. */
export const CAMPAIGN_OUTCOME_NAMES = {
  missing: coded('countOutcome.missing', 'Missing'),
  elsewhere: coded('campaignOutcome.elsewhere', 'Found elsewhere'),
  unknown: coded('countOutcome.unknown', 'Unknown'),
} as const;
export type CampaignOutcome = keyof typeof CAMPAIGN_OUTCOME_NAMES;

/** `found` includes `elsewhere`. `toFind` is what counts that are under way have yet to scan. */
export type CampaignTotals = Record<CampaignOutcome | 'found' | 'toFind', number>;

/** Something that needs a look. What was found in its place is only counted. */
export interface CampaignLine extends Pick<Finding, 'id' | 'assetId' | 'tag' | 'name' | 'code' | 'valueCents'> {
  outcome: CampaignOutcome;
  countId: string;
  /** The unit whose books it was on or, for an unknown code, in which it was scanned. */
  unitId: string;
  room: string | null;
  seenIn: { unitId: string; room: string | null } | null;
  /** What has become of a missing asset. */
  since: 'seen' | 'disposed' | null;
}

export interface CampaignResult {
  units: (CampaignTotals & { id: string; progress: UnitProgress })[];
  totals: CampaignTotals;
  lines: CampaignLine[];
}

interface Entry {
  count: Stocktake;
  finding: Finding;
}

const noTotals = (): CampaignTotals => ({ found: 0, elsewhere: 0, missing: 0, unknown: 0, toFind: 0 });

/** An asset that was seen in one unit, then moved to another and missed there, is missing. */
const explains = ({ finding: { listedUnitId, seenAt } }: Entry, { count }: Entry): boolean =>
  listedUnitId === count.unitId || (seenAt ?? '') >= count.startedAt;

/** For each asset its last sighting, and the last count that looked for it in vain. */
function lastWords(counts: readonly Stocktake[], findingsIn: (count: Stocktake) => readonly Finding[]) {
  const [seen, missed, codes] = [new Map<string, Entry>(), new Map<string, Entry>(), [] as Entry[]];
  for (const count of counts) {
    for (const finding of findingsIn(count)) {
      const { assetId, seenAt, outcome } = finding;
      if (!assetId) codes.push({ count, finding });
      else if (seenAt && seenAt > (seen.get(assetId)?.finding.seenAt ?? '')) seen.set(assetId, { count, finding });
      else if (outcome === 'missing' && count.startedAt > (missed.get(assetId)?.count.startedAt ?? ''))
        missed.set(assetId, { count, finding });
    }
  }
  return { seen, missed, codes };
}

function fateOf(db: Reader, assetId: string | null, { startedAt }: Stocktake): CampaignLine['since'] {
  const asset = db.get('asset', assetId);
  if (!asset || asset.status === 'disposed') return 'disposed';
  if (asset.missingSince) return null;
  return (asset.lastSeenAt ?? '') >= startedAt || changedPlaceSince(db, asset, startedAt) ? 'seen' : null;
}

/** All of a campaign's counts as one, in which each asset appears once. It needs every one of their lines. */
export function campaignResult(
  db: Reader,
  campaign: Campaign,
  findingsIn = (count: Stocktake) => findingsOf(db, count),
): CampaignResult {
  const members = unitsOfCampaign(db, campaign);
  const units = new Map(members.map(({ id, progress }) => [id, { id, progress, ...noTotals() }]));
  const totals = noTotals();
  const lines: CampaignLine[] = [];
  const tally = ({ count, finding }: Entry, what: keyof CampaignTotals) => {
    const unit = units.get(finding.listedUnitId ?? '') ?? units.get(count.unitId);
    for (const each of [totals, unit]) if (each) each[what]++;
  };
  const list = (outcome: CampaignOutcome, entry: Entry, listing = entry.finding) => {
    const { count, finding } = entry;
    const { id, assetId, tag, name, code, seenAt, location } = finding;
    tally(entry, outcome);
    lines.push({
      id,
      assetId,
      tag,
      name,
      code,
      outcome,
      countId: count.id,
      unitId: listing.listedUnitId ?? count.unitId,
      room: listing.listedLocation,
      valueCents: listing.valueCents,
      seenIn: seenAt ? { unitId: count.unitId, room: location } : null,
      since: outcome === 'missing' ? fateOf(db, assetId, count) : null,
    });
  };

  const counts = members.flatMap(({ count }) => count ?? []);
  const { seen, missed, codes } = lastWords(counts, findingsIn);
  for (const [assetId, miss] of missed) {
    const sighting = seen.get(assetId);
    if (sighting && explains(sighting, miss)) continue;
    seen.delete(assetId);
    if (miss.count.status === 'open') tally(miss, 'toFind');
    else list('missing', miss);
  }
  for (const [assetId, sighting] of seen) {
    tally(sighting, 'found');
    if (sighting.finding.outcome === 'misplaced') list('elsewhere', sighting, missed.get(assetId)?.finding);
  }
  for (const code of codes) list('unknown', code);

  const byUnit = (a: string, b: string) => (a === b ? 0 : compareText(unitName(db, a), unitName(db, b)));
  return {
    units: [...units.values()].sort((a, b) => byUnit(a.id, b.id)),
    totals,
    lines: lines.sort(
      (a, b) => byUnit(a.unitId, b.unitId) || compareText(a.tag ?? a.code ?? '', b.tag ?? b.code ?? ''),
    ),
  };
}
