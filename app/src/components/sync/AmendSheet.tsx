import {
  amendableValues,
  answerTo,
  capitalised,
  changeTitle,
  commandFor,
  recordsToChoose,
  t,
  valueLabel,
  type QueuedOp,
  type TypedValue,
} from '@fmm/core';
import { useAmend } from '../../hooks/sync/useAmend';
import { useRecords } from '../../hooks/useRecords';
import { CheckField, ChoiceField, DateField, NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Callout } from '../ui/Callout';

const ONE_LINE = 60;

function TypedField({ typed }: { typed: TypedValue }) {
  const db = useRecords();
  const field = { name: typed.path, label: typed.label };
  switch (typed.kind) {
    case 'whole':
    case 'decimal':
    case 'money':
      return <NumberField {...field} kind={typed.kind} />;
    case 'date':
      return <DateField {...field} />;
    case 'flag':
      return <CheckField {...field} />;
    case 'choice': {
      const options = typed.options.map((value) => ({ value, label: capitalised(valueLabel(db, typed.path, value)) }));
      return <ChoiceField {...field} options={options} clearable={typed.nullable} />;
    }
    case 'record':
      return (
        <ChoiceField {...field} options={recordsToChoose(db, typed.entity, typed.value)} clearable={typed.nullable} />
      );
    default: {
      const text = String(typed.value);
      return <TextField {...field} multiline={text.length > ONE_LINE || text.includes('\n')} />;
    }
  }
}

/** A form for any refused change, made from the schema of its op. */
export function AmendSheet({ entry, onClose }: { entry: QueuedOp; onClose: () => void }) {
  const db = useRecords();
  const amend = useAmend(entry);
  const command = commandFor(entry.op);
  if (!command) return null;
  return (
    <FormSheet
      title={changeTitle(db, entry)}
      saveLabel={t('Send again')}
      initial={entry.op.payload}
      schema={command.payload}
      onSave={amend}
      onClose={onClose}
    >
      <Callout tone="amber">{answerTo(entry)}</Callout>
      {amendableValues(db, entry).map((typed) => (
        <TypedField key={typed.path} typed={typed} />
      ))}
    </FormSheet>
  );
}
