import { assetLabel, counted, linesInTransit, loadWithout, routeLabel, scanToAnswer, transferTitle } from '@fmm/core';
import type { Transfer } from '@fmm/core';
import { usePreventRemove } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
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
import { useFeedback, type TextQuestion } from '../../context/FeedbackContext';
import { useTicks } from '../../hooks/transfers/useTicks';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import type { Action } from '../../types/look';

type Verb = 'receive' | 'refuse' | 'recall';

const ANSWERS: Record<Verb, { label: string; done: string; kind: Action['kind']; note?: Omit<TextQuestion, 'title'> }> =
  {
    receive: { label: 'Receive', done: 'received', kind: 'primary' },
    refuse: {
      label: 'Refuse',
      done: 'refused',
      kind: 'danger',
      note: {
        label: 'Note',
        suggestions: ['Damaged', 'Did not arrive', 'Not asked for'],
        confirm: 'Refuse',
        danger: true,
      },
    },
    recall: {
      label: 'Recall',
      done: 'recalled',
      kind: 'primary',
      note: { label: 'Note (optional)', optional: true, confirm: 'Recall' },
    },
  };

const UNCONFIRMED = {
  title: 'Leave without confirming?',
  message: 'Nothing changes until you confirm. This device keeps your ticks for when you come back.',
  confirm: 'Leave',
};

export const TransferReceiptScreen = ({ route }: ScreenProps<'TransferReceipt'>) => (
  <Answering id={route.params.id} title="Receive" verbs={['refuse', 'receive']} />
);

export const TransferRecallScreen = ({ route }: ScreenProps<'TransferRecall'>) => (
  <Answering id={route.params.id} title="Recall" verbs={['recall']} />
);

interface AnsweringProps {
  title: string;
  verbs: Verb[];
}

function Answering({ id, ...props }: AnsweringProps & { id: string }) {
  const transfer = useRecords().get('transfer', id);
  return transfer ? <Ticking key={id} transfer={transfer} {...props} /> : <NotFound what="Transfer" />;
}

function Ticking({ transfer, title, verbs }: AnsweringProps & { transfer: Transfer }) {
  const nav = useNav();
  const db = useRecords();
  const { desktop } = useWidthClass();
  const { perform } = useChanges();
  const { ask, confirm } = useFeedback();
  const [load, setLoad] = useTicks(transfer.id, verbs.join('-'));
  const waiting = useMemo(() => linesInTransit(transfer), [transfer]);
  const waitingIds = waiting.map(({ assetId }) => assetId);
  const ticked = new Set(load?.assetIds);
  // A colleague may answer for some of them meanwhile.
  const assetIds = waitingIds.filter((id) => ticked.has(id));
  const tick = (ids: string[]) => setLoad((now) => ({ ...now, assetIds: ids }));
  const subtitle = `${transferTitle(transfer)} · ${routeLabel(db, transfer)}`;

  usePreventRemove(assetIds.length > 0, ({ data }) => {
    void confirm(UNCONFIRMED).then((leave) => leave && nav.dispatch(data.action));
  });

  const actionFor = (verb: Verb): Action => {
    const { label, done, kind, note: question } = ANSWERS[verb];
    const assets = counted(assetIds.length, 'asset');
    const onPress = async () => {
      const note = question ? await ask({ title: `${label} ${assets}?`, ...question }) : undefined;
      if (note === null) return;
      if (await perform(`${assets} ${done}`, [`transfer ${verb}`, transfer.id, { assetIds, note }])) {
        // The camera goes on reading while the question is open, and what it adds then has not been confirmed.
        setLoad((now) => loadWithout(now, assetIds));
      }
    };
    return { label: `${label} ${assetIds.length.toLocaleString()}`, kind, onPress };
  };

  if (waiting.length === 0) {
    return (
      <PageFrame title={title} subtitle={subtitle}>
        <EmptyState
          icon="checkmark-done"
          title="Nothing left in transit"
          message="Every asset on this transfer is accounted for."
          action={{ label: 'View transfer', onPress: () => nav.popTo('Transfer', { id: transfer.id }) }}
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
            Scan or tick the assets to {[...verbs].reverse().join(' or ')}.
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
              button="Tick"
              onCodes={(codes) => setLoad((now) => scanToAnswer(db, now, codes, transfer))}
            />
          </Card>
        }
        second={
          <Section
            title={`${assetIds.length.toLocaleString()} of ${waiting.length.toLocaleString()} ticked`}
            icon="cube"
            tone="violet"
            action={{ label: allTicked ? 'Untick all' : 'Tick all', onPress: () => tick(allTicked ? [] : waitingIds) }}
          >
            <ProgressBar label="Assets ticked" fraction={assetIds.length / waiting.length} tone="green" />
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
