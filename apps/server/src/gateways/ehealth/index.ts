import { MINUTE_MS } from '@portal/contract';
import type { Logger } from 'pino';
import type { Db } from '../../db/database';
import { Outage } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';
import { readCertificate } from './certificate';
import { FhirClient } from './client';
import { changedConsents } from './consent-changes';
import { changedCovidResults, readCovidTests, readPreviousResult } from './covid';
import { readDependantIds } from './dependants';
import { createDirectoryGateway, findPractitioner } from './directory';
import { isPersonDeleted, resolveOwner } from './merges';
import { changedPeople, findPerson, readAssociations, readPerson } from './people';
import { readRecord } from './record';
import { readRefusals } from './refusals';
import { createReportingGateway } from './reporting';
import type { EhealthGateway } from './types';

export type * from './reporting/types';
export type * from './directory/types';
export type * from './types';

/** Longer than a booking's three requests can take, even if each is tried in a Bundle and then alone. */
export const REPORT_LEASE_MS = 1.5 * MINUTE_MS;

/** With `db`, a pause that the national system asks for holds for all servers. */
export function createEhealthGateway(
  settings: Settings['ehealth'],
  log: Logger,
  db?: Db,
): EhealthGateway {
  const client = new FhirClient(settings, log, db);

  /** A resource that is not shaped like FHIR is one more kind of unusable answer. */
  function lookUp<Key, Found>(
    read: (client: FhirClient, key: Key) => Promise<Found>,
  ): (key: Key) => Promise<Found> {
    return (key) =>
      read(client, key).catch((err: unknown) => {
        if (err instanceof Outage) throw err;
        log.warn({ err }, 'a resource could not be read');
        throw new Outage('ehealth', 'a resource is malformed');
      });
  }

  return {
    findPerson: lookUp(findPerson),
    readPerson: lookUp(readPerson),
    readAssociations: lookUp(readAssociations),
    readDependantIds: lookUp(readDependantIds),
    findPractitioner: lookUp(findPractitioner),
    resolveOwner: lookUp(resolveOwner),
    isPersonDeleted: lookUp(isPersonDeleted),
    readRecord: (owner) => readRecord(client, owner),
    readRefusals: lookUp(readRefusals),
    readCovidTests: lookUp(readCovidTests),
    readPreviousResult: lookUp(readPreviousResult),
    readCertificate: lookUp(readCertificate),
    ...createDirectoryGateway(client),
    changedPeople: (mark) => changedPeople(client, mark),
    changedConsents: (mark) => changedConsents(client, mark),
    changedCovidResults: (mark) => changedCovidResults(client, mark),
    ...createReportingGateway(client),
  };
}
