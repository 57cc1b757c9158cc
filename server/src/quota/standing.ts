import { ADMINS, coded, type User } from '@fmm/core';
import type { FastifyRequest } from 'fastify';
import { memberOf } from '../http/authentication';
import { forbidden } from '../http/errors';
import type { Services } from '../services';
import type { CounterRow, Db } from '../storage/schema';
import { readCounter } from '../sync/counter';

/** Makes a new organisation the operator's if it is the server's first, and otherwise a guest. */
export async function updateStanding(trx: Db, counter: CounterRow): Promise<void> {
  const { orgId } = counter;
  const other = await trx.selectFrom('counter').select('orgId').where('orgId', '!=', orgId).limit(1).execute();
  const standing = (counter.standing = other.length > 0 ? 'guest' : 'first');
  await trx.updateTable('counter').set({ standing }).where('orgId', '=', orgId).execute();
}

/** The caller as an administrator of the server's first organisation, who stands for its operator. */
export async function operatorOf(services: Services, request: FastifyRequest): Promise<User> {
  const admin = memberOf(request, ADMINS);
  if ((await readCounter(services, admin.orgId)).standing === 'first') return admin;
  throw forbidden(
    coded('request.notOperator', "Only the administrators of the server's first organisation may do this"),
  );
}
