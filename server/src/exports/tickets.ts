import { coded } from '@fmm/core';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { hkdfSync } from 'node:crypto';
import { fromNow } from '../clock';
import { notFound } from '../http/errors';
import type { Services } from '../services';

/** A browser's own download sends no bearer token, so its address names the session, for a minute. */
export type Ticket = Record<'sessionHash' | 'locale', string>;

const TICKET_MS = 60_000;

const keyOf = ({ dataKey }: Services) => new Uint8Array(hkdfSync('sha256', dataKey, '', 'export tickets', 32));

export const sealTicket = (services: Services, ticket: Ticket): Promise<string> =>
  new EncryptJWT(ticket)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(new Date(fromNow(services, TICKET_MS)))
    .encrypt(keyOf(services));

export async function openTicket(services: Services, sealed: string): Promise<Ticket> {
  try {
    return (await jwtDecrypt<Ticket>(sealed, keyOf(services), { currentDate: new Date(services.now()) })).payload;
  } catch {
    throw notFound(coded('export.expired', 'This address has expired. Start the download again from Settings.'));
  }
}
