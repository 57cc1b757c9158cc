import { coded, exportName, listTable, sortedList, t } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { messageOf } from '../../utils/errors';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useDocuments } from '../useDocuments';
import { useToday } from '../useToday';
import type { ListRows } from './useListRows';

export interface ExportTerms<Item> {
  /** What the list is narrowed to, for the file's name. */
  covers?: (string | undefined)[];
  /** Says what matches the filters and is not listed. The person is told before the file is made. */
  lacks?: string | false;
  /** Gets those from the server too, as far as it can. */
  fetchAll?: () => Promise<{ items: readonly Item[]; lacks?: string | false }>;
}

/** The tool that exports all that a list's filters leave, in its order and with every column. */
export function useListExport<Item>(
  { layout, every, order }: ListRows<Item>,
  { covers = [], lacks, fetchAll }: ExportTerms<Item>,
) {
  const today = useToday();
  const { exportCsv } = useDocuments();
  const { confirm } = useFeedback();
  const { complete } = useSyncStatus();
  const onPress = async () => {
    const got = (await fetchAll?.().catch((error: unknown) => ({
      items: every,
      lacks: `${lacks} ${messageOf(error)}`,
    }))) ?? { items: every, lacks };
    const items = order && got.items !== every ? sortedList(got.items, order) : got.items;
    const message = complete ? got.lacks : t('This device is still fetching your records.');
    const title = t('Export only {count, plural, one {# row} other {# rows}}?', { count: items.length });
    if (message && !(await confirm({ title, message, confirm: t('Export') }))) return;
    const name = exportName(layout.name, ...covers, today, message ? t(coded('export.partial', 'partial')) : undefined);
    await exportCsv(name, [layout.sheet?.(items) ?? listTable(items, layout.columns)]);
  };
  return every.length > 0 && ({ label: t('Export'), icon: 'download-outline', onPress } as const);
}
