import { command } from '../../commands/command';
import { phrase } from '../../language/message';
import { SERVER_ONLY } from '../../records/roles';
import * as field from '../../values/fields';
import { undoImported } from './undo-import';

/** The server keeps the answers that an import was made with, in place of earlier ones. */
const rememberAnswers = command({
  act: phrase('remember the answers to an import'),
  roles: SERVER_ONLY,
  payload: field.shape({ answers: field.text('Answers', Infinity).required() }),
  run(ctx, id, { answers }) {
    if (ctx.get('importMemory', id)) ctx.update('importMemory', id, { answers });
    else ctx.create('importMemory', id, { answers });
  },
});

export const importCommands = { 'importMemory save': rememberAnswers, 'importMemory undo': undoImported };
