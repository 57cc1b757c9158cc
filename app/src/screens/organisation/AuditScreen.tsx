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
import { AuditEntrySheet } from '../../components/organisation/AuditEntrySheet';
import { useAuditListing } from '../../components/organisation/useAuditListing';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { DateInput } from '../../components/ui/DateInput';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { Grid } from '../../components/ui/Grid';
import { FilterPill } from '../../components/ui/OptionSheet';
import { Pill } from '../../components/ui/Pills';
import { Stack } from '../../components/ui/Stack';
import { useListAddress, type ListAddress } from '../../hooks/lists/useListAddress';
import { useAuditLog } from '../../hooks/organisation/useAuditLog';
import { useRecords } from '../../hooks/useRecords';
import type { Option } from '../../types/look';

const kinds = (): Option[] =>
  ENTITIES.filter((entity) => !rulesOf(entity).historyOnly)
    .map((entity) => ({ value: entity, label: entityTitle(entity) }))
    .sort(byLabel);

const fetching = (): EmptyStateProps => ({
  icon: 'hourglass-outline',
  title: t('Fetching the log…'),
  message: t('It is kept on the server.'),
});

const ordersNamedIn = ({ diff }: AuditEntry): string[] =>
  [diff.workOrderId?.from, diff.workOrderId?.to].filter((id) => typeof id === 'string');

export function AuditScreen() {
  const address = useListAddress<string>('userId', 'entity', 'entityId', 'from', 'to');
  const log = useAuditLog(address.filters);
  const named = log.items?.flatMap(({ entry }) => [entry.partOf ?? entry.entityId, ...ordersNamedIn(entry)]);
  return (
    <LinkedPast ids={named ?? []}>
      <AuditList address={address} {...log} />
    </LinkedPast>
  );
}

type AuditListProps = ReturnType<typeof useAuditLog> & { address: ListAddress };

function AuditList({ address, items, problem, loadMore, exports, reload }: AuditListProps) {
  const { filters, setFilters } = address;
  const db = useRecords();
  const listing = useAuditListing();
  const [opened, setOpened] = useState<AuditEntry>();
  const people = [SYSTEM_USER_ID, ...everyUser(db).map(({ id }) => id)]
    .map((id) => ({ value: id, label: userName(db, id) }))
    .sort(byLabel);

  const retry = { label: t('Try again'), onPress: reload };
  return (
    <>
      <ListFrame
        title={t('Audit log')}
        address={items && address}
        filters={
          <>
            {!!filters.entityId && (
              <Pill label={t('One record')} icon="close" selected onPress={() => setFilters({ entityId: undefined })} />
            )}
            <FilterPill label={t('User')} all={t('Everyone')} options={people} {...address.filter('userId')} />
            <FilterPill
              label={t('Kind of record')}
              all={t('All records')}
              options={kinds()}
              {...address.filter('entity')}
            />
          </>
        }
        listing={listing}
        opener={({ entry }) =>
          () =>
            setOpened(entry)
          }
        exports={exports}

        tools={[{ label: t('Refresh'), icon: 'refresh', onPress: reload }]}
        items={items ?? []}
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
      >
        <Stack style={{ maxWidth: 480 }}>
          <Grid columns={2}>
            {(['from', 'to'] as const).map((end) => (
              <DateInput
                key={end}
                label={end === 'from' ? t(coded('audit.fromDate', 'From')) : t(coded('audit.toDate', 'To'))}
                value={filters[end] ?? null}
                onChange={(date) => setFilters({ [end]: date ?? undefined })}
              />
            ))}
          </Grid>
        </Stack>
      </ListFrame>
      {opened && (
        <AuditEntrySheet
          entry={opened}
          onClose={() => setOpened(undefined)}
          onShowRecord={() => {
            setOpened(undefined);
            address.clear();
            setFilters({ entityId: opened.partOf ?? opened.entityId });
          }}
        />
      )}
    </>
  );
}
