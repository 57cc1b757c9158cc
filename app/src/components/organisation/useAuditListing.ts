import { SYSTEM_USER_ID, t, userName, type AuditEntry } from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import type { Listing } from '../../types/listing';
import { dotted } from '../../utils/lists';
import { statusColumn } from '../lists/columns';
import { ACTION_LOOKS, auditedKind, partWords, useAuditChanges, useAuditedName } from './AuditEntrySheet';

type Logged = { id: string; entry: AuditEntry };

export function useAuditListing(): Listing<Logged> {
  const format = useFormat();
  const changesOf = useAuditChanges();
  const nameOf = useAuditedName();
  const changes = (entry: AuditEntry) => changesOf(entry).map(({ field, text }) => `${field}: ${text}`);
  const gist = ({ entry }: Logged) => {
    const [change] = entry.action === 'create' || entry.action === 'delete' ? [] : changes(entry);
    return dotted((!change || entry.partOf) && auditedKind(entry), change ?? partWords(entry));
  };
  const lookOf = ({ entry }: Logged) => ACTION_LOOKS[entry.action];
  return ({ db }) => {
    const author = ({ entry }: Logged) => userName(db, entry.userId);
    return {
      name: 'audit-log',
      fixedOrder: true,
      columns: [
        // An export reaches entries whose records nobody has looked for on the server.
        {
          id: 'record',
          title: t('Record'),
          value: ({ entry }) => nameOf(entry, true),
          text: ({ entry }) => nameOf(entry),
        },
        { id: 'kind', title: t('Kind of record'), optional: true, value: ({ entry }) => auditedKind(entry) },
        {
          id: 'changes',
          title: t('Changes'),
          width: 300,
          onCard: true,
          value: ({ entry }) => dotted(...changes(entry)),
          text: gist,
        },
        {
          id: 'user',
          title: t('User'),
          stays: true,
          value: author,
          onCard: (logged) =>
            logged.entry.userId === SYSTEM_USER_ID ? author(logged) : t('By {name}', { name: author(logged) }),
        },
        {
          id: 'time',
          title: t('Date'),
          kind: 'date',
          width: 200,
          stays: true,
          onCard: true,
          value: ({ entry }) => entry.at,
          text: ({ entry }) => format.time(entry.at),
        },
        {
          ...statusColumn<Logged>((logged) => [{ tone: lookOf(logged).tone, label: t(lookOf(logged).label) }], 120),
          title: t('Action'),
        },
      ],
      card: (logged) => ({ icon: lookOf(logged).icon, tone: lookOf(logged).tone }),
    };
  };
}
