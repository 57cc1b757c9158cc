import { command, reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import * as field from '../../values/fields';
import { DELETED_USER } from '../organisation/model';
import { unitNameKey } from '../organisation/units';
import { changeHead } from './chains';
import { assetsHeldBy, unitsHeadedBy } from './holdings';
import type { Custodian, Party } from './model';
import { isForgotten, partyLabel, whoHolds } from './names';

const custodianFields = {
  name: field.filledText('Name'),
  reference: field.text('Staff number', 60).nullable(),
  userId: field.id('Account').nullable(),
};

export function needServingCustodian(ctx: Context, id: string): Custodian {
  const custodian = ctx.need('custodian', id);
  return custodian.retiredAt
    ? reject('custodian.retired', '{name} has been retired as a custodian', { name: whoHolds(ctx, id) })
    : custodian;
}

function needUnforgotten(ctx: Context, id: string): void {
  if (isForgotten(ctx.need('custodian', id))) reject('user.alreadyErased', 'This account has already been deleted');
}

function checkAccount(ctx: Context, id: string, userId: string | null | undefined): void {
  if (!userId) return;
  const rival = ctx.find('custodian', 'userId', userId).find((each) => each.id !== id);
  if (ctx.need('user', userId).erasedAt) reject('user.alreadyErased', 'This account has already been deleted');
  if (rival) reject('custodian.accountTaken', 'That account is linked to {name} already', { name: rival.name });
}

// Only a question: namesakes exist, and a refusal would also undo the handovers made offline to the second.
function doubtTwin(db: Reader, id: string, { name, reference }: Partial<Party>): string | null {
  const isSame = (typed: string | null | undefined, kept: string | null) =>
    !!typed && !!kept && unitNameKey(typed) === unitNameKey(kept);
  const twin = db
    .all('custodian')
    .find(
      (each) =>
        each.id !== id && (reference && each.reference ? isSame(reference, each.reference) : isSame(name, each.name)),
    );
  return twin ? t('{name} is a custodian already.', { name: partyLabel(twin) }) : null;
}

/** Adds a person who can answer for assets. `userId` links them to a member's account, if they have one. */
export const createCustodian = command({
  act: phrase('add a custodian'),
  roles: MAINTAINERS,
  payload: field.shape({ ...custodianFields, name: custodianFields.name.required() }),
  run(ctx, id, { name, reference, userId = null }) {
    checkAccount(ctx, id, userId);
    const details = { name: name.trim(), reference: reference?.trim() || null, userId };
    ctx.create('custodian', id, { ...details, retiredAt: null, accountErasedAt: null });
  },
  doubt: doubtTwin,
});

/** Changes the fields that are given. Papers keep the name that they were made out to. */
export const updateCustodian = command({
  act: phrase('edit a custodian'),
  roles: MANAGERS,
  payload: field.shape(custodianFields),
  run(ctx, id, { name, reference, userId }) {
    needUnforgotten(ctx, id);
    checkAccount(ctx, id, userId);
    ctx.update('custodian', id, {
      name: name?.trim(),
      reference: reference === undefined ? undefined : reference?.trim() || null,
      userId,
      // With a new account, the old one's deletion no longer asks for anything.
      accountErasedAt: userId ? null : undefined,
    });
  },
  doubt: doubtTwin,
});

/** Why someone can't be retired yet, or null if they can. */
export function retirementObstacle(db: Reader, id: string): Message | null {
  const [name, count, [unit]] = [whoHolds(db, id), assetsHeldBy(db, id).length, unitsHeadedBy(db, id)];
  if (count > 0) {
    return coded('custodian.stillHolds', '{name} still answers for {count, plural, one {# asset} other {# assets}}', {
      name,
      count,
    });
  }
  return unit ? coded('custodian.stillHeads', '{name} is still the head of {unit}', { name, unit: unit.name }) : null;
}

const NOBODY: Party = { name: DELETED_USER, reference: null };

/** For someone who answers for nothing. If their account has been deleted, their name goes now. */
export function retire(ctx: Context, id: string): void {
  const { retiredAt, accountErasedAt } = ctx.need('custodian', id);
  for (const unit of ctx.all('unit')) if (unit.headId === id) changeHead(ctx, unit, null);
  ctx.update('custodian', id, { retiredAt: retiredAt ?? ctx.now, ...(accountErasedAt && NOBODY) });
}

/** Takes a custodian out of the lists to choose from. They must answer for nothing, and head no unit. */
export const retireCustodian = command({
  act: phrase('retire a custodian'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const obstacle = retirementObstacle(ctx, ctx.need('custodian', id).id);
    if (obstacle) reject(obstacle);
    retire(ctx, id);
  },
});

/** Lets a retired custodian answer for assets again. */
export const restoreCustodian = command({
  act: phrase('restore a custodian'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    needUnforgotten(ctx, id);
    ctx.update('custodian', id, { retiredAt: null });
  },
});

/** Names the unit's head, who answers for whatever in it has no other custodian. A null `headId` leaves it without. */
export const appointHead = command({
  act: phrase("name a unit's head"),
  roles: MANAGERS,
  payload: field.shape({ headId: field.id('Head').nullable().defined() }),
  run(ctx, id, { headId }) {
    changeHead(ctx, ctx.needOpenUnit(id), headId && needServingCustodian(ctx, headId).id);
  },
});

/** Deleting an account frees nobody of what they hold, so the name stays until that has been handed over. */
export const custodianFollowsAccount = reaction('user', (ctx, user, before) => {
  if (!before || !(user.erasedAt || user.deletedAt)) return;
  for (const { id } of ctx.find('custodian', 'userId', user.id)) {
    ctx.update('custodian', id, { userId: null, accountErasedAt: user.erasedAt });
    if (user.erasedAt && !retirementObstacle(ctx, id)) retire(ctx, id);
  }
});
