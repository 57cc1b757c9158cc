import type { FileMime } from './file-types';
import type { AttachmentParent } from './model';

export interface FileParent {
  parentType: AttachmentParent;
  parentId: string;
}

/** A file that is ready to be attached. Its id becomes the attachment's. */
export interface NewFile {
  id: string;
  fileName: string;
  mime: FileMime;
  bytes: Uint8Array;
}

/** What a device notes about a file whose bytes it holds. */
export interface HeldFile extends FileParent, Omit<NewFile, 'bytes'> {
  sizeBytes: number;
  heldAt: number;
  /** `saving` lasts until its op is in the queue. */
  state: 'saving' | 'waiting' | 'failed' | 'sent';
  tries: number;
  reason?: string;
}

/** One person's files on one device. */
export interface FileStore {
  list(): Promise<HeldFile[]>;
  /** Without bytes it changes only the note. */
  put(file: HeldFile, bytes?: Uint8Array): Promise<void>;
  read(id: string): Promise<Uint8Array | undefined>;
  remove(id: string): Promise<void>;
}

export interface UploadReply {
  id: string;
  fileKey: string;
  url: string;
}

/** The code of the server's answer to bytes for an attachment that was deleted, or never made. */
export const ATTACHMENT_GONE = 'attachment_gone';

type UploadAnswer = { result: 'stored' } | { result: 'gone' } | { result: 'refused'; reason: string };

/** Throws a `TransportError` if the server gave no proper answer. */
export type Upload = (
  file: HeldFile,
  bytes: Uint8Array,
  onProgress: (fraction: number) => void,
) => Promise<UploadAnswer>;

export const attachmentPath = (id: string): string => `/attachments/${id}`;
