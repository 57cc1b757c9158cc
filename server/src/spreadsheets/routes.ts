import {
  MANAGERS,
  ownHeadingsOf,
  planAssetImport,
  planEquipmentImport,
  planVehicleImport,
  type ImportKind,
} from '@fmm/core';
import { memberOf } from '../http/authentication';
import type { Api } from '../http/route-schema';
import { everyLanguage, languageOf } from '../language/languages';
import { named, typed } from '../openapi/shapes';
import type { Services } from '../services';
import { describeExtraction, describeImport } from './descriptions';
import { answerWithProgress } from './progress-lines';
import { readApart } from './read-apart';
import { readAsAnswered } from './read-as-answered';
import { runImport, type ImportJob } from './run-import';
import { undoRoutes } from './undo-routes';
import { sheetForm, uploadedSheet } from './upload';

export const IMPORTS: [ImportKind, ImportJob['planner'], summary: string][] = [
  ['assets', planAssetImport, 'Preview or import an asset register'],
  ['equipment', planEquipmentImport, 'Preview or import an equipment list or a schedule'],
  ['vehicles', planVehicleImport, 'Preview or import a list of vehicles'],
];

export function spreadsheetRoutes(app: Api, services: Services): void {
  for (const [kind, planner, summary] of IMPORTS) {
    app.post(
      `/imports/${kind}`,
      {
        schema: {
          summary,
          description: describeImport(kind),
          access: MANAGERS,
          form: sheetForm,
          reply: named('Import', typed('ImportReport')),
        },
      },
      async (request, reply) => {
        const actor = memberOf(request);
        const { bytes, options, fileName } = await uploadedSheet(request);
        return answerWithProgress(request, reply, async (tell) => {
          tell({ stage: 'reading', done: 0, total: 0 });
          const [language, languages] = [languageOf(request), everyLanguage()];
          const job = { bytes, kind, options, language, ownHeadings: ownHeadingsOf(kind, languages) };
          const answered = await readAsAnswered(services, actor.orgId, job);
          return runImport(services, { actor, kind, fileName, ...answered, language, languages, planner, tell });
        });
      },
    );
  }

  undoRoutes(app, services);

  app.post(
    '/budgets/extract',
    {
      schema: {
        summary: "Read a budget's lines from a spreadsheet",
        description: describeExtraction(),
        access: MANAGERS,
        form: sheetForm,
        reply: typed('Extraction'),
      },
    },
    async (request) => {
      return readApart({ ...(await uploadedSheet(request)), kind: 'budget', language: languageOf(request) });
    },
  );
}
