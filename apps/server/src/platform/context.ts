import type { Role } from '@portal/contract';
import type { Logger } from 'pino';
import type { Db } from '../db/database';
import type { BankGateway } from '../gateways/bank';
import type { EhealthGateway } from '../gateways/ehealth';
import type { SmsGateway } from '../gateways/sms';
import type { Settings } from './config/settings';
import type { Transact, Tx } from './transaction';

/** The merging feature comes last, yet must run inside whichever transaction first sees a merge. */
export interface Merging {
  moveToSurvivor(tx: Tx, formerId: string, survivorId: string): Promise<void>;
  /** For a merged record that stands by itself again. */
  restore(tx: Tx, restoredId: string, survivorId: string): Promise<void>;
}

/**
 * Everything that an operation can use. Inside `transact`, use `tx.db` instead of `db`, and call no
 * gateway.
 */
export interface Context {
  db: Db;
  transact: Transact;
  ehealth: EhealthGateway;
  bank: BankGateway;
  sms: SmsGateway;
  settings: Settings;
  log: Logger;
  merging: Merging;
}

/** The signed-in device and account that made a request. */
export interface Caller {
  deviceId: string;
  userId: string;
  phone: string;
  role: Role;
  personId: string | null;
  doctorId: string | null;
  /** When the copy of the caller's details and associations was made. */
  personRefreshedAt: Date | null;
  deletionRequestedAt: Date | null;
  tokenExpiresAt: Date;
}

export type PatientCaller = Caller & { role: 'patient'; personId: string };
export type DoctorCaller = Caller & { role: 'doctor'; doctorId: string };
