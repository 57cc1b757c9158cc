import { amendableValues, answerTo, t, type Cause, type QueuedOp } from '@fmm/core';
import { Fragment } from 'react';
import { useMoveAnyway } from '../../hooks/assets/useMoveAnyway';
import { useMovesByTheRules } from '../../hooks/assets/useMovesByTheRules';
import { useStrandedScans } from '../../hooks/stocktakes/useStrandedScans';
import { useAttention } from '../../hooks/sync/useAttention';
import { useRecords } from '../../hooks/useRecords';
import type { Action } from '../../types/look';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { ShortList } from '../ui/ShortList';
import { Text } from '../ui/Text';
import { CHANGE_LOOKS, ChangeDetails } from './ChangeDetails';

const SHOWN_AT_FIRST = 3;

/** The changes that share one cause, with what can be done about them. */
export function CauseCard({ cause, onEdit }: { cause: Cause; onEdit: (entry: QueuedOp) => void }) {
  const { kind, entries, waiting } = cause;
  const db = useRecords();
  const { mayRetry, retry, discard, giveUp } = useAttention();
  const moveAnyway = useMoveAnyway();
  const intoCount = useStrandedScans(entries);
  const byTheRules = useMovesByTheRules(entries);
  const remedyFor = (entry: QueuedOp): Action | undefined =>
    amendableValues(db, entry).length > 0
      ? { label: t('Edit'), icon: 'create-outline', kind: 'primary', onPress: () => onEdit(entry) }
      : moveAnyway(entry);
  const [only] = entries.length === 1 ? entries : [];
  const remedy = intoCount || byTheRules || (only && remedyFor(only));
  const retriable = kind === 'noticed' ? [] : entries.filter(mayRetry);
  return (
    <Card>
      <ShortList items={entries} first={SHOWN_AT_FIRST}>
        {(entry, at) => (
          <Fragment key={entry.key}>
            {entry.reason !== entries[at - 1]?.reason && (
              <Callout tone={CHANGE_LOOKS[entry.state].tone}>{answerTo(entry)}</Callout>
            )}
            <ChangeDetails entry={entry} />
            {!only && <ButtonRow snug actions={[remedyFor(entry)]} />}
          </Fragment>
        )}
      </ShortList>
      {waiting.length > 0 && (
        <Text variant="label" tone="secondary">
          {t('{count, plural, one {# later change waits for this:} other {# later changes wait for this:}}', {
            count: waiting.length,
          })}
        </Text>
      )}
      <ShortList items={waiting} first={SHOWN_AT_FIRST}>
        {(entry) => <ChangeDetails key={entry.key} entry={entry} />}
      </ShortList>
      <ButtonRow
        actions={[
          remedy,
          retriable.length > 0 && {
            label: t('Retry'),
            icon: 'refresh',
            kind: remedy ? 'secondary' : 'primary',
            onPress: () => retry(retriable),
          },
          kind === 'noticed'
            ? { label: t('Got it'), onPress: () => discard(...entries.map(({ key }) => key)) }
            : { label: t('Discard'), icon: 'trash-outline', onPress: () => giveUp(entries) },
        ]}
      />
    </Card>
  );
}
