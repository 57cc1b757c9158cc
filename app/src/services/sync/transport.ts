import { notNow, t, TransportError, type PushReply, type Transport } from '@fmm/core';
import { api, ApiError, post } from '../api';

/** Says whether a failure was a try: it was, if the server can be reached and is able to work. */
export async function asTransportError(error: unknown): Promise<unknown> {
  if (!(error instanceof ApiError)) return error;
  if (error.endsSession) return new TransportError('unauthorised', error.message);
  const wait = notNow(error);
  if (wait) return wait;
  // A proxy may answer for a server that is down.
  const reachable = (await api<{ status?: string }>({ url: '/health' }).catch(() => null))?.status === 'ok';
  return new TransportError(
    reachable ? 'failed' : 'offline',
    error.status ? error.message : t('The server did not answer in time'),
  );
}

const rethrow = async (error: unknown): Promise<never> => Promise.reject(await asTransportError(error));

export const transport: Transport = {
  pull: (since) =>
    api<string>({
      url: '/sync',
      params: { since, form: 'packed' },
      // A page is stored as the text that came, so only an error is parsed here.
      responseType: 'text',
      transformResponse: (text: string, headers, status) =>
        status !== 200 && String(headers['content-type']).includes('json') ? (JSON.parse(text) as unknown) : text,
    }).catch(rethrow),
  push: (ops, sentAt) => post<PushReply>('/sync/ops', { ops, sentAt }).catch(rethrow),
};
