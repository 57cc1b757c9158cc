import type { Message } from '../../language/message';
import { storedReason } from '../../language/reasons';
import { retold } from '../../language/translate';
import type { OdometerReading } from './model';

type Note = Pick<OdometerReading, 'note' | 'noteCode' | 'noteParams'>;

/** The fields that store a reading's note: people's own words, or a message of the system's. */
export function storedNote(words: string | Message | null): Note {
  const { reason, reasonCode, reasonParams } = storedReason(words);
  return { note: reason, noteCode: reasonCode, noteParams: reasonParams };
}

export const readingNote = ({ note, noteCode, noteParams }: Note): string | null =>
  note && retold(note, noteCode, noteParams);
