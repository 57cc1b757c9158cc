import type { Table } from '../../documents/table';
import { reasonOf } from '../../language/reasons';
import { t } from '../../language/translate';
import type { LeftOutLine } from './model';

/** The assets that a paper was meant to have and hasn't, each with its reason. */
export const leftOutTable = (title: string, lines: readonly LeftOutLine[]): Table => ({
  title,
  columns: [{ title: t('Asset') }, { title: t('Reason') }],
  rows: lines.map((line) => [line.label ?? t('Unknown asset'), reasonOf(line)]),
});
