import { DEVICE_TIME_HEADER, FORMAT, FORMAT_HEADER, spokenLanguage, t } from '@fmm/core';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

const TIME_OUT_MS = 15_000;

export class ApiError extends Error {
  constructor(
    message: string,
    /** Undefined when no answer came. */
    readonly status?: number,
    readonly code?: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  get endsSession(): boolean {
    return this.status === 401 || this.code === 'no_organisation';
  }
}

export const connection: { server: string; token?: string; onSessionEnded?: (refusal: ApiError) => void } = {
  server: '',
};

// eslint-disable-next-line no-restricted-syntax -- a header
export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

export const authorisation = (): Record<string, string> => (connection.token ? bearer(connection.token) : {});

export const OUR_FORMAT = { [FORMAT_HEADER]: String(FORMAT) };

const client = create({ headers: OUR_FORMAT });

/** `Retry-After` is either seconds or a date. */
function waitAskedFor(header: unknown): number | undefined {
  if (typeof header !== 'string') return undefined;
  return (/^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now()) || undefined;
}

function explained(error: unknown): ApiError {
  const response = isAxiosError<{ error?: { code: string; message: string } }>(error) ? error.response : undefined;
  if (!response) return new ApiError(t("The server can't be reached. Check your connection and try again."));
  const { code, message = t('The server had a problem ({status})', { status: response.status }) } =
    response.data?.error ?? {};
  return new ApiError(message, response.status, code, waitAskedFor(response.headers['retry-after']));
}

/** The one way to the server. It gives up after 15 seconds without progress, however long the whole takes. */
export async function api<T>(config: AxiosRequestConfig, { patienceMs = TIME_OUT_MS } = {}): Promise<T> {
  const { server, token } = connection;
  const stalled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const progressed = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), patienceMs);
  };
  progressed();
  try {
    const response = await client.request<T>({
      baseURL: server,
      ...config,
      headers: {
        ...authorisation(),
        'accept-language': spokenLanguage().locale,
        [DEVICE_TIME_HEADER]: new Date().toISOString(),
        ...config.headers,
      },
      signal: stalled.signal,
      onUploadProgress: (event) => {
        progressed();
        config.onUploadProgress?.(event);
      },
      onDownloadProgress: (event) => {
        progressed();
        config.onDownloadProgress?.(event);
      },
    });
    return response.data;
  } catch (error) {
    const failure = explained(error);
    if (failure.endsSession && token && token === connection.token && !config.url?.startsWith('/auth/link')) {
      connection.onSessionEnded?.(failure);
    }
    throw failure;
  } finally {
    clearTimeout(timer);
  }
}

export const post = <T>(url: string, data: object = {}): Promise<T> => api<T>({ method: 'post', url, data });
