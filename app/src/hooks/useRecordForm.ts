import type { Entity, Records } from '@fmm/core';
import { useState } from 'react';
import { newId } from '../utils/new-id';
import { useRecords } from './useRecords';

interface RecordForm<Stored, Values> {
  id: string;
  editing: boolean;
  record: Stored | undefined;
  /** Taken once, as the form opens, so that a change that syncs in doesn't disturb the typing. */
  initial: Values;
  /** The record to edit isn't on this device, or has gone since the form opened. */
  missing: boolean;
}

/** Opens a form on the record with this id, or on a new one if there is no id. */
export function useRecordForm<Name extends Entity, Values>(
  entity: Name,
  editedId: string | undefined,
  initialFor: (record: Records[Name] | undefined) => Values,
): RecordForm<Records[Name], Values> {
  const editing = editedId !== undefined;
  const [id] = useState(editedId ?? newId);
  const record = useRecords().get(entity, editedId);
  const [initial] = useState(() => initialFor(record));
  return { id, editing, record, initial, missing: editing && !record };
}
