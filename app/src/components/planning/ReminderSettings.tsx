import type { FeedScope } from '@fmm/core';
import { useState } from 'react';
import { useCalendarFeed } from '../../hooks/planning/useCalendarFeed';
import { useReminderChoice } from '../../hooks/planning/useReminders';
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

const SCOPE_NAMES: Record<FeedScope, string> = { all: 'All work I can see', mine: 'Mine and unassigned' };

function CalendarFeed() {
  const format = useFormat();
  const { feed, unreachable, address, make, revoke, copy } = useCalendarFeed();
  const [chosen, setChosen] = useState<FeedScope>();
  const scope = chosen ?? feed?.scope ?? 'all';
  if (unreachable && !address) return <Text tone="secondary">Connect to the server to set up your calendar feed.</Text>;
  return (
    <>
      <Text tone="secondary">See preventive work in your own calendar, by subscribing to a private address.</Text>
      {feed && (
        <InfoRow
          icon="link-outline"
          label="Calendar feed"
          value={`${SCOPE_NAMES[feed.scope]}, since ${format.date(feed.createdAt)}`}
        />
      )}
      {address ? (
        <>
          <Input label="Calendar address" value={address} readOnly selectTextOnFocus />
          <Callout tone="amber">Copy it now, as it is shown only once. Anyone who has it can read your agenda.</Callout>
          <Button kind="primary" label="Copy address" icon="copy-outline" onPress={copy} />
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
              label: feed ? 'Make a new address' : 'Make my calendar address',
              onPress: () => make(scope),
            },
          feed && { label: 'Turn the feed off', kind: 'danger', onPress: revoke },
        ]}
      />
    </>
  );
}

export function ReminderSettings() {
  const { available, wanted, choose } = useReminderChoice();
  return (
    <Section title="Reminders" icon="notifications" tone="amber">
      {available && (
        <CheckRow
          label="Remind me on this phone"
          detail="At 8 in the morning, on days when work of yours or unassigned work is due"
          checked={wanted}
          onChange={(on) => void choose(on)}
        />
      )}
      <CalendarFeed />
    </Section>
  );
}
