import { t } from '@fmm/core';
import { PageFrame } from '../../components/frames/PageFrame';
import { PastImportRow } from '../../components/imports/PastImportRow';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loading } from '../../components/ui/Loading';
import { Stack } from '../../components/ui/Stack';
import { usePastImports } from '../../hooks/imports/usePastImports';
import { useNav } from '../../hooks/useNav';

export function PastImportsScreen() {
  const nav = useNav();
  const { imports, problem, loadMore, reload } = usePastImports();
  return (
    <PageFrame title={t('Past imports')} subtitle={t('Open one to see what undoing it would do')}>
      {!imports && !problem && <Loading message={t('Fetching the imports…')} />}
      {imports?.length === 0 && (
        <EmptyState
          icon="time-outline"
          title={t('No imports yet')}
          message={t('Each import that changes something is listed here, and can be undone.')}
        />
      )}
      <Stack gap="sm">
        {imports?.map((entry) => (
          <PastImportRow
            key={entry.number}
            entry={entry}
            onPress={() => nav.navigate('UndoImport', { number: String(entry.number) })}
          />
        ))}
      </Stack>
      {problem && <Callout tone="red">{problem}</Callout>}
      {problem && <Button label={t('Try again')} onPress={reload} />}
      {loadMore && <Button kind="quiet" label={t('Show earlier imports')} onPress={loadMore} />}
    </PageFrame>
  );
}
