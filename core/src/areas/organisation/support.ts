import { command } from '../../commands/command';
import { phrase } from '../../language/message';
import { ADMINS, ROLES } from '../../records/roles';
import * as field from '../../values/fields';

/** Sends a message to the organisation's administrators. */
export const askForSupport = command({
  act: phrase('ask for support'),
  roles: ROLES,
  payload: field.shape({ text: field.filledText('Message', field.LONG_TEXT).required() }),
  run(ctx, id, { text }) {
    ctx.create('supportMessage', id, { text: text.trim(), handledAt: null });
  },
});

/** Marks a support message as handled. */
export const closeSupportMessage = command({
  act: phrase('mark a support message as handled'),
  roles: ADMINS,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.update('supportMessage', id, { handledAt: ctx.need('supportMessage', id).handledAt ?? ctx.now });
  },
});
