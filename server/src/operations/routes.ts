import { ADMINS } from '@fmm/core';
import { addAuditEntry } from '../audit/entries';
import type { Api } from '../http/route-schema';
import { languageOf } from '../language/languages';
import { having, named, typed } from '../openapi/shapes';
import { operatorOf } from '../quota/standing';
import type { Services } from '../services';
import { serverHealth } from './health';

const SERVER_HEALTH = named('ServerHealth', typed('ServerHealthReport'));
const OPERATORS_ONLY = "Only in the server's first organisation.";

export function operationRoutes(app: Api, services: Services): void {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server and its database are ready',
        access: 'anyone',
        reply: named('Health', having({ status: { const: 'ok' } })),
      },
    },
    async () => {
      await services.db.selectFrom('installation').selectAll().execute();
      return { status: 'ok' };
    },
  );

  app.get(
    '/server/health',
    {
      schema: {
        summary: 'How backups and disk space stand',
        description: OPERATORS_ONLY,
        access: ADMINS,
        reply: SERVER_HEALTH,
      },
    },
    async (request) => serverHealth(services, (await operatorOf(services, request)).orgId, languageOf(request)),
  );

  app.post(
    '/server/key-copy',
    {
      schema: {
        summary: 'Confirm that a copy of the key is kept',
        description: OPERATORS_ONLY,
        access: ADMINS,
        reply: SERVER_HEALTH,
      },
    },
    async (request) => {
      const { orgId, id: userId } = await operatorOf(services, request);
      const at = services.now();
      await services.db.transaction().execute(async (trx) => {
        const isFirst = await trx
          .insertInto('keyCopy')
          .values({ orgId, confirmedAt: at })
          .onConflict((clash) => clash.doNothing())
          .returning('orgId')
          .executeTakeFirst();
        if (!isFirst) return;
        const diff = { keyCopyConfirmedAt: { from: null, to: at } };
        const entry = { userId, entity: 'organisation', entityId: orgId, action: 'update', diff, at } as const;
        await addAuditEntry({ ...services, db: trx }, orgId, entry);
      });
      return serverHealth(services, orgId, languageOf(request));
    },
  );
}
