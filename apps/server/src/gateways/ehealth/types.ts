import type {
  Allergy,
  AllergyKind,
  Certificate,
  CovidTest,
  Diagnosis,
  GranteeType,
  InvoiceStatus,
  PastVisit,
  Person,
  RecordPart,
  RefundStatus,
  Relation,
} from '@portal/contract';
import type { ConsentNews, StoredReport } from './consent-changes';
import type { DirectoryGateway, NationalDoctor, NationalFacility } from './directory/types';
import type { NationalRefusal } from './refusals';
import type { ReportingGateway } from './reporting/types';

export type { ConsentNews, NationalRefusal, StoredReport };

/** Always the surviving record, whichever id was asked for. */
export interface NationalPerson extends Person, RecordOwner {
  /** The birth date, or the first day of its year or month where no more is known. */
  earliestBirthDate: string | null;
  /** Mobile numbers on file, in E.164. */
  phones: string[];
  /** False for a record that is inactive or whose holder has died. */
  active: boolean;
}

export interface NationalAssociation {
  relation: Relation;
  /** The record that the entry names, which may since have been merged. */
  personId: string;
  /** Null when that record could not be read. */
  person: NationalPerson | null;
  /** The end of the recorded period, if it has one. */
  endsAt: Date | null;
}

/** A person's record was written to. */
export interface PersonNews {
  personId: string;
  active: boolean;
  /** The records that it replaces, or is replaced by. */
  mergedWith: string[];
}

/** One page of what changed. Passing the last `mark` seen resumes after it. */
export interface Changes<Item> {
  items: Item[];
  mark: string;
}

/** Whose record is read: the surviving record, and all those that were merged into it. */
export interface RecordOwner {
  id: string;
  formerIds: string[];
}

interface NationalEntry {
  id: string;
  /** The national system labels it `R` or `V`. */
  restricted: boolean;
  /** Two entries that share a trait are copies of one. Traits hold medical data. */
  traits: string[];
}

export interface NationalDiagnosis extends Diagnosis, NationalEntry {
  /** False for one that is over, refuted or entered in error. */
  current: boolean;
  /** It is coded as an allergy. */
  isAllergy: boolean;
}

export interface NationalVisit extends PastVisit, NationalEntry {
  /** The diagnoses that the record links it to, current or not. */
  diagnosisIds: string[];
}

/** A part that could not be read whole is null. */
export interface NationalRecord {
  diagnoses: NationalDiagnosis[] | null;
  allergies: Allergy[] | null;
  noKnownAllergies: AllergyKind[];
  /** Every finished visit, newest first. Null whenever `diagnoses` is. */
  visits: NationalVisit[] | null;
}

/** A test was written to. */
export interface CovidResultNews {
  testId: string;
  personId: string;
  issuedAt: Date;
  result: CovidTest['result'] | 'withdrawn';
  /** Its status says that it was changed after it was finished. */
  revised: boolean;
}

export interface ConsentReport {
  personId: string;
  granteeType: GranteeType;
  granteeId: string;
  /** `withdrawn` is a grant that is gone without a refusal in its place. */
  state: 'granted' | 'revoked' | 'withdrawn';
  until: string | null;
  parts: RecordPart[];
  /** When the patient last granted or widened it. */
  grantedAt: Date | null;
  changedAt: Date;
}

export interface InvoiceReport {
  visitId: string;
  personId: string;
  amountAmd: number;
  status: InvoiceStatus;
  voided: boolean;
  refund: RefundStatus | null;
  createdAt: Date;
}

/** The national system. Every call throws an Outage when it gets no usable answer. */
export interface EhealthGateway extends DirectoryGateway, ReportingGateway {
  findPerson(nationalId: string): Promise<NationalPerson | null>;
  /** For someone whom the portal knows, so that not finding them is an Outage. */
  readPerson(personId: string): Promise<NationalPerson>;
  /** The people whom the holder of this ID is recorded as acting for. */
  readAssociations(guardianNationalId: string): Promise<NationalAssociation[]>;
  /** The ids of all whom the holder of this ID is, or ever was, recorded as acting for. */
  readDependantIds(guardianNationalId: string): Promise<string[]>;
  findPractitioner(nationalId: string): Promise<{
    doctor: NationalDoctor;
    facility: NationalFacility;
    birthDate: string | null;
  } | null>;

  /** Starts from the present when `mark` is null. */
  changedPeople(mark: string | null): AsyncIterable<Changes<PersonNews>>;

  resolveOwner(personId: string): Promise<RecordOwner>;
  /** A replaced record may be deleted, and its link with it. That does not undo its merge. */
  isPersonDeleted(personId: string): Promise<boolean>;
  /** The one call that never throws: a part that fails is null. */
  readRecord(owner: RecordOwner): Promise<NationalRecord>;
  /** The privacy Consents that others have recorded, as far as they deny access. */
  readRefusals(owner: RecordOwner): Promise<NationalRefusal[]>;
  /** Starts from the present when `mark` is null. */
  changedConsents(mark: string | null): AsyncIterable<Changes<ConsentNews>>;
  readCovidTests(owner: RecordOwner): Promise<CovidTest[]>;
  /** A test's result before its last write, where the national system keeps that. */
  readPreviousResult(testId: string): Promise<CovidResultNews['result'] | null>;
  readCertificate(owner: RecordOwner): Promise<Certificate>;
  /** Starts from the present when `mark` is null. */
  changedCovidResults(mark: string | null): AsyncIterable<Changes<CovidResultNews>>;
}
