import { attachmentName, commands, SHEET_MIMES, type BudgetLine } from '@fmm/core';
import { useState } from 'react';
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
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import { changedFields } from '../../utils/form-values';
import { dotted } from '../../utils/lists';
import { newId } from '../../utils/new-id';

export function BudgetFormScreen({ route }: ScreenProps<'BudgetForm'>) {
  const nav = useNav();
  const db = useRecords();
  const { save } = useChanges();
  const { desktop } = useWidthClass();
  const editing = route.params?.id !== undefined;
  const [id] = useState(route.params?.id ?? newId);
  const budget = db.get('budget', id);
  const contract = db.get('contract', budget?.contractId ?? route.params?.contractId);
  const [initial] = useState({
    lines: budget?.lines ?? ([] as BudgetLine[]),
    workOrderId: budget?.workOrderId ?? null,
  });
  if (!contract || (editing && !budget)) return <NotFound what={editing ? 'Budget' : 'Contract'} />;

  const { currency } = contract;
  const source = db.get('attachment', budget?.sourceAttachmentId);
  const isSheet = !!source && SHEET_MIMES.includes(source.mime);
  const beside = !!source && !isSheet;
  return (
    <FormFrame
      title={source ? 'Review budget' : editing ? 'Edit budget' : 'New budget'}
      subtitle={dotted(contract.supplierName, source && attachmentName(source))}
      saveLabel="Accept lines"
      width={beside ? 'page' : 'form'}
      initial={initial}
      schema={commands['budget update'].payload}
      onSave={async (values) => {
        if (values.lines.length === 0) return { saved: false, reason: 'Add at least one line' };
        return editing
          ? save(['budget update', id, changedFields(initial, values)])
          : save(['budget create', id, { ...values, contractId: contract.id }]);
      }}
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
