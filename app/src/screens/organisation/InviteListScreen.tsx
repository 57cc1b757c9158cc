import { coded, t } from '@fmm/core';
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

const EXAMPLE = coded(
  'inviteList.example',
  'name@example.org, Full Name, Technician, Depot\nother@example.org, Viewer',
);

export function InviteListScreen() {
  const nav = useNav();
  const server = useServerInfo();
  const [text, setText] = useState('');
  const { report, options, busy, problem, check, choose, preview, commit, startOver } = useInviteList();
  useUnloadWarning(text !== '' && !report?.committed);
  const count = report?.people.length ?? 0;

  function nextStep() {
    if (!report)
      return (
        <Button
          kind="primary"
          label={t('Check the list')}
          busy={busy}
          disabled={!text.trim()}
          onPress={() => check(text)}
        />
      );
    if (report.committed) return <Button kind="primary" label={t('Show users')} onPress={() => nav.popTo('Users')} />;
    const nobody = report.people.length === 0;
    const label = nobody
      ? t('Nobody to invite')
      : t('Invite {count, plural, one {# person} other {# people}}', { count });
    return <Button kind="primary" label={label} busy={busy} disabled={nobody} onPress={commit} />;
  }

  return (
    <PageFrame
      title={t('Invite a list')}
      subtitle={t('People with their roles and units')}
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
            ? t('Invited {count, plural, one {# person} other {# people}}. The server mails each of them.', { count })
            : t(
                "Invited {count, plural, one {# person} other {# people}}. This server sends no mail, so share the invitation or a sign-in link from each person's page.",
                { count },
              )}
        </Callout>
      )}
      {report ? (
        <>
          <InvitationPreview report={report} options={options} onChange={preview} />
          <ButtonRow actions={[{ label: t('Change the list'), icon: 'create-outline', onPress: startOver }]} />
        </>
      ) : (
        <Section title={t('Paste or upload')} icon="people" tone="violet">
          <Text tone="secondary">
            {t(
              'Give one person to a line: their e-mail address, role and units, and their name if you like. You see the result before anyone is invited.',
            )}
          </Text>
          <Input
            label={t('People')}
            hint={t('Cells copied from a spreadsheet work too, with or without their header.')}
            placeholder={t(EXAMPLE)}
            multiline
            numberOfLines={8}
            value={text}
            onChangeText={setText}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button icon="folder-open-outline" label={t('Choose a file')} onPress={choose} />
        </Section>
      )}
    </PageFrame>
  );
}
