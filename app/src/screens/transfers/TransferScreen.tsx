import {
  answerTitle,
  assetCount,
  assetLabel,
  custodianName,
  isTransferLate,
  isTurnedBack,
  reasonOf,
  routeLabel,
  t,
  totalValueCents,
  trackedLines,
  transferTitle,
  unitName,
  userName,
  type Transfer,
} from '@fmm/core';
import { useMemo } from 'react';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { PaperSection } from '../../components/papers/PaperSection';
import { AssetLines } from '../../components/transfers/AssetLines';
import { LeftOutLines } from '../../components/transfers/LeftOutLines';
import { lineBadge, transferBadges } from '../../components/transfers/transfer-look';
import { Badge } from '../../components/ui/Badge';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { InfoRow } from '../../components/ui/InfoRow';
import { Timeline, type TimelineEntry } from '../../components/ui/Timeline';
import { usePaper } from '../../hooks/papers/usePaper';
import { answerIntent } from '../../hooks/transfers/useAnswers';
import { useLoadReturn } from '../../hooks/transfers/useLoadReturn';
import { useChanges } from '../../hooks/useChanges';
import { useDocuments } from '../../hooks/useDocuments';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import { dotted } from '../../utils/lists';

export const TransferScreen = ({ route }: ScreenProps<'Transfer'>) => <TransferDetail id={route.params.id} />;

export function TransferDetail({ id }: { id: string }) {
  const transfer = useRecords().get('transfer', id);
  return transfer ? <Found key={id} transfer={transfer} /> : <NotFound entity="transfer" />;
}

function Steps({ transfer }: { transfer: Transfer }) {
  const db = useRecords();
  const format = useFormat();
  const assets = assetCount(transfer.lines.length);
  const sent: TimelineEntry = {
    key: 'sent',
    icon: 'paper-plane',
    tone: 'blue',
    title: transfer.withReceipt ? t('Sent {assets} with receipt', { assets }) : t('Sent {assets}', { assets }),
    byline: dotted(userName(db, transfer.createdBy), format.time(transfer.createdAt)),
  };
  const answers = transfer.answers.map(({ outcome, assetIds, note, userId, at }, step): TimelineEntry => ({
    key: String(step),
    icon: outcome === 'received' ? 'checkmark' : 'hand-left',
    tone: lineBadge(outcome).tone,
    title: answerTitle(outcome, assetIds.length),
    detail: note,
    byline: dotted(userName(db, userId), format.time(at)),
  }));
  const undone = transfer.undone.map(({ assetId, userId, at }): TimelineEntry => {
    const line = transfer.lines.find((each) => each.assetId === assetId);
    return {
      key: assetId,
      icon: 'arrow-undo',
      tone: lineBadge('undone').tone,
      title: t('Move undone'),
      detail: line && assetLabel(line),
      byline: dotted(userName(db, userId), format.time(at)),
    };
  });
  return (
    <Section title={t('History')} icon="time" tone="green">
      <Timeline entries={[sent, ...answers, ...undone].reverse()} empty="" />
    </Section>
  );
}

function Found({ transfer }: { transfer: Transfer }) {
  const { id, leftOut } = transfer;
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const { timeZone } = useOrganisation();
  const { desktop } = useWidthClass();
  const { allows } = useChanges();
  const { print, exportPdf } = useDocuments();
  const returnLoad = useLoadReturn(transfer);
  const late = isTransferLate(transfer, useToday(), timeZone);
  const { lines, waiting } = useMemo(() => {
    const all = trackedLines(transfer);
    const inTransit = all.filter(({ state }) => state === 'in_transit');
    const turnedBack = all.filter(isTurnedBack);
    return { lines: [...new Set([...inTransit, ...turnedBack, ...all])], waiting: inTransit };
  }, [transfer]);
  const sample = waiting.slice(0, 1).map(({ assetId }) => assetId);
  const handover = usePaper('transfer', transfer).printable;

  return (
    <DetailFrame
      icon="paper-plane"
      title={transferTitle(transfer)}
      subtitle={routeLabel(db, transfer)}
      badges={transferBadges(transfer, late)}
      pending={db.isPending('transfer', id)}
      tools={[
        {
          label: t('Export PDF'),
          icon: 'download-outline',
          onPress: () => exportPdf(`transfer-${transfer.number ?? 'pending'}`, handover),
        },
      ]}
      actions={[
        allows(answerIntent('refuse', id, sample)) && {
          label: t('Receive or refuse'),
          icon: 'checkmark-done',
          kind: 'primary',
          onPress: () => nav.navigate('TransferReceipt', { id }),
        },
        returnLoad,
        { label: t('Print handover'), icon: 'print-outline', onPress: () => print(handover) },
        allows(answerIntent('recall', id, sample)) && {
          label: t('Recall'),
          icon: 'arrow-undo-outline',
          onPress: () => nav.navigate('TransferRecall', { id }),
        },
      ]}
    >
      {waiting.length > 0 && (
        <Callout tone={late || transfer.answers.length > 0 ? 'amber' : 'blue'}>
          {t(
            '{count, number} of {total, plural, one {# asset} other {# assets}} not yet received, and still on the books of {unit}.',
            { count: waiting.length, total: lines.length, unit: unitName(db, transfer.fromUnitId) },
          )}
        </Callout>
      )}
      <Columns
        first={
          <>
            <Section title={t('Details')} icon="information">
              <InfoRow icon="chatbox-outline" label={t('Reason')} value={reasonOf(transfer)} />
              <InfoRow icon="location-outline" label={t('Room at the destination')} value={transfer.location} />
              <InfoRow
                icon="id-card-outline"
                label={t('New custodian')}
                value={transfer.custodianId && custodianName(db, transfer.custodianId)}
              />
              <InfoRow icon="hourglass-outline" label={t('Return by')} value={format.date(transfer.returnBy)} />
              <InfoRow
                icon="cash-outline"
                label={t('Value handed over')}
                value={format.money(totalValueCents(lines.filter((line) => !isTurnedBack(line))) || null)}
              />
            </Section>
            {desktop && <PaperSection kind="transfer" source={transfer} />}
            {desktop && <Steps transfer={transfer} />}
          </>
        }
        second={
          <>
            <LeftOutLines title={t('Not sent')} lines={leftOut} />
            <AssetLines
              lines={lines}
              about={(line) => ({
                detail: dotted(format.money(line.valueCents), line.answer?.note),
                trailing: <Badge {...lineBadge(line.state)} />,
              })}
            />
            {!desktop && <PaperSection kind="transfer" source={transfer} />}
            {!desktop && <Steps transfer={transfer} />}
          </>
        }
      />
    </DetailFrame>
  );
}
