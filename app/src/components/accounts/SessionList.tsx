import { SIGN_IN_WAY_NAMES, t } from '@fmm/core';
import type { Sessions } from '../../hooks/accounts/useSessions';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/lists';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function SessionList({ sessions, problem, end }: Sessions) {
  const format = useFormat();
  if (!sessions) return <Text tone="secondary">{problem ?? t('Asking the server…')}</Text>;
  if (sessions.length === 0) return <Text tone="secondary">{t('Not signed in on any device.')}</Text>;
  const others = sessions.filter(({ current }) => !current);
  return (
    <>
      {sessions.map((session) => (
        <Row key={session.id} wrap>
          <Stack grow gap="xs" style={{ minWidth: '55%' }}>
            <Text variant="label">{session.device ?? t('Unknown device')}</Text>
            <Text variant="small" tone="secondary">
              {dotted(
                session.way && t(SIGN_IN_WAY_NAMES[session.way]),
                session.startedAt && t('Since {time}', { time: format.time(session.startedAt) }),
                t('Last used {date}', { date: format.date(session.lastUsedAt) }),
              )}
            </Text>
          </Stack>
          {session.current ? (
            <Badge label={t('This device')} tone="green" />
          ) : (
            <Button kind="quiet" label={t('End session')} onPress={() => end([session])} />
          )}
        </Row>
      ))}
      {others.length > 1 && (
        <Button
          kind="danger"
          label={t('End all {count, number} sessions', { count: others.length })}
          onPress={() => end(others)}
        />
      )}
    </>
  );
}
