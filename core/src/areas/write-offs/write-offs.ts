import { reasonOf } from '../../language/reasons';
import { t } from '../../language/translate';
import { paged, query } from '../../records/query';
import { oncePerList } from '../../values/collections';
import { compareKeys } from '../../values/text';
import { textSearch } from '../../values/text-search';
import type { WriteOff, WriteOffLine, WriteOffReversal } from './model';

export const writeOffTitle = ({ number }: Pick<WriteOff, 'number'>): string =>
  number === null ? t('Write-off (number pending)') : t('Write-off #{number}', { number });

export const reversedIds = oncePerList(
  (reversals: readonly WriteOffReversal[]): ReadonlySet<string> =>
    new Set(reversals.flatMap(({ assetIds }) => assetIds)),
);

/** The lines that have not been reversed. */
export const standingLines = ({ lines, reversals }: WriteOff): WriteOffLine[] =>
  lines.filter(({ assetId }) => !reversedIds(reversals).has(assetId));

export const searchWriteOffs = textSearch<WriteOff>((writeOff) => [
  `#${writeOff.number ?? ''}`,
  reasonOf(writeOff),
  writeOff.reference,
  ...writeOff.lines.map(({ tag, name }) => `${tag} ${name}`),
]);

const newestFirst = query((db) =>
  [...db.all('writeOff')].sort((a, b) => compareKeys(b.date, a.date) || compareKeys(b.createdAt, a.createdAt)),
);

export const writeOffList = query((db, words: string) => {
  const all = newestFirst(db);
  return { isEmpty: all.length === 0, shown: paged(searchWriteOffs(all, words)) };
});
