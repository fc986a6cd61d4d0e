import type {
  Certificate,
  CovidTest,
  Doctor,
  Facility,
  GranteeType,
  InvoiceStatus,
  Person,
  RefundStatus,
  Relation,
  Service,
  ServiceType,
  VisitStatus,
} from '@portal/contract';

export interface NationalPerson extends Person {
  /** Mobile numbers on file, in E.164. */
  phones: string[];
  /** False for a record that is inactive or whose holder has died. */
  active: boolean;
  /** The ids of records that were merged into this one. */
  formerIds?: string[];
}

export interface NationalAssociation {
  relation: Relation;
  person: NationalPerson;
  /** The end of the recorded period, if it has one. */
  endsAt: Date | null;
}

export interface NationalDoctor extends Doctor {
  active: boolean;
  /** Work numbers, in E.164. */
  phones: string[];
}

export interface NationalSlot {
  id: string;
  providerId: string;
  serviceType: ServiceType;
  service: Service | null;
  start: Date;
  end: Date;
  price: number;
  withdrawn: boolean;
  /** The national system holds a booking for it, normally the portal's own. */
  busy: boolean;
}

/** One page of what changed. Passing the last `mark` seen resumes after it. */
export interface Changes<Item> {
  items: Item[];
  mark: string;
}

/** Dates keep the record's precision: `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export interface RecordSummary {
  diagnoses: { name: string; code: string | null; since: string | null }[];
  allergies: { name: string; severe: boolean; reactions: string[] }[];
  recentVisits: { date: string | null; title: string; facility: string | null }[];
}

/** That a test has a result, without the result itself. */
export interface CovidResultNews {
  testId: string;
  personId: string;
  issuedAt: Date;
  /** It replaces a result that was wrong. */
  corrected: boolean;
}

export interface VisitReport {
  id: string;
  personId: string;
  doctorId: string;
  slotId: string;
  serviceType: ServiceType;
  status: VisitStatus;
  start: Date;
  end: Date;
}

export interface ConsentReport {
  personId: string;
  granteeType: GranteeType;
  granteeId: string;
  /** `withdrawn` is a grant that is gone without a refusal in its place. */
  state: 'granted' | 'revoked' | 'withdrawn';
  until: string | null;
  changedAt: Date;
}

export interface InvoiceReport {
  id: string;
  visitId: string;
  personId: string;
  amountAmd: number;
  status: InvoiceStatus;
  voided: boolean;
  refund: RefundStatus | null;
  createdAt: Date;
}

/** The national system. Every call throws an Outage when it gets no usable answer. */
export interface EhealthGateway {
  findPerson(nationalId: string): Promise<NationalPerson | null>;
  readPerson(personId: string): Promise<NationalPerson | null>;
  /** The people whom the holder of this ID is recorded as acting for. */
  readAssociations(guardianNationalId: string): Promise<NationalAssociation[]>;
  findPractitioner(
    nationalId: string,
  ): Promise<{ doctor: NationalDoctor; facility: Facility; birthDate: string | null } | null>;

  /** Everything when `mark` is null. A page may repeat items that were already seen. */
  changedFacilities(mark: string | null): AsyncIterable<Changes<Facility>>;
  changedDoctors(mark: string | null): AsyncIterable<Changes<NationalDoctor>>;
  changedSlots(mark: string | null): AsyncIterable<Changes<NationalSlot>>;

  readRecordSummary(personId: string): Promise<RecordSummary>;
  readCovidTests(personId: string): Promise<CovidTest[]>;
  readCertificate(personId: string): Promise<Certificate>;
  /** Starts from the present when `mark` is null. */
  changedCovidResults(mark: string | null): AsyncIterable<Changes<CovidResultNews>>;

  /** A report replaces the last one about the same object. */
  reportVisit(visit: VisitReport): Promise<void>;
  reportConsent(consent: ConsentReport): Promise<void>;
  reportInvoice(invoice: InvoiceReport): Promise<void>;
}
