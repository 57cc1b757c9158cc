import {
  assetCount,
  commands,
  custodianName,
  isReadyToApprove,
  isTransferLate,
  reasonOf,
  requestSummary,
  requestTitle,
  routeLabel,
  t,
  transferObstacle,
  transferTitle,
  userName,
  type MoveRequest,
} from '@fmm/core';
import { useState } from 'react';
import { TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { requestBadge } from '../../components/requests/request-look';
import { AssetLines } from '../../components/transfers/AssetLines';
import { transferBadges } from '../../components/transfers/transfer-look';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { RecordRow } from '../../components/ui/RecordRow';
import { useFeedback } from '../../context/FeedbackContext';
import { useApproval } from '../../hooks/requests/useApproval';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useOrganisation, useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export const RequestScreen = ({ route }: ScreenProps<'Request'>) => <RequestDetail id={route.params.id} />;

export function RequestDetail({ id }: { id: string }) {
  const request = useRecords().get('moveRequest', id);
  return request ? <Found request={request} /> : <NotFound entity="moveRequest" />;
}

function WhatCameOfIt({ request: { id, note } }: { request: MoveRequest }) {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const { timeZone } = useOrganisation();
  const transfer = db.get('transfer', id);
  if (!transfer) return note && <Callout tone="red">{note}</Callout>;
  return (
    <RecordRow
      icon="paper-plane"
      tone="violet"
      title={transferTitle(transfer)}
      subtitle={routeLabel(db, transfer)}
      facts={[assetCount(transfer.lines.length)]}
      badges={transferBadges(transfer, isTransferLate(transfer, today, timeZone))}
      onPress={() => nav.push('Transfer', { id })}
    />
  );
}

function AssetsAsked({ request: { lines, status, unitId, toUnitId } }: { request: MoveRequest }) {
  const db = useRecords();
  return (
    <AssetLines
      lines={lines}
      about={({ assetId }) => {
        const asset = status === 'waiting' && db.get('asset', assetId);
        const problem = asset && transferObstacle(db, asset, { fromUnitId: unitId, toUnitId });
        return { problem: problem ? t(problem) : null };
      }}
    />
  );
}

function Found({ request }: { request: MoveRequest }) {
  const { id, status, terms, closedBy, closedAt } = request;
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const approval = useApproval();
  const { confirm } = useFeedback();
  const { allows, perform, save } = useChanges();
  const [declining, setDeclining] = useState(false);
  const decides = useRoleMay()('moveRequest approve') && status === 'waiting';
  const withdraw = async () => {
    if (
      await confirm({
        title: t('Withdraw this request?'),
        message: requestSummary(db, request),
        confirm: t('Withdraw'),
      })
    )
      await perform(t('Request withdrawn'), ['moveRequest withdraw', id, {}]);
  };

  return (
    <DetailFrame
      icon="hand-right"
      title={requestTitle(request)}
      subtitle={requestSummary(db, request)}
      badges={[requestBadge(status)]}
      pending={db.isPending('moveRequest', id)}
      actions={[
        decides && { ...approval(request), icon: 'checkmark', kind: 'primary' },
        decides &&
          isReadyToApprove(request) && {
            label: t('Approve with changes'),
            onPress: () => nav.navigate('TransferForm', { request: id }),
          },
        decides && { label: t('Decline'), icon: 'close', onPress: () => setDeclining(true) },
        allows(['moveRequest withdraw', id, {}]) && {
          label: t('Withdraw'),
          icon: 'arrow-undo-outline',
          onPress: withdraw,
        },
      ]}
    >
      <WhatCameOfIt request={request} />
      <Section title={t('Details')} icon="information">
        {request.lines.length > 0 && <InfoRow icon="chatbox-outline" label={t('Reason')} value={reasonOf(request)} />}
        <InfoRow icon="location-outline" label={t('Room at the destination')} value={terms.location} />
        <InfoRow
          icon="id-card-outline"
          label={t('New custodian')}
          value={terms.custodianId && custodianName(db, terms.custodianId)}
        />
        <InfoRow icon="calendar-outline" label={t('Date of the move')} value={format.date(terms.movedAt ?? null)} />
        <InfoRow icon="hourglass-outline" label={t('Return by')} value={format.date(terms.returnBy ?? null)} />
        <InfoRow
          icon="person-outline"
          label={t('Asked by')}
          value={dotted(userName(db, request.createdBy), format.time(request.createdAt))}
        />
        <InfoRow
          icon="checkmark-done-outline"
          label={t('Closed by')}
          value={closedBy && dotted(userName(db, closedBy), format.time(closedAt))}
        />
      </Section>
      {request.lines.length > 0 && <AssetsAsked request={request} />}
      {declining && (
        <FormSheet
          title={t('Decline the request')}
          saveLabel={t('Decline')}
          initial={{ reason: '' }}
          schema={commands['moveRequest decline'].payload}
          onSave={(values) => save(['moveRequest decline', id, values])}
          onClose={() => setDeclining(false)}
        >
          <TextField name="reason" label={t('Reason')} hint={t('Whoever asked will read this.')} multiline autoFocus />
        </FormSheet>
      )}
    </DetailFrame>
  );
}
