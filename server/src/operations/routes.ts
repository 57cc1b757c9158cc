import type { FastifyInstance } from 'fastify';
import { addAuditEntry } from '../audit/entries';
import { PUBLIC } from '../http/authentication';
import { languageOf } from '../language/languages';
import { operatorOf } from '../quota/standing';
import type { Services } from '../services';
import { serverHealth } from './health';

export function operationRoutes(app: FastifyInstance, services: Services): void {
  app.get('/health', PUBLIC, async () => {
    await services.db.selectFrom('installation').selectAll().execute();
    return { status: 'ok' };
  });

  app.get('/server/health', async (request) =>
    serverHealth(services, (await operatorOf(services, request)).orgId, languageOf(request)),
  );

  app.post('/server/key-copy', async (request) => {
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
  });
}
