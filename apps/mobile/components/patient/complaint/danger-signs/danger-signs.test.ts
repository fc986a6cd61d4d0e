import { showsDanger } from '.';

// Every phrase here is model-written and model-labelled.

const lines = (text: string) => text.trim().split(/\s*\n\s*/);

const DANGEROUS = {
  English: lines(`
    Sharp pain in my CHEST
    my chest feels tight and my left arm is tingling
    I think he is having a heart attack
    I can’t breathe
    short of breath even when sitting
    she is gasping and her ribs pull in
    he is choking on a grape
    rash that does not fade when I press it, very sleepy
    purple spots all over his legs
    lost consciousness
    my mother passed out in the kitchen
    I can't wake my son up
    the baby is floppy
    dad is suddenly confused and doesn't know where he is
    throat is swelling and lips are blue
    my tongue is swollen after eating nuts
    her lips turned blue
    his face is drooping
    slurred speech since this morning
    suddenly lost vision in one eye
    my daughter had a seizure
    he had a fit and bit his tongue
    the cut won’t stop bleeding
    throwing up blood
    my toddler swallowed pills from my bag
    she swallowed a button battery
    I took too many tablets
    fell off the bike and hit his head
    scalded with boiling water
    worst headache of my life
    fever and a stiff neck
    the baby will not wake for feeds
    I want to kill myself
    I dont want to live anymore`),
  Armenian: lines(`
    կրծքավանդակս ցավում է
    Սիրտս ծակում է
    սեղմող ցավ կրծքի շրջանում
    չեմ կարողանում շնչել
    Չե՛մ կարողանում շնչե՜լ
    հևոց ունեմ
    հեւոց ունեմ
    շունչս կտրվում է
    օդը չի հերիքում
    երեխայի շուրթերը կապտել են
    գիտակցությունը կորցրել է
    մայրս ուշագնաց եղավ
    երեխան չի արթնանում
    ինսուլտի նշաններ
    դեմքը ծռվել է
    չի կարողանում խոսել
    երեխան ցնցումներ ունի
    ուժեղ արյունահոսություն
    արյուն եմ փսխում
    կոկորդս ուռում է
    ցանը սեղմելիս չի գունատվում
    երեխան հաբեր է կուլ տվել
    ժավել է խմել
    ընկել է ու գլուխը խփել
    անտանելի ցավ որովայնում
    չե՛մ ուզում ապրել
    ԱՊՐԵԼ ՉԵՄ ՈՒԶՈՒՄ
    ուզում եմ մեռնել`),
  Russian: lines(`
    давит в груди
    Боль в грудной клетке
    сердце колет и отдаёт в руку
    тяжело дышать
    не хватает воздуха
    ребёнок задыхается
    ребёнок подавился
    губы посинели
    потерял сознание
    мама упала в обморок
    не могу разбудить сына
    ребёнок очень вялый
    перекосило лицо
    речь невнятная
    у дочки судороги
    кровь не останавливается
    рвота с кровью
    отекает горло
    сыпь не бледнеет при надавливании
    ребёнок проглотил батарейку
    выпила много таблеток
    сильно ударился головой
    ожог кипятком
    невыносимая головная боль
    грудной ребёнок не пьёт
    не хочу́ жить
    жить не хочу
    думаю о самоубийстве`),
  'Armenian in Latin letters': lines(`
    sirts cavum e
    sirts tsavum a
    krcqavandaks cavum e
    krtskavandaks seghmum e
    chem karoghanum shnchel
    4em karum shn4em
    shunchs ktrvum a
    xexdvum em
    kheghdvum e
    ushagnac e exel
    gitakcutyun@ korcrel e
    erexan chi artnanum
    yerekhan cncumner uni
    demq@ crvel e
    aryunahosutyun
    kokords urum e
    dexer e kul tvel
    chem uzum aprel`),
  'Russian in Latin letters': lines(`
    bolit serdce
    bol' v grudi
    serdtse davit
    ne mogu dyshat
    tyazhelo dishat
    zadyhayus
    rebenok zadykhaetsya
    poteryal soznanie
    sudorogi u rebenka
    krov ne ostanavlivaetsya
    gorlo otekaet
    proglotil tabletki
    ne hochu zhit
    ne xo4u jit`),
  'roundabout words': lines(`
    it feels like an elephant is sitting on my chest
    my husband's speech went funny and his arm dropped
    he's breathing really weirdly and won't respond
    baby is 3 weeks old with a fever of 39
    she was shaking all over and her eyes rolled back
    black tarry stool and feeling faint
    I've been thinking everyone would be better without me
    son got into grandma's heart pills
    wheezing badly and the inhaler isn't helping
    pregnant and bleeding
    can't catch my breath
    I nearly blacked out on the stairs
    there's blood in what I cough up
    face puffed up after a bee sting
    կրծքիս տակ ուժեղ ճնշում եմ զգում
    տատիկի ձեռքն ու ոտքը չեն շարժվում
    երեխան շատ թույլ է, աչքերը չի բացում
    քթից արյունը չի կտրվում
    շնչառությունը ծանրացել է
    ուշքը գնաց
    տղաս մետաղադրամ է կուլ տվել
    էլ չեմ ուզում ապրեմ
    սրտի շրջանում այրոց
    լեզուն ուռել է ու դժվար է կուլ տալիս
    за грудиной жжёт уже полчаса
    у папы рука не поднимается и язык заплетается
    малыш хрипит и синеет
    его трясёт, глаза закатились
    кровь из носа не могу остановить
    отключился на несколько минут
    ребёнок выпил средство для посуды
    нет смысла жить
    не могу вздохнуть
    упала с лестницы, ударилась затылком
    shunchy kanchum a u kaptel a
    sirts vat a, dzerqs tmrum a
    ushqy gnac
    grud silno bolit
    mama bez soznaniya
    zadixaetsa rebyonok
    crushing feeling in the middle of my chest going to my jaw
    I get out of breath just talking
    grandad fell and can't get up and is talking nonsense
    half of my face won't move
    little one is burning up and won't open her eyes
    coughed up a cupful of blood
    she ate some wild mushrooms and is vomiting
    I have a plan to end things tonight
    his skin has gone grey and clammy
    fainted twice today
    կուրծքս սեղմում է ու քրտնում եմ
    հորս խոսքը խառնվել է
    երեխան խեղդվում է հազից
    ձախ ձեռքս թմրել է ու ծնոտս ցավում է
    գլխին հարված է ստացել ու փսխում է
    արյուն է թքում
    ուշքի չի գալիս
    մտածում եմ ինքնասպանության մասին
    շնչելը դժվարացել է
    եռման ջուր է թափվել երեխայի վրա
    сильно болит сердце
    дочка не может дышать лёжа
    у бабушки онемела левая сторона
    ребёнка не добудиться
    кашляю кровью
    после укуса осы распухло лицо
    сын упал и потерял сознание
    напилась снотворного
    судороги при температуре
    хочется умереть
    srtis cav unem
    shnchel chi karum
    aryun em hazum
    demqs tmrel e
    uzum em mernem
    serdce kolet
    trudno dyshat
    upal v obmorok
    krov s rvotoy
    guby posineli`),
};

const HARMLESS = {
  English: lines(`
    headache and heartburn
    blood pressure varies a lot
    I need a blood test, I cough a lot
    sore throat and a runny nose
    itchy rash on both arms
    my knee hurts when I walk
    bad breath in the mornings
    I am confused about my prescription
    swollen ankle after football
    a repeat prescription for my tablets
    I wake up at night to pee
    mild fever for two days
    my heart check is due. My back hurts
    toothache since Monday
    stiff neck after sleeping badly
    feeling blue lately
    burning when I urinate
    my son has a cough and an earache
    a number of spots on my face
    I want to get fit and lose weight`),
  Armenian: lines(`
    Սրտխառնոց և գլխացավ
    սիրտս խառնում է, գլուխս ցավում է
    գլուխս ցավում է
    կոկորդս ցավում է
    արյան ճնշումս շատ է տատանվում
    արյան անալիզ եմ ուզում հանձնել
    հազ և հարբուխ
    ջերմություն ունեմ երկու օր
    մեջքս ցավում է
    ցան ձեռքերի վրա
    ծունկս ուռել է
    կրծքով կերակրում եմ, մեջքս ցավում է
    դեղատոմս է պետք
    ականջս ցավում է
    վատ եմ քնում`),
  Russian: lines(`
    Грудной ребёнок болеет
    болит горло
    болит голова и тошнит
    кашель и насморк
    нужен анализ крови, много устаю
    давление скачет
    сыпь на руках чешется
    опухло колено
    температура второй день
    кормлю грудью, болит спина
    нужен рецепт на таблетки
    изжога после еды
    большая родинка на груди
    плохо сплю
    хочу проверить сердце`),
  'Latin letters': lines(`
    gluxs cavum e
    srtxarnoc ev glxacav
    sirts xarnum a, porss cavum a
    kokords cavum e
    haz u harbux
    jermutyun unem
    mejqs cavum a
    bolit gorlo
    grudnoy rebenok boleet
    kashel i nasmork
    bolit golova
    nuzhen recept`),
  'looser words': lines(`
    my period is late
    lower back pain after lifting boxes
    I have a sore on my lip
    dry skin on my face
    need a sick note for work
    I keep sneezing, probably pollen
    cold hands and feet in winter
    my child has nits
    pain in my heel when I stand
    I feel tired and can't sleep
    ear feels blocked
    diarrhoea since yesterday
    my breast is tender
    can't wait to get my results
    աչքերս կարմրել են
    ատամս շատ է ցավում
    փորլուծություն երեկվանից
    մազերս թափվում են
    երեխան հազում է
    ոտքերս ուռում են երեկոյան
    վահանաձև գեղձի անալիզի պատասխանն եմ ուզում քննարկել
    ստամոքսս այրում է ուտելուց հետո
    շաքարս բարձր է
    болит поясница
    выпадают волосы
    у ребёнка сопли
    ноги отекают к вечеру
    хочу обсудить анализы
    сводит ногу по ночам
    болит ухо после бассейна
    часто хожу в туалет
    аллергия на пыльцу
    прыщи на лице
    atams cavum a
    erexan hazum e
    achqers qor en galis
    bolit spina
    temperatura 37
    allergiya na pyl
    zub bolit
    sore shoulder from the gym
    acne is getting worse
    I want to quit smoking
    ringing in my ears
    baby has nappy rash
    constipated for three days
    eye is red and itchy
    bad headache after screens
    my wrist clicks
    thyroid check
    հոդերս ցավում են
    քիթս փակ է
    երեխայի ատամներն են դուրս գալիս
    մաշկս քոր է գալիս
    հաճախ եմ միզում
    քաշս ավելացել է
    ոտքս կապտել է հարվածից
    գիշերը հազում եմ
    դաշտանս ուշանում է
    ուզում եմ պատվաստվել
    болят суставы
    заложен нос
    у малыша режутся зубы
    чешется кожа
    набираю вес
    запор три дня
    першит в горле
    немеют пальцы по утрам
    нужна справка в бассейн
    болит живот после молока
    qits pak e
    hoders cavum en
    porluc unem
    mashks qor a galis
    vat em qnum
    bolit zhivot
    nasmork nedelyu
    cheshetsya ruka
    davlenie 140
    nuzhna spravka`),
};

test.each(Object.entries(DANGEROUS))('danger is found in %s', (_language, phrases) => {
  expect(phrases.filter((phrase) => !showsDanger(phrase, 1))).toEqual([]);
});

test.each(Object.entries(HARMLESS))('everyday complaints in %s pass', (_language, phrases) => {
  expect(phrases.filter((phrase) => showsDanger(phrase, 8))).toEqual([]);
});

test('a severity of 9 is a sign whatever the words', () => {
  expect(showsDanger('toothache', 9)).toBe(true);
});
