import type { DocumentReference } from '@medplum/fhirtypes';
import { DAY_MS, SECOND_MS } from '@portal/contract';
import {
  CERTIFICATE_DOCUMENT,
  SYSTEM,
  TEST_DATA_LABEL,
} from '@portal/server/gateways/ehealth/codes';
import { concept } from '@portal/server/gateways/ehealth/reporting/resources';
import base45 from 'base45';
import { encode } from 'cborg';
import { createHash, generateKeyPairSync, sign } from 'node:crypto';
import { deflateSync } from 'node:zlib';
import type { Identity } from './identities';

const COSE_SIGN1_TAG = 0xd2;
const HEADER = { algorithm: 1, keyId: 4 };
const ES256 = -7;
const CLAIM = { issuer: 1, expiry: 4, issuedAt: 6, healthCertificate: -260 };
const VALID_FOR_MS = 365 * DAY_MS;

/** Made at each start and on nobody's trust list, so no verifier accepts what it signs. */
export const demoSigner = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function machineReadable(name: string): string {
  return name.toUpperCase().replace(/[^A-Z]+/g, '<');
}

/** The QR text of an EU Digital COVID Certificate: CBOR, signed by COSE, deflated, in Base45. */
function signedQrText(content: object): string {
  const publicKey = demoSigner.publicKey.export({ type: 'spki', format: 'der' });
  const header = encode(
    new Map<number, unknown>([
      [HEADER.algorithm, ES256],
      [HEADER.keyId, createHash('sha256').update(publicKey).digest().subarray(0, 8)],
    ]),
  );
  const now = Math.floor(Date.now() / SECOND_MS);
  const claims = encode(
    new Map<number, unknown>([
      [CLAIM.issuer, 'AM'],
      [CLAIM.issuedAt, now],
      [CLAIM.expiry, now + VALID_FOR_MS / SECOND_MS],
      [CLAIM.healthCertificate, new Map([[1, content]])],
    ]),
  );
  const signature = sign('sha256', encode(['Signature1', header, new Uint8Array(), claims]), {
    key: demoSigner.privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  const message = encode([header, new Map(), claims, signature]);
  return `HC1:${base45.encode(deflateSync(Buffer.from([COSE_SIGN1_TAG, ...message])))}`;
}

export function certificateDocument(
  personId: string,
  certId: string,
  qrText: string,
): DocumentReference {
  return {
    resourceType: 'DocumentReference',
    status: 'current',
    masterIdentifier: { system: 'urn:ietf:rfc:3986', value: certId },
    type: concept(SYSTEM.loinc, CERTIFICATE_DOCUMENT),
    subject: { reference: `Patient/${personId}` },
    date: new Date().toISOString(),
    content: [
      { attachment: { contentType: 'text/plain', data: Buffer.from(qrText).toString('base64') } },
    ],
  };
}

/** For the second of two Moderna doses. */
export function demoCertificate(
  personId: string,
  { firstName, lastName, birthDate }: Identity,
  doseDate: string,
): DocumentReference {
  const serial = createHash('sha256').update(personId).digest('hex').slice(0, 12).toUpperCase();
  const certId = `URN:UVCI:01:AM:DEMO${serial}`;
  const qrText = signedQrText({
    ver: '1.3.0',
    nam: {
      fn: lastName,
      gn: firstName,
      fnt: machineReadable(lastName),
      gnt: machineReadable(firstName),
    },
    dob: birthDate,
    v: [
      {
        tg: '840539006',
        vp: '1119349007',
        mp: 'EU/1/20/1507',
        ma: 'ORG-100031184',
        dn: 2,
        sd: 2,
        dt: doseDate,
        co: 'AM',
        is: 'DEMO - not a valid certificate',
        ci: certId,
      },
    ],
  });
  return {
    ...certificateDocument(personId, certId, qrText),
    meta: { security: [{ system: SYSTEM.actReason, code: TEST_DATA_LABEL }] },
  };
}
