import type { Transfer, TransferAnswer, TransferLine } from './model';

export const answersByAsset = ({ answers }: Transfer): Map<string, TransferAnswer> =>
  new Map(answers.flatMap((answer) => answer.assetIds.map((assetId) => [assetId, answer] as const)));

export function linesInTransit(transfer: Transfer): TransferLine[] {
  if (transfer.status !== 'in_transit') return [];
  const answered = answersByAsset(transfer);
  return transfer.lines.filter(({ assetId }) => !answered.has(assetId));
}
