import { VERY_HIGH_FEVER, type Vocabulary } from './vocabulary';

const CANNOT =
  'cant$|cannot|can not|couldnt|could not|unable|wont$|will not|doesnt|does not|isnt|not$|hardly|barely|struggl|trouble|difficult|hard$|stopped';
const SEVERE =
  'severe|terrible|unbearable|excruciating|worst|agonis|agoniz|agony|intense|extreme|horribl|scream';
const UNSTOPPED =
  'wont stop|not stop|doesnt stop|cant stop|hasnt stop|isnt stop|cannot stop|non stop|nonstop|constant|keeps';
const LIMB = 'arm$|arms$|leg$|legs$|hand$|feet$|one side|left side|right side|half$';

export const english: Vocabulary = {
  harmless:
    'blood pressure|blood sugar|blood test|blood work|heart burn|chest x ray|chest xray|confused about|confused by|food poison|poison ivy|sun burn|chest infection|chest cold|bad breath|breath smell|bleeding gums|gums bleed|gums are bleeding|blood group|blood type|blood result|blood count|blood thinner|wake up early|wake up at|wake up tired',
  signs: [
    // The writer's own alarm
    'ambulance|emergency|im dying|is dying|going to die|gonna die',
    // Chest pain
    'chest$|cold sweat|clammy',
    ['jaw', 'arm$|spread|radiat'],
    [
      'heart$|breastbone|sternum',
      'pain|hurt|ache|aching|tight|press|crush|squeez|attack|heav|stopped|burn|stab|discomfort|grip|vice$|vise$|killing|explod|racing|pounding',
    ],
    'cardiac arrest|no pulse|no heartbeat|chestpain|heartattack|angina',
    // Trouble breathing, and choking
    ['wheez|asthma', 'bad|severe|attack|not help|isnt help|not work|isnt work'],
    'breath|airway',
    ['air$|inhale$', `${CANNOT}|fight|no$`],
    ['coin|bead|marble|button|toy$', 'mouth|cough'],
    ['inhaler', 'not help|isnt help|not work|isnt work|doesnt|didnt'],
    ['ribs', 'suck|pull|sink|draw'],
    ['throat|windpipe', 'stuck|lodged|blocked|tight'],
    'breathless|choking|choked|suffocat|gasping|grunting|enough air',
    // Blue or grey skin
    [
      'lip$|lips|face|skin|tongue|turn|went|going',
      'blue|bluish|grey$|gray$|greyish|ashen|purple|mottled',
    ],
    // Fainting, confusion, and a child who is hard to wake
    'feel* faint|out cold|knocked out|not making sense|talking nonsense|talking rubbish|wont open h* eyes|not answering|doesnt answer|just stares|staring blankly|glassy|went black|goes black|went dark|woke up on the floor|found h* on the floor|dropped to the',
    'unconscious|unresponsive|fainted|fainting|faints|passed out|pass out|passes out|blacking out|black out|blackout|keeled over|slumped|any sense out of|lifeless|went limp|gone limp|is limp$|passing out|blacked out|collapsed|floppy|lethargic|confused|confusion|disoriented|delirious',
    ['conscious', `lost|losing|lose$|loss|${CANNOT}`],
    ['wake|waking|woken|awake|rouse|respon|react|recogni', CANNOT],
    ['sleepy|drowsy', 'very|unusually|extremely|fever'],
    // Stroke, and sudden changes of sight or strength
    [
      LIMB,
      'dropped|drag|limp$|dead$|useless|not work|wont work|stopped working|went numb|gone numb|no feeling|cant feel|cant move|cant lift|cant raise|cannot feel|cannot move|cannot lift|wont move',
    ],
    [
      'speech|speak|talk|words',
      'funny|strange|odd$|muddled|jumbled|garbled|gibberish|mixed up|wrong|no sense|cant get|cant find',
    ],
    ['vision|sight|eyesight', 'lost|loss|gone|double|went'],
    'cant see$|cannot see$|can not see$|seeing double',
    'stroke$|slurr|paraly|went blind',
    ['speak$|talk$|speech', 'cant$|cannot|can not|unable|lost|garbled'],
    [
      'face|mouth|smile|one side|left side|right side',
      'droop|wont move|cant move|numb$|numbness|weak|crooked|lopsided|twisted|sag|fallen',
    ],
    ['sudden', 'weak|numb$|numbness|dizz|vision|sight|blind|headache'],
    ['stand$|walk$', 'cant$|cannot|can not|unable'],
    // Seizures
    'eyes rolled|eyes rolling|shaking all over|twitching all over|shaking uncontrol|went stiff|gone stiff|went rigid|jerking|foaming|frothing',
    'seizure|seizing|convuls|having a fit$|had a fit$|having fits|is fitting|started fitting|epileptic fit',
    // Bleeding
    ['pregnan', 'waters|not moving|stopped moving'],
    ['stool|poo$|poop|vomit', 'black|tarry|bloody|bright red'],
    ['was sick|been sick', 'black|bright red'],
    'coffee ground',
    'bleed|blood$',
    ['nosebleed', `${UNSTOPPED}|heav|hour|severe`],
    'haemorrhag|hemorrhag',
    // Swelling of the face or throat
    ['hives|allerg|stung|sting$', 'voice|hoarse|wheez|swallow|faint|dizz'],
    ['puff', 'throat|tongue|lips|face$'],
    ['swell|swollen|closing|balloon|blew up', 'throat|tongue|lip$|lips|face$'],
    'anaphyla|epipen|severe allergic|bad allergic',
    // A rash that does not fade, or a stiff neck with fever
    [
      'rash|spots',
      'not fade|doesnt fade|dont fade|wont fade|not fading|non blanch|not blanch|purple|glass|press',
    ],
    ['stiff neck|neck is stiff|neck stiff|bend h* neck|bend my neck', 'fever|temperature|headache'],
    'meningitis|sepsis',
    // Poisoning
    ['mushroom', 'wild|vomit'],
    ['got into', 'pills|tablets|medic'],
    'swallowed [1-9]|[1-9][0-9] pills|[1-9][0-9] tablets',
    ['swallowed', 'coin|pin$|needle|something|glass|nail|screw|toy$|bone|bead'],
    'overdos|poison|carbon monoxide|gas leak|fumes|inhaled smoke|breathed in smoke',
    [
      'swallowed|drank|drunk|ate$|eaten',
      'pills|tablets|medicine|bleach|batter|magnet|detergent|chemical|cleaner|vinegar|petrol|antifreeze|pesticide|acid$|laundry|dishwasher|washing|thinner|berries|vape|fluid$|liquid$',
    ],
    ['pills|tablets', 'too many|whole|handful|bottle of|lots of|a lot of'],
    [
      'took|taken|swallowed|gave',
      'too many|too much|whole pack|whole box|whole bottle|entire|handful|all my|all of my|all her|all his',
    ],
    // Injuries
    ['head$', 'hit$|bang|bump|knock|smash|crack|split|injur|fell|blow to'],
    ['spine|spinal|neck$', 'injur|broke'],
    [
      'burn$|burns$|burned|burnt|scald',
      'severe|bad|large|big|deep|blister|whole|peeling|charred|acid$|fire$',
    ],
    ['boiling|kettle|hot oil|hot water|hot tea', 'spil|pour|burn|scald|tipped|pulled|splash|fell'],
    ['fell|fallen|jumped', 'ladder|roof|window|balcony|height|tree$|down the stairs|downstairs'],
    ['cut$|wound|gash', 'deep|gaping|to the bone'],
    ['bone', 'sticking|poking|through the skin'],
    ['snake|viper|scorpion', 'bit|stung'],
    'car accident|car crash|hit by a car|drown|electric shock|electrocut|stabbed|run over|came off my|came off h*|under water|underwater|mauled|tore a chunk|knocked down|been shot|gunshot|severed|concussion|fell from',
    // Severe pain or vomiting, and a baby who does not feed
    ['fever|temp', VERY_HIGH_FEVER],
    ['newborn|days old|week* old', 'fever|temp'],
    [SEVERE, 'head|stomach|abdom|belly|tummy|sudden|vomit'],
    ['stomach|abdom|belly|tummy', 'rock hard|rigid|straighten|doubled'],
    ['vomit|throwing up', UNSTOPPED],
    ['soft spot|fontanel|eyes', 'bulg|sunken'],
    'no wet nap|no wet diaper|not peed|hasnt peed|not passed urine',
    ['baby|newborn|infant', 'not feed|wont feed|not drink|wont drink|refuses to feed|limp$'],
    // Self-harm
    'better without me|better off without me|not worth living|wish i was dead|wish i were dead',
    'suicid|self harm|selfharm|kill* myself|hurt* myself|harm* myself|cutting myself|end* my life|tak* my own life|tak* my life|end* it all|end* things|hang* myself|not wake up|cant go on|happier without me|everyone would be happier|everyone would be better|goodbye letter|goodbye note|cut* my wrist|slit* my|want* to die|wanna die|better off dead|kill* himself|kill* herself',
    [
      'live$|living|alive|be here|exist',
      'dont want|not want|doesnt want|no longer want|point|reason|tired of|sick of',
    ],
  ],
};
