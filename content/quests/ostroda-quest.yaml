trail_id: ostroda-walk
title_pl: Bilet numer jeden
title_en: Ticket Number One
guide_name_pl: Kapitan Tetzlaff
guide_name_en: Captain Tetzlaff
badge_name_pl: Pierwszy Oficer z Ostródy
badge_name_en: First Mate of Ostróda
est_minutes: 50
artwork: ostroda-castle
guide_artwork: guide-captain
badge_artwork: badge-castle
intro_pl: >-
  Ahoj! Jest rok 1912, nazywam się Adolf Tetzlaff i właśnie kupiłem łódź. Jutro pierwszy rejs! Bilet
  numer jeden chcę podarować pannie Marii. Burzy się nie boję, mielizny też nie, ale gdy mam się do
  niej odezwać, milknę jak ryba.

  Potrzebuję załogi, która doda mi odwagi. Rozkaz kapitana: przy wodzie i na ulicy trzymamy się
  dorosłych. Wszystkie zadania rozwiążecie na dworze.
intro_en: >-
  Ahoy! The year is 1912, my name is Adolf Tetzlaff, and I have just bought a boat. Her first trip
  is tomorrow! I want to give ticket number one to Miss Marie. Storms don’t frighten me, nor do
  sandbanks, but when I try to speak to her I turn as silent as a fish.

  I need a crew to give me courage. Captain’s orders: stay with your grown-ups by the water and on
  the streets. Every task can be solved outdoors.
ending_pl: >-
  „Trzydzieści kilometrów?” – mówi Maria. „To za mało. Popłynę z panem dużo dalej”. I bierze bilet
  numer jeden, wymięty jak stary żagiel. Nazajutrz Seerose odbija od brzegu, ciotki machają
  chusteczkami, a ja gadam przez całą drogę. Dziękuję, załogo!

  Przygodę z biletem i ciotki wymyśliliśmy. Ale Adolf Tetzlaff naprawdę kupił Seerose w 1912 roku i
  w tym samym roku ożenił się z Marią. Statki wycieczkowe wypływają z Ostródy do dziś.
ending_en: >-
  “Thirty kilometres?” says Marie. “That is not enough. I shall sail much further with you.” And she
  takes ticket number one, crumpled as an old sail. Next morning the Seerose casts off, the aunts
  wave their hankies, and I talk the whole way. Thank you, crew!

  We made up the ticket and the aunts. But Adolf Tetzlaff really did buy the Seerose in 1912, and he
  married Marie that same year. Pleasure boats still sail from Ostróda today.
stops:
  - id: flower-afloat
    object_id: ostroda-lakefront
    title_pl: Kwiat, który nie zwiędnie
    title_en: A flower that will not wilt
    hint_pl: Zacznijcie na promenadzie nad Jeziorem Drwęckim.
    hint_en: Start on the promenade beside Lake Drwęckie.
    story_pl: >-
      Do biletu przydałby się kwiat. Bukiet zwiędnie, zanim się odważę, ale na szczęście cała moja
      łódź nazywa się jak kwiat: Seerose. To po niemiecku. Ten kwiat nie rośnie w ogrodzie ani na
      łące. Pływa jak ja, a na jego okrągłych liściach przesiadują żaby.
    story_en: >-
      A ticket ought to come with a flower. A bunch would wilt before I found the nerve, but luckily
      my whole boat is named after one: Seerose. That’s German. This flower grows in no meadow or
      flower bed. It floats, as I do, and frogs like to sit on its round leaves.
    task_type: choice
    points: 10
    question_pl: Co znaczy nazwa Seerose?
    question_en: What does the name Seerose mean?
    options_pl: [Dzika róża, Słonecznik, Niezapominajka, Lilia wodna]
    options_en: [Wild rose, Sunflower, Forget-me-not, Water lily]
    correct_index: 3
    lesson_pl: >-
      Seerose, czyli Lilia Wodna, była drewnianą motorówką zbudowaną w Elblągu. Od niej zaczęły się
      rejsy turystyczne z Ostródy.
    lesson_en: >-
      The Seerose, or Water Lily, was a wooden motor boat built in Elbląg. Ostróda’s tourist cruises
      began with her.

  - id: eight-aunts
    object_id: ostroda-port
    title_pl: Osiem ciotek
    title_en: Eight aunts
    hint_pl: Idźcie do przystani statków przy ulicy Mickiewicza.
    hint_en: Walk to the passenger port on Mickiewicza Street.
    story_pl: >-
      Straszna wiadomość, załogo! Panna Maria nigdzie nie rusza się bez ciotek, a ma ich aż 8. Każda
      z parasolką. Moja łódź zabiera 79 pasażerów. Odkładam więc 1 bilet dla Marii i po jednym dla
      każdej ciotki. Resztę muszę sprzedać, bo nie starczy mi na paliwo.
    story_en: >-
      Dreadful news, crew! Miss Marie goes nowhere without her aunts, and she has 8 of them. Each has
      a parasol. My boat takes 79 passengers. So I am putting aside 1 ticket for Marie and one for
      every aunt. I must sell the rest, or I shan’t be able to pay for fuel.
    task_type: number
    points: 20
    question_pl: Ile biletów zostanie do sprzedania?
    question_en: How many tickets are left to sell?
    correct_number: 70
    calculation: { operation: subtract, operands: [79, 8, 1] }
    lesson_pl: >-
      Seerose naprawdę zabierała 79 pasażerów i miała kajutę, kuchnię oraz toaletę. Późniejszy statek
      Tetzlaffa, Konrad, mieścił aż 185 osób.
    lesson_en: >-
      The Seerose really did take 79 passengers, and she had a cabin, a galley and a toilet. Konrad,
      a later boat of Tetzlaff’s, held 185.

  - id: lift-for-boats
    object_id: ostroda-lock
    title_pl: Winda dla łodzi
    title_en: A lift for boats
    hint_pl: Idźcie ulicą Mickiewicza do śluzy. Oglądajcie ją z daleka, bo komora jest głęboka.
    hint_en: Follow Mickiewicza Street to the lock. Watch from well back, as the chamber is deep.
    story_pl: >-
      O czym się rozmawia z damą? Wiem, o śluzach! Przećwiczę to na was. „Panno Mario, śluza jest jak
      wanna, a łódź jak gumowa kaczka. Wpływamy, zamykamy wrota i jedziemy w górę, bo… bo…” No
      masz! Na samą myśl o niej wszystko zapomniałem. Podpowiedzcie!
    story_en: >-
      What does one talk about with a lady? I know: locks! Let me practise on you. “Miss Marie, a
      lock is like a bath, and the boat is like a toy duck. We sail in, we shut the gates, and up we
      go, because… because…” Bother! One thought of her and my mind is empty. Help!
    task_type: choice
    points: 15
    question_pl: Co podnosi łódź w śluzie?
    question_en: What lifts a boat in a lock?
    options_pl:
      - Dźwig z hakiem
      - Woda wpuszczana do komory
      - Ruchoma podłoga
    options_en:
      - A crane with a hook
      - Water let into the chamber
      - A moving floor
    correct_index: 1
    lesson_pl: >-
      Woda sama wpływa z wyższego jeziora i unosi łódź. Ta śluza łączy jeziora Drwęckie i Pauzeńskie,
      a ma tylko nieco ponad 3 metry szerokości.
    lesson_en: >-
      Water flows in from the higher lake by itself and raises the boat. This lock links lakes
      Drwęckie and Pauzeńskie, and is only just over 3 metres wide.

  - id: emperors-advice
    object_id: ostroda-castle
    title_pl: Po radę do cesarza
    title_en: Advice from an emperor
    hint_pl: Wróćcie ulicą Mickiewicza pod zamek, numer 22.
    hint_en: Go back along Mickiewicza Street to the castle, at number 22.
    story_pl: >-
      Ziewacie? Czyli o śluzach lepiej nie. Potrzebuję rady kogoś, kto niczego się nie bał. Podobno w
      naszym zamku mieszkał sam cesarz Napoleon! Może zostało tam po nim trochę odwagi, choćby w
      kącie albo pod schodami. Załogo, kurs na zamek! Cała naprzód, ale chodnikiem.
    story_en: >-
      Are you yawning? No locks, then. I need advice from somebody who was afraid of nothing. They say
      the Emperor Napoleon himself once lived in our castle! Perhaps he left a little courage behind,
      in a corner or under the stairs. Crew, set course for the castle! Full speed ahead, but on the
      pavement.
    task_type: arrive
    points: 15
    place_radius_m: 40
    radius_m: 90
    lesson_pl: >-
      Napoleon mieszkał tu od 21 lutego do 1 kwietnia 1807 roku i stąd rządził cesarstwem. Kapitan
      spóźnił się więc o 105 lat.
    lesson_en: >-
      Napoleon lived here from 21 February to 1 April 1807 and ruled his empire from the castle. So
      the captain is 105 years late.

  - id: missing-wing
    object_id: ostroda-castle
    title_pl: Zamek bez skrzydła
    title_en: The castle that lost a wing
    hint_pl: Zostańcie przy zamku i pomyślcie, gdzie rano jest słońce.
    hint_en: Stay by the castle and think where the sun is in the morning.
    story_pl: >-
      Cesarza nie ma w domu. Ale spójrzcie na sam zamek! Miał cztery skrzydła, po jednym z każdej
      strony świata. Aż pewnego dnia wybuchł proch i bum: przepadło to, które rano pierwsze witało
      słońce. A zamek stoi dalej. Skoro on przetrwał wybuch, to ja przetrwam jedno „dzień dobry”!
    story_en: >-
      The emperor is out. But look at the castle itself! It had four wings, one for each point of the
      compass. Then one day some gunpowder went boom, and took the wing that greeted the morning sun.
      Yet the castle still stands. If it can survive an explosion, I can survive saying “good
      afternoon”!
    task_type: choice
    points: 15
    question_pl: Które skrzydło stracił zamek?
    question_en: Which wing did the castle lose?
    options_pl: [Północne, Południowe, Wschodnie, Zachodnie]
    options_en: [The north wing, The south wing, The east wing, The west wing]
    correct_index: 2
    lesson_pl: >-
      Wschodnie skrzydło zniszczył wybuch prochu w 1788 roku. Krzyżacki zamek miał już wtedy ponad
      400 lat. Dziś mieści się w nim muzeum.
    lesson_en: >-
      A gunpowder explosion destroyed the east wing in 1788, when the Teutonic castle was already over
      400 years old. Today it houses a museum.

  - id: follow-the-parasols
    object_id: ostroda-savio-church
    title_pl: Za parasolkami!
    title_en: Follow those parasols!
    hint_pl: Idźcie na wschód, do gotyckiego kościoła św. Dominika Savio.
    hint_en: Head east to the Gothic church of St Dominic Savio.
    story_pl: >-
      Jestem gotów! Tylko gdzie ona jest? Chwileczkę, podajcie lunetę. Parasolka, druga, trzecia…
      osiem! To ciotki! Suną gęsiego w stronę starego gotyckiego kościoła, a Maria idzie na czele.
      Za nimi, załogo, zanim odwaga ze mnie wyparuje! I sprawdźcie, czy mam prosto czapkę.
    story_en: >-
      I am ready! But where is she? One moment, pass my telescope. A parasol, two, three… eight! The
      aunts! They are sailing in single file towards the old Gothic church, with Marie in the lead.
      After them, crew, before my courage leaks away! And tell me, is my cap on straight?
    task_type: arrive
    points: 15
    place_radius_m: 30
    radius_m: 60
    lesson_pl: >-
      Ten kościół powstał w XIV wieku, tak jak zamek. W tym samym stuleciu, w 1329 roku, Ostróda
      została miastem.
    lesson_en: >-
      This church was built in the 14th century, like the castle. In the same century, in 1329,
      Ostróda became a town.

  - id: maries-question
    object_id: ostroda-methodist-church
    title_pl: Pytanie panny Marii
    title_en: Miss Marie’s question
    hint_pl: Poszukajcie wieży neogotyckiego kościoła ewangelicko-metodystycznego.
    hint_en: Look for the tower of the neo-Gothic Methodist church.
    story_pl: >-
      Ciotki chodzą szybko, doganiam je dopiero pod wieżą. Wyciągam bilet i mówię: „Śluza!”. Ojej.
      Ale Maria się śmieje! „Popłynę, kapitanie, jeśli umie pan liczyć. Pańska łódź pokonuje 10
      kilometrów w godzinę. Ile przepłyniemy przez 3 godziny?” Załogo, ratunku, to najważniejszy
      rachunek w moim życiu!
    story_en: >-
      Aunts walk fast, and I only catch up under the tower. I hold out the ticket and say, “Lock!” Oh
      dear. But Marie laughs! “I’ll come, Captain, if you can count. Your boat covers 10 kilometres in
      an hour. How far shall we sail in 3 hours?” Help, crew! This is the biggest sum of my life!
    task_type: number
    points: 20
    question_pl: Ile kilometrów przepłynie Seerose?
    question_en: How many kilometres will the Seerose sail?
    correct_number: 30
    calculation: { operation: multiply, operands: [10, 3] }
    lesson_pl: >-
      Seerose rozwijała 10 kilometrów na godzinę, tyle co spokojny biegacz. Ten kościół był wtedy
      prawie nowy: ukończono go w 1909 roku, a na jego wieży jest punkt widokowy.
    lesson_en: >-
      The Seerose did 10 kilometres an hour, the pace of a jogger. This church was almost new then:
      it was finished in 1909, and there is a viewpoint in its tower.
sources:
  - http://kanalelblaski.eu/1519-adolf-tetzlaff-i-jegobiala-flota.html
  - https://oberlandkanal.info.pl/historia-statkow-kanalowych-konrad
  - https://variustur.pl/turystyka-przyjazdowa/kanal-elblaski/
  - https://zalewwislany.pl/pojezierze-ilawskie/pauzeńskie
  - https://muzeumwostrodzie.pl/zamek-w-ostrodzie/
  - https://warownie.pl/2022/05/ostroda/
  - https://zamkiobronne.pl/zamek/ostroda/
  - polaneis.pl, art. 5393
  - https://mazury.travel/rowery/miejsce/ostroda/
