import { field, ROLES, type OpResult, type PushReply } from '@fmm/core';
import { object } from 'yup';
import { memberOf } from '../http/authentication';
import type { Api } from '../http/route-schema';
import { languageOf } from '../language/languages';
import type { Services } from '../services';
import { readCounter } from './counter';
import { appFormatOf } from './format-check';
import { batchSchema, cutOverlongBatch, readBatch } from './incoming-ops';
import { nameLastChanges } from './last-changes';
import { pushOps } from './push-ops';
import { PAGE, RESULTS } from './replies';
import { resultsIn } from './result-words';
import { pageBytes } from './serve-page';

const HEARTBEAT_MS = 20_000;
// A device that stops reading is dropped before its events fill the server's memory.
const MOST_UNREAD_BYTES = 2_000_000;

const pageQuery = object({
  since: field.text('since', 200).meta({ description: 'The `cursor` of the last page.' }),
  form: field.choice('form', ['packed']).meta({ description: 'For the app alone. It may change in any release.' }),
});

export function syncRoutes(app: Api, services: Services): void {
  app.get(
    '/sync',
    {
      schema: {
        summary: 'The next page of records and changes',
        description:
          "Ask without `since`, and then with each page's `cursor` while `more` is true. Later, the last cursor gives what has changed since. A record in `changes` replaces the one that you hold. Cursors outlast an upgrade; a field that a release adds comes with each record's next change, or with a sync from the start.",
        access: ROLES,
        querystring: pageQuery,
        reply: PAGE,
      },
    },
    async (request, reply) => {
      const { since, form } = request.query;
      const inBlocks = form === 'packed';
      const bytes = await pageBytes(services, { actor: memberOf(request), since: since || null, inBlocks });
      return reply.type(`${inBlocks ? 'text/plain' : 'application/json'}; charset=utf-8`).send(bytes);
    },
  );

  app.post(
    '/sync/ops',
    {
      schema: {
        summary: 'Make changes, in order',
        description:
          'A refused op never stops the others. When no answer comes, or it is 429 `unfinished`, send the same ops again. An `update` takes only the changed fields, and the last to arrive wins each. A `delete` is soft. A `status` op names the status that its sender saw in `from`. The app adds `reasonCode` to a `reason` that it filled in itself; leave it out.',
        access: ROLES,
        body: batchSchema,
        reply: RESULTS,
      },
      bodyLimit: 16_000_000,
      preValidation: cutOverlongBatch,
    },
    async (request): Promise<PushReply> => {
      const author = memberOf(request);
      const serverTime = services.now();
      const incoming = await readBatch(request.body, serverTime);
      const dated = incoming.filter((each) => 'op' in each);
      const fromApp = appFormatOf(request) !== undefined;
      const answers = await pushOps(services, author, dated, { fromApp });
      if (fromApp) await nameLastChanges(services, author, dated, answers);
      const { epoch, position } = await readCounter(services, author.orgId);
      let answered = 0;
      const results = incoming.map((each) => ('op' in each ? (answers[answered++] as OpResult) : each));
      return { results: resultsIn(languageOf(request), results), epoch, position, serverTime };
    },
  );

  app.get(
    '/events',
    {
      schema: {
        summary: 'A "change" event after each commit that the caller may see',
        description:
          'It begins with a `ready` event that has the current cursor. A small change carries a whole page, whose `follows` names the cursor that it continues: store it if that is your cursor, and otherwise ask `/sync`. A comment line comes every 20 seconds. When the stream ends, ask `/sync` and open it again.',
        access: ROLES,
        reply: 'text/event-stream',
      },
      exposeHeadRoute: false,
    },
    (request, reply) => {
      const actor = memberOf(request);
      const stream = reply.hijack().raw;
      if (stream.destroyed) return;
      stream.writeHead(200, {
        'content-type': 'text/event-stream',
        'cache-control': 'no-store',
        'x-accel-buffering': 'no',
      });
      const write = (text: string) => {
        if (stream.writableLength > MOST_UNREAD_BYTES) stream.destroy();
        else if (!stream.writableEnded) stream.write(text);
      };
      const heartbeat = setInterval(() => write(': alive\n\n'), HEARTBEAT_MS);
      const leave = services.feed.join({
        actor,
        sessionHash: request.caller.sessionHash,
        send: (event, data) => write(`event: ${event}\ndata: ${data}\n\n`),
        close: () => stream.end(),
      });
      stream.on('close', () => {
        clearInterval(heartbeat);
        leave();
      });
    },
  );
}
