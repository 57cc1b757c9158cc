import { MANAGERS, planAssetImport, planEquipmentImport, type ImportKind } from '@fmm/core';
import type { FastifyInstance } from 'fastify';
import { memberOf } from '../http/authentication';
import type { Services } from '../services';
import { answerWithProgress } from './progress-lines';
import { readApart } from './read-apart';
import { runImport, type ImportJob } from './run-import';
import { uploadedSheet } from './upload';

const IMPORTS: [ImportKind, ImportJob['planner']][] = [
  ['assets', planAssetImport],
  ['equipment', planEquipmentImport],
];

export function spreadsheetRoutes(app: FastifyInstance, services: Services): void {
  for (const [kind, planner] of IMPORTS) {
    app.post(`/imports/${kind}`, async (request, reply) => {
      const actor = memberOf(request, MANAGERS);
      const { bytes, options } = await uploadedSheet(request);
      return answerWithProgress(request, reply, async (tell) => {
        tell({ stage: 'reading', done: 0, total: 0 });
        return runImport(services, { actor, options, planner, tell, list: await readApart({ bytes, kind, options }) });
      });
    });
  }

  app.post('/budgets/extract', async (request) => {
    memberOf(request, MANAGERS);
    return readApart({ ...(await uploadedSheet(request)), kind: 'budget' });
  });
}
