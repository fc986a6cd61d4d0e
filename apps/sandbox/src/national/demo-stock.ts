import { addToDay, after, dayOf, HOUR_MS, startOfDay, wallClock } from '@portal/contract';
import { openJournal } from '../journal';
import {
  DEMO_DOCTORS,
  DEMO_FACILITIES,
  ON_SUNDAYS,
  ROUND_THE_CLOCK_ID,
  type DemoDoctor,
} from './demo-directory';
import { demoDetails, demoOrganization } from './demo-scripts';
import type { Registry } from './registry';
import type { NewPatient, SandboxDoctor, SandboxPatient } from './types';

const DAYS_AHEAD = 14;
const SUNDAY = 0;
const FAMILY_DOCTOR = 'dr-lilit-hakobyan';

/** Each entry of the journal replaces the fields that it has. */
interface Stock {
  doctors: SandboxDoctor[];
  patients: SandboxPatient[];
  unclaimed?: SandboxPatient;
  /** The last day that has its slots. */
  stockedThrough: string;
}

interface DemoStock {
  keepStocked(): Promise<void>;
  people(): { patients: SandboxPatient[]; doctors: SandboxDoctor[] };
  /** The national system never learns of a claim, so a look-up is taken for one. */
  replaceIfUnclaimed(nationalId: string): Promise<void>;
}

/** Adds the doctors that are not yet `known`, and gives all. */
async function addDoctors(registry: Registry, known: SandboxDoctor[]): Promise<SandboxDoctor[]> {
  for (const facility of DEMO_FACILITIES) await registry.put(demoOrganization(facility));
  const doctors: SandboxDoctor[] = [];
  for (const doctor of DEMO_DOCTORS) {
    const added =
      known.find(({ doctorId }) => doctorId === doctor.id) ?? (await registry.addDoctor(doctor));
    await registry.updateDoctor(doctor.id, demoDetails(doctor));
    doctors.push({ ...added, roundTheClock: doctor.id === ROUND_THE_CLOCK_ID });
  }
  return doctors;
}

/** Gives those who can hold an account. Ids are fixed, so a start cut short leaves no doubles. */
async function addPatients(registry: Registry): Promise<SandboxPatient[]> {
  function add(name: string, age: number, details: NewPatient): Promise<SandboxPatient> {
    const [firstName, lastName] = name.split(' ');
    const birthDate = addToDay(dayOf(new Date()), -Math.round((age + 0.3) * 365.25), 'day');
    const id = `${firstName}-${lastName}`.toLowerCase();
    return registry.addPatient({ id, firstName, lastName, birthDate, ...details });
  }
  const enrolled = { physicianId: FAMILY_DOCTOR, withHistory: true };
  const child = { physicianId: 'dr-sona-mkrtchyan', phoneOnFile: false };

  const anahit = await add('Anahit Sargsyan', 41, { sex: 'female', ...enrolled });
  const davit = await add('Davit Sargsyan', 7, { sex: 'male', ...child });
  await registry.associate(anahit, davit.personId, 'child');
  await registry.addCovidTest(davit.personId, {
    id: 'davit-antigen',
    type: 'antigen',
    takenAt: '2024-01-22T07:15:00.000Z',
  });

  const tigran = await add('Tigran Hovhannisyan', 52, { sex: 'male', ...enrolled });
  const ward = await add('Mane Hovhannisyan', 14, { sex: 'female', ...child });
  const mother = await add('Seda Hovhannisyan', 79, { sex: 'female', ...enrolled });
  await registry.associate(tigran, ward.personId, 'ward');
  await registry.associate(tigran, mother.personId, 'other');

  const mariam = await add('Mariam Vardanyan', 26, { sex: 'female' });
  const gor = await add('Gor Harutyunyan', 34, { sex: 'male', ...enrolled });
  return [
    { ...anahit, about: 'Has a physician, a medical history and a son, Davit' },
    { ...gor, about: 'Has a physician and a medical history' },
    { ...tigran, about: 'Guardian of Mane; may book and pay for Seda, but not see her records' },
    { ...mariam, about: 'Has no physician and no records' },
  ];
}

async function addSlots(registry: Registry, day: string, doctors: DemoDoctor[]): Promise<void> {
  const midnight = startOfDay(day);
  const isSunday = wallClock(midnight).day() === SUNDAY;
  const working = doctors.filter(({ id }) => !isSunday || ON_SUNDAYS.includes(id));
  for (const { id: doctorId, offers } of working) {
    for (const { hours, ...offer } of offers) {
      const starts = hours.map((hour) => after(midnight, hour * HOUR_MS));
      for (const start of starts.filter((moment) => moment > new Date())) {
        const id = `${doctorId}-${wallClock(start).format('YYYYMMDD-HHmm')}`;
        await registry.addSlot({ id, doctorId, start, ...offer });
      }
    }
  }
}

export function openDemoStock(folder: string | undefined, registry: Registry): DemoStock {
  const journal = openJournal<Partial<Stock>>(folder, 'national-demo');
  const stock: Stock = { doctors: [], patients: [], stockedThrough: '' };
  Object.assign(stock, ...journal.past);

  function note(changes: Partial<Stock>): void {
    Object.assign(stock, changes);
    journal.append(changes);
  }

  async function offerUnclaimed(): Promise<void> {
    const details = { phoneOnFile: false, physicianId: FAMILY_DOCTOR, withHistory: true };
    const about = 'Has no phone on file, so any number can identify with these details';
    note({ unclaimed: { ...(await registry.addPatient(details)), about } });
  }

  return {
    async keepStocked() {
      // A folder from an earlier release may lack some.
      const lacking = DEMO_DOCTORS.filter(
        ({ id }) => !stock.doctors.some((it) => it.doctorId === id),
      );
      if (lacking.length > 0) note({ doctors: await addDoctors(registry, stock.doctors) });
      if (stock.patients.length === 0) note({ patients: await addPatients(registry) });
      if (!stock.unclaimed) await offerUnclaimed();
      const today = dayOf(new Date());
      for (let ahead = 0; ahead <= DAYS_AHEAD; ahead++) {
        const day = addToDay(today, ahead, 'day');
        const isNew = day > stock.stockedThrough;
        await addSlots(registry, day, isNew ? DEMO_DOCTORS : lacking);
        if (isNew) note({ stockedThrough: day });
      }
    },
    people: () => ({
      patients: stock.patients.concat(stock.unclaimed ?? []),
      doctors: stock.doctors,
    }),
    async replaceIfUnclaimed(nationalId) {
      if (nationalId === stock.unclaimed?.nationalId) await offerUnclaimed();
    },
  };
}
