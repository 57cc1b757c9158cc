import { coded, field, MANAGERS } from '@fmm/core';
import { object, string } from 'yup';
import { memberOf } from '../http/authentication';
import type { Api } from '../http/route-schema';
import { languageOf } from '../language/languages';
import { typed } from '../openapi/shapes';
import type { Services } from '../services';
import { pastImports } from './past-imports';
import { undoImport } from './undo-import';

const importNumber = string().matches(/^[1-9]\d{0,8}$/, {
  message: coded('import.badNumber', "An import's number is a whole number from 1"),
});

const HOW_UNDOING_WORKS = `What the import made is deleted, and its tags are free again. What it changed goes back, and each move gets a reversal. Whatever people or later imports have worked on since stays, and is listed.

Calling it again undoes nothing twice: it finishes an undoing that broke off, and takes what has become free to go. Its audit entries carry \`undoneImport\`, as the import's carry \`importNumber\`.`;

export function undoRoutes(app: Api, services: Services): void {
  app.get(
    '/imports',
    {
      schema: {
        summary: 'The imports that changed something, newest first',
        access: MANAGERS,
        querystring: object({ before: importNumber.meta({ description: 'From the page before.' }) }),
        reply: typed('PastImports'),
      },
    },
    (request) => pastImports(services.db, memberOf(request).orgId, Number(request.query.before)),
  );

  app.post(
    '/imports/:number/undo',
    {
      schema: {
        summary: 'Preview the undoing of an import, or undo it',
        description: HOW_UNDOING_WORKS,
        access: MANAGERS,
        params: object({ number: importNumber.required().meta({ description: "From the import's reply." }) }),
        body: field.shape({ commit: field.flag('commit').meta({ description: 'Without it the call is a preview.' }) }),
        reply: typed('UndoReport'),
      },
    },
    (request) =>
      undoImport(services, {
        actor: memberOf(request),
        number: Number(request.params.number),
        commit: !!request.body.commit,
        language: languageOf(request),
      }),
  );
}
