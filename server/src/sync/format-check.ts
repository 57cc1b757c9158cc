import { coded, FORMAT, FORMAT_HEADER, OUTDATED, whoIsOutdated } from '@fmm/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { badRequest, HttpError } from '../http/errors';

// The first release can only show the server's words, and doesn't offer to reload.
const HOW_TO_UPDATE = coded('sync.howToUpdate', '{problem} In a browser, close all of its tabs and open it again.', {
  problem: OUTDATED.app_outdated,
});

/** The format of the app that asks, or undefined for an integration. The first release's app named none. */
export function appFormatOf({ headers, query }: FastifyRequest): number | undefined {
  const named = headers[FORMAT_HEADER];
  if (named === undefined) return (query as { form?: unknown }).form === 'packed' ? 1 : undefined;
  if (!/^\d{1,9}$/.test(String(named)))
    throw badRequest(coded('request.badFormat', '{header} must be a whole number', { header: FORMAT_HEADER }));
  return Number(named);
}

/** Turns away an app of another format, whose copy our records would damage. It may still sign in and out. */
export function requireSameFormat(app: FastifyInstance): void {
  app.addHook('onRequest', async (request) => {
    const { schema, url } = request.routeOptions;
    if (schema?.access === 'anyone' || url?.startsWith('/auth/')) return;
    const format = appFormatOf(request);
    const outdated = format !== undefined && whoIsOutdated(format, FORMAT);
    if (outdated) throw new HttpError(409, outdated, format === 1 ? HOW_TO_UPDATE : OUTDATED[outdated]);
  });
}
