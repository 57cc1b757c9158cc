import type { Entity, Intent, Records } from '@fmm/core';
import { useState } from 'react';
import { changedFields } from '../utils/form-values';
import { newId } from '../utils/new-id';
import { useRecords } from './useRecords';

interface RecordForm<Stored, Values> {
  id: string;
  editing: boolean;
  record: Stored | undefined;
  /** Taken once, as the form opens, so that a change that syncs in doesn't disturb the typing. */
  initial: Values;
  /** The record to edit wasn't on this device. If it goes later, the form stays with what was typed, and saving says so. */
  missing: boolean;
  /** The change that saves checked values: a `create` with all of them, or an `update` with those that changed. */
  intentFor(values: Values, toPayload?: (values: Values) => object): Intent;
}

/** Opens a form on the record with this id, or on a new one if there is no id. */
export function useRecordForm<Name extends Entity, Values extends object>(
  entity: Name,
  editedId: string | undefined,
  initialFor: (record: Records[Name] | undefined) => Values,
): RecordForm<Records[Name], Values> {
  const editing = editedId !== undefined;
  const [id] = useState(editedId ?? newId);
  const current = useRecords().get(entity, editedId);
  const [opened] = useState(current);
  const record = current ?? opened;
  const [initial] = useState(() => initialFor(record));
  return {
    id,
    editing,
    record,
    initial,
    missing: editing && !record,
    intentFor(values, toPayload = (same) => same) {
      const [op, payload] = editing
        ? ['update', changedFields(toPayload(initial), toPayload(values))]
        : ['create', toPayload(values)];
      return [`${entity} ${op}`, id, payload] as readonly unknown[] as Intent;
    },
  };
}
