trail_id: buczyniec-walk
title_pl: Zakład o kapelusz
title_en: The Hat Wager
guide_name_pl: Inżynier Steenke
guide_name_en: Engineer Steenke
badge_name_pl: Mistrz Pochylni
badge_name_en: Master of the Plane
est_minutes: 30
artwork: buczyniec-plane
guide_artwork: guide-engineer
badge_artwork: badge-wheel
intro_pl: >-
  Dzień dobry, jestem Georg Steenke i buduję kanały. Właśnie przyjechał radca Niedowiarek. Twierdzi,
  że jeśli statek wjedzie na górę po trawie, to on zje własny kapelusz. Potrzebuję pomocników,
  którzy go przekonają!

  Zasada mojej budowy: nigdy nie wchodzimy na tory, nie dotykamy lin i nie podchodzimy do wody.
  Żadne zadanie tego nie wymaga. Wszystkie rozwiążecie z alejek przy Izbie Historii, razem z
  dorosłym.
intro_en: >-
  Good day! I am Georg Steenke, and I build canals. Councillor Doubtful has just arrived. He says
  that if a boat ever climbs a grassy hill, he will eat his hat. I need assistants to convince him!

  My site has one rule: we never step on the tracks, touch the ropes or go to the water’s edge. No
  task asks you to. You can solve them all from the paths by the History Room, with a grown-up.
ending_pl: >-
  Statek wspina się po trawie, mija szczyt i z pluskiem siada na wodzie. Radca długo milczy. Potem
  zdejmuje kapelusz i cichutko pyta, czy ktoś ma sól. Daruję mu ten obiad: wystarczy, że ukłoni się
  moim pomocnikom. Kłania się do samej ziemi!

  Radcę wymyśliliśmy, ale maszyna jest prawdziwa i wozi statki od 1860 roku. Gdy ktoś wam powie, że
  czegoś nie da się zrobić, zapytajcie, jaki nosi kapelusz.
ending_en: >-
  The boat climbs the grass, crosses the top and settles into the water with a splash. The
  councillor is silent for a long time. Then he takes off his hat and asks, very quietly, whether
  anyone has some salt. I let him off his lunch: a bow to my assistants will do. He bows right down
  to the ground!

  We made the councillor up, but the machine is real and has carried boats since 1860. Next time
  somebody tells you that a thing cannot be done, ask what size of hat they take.
# The positions of the port, the obelisk and the plane lie on the water or on the tracks. Those
# stops use the History Room’s position, so that the direction arrow never points there.
stops:
  - id: sloping-ditch
    object_id: buczyniec-port
    lat: 53.97751
    lon: 19.61876
    is_approximate: true
    title_pl: Sto metrów kłopotu
    title_en: A hundred metres of trouble
    hint_pl: Spójrzcie na przystań z alejki, z dala od wody.
    hint_en: Look at the port from the path, well back from the water.
    story_pl: >-
      Oto mój kłopot. Woda przy tej przystani stoi prawie sto metrów wyżej niż rzeka w Elblągu, a
      statki mają pływać tam i z powrotem. „Też mi sztuka!” – prycha radca Niedowiarek. „Wykop pan
      zwykły rów z górki i po sprawie”. Wytłumaczcie mu, proszę, bo mnie opadają ręce.
    story_en: >-
      Here is my problem. The water at this port stands almost a hundred metres higher than the
      river in Elbląg, and boats must sail there and back. “Easy!” snorts Councillor Doubtful.
      “Just dig a plain ditch down the hill.” Please explain it to him. I need to sit down.
    task_type: choice
    points: 10
    question_pl: Co by się stało, gdyby wykopać zwykły rów z górki?
    question_en: What would happen if we dug a plain ditch down the hill?
    options_pl:
      - Woda stałaby w nim ukośnie
      - Woda uciekłaby z jezior w dół
      - Woda popłynęłaby pod górę
    options_en:
      - The water would stand still, at a slant
      - The water would run down out of the lakes
      - The water would flow uphill
    correct_index: 1
    lesson_pl: >-
      Woda zawsze ucieka w dół, dlatego kanał zbudowano jak schody. Płaskie odcinki wody łączy pięć
      pochylni, które razem pokonują 99,5 metra.
    lesson_en: >-
      Water always runs downhill, so the canal is built like a staircase. Five inclined planes link
      its flat stretches of water, and together they climb 99.5 metres.

  - id: fetch-the-drawings
    object_id: buczyniec-history-room
    title_pl: Gdzie moje rysunki?
    title_en: Where are my drawings?
    hint_pl: Idźcie alejką pod Izbę Historii. Nie przechodźcie przez tory.
    hint_en: Follow the path to the History Room. Do not cross the tracks.
    story_pl: >-
      Radca poprawia kapelusz. „Rów odpada, zgoda. Ale bez rysunku w nic nie uwierzę!” Sprawdzam
      kieszenie: ołówek, sznurek, wczorajsza kanapka… Rysunków nie ma! Już wiem, zostały w Izbie
      Historii Kanału. Zaprowadźcie tam radcę. Nie musicie wchodzić do środka, wystarczy stanąć
      przed budynkiem.
    story_en: >-
      The councillor straightens his hat. “No ditch, then. But I believe nothing without a drawing!”
      I search my pockets: pencil, string, yesterday’s sandwich… No drawings! Of course, I left them
      in the canal’s History Room. Lead the councillor there. You need not go in: just stand outside.
    task_type: arrive
    points: 10
    place_radius_m: 20
    radius_m: 100
    lesson_pl: >-
      W Izbie Historii naprawdę są rysunki Steenkego. Ich kopie powiększono tak bardzo, że pokrywają
      ściany jak tapeta.
    lesson_en: >-
      Steenke’s drawings really are in the History Room. The copies are so enlarged that they cover
      the walls like wallpaper.

  - id: american-idea
    object_id: buczyniec-history-room
    title_pl: Pomysł zza oceanu
    title_en: An idea from across the ocean
    hint_pl: Zostańcie przy Izbie Historii. Do liczenia przydadzą się palce całej drużyny.
    hint_en: Stay by the History Room. You may need the whole team’s fingers.
    story_pl: >-
      Radca ogląda rysunek do góry nogami. „Statek na wózku? Nikt tak nie robi!” Ależ robi!
      Popłynąłem aż do Ameryki, żeby to zobaczyć. Na Kanale Morrisa łodzie jeździły po szynach przez
      23 pochylnie. Na moim kanale jest ich tylko 5. Radca próbuje odjąć, ale kończą mu się palce.
    story_en: >-
      The councillor studies my drawing upside down. “A boat on a cart? Nobody does that!” Oh, but
      they do! I sailed all the way to America to see it. On the Morris Canal, boats rode on rails
      over 23 inclined planes. My canal has only 5. The councillor tries to subtract, but runs out
      of fingers.
    task_type: number
    points: 15
    question_pl: O ile więcej pochylni miał kanał w Ameryce?
    question_en: How many more planes did the American canal have?
    correct_number: 18
    calculation: { operation: subtract, operands: [23, 5] }
    lesson_pl: >-
      Steenke badał Kanał Morrisa w 1850 roku, a potem ulepszył amerykański pomysł. Dobry wynalazca
      najpierw sprawdza, co wymyślili inni.
    lesson_en: >-
      Steenke studied the Morris Canal in 1850, then improved on the American idea. A good inventor
      first finds out what others have tried.

  - id: own-monument
    object_id: steenke-obelisk
    lat: 53.97751
    lon: 19.61876
    is_approximate: true
    title_pl: Kamień z moim nazwiskiem
    title_en: A stone with my name on it
    hint_pl: Wypatrzcie granitowy obelisk u góry pochylni. Wystarczy spojrzeć z daleka.
    hint_en: Spot the granite obelisk at the top of the plane. From a distance is fine.
    story_pl: >-
      Radca zauważa obelisk i blednie. „To pański pomnik! Pomniki stawia się nieboszczykom. Czy ja
      się założyłem z duchem?” Chowa się za wami, tylko kapelusz mu wystaje. Uspokójcie go.
      Urodziłem się w 1801 roku, żyłem do 1884, a ten kamień stanął w 1872.
    story_en: >-
      The councillor notices the obelisk and turns pale. “That is your monument! Monuments are for
      dead people. Have I made a bet with a ghost?” He hides behind you, with only his hat showing.
      Calm him down. I was born in 1801 and lived until 1884, and the stone went up in 1872.
    task_type: choice
    points: 15
    question_pl: Czy Steenke mógł obejrzeć własny pomnik?
    question_en: Could Steenke have seen his own monument?
    options_pl:
      - Nie, już wtedy nie żył
      - Tak, jako mały chłopiec
      - Tak, jako starszy pan
    options_en:
      - No, he had already died
      - Yes, as a little boy
      - Yes, as an old man
    correct_index: 2
    lesson_pl: >-
      Steenke miał 71 lat, gdy postawiono mu pomnik. Po 1945 roku obelisk usunięto, ale po latach
      wrócił na pochylnię.
    lesson_en: >-
      Steenke was 71 when his monument was put up. It was taken away after 1945, but came back to
      the plane years later.

  - id: count-the-carriages
    object_id: buczyniec-plane
    lat: 53.97751
    lon: 19.61876
    is_approximate: true
    title_pl: Wózki dla statków
    title_en: Carriages for boats
    hint_pl: Popatrzcie na tory z alejki. Nie wchodźcie na nie, nawet gdy nic nie jedzie.
    hint_en: Look at the tracks from the path. Stay off them, even when nothing is moving.
    story_pl: >-
      „Statek nie ma kółek!” – woła radca. Nie ma, więc je pożycza. Wpływa nad wózek schowany pod
      wodą i wyjeżdża na nim na trawę. Każda pochylnia ma 2 tory, a na każdym torze jeździ jeden
      wózek. Pochylni jest 5. Radca zaczyna nerwowo wąchać rondo kapelusza.
    story_en: >-
      “A boat has no wheels!” cries the councillor. True, so it borrows some. It floats over a
      carriage hidden under the water and rides it out onto the grass. Every plane has 2 tracks,
      with one carriage on each track. There are 5 planes. The councillor gives his hat a nervous
      sniff.
    task_type: number
    points: 15
    question_pl: Ile wózków jeździ na wszystkich pochylniach razem?
    question_en: How many carriages run on all the planes together?
    correct_number: 10
    calculation: { operation: multiply, operands: [2, 5] }
    lesson_pl: >-
      Każdy z dziesięciu wózków ma około 20 metrów długości, więcej niż zwykły autobus. Ciągnie go
      stalowa lina nawijana na bęben.
    lesson_en: >-
      Each of the ten carriages is about 20 metres long, longer than an ordinary bus. It is pulled by
      a steel rope that winds round a drum.

  - id: hidden-strongman
    object_id: buczyniec-plane
    lat: 53.97751
    lon: 19.61876
    is_approximate: true
    title_pl: Ukryty siłacz
    title_en: The hidden strongman
    hint_pl: Zostańcie na alejce i zgadnijcie, kto pracuje w maszynowni.
    hint_en: Stay on the path and guess who is at work in the machine house.
    story_pl: >-
      „A kto to wszystko pociągnie? Ukrywa pan tu słonia?” Radca zagląda za krzaki. Nic z tego! Mój
      siłacz nie je owsa, nie dymi i nie potrzebuje gniazdka. Nie ma nóg, a ciągle biegnie. Nie ma
      rąk, a kręci wielkim kołem. Tylko na mrozie sztywnieje i nie chce pracować.
    story_en: >-
      “And who will pull all this? Are you hiding an elephant?” The councillor peers behind a bush.
      Wrong! My strongman eats no oats, makes no smoke and needs no plug. He has no legs, yet he
      runs. He has no hands, yet he turns a great wheel. But in a hard frost he goes stiff.
    task_type: choice
    points: 15
    question_pl: Co napędza pochylnię?
    question_en: What drives the inclined plane?
    options_pl: [Woda, Wiatr, Maszyna parowa, Konie]
    options_en: [Water, Wind, A steam engine, Horses]
    correct_index: 0
    lesson_pl: >-
      Woda z kanału obraca koło wodne, a koło nawija linę. Statki jadą pod górę dzięki wodzie, która
      spływa w dół.
    lesson_en: >-
      Water from the canal turns a water wheel, and the wheel winds the rope. Boats go uphill thanks
      to water going down.

  - id: great-trial
    object_id: buczyniec-plane
    lat: 53.97751
    lon: 19.61876
    is_approximate: true
    title_pl: Wielka próba
    title_en: The great trial
    hint_pl: Patrzcie z alejki. Jeśli nic nie jedzie, pokażcie oba wózki dłońmi.
    hint_en: Watch from the path. If nothing is moving, let your hands be the two carriages.
    story_pl: >-
      Czas na próbę! Statek rusza na dźwięk gongu, więc zawołajcie razem: BONG! Moje wózki działają
      jak huśtawka. Jeden startuje z dołu, drugi w tej samej chwili z góry, i jadą równie szybko.
      Radca zasłania oczy kapeluszem. „Powiedzcie mi tylko, kiedy będą się mijać” – szepcze.
    story_en: >-
      Time for the trial! A boat sets off at the sound of a gong, so all together: BONG! My carriages
      work like a seesaw. One starts from the bottom, the other from the top at the same moment, and
      they go equally fast. The councillor hides behind his hat. “Just tell me when they pass,” he
      whispers.
    task_type: choice
    points: 20
    question_pl: Gdzie miną się oba wózki?
    question_en: Where will the two carriages pass each other?
    options_pl: [Na samym dole, Na samej górze, W połowie drogi, Nigdzie]
    options_en: [At the very bottom, At the very top, Halfway, Nowhere]
    correct_index: 2
    lesson_pl: >-
      Wózek, który zjeżdża, pomaga swoim ciężarem temu, który się wspina. W Buczyńcu statek wznosi się
      tak o ponad 20 metrów.
    lesson_en: >-
      The carriage going down helps the climbing one with its weight. At Buczyniec a boat rises more
      than 20 metres this way.
sources:
  - https://oberlandkanal.info.pl/parametry-odcinka-pochylniowego
  - https://oberlandkanal.info.pl/pomnik-gj-steenke-na-pochylni-buczyniec
  - https://oberlandkanal.info.pl/rejs-kanalowy-zachodnich-studentow-w-1957-r
  - oberlandkanal.info.pl, "Kanał Elbląski, opis wiarygodny"
  - https://pojezierzeilawskie.pl/steenke-georg/
  - https://iczarter.pl/pl/region/petla-zulawska-i-kanal-elblaski/pochylnia-buczyniec.html
  - https://mycompanypolska.pl/artykul/dookola-swiata-w-krainie-kanalu-elblaskiego/777
  - https://skipper-bootshandel.de/?p=15520
  - kanalelblaski.eu, art. 1517, 1553, 1557
  - odtur.pl, art. 53062
