import type { Check } from './checks';

export const CONSULTATION_NOW: Check = {
  title: 'A paid consultation that starts now',
  steps: [
    'Sign in as the patient, tap Join on Home, and allow the camera and microphone.',
    'In a window beside it, sign in as the doctor and tap Start. Mute one side, or the two will echo.',
  ],
  async arrange(scene) {
    const { doctorId } = await scene.doctor('Cardiology', { signsIn: true });
    const patient = await scene.patient({ withHistory: true });
    await scene.book(patient, { doctorId, start: scene.inMinutes(2), price: 5000 });
    await scene.payLastInvoice(patient);
  },
};
