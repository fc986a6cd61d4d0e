import type { Scene } from './scene';

export interface Check {
  title: string;
  steps: string[];
  arrange(scene: Scene): Promise<void>;
}

async function unpaidConsultation(scene: Scene): Promise<void> {
  const doctor = await scene.doctor('Cardiology');
  const patient = await scene.patient({ withHistory: true });
  await scene.book(patient, { doctorId: doctor.doctorId, start: scene.inDays(2), price: 5000 });
}

async function visitSoon(scene: Scene): Promise<void> {
  const { doctorId } = await scene.doctor('Cardiology', { signsIn: true });
  const patient = await scene.patient({ withHistory: true });
  await scene.book(patient, { doctorId, start: scene.inMinutes(45), price: 0 });
}

async function physicianWithSlots(scene: Scene): Promise<string> {
  const { doctorId } = await scene.doctor('Family medicine');
  for (const hour of [10, 11, 15]) {
    await scene.offer({ doctorId, serviceType: 'primary', start: scene.inDays(2, hour) });
  }
  return doctorId;
}

/** The twelve acceptance checks, in order. */
export const CHECKS: Check[] = [
  {
    title: 'Unidentified user can only see personal data',
    steps: ['Sign in, and do not identify.', 'Open Bookings: Identification opens in its place.'],
    arrange: (scene) => scene.stranger(),
  },
  {
    title: 'Wrong identification details are rejected and eventually locked',
    steps: [
      'Sign in. Enter the national ID with a wrong date of birth: the details do not match.',
      'Try five more times. The sixth attempt shows the lock, even with the right date.',
    ],
    arrange: (scene) => scene.stranger(),
  },
  {
    title: 'One-step booking with the physician',
    steps: [
      'Sign in and press Book on the physician’s card.',
      'Tap a time, then Confirm. The visit is in Bookings, and the time is no longer offered.',
    ],
    async arrange(scene) {
      await scene.patient({ physicianId: await physicianWithSlots(scene) });
    },
  },
  {
    title: 'Booking a slot someone else just took',
    steps: [
      'Sign in as both patients, side by side. In each, press Book and tap the same time.',
      'Confirm in both. The second sees “Slot no longer available”.',
    ],
    async arrange(scene) {
      const physicianId = await physicianWithSlots(scene);
      await scene.patient({ physicianId });
      await scene.patient({ physicianId });
    },
  },
  {
    title: 'Fourth future booking is refused',
    steps: [
      'Sign in. Bookings lists three future visits.',
      'Book a fourth with the physician: it is refused, with the reason.',
    ],
    async arrange(scene) {
      const doctorId = await physicianWithSlots(scene);
      const patient = await scene.patient({ physicianId: doctorId });
      for (const days of [3, 4, 5]) {
        await scene.book(patient, { doctorId, serviceType: 'primary', start: scene.inDays(days) });
      }
    },
  },
  {
    title: 'Cancellation closes 2 hours before the visit',
    steps: ['Sign in and open the visit, which is 90 minutes away.', 'Cancel is disabled.'],
    async arrange(scene) {
      const { doctorId } = await scene.doctor('Family medicine');
      const patient = await scene.patient({ physicianId: doctorId });
      await scene.book(patient, { doctorId, serviceType: 'primary', start: scene.inMinutes(90) });
    },
  },
  {
    title: 'Paying with a new card',
    steps: [
      'Sign in, open Paid visits from Profile, and pay the invoice of 5,000 AMD.',
      'On the bank’s page choose the card that is approved.',
      'The invoice is paid, and Cards lists the card, masked, as the default.',
    ],
    arrange: unpaidConsultation,
  },
  {
    title: 'Failed payment can be retried',
    steps: [
      'Sign in, open Paid visits from Profile, and pay the invoice.',
      'On the bank’s page choose the card that is declined.',
      'The invoice shows Failed, then Unpaid with Retry. The visit is still booked.',
    ],
    arrange: unpaidConsultation,
  },
  {
    title: 'Revoking consent hides the record from the doctor',
    steps: [
      'Sign in as the doctor and open the visit: the record is shown.',
      'Sign in as the patient, open Consents from Home, and revoke that doctor’s access.',
      'The doctor’s page turns to “No access”.',
    ],
    arrange: visitSoon,
  },
  {
    title: 'Complaint reaches the doctor’s visit page',
    steps: [
      'Sign in as the patient, open the visit and describe a complaint, with severity 7.',
      'Sign in as the doctor and open the visit: it lists the complaint and severity 7.',
    ],
    arrange: visitSoon,
  },
  {
    title: 'Cached certificate works offline',
    steps: [
      'Sign in and wait for Home. Then turn on Airplane mode on this page.',
      'Open Records: the QR code is shown, with the “Updated” label.',
    ],
    async arrange(scene) {
      await scene.patient({ withHistory: true });
    },
  },
  {
    title: 'Guardian sees the child’s data',
    steps: [
      'Sign in and switch to the child’s profile on Home.',
      'Home shows the child’s physician and visit.',
    ],
    async arrange(scene) {
      const { doctorId } = await scene.doctor('Paediatrics');
      const child = await scene.child({ physicianId: doctorId });
      const physician = await scene.doctor('Family medicine');
      const guardian = await scene.patient({ physicianId: physician.doctorId }, child);
      const slot = { doctorId, serviceType: 'primary', start: scene.inDays(2) } as const;
      await scene.book(guardian, slot, child);
    },
  },
];
