import { SHEET_MIMES } from '@fmm/core';
import { release } from '../../services/files/local-file';
import { pickFile } from '../../services/files/pick';
import { prepareFile } from '../../services/files/prepare';
import { newId } from '../../utils/new-id';
import { useAttach } from '../attachments/useAttach';

/** Asks for a supplier's file and keeps it at once, on a new draft without lines. Gives the draft's id. */
export function useBudgetUpload(contractId: string): () => Promise<string | undefined> {
  const attach = useAttach();
  return async () => {
    const picked = await pickFile([...SHEET_MIMES, 'application/pdf']);
    if (!picked) return undefined;
    const file = await prepareFile(picked).finally(() => release(picked));
    const id = newId();
    const result = await attach({ parentType: 'budget', parentId: id }, [file], {
      before: [['budget create', id, { contractId, lines: [] }]],
      after: [['budget update', id, { sourceAttachmentId: file.id }]],
    });
    if (!result.saved) throw new Error(result.reason);
    return id;
  };
}
