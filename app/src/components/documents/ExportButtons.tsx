import { t } from '@fmm/core';
import { readyToMake, useDocuments, type Paper } from '../../hooks/useDocuments';
import { useWidthClass } from '../../theme';
import { ButtonRow } from '../ui/Button';

/** `document` is called only when someone exports, so a long one costs nothing until then. */
export function ExportButtons({ name, document }: { name: string; document: Paper }) {
  const { exportPdf, exportCsv } = useDocuments();
  const { rail } = useWidthClass();
  return (
    <ButtonRow
      snug={rail}
      actions={[
        { label: t('Export PDF'), icon: 'document-text-outline', onPress: () => exportPdf(name, document) },
        {
          label: t('Export CSV'),
          icon: 'grid-outline',
          onPress: async () => exportCsv(name, (await readyToMake(document))().tables),
        },
      ]}
    />
  );
}
