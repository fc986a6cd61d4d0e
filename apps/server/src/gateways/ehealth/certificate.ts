import type { DocumentReference, Immunization } from '@medplum/fhirtypes';
import type { Certificate } from '@portal/contract';
import { token, type FhirClient } from './client';
import {
  CERTIFICATE_DOCUMENT,
  COVID_CVX,
  COVID_DISEASE,
  COVID_VACCINE,
  COVID_VACCINE_WORDS,
  SYSTEM,
  TEST_DATA_LABEL,
} from './codes';
import { codesOf, newestFirst, recordedDate, recordedTime, text, wordsOf } from './elements';
import { assertReadable, searchRecord } from './search-record';
import type { RecordOwner } from './types';

/** What the largest QR code holds at error level M, whatever the characters. */
const MAX_QR_BYTES = 2331;

function isCovidDose({ status, vaccineCode, protocolApplied = [] }: Immunization): boolean {
  const diseases = protocolApplied.flatMap(({ targetDisease }) => codesOf(targetDisease));
  const words = [vaccineCode.text, ...(vaccineCode.coding ?? []).map(({ display }) => display)];
  const isCovid =
    codesOf([vaccineCode], SYSTEM.cvx).some((code) => COVID_CVX.test(code)) ||
    codesOf([vaccineCode]).some((code) => COVID_VACCINE.test(code)) ||
    diseases.some((code) => COVID_DISEASE.test(code)) ||
    words.some((one) => COVID_VACCINE_WORDS.test(text(one)));
  return status === 'completed' && isCovid;
}

/** Never its place in the list: earlier doses may have been given abroad. */
function numberOf({ protocolApplied = [] }: Immunization): number | null {
  const numbers = protocolApplied.map(({ doseNumberPositiveInt, doseNumberString }) =>
    Number(doseNumberPositiveInt ?? /^\d+(?=$|\s*(\/|of\b))/.exec(text(doseNumberString))?.[0]),
  );
  return numbers.find((number) => Number.isSafeInteger(number) && number > 0) ?? null;
}

function toDose(dose: Immunization): Certificate['doses'][number] {
  return {
    number: numberOf(dose),
    date: recordedDate(dose.occurrenceDateTime ?? dose.occurrenceString),
    vaccine: wordsOf(dose.vaccineCode),
    lot: text(dose.lotNumber) || null,
    subpotent: dose.isSubpotent === true,
  };
}

/** The text is signed, and its spaces are part of it, so it is passed on untouched. */
function qrTextOf({ status, type, content }: DocumentReference): string | null {
  const isCertificate = codesOf([type], SYSTEM.loinc).includes(CERTIFICATE_DOCUMENT);
  if (!isCertificate || status !== 'current') return null;
  const plain = content.find(({ attachment }) => attachment.contentType?.startsWith('text/plain'));
  const bytes = Buffer.from(plain?.attachment.data ?? '', 'base64');
  return bytes.length > 0 && bytes.length <= MAX_QR_BYTES ? bytes.toString() : null;
}

export async function readCertificate(
  client: FhirClient,
  owner: RecordOwner,
): Promise<Certificate> {
  const [doses, documents] = await Promise.all([
    searchRecord(client, 'Immunization', owner, { status: 'completed' }),
    searchRecord(client, 'DocumentReference', owner, {
      type: token(SYSTEM.loinc, CERTIFICATE_DOCUMENT),
      status: 'current',
    }),
  ]);
  doses.forEach(assertReadable);
  const issuedAt = ({ date, meta }: DocumentReference): string | null =>
    recordedTime(date ?? meta?.lastUpdated);
  const [latest] = documents.filter(qrTextOf).sort((a, b) => newestFirst(issuedAt(a), issuedAt(b)));
  return {
    personId: owner.id,
    doses: doses
      .filter(isCovidDose)
      .map(toDose)
      .sort((a, b) => newestFirst(b.date, a.date) || (a.number ?? 0) - (b.number ?? 0)),
    certId: latest ? text(latest.masterIdentifier?.value) || latest.id : null,
    qrPayload: latest ? qrTextOf(latest) : null,
    demo: latest?.meta?.security?.some(({ code }) => code === TEST_DATA_LABEL) ?? false,
  };
}
