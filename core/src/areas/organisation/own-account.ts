import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { phrase } from '../../language/message';
import { ROLES, SERVER_ONLY } from '../../records/roles';
import * as field from '../../values/fields';
import { languageField } from './language-field';
import { closeOrKeepAnAdmin } from './leaving';
import { DELETED_USER, type User } from './model';
import { withoutAccess } from './users';

const needSelf = (ctx: Context, id: string): User =>
  id === ctx.actor.id
    ? ctx.need('user', id)
    : reject('user.notOwnAccount', 'You can only do this for your own account');

/** Changes the sender's own name. */
export const renameSelf = command({
  act: phrase('change your name'),
  roles: ROLES,
  payload: field.shape({ displayName: field.filledText('Name').required() }),
  run(ctx, id, { displayName }) {
    needSelf(ctx, id);
    ctx.update('user', id, { displayName: displayName.trim() });
  },
});

/** Sets the sender's own language. Null follows their device. */
export const chooseLanguage = command({
  act: phrase('choose your language'),
  roles: ROLES,
  payload: field.shape({ language: languageField.nullable() }),
  run(ctx, id, { language = null }) {
    needSelf(ctx, id);
    ctx.update('user', id, { language });
  },
});

/** Turns the caller's morning summary by mail on or off. Only managers and administrators are sent one. */
export const chooseSummary = command({
  act: phrase('turn your morning summary on or off'),
  roles: ROLES,
  payload: field.shape({ wantsSummary: field.flag('Morning summary').required() }),
  run(ctx, id, { wantsSummary }) {
    needSelf(ctx, id);
    ctx.update('user', id, { wantsSummary });
  },
});

/** Asks the administrators to delete the sender's own account, which `POST /users/{id}/erase` does. */
export const requestDeletion = command({
  act: phrase('ask for your account to be deleted'),
  roles: ROLES,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.update('user', id, { deletionRequestedAt: needSelf(ctx, id).deletionRequestedAt ?? ctx.now });
  },
});

/** Takes back the sender's own request for deletion. */
export const keepAccount = command({
  act: phrase('take back a request for deletion'),
  roles: ROLES,
  payload: field.nothing(),
  run(ctx, id) {
    needSelf(ctx, id);
    ctx.update('user', id, { deletionRequestedAt: null });
  },
});

/** Someone who can no longer sign in can't ask in the app, so an administrator may act on their word. */
export const isErasable = (user: User): boolean =>
  !user.erasedAt && (user.deletionRequestedAt !== null || !user.active);

/** The part of an account's deletion that lies in the records. The server removes the sign-in with it. */
export const eraseUser = command({
  act: phrase('delete an account'),
  roles: SERVER_ONLY,
  payload: field.shape({ byUserId: field.id('Administrator') }),
  run(ctx, id, { byUserId = null }) {
    const user = ctx.need('user', id);
    if (user.erasedAt) reject('user.alreadyErased', 'This account has already been deleted');
    if (!isErasable(user))
      reject('user.notErasable', 'An account can be deleted once its owner has asked, left or been deactivated');
    const nobody = { email: null, displayName: DELETED_USER, unitIds: [], deletionRequestedAt: null };
    const note = { action: 'delete', cite: { byUserId } } as const;
    ctx.update(
      'user',
      id,
      { ...nobody, ...withoutAccess(user), leftAt: user.leftAt ?? ctx.now, erasedAt: ctx.now },
      note,
    );
    for (const message of ctx.find('supportMessage', 'createdBy', id)) {
      ctx.update('supportMessage', message.id, { text: '' }, { action: 'delete' });
      ctx.remove('supportMessage', message.id);
    }
    closeOrKeepAnAdmin(ctx);
  },
});
