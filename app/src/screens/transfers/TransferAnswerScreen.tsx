import {
  assetLabel,
  linesInTransit,
  loadWithout,
  routeLabel,
  scanToAnswer,
  t,
  transferTitle,
  type Transfer,
} from '@fmm/core';
import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { NextCustodianPill } from '../../components/custody/custodian-pills';
import { NotFound } from '../../components/frames/NotFound';
import { PageFrame } from '../../components/frames/PageFrame';
import { LINES_AT_FIRST } from '../../components/transfers/LineRow';
import { LoadScanner } from '../../components/transfers/LoadScanner';
import { ButtonRow } from '../../components/ui/Button';
import { Card, Section } from '../../components/ui/Card';
import { CheckRow } from '../../components/ui/CheckRow';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ShortList } from '../../components/ui/ShortList';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { answerIntent, useAnswers, type Verb } from '../../hooks/transfers/useAnswers';
import { useTicks } from '../../hooks/transfers/useTicks';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';

const allAnswered = () =>
  ({
    icon: 'checkmark-done',
    title: t('Nothing left in transit'),
    message: t('Every asset on this transfer is accounted for.'),
  }) as const;

const unconfirmed = () => ({
  title: t('Leave without confirming?'),
  message: t('Nothing changes until you confirm. This device keeps your ticks for when you come back.'),
  confirm: t('Leave'),
});

export const TransferReceiptScreen = ({ route }: ScreenProps<'TransferReceipt'>) => (
  <Answering id={route.params.id} title={t('Receive')} verbs={['refuse', 'receive']} />
);

export const TransferRecallScreen = ({ route }: ScreenProps<'TransferRecall'>) => (
  <Answering id={route.params.id} title={t('Recall')} verbs={['recall']} />
);

interface AnsweringProps {
  title: string;
  verbs: [Verb, ...Verb[]];
}

function Answering({ id, ...props }: AnsweringProps & { id: string }) {
  const transfer = useRecords().get('transfer', id);
  return transfer ? <Ticking key={id} transfer={transfer} {...props} /> : <NotFound entity="transfer" />;
}

function Ticking({ transfer, title, verbs }: AnsweringProps & { transfer: Transfer }) {
  const nav = useNav();
  const db = useRecords();
  const { desktop } = useWidthClass();
  const { objection } = useChanges();
  const { confirm } = useFeedback();
  const [load, setLoad] = useTicks(transfer.id, verbs.join('-'));
  const [custodianId, setCustodianId] = useState(transfer.custodianId);
  const waiting = useMemo(() => linesInTransit(transfer), [transfer]);
  const waitingIds = waiting.map(({ assetId }) => assetId);
  const ticked = new Set(load?.assetIds);
  // A colleague may answer for some of them meanwhile.
  const assetIds = waitingIds.filter((id) => ticked.has(id));
  const tick = (ids: string[]) => setLoad((now) => ({ ...now, assetIds: ids }));
  const subtitle = `${transferTitle(transfer)} · ${routeLabel(db, transfer)}`;

  usePreventRemove(assetIds.length > 0, ({ data }) => {
    void confirm(unconfirmed()).then((leave) => leave && nav.dispatch(data.action));
  });

  // The camera goes on reading while a question is open, and what it adds then has not been confirmed.
  const actionFor = useAnswers(transfer.id, assetIds, () => setLoad((now) => loadWithout(now, assetIds)), custodianId);

  const obstacle = waiting.length > 0 && objection(answerIntent(verbs[0], transfer.id, waitingIds.slice(0, 1)));
  if (waiting.length === 0 || obstacle) {
    return (
      <PageFrame title={title} subtitle={subtitle}>
        <EmptyState
          {...(obstacle
            ? { icon: 'lock-closed-outline', title: t('Not yours to answer'), message: `${obstacle}.` }
            : allAnswered())}
          action={{ label: t('View transfer'), onPress: () => nav.popTo('Transfer', { id: transfer.id }) }}
        />
      </PageFrame>
    );
  }
  if (!load) return null;
  const allTicked = assetIds.length === waiting.length;
  return (
    <PageFrame
      title={title}
      subtitle={subtitle}
      width={desktop ? 'page' : 'form'}
      footer={
        assetIds.length > 0 ? (
          <ButtonRow actions={verbs.map(actionFor)} />
        ) : (
          <Text tone="secondary" centred>
            {verbs.includes('recall')
              ? t('Scan or tick the assets to recall.')
              : t('Scan or tick the assets to receive or refuse.')}
          </Text>
        )
      }
    >
      <Columns
        first={
          <Card>
            <LoadScanner
              mainJob
              load={load}
              button={t('Tick')}
              onCodes={(codes) => setLoad((now) => scanToAnswer(db, now, codes, transfer))}
            />
            {verbs.includes('receive') && (
              <NextCustodianPill value={custodianId ?? undefined} onChange={(next) => setCustodianId(next ?? null)} />
            )}
          </Card>
        }
        second={
          <Section
            title={t('{ticked, number} of {total, number} ticked', { ticked: assetIds.length, total: waiting.length })}
            icon="cube"
            tone="violet"
            action={{
              label: allTicked ? t('Untick all') : t('Tick all'),
              onPress: () => tick(allTicked ? [] : waitingIds),
            }}
          >
            <ProgressBar label={t('Assets ticked')} fraction={assetIds.length / waiting.length} tone="green" />
            <View>
              <ShortList items={waiting} first={LINES_AT_FIRST}>
                {(line) => (
                  <CheckRow
                    key={line.assetId}
                    label={assetLabel(line)}
                    detail={line.serial ?? undefined}
                    checked={ticked.has(line.assetId)}
                    onChange={(on) =>
                      tick(on ? [...assetIds, line.assetId] : assetIds.filter((id) => id !== line.assetId))
                    }
                  />
                )}
              </ShortList>
            </View>
          </Section>
        }
      />
    </PageFrame>
  );
}
