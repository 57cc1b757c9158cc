import { coded, type Role, type User } from '@fmm/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { callerFor, type Caller } from '../accounts/sessions';
import type { Services } from '../services';
import { forbidden, HttpError, unauthorised } from './errors';
import type { CountRequest } from './limits';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

/** Lets in only those whom a route's `access` names. */
export function checkAccess(app: FastifyInstance, services: Services, countRequest: CountRequest): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    try {
      if (request.routeOptions.schema?.access === 'anyone') return;
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      if (!token) throw unauthorised(coded('session.none', 'Please sign in'));
      request.caller = await callerFor(services, token);
    } finally {
      await countRequest(request);
    }
  });
  app.addHook('preValidation', async (request) => {
    const access = request.routeOptions.schema?.access;
    if (typeof access === 'object') memberOf(request, access);
  });
}

/** The caller as a member of their organisation, in one of these roles if any are given. */
export function memberOf({ caller }: FastifyRequest, roles?: readonly Role[]): User {
  if (!caller.user)
    throw new HttpError(
      403,
      'no_organisation',
      coded('account.noOrganisation', 'Create or join an organisation first'),
    );
  if (roles && !roles.includes(caller.user.role))
    throw forbidden(coded('request.wrongRole', 'Your role may not do this'));
  return caller.user;
}
