import { SHEET_MIMES, type ImportKind, type ImportProgress, type ImportReport, type SheetOptions } from '@fmm/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { release } from '../../services/files/local-file';
import { pickFile, type LocalFile } from '../../services/files/pick';
import { importSheet } from '../../services/spreadsheets';
import { useUnloadWarning } from '../useUnloadWarning';

interface Attempt {
  file: LocalFile;
  options: SheetOptions;
}

/** `sent` is how much of the file has left, from 0 to 1. After that the server says how far it is. */
export type ImportStep = { stage: 'sending'; sent: number } | ImportProgress;

const NOT_BEGUN: ImportStep = { stage: 'sending', sent: 0 };

/** One file's way from the picker, through previews, into the records. */
export function useImport(kind: ImportKind) {
  const workspace = useWorkspace();
  // A changed answer starts another attempt, while the last may still be reporting.
  const [latest, setLatest] = useState<{ attempt: Attempt; step: ImportStep }>();
  // Kept through a failure, so that a wrong choice can be taken back.
  const [report, setReport] = useState<ImportReport>();
  const { mutate, variables, isPending, error } = useMutation({
    async mutationFn(attempt: Attempt) {
      const show = (step: ImportStep) => setLatest((now) => (now?.attempt === attempt ? { attempt, step } : now));
      // Changes that wait on this device come first, or the file would be compared with old records.
      await workspace.syncNow();
      return importSheet(kind, attempt.file, attempt.options, (sent) => show({ stage: 'sending', sent }), show);
    },
    // An import that fails half-way has stored some rows too.
    onSettled: (_report, _error, { options }) => void (options.commit && workspace.syncNow()),
    networkMode: 'always',
  });
  const file = variables?.file;
  const { commit: committing, ...options } = variables?.options ?? {};
  useEffect(() => () => file && release(file), [file]);
  useUnloadWarning(isPending && !!committing);
  const send = (attempt: Attempt) => {
    setLatest({ attempt, step: NOT_BEGUN });
    mutate(attempt, { onSuccess: setReport });
  };

  return {
    fileName: file?.name,
    options,
    report,
    problem: error?.message,
    /** Defined while the server is being asked. */
    step: isPending ? latest?.step : undefined,
    committing: isPending && !!committing,
    async choose() {
      const picked = await pickFile(SHEET_MIMES);
      if (!picked) return;
      setReport(undefined);
      send({ file: picked, options: {} });
    },
    preview: (next: SheetOptions) => file && send({ file, options: next }),
    commit: () => file && send({ file, options: { ...options, commit: true } }),
  };
}
