import { entityTitle, t, UNDONE_IN_TURN, type UndoReport } from '@fmm/core';
import { NotFound } from '../../components/frames/NotFound';
import { PageFrame } from '../../components/frames/PageFrame';
import { PastImportRow } from '../../components/imports/PastImportRow';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { Loading } from '../../components/ui/Loading';
import { ShortList } from '../../components/ui/ShortList';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { useUndoImport } from '../../hooks/imports/usePastImports';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

const isEmpty = (counts: UndoReport['removed']): boolean => Object.keys(counts).length === 0;

const Counts = ({ counts }: { counts: UndoReport['removed'] }) =>
  UNDONE_IN_TURN.filter((entity) => counts[entity]).map((entity) => (
    <Row key={entity}>
      <Text style={{ flex: 1 }}>{entityTitle(entity)}</Text>
      <Text variant="strong">{t('{count, number}', { count: counts[entity] ?? 0 })}</Text>
    </Row>
  ));

export function UndoImportScreen({ route }: ScreenProps<'UndoImport'>) {
  const { number } = route.params;
  return /^\d+$/.test(number) ? <UndoImport key={number} number={Number(number)} /> : <NotFound />;
}

function Outcome({ report: { committed, removed, restored, staying, stays } }: { report: UndoReport }) {
  return (
    <>
      {staying > 0 && (
        <Section
          title={t('{count, plural, one {# record stays} other {# records stay}}', { count: staying })}
          icon="lock-closed"
          tone="amber"
        >
          <ShortList items={stays}>
            {({ entity, id, label, reason }) => (
              <InfoRow key={id} icon="lock-closed-outline" label={dotted(entityTitle(entity), reason)} value={label} />
            )}
          </ShortList>
        </Section>
      )}
      {!isEmpty(removed) && (
        <Section title={committed ? t('What was removed') : t('What will be removed')} icon="trash" tone="red">
          <Counts counts={removed} />
        </Section>
      )}
      {!isEmpty(restored) && (
        <Section title={committed ? t('What was put back') : t('What will be put back')} icon="arrow-undo" tone="blue">
          <Counts counts={restored} />
        </Section>
      )}
    </>
  );
}

function UndoImport({ number }: { number: number }) {
  const { confirm } = useFeedback();
  const { report, problem, undoing, undo, reload } = useUndoImport(number);
  const hasWork = !!report && !(isEmpty(report.removed) && isEmpty(report.restored));

  async function undoIfMeant() {
    const meant = await confirm({
      title: t('Undo import {number}?', { number }),
      message: t('Work that is still waiting on someone’s device is not known here. Let everyone sync first.'),
      confirm: t('Undo'),
    });
    if (meant) undo();
  }

  const footer = (problem || (report && !report.committed)) && (
    <Stack gap="sm">
      {problem && <Callout tone="red">{problem}</Callout>}
      {report ? (
        <Button
          kind="danger"
          label={hasWork ? t('Undo this import') : t('Nothing to undo')}
          disabled={!hasWork}
          busy={undoing}
          onPress={undoIfMeant}
        />
      ) : (
        <Button label={t('Try again')} onPress={reload} />
      )}
    </Stack>
  );
  return (
    <PageFrame title={t('Undo an import')} footer={footer}>
      {!report && !problem && <Loading message={t('Checking what has been done since…')} />}
      {report && <PastImportRow entry={report.import} />}
      {report?.committed && <Callout tone="green">{t('The import is undone. The audit log keeps all of it.')}</Callout>}
      {report && <Outcome report={report} />}
    </PageFrame>
  );
}
