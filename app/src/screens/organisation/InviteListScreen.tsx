import { counted } from '@fmm/core';
import { useState } from 'react';
import { PageFrame } from '../../components/frames/PageFrame';
import { InvitationPreview } from '../../components/organisation/InvitationPreview';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { Input } from '../../components/ui/Input';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useInviteList } from '../../hooks/organisation/useInviteList';
import { useServerInfo } from '../../hooks/settings/useServerInfo';
import { useNav } from '../../hooks/useNav';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';

const EXAMPLE = 'name@example.org, Full Name, Technician, Depot\nother@example.org, Viewer';

export function InviteListScreen() {
  const nav = useNav();
  const server = useServerInfo();
  const [text, setText] = useState('');
  const { report, options, busy, problem, check, choose, preview, commit, startOver } = useInviteList();
  useUnloadWarning(text !== '' && !report?.committed);
  const people = counted(report?.people.length ?? 0, 'person', 'people');

  function nextStep() {
    if (!report)
      return (
        <Button kind="primary" label="Check the list" busy={busy} disabled={!text.trim()} onPress={() => check(text)} />
      );
    if (report.committed) return <Button kind="primary" label="Show users" onPress={() => nav.popTo('Users')} />;
    const nobody = report.people.length === 0;
    const label = nobody ? 'Nobody to invite' : `Invite ${people}`;
    return <Button kind="primary" label={label} busy={busy} disabled={nobody} onPress={commit} />;
  }

  return (
    <PageFrame
      title="Invite a list"
      subtitle="People with their roles and units"
      footer={
        <Stack gap="sm">
          {!!problem && <Callout tone="red">{problem}</Callout>}
          {nextStep()}
        </Stack>
      }
    >
      {report?.committed && (
        <Callout tone="green">
          {server?.sendsMail
            ? `Invited ${people}. The server mails each of them.`
            : `Invited ${people}. This server sends no mail, so share the invitation or a sign-in link from each person's page.`}
        </Callout>
      )}
      {report ? (
        <>
          <InvitationPreview report={report} options={options} onChange={preview} />
          <ButtonRow actions={[{ label: 'Change the list', icon: 'create-outline', onPress: startOver }]} />
        </>
      ) : (
        <Section title="Paste or upload" icon="people" tone="violet">
          <Text tone="secondary">
            Give one person to a line: their e-mail address, role and units, and their name if you like. You see the
            result before anyone is invited.
          </Text>
          <Input
            label="People"
            hint="Cells copied from a spreadsheet work too, with or without their header."
            placeholder={EXAMPLE}
            multiline
            numberOfLines={8}
            value={text}
            onChangeText={setText}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button icon="folder-open-outline" label="Choose a file" onPress={choose} />
        </Section>
      )}
    </PageFrame>
  );
}
