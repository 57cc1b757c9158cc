import {
  byLabel,
  coded,
  ENTITIES,
  entityTitle,
  everyUser,
  rulesOf,
  SYSTEM_USER_ID,
  t,
  userName,
  type AuditEntry,
} from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { PastNotice } from '../../components/history/PastNotice';
import { LinkedPast } from '../../components/history/PastOf';
import {
  ACTION_LOOKS,
  auditedKind,
  AuditEntrySheet,
  partWords,
  useAuditChanges,
  useAuditedName,
} from '../../components/organisation/AuditEntrySheet';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { DateInput } from '../../components/ui/DateInput';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { Grid } from '../../components/ui/Grid';
import { FilterPill } from '../../components/ui/OptionSheet';
import { Pill, PillBar } from '../../components/ui/Pills';
import { Stack } from '../../components/ui/Stack';
import { useAuditLog } from '../../hooks/organisation/useAuditLog';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import type { Option } from '../../types/look';
import { dotted } from '../../utils/lists';

const kinds = (): Option[] =>
  ENTITIES.filter((entity) => !rulesOf(entity).historyOnly)
    .map((entity) => ({ value: entity, label: entityTitle(entity) }))
    .sort(byLabel);

const NO_FILTER = { userId: undefined, entity: undefined, entityId: undefined, from: undefined, to: undefined };
const fetching = (): EmptyStateProps => ({
  icon: 'hourglass-outline',
  title: t('Fetching the log…'),
  message: t('It is kept on the server.'),
});

const ordersNamedIn = ({ diff }: AuditEntry): string[] =>
  [diff.workOrderId?.from, diff.workOrderId?.to].filter((id) => typeof id === 'string');

export function AuditScreen({ route }: ScreenProps<'Audit'>) {
  const { params: filter = {} } = route;
  const log = useAuditLog(filter);
  const named = log.items?.flatMap(({ entry }) => [entry.partOf ?? entry.entityId, ...ordersNamedIn(entry)]);
  return (
    <LinkedPast ids={named ?? []}>
      <AuditList filter={filter} {...log} />
    </LinkedPast>
  );
}

type AuditListProps = ReturnType<typeof useAuditLog> & { filter: Parameters<typeof useAuditLog>[0] };

function AuditList({ filter, items, problem, loadMore, reload }: AuditListProps) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const changesOf = useAuditChanges();
  const nameOf = useAuditedName();
  const [opened, setOpened] = useState<AuditEntry>();
  const people = [SYSTEM_USER_ID, ...everyUser(db).map(({ id }) => id)]
    .map((id) => ({ value: id, label: userName(db, id) }))
    .sort(byLabel);

  const row = ({ entry }: { entry: AuditEntry }) => {
    const { label, icon, tone } = ACTION_LOOKS[entry.action];
    const change = entry.action === 'create' || entry.action === 'delete' ? undefined : changesOf(entry)[0];
    const author = userName(db, entry.userId);
    return {
      icon,
      tone,
      title: nameOf(entry),
      subtitle: dotted(
        (!change || entry.partOf) && auditedKind(entry),
        change ? `${change.field}: ${change.text}` : partWords(entry),
      ),
      facts: [entry.userId === SYSTEM_USER_ID ? author : t('By {name}', { name: author }), format.time(entry.at)],
      badges: [{ label: t(label), tone }],
      onPress: () => setOpened(entry),
    };
  };
  const retry = { label: t('Try again'), onPress: reload };
  return (
    <>
      <ListFrame
        title={t('Audit log')}
        subtitle={t('Who changed what, newest first')}
        tools={[{ label: t('Refresh'), icon: 'refresh', onPress: reload }]}
        filters={
          <>
            <PillBar>
              {!!filter.entityId && (
                <Pill
                  label={t('One record')}
                  icon="close"
                  selected
                  onPress={() => nav.setParams({ entityId: undefined })}
                />
              )}
              <FilterPill
                label={t('User')}
                all={t('Everyone')}
                options={people}
                value={filter.userId}
                onChange={(userId) => nav.setParams({ userId })}
              />
              <FilterPill
                label={t('Kind of record')}
                all={t('All records')}
                options={kinds()}
                value={filter.entity}
                onChange={(entity) => nav.setParams({ entity })}
              />
            </PillBar>
            <Stack style={{ maxWidth: 480 }}>
              <Grid columns={2}>
                {(['from', 'to'] as const).map((end) => (
                  <DateInput
                    key={end}
                    label={end === 'from' ? t(coded('audit.fromDate', 'From')) : t(coded('audit.toDate', 'To'))}
                    value={filter[end] ?? null}
                    onChange={(date) => nav.setParams({ [end]: date ?? undefined })}
                  />
                ))}
              </Grid>
            </Stack>
          </>
        }
        onClearFilters={!!items && (() => nav.setParams(NO_FILTER))}
        items={items ?? []}
        row={row}
        empty={
          problem
            ? { icon: 'cloud-offline-outline', title: t("The log can't be shown"), message: problem, action: retry }
            : fetching()
        }
        onEndReached={problem ? undefined : loadMore}
        footer={
          <Stack gap="sm">
            <PastNotice gap="names" />
            {items && problem && <Callout tone="red">{problem}</Callout>}
            {loadMore && <Button label={t('Show older entries')} onPress={loadMore} />}
          </Stack>
        }
      />
      {opened && (
        <AuditEntrySheet
          entry={opened}
          onClose={() => setOpened(undefined)}
          onShowRecord={() => {
            setOpened(undefined);
            nav.setParams({ ...NO_FILTER, entityId: opened.partOf ?? opened.entityId });
          }}
        />
      )}
    </>
  );
}
