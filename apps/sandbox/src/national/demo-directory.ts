import type { Facility, Service, ServiceType, Sex } from '@portal/contract';
import { SERVICES } from './catalogue';

/** Every clinic and doctor here is invented. */
export const DEMO_FACILITIES = [
  { id: 'polyclinic-8', name: 'Polyclinic No. 8', city: 'Yerevan', address: '8 Apricot Street' },
  { id: 'heart', name: 'Yerevan Heart Centre', city: 'Yerevan', address: '21 Pomegranate Avenue' },
  { id: 'gyumri', name: 'Gyumri Clinic', city: 'Gyumri', address: '3 Walnut Street' },
  { id: 'masis', name: 'Masis Diagnostic Centre', city: 'Yerevan', address: '40 Mulberry Street' },
  { id: 'vanadzor', name: 'Vanadzor Health Centre', city: 'Vanadzor', address: '5 Quince Lane' },
] as const satisfies Facility[];

/** Half-hour slots that begin at each of `hours`, Yerevan time, on each day but Sunday. */
export interface Offer {
  serviceType: ServiceType;
  service?: Service;
  price: number;
  hours: number[];
}

export interface DemoDoctor {
  id: string;
  firstName: string;
  lastName: string;
  sex: Sex;
  specialty: string;
  facilityId: string;
  offers: Offer[];
}

function halfHours(from: number, to: number): number[] {
  return Array.from({ length: (to - from) * 2 }, (_, index) => from + index / 2);
}

function primary(from: number, to: number): Offer {
  return { serviceType: 'primary', price: 0, hours: halfHours(from, to) };
}

function online(price: number, from: number, to: number): Offer {
  return { serviceType: 'consultation', price, hours: halfHours(from, to) };
}

function lab(service: Service, price: number, from: number): Offer {
  return { serviceType: 'lab', service, price, hours: halfHours(from, from + 1.5) };
}

function scan(service: Service, price: number, from: number): Offer {
  return { ...lab(service, price, from), serviceType: 'instrumental' };
}

function doctor(
  name: `${string} ${string}`,
  sex: Sex,
  specialty: string,
  facilityId: (typeof DEMO_FACILITIES)[number]['id'],
  ...offers: Offer[]
): DemoDoctor {
  const [firstName = '', lastName = ''] = name.split(' ');
  const id = `dr-${firstName}-${lastName}`.toLowerCase();
  return { id, firstName, lastName, sex, specialty, facilityId, offers };
}

const { bloodCount, lipids, hba1c, thyroid, urinalysis } = SERVICES;
const { ultrasound, chestXray, ecg, echocardiogram, brainMri } = SERVICES;

export const ROUND_THE_CLOCK_ID = 'dr-aram-petrosyan';
export const ON_SUNDAYS = [ROUND_THE_CLOCK_ID, 'dr-lusine-voskanyan'];

// prettier-ignore
export const DEMO_DOCTORS = [
  doctor('Aram Petrosyan', 'male', 'Cardiology', 'heart', online(5000, 0, 24)),
  doctor('Lilit Hakobyan', 'female', 'Family medicine', 'polyclinic-8', primary(9, 13), primary(14, 16)),
  doctor('Sona Mkrtchyan', 'female', 'Paediatrics', 'polyclinic-8', primary(10, 13), online(0, 16, 18)),
  doctor('Narine Grigoryan', 'female', 'Dermatology', 'gyumri', online(6000, 11, 14)),
  doctor('Vahe Avetisyan', 'male', 'Neurology', 'gyumri', online(7000, 10, 12)),
  doctor('Karen Sahakyan', 'male', 'Family medicine', 'gyumri', primary(9, 12), online(0, 15, 16)),
  doctor('Astghik Danielyan', 'female', 'Family medicine', 'vanadzor', primary(13, 16), online(3000, 17, 19)),
  doctor('Ruzanna Galstyan', 'female', 'Cardiology', 'heart', online(8000, 14, 16)),
  doctor('Hovhannes Asatryan', 'male', 'Endocrinology', 'polyclinic-8', online(6500, 12, 14)),
  doctor('Meline Yeghiazaryan', 'female', 'Gastroenterology', 'vanadzor', online(6000, 9, 11)),
  doctor('Anush Karapetyan', 'female', 'Gynaecology', 'polyclinic-8', online(7000, 15, 17)),
  doctor('Artur Khachatryan', 'male', 'Psychiatry', 'vanadzor', online(9000, 18, 20)),
  doctor('Zara Stepanyan', 'female', 'Ophthalmology', 'gyumri', online(5500, 13, 15)),
  doctor('Gevorg Muradyan', 'male', 'Otolaryngology', 'vanadzor', online(5500, 11, 13)),
  doctor('Taron Martirosyan', 'male', 'Pulmonology', 'heart', online(7500, 16, 18)),
  doctor('Lusine Voskanyan', 'female', 'Paediatrics', 'gyumri', online(5000, 18, 23)),
  doctor('Levon Ghazaryan', 'male', 'Urology', 'polyclinic-8', online(7000, 13, 15)),
  doctor('Shushan Poghosyan', 'female', 'Laboratory medicine', 'masis', lab(bloodCount, 3000, 8), lab(lipids, 6000, 9.5), lab(hba1c, 5000, 11), lab(thyroid, 4500, 12.5)),
  doctor('Armen Zakaryan', 'male', 'Laboratory medicine', 'polyclinic-8', lab(bloodCount, 0, 8.5), lab(urinalysis, 1500, 10)),
  doctor('Nelli Aleksanyan', 'female', 'Radiology', 'masis', scan(ultrasound, 10_000, 10), scan(brainMri, 45_000, 14)),
  doctor('Samvel Hovsepyan', 'male', 'Radiology', 'gyumri', scan(chestXray, 6000, 9), scan(ultrasound, 8000, 12)),
  doctor('Irina Barseghyan', 'female', 'Cardiology', 'heart', scan(ecg, 4000, 9), scan(echocardiogram, 15_000, 11)),
];
