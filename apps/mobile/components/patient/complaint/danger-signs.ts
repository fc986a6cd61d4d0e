import { foldForSearch } from '@portal/contract';

const DANGEROUS_SEVERITY = 9;

/** Both, in either order, within a few words of each other. */
function near(one: string, other: string): string {
  return `(${one}).{0,30}(${other})|(${other}).{0,30}(${one})`;
}

// Model-written and not clinically reviewed. A denial ("no chest pain") matches too: an offer to
// call costs little, and a missed one may cost a life. It runs on the phone, so that it works offline.
const SIGNS = [
  // Chest pain
  near('chest|heart\\b', 'pain|hurt|ache|tight|pressure|crush|squeez|attack'),
  near('կրծք|կուրծք|սիրտ|սրտ', 'ցավ|ցաւ|սեղմ|ճնշ|ծակ|կաթված'),
  near('груд|сердц|сердеч', 'бол|давит|сдавл|сжима|жжет|колет|приступ'),
  'ինֆարկտ|инфаркт',
  // Trouble breathing
  near('breath', "can'?t|cannot|can not|hard|trouble|difficult|short|struggl|stopped|not "),
  'breathless|choking|suffocat',
  near('շնչ|շունչ', 'չեմ|չի |դժվար|կտրվ|արգել'),
  'խեղդվ|հեվոց',
  near('дыш|дыхан|воздух', 'не мо|трудн|тяжел|нечем|не хвата|не дыш'),
  'задыха|удушь|одышк',
  // Stroke
  "stroke|slurr|paraly|unconscious|(can'?t|cannot) speak",
  near('face|one side', 'droop|numb|weak'),
  'ինսուլտ|կաթված|անգիտակից',
  near('դեմք|խոս', 'ծռվ|թմր|խանգար|չեմ կարող'),
  'инсульт|парали[чз]|без сознания|отнял',
  near('лиц|реч|говор', 'перекос|онемел|невнятн|не мо'),
  // Heavy bleeding
  near(
    'bleed|blood(?! pressure| sugar| test)',
    "heav|lot|severe|(won'?t|not|n't) stop|vomit|cough",
  ),
  'ha?emorrhag|արյունահոս|кровотеч',
  near('արյուն|արյան', 'շատ|չի կանգն|չի դադար|փսխ|հազ'),
  near('кров', 'много|сильно|не остан|рвот|кашл'),
  // Self-harm
  "suicid|overdos|self.?harm|(kill|hurt|harm|cut)\\w* myself|end my life|want to die|(don'?t|not) want to live",
  'ինքնասպան|ինքնավնաս',
  near('ուզում', 'մեռնել|չեմ.{0,10}ապրել|ապրել չեմ'),
  'չեմ ուզում ապրել|ապրել չեմ ուզում',
  'суицид|самоубий|покончи|передозир|убить себя|хочу умереть|не хочу жить|жить не хочу|навредить себе',
];

const DANGER = new RegExp(SIGNS.join('|'));

export function showsDanger(text: string, severity: number | undefined): boolean {
  return (
    (severity ?? 0) >= DANGEROUS_SEVERITY || DANGER.test(foldForSearch(text).replaceAll('’', "'"))
  );
}
