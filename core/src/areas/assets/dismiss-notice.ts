import { command } from '../../commands/command';
import { phrase } from '../../language/message';
import { ROLES } from '../../records/roles';
import * as field from '../../values/fields';

/** Clears the sender's notice that a move was overtaken or a transfer refused. */
export const dismissMoveNotice = command({
  act: phrase('dismiss a notice'),
  roles: ROLES,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.remove('moveNotice', ctx.need('moveNotice', id).id);
  },
});
