import { SHEET_MIMES, type InvitationReport, type SheetOptions } from '@fmm/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { localFileOf, release } from '../../services/files/local-file';
import { pickFile, type LocalFile } from '../../services/files/pick';
import { inviteList } from '../../services/people';

/** A list of people's way from the clipboard or a file, through previews, into invitations. */
export function useInviteList() {
  const workspace = useWorkspace();
  const [report, setReport] = useState<InvitationReport>();
  const { mutate, reset, variables, isPending, error } = useMutation({
    async mutationFn({ file, options }: { file: LocalFile; options: SheetOptions }) {
      // The list may name units that are still in the queue.
      await workspace.syncNow();
      const answer = await inviteList(file, options);
      if (answer.committed) await workspace.syncNow();
      return answer;
    },
  });
  const file = variables?.file;
  const { commit: _commit, ...options } = variables?.options ?? {};
  useEffect(() => () => file && release(file), [file]);
  const send = (list: LocalFile | undefined, next: SheetOptions) =>
    list && mutate({ file: list, options: next }, { onSuccess: setReport });
  return {
    report,
    options,
    busy: isPending,
    problem: error?.message,
    // The byte-order mark says that it is UTF-8, which a few short lines would leave to a guess.
    check: async (text: string) =>
      send(await localFileOf(new TextEncoder().encode(`\uFEFF${text}`), 'list.csv', 'text/csv'), {}),
    choose: async () => send(await pickFile([...SHEET_MIMES, 'text/plain', 'text/tab-separated-values']), {}),
    preview: (next: SheetOptions) => send(file, next),
    commit: () => send(file, { ...options, commit: true }),
    startOver() {
      setReport(undefined);
      reset();
    },
  };
}
