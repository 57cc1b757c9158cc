import { MANAGERS, ownHeadingsOf, planAssetImport, planEquipmentImport, type ImportKind } from '@fmm/core';
import type { FastifyInstance } from 'fastify';
import { memberOf } from '../http/authentication';
import { everyLanguage, languageOf } from '../language/languages';
import type { Services } from '../services';
import { answerWithProgress } from './progress-lines';
import { readApart } from './read-apart';
import { readAsAnswered } from './read-as-answered';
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
        const [language, languages] = [languageOf(request), everyLanguage()];
        const job = { bytes, kind, options, language, ownHeadings: ownHeadingsOf(kind, languages) };
        const answered = await readAsAnswered(services, actor.orgId, job);
        return runImport(services, { actor, kind, ...answered, language, languages, planner, tell });
      });
    });
  }

  app.post('/budgets/extract', async (request) => {
    memberOf(request, MANAGERS);
    return readApart({ ...(await uploadedSheet(request)), kind: 'budget', language: languageOf(request) });
  });
}
