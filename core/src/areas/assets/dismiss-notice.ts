import { command } from '../../commands/command';
import { phrase } from '../../language/message';
import { ROLES } from '../../records/roles';
import * as field from '../../values/fields';

export const dismissMoveNotice = command({
  act: phrase('dismiss a notice'),
  roles: ROLES,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.remove('moveNotice', ctx.need('moveNotice', id).id);
  },
});
