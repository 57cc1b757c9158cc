/**
 * What files last said of one record: a fingerprint of each value under a fingerprint of its field.
 * That tells whether a cell has changed, in a few characters and without keeping anybody's text.
 */
export type Said = Map<string, string>;

const WIDTH = 5;
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** 30 bits of FNV-1a. These are stored, so this must never change. */
export function fingerprint(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  hash ^= hash >>> 30;
  let print = '';
  for (let digit = 0; digit < WIDTH; digit++, hash >>>= 6) print += DIGITS[hash & 63];
  return print;
}

export function packSaid(said: Said): string {
  const parts: string[] = [];
  said.forEach((value, field) => parts.push(field, value));
  return parts.join('');
}

export function unpackSaid(packed: string): Said {
  const said: Said = new Map();
  for (let at = 0; at < packed.length; at += 2 * WIDTH)
    said.set(packed.slice(at, at + WIDTH), packed.slice(at + WIDTH, at + 2 * WIDTH));
  return said;
}

/** Takes back one import's step from `before` to `after`, and leaves what later files have said. */
export function unsay(now: string, before: string, after: string): string {
  const [said, earlier] = [unpackSaid(now), unpackSaid(before)];
  for (const [field, value] of unpackSaid(after)) {
    if (said.get(field) !== value) continue;
    const former = earlier.get(field);
    if (former) said.set(field, former);
    else said.delete(field);
  }
  return packSaid(said);
}
