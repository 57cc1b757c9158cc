import { commands, likelySource, type Load, type Payload } from '@fmm/core';
import { useState } from 'react';
import { DestinationField, ReasonField, USUAL_REASON } from '../../components/assets/move-fields';
import { CheckField, ChoiceField, DateField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { LoadEditor } from '../../components/transfers/LoadEditor';
import { Section } from '../../components/ui/Card';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { handedOff } from '../../utils/hand-off';
import { newId } from '../../utils/new-id';

export function TransferFormScreen({ route }: ScreenProps<'TransferForm'>) {
  const { selection, from, start } = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const { save } = useChanges();
  const units = useUnitOptions('own');
  const [id] = useState(newId);
  // Kept outside the form, whose values would lose one of two codes that the camera reads in the same frame.
  const [load, setLoad] = useState<Load>({ assetIds: handedOff(selection), scans: [] });
  const [initial] = useState(() => ({
    fromUnitId: from ?? likelySource(db, load.assetIds) ?? (units.length === 1 ? units[0]?.value : null) ?? null,
    toUnitId: null,
    reason: USUAL_REASON,
    location: null,
    returnBy: null,
    withReceipt: false,
  }));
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
      onSaved={() => nav.replace('Transfer', { id })}
    >
      {({ fromUnitId }) => (
        <>
          <Section title="Where" icon="navigate">
            <ChoiceField name="fromUnitId" label="From" options={units} />
            <DestinationField fromUnitId={fromUnitId} />
            <CheckField
              name="withReceipt"
              label="Send with receipt"
              hint="The assets stay on your books, in transit, until the destination confirms them."
            />
          </Section>
          <LoadEditor load={load} setLoad={setLoad} start={start === 'everything' ? start : null} />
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
