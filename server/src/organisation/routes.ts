import { ADMINS, field } from '@fmm/core';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { organisationOf } from '../accounts/membership';
import { memberOf } from '../http/authentication';
import { validated } from '../http/errors';
import type { Services } from '../services';
import { auditQuery, readAudit } from './audit-log';
import { eraseAccount } from './erase-account';

export const userParams = object({ id: field.id('id').required() });

export function organisationRoutes(app: FastifyInstance, services: Services): void {
  app.get('/audit', async (request) => {
    const { orgId } = memberOf(request, ADMINS);
    const given = Object.entries(request.query as object).filter(([, value]) => value !== '');
    return readAudit(
      services.db,
      await organisationOf(services, orgId),
      validated(auditQuery, Object.fromEntries(given)),
    );
  });

  app.post('/users/:id/erase', async (request) => {
    await eraseAccount(services, memberOf(request, ADMINS), validated(userParams, request.params).id);
    return {};
  });
}
