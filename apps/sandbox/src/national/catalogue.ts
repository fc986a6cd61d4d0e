import type { Service } from '@portal/contract';

/** SNOMED CT. */
export const SPECIALTY_CODES: Record<string, string> = {
  'Family medicine': '419772000',
  Paediatrics: '394537008',
  Cardiology: '394579002',
  Dermatology: '394582007',
  Neurology: '394591006',
  Endocrinology: '394583002',
  Gastroenterology: '394584008',
  Gynaecology: '394586005',
  Psychiatry: '394587001',
  Ophthalmology: '394594003',
  Otolaryngology: '418960008',
  Pulmonology: '418112009',
  Urology: '394612005',
  'Laboratory medicine': '394915009',
  Radiology: '394914008',
};

/** SNOMED CT. */
export const SERVICES = {
  bloodCount: { code: '26604007', name: 'Complete blood count' },
  lipids: { code: '16254007', name: 'Lipid panel' },
  hba1c: { code: '43396009', name: 'HbA1c' },
  thyroid: { code: '61167004', name: 'Thyroid test (TSH)' },
  urinalysis: { code: '27171005', name: 'Urinalysis' },
  ultrasound: { code: '45036003', name: 'Abdominal ultrasound' },
  chestXray: { code: '399208008', name: 'Chest X-ray' },
  ecg: { code: '29303009', name: 'ECG' },
  echocardiogram: { code: '40701008', name: 'Echocardiogram' },
  brainMri: { code: '816077007', name: 'Brain MRI' },
} satisfies Record<string, Service>;
