import type { Intent } from '../../commands/make-op';
import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import type { CalendarDate } from '../../values/dates';
import { compareKeys } from '../../values/text';
import type { Asset, Loan, Transfer } from './model';
import { systemReason } from './system-reasons';

export type MoveIntent = Extract<Intent, readonly ['asset move' | 'transfer create', ...unknown[]]>;

export type LentAsset = Asset & { loan: Loan };

export const isLent = (asset: Asset): asset is LentAsset => asset.loan !== null;

/** One that is already on its way back is no longer chased. */
export const isLoanOverdue = ({ loan, transitToUnitId }: Asset, today: CalendarDate): boolean =>
  loan !== null && loan.returnBy < today && transitToUnitId !== loan.lenderUnitId;

/** The longest overdue first. */
export const overdueLoans = query((db, today: CalendarDate): LentAsset[] =>
  db
    .all('asset')
    .filter((asset): asset is LentAsset => isLoanOverdue(asset, today))
    .sort((a, b) => compareKeys(a.loan.returnBy, b.loan.returnBy)),
);

/** The move that takes a lent asset back to the room that it came from. */
export const loanReturn = ({ id, unitId, lastMovementId, loan }: LentAsset): MoveIntent => [
  'asset move',
  id,
  {
    fromUnitId: unitId,
    afterMovementId: lastMovementId,
    toUnitId: loan.lenderUnitId,
    ...systemReason('returned'),
  },
];

/** The assets of a transfer that are still on loan where it took them. */
export const stillLentOn = (db: Reader, { lines, fromUnitId, toUnitId }: Transfer): string[] =>
  lines.flatMap(({ assetId }) => {
    const asset = db.get('asset', assetId);
    return asset?.loan?.lenderUnitId === fromUnitId && asset.unitId === toUnitId && !asset.transferId ? assetId : [];
  });

/** The transfer that takes a lent load back, each asset to the room that it came from. */
export const loadReturn = (id: string, lent: Transfer, assetIds: string[]): MoveIntent => [
  'transfer create',
  id,
  {
    fromUnitId: lent.toUnitId,
    toUnitId: lent.fromUnitId,
    ...systemReason('returned'),
    withReceipt: lent.withReceipt,
    assetIds,
  },
];
