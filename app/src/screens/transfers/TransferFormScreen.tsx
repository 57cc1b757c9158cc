import { commands, likelySource, type Load, type Payload } from '@fmm/core';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { DestinationField, ReasonField, USUAL_REASON } from '../../components/assets/move-fields';
import { CheckField, ChoiceField, DateField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { LoadEditor } from '../../components/transfers/LoadEditor';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { useDraftKeeper, useTransferDrafts, type TransferDraft } from '../../hooks/transfers/useTransferDrafts';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { handedOff } from '../../utils/hand-off';
import { newId } from '../../utils/new-id';

export function TransferFormScreen({ route }: ScreenProps<'TransferForm'>) {
  const { selection, from, start } = route.params ?? {};
  const selected = handedOff(selection);
  const drafts = useTransferDrafts();
  if (!drafts) return null;
  const draft = drafts.find(({ values }) => selected.length === 0 && (!from || from === values.fromUnitId));
  return <TransferForm draft={draft} selected={selected} from={from} everything={start === 'everything'} />;
}

function KeepDraft({ id, assetIds }: Omit<TransferDraft, 'values'>) {
  const { values } = useFormikContext<TransferDraft['values']>();
  const { keep } = useDraftKeeper(id);
  useEffect(() => keep(values, assetIds), [keep, values, assetIds]);
  return null;
}

interface TransferFormProps {
  draft: TransferDraft | undefined;
  selected: readonly string[];
  from: string | undefined;
  everything: boolean;
}

function TransferForm({ draft, selected, from, everything }: TransferFormProps) {
  const nav = useNav();
  const db = useRecords();
  const { save } = useChanges();
  const units = useUnitOptions('own');
  const [id] = useState(draft?.id ?? newId);
  const { drop } = useDraftKeeper(id);
  // Kept outside the form, whose values would lose one of two codes that the camera reads in the same frame.
  const [load, setLoad] = useState<Load>({ assetIds: draft?.assetIds ?? selected, scans: [] });
  const [initial] = useState(
    () =>
      draft?.values ?? {
        fromUnitId: from ?? likelySource(db, load.assetIds) ?? onlyUnit(units),
        toUnitId: null,
        reason: USUAL_REASON,
        location: null,
        returnBy: null,
        withReceipt: false,
      },
  );
  const toPayload = (values: object) => ({ ...values, assetIds: load.assetIds }) as Payload<'transfer create'>;

  return (
    <FormFrame
      title="New transfer"
      subtitle="Several assets, from one unit to another"
      saveLabel="Send transfer"
      initial={initial}
      schema={commands['transfer create'].payload}
      toPayload={toPayload}
      holdsWork={load.assetIds.length > 0}
      onSave={(values) => save(['transfer create', id, toPayload(values)])}
      onSaved={() => {
        drop();
        nav.replace('Transfer', { id });
      }}
      onDiscard={drop}
    >
      {({ fromUnitId }) => (
        <>
          <KeepDraft id={id} assetIds={load.assetIds} />
          {draft && (
            <Callout>This is the transfer that you had not sent. To start afresh, go back and discard it.</Callout>
          )}
          <Section title="Where" icon="navigate">
            <ChoiceField name="fromUnitId" label="From" options={units} />
            <DestinationField fromUnitId={fromUnitId} />
            <CheckField
              name="withReceipt"
              label="Send with receipt"
              hint="The assets stay on your books, in transit, until the destination confirms them."
            />
          </Section>
          <LoadEditor load={load} setLoad={setLoad} start={everything && !draft ? 'everything' : null} />
          <Section title="Why" icon="document-text" tone="green">
            <ReasonField />
            <TextField name="location" label="Room at the destination (optional)" />
            <DateField name="returnBy" label="Return by (optional)" hint="A return date makes this a loan." />
          </Section>
        </>
      )}
    </FormFrame>
  );
}
