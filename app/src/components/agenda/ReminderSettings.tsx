import { phrase, t, type FeedScope, type Message } from '@fmm/core';
import { useState } from 'react';
import { useCalendarFeed } from '../../hooks/agenda/useCalendarFeed';
import { useReminderChoice } from '../../hooks/agenda/useReminders';
import { useFormat } from '../../hooks/useFormat';
import { optionsFrom } from '../../utils/lists';
import { Button, ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { InfoRow } from '../ui/InfoRow';
import { Input } from '../ui/Input';
import { Pills } from '../ui/Pills';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const SCOPE_NAMES: Record<FeedScope, Message> = {
  all: phrase('All work I can see'),
  mine: phrase('Mine and unassigned'),
};

function CalendarFeed() {
  const format = useFormat();
  const { feed, unreachable, address, make, revoke, copy } = useCalendarFeed();
  const [chosen, setChosen] = useState<FeedScope>();
  const scope = chosen ?? feed?.scope ?? 'all';
  if (unreachable && !address)
    return <Text tone="secondary">{t('Connect to the server to set up your calendar feed.')}</Text>;
  return (
    <>
      <Text tone="secondary">
        {t('See preventive work in your own calendar, by subscribing to a private address.')}
      </Text>
      {feed && (
        <InfoRow
          icon="link-outline"
          label={t('Calendar feed')}
          value={t('{scope}, since {date}', {
            scope: SCOPE_NAMES[feed.scope],
            date: format.date(feed.createdAt) ?? '',
          })}
        />
      )}
      {address ? (
        <>
          <Input label={t('Calendar address')} value={address} readOnly selectTextOnFocus />
          <Callout tone="amber">
            {t('Copy it now, as it is shown only once. Anyone who has it can read your agenda.')}
          </Callout>
          <Button kind="primary" label={t('Copy address')} icon="copy-outline" onPress={copy} />
        </>
      ) : (
        <Row wrap gap="sm">
          <Pills options={optionsFrom(SCOPE_NAMES)} value={scope} onChange={setChosen} />
        </Row>
      )}
      <ButtonRow
        actions={[
          !address &&
            feed !== undefined && {
              label: feed ? t('Make a new address') : t('Make my calendar address'),
              onPress: () => make(scope),
            },
          feed && { label: t('Turn the feed off'), kind: 'danger', onPress: revoke },
        ]}
      />
    </>
  );
}

export function ReminderSettings() {
  const { available, wanted, choose } = useReminderChoice();
  return (
    <Section title={t('Reminders')} icon="notifications" tone="amber">
      {available && (
        <CheckRow
          label={t('Remind me on this phone')}
          detail={t('At 8 in the morning, on days when work of yours or unassigned work is due')}
          checked={wanted}
          onChange={(on) => void choose(on)}
        />
      )}
      <CalendarFeed />
    </Section>
  );
}
