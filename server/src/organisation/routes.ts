import { ADMINS } from '@fmm/core';
import type { FastifyInstance } from 'fastify';
import { organisationOf } from '../accounts/membership';
import { memberOf } from '../http/authentication';
import { validated } from '../http/errors';
import { languageOf } from '../language/languages';
import type { Services } from '../services';
import { readApart } from '../spreadsheets/read-apart';
import { uploadedSheet } from '../spreadsheets/upload';
import { accessRoutes } from './access-routes';
import { auditQuery, readAudit } from './audit-log';
import { inviteList } from './invite-list';

export function organisationRoutes(app: FastifyInstance, services: Services): void {
  app.get('/audit', async (request) => {
    const { orgId } = memberOf(request, ADMINS);
    const given = Object.entries(request.query as object).filter(([, value]) => value !== '');
    return readAudit(services, await organisationOf(services, orgId), validated(auditQuery, Object.fromEntries(given)));
  });

  app.post('/imports/people', async (request) => {
    const admin = memberOf(request, ADMINS);
    const { bytes, options } = await uploadedSheet(request);
    const list = await readApart({ bytes, kind: 'people', options, language: languageOf(request) });
    return inviteList(services, admin, list, options);
  });

  accessRoutes(app, services);
}
