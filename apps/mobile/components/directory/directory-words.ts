import { texts, type Doctor, type Service, type ServiceType } from '@portal/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

type Specialist = Pick<Doctor, 'specialty' | 'specialtyCode'>;

interface Booked {
  serviceType: ServiceType;
  service: Service | null;
}

const { specialties, services } = texts.en.directory;

function isKeyOf<Names extends object>(
  names: Names,
  code: string | null,
): code is Extract<keyof Names, string> {
  return code !== null && Object.hasOwn(names, code);
}

export function specialtyName(t: TFunction, { specialty, specialtyCode }: Specialist): string {
  return isKeyOf(specialties, specialtyCode)
    ? t(`directory.specialties.${specialtyCode}`)
    : specialty;
}

/** The name of the test or scan, or else of the kind of visit. */
export function serviceName(t: TFunction, { serviceType, service }: Booked): string {
  if (!service) return t(`directory.serviceTypes.${serviceType}`);
  return isKeyOf(services, service.code) ? t(`directory.services.${service.code}`) : service.name;
}

interface DirectoryWords {
  specialty(doctor: Specialist): string;
  /** "Cardiology · Heart Centre" */
  practice(doctor: Specialist, facility: { name: string }): string;
  service(booked: Booked): string;
  serviceType(type: ServiceType): string;
}

export function useDirectoryWords(): DirectoryWords {
  const { t } = useTranslation();
  return {
    specialty: (doctor) => specialtyName(t, doctor),
    practice: (doctor, { name }) => [specialtyName(t, doctor), name].filter(Boolean).join(' · '),
    service: (booked) => serviceName(t, booked),
    serviceType: (serviceType) => serviceName(t, { serviceType, service: null }),
  };
}
