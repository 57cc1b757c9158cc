import { MOST_ATTACHMENTS, type AttachmentParent, type Intent, type NewFile, type Saved } from '@fmm/core';
import { useState } from 'react';
import { useAttach } from './useAttach';

export interface Draft {
  files: readonly NewFile[];
  room: number;
  add(files: readonly NewFile[]): void;
  remove(id: string): void;
  /** Saves the changes that make the record, and then its files: all or none. Use it in place of `useChanges().save`. */
  saveWith(parentType: AttachmentParent, parentId: string, ...intents: Intent[]): Promise<Saved>;
}

/** The files chosen in a form whose record isn't saved yet. Show them with `<DraftFiles draft />`. */
export function useDraftFiles(): Draft {
  const [files, setFiles] = useState<readonly NewFile[]>([]);
  const attach = useAttach();
  return {
    files,
    room: MOST_ATTACHMENTS - files.length,
    add: (more) => setFiles((chosen) => [...chosen, ...more]),
    remove: (id) => setFiles((chosen) => chosen.filter((file) => file.id !== id)),
    saveWith: (parentType, parentId, ...before) => attach({ parentType, parentId }, files, { before }),
  };
}
