import { coded, type Message } from '../../language/message';
import { paged, query } from '../../records/query';
import type { Reader, Source } from '../../records/types';
import { countBy } from '../../values/collections';
import type { Instant } from '../../values/dates';
import { derivedId } from '../../values/ids';
import { compareKeys, compareText } from '../../values/text';
import { textSearch } from '../../values/text-search';
import { assetByCode, tagKeyOf } from '../assets/codes';
import type { Asset } from '../assets/model';
import { moveObstacle } from '../assets/perform-move';
import { tidyRoom } from '../rooms/spelling';
import { COUNT_OUTCOMES, type CountOutcome, type Finding, type Listing, type Stocktake } from './model';

export const scannedLineId = (countId: string, code: string): string => derivedId(countId, 'code', tagKeyOf(code));

export const NOT_LISTED: Listing = {
  assetId: null,
  tag: null,
  name: null,
  listedUnitId: null,
  listedLocation: null,
  valueCents: null,
};

/** Of another unit's asset, a count shows only what it is and whose. */
export function listingOf({ id, tag, name, unitId, location, valueCents }: Asset, count: Stocktake): Listing {
  const details = unitId === count.unitId && { listedLocation: location, valueCents };
  return { ...NOT_LISTED, assetId: id, tag, name, listedUnitId: unitId, ...details };
}

const isHeld = (asset: Asset, { unitId }: Stocktake): boolean => asset.unitId === unitId && asset.status !== 'disposed';

export function changedPlaceSince(db: Reader, asset: Asset, since: Instant): boolean {
  const changedAt = asset.disposedAt ?? db.get('assetMovement', asset.lastMovementId)?.createdAt;
  return changedAt !== undefined && changedAt > since;
}

export function outcomeOfSighting(db: Reader, count: Stocktake, asset: Asset, seenAt: Instant): CountOutcome {
  if (isHeld(asset, count)) return 'found';
  return changedPlaceSince(db, asset, seenAt) ? 'moved' : 'misplaced';
}

/** A scan, held against the register as it is now. */
function reviewed(db: Reader, count: Stocktake, line: Finding): Finding {
  // A code that was unknown may have been registered since.
  const asset = line.assetId ? db.get('asset', line.assetId) : assetByCode(db, line.code ?? '');
  // Whoever sees the count sees all that its unit holds, so a found asset that is out of sight has left.
  if (!asset) return line.outcome === 'found' ? { ...line, outcome: 'moved' } : line;
  const outcome = outcomeOfSighting(db, count, asset, line.seenAt ?? count.startedAt);
  return { ...line, ...listingOf(asset, count), outcome };
}

function unscanned(db: Reader, count: Stocktake, asset: Asset): Finding {
  const { startedAt } = count;
  const excused = !!asset.transferId || asset.createdAt > startedAt || changedPlaceSince(db, asset, startedAt);
  const unseen = {
    code: null,
    seenAt: null,
    seenBy: null,
    location: null,
    condition: null,
    movementId: null,
    undoneAt: null,
  };
  return { id: asset.id, outcome: excused ? 'moved' : 'missing', ...listingOf(asset, count), ...unseen };
}

/** The later of two sightings counts, but does not forget the condition that the earlier noted. */
function asOneSighting(a: Finding, b: Finding): Finding {
  const [later, earlier] = (a.seenAt ?? '') >= (b.seenAt ?? '') ? [a, b] : [b, a];
  return { ...later, condition: later.condition ?? earlier.condition };
}

/** One finding for each asset and each unknown code. It follows the register until the count is closed. */
export function findingsOf(db: Reader, count: Stocktake): readonly Finding[] {
  const lines = db.find('stocktakeLine', 'stocktakeId', count.id);
  if (count.status === 'closed') return lines;
  const findings = new Map<string, Finding>();
  for (const line of lines) {
    const finding = reviewed(db, count, line);
    // An asset may have been scanned by its label and by its tag.
    const key = finding.assetId ?? finding.id;
    const twin = findings.get(key);
    findings.set(key, twin ? asOneSighting(finding, twin) : finding);
  }
  for (const asset of db.find('asset', 'unitId', count.unitId)) {
    if (isHeld(asset, count) && !findings.has(asset.id)) findings.set(asset.id, unscanned(db, count, asset));
  }
  return [...findings.values()];
}

/** The sighting that a code has in a count already, whichever of its asset's codes was scanned. */
export function findingOfCode(
  db: Reader,
  countId: string,
  findings: readonly Finding[],
  code: string,
): Finding | undefined {
  const lineId = scannedLineId(countId, code);
  const assetId = assetByCode(db, code)?.id ?? db.get('stocktakeLine', lineId)?.assetId;
  return findings.find((each) => each.seenAt && (assetId ? each.assetId === assetId : each.id === lineId));
}

/** What one person has scanned, the latest first. */
export const latestSightings = (findings: readonly Finding[], userId: string): Finding[] =>
  findings
    .filter(({ seenBy }) => seenBy === userId)
    .sort((a, b) => compareKeys(a.seenAt ?? '', b.seenAt ?? ''))
    .reverse();

export type CountTotals = Record<CountOutcome | 'expected', number>;

export function totalsOf(findings: readonly Finding[]): CountTotals {
  const counts = countBy(findings, ({ outcome }) => outcome);
  const totals = Object.fromEntries(COUNT_OUTCOMES.map((each) => [each, counts.get(each) ?? 0])) as CountTotals;
  return { ...totals, expected: totals.found + totals.missing };
}

export const findingLabel = ({ tag, name, code }: Pick<Finding, 'tag' | 'name' | 'code'>): string =>
  tag ? `${tag} ${name}` : (code ?? '');

export const searchFindings = textSearch<Finding>((each) => [findingLabel(each), each.listedLocation, each.location]);

/** Room by room, so that what is still missing can be looked for in one round. */
export const findingsInOrder = (findings: readonly Finding[]): Finding[] =>
  [...findings].sort(
    (a, b) =>
      compareText(tidyRoom(a.listedLocation), tidyRoom(b.listedLocation)) ||
      compareText(a.tag ?? a.code ?? '', b.tag ?? b.code ?? ''),
  );

export const NO_CORRECTION = coded('correction.none', 'The count has no correction for this asset');

/** Why a misplaced asset can't be moved to the counted unit, or null if it can. */
export function correctionObstacle(db: Reader, count: Stocktake, finding: Finding): Message | null {
  const asset = db.get('asset', finding.assetId);
  if (finding.undoneAt) return coded('correction.undone', 'The correction was undone');
  if (finding.movementId) return coded('correction.acceptedAlready', 'The correction has been accepted already');
  if (finding.outcome !== 'misplaced' || !asset) return NO_CORRECTION;
  const movedSince = changedPlaceSince(db, asset, finding.seenAt ?? count.startedAt);
  return (
    moveObstacle(db, asset, count.unitId) ??
    (movedSince ? coded('correction.movedSince', 'The asset has been moved since it was scanned') : null)
  );
}

export const correctionsOf = (db: Reader, count: Stocktake, findings: readonly Finding[]): string[] =>
  findings.flatMap((each) =>
    each.outcome === 'misplaced' && each.assetId && !correctionObstacle(db, count, each) ? each.assetId : [],
  );

export const countsNewestFirst = (counts: readonly Stocktake[]): Stocktake[] =>
  [...counts].sort((a, b) => compareKeys(b.startedAt, a.startedAt));

/** The open ones first, and then the newest. */
export const countList = query((db, unitId: string | undefined) => {
  const counts = countsNewestFirst(db.all('stocktake').filter((count) => !unitId || count.unitId === unitId));
  return paged(counts.sort((a, b) => Number(!!a.closedAt) - Number(!!b.closedAt)));
});

export const openCounts = (db: Reader): Stocktake[] => db.all('stocktake').filter(({ status }) => status === 'open');

/** The id of the unit's open count, or else of its next one. Two people who start it offline arrive at the same. */
export function countIdFor(db: Reader, unitId: string): string {
  const counts = countsNewestFirst(db.find('stocktake', 'unitId', unitId));
  const open = counts.find(({ status }) => status === 'open');
  if (open) return open.id;
  let id = derivedId('stocktake', unitId, counts[0]?.id ?? '');
  while (db.get('stocktake', id)) id = derivedId('stocktake', unitId, id);
  return id;
}

/** The unit of a count, also of one that has been deleted. */
export const countedUnitId = (source: Source, countId: string): string | undefined =>
  source.get('stocktake', countId)?.unitId as string | undefined;
