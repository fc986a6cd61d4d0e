/** Model-written searches, each with the surname of the demo's doctor that it should find. */
export type Search = [typed: string, surname: string];

const each = (surname: string, ...typed: string[]) => typed.map((it): Search => [it, surname]);

/** The word lists and rules were worked out against these. */
export const DEVELOPMENT: Search[] = [
  ...each('Petrosyan', 'cardiologist', 'սիրտ', 'болит сердце', 'high blood pressure', 'kardiolog'),
  ...each('Galstyan', 'heart doctor', 'սրտաբան', 'кардиолог Галстян', 'cardiolgist', 'ճնշում'),
  ...each('Mkrtchyan', 'pediatrician', 'child', 'մանկաբույժ', 'детский врач', 'my son has a fever'),
  ...each('Voskanyan', 'Восканян', 'Ոսկան', 'у ребёнка температура', 'երեխաս հազում է'),
  ...each('Sahakyan', 'fever', 'GP', 'терапевт', 'ջերմություն ունեմ', 'Саакян'),
  ...each('Danielyan', 'family doctor Vanadzor', 'ընտանեկան բժիշկ', 'простуда', 'sick note'),
  ...each('Grigoryan', 'skin', 'rash on my arm', 'մաշկի քոր', 'прыщи', 'дерматолог Гюмри'),
  ...each('Avetisyan', 'headache', 'գլուխս ցավում է', 'невропатолог', 'lower back pain', 'glxacav'),
  ...each('Asatryan', 'diabetes', 'щитовидка', 'շաքար', 'hormones'),
  ...each('Yeghiazaryan', 'stomach ache', 'изжога', 'փորս ցավում է', 'Егиазарян', 'gastro'),
  ...each('Karapetyan', 'gynecologist', 'հղի եմ', 'задержка месячных', "women's health"),
  ...each('Khachatryan', 'anxiety', 'психолог', 'անքնություն', 'mental health', 'Xachatryan'),
  ...each('Stepanyan', 'eye doctor', 'окулист', 'աչքերս կարմրել են', 'blurry vision'),
  ...each('Muradyan', 'ENT', 'ЛОР', 'ականջ', 'sore throat', 'քիթ կոկորդ', 'заложен нос'),
  ...each('Martirosyan', 'cough', 'астма', 'թոքեր', 'lung specialist'),
  ...each('Ghazaryan', 'urologist', 'Казарян', 'почки', 'շագանակագեղձ', 'Dr Kazarian'),
];

/** Written after the search was finished. docs/booking.md gives their first measurement. */
export const HELD_OUT: Search[] = [
  ...each('Petrosyan', 'my heart skips beats', 'սրտի բժիշկ', 'скачет давление'),
  ...each('Galstyan', 'Рузанна кардиолог', 'pulse too fast at night'),
  ...each('Mkrtchyan', 'baby won’t stop crying', 'երեխայի ջերմությունը չի իջնում', 'педиатор'),
  ...each('Voskanyan', 'Lusine Voskanian', 'врач для ребенка вечером'),
  ...each('Sahakyan', 'need a doctor for the flu', 'մրսել եմ'),
  ...each('Danielyan', 'продлить больничный', 'Աստղիկ'),
  ...each('Grigoryan', 'spots on my face', 'մազերս թափվում են', 'шелушится кожа на руках'),
  ...each('Avetisyan', 'migraines every week', 'ձեռքերս թմրում են', 'кружится голова'),
  ...each('Asatryan', 'thyroid check', 'վահանաձև գեղձ', 'повышенный сахар в крови'),
  ...each('Yeghiazaryan', 'acid reflux', 'ստամոքսի այրոց', 'тошнит после еды'),
  ...each('Karapetyan', 'pregnancy test positive', 'գինեկոլոգի խորհրդատվություն', 'женский врач'),
  ...each('Khachatryan', 'feeling depressed', 'չեմ կարողանում քնել', 'панические атаки'),
  ...each('Stepanyan', 'something in my eye', 'տեսողությունս վատացել է', 'глазной врач'),
  ...each('Muradyan', 'ear nose and throat', 'kokords cavum e', 'ухогорлонос'),
  ...each('Martirosyan', 'wheezing at night', 'շունչս կտրվում է'),
  ...each('Ghazaryan', 'hurts when I pee', 'камни в почках'),
];
