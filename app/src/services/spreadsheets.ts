import {
  IMPORT_PROGRESS_TYPE,
  LARGEST_SHEET_BYTES,
  phrase,
  SHEET_TOO_LARGE,
  t,
  type Extraction,
  type ImportKind,
  type ImportProgress,
  type ImportReport,
  type PastImports,
  type SheetOptions,
  type UndoReport,
} from '@fmm/core';
import type { AxiosRequestConfig } from 'axios';
import { api, ApiError } from './api';
import { appendFile } from './files/local-file';
import type { LocalFile } from './files/pick';

// The server is silent while it reads a file or waits its turn, and a proxy may hold its progress back.
const PATIENCE_MS = 600_000;
const CUT_OFF = phrase('The connection was lost. Send the file again: nothing is added twice.');

interface ImportLine {
  progress?: ImportProgress;
  report?: ImportReport;
  error?: { code: string; message: string };
}

function lastWholeLine(text: string): ImportLine {
  const end = text.lastIndexOf('\n');
  return end > 0 ? (JSON.parse(text.slice(text.lastIndexOf('\n', end - 1) + 1, end)) as ImportLine) : {};
}

export async function sendSheet<T>(
  url: string,
  file: LocalFile,
  options: SheetOptions,
  config?: AxiosRequestConfig,
): Promise<T> {
  if ((file.size ?? 0) > LARGEST_SHEET_BYTES) throw new Error(t(SHEET_TOO_LARGE));
  const data = new FormData();
  data.append('options', JSON.stringify(options));
  appendFile(data, file);
  return api<T>({ method: 'post', url, data, ...config }, { patienceMs: PATIENCE_MS });
}

/** `onSent` hears how much of the file has left, from 0 to 1, and `onProgress` what the server then does with it. */
export async function importSheet(
  kind: ImportKind,
  file: LocalFile,
  options: SheetOptions,
  onSent: (sent: number) => void,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportReport> {
  const reply = await sendSheet<string | ImportLine>(`/imports/${kind}`, file, options, {
    headers: { accept: IMPORT_PROGRESS_TYPE },
    onUploadProgress: ({ progress }) => onSent(progress ?? 0),
    onDownloadProgress({ event }) {
      const { progress } = lastWholeLine((event as { target: XMLHttpRequest }).target.responseText);
      if (progress) onProgress?.(progress);
    },
  });
  // Axios parses a reply of one line itself.
  const { report, error } = typeof reply === 'string' ? lastWholeLine(reply) : reply;
  if (!report) throw new ApiError(error?.message ?? t(CUT_OFF), undefined, error?.code);
  return report;
}

export const fetchPastImports = (before?: number): Promise<PastImports> => api({ url: '/imports', params: { before } });

export const undoImport = (number: number, commit: boolean): Promise<UndoReport> =>
  api({ method: 'post', url: `/imports/${number}/undo`, data: { commit } }, { patienceMs: PATIENCE_MS });

export const extractBudget = (file: LocalFile, options: SheetOptions): Promise<Extraction> =>
  sendSheet('/budgets/extract', file, options);
