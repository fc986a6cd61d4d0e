import type { ServiceType } from '@portal/contract';
import { namesOf } from '../search-text';

const LAB = 'lab laboratory tests analysis анализы лаборатория անալիզներ քննություն թեստ';
const BLOOD = 'blood bloodwork кровь крови արյուն արյան';
const HEART = 'heart сердце սիրտ սրտի';
const ULTRASOUND = 'ultrasound sonography sonogram scan узи сонография սոնոգրաֆիա սոնո ուզի ուձհ';

/**
 * What people call each test, by SNOMED CT code, in English, Russian and Armenian. Model-written, and
 * not clinically reviewed.
 */
const EVERYDAY_WORDS = new Map([
  ['26604007', `${BLOOD} cbc fbc full haemoglobin hemoglobin оак гемоглобин հեմոգլոբին`],
  ['16254007', `${BLOOD} cholesterol lipids холестерин липидограмма խոլեստերին լիպիդներ`],
  ['43396009', `${BLOOD} a1c sugar glucose diabetes сахар глюкоза диабет շաքար գլյուկոզա դիաբետ`],
  ['61167004', `${BLOOD} hormones гормоны щитовидка щитовидной հորմոններ վահանաձև վահանագեղձ զոբ`],
  ['27171005', 'urine pee оам моча մեզ'],
  ['45036003', `${ULTRASOUND} abdomen belly stomach liver живот печень փորի լյարդի`],
  ['399208008', 'xray lungs fluorography флюорография снимок легких թոքերի ֆլյուորոգրաֆիա'],
  ['29303009', `${HEART} ekg electrocardiogram cardiogram кардиограмма կարդիոգրամա էկգ`],
  ['40701008', `${HEART} ${ULTRASOUND} эхокг էխոկարդիոգրաֆիա`],
  ['816077007', 'head scan tomography головы томография գլխի տոմոգրաֆիա'],
]);

/** The words by which a search finds a test, besides the national system's name for it. */
export function wordsOfService(serviceType: ServiceType, code: string | null): string[] {
  const everyday = EVERYDAY_WORDS.get(code ?? '') ?? '';
  return [...namesOf('services', code), everyday, serviceType === 'lab' ? LAB : ''];
}
