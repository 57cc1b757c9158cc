import { v5 } from 'uuid';

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The author of whatever the server does by itself, such as opening a due order. */
export const SYSTEM_USER_ID = '00000000-0000-0000-0000-000000000000';

const NAMESPACE = new Uint8Array([93, 12, 201, 77, 8, 190, 74, 33, 156, 41, 7, 222, 18, 64, 175, 90]);

/** The same parts give the same id on every device and on the server. */
export const derivedId = (...parts: (string | number)[]): string => v5(parts.join('\n'), NAMESPACE);

/** A derived id that starts with its time, so that new rows land together in the database's index. */
export function timedId(time: number, ...parts: (string | number)[]): string {
  const prefix = Math.max(time, 0).toString(16).padStart(12, '0');
  return `${prefix.slice(0, 8)}-${prefix.slice(8)}-8${derivedId(time, ...parts).slice(15)}`;
}
