trail_id: elblag-buczyniec
title_pl: Żuraw, który bał się latać
title_en: The Crane Who Would Not Fly
guide_name_pl: Żuraw Żurek
guide_name_en: Stilts the Crane
badge_name_pl: Żeglarz po Trawie
badge_name_en: Sailor of the Grass
est_minutes: 35
artwork: cruise
guide_artwork: guide-crane
badge_artwork: badge-boat
intro_pl: >-
  Psst, tu, pod ławką! Jestem Żurek, żuraw. Moja rodzina poleciała na wzgórza koło Buczyńca, a ja…
  mam lęk wysokości. Podobno ten statek umie dostać się na górę bez latania. Mogę płynąć z wami?

  Gramy na pokładzie, w rejsie z Elbląga do Buczyńca. Podróż trwa ponad cztery godziny, więc między
  zadaniami włączajcie pauzę i podziwiajcie widoki. Nie wychylajcie się za burtę i słuchajcie
  załogi.
intro_en: >-
  Psst! Down here, under the seat! I’m Stilts, and I’m a crane. My family has flown to the hills
  near Buczyniec, and I… am scared of heights. They say this boat can get up there without flying.
  May I come with you?

  We play on board, on the cruise from Elbląg to Buczyniec. The trip takes over four hours, so pause
  the game between tasks and enjoy the view. Don’t lean over the side, and do as the crew says.
ending_pl: >-
  Prawie sto metrów w górę, a ja mam otwarte oczy! Słyszycie to trąbienie? To mama! Macham do niej
  jednym skrzydłem, potem drugim, potem oboma naraz… Zaraz. Czemu jesteście tacy mali? Gdzie się
  podział pokład? Ja lecę! LECĘ!

  Statek też nie wskoczył na górę od razu, tylko pochylnia po pochylni. Zapamiętam to sobie. A gdy
  jesienią zobaczycie klucz żurawi, pomachajcie. Ten, który trąbi najgłośniej, to ja.
ending_en: >-
  Almost a hundred metres up, and my eyes are open! Do you hear that trumpeting? It’s Mum! I wave
  one wing at her, then the other, then both at once… Hang on. Why are you so small? Where has the
  deck gone? I’m flying! I’m FLYING!

  The boat didn’t jump up the hill in one go, either. It took one slope at a time, and I shall
  remember that. When you see a V of cranes this autumn, give us a wave. The loudest one is me.
stops:
  - id: bird-boats
    object_id: elblag-port
    title_pl: Pasażer na gapę
    title_en: The stowaway
    hint_pl: Usiądźcie na pokładzie w Elblągu. To zadanie na początek rejsu.
    hint_en: Take your seats in Elbląg. This one is for the start of the cruise.
    story_pl: >-
      Biletu nie mam, ale jestem tu prawie u siebie. Na statki z tego kanału mówi się Ptaszki, bo
      dostawały ptasie imiona: Łabędź, Kormoran, Pingwin. Jeden z tych ptaków to mój bohater. Nigdy
      w życiu nie poleciał, chodzi we fraku i nikt się z niego nie śmieje.
    story_en: >-
      I have no ticket, but I’m almost family. This canal’s boats are nicknamed the Birds, because
      they were given names like Swan, Cormorant and Penguin. One of those birds is my hero. He has
      never flown in his life, he always dresses for dinner, and nobody laughs at him.
    task_type: choice
    points: 10
    question_pl: Który ptak jest bohaterem Żurka?
    question_en: Which bird is Stilts’s hero?
    options_pl: [Łabędź, Kormoran, Pingwin]
    options_en: [The swan, The cormorant, The penguin]
    correct_index: 2
    lesson_pl: >-
      Ptaszki zbudowano w Krakowie w latach 60. XX wieku. Mają około 25 metrów długości i tylko nieco
      ponad 3 metry szerokości, żeby mieściły się na pochylniach.
    lesson_en: >-
      The Birds were built in Kraków in the 1960s. They are about 25 metres long and only just over 3
      metres wide, so that they fit on the inclined planes.

  # The places of the next two stops lie away from the fairway, so their positions are on the route.
  - id: viking-treasure
    object_id: truso
    lat: 54.09771
    lon: 19.46382
    title_pl: Kamyk na odwagę
    title_en: A pebble for courage
    hint_pl: Gdy wypłyniecie na szerokie jezioro, spójrzcie na wschodni brzeg.
    hint_en: Once you are out on the wide lake, look towards the eastern shore.
    story_pl: >-
      Na tamtym brzegu wikingowie mieli port Truso. Oni niczego się nie bali! Babcia wygrzebała tam
      dla mnie kamyk na odwagę, taki jak te, którymi handlowali. Jest złoty jak miód, dziwnie lekki,
      a dawno, dawno temu był lepką żywicą. Noszę go pod skrzydłem. Na razie nie działa.
    story_en: >-
      On that shore the Vikings had a port called Truso. They weren’t scared of anything! Granny dug
      up a pebble there to make me brave, just like the ones they traded. It is golden as honey,
      oddly light, and long, long ago it was sticky tree resin. I keep it under my wing. No luck so
      far.
    task_type: choice
    points: 10
    question_pl: Co Żurek nosi pod skrzydłem?
    question_en: What does Stilts keep under his wing?
    options_pl: [Bursztyn, Bryłkę złota, Perłę, Krzemień]
    options_en: [Amber, A gold nugget, A pearl, A flint]
    correct_index: 0
    lesson_pl: >-
      W Truso obrabiano bursztyn i wysyłano go w świat. Żeglarz Wulfstan opisał ten port ponad 1100 lat
      temu, a archeolodzy odnaleźli go dopiero w 1981 roku.
    lesson_en: >-
      Amber was worked in Truso and shipped far away. A sailor called Wulfstan described the port over
      1,100 years ago, but archaeologists found it only in 1981.

  - id: family-formation
    object_id: lake-druzno
    lat: 54.08436
    lon: 19.47523
    title_pl: Wolne miejsce w kluczu
    title_en: A gap in the V
    hint_pl: Na jeziorze Druzno wypatrujcie ptaków nad trzcinami.
    hint_en: On Lake Druzno, watch for birds above the reeds.
    story_pl: >-
      Tu się wyklułem! I stąd odleciało moje stado, w kluczu, czyli w kształcie litery V. Na czele 1
      żuraw, moja mama. W jednym ramieniu 6 żurawi, a w drugim tylko 5, bo zostawiły miejsce dla
      mnie. Ciągle je trzymają. Nie, nie płaczę. To kropla z jeziora.
    story_en: >-
      I hatched here! And this is where my flock took off, in the shape of a V. There was 1 crane at
      the front, my mum. There were 6 along one arm, and only 5 along the other, because they left a
      gap for me. They’re still keeping it. No, I’m not crying. That’s just spray.
    task_type: number
    points: 15
    question_pl: Ile żurawi będzie w kluczu, gdy Żurek też poleci?
    question_en: How many cranes will be in the V once Stilts flies too?
    correct_number: 13
    calculation: { operation: add, operands: [1, 6, 5, 1] }
    lesson_pl: >-
      Druzno to rezerwat ptaków, w którym zbiera się nawet 2000 żurawi. Ich głos, zwany klangorem,
      brzmi jak trąbka i niesie się na kilka kilometrów.
    lesson_en: >-
      Druzno is a bird reserve where up to 2,000 cranes gather. Their call sounds like a trumpet and
      carries for several kilometres.

  - id: first-slope
    object_id: caluny-plane
    title_pl: Koniec wody!
    title_en: We are running out of water!
    hint_pl: Poczekajcie na pokładzie, aż statek dotrze do pierwszej pochylni, w Całunach.
    hint_en: Wait on board until the boat reaches the first inclined plane, Całuny.
    story_pl: >-
      Mewa powiedziała mi coś okropnego. Podobno kanał się kończy, dalej jest trawa, a kapitan wcale
      nie zawraca! Chowam głowę pod skrzydło i ściskam bursztyn. Wy patrzcie za mnie. Dajcie znać,
      gdy dotrzemy do pochylni Całuny. Mówią, że jest najniższa, w sam raz dla początkujących.
    story_en: >-
      A gull has told me something awful. The canal stops, there is nothing but grass, and the captain
      doesn’t turn back! I am putting my head under my wing, next to my amber. You do the looking.
      Tell me when we reach the Całuny plane. It’s the lowest one, apparently. Good for beginners.
    task_type: arrive
    points: 10
    place_radius_m: 180
    radius_m: 250
    lesson_pl: >-
      Statek wjeżdża na wzgórze na wózku, po szynach. Całuny to najniższa i najmłodsza z pięciu
      pochylni, a także jedyna napędzana turbiną wodną.
    lesson_en: >-
      The boat rides up the hill on a carriage that runs on rails. Całuny is the lowest and youngest of
      the five planes, and the only one driven by a water turbine.

  - id: slow-race
    object_id: jelenie-plane
    title_pl: Jedno oko otwarte
    title_en: One eye open
    hint_pl: Na drugiej pochylni, w Jeleniach, popatrzcie, jak szybko przesuwa się trawa.
    hint_en: On the second plane, Jelenie, watch how fast the grass goes by.
    story_pl: >-
      Otworzyłem jedno oko! Ta pochylnia nazywa się Jelenie, więc myślałem, że pognamy galopem. A tu
      wózek toczy się mniej więcej dwa kilometry na godzinę. Dorosły na spacerze idzie dwa razy
      szybciej. Wiecie co? Do góry wcale nie trzeba się spieszyć. Chyba otworzę drugie.
    story_en: >-
      I have opened one eye! This plane is called Jelenie, which means “deer”, so I thought we would
      gallop. But the carriage rolls along at about two kilometres an hour. A grown-up out for a walk
      goes twice as fast. You know what? There is no need to hurry upwards. I may open the other eye.
    task_type: choice
    points: 10
    question_pl: Kto poruszałby się równo z naszym statkiem?
    question_en: Who would keep level with our boat?
    options_pl: [Ślimak, Drepczący maluch, Rowerzysta, Jeleń w galopie]
    options_en: [A snail, A toddler out walking, A cyclist, A galloping deer]
    correct_index: 1
    lesson_pl: >-
      Wózek jedzie od 1,5 do 2,5 kilometra na godzinę. To wystarcza, by w Jeleniach podnieść statek o
      22 metry, czyli na wysokość siedmiu pięter.
    lesson_en: >-
      The carriage travels at 1.5 to 2.5 kilometres an hour. At Jelenie that is enough to lift the boat
      22 metres, as high as a seven-storey building.

  - id: highest-slope
    object_id: olesnica-plane
    title_pl: Wyżej niż drzewa
    title_en: Higher than the trees
    hint_pl: Na trzeciej pochylni, w Oleśnicy, obejrzyjcie się za siebie.
    hint_en: On the third plane, Oleśnica, look back the way you came.
    story_pl: >-
      Oleśnica, najwyższa ze wszystkich! A ja tu stoję, wiatr łaskocze mnie w pióra i… to jest miłe.
      Policzmy. Całuny podniosły nas o jakieś 14 metrów, Jelenie o 22, a Oleśnica dokłada 24. Mój
      dotychczasowy rekord to kretowisko. Muszę wiedzieć, czym się pochwalić mamie!
    story_en: >-
      Oleśnica, the highest of them all! And here I am, with the wind tickling my feathers, and… it’s
      nice. Let’s add up. Całuny lifted us about 14 metres, Jelenie 22, and Oleśnica adds another 24.
      My record until today was a molehill. I need the number to tell Mum!
    task_type: number
    points: 20
    question_pl: O ile metrów podniosły statek te trzy pochylnie razem?
    question_en: By how many metres have these three planes lifted the boat altogether?
    correct_number: 60
    calculation: { operation: add, operands: [14, 22, 24] }
    lesson_pl: >-
      Powyżej Oleśnicy kanał leży 60 metrów nad poziomem morza. Tylko na tej pochylni tory przecina
      droga, a pod spodem przepływa strumień Klepa.
    lesson_en: >-
      Above Oleśnica the canal lies 60 metres above sea level. This is the only plane where a road
      crosses the tracks, and the Klepa stream runs underneath.

  - id: top-of-the-hill
    object_id: buczyniec-plane
    title_pl: Na samej górze
    title_en: Right at the top
    hint_pl: Miniecie jeszcze pochylnię Kąty. Piąta i ostatnia to Buczyniec.
    hint_en: The Kąty plane comes next. The fifth and last is Buczyniec.
    story_pl: >-
      Jeszcze tylko Kąty i Buczyniec. Chciałem ścisnąć bursztyn na odwagę, a tu pusto! Wypadł mi pod
      ławkę już w Całunach. Czyli przez cały ten czas byłem dzielny sam z siebie? Aż mnie skrzydła
      swędzą. Zawołajcie, gdy dotrzemy do ostatniej pochylni. Chcę wszystko widzieć!
    story_en: >-
      Only Kąty and Buczyniec to go. I went to squeeze my amber for courage, and it’s gone! It rolled
      under the seat back at Całuny. So all this time I have been brave by myself? My wings are
      starting to itch. Call me when we reach the last plane. I want to see everything!
    task_type: arrive
    points: 15
    place_radius_m: 250
    radius_m: 350
    lesson_pl: >-
      Pięć pochylni podnosi statek o 99,5 metra na odcinku niecałych 10 kilometrów. Całą tę pracę
      wykonuje woda.
    lesson_en: >-
      The five planes lift a boat 99.5 metres in less than 10 kilometres. Water does all of the work.
sources:
  - https://oberlandkanal.info.pl/historia-statkow-kanalowych-pingwin
  - https://oberlandkanal.info.pl/parametry-odcinka-pochylniowego
  - https://ciekawostkihistoryczne.pl/2025/10/14/truso-port-wikingow-na-polskich-ziemiach
  - https://xcentury.wordpress.com/2013/04/04/truso/
  - https://kezk.bio.ug.edu.pl/index.php?mod=1&sub=229
  - https://avesnature.com.pl/glosy-ptakow-zuraw-grus-grus/
  - https://cyfrowewm.pl/obiekt/731/pochylnia-caluny-nowe
  - https://cyfrowewm.pl/drukuj?from=resource&id=729
  - https://pochylnie.pl/olesnica
  - kanalelblaski.eu, art. 1517, 1557
  - portel.pl, art. 119035
