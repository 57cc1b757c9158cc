import { mixed } from 'yup';
import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { SERVER_ONLY } from '../../records/roles';
import * as field from '../../values/fields';
import { FIELD_NAMES } from '../describing/field-names';
import { voidReading } from '../meters/reading-writes';
import type { PastImport } from './model';
import { putChangesBack } from './put-back';
import { removalObstacle, removeMade } from './remove-made';
import type { UndoStep } from './traces';

interface Undoing extends Pick<PastImport, 'number' | 'at'> {
  steps: UndoStep[];
  mayRemoveUnits: boolean;
}

const changedSince = ({ laterImport }: UndoStep): Message =>
  laterImport
    ? coded('undo.laterImport', 'Import {number} has changed it since', { number: laterImport })
    : coded('undo.changedSince', 'Someone has changed it since');

function keeping(step: UndoStep, staying: readonly string[]): Message {
  const names = staying.flatMap((name) => (name.startsWith('extra.') ? name.slice(6) : (FIELD_NAMES[name] ?? [])));
  const [first, ...rest] = names.slice(0, 5);
  if (!first) return changedSince(step);
  const fields = rest.reduce((earlier, next) => coded('unit.holdings', '{earlier}, {next}', { earlier, next }), first);
  return coded('undo.fieldsStay', '{why}. Not put back: {fields}', { why: changedSince(step), fields });
}

function remove(ctx: Context, step: UndoStep, { number, steps }: Undoing): void {
  const { entity, id, partOf: targetId = '' } = step;
  const targetType = entity === 'meterReading' ? 'equipment' : entity === 'odometerReading' && 'vehicle';
  // The meter of a machine that stays falls back to the reading before.
  if (targetType && steps.length === 1) voidReading(ctx, { targetType, targetId }, id);
  else removeMade(ctx, step, number);
}

/** Undoes one family of an import's traces. It is refused if they all stay, and its notice tells of a part that does. */
export const undoImported = command({
  act: phrase('undo an import'),
  roles: SERVER_ONLY,
  payload: field.shape({
    undoing: mixed<Undoing>()
      .label('undoing')
      .meta({ jsonSchema: { type: 'object' } })
      .required(),
  }),
  run(ctx, _id, { undoing }) {
    const steps = undoing.steps.filter(({ entity, id }) => ctx.get(entity, id));
    const made = steps.filter(({ changes }) => !changes);
    const edited = made.find((step) => step.edited.length > 0);
    const obstacle = edited ? changedSince(edited) : removalObstacle(ctx, made, new Set(steps.map(({ id }) => id)));
    if (obstacle) reject(obstacle);
    if (!undoing.mayRemoveUnits && made.some(({ entity }) => entity === 'unit'))
      reject('undo.unitsNeedAdmin', 'Only an administrator can remove a unit');
    for (const step of steps) {
      const staying = step.changes ? putChangesBack(ctx, step, undoing.at) : [];
      if (staying.length > 0) ctx.notice = keeping(step, staying);
      if (!step.changes) remove(ctx, step, undoing);
    }
  },
});
