import {
  attachmentName,
  commands,
  keyedLines,
  lineEditsBetween,
  SHEET_MIMES,
  t,
  type BudgetLine,
  type Intent,
  type KeyedLine,
} from '@fmm/core';
import { FileView } from '../../components/attachments/FileView';
import { ExtractionReview } from '../../components/contracts/ExtractionReview';
import { LineEditor } from '../../components/contracts/LineEditor';
import { OrderField } from '../../components/contracts/OrderField';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { Grid } from '../../components/ui/Grid';
import { Stack } from '../../components/ui/Stack';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import { dotted } from '../../utils/lists';
import { newId } from '../../utils/new-id';

// A line from the file is known by its row, so two people who accept the same file don't double it.
const withKey = (line: BudgetLine & { key?: string; row?: number }): KeyedLine => ({
  ...line,
  key: line.key ?? (line.row ? ['row', line.row].join(' ') : newId()),
});

export function BudgetFormScreen({ route }: ScreenProps<'BudgetForm'>) {
  const nav = useNav();
  const db = useRecords();
  const { save } = useChanges();
  const { desktop } = useWidthClass();
  const {
    id,
    editing,
    record: budget,
    initial,
    missing,
    intentFor,
  } = useRecordForm('budget', route.params?.id, (stored) => ({
    contractId: stored?.contractId ?? route.params?.contractId,
    lines: stored ? keyedLines(stored) : [],
    workOrderId: stored?.workOrderId ?? null,
  }));
  const contract = db.get('contract', initial.contractId);
  if (missing || !contract) return <NotFound entity={editing ? 'budget' : 'contract'} />;

  const intentOf = (values: typeof initial): Intent => {
    if (!editing) return intentFor(values);
    const { lines, workOrderId } = values;
    const order = workOrderId !== initial.workOrderId && { workOrderId };
    return ['budget update', id, { ...order, ...lineEditsBetween(initial.lines, lines.map(withKey)) }];
  };
  const { currency } = contract;
  const source = db.get('attachment', budget?.sourceAttachmentId);
  const isSheet = !!source && SHEET_MIMES.includes(source.mime);
  const beside = !!source && !isSheet;
  return (
    <FormFrame
      title={source ? t('Review budget') : editing ? t('Edit budget') : t('New budget')}
      subtitle={dotted(contract.supplierName, source && attachmentName(source))}
      saveLabel={t('Accept lines')}
      width={beside ? 'page' : 'form'}
      initial={initial}
      schema={commands['budget create'].payload}
      onSave={async (values) =>
        values.lines.length > 0 ? save(intentOf(values)) : { saved: false, reason: t('Add at least one line') }
      }
      onSaved={() => nav.popTo('Budget', { id })}
    >
      {source && isSheet ? (
        <ExtractionReview source={source} currency={currency} />
      ) : source ? (
        <Grid columns={desktop ? 2 : 1}>
          <FileView attachment={source} height={desktop ? 620 : 340} />
          <Stack>
            <LineEditor currency={currency} />
          </Stack>
        </Grid>
      ) : (
        <LineEditor currency={currency} />
      )}
      <OrderField />
    </FormFrame>
  );
}
