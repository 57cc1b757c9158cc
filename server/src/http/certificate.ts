import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { SetupError, type Settings } from '../settings';

export function readCertificate({ certFile, keyFile }: NonNullable<Settings['tls']>): { cert: Buffer; key: Buffer } {
  try {
    const certificate = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new SetupError(`TLS_CERT_FILE and TLS_KEY_FILE are not a certificate and its key: ${String(error)}`);
  }
}
