import { t } from '../../language/translate';
import { recordNotFound } from '../../records/entity-names';
import type { Reader } from '../../records/types';
import { countBy, groupBy } from '../../values/collections';
import { assetByCode, assetLabel } from './codes';
import type { Asset, Transfer } from './model';
import { moveObstacle } from './perform-move';
import { transferObstacle, type TransferEnds } from './send-transfer';
import { trackedLines } from './transfers';

interface ScanResult {
  /** The asset's tag and name, or the code itself if no asset has it. */
  label: string;
  verdict: 'added' | 'repeat' | 'refused';
  reason?: string;
}

/** Assets gathered for sending or receiving, with what became of each scanned code. Both are oldest first. */
export interface Load {
  assetIds: readonly string[];
  scans: readonly ScanResult[];
}

export const EMPTY_LOAD: Load = { assetIds: [], scans: [] };

function scanInto(db: Reader, load: Load, codes: readonly string[], objection: (asset: Asset) => string | null): Load {
  const assetIds = new Set(load.assetIds);
  const scans = codes.map((code): ScanResult => {
    const asset = assetByCode(db, code);
    if (!asset) return { label: code, verdict: 'refused', reason: t(recordNotFound('asset')) };
    const label = assetLabel(asset);
    if (assetIds.has(asset.id)) return { label, verdict: 'repeat', reason: t('Already on the list') };
    const reason = objection(asset);
    if (reason) return { label, verdict: 'refused', reason };
    assetIds.add(asset.id);
    return { label, verdict: 'added' };
  });
  return { assetIds: [...assetIds], scans: load.scans.concat(scans) };
}

/** What is left to do once some assets have been dealt with. */
export function loadWithout(load: Load, done: readonly string[]): Load {
  const answered = new Set(done);
  const assetIds = load.assetIds.filter((id) => !answered.has(id));
  return assetIds.length > 0 ? { assetIds, scans: [] } : EMPTY_LOAD;
}

/** The unit that holds most of these assets. */
export function likelySource(db: Reader, assetIds: readonly string[]): string | null {
  const counts = countBy(assetIds, (id) => db.get('asset', id)?.unitId);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}

/** Those of these assets that can go to a unit, as one load for each unit that holds some. */
export function loadsByUnit(db: Reader, assetIds: readonly string[], toUnitId: string | null) {
  const going = assetIds
    .flatMap((id) => db.get('asset', id) ?? [])
    .filter((asset) => !moveObstacle(db, asset, toUnitId));
  return [...groupBy(going, ({ unitId }) => unitId)].map(([fromUnitId, assets]) => ({
    fromUnitId,
    assetIds: assets.map(({ id }) => id),
  }));
}

/** With no source chosen, the first asset decides it. */
export function scanToSend(db: Reader, load: Load, codes: readonly string[], ends: TransferEnds): Load {
  let fromUnitId = ends.fromUnitId ?? likelySource(db, load.assetIds);
  return scanInto(db, load, codes, (asset) => {
    const obstacle = transferObstacle(db, asset, { ...ends, fromUnitId });
    if (!obstacle) fromUnitId = asset.unitId;
    return obstacle && t(obstacle);
  });
}

export function scanToAnswer(db: Reader, load: Load, codes: readonly string[], transfer: Transfer): Load {
  const states = new Map(trackedLines(transfer).map(({ assetId, state }) => [assetId, state]));
  return scanInto(db, load, codes, ({ id }) => {
    const state = states.get(id);
    if (!state) return t('Not on this transfer');
    return state === 'in_transit'
      ? null
      : t(
          'Already {state, select, received {received} refused {refused} recalled {recalled} undone {undone} other {moved}}',
          { state },
        );
  });
}
