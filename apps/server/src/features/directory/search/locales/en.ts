import type { Specialty } from '../specialties';

/**
 * By specialty: what its doctor is called, and the parts of the body and people that it is for.
 * Commas separate phrases, and some words are cut to their stems. Complaints are in features/terms.
 * Model-written, in all three languages, and not clinically reviewed.
 */
export type SpecialtyWords = Record<Specialty, [doctors: string, subjects?: string]>;

export const en: SpecialtyWords = {
  family: ['family, gp, general practitioner, general doctor, internist, therapist, primary care'],
  paediatrics: [
    'paediatrician, pediatrician, paediatric, pediatric',
    'child, children, kid, baby, babies, infant, toddler, newborn, teenager, son, daughter',
  ],
  allergy: ['allergist, allergologist, immunologist'],
  cardiology: ['cardiologist, cardiac, cardio', 'heart, heartbeat, blood pressure, pulse, chest'],
  dentistry: ['dentist, dental, stomatologist', 'tooth, teeth, gum'],
  dermatology: ['dermatologist', 'skin, hair, nail, mole, scalp, spot, face'],
  endocrinology: ['endocrinologist, diabetologist', 'hormone, hormonal, sugar, weight'],
  gastroenterology: [
    'gastroenterologist, gastro, gi, hepatologist',
    'stomach, belly, tummy, abdomen, bowel, gut, liver, pancreas, intestine, digestion, digestive',
  ],
  gynaecology: [
    'gynaecologist, gynecologist, gynecology, gyno, gyn, obgyn, obstetrician',
    'women, woman, period, menstrual, ovary, ovaries, uterus, womb, breast',
  ],
  nephrology: ['nephrologist', 'kidney'],
  neurology: ['neurologist, neuropathologist', 'nerve, brain, head, spine, back, neck, stroke'],
  oncology: ['oncologist', 'cancer, tumour, tumor'],
  ophthalmology: [
    'ophthalmologist, oculist, optometrist, optician',
    'eye, eyesight, vision, sight, cataract, glaucoma',
  ],
  orthopaedics: [
    'orthopaedist, orthopedist, orthopaedic, orthopedic, traumatologist',
    'bone, fracture, knee, shoulder, hip, joint, foot',
  ],
  otolaryngology: [
    'ent, otolaryngologist, otorhinolaryngologist',
    'ear, nose, throat, voice, adenoid',
  ],
  psychiatry: [
    'psychiatrist, psychologist, psychotherapist, counsellor, counselor',
    'mental, mood, sleep, addiction',
  ],
  pulmonology: ['pulmonologist, pulmonary, respiratory', 'lung, breath, chest'],
  rheumatology: ['rheumatologist', 'joint, rheumatism'],
  surgery: ['surgeon'],
  urology: ['urologist, andrologist', 'bladder, kidney, urine, urinary, erection, testicle, men'],
};
