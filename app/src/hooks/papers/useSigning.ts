import { paperAsSeen, type Intent, type NewFile, type PaperKind, type Saved, type Signature } from '@fmm/core';
import { loadLanguage } from '../../services/languages/load-language';
import { useAttach } from '../attachments/useAttach';
import { useOrganisation, useRecords } from '../useRecords';

export function useSigning(kind: PaperKind) {
  const db = useRecords();
  const attach = useAttach();
  const { language } = useOrganisation();
  const asSeen = async () => {
    // Without the language's file, the server still writes the paper in it.
    const loaded = await loadLanguage(language).catch(() => undefined);
    return paperAsSeen(db, kind, loaded?.locale ?? language);
  };
  return {
    /** The change that signs a record's paper. It can be saved together with the one that makes the record. */
    signing: async (id: string, party: number, signature: Signature): Promise<Intent> => [
      'paper sign',
      id,
      { ...(await asSeen()), party, signature },
    ],
    attachScans: async (id: string, files: NewFile[]): Promise<Saved> =>
      attach({ parentType: 'paper', parentId: id }, files, { before: [['paper keep', id, await asSeen()]] }),
  };
}
