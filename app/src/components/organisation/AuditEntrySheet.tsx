import {
  AUDIT_ACTION_NAMES,
  diffInWords,
  ENTITIES,
  entityTitle,
  FIELD_NAMES,
  fieldLabel,
  isEntity,
  isInstant,
  recordLabel,
  t,
  userName,
  valueLabel,
  type AuditAction,
  type AuditEntry,
  type FieldChange,
  type Message,
} from '@fmm/core';
import { useLacks } from '../../hooks/history/usePast';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/look';
import { dotted } from '../../utils/lists';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export const ACTION_LOOKS: Record<AuditAction, { label: Message; icon: IconName; tone: Tone }> = {
  create: { label: AUDIT_ACTION_NAMES.create, icon: 'add', tone: 'green' },
  update: { label: AUDIT_ACTION_NAMES.update, icon: 'create', tone: 'blue' },
  delete: { label: AUDIT_ACTION_NAMES.delete, icon: 'trash', tone: 'red' },
  status: { label: AUDIT_ACTION_NAMES.status, icon: 'flag', tone: 'violet' },
  move: { label: AUDIT_ACTION_NAMES.move, icon: 'swap-horizontal', tone: 'amber' },
  login: { label: AUDIT_ACTION_NAMES.login, icon: 'log-in', tone: 'grey' },
  export: { label: AUDIT_ACTION_NAMES.export, icon: 'archive', tone: 'grey' },
};

export const auditedKind = ({ entity }: AuditEntry): string => (isEntity(entity) ? entityTitle(entity) : entity);

/** A comment, a cost or another part goes under the name of the record that it belongs to. */
export function useAuditedName(): (entry: AuditEntry, mayBeOlder?: boolean) => string {
  const db = useRecords();
  const lacksNames = useLacks('names');
  return (entry, mayBeOlder = lacksNames) => {
    const id = entry.partOf ?? entry.entityId;
    const entity = ENTITIES.find((each) => (entry.partOf ? db.get(each, id) : each === entry.entity));
    const kind = auditedKind(entry);
    return (entity && recordLabel(db, entity, id)) ?? (mayBeOlder ? kind : t('{kind}, since deleted', { kind }));
  };
}

/** What a new comment, cost or file says of itself. */
export function partWords({ partOf, diff }: AuditEntry): string | undefined {
  const words = (diff.text ?? diff.description ?? diff.stepText ?? diff.fileName)?.to;
  return partOf && typeof words === 'string' ? words : undefined;
}

/** Gives an entry's changes in words, each as a field's name and its values before and after. */
export function useAuditChanges(): (entry: AuditEntry) => { field: string; text: string }[] {
  const db = useRecords();
  const format = useFormat();
  const shown = (field: string, value: unknown) =>
    typeof value === 'string' && isInstant(value) ? format.time(value) : valueLabel(db, field, value);
  const inWords = (field: string, change: FieldChange): string => {
    if (change.hidden) return t('changed (personal details are not logged)');
    return `${'from' in change ? `${shown(field, change.from)} → ` : ''}${shown(field, change.to)}`;
  };
  return ({ diff }) =>
    Object.entries(diffInWords(diff))
      .filter(([field]) => FIELD_NAMES[field])
      .map(([field, change]) => ({ field: fieldLabel(field), text: inWords(field, change) }));
}

interface AuditEntrySheetProps {
  entry: AuditEntry;
  onShowRecord: () => void;
  onClose: () => void;
}

export function AuditEntrySheet({ entry, onShowRecord, onClose }: AuditEntrySheetProps) {
  const db = useRecords();
  const format = useFormat();
  const nameOf = useAuditedName();
  const changes = useAuditChanges()(entry);
  return (
    <Sheet
      title={nameOf(entry)}
      onClose={onClose}
      footer={<Button label={t("Show this record's history")} onPress={onShowRecord} />}
    >
      <Text tone="secondary">
        {dotted(
          auditedKind(entry),
          t(ACTION_LOOKS[entry.action].label),
          userName(db, entry.userId),
          format.time(entry.at),
        )}
      </Text>
      {changes.map(({ field, text }) => (
        <Stack key={field} gap="xs">
          <Text variant="label">{field}</Text>
          <Text selectable>{text}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}
