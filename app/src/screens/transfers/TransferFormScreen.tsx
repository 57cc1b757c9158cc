import {
  coded,
  commands,
  field,
  permittedMove,
  requestSummary,
  requestTitle,
  transferAsked,
  wayToMove,
  type MoveRequest,
  likelySource,
  t,
  type Load,
  type Payload,
} from '@fmm/core';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import {
  ApprovalNote,
  DestinationField,
  ReasonField,
  ReceiptField,
  ReturnField,
  USUAL_REASON,
} from '../../components/assets/move-fields';
import { NextCustodianField } from '../../components/custody/CustodianField';
import { ChoiceField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { TransferRoomFields } from '../../components/rooms/TransferRoomFields';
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

export function TransferFormScreen({ route }: ScreenProps<'TransferForm' | 'Move'>) {
  const { selection, from, start, ask, request: requestId } = route.params ?? {};
  const request = useRecords().get('moveRequest', requestId);
  const selected = justHandedOff(selection);
  const drafts = useTransferDrafts();
  if (!drafts) return null;
  if (requestId && !request) return <NotFound entity="moveRequest" />;
  const draft = drafts.find(({ id, values }) =>
    request ? id === request.id : selected.length === 0 && (!from || from === values.fromUnitId),
  );
  return (
    <TransferForm
      draft={draft}
      selected={selected}
      from={from}
      everything={start === 'everything'}
      ask={!!ask}
      request={request}
    />
  );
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
    <TransferRoomFields />
    <NextCustodianField />
    <ReturnField />
  </Section>
);

const sendAwaySchema = () =>
  commands['transfer create'].payload.shape({ toUnitId: field.id('Destination').nullable() });

interface TransferFormProps {
  draft: TransferDraft | undefined;
  selected: readonly string[];
  from: string | undefined;
  everything: boolean;
  ask: boolean;
  request: MoveRequest | undefined;
}

function TransferForm({ draft, selected, from, everything, ask, ...given }: TransferFormProps) {
  const nav = useNav();
  const db = useRecords();
  const { save } = useChanges();
  const { desktop } = useWidthClass();
  const units = useUnitOptions('own');
  const [id] = useState(given.request?.id ?? draft?.id ?? newId);
  // A draft that has a request's id is the answer to it, however it was opened again.
  const [request] = useState(() => db.get('moveRequest', id));
  const [{ assetIds: askedFor, ...asked }] = useState(() =>
    request ? transferAsked(db, request) : { assetIds: undefined },
  );
  const asks = ask || wayToMove(db) === 'request';
  const { drop } = useDraftKeeper();
  // Kept outside the form, whose values would lose one of two codes that the camera reads in the same frame.
  const [load, setLoad] = useState<Load>({
    assetIds: draft?.assetIds ?? askedFor ?? selected,
    scans: draft?.scans ?? [],
  });
  const [initial] = useState(
    () =>
      draft?.values ?? {
        fromUnitId: from ?? likelySource(db, load.assetIds) ?? onlyUnit(units),
        toUnitId: null,
        reason: t(USUAL_REASON),
        location: null,
        returnBy: null,
        withReceipt: false,
        ...asked,
        // The form has no field for an earlier date that was asked for.
        movedAt: null,
      },
  );
  const toPayload = (values: object) => ({ ...values, assetIds: load.assetIds }) as Payload<'transfer create'>;
  const send = (values: object) => {
    const payload = toPayload(values);
    if (request)
      return save([
        'moveRequest approve',
        id,
        { ...payload, withReceipt: payload.withReceipt || wayToMove(db) === 'receipt' },
      ]);
    return save(asks ? ['moveRequest create', id, payload] : permittedMove(db, ['transfer create', id, payload], id));
  };

  return (
    <FormFrame
      title={request ? requestTitle(request) : t('Move assets')}
      subtitle={request ? requestSummary(db, request) : t('From one unit to another')}
      width={desktop ? 'page' : 'form'}
      saveLabel={request ? t('Approve') : asks ? t('Send request') : t('Send transfer')}
      initial={initial}
      schema={asks ? sendAwaySchema() : commands['transfer create'].payload}
      toPayload={toPayload}
      holdsWork={load.assetIds.length > 0}
      onSave={send}
      onSaved={() => {
        drop(id);
        if (asks) nav.replace('Request', { id });
        else nav.replace('Transfer', { id });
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
          {asks && <ApprovalNote />}
          <Columns
            first={
              <>
                <Section title={t('Where')} icon="navigate">
                  <ChoiceField name="fromUnitId" label={t(coded('route.from', 'From'))} options={units} />
                  <DestinationField fromUnitId={fromUnitId} of="transfers" optional={asks} />
                  <ReceiptField />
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
