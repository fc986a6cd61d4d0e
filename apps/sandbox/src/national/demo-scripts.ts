import type { CodeableConcept, Organization, Practitioner } from '@medplum/fhirtypes';
import type { Facility } from '@portal/contract';
import type { DemoDoctor } from './demo-directory';

const TRANSLATION = 'http://hl7.org/fhir/StructureDefinition/translation';

/** Model-written. */
// prettier-ignore
const SPELLINGS: Record<string, [hy: string, ru: string]> = {
  'Polyclinic No. 8': ['Թիվ 8 պոլիկլինիկա', 'Поликлиника № 8'],
  'Yerevan Heart Centre': ['Երևանի սրտի կենտրոն', 'Ереванский центр сердца'],
  'Gyumri Clinic': ['Գյումրու կլինիկա', 'Клиника Гюмри'],
  'Masis Diagnostic Centre': ['«Մասիս» ախտորոշիչ կենտրոն', 'Диагностический центр «Масис»'],
  'Vanadzor Health Centre': ['Վանաձորի առողջության կենտրոն', 'Ванадзорский центр здоровья'],
  Yerevan: ['Երևան', 'Ереван'],
  Gyumri: ['Գյումրի', 'Гюмри'],
  Vanadzor: ['Վանաձոր', 'Ванадзор'],
  '8 Apricot Street': ['Ծիրանի փողոց, 8', 'ул. Абрикосовая, 8'],
  '21 Pomegranate Avenue': ['Նռան պողոտա, 21', 'пр. Гранатовый, 21'],
  '3 Walnut Street': ['Ընկույզի փողոց, 3', 'ул. Ореховая, 3'],
  '40 Mulberry Street': ['Թթենու փողոց, 40', 'ул. Тутовая, 40'],
  '5 Quince Lane': ['Սերկևիլի նրբանցք, 5', 'пер. Айвовый, 5'],

  Dr: ['Բժ.', 'Д-р'],
  'Doctor of Medicine': ['Բժշկության դոկտոր', 'Доктор медицины'],
  'Certified specialist': ['Հավաստագրված մասնագետ', 'Сертифицированный специалист'],

  'Aram Petrosyan': ['Արամ Պետրոսյան', 'Арам Петросян'],
  'Lilit Hakobyan': ['Լիլիթ Հակոբյան', 'Лилит Акопян'],
  'Sona Mkrtchyan': ['Սոնա Մկրտչյան', 'Сона Мкртчян'],
  'Narine Grigoryan': ['Նարինե Գրիգորյան', 'Нарине Григорян'],
  'Vahe Avetisyan': ['Վահե Ավետիսյան', 'Ваге Аветисян'],
  'Karen Sahakyan': ['Կարեն Սահակյան', 'Карен Саакян'],
  'Astghik Danielyan': ['Աստղիկ Դանիելյան', 'Астхик Даниелян'],
  'Ruzanna Galstyan': ['Ռուզաննա Գալստյան', 'Рузанна Галстян'],
  'Hovhannes Asatryan': ['Հովհաննես Ասատրյան', 'Оганес Асатрян'],
  'Meline Yeghiazaryan': ['Մելինե Եղիազարյան', 'Мелине Егиазарян'],
  'Anush Karapetyan': ['Անուշ Կարապետյան', 'Ануш Карапетян'],
  'Artur Khachatryan': ['Արթուր Խաչատրյան', 'Артур Хачатрян'],
  'Zara Stepanyan': ['Զառա Ստեփանյան', 'Зара Степанян'],
  'Gevorg Muradyan': ['Գևորգ Մուրադյան', 'Геворг Мурадян'],
  'Taron Martirosyan': ['Տարոն Մարտիրոսյան', 'Тарон Мартиросян'],
  'Lusine Voskanyan': ['Լուսինե Ոսկանյան', 'Лусине Восканян'],
  'Levon Ghazaryan': ['Լևոն Ղազարյան', 'Левон Казарян'],
  'Shushan Poghosyan': ['Շուշան Պողոսյան', 'Шушан Погосян'],
  'Armen Zakaryan': ['Արմեն Զաքարյան', 'Армен Закарян'],
  'Nelli Aleksanyan': ['Նելլի Ալեքսանյան', 'Нелли Алексанян'],
  'Samvel Hovsepyan': ['Սամվել Հովսեփյան', 'Самвел Овсепян'],
  'Irina Barseghyan': ['Իրինա Բարսեղյան', 'Ирина Барсегян'],
};

/** In Latin, Armenian and Cyrillic letters. */
function inEachScript(text: string): string[] {
  return [text, ...(SPELLINGS[text] ?? [])];
}

function translated(text: string): CodeableConcept {
  const extension = ['hy', 'ru'].map((valueCode, place) => ({
    url: TRANSLATION,
    extension: [
      { url: 'lang', valueCode },
      { url: 'content', valueString: SPELLINGS[text]?.[place] },
    ],
  }));
  return Object.assign({ text }, { _text: { extension } });
}

export function demoOrganization({ id, name, city, address }: Facility): Organization {
  const cities = inEachScript(city);
  return {
    resourceType: 'Organization',
    id,
    name,
    alias: SPELLINGS[name],
    address: inEachScript(address).map((line, place) => ({
      line: [line],
      city: cities[place],
      country: 'AM',
    })),
  };
}

/** What a doctor's page shows. About half of the doctors speak English too. */
export function demoDetails({ firstName, lastName }: DemoDoctor): Partial<Practitioner> {
  const titles = inEachScript('Dr');
  const languages = firstName < 'M' ? ['hy', 'ru', 'en'] : ['hy', 'ru'];
  return {
    name: inEachScript(`${firstName} ${lastName}`).map((name, place) => {
      const [given = '', family] = name.split(' ');
      return { use: 'official', prefix: titles.slice(place, place + 1), given: [given], family };
    }),
    communication: languages.map((code) => ({ coding: [{ system: 'urn:ietf:bcp:47', code }] })),
    qualification: ['Doctor of Medicine', 'Certified specialist'].map((text) => ({
      code: translated(text),
    })),
  };
}
