import {
  LARGEST_SHEET_BYTES,
  SHEET_TOO_LARGE,
  type Extraction,
  type ImportKind,
  type ImportReport,
  type SheetOptions,
} from '@fmm/core';
import { api } from './api';
import { appendFile } from './files/local-file';
import type { LocalFile } from './files/pick';

// Once it has the file, the server is silent for as long as it reads and writes.
const PATIENCE_MS = 600_000;

async function send<T>(
  url: string,
  file: LocalFile,
  options: SheetOptions,
  onProgress?: (sent: number) => void,
): Promise<T> {
  if ((file.size ?? 0) > LARGEST_SHEET_BYTES) throw new Error(SHEET_TOO_LARGE);
  const data = new FormData();
  data.append('options', JSON.stringify(options));
  appendFile(data, file);
  return api<T>(
    { method: 'post', url, data, onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0) },
    { patienceMs: PATIENCE_MS },
  );
}

export const importSheet = (
  kind: ImportKind,
  file: LocalFile,
  options: SheetOptions,
  onProgress: (sent: number) => void,
) => send<ImportReport>(`/imports/${kind}`, file, options, onProgress);

export const extractBudget = (file: LocalFile, options: SheetOptions) =>
  send<Extraction>('/budgets/extract', file, options);
