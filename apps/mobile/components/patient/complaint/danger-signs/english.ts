import type { Vocabulary } from './vocabulary';

const CANNOT =
  'cant$|cannot|can not|couldnt|could not|unable|wont$|will not|doesnt|does not|isnt|not$';
const SEVERE = 'severe|terrible|unbearable|excruciating|worst|agonis|agoniz';

export const english: Vocabulary = {
  harmless:
    'blood pressure|blood sugar|blood test|blood work|heart burn|chest x ray|chest xray|confused about|confused by|food poison|poison ivy|sun burn',
  signs: [
    // Chest pain
    'sitting on my chest|weight on my chest|band around my chest|middle of my chest',
    ['chest$|heart$', 'pain|hurt|ache|aching|tight|pressure|crush|squeez|attack|heav|stopped'],
    'cardiac arrest|no pulse',
    // Trouble breathing, and choking
    ['wheez|asthma', 'bad|severe|attack|not help|isnt help|not work|isnt work'],
    [
      'breath',
      `${CANNOT}|hard|trouble|difficult|short|struggl|stopped|barely|hardly|out of|fast|rapid|noisy`,
    ],
    'breathless|choking|choked|suffocat|gasping|grunting|enough air',
    // Blue or grey skin
    ['lip$|lips|face|skin|tongue|turn|went|going', 'blue|bluish|grey$|gray$|mottled'],
    // Fainting, confusion, and a child who is hard to wake
    'feel* faint|out cold|knocked out|not making sense|talking nonsense|wont open h* eyes',
    'unconscious|unresponsive|fainted|fainting|faints|passed out|passing out|blacked out|collapsed|floppy|lethargic|confused|confusion|disoriented|delirious',
    ['conscious', `lost|losing|lose$|loss|${CANNOT}`],
    ['wake|waking|awake|rouse|respond', `${CANNOT}|hard$|difficult`],
    ['sleepy|drowsy', 'very|unusually|extremely|fever'],
    // Stroke, and sudden changes of sight or strength
    ['arm$|leg$|hand$', 'dropped|cant move|cant lift|cannot move|wont move|gone dead|went dead'],
    ['speech', 'funny|strange|odd$|muddled'],
    'stroke$|slurr|paraly|went blind',
    ['speak$|talk$|speech', 'cant$|cannot|can not|unable|lost|garbled'],
    [
      'face|mouth|one side|left side|right side',
      'droop|wont move|cant move|numb$|numbness|weak|crooked',
    ],
    ['sudden', 'weak|numb$|numbness|dizz|vision|sight|blind'],
    ['stand$|walk$', 'cant$|cannot|can not|unable'],
    // Seizures
    'eyes rolled|eyes rolling|shaking all over|jerking|foaming',
    'seizure|seizing|convuls|having a fit$|had a fit$|having fits|epileptic fit',
    // Bleeding
    ['pregnan', 'bleed|blood$'],
    ['stool|poo$|poop|vomit', 'black|tarry|coffee ground'],
    [
      'bleed|blood$',
      'heav|a lot|lots|severe|wont stop|not stop|doesnt stop|cant stop|vomit|cough|throw|threw|pouring|gush',
    ],
    'haemorrhag|hemorrhag',
    // Swelling of the face or throat
    ['puff', 'throat|tongue|lips|face$'],
    ['swell|swollen|closing', 'throat|tongue|lip$|lips|face$'],
    'anaphyla',
    // A rash that does not fade, or a stiff neck with fever
    [
      'rash|spots',
      'not fade|doesnt fade|dont fade|wont fade|not fading|non blanch|not blanch|purple|glass',
    ],
    ['stiff neck|neck is stiff|neck stiff', 'fever|temperature'],
    // Poisoning
    ['mushroom', 'wild|vomit'],
    ['got into', 'pills|tablets|medic'],
    ['swallowed', 'coin|pin$|needle|something'],
    'overdos|poison|carbon monoxide',
    [
      'swallowed|drank|drunk|ate$|eaten',
      'pills|tablets|medicine|bleach|batter|magnet|detergent|chemical|cleaner|vinegar|petrol',
    ],
    ['pills|tablets', 'too many|whole|handful|bottle of'],
    // Injuries
    ['head$', 'hit$|banged|injur|fell on|blow to'],
    ['spine|spinal|neck$', 'injur|broke'],
    ['burn$|burns$|burned|burnt|scald', 'severe|bad|large|deep|boiling'],
    'car accident|car crash|hit by a car|drown|electric shock|electrocut|stabbed|deep wound|deep cut|snake bit|bitten by a snake|fell from',
    // Severe pain or vomiting, and a baby who does not feed
    ['newborn|days old|week* old', 'fever|temperature'],
    [SEVERE, 'headache|stomach|abdom|belly|tummy|sudden|vomit'],
    ['vomit|throwing up', 'cant stop|wont stop|non stop|nonstop|constant|keeps'],
    ['baby|newborn|infant', 'not feed|wont feed|not drink|wont drink|refuses to feed|limp$'],
    // Self-harm
    'better without me|better off without me|no reason to live|no point in living|not worth living|wish i was dead|wish i were dead',
    'suicid|self harm|selfharm|kill* myself|hurt* myself|harm* myself|cutting myself|end* my life|take my own life|end it all|end things|want* to die|wanna die|better off dead|kill* himself|kill* herself',
    'dont want to live|not want to live|doesnt want to live',
  ],
};
