import type { Visit } from '@portal/contract';
import type { TFunction } from 'i18next';

export function patientName({ patient }: Visit, t: TFunction): string {
  return patient.name || t('doctor.visit.unnamed');
}

export function patientNameAndAge(visit: Visit, t: TFunction): string {
  return [patientName(visit, t), visit.patient.age].filter((part) => part !== null).join(', ');
}
