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
    'child, children, kid, baby, babies, infant, toddler, newborn, teenager, son, daughter, boy, girl, teen, year old, month old, grandson, granddaughter',
  ],
  allergy: ['allergist, allergologist, immunologist'],
  cardiology: [
    'cardiologist, cardiac, cardio',
    'heart, heartbeat, blood pressure, pulse, chest, bp, artery, arteries, vein, circulation, murmur, stent',
  ],
  dentistry: ['dentist, dental, stomatologist', 'tooth, teeth, gum'],
  dermatology: [
    'dermatologist',
    'skin, hair, nail, mole, scalp, spot, face, fungus, fungal, blister, scar, freckle, sunburn, bald, lip, bite, patch, patches, flaky, peeling, redness, scab, blackhead',
  ],
  endocrinology: [
    'endocrinologist, diabetologist',
    'hormone, hormonal, sugar, weight, glucose, diabetic, gland, metabolism, adrenal',
  ],
  gastroenterology: [
    'gastroenterologist, gastro, gi, hepatologist',
    'stomach, belly, tummy, abdomen, bowel, gut, liver, pancreas, intestine, digestion, digestive, stool, poo, poop, colon, colitis, ulcer, hepatitis, burp, oesophagus, esophagus, bitter, eating, tongue',
  ],
  gynaecology: [
    'gynaecologist, gynecologist, gynecology, gyno, gyn, obgyn, obstetrician',
    'women, woman, period, menstrual, ovary, ovaries, uterus, womb, breast, vagina, vaginal, cervix, smear, fibroid, ovarian, pcos, endometriosis, fertility',
  ],
  nephrology: ['nephrologist', 'kidney'],
  neurology: [
    'neurologist, neuropathologist',
    'nerve, brain, head, spine, back, neck, stroke, disc, balance, paralysis, parkinson, dementia, concussion, twitch',
  ],
  oncology: ['oncologist', 'cancer, tumour, tumor'],
  ophthalmology: [
    'ophthalmologist, oculist, optometrist, optician',
    'eye, eyesight, vision, sight, cataract, glaucoma, eyelid, lens, lenses, retina, squint, blind',
  ],
  orthopaedics: [
    'orthopaedist, orthopedist, orthopaedic, orthopedic, traumatologist',
    'bone, fracture, knee, shoulder, hip, joint, foot, leg, arm, hand, finger, toe, heel, ankle, wrist, elbow, muscle, broken',
  ],
  otolaryngology: [
    'ent, otolaryngologist, otorhinolaryngologist',
    'ear, nose, throat, voice, adenoid, snot, larynx, laryngitis, pharyngitis, septum, hear',
  ],
  psychiatry: [
    'psychiatrist, psychologist, psychotherapist, counsellor, counselor',
    'mental, mood, sleep, addiction, fear, phobia, nightmare, grief, alcohol, drinking, bipolar, adhd, ocd, ptsd',
  ],
  pulmonology: [
    'pulmonologist, pulmonary, respiratory',
    'lung, breath, chest, breathe, inhaler, tuberculosis',
  ],
  rheumatology: ['rheumatologist', 'joint, rheumatism'],
  surgery: ['surgeon'],
  urology: [
    'urologist, andrologist',
    'bladder, kidney, urine, urinary, erection, testicle, men, pee, urinate, urination, penis, erectile, impotence',
  ],
};
