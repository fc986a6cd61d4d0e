import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import type { Certificate } from './settings';

export interface CertificateFiles {
  certFile: string;
  keyFile: string;
}

/** Null unless the files hold a certificate and its own key. */
export function readCertificate({ certFile, keyFile }: CertificateFiles): Certificate | null {
  try {
    const certificate = {
      cert: readFileSync(certFile, 'utf8'),
      key: readFileSync(keyFile, 'utf8'),
    };
    createSecureContext(certificate);
    return certificate.cert && certificate.key ? certificate : null;
  } catch {
    return null;
  }
}
