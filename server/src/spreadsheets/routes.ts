import { MANAGERS, planAssetImport, planEquipmentImport, type ImportKind } from '@fmm/core';
import type { FastifyInstance } from 'fastify';
import { memberOf } from '../http/authentication';
import type { Services } from '../services';
import { readApart } from './read-apart';
import { runImport, type ImportJob } from './run-import';
import { uploadedSheet } from './upload';

const IMPORTS: [ImportKind, ImportJob['planner']][] = [
  ['assets', planAssetImport],
  ['equipment', planEquipmentImport],
];

export function spreadsheetRoutes(app: FastifyInstance, services: Services): void {
  for (const [kind, planner] of IMPORTS) {
    app.post(`/imports/${kind}`, async (request) => {
      const actor = memberOf(request, MANAGERS);
      const { bytes, options } = await uploadedSheet(request);
      return runImport(services, { actor, options, planner, list: await readApart({ bytes, kind, options }) });
    });
  }

  app.post('/budgets/extract', async (request) => {
    memberOf(request, MANAGERS);
    return readApart({ ...(await uploadedSheet(request)), kind: 'budget' });
  });
}
