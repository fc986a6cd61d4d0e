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
