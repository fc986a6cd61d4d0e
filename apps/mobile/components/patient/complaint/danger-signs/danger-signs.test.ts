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
  'causes, comparisons and slips': lines(`
    threw up something that looks like coffee grounds
    I dont see the point in living anymore
    suddenly can't see out of my left eye
    I took the whole pack of paracetamol
    she spilled boiling water over her legs
    обварился кипятком
    արյուն է հետ տալիս
    his words are all jumbled and his left leg is dragging
    nosebleed that has not stopped for an hour
    I can hardly wake the baby
    I keep thinking about ending it all
    something is stuck in his throat and he can't cough
    печёт в груди и холодный пот
    бабушка без чувств
    угорели от печки
    մեքենան խփել է
    my husband is clutching his chest and sweating
    she went down like a stone and is not answering
    my little one is burning up and just stares, wont look at me
    he had a siezure at school
    found him unconcious on the floor
    I swallowed 30 ibuprofen
    blood keeps coming through the towel
    I have written goodbye letters and bought a rope
    eyelids and lips blew up after the antibiotic
    mum cant get her words out
    the dog tore a chunk out of his leg
    baby's soft spot is bulging
    my 2 year old ate a laundry pod
    pain spreading to my jaw and arm with cold sweat
    he fell in the pool and was under water a while
    everything went black and I woke up on the floor
    no wet nappy since yesterday and eyes are sunken
    left half of my body is not working
    как будто камень на груди, потею
    дышу через раз
    папа рухнул и молчит
    порезал руку, кровь так и идёт
    хочу уснуть и не проснуться
    ребёнок горячий и весь выгибается, глаза стеклянные
    угол рта опустился
    сердце выскакивает, темнеет в глазах
    малыш засунул в рот таблетки бабушки
    после укола вся покрылась пятнами и сипит
    голова раскалывается как никогда
    дочь выпала из окна
    правая сторона тела не работает
    сын весь синий
    ребенок не мочится сутки
    կրծքիս վրա ոնց որ քար լինի
    չեմ կարողանում օդ քաշել
    մաման ընկել է ու չի խոսում
    քսան հատ հաբ եմ խմել
    ձեռքս կտրել եմ, արյունը գնում է
    երեխայի ամբողջ մարմինը ձգվում է, աչքերը վերև են գնացել
    աջ կողմը չի աշխատում
    աչքերիս առաջ սևացավ ու ընկա
    մեղուն կծել է, ամբողջ երեսը ուռել է
    գլուխս պայթում է, այսպես երբեք չի եղել
    երեխան պատշգամբից ընկել է
    sirts brnum a, qrtnum em
    papas ushqy korcrec
    there's a tight knot behind my breastbone that won't ease
    my son is sucking in at the neck every time he breathes
    granddad slumped in his chair and we can't get any sense out of him
    her hand keeps dropping things and her smile is wonky
    he's twitching all over and drooling
    I was sick and it was bright red
    she drank the liquid from the vape bottle
    I've been planning how to do it, everyone would be happier
    covered in hives and my voice has gone hoarse after prawns
    came off my motorbike and can't feel my feet
    our 3 week old has a temp of 39
    my belly is rock hard and I can't straighten up from the pain
    сдавило грудь, не отпускает полчаса
    дед сполз со стула и мычит
    мама не может сказать ни слова, рука висит
    ребёнка скрутило, дёргаются руки и ноги
    вырвало чем-то чёрным
    дочка глотнула жидкость для розжига
    не вижу смысла дальше жить
    после орехов всё лицо разнесло
    малышу две недели, температура 39
    живот как доска, не могу разогнуться
    տղաս խզզոցով է շնչում
    մայրիկիս լեզուն չի պտտվում, ձեռքը կախ է ընկել
    սև բան եմ փսխել
    աղջիկս լվացքի հեղուկ է խմել
    կյանքս իմաստ չունի, ուզում եմ վերջացնել
    երկու շաբաթական է, 39 ջերմություն ունի
    փորս այնպես է ցավում, որ չեմ կարողանում ուղղվել
    erexen dexery kerel a
    pain in the centre of my chest since an hour
    she took a lot of sleeping pills
    my son put a coin in his mouth and is coughing badly
    burnt my whole arm on the stove, skin is peeling
    a fever of 41 that won't come down
    my diabetic husband is sweaty and talking rubbish
    понос с кровью и слабость
    грудничок вялый и не берёт грудь
    внезапная сильная боль в животе справа
    ребёнок проглотил шарик и кашляет
    температура 41, не сбивается
    речь стала непонятной
    մայրս հազիվ է շնչում
    հորս դեմքը մի կողմ է թեքվել
    արյունով լուծ ունեմ
    շատ քնաբեր է խմել
    փոքրիկը թույլ է ու կուրծք չի վերցնում
    փորիս աջ կողմում հանկարծակի ուժեղ ցավ է
    ջերմությունը 41 է, չի իջնում
    վթարի եմ ենթարկվել
    he was stung by a wasp and feels dizzy and wheezy
    my daughter's lips look purple
    երեխան դեղերի տուփն է բացել ու կերել`),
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
  'words close to a sign': lines(`
    headache in the afternoons at work
    my shoulder is stiff in the morning
    spots on my face since I changed cream
    cough with a bit of phlegm
    stomach feels bloated after bread
    my hair is falling out
    I took paracetamol and it helped
    trouble sleeping and I wake up early
    ear feels blocked after swimming
    I need new glasses
    my ankle is swollen after football
    period is late by a week
    болит голова к вечеру
    ноет колено на погоду
    хочу проверить щитовидку
    кашель с мокротой третий день
    подвернул ногу, немного опухла
    плохо сплю, часто просыпаюсь
    у ребёнка режутся зубы
    чешутся глаза весной
    գլուխս ցավում է երեկոյան
    ճնշումս բարձր է, գլուխս ցավում է
    ստամոքսս այրում է
    ականջս փակվել է
    ոտքս մի քիչ ուռել է
    ուզում եմ ստուգել շաքարս
    ընկերս խորհուրդ տվեց ձեզ, ջերմությունս բարձր է
    hazum em arden mi shabat
    bolit uho
    my wrist aches after typing all day
    I've had a cold for a week
    athlete's foot that keeps coming back
    want to discuss my cholesterol results
    constipated since starting iron tablets
    mole on my back has changed
    feeling low and stressed about work
    ringing in my left ear
    small cut on my finger looks red
    hot flushes at night
    болит шея после сна
    нужно продлить больничный
    высыпания на лице
    у сына сопли и небольшой кашель
    скачет давление
    тянет низ живота перед месячными
    грибок на ногтях
    хочу похудеть
    часто хожу в туалет ночью
    уплотнение в груди
    устаю к вечеру
    направление к окулисту
    վիզս ցավում է
    դեմքիս պզուկներ կան
    տղաս մի քիչ հազում է
    փորկապություն ունեմ
    ուզում եմ նիհարել
    աչքերս հոգնում են
    մեջքս բռնվել է
    գիշերը հաճախ եմ զուգարան գնում
    ալերգիա ունեմ ծաղկափոշուց
    ականջս ծակում է
    pors mi qich cavum a
    vitaminner em uzum
    bolit koleno
    nuzhno napravlenie
    chasto prostuzhayus
    sore knee after running
    dry skin on my hands
    I keep getting cold sores
    mild fever and body aches
    need contraception advice
    my eye is red and sticky
    bunion is hurting
    feeling anxious before exams
    I snore and my wife complains
    loose stools for two days
    tennis elbow is back
    my blood pressure is a bit high
    тошнит по утрам
    болит пятка
    красный глаз
    нужен рецепт на очки
    ломит суставы
    сухой кашель по ночам
    бородавка на пальце
    нерегулярный цикл
    стреляет в ухе
    хочу сделать прививку
    вздутие живота
    повышен холестерин
    կրունկս ցավում է
    աչքս կարմրել է
    չոր հազ ունեմ
    առավոտները սրտխառնոց ունեմ
    հոդացավ ունեմ
    մաշկս չոր է
    թեթև ջերմություն ունեմ
    kokords cavum a
    atamnacav unem
    syp na rukah
    ustalost i slabost
    glxapttuyt unem
    нос не дышит`),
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
