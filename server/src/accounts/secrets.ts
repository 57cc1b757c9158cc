import { createHash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** Only hashes are stored, so that a copy of the database lets nobody in. */
export const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('hex');
