import { NO_UNIT, phrase, t, withAnswers, type ImportKind } from '@fmm/core';
import { NotFound } from '../../components/frames/NotFound';
import { PageFrame } from '../../components/frames/PageFrame';
import { ImportInvitation } from '../../components/imports/ImportInvitation';
import { ImportOutcome } from '../../components/imports/ImportOutcome';
import { ImportProgressLine } from '../../components/imports/ImportProgressLine';
import { LaterWork } from '../../components/imports/LaterWork';
import { Lookalikes } from '../../components/imports/Lookalikes';
import { MissingTagsAndNames } from '../../components/imports/MissingTagsAndNames';
import { NewUnits } from '../../components/imports/NewUnits';
import { OwnColumns } from '../../components/imports/OwnColumns';
import { SheetChoices } from '../../components/imports/SheetChoices';
import { SheetQuestions } from '../../components/imports/SheetQuestions';
import { TaskChecklists } from '../../components/imports/TaskChecklists';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Stack } from '../../components/ui/Stack';
import { useImport } from '../../hooks/imports/useImport';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useNav } from '../../hooks/useNav';
import { useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

const KINDS = {
  // eslint-disable-next-line no-restricted-syntax -- a route's name
  assets: { list: 'Assets', title: phrase('Import assets'), show: phrase('Show assets') },
  equipment: { list: 'EquipmentList', title: phrase('Import equipment'), show: phrase('Show equipment') },
  // eslint-disable-next-line no-restricted-syntax -- a route's name
  vehicles: { list: 'Fleet', title: phrase('Import vehicles'), show: phrase('Show vehicles') },
} as const;

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { kind } = route.params;
  return Object.hasOwn(KINDS, kind) ? <Import key={kind} kind={kind} /> : <NotFound />;
}

function Import({ kind }: { kind: ImportKind }) {
  const nav = useNav();
  const may = useRoleMay();
  const { offline } = useSyncStatus();
  const { fileName, options, report, problem, step, committing, choose, preview, commit } = useImport(kind);
  const changes = report ? report.created + report.updated + report.moved : 0;
  const unitsOpen = !!report?.newUnits.length && may('unit create') && options.createUnits === undefined;
  const waiting = unitsOpen || !!report?.questions.length;
  const columnsOpen = !!report?.questions.some(({ option }) => option === 'columns');
  // Each stage is a page of its own, so that it opens at its top, where the questions and the result are.
  const stage = !report ? 'choosing' : report.committed ? 'imported' : 'previewing';
  const another = { label: t('Choose another file'), onPress: choose };

  function nextStep() {
    if (step) return <ImportProgressLine step={step} />;
    if (problem) {
      return (
        <Stack gap="sm">
          <Callout tone="red">{problem}</Callout>
          <ButtonRow actions={[{ label: t('Try again'), onPress: () => preview(options) }, another]} />
        </Stack>
      );
    }
    if (!report) return undefined;
    if (report.committed)
      return <Button kind="primary" label={t(KINDS[kind].show)} onPress={() => nav.popTo(KINDS[kind].list)} />;
    const label = waiting
      ? t('Answer above to go on')
      : changes > 0
        ? t('Import {count, plural, one {# row} other {# rows}}', { count: changes })
        : t('Nothing to change');
    return <Button kind="primary" label={label} disabled={waiting || changes === 0} onPress={commit} />;
  }

  return (
    <PageFrame
      key={stage}
      title={t(KINDS[kind].title)}
      subtitle={fileName}
      tools={[
        !!report && !step && { ...another, icon: 'folder-open-outline' },
        !step && { label: t('Past imports'), icon: 'time-outline', onPress: () => nav.navigate('PastImports') },
      ]}
      footer={nextStep()}
    >
      {offline && <Callout tone="amber">{t('Importing needs the server. Connect, and try again.')}</Callout>}
      {!report ? (
        <ImportInvitation kind={kind} onChoose={!fileName && choose} />
      ) : report.committed ? (
        <>
          <Callout tone="green">
            {t('Imported {count, plural, one {# row} other {# rows}}.', { count: changes })}
          </Callout>
          <ImportOutcome kind={kind} report={report} />
          {!!report.number && (
            <Button
              label={t('Undo this import')}
              icon="arrow-undo-outline"
              onPress={() => nav.replace('UndoImport', { number: String(report.number) })}
            />
          )}
        </>
      ) : (
        <Stack gap="lg" pointerEvents={committing ? 'none' : 'auto'}>
          <SheetQuestions
            kind={kind}
            layout={report}
            questions={report.questions}
            options={withAnswers(options, report.remembered)}
            onChange={preview}
            offerUnit={report.problems.some(({ code }) => code === NO_UNIT.code)}
          />
          {kind !== 'vehicles' && (
            <MissingTagsAndNames kind={kind} report={report} options={options} onChange={preview} />
          )}
          {report.newUnits.length > 0 && (
            <NewUnits
              names={report.newUnits}
              create={options.createUnits}
              onChange={(createUnits) => preview({ ...options, createUnits })}
            />
          )}
          <Lookalikes report={report} options={options} onChange={preview} />
          {!waiting && <LaterWork report={report} options={options} onChange={preview} />}
          {!waiting && <ImportOutcome kind={kind} report={report} />}
          {!waiting && <TaskChecklists tasks={report.tasks} options={options} onChange={preview} />}
          <SheetChoices kind={kind} layout={report} options={options} onChange={preview} />
          {!columnsOpen && <OwnColumns report={report} options={options} onChange={preview} />}
        </Stack>
      )}
    </PageFrame>
  );
}
