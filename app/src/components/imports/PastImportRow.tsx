import { coded, t, userName, type PastImport } from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { RecordRow } from '../ui/RecordRow';

export function PastImportRow({ entry, onPress }: { entry: PastImport; onPress?: () => void }) {
  const format = useFormat();
  const { number, fileName, userId, at, created, updated, moved, finishedAt, undoneAt } = entry;
  const author = userName(useRecords(), userId);
  return (
    <RecordRow
      icon="cloud-upload"
      tone={undoneAt ? 'grey' : 'blue'}
      title={`#${number} ${fileName}`}
      subtitle={dotted(format.time(at), author)}
      badges={[
        !!undoneAt && { label: t(coded('import.undone', 'Undone')), tone: 'grey' },
        !finishedAt && !undoneAt && { label: t(coded('import.unfinished', 'Not finished')), tone: 'amber' },
        created > 0 && { label: t('New: {count, number}', { count: created }), tone: 'green' },
        updated + moved > 0 && { label: t('Changed: {count, number}', { count: updated + moved }), tone: 'blue' },
      ]}
      onPress={onPress}
    />
  );
}
