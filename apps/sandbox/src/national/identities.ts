import type { Sex } from '@portal/contract';
import { openJournal } from '../journal';
import type { Store } from './store';

export const NATIONAL_ID_SYSTEM = 'urn:national-patient-health:national-id';

const NAMES = {
  female: ['Ani', 'Mariam', 'Gayane', 'Lusine', 'Hasmik', 'Tatev', 'Arpi', 'Nune', 'Siranush'],
  male: ['Gor', 'Mher', 'Tigran', 'Hayk', 'Narek', 'Levon', 'Suren', 'Ashot', 'Vardan'],
  // prettier-ignore
  family: [
    'Harutyunyan', 'Manukyan', 'Vardanyan', 'Ghazaryan', 'Simonyan', 'Melkonyan', 'Tadevosyan',
    'Baghdasaryan', 'Minasyan', 'Arakelyan', 'Nazaryan',
  ],
};

export interface Identity {
  phone: string;
  nationalId: string;
  birthDate: string;
  firstName: string;
  lastName: string;
  sex: Sex;
}

export type Invent = (known: Partial<Identity>) => Identity;

function pick(names: string[], serial: number): string {
  return names[serial % names.length] ?? '';
}

function digits(value: number, length: number): string {
  return String(value % 10 ** length).padStart(length, '0');
}

/** An Armenian ID begins with its holder's sex and birth date. */
function nationalIdFor(birthDate: string, sex: Sex, serial: number): string {
  const [year = 0, month = 0, day = 0] = birthDate.split('-').map(Number);
  const dayPart = digits(day + (sex === 'male' ? 10 : 50), 2);
  const monthPart = digits(month + (year >= 2000 ? 20 : 0), 2);
  return dayPart + monthPart + digits(year, 2) + digits(serial, 4);
}

/** Invents people whose phone and ID are nobody else's, in this run or an earlier one. */
export function inventor(folder: string | undefined, store: Store): Invent {
  const journal = openJournal<number>(folder, 'national-serial');
  let serial = journal.past.at(-1) ?? 100;

  return function invent(known): Identity {
    journal.append(++serial);
    const sex = known.sex ?? (serial % 2 ? 'female' : 'male');
    const birthDate =
      known.birthDate ??
      `${1960 + (serial % 37)}-${digits(1 + (serial % 12), 2)}-${digits(1 + (serial % 28), 2)}`;
    const identity = {
      phone: `+37444${digits(serial, 6)}`,
      nationalId: nationalIdFor(birthDate, sex, serial),
      birthDate,
      firstName: known.firstName ?? pick(sex === 'male' ? NAMES.male : NAMES.female, serial),
      lastName: known.lastName ?? pick(NAMES.family, serial),
      sex,
    };
    const taken = store.mentions(identity.phone) || store.mentions(identity.nationalId);
    return taken ? invent(known) : identity;
  };
}
