import { SHEET_MIMES, type ImportKind, type ImportReport, type SheetOptions } from '@fmm/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { release } from '../../services/files/local-file';
import { pickFile, type LocalFile } from '../../services/files/pick';
import { importSheet } from '../../services/spreadsheets';

interface Attempt {
  file: LocalFile;
  options: SheetOptions;
}

/** One file's way from the picker, through previews, into the records. */
export function useImport(kind: ImportKind) {
  const workspace = useWorkspace();
  const [sent, setSent] = useState(0);
  // Kept through a failure, so that a wrong choice can be taken back.
  const [report, setReport] = useState<ImportReport>();
  const { mutate, variables, isPending, error } = useMutation({
    async mutationFn({ file, options }: Attempt) {
      setSent(0);
      // Changes that wait on this device come first, or the file would be compared with old records.
      await workspace.syncNow();
      const answer = await importSheet(kind, file, options, setSent);
      if (answer.committed) void workspace.syncNow();
      return answer;
    },
    networkMode: 'always',
  });
  const file = variables?.file;
  const { commit: committing, ...options } = variables?.options ?? {};
  useEffect(() => () => file && release(file), [file]);
  const send = (attempt: Attempt) => mutate(attempt, { onSuccess: setReport });

  return {
    fileName: file?.name,
    options,
    report,
    problem: error?.message,
    /** While the server is being asked. `sent` is how much of the file has left, from 0 to 1. */
    progress: isPending ? { sent, committing: !!committing } : undefined,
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
