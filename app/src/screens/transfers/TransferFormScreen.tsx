import { coded, commands, likelySource, t, type Load, type Payload } from '@fmm/core';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { DestinationField, ReasonField, ReturnField, USUAL_REASON } from '../../components/assets/move-fields';
import { CheckField, ChoiceField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { LoadEditor } from '../../components/transfers/LoadEditor';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { useDraftKeeper, useTransferDrafts, type TransferDraft } from '../../hooks/transfers/useTransferDrafts';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import { justHandedOff } from '../../utils/hand-off';
import { newId } from '../../utils/new-id';

export function TransferFormScreen({ route }: ScreenProps<'TransferForm'>) {
  const { selection, from, start } = route.params ?? {};
  const selected = justHandedOff(selection);
  const drafts = useTransferDrafts();
  if (!drafts) return null;
  const draft = drafts.find(({ values }) => selected.length === 0 && (!from || from === values.fromUnitId));
  return <TransferForm draft={draft} selected={selected} from={from} everything={start === 'everything'} />;
}

/** Keeps the transfer on the device for as long as it has assets on it. */
function KeepDraft({ id, load }: { id: string; load: Load }) {
  const { values } = useFormikContext<TransferDraft['values']>();
  const { keep, drop } = useDraftKeeper();
  useEffect(
    () => (load.assetIds.length > 0 ? keep({ id, values, ...load }) : drop(id)),
    [keep, drop, id, values, load],
  );
  return null;
}

const Why = () => (
  <Section title={t('Why')} icon="document-text" tone="green">
    <ReasonField />
    <TextField name="location" label={t('Room at the destination (optional)')} />
    <ReturnField />
  </Section>
);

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
  const { desktop } = useWidthClass();
  const units = useUnitOptions('own');
  const [id] = useState(draft?.id ?? newId);
  const { drop } = useDraftKeeper();
  // Kept outside the form, whose values would lose one of two codes that the camera reads in the same frame.
  const [load, setLoad] = useState<Load>({ assetIds: draft?.assetIds ?? selected, scans: draft?.scans ?? [] });
  const [initial] = useState(
    () =>
      draft?.values ?? {
        fromUnitId: from ?? likelySource(db, load.assetIds) ?? onlyUnit(units),
        toUnitId: null,
        reason: t(USUAL_REASON),
        location: null,
        returnBy: null,
        withReceipt: false,
      },
  );
  const toPayload = (values: object) => ({ ...values, assetIds: load.assetIds }) as Payload<'transfer create'>;

  return (
    <FormFrame
      title={t('New transfer')}
      subtitle={t('Several assets, from one unit to another')}
      width={desktop ? 'page' : 'form'}
      saveLabel={t('Send transfer')}
      initial={initial}
      schema={commands['transfer create'].payload}
      toPayload={toPayload}
      holdsWork={load.assetIds.length > 0}
      onSave={(values) => save(['transfer create', id, toPayload(values)])}
      onSaved={() => {
        drop(id);
        nav.replace('Transfer', { id });
      }}
      onDiscard={() => drop(id)}
    >
      {({ fromUnitId }) => (
        <>
          <KeepDraft id={id} load={load} />
          {draft && (
            <Callout>
              {t('This is the transfer that you had not sent. To start afresh, go back and discard it.')}
            </Callout>
          )}
          <Columns
            first={
              <>
                <Section title={t('Where')} icon="navigate">
                  <ChoiceField name="fromUnitId" label={t(coded('route.from', 'From'))} options={units} />
                  <DestinationField fromUnitId={fromUnitId} of="transfers" />
                  <CheckField
                    name="withReceipt"
                    label={t('Send with receipt')}
                    hint={t('The assets stay on your books, in transit, until the destination confirms them.')}
                  />
                </Section>
                {desktop && <Why />}
              </>
            }
            second={
              <>
                <LoadEditor load={load} setLoad={setLoad} start={everything && !draft ? 'everything' : null} />
                {!desktop && <Why />}
              </>
            }
          />
        </>
      )}
    </FormFrame>
  );
}
