trail_id: elblag-old-town-walk
title_pl: Bohater bez imienia
title_en: The Hero with No Name
guide_name_pl: Piekarczyk
guide_name_en: The Baker’s Boy
badge_name_pl: Przyjaciel Piekarczyka
badge_name_en: Friend of the Baker’s Boy
est_minutes: 45
artwork: elblag-market-gate
guide_artwork: guide-baker
badge_artwork: badge-shovel
intro_pl: >-
  Cześć! Pięćset lat temu uratowałem Elbląg, tak przynajmniej mówi legenda. Mam nawet pomnik. Jest
  tylko jeden kłopot: nikt nie zapisał, jak mam na imię, a ja tak długo stałem bez ruchu, że sam
  zapomniałem!

  Gdzieś na Starym Mieście musi być jakiś ślad. Poszukacie ze mną? Biorę koszyk bułek na drogę.
  Przez ulice przechodzimy z dorosłym, a do zadań nie potrzeba żadnych biletów.
intro_en: >-
  Hello! Five hundred years ago I saved Elbląg, or so the legend says. I even have a statue. There
  is just one problem: nobody wrote down my name, and I have stood still for so long that I have
  forgotten it myself!

  There must be a clue somewhere in the Old Town. Will you look with me? I’ll bring a basket of
  rolls. We cross streets with a grown-up, and no task needs a ticket.
ending_pl: >-
  Z wieży widzę bramę, rzekę i mnóstwo dachów. Wołam: „Elblągu, jak ja się nazywam?”. A z dołu jakaś
  dziewczynka krzyczy: „Mamo, patrz, Piekarczyk!”. I macha do mnie. Macha cała ulica! Szukałem
  imienia w murach i księgach, a tu wszyscy wiedzą, kim jestem.

  Imienia Piekarczyka naprawdę nikt nie zna. Wybierzcie mi więc jakieś, takie tylko dla przyjaciół,
  i szepnijcie je pomnikowi, gdy będziecie go mijać. Ostatnia bułka jest wasza.
ending_en: >-
  From the tower I can see the gate, the river and hundreds of roofs. “Elbląg!” I shout. “What is my
  name?” Far below, a little girl cries, “Look, Mum, it’s the Baker’s Boy!” She waves. The whole
  street waves! I searched walls and books for a name, and everyone here knows who I am.

  It is true that nobody knows the boy’s name. So choose one for me, just between friends, and
  whisper it to my statue when you pass. The last roll is yours.
stops:
  - id: bakers-weapon
    object_id: elblag-baker-statue
    # The statue’s position is that of the gate beside it, which is exact.
    is_approximate: false
    title_pl: Broń prosto z piekarni
    title_en: A weapon from the bakery
    hint_pl: Znajdźcie pomnik chłopca przy Bramie Targowej.
    hint_en: Find the statue of a boy beside the Market Gate.
    story_pl: >-
      Może imię wróci, gdy przypomnę sobie tamten dzień? Był marzec 1521 roku. Krzyżacy pędzą do
      bramy, a ciężka krata wisi wysoko na linach! Miecza nie miałem. Miałem tylko to coś, długie i
      płaskie na końcu, czym wsuwam chleb do gorącego pieca. Ciach! Krata spadła.
    story_en: >-
      Perhaps my name will come back if I remember that day. It was March 1521. The Teutonic Knights
      were charging at the gate, and its heavy grille hung high on ropes! I had no sword, only that
      long thing with a flat end for sliding bread into a hot oven. Chop! Down came the grille.
    task_type: choice
    points: 10
    question_pl: Czym Piekarczyk przeciął liny?
    question_en: What did the Baker’s Boy cut the ropes with?
    options_pl: [Wałkiem do ciasta, Nożem do chleba, Łopatą piekarską, Bardzo czerstwą bułką]
    options_en: [A rolling pin, A bread knife, A baker’s shovel, A very stale roll]
    correct_index: 2
    lesson_pl: >-
      Napad z 8 marca 1521 roku wydarzył się naprawdę, a czyn Piekarczyka znamy z legendy. Znak jego
      łopaty można dziś znaleźć w bruku Starego Miasta.
    lesson_en: >-
      The attack of 8 March 1521 really happened, and the boy’s deed comes to us as a legend. Today
      you can find the sign of his shovel in the Old Town’s paving.

  - id: measure-the-gate
    object_id: elblag-market-gate
    title_pl: Brama mierzona łopatą
    title_en: A gate measured in shovels
    hint_pl: Stańcie przy Bramie Targowej i zadrzyjcie głowy.
    hint_en: Stand by the Market Gate and look right up.
    story_pl: >-
      Przygodę pamiętam, imienia nadal nie. A może wyryto je na samej górze bramy? Wdrapię się tam
      po drabinie z łopat! Brama ma 26 metrów wysokości, a moja łopata, powiedzmy, 2 metry. Pożyczę
      łopaty od wszystkich piekarzy w mieście. Tylko o ile mam poprosić?
    story_en: >-
      I remember the adventure, but still no name. Could it be carved at the very top of the gate?
      I’ll climb up on a ladder of shovels! The gate is 26 metres tall, and my shovel is, let’s say,
      2 metres long. I can borrow from every baker in town. But how many do I need?
    task_type: number
    points: 15
    question_pl: Ile łopat, jedna na drugiej, sięgnie szczytu bramy?
    question_en: How many shovels, end to end, would reach the top of the gate?
    correct_number: 13
    calculation: { operation: divide, operands: [26, 2] }
    lesson_pl: >-
      Bramę Targową zaczęto budować w 1319 roku, a sto lat później ją podwyższono. Zegar dostała
      dopiero w 1639 roku, więc Piekarczyk nie mógł sprawdzić na nim godziny.
    lesson_en: >-
      The Market Gate was begun in 1319 and made taller a century later. It got its clock only in
      1639, so the Baker’s Boy could not have told the time by it.

  - id: missing-friars
    object_id: elblag-galeria-el
    title_pl: Gdzie się podziali zakonnicy?
    title_en: Where did the friars go?
    hint_pl: Idźcie na ulicę Kuśnierską, do dawnego kościoła dominikanów.
    hint_en: Go to Kuśnierska Street and find the old Dominican church.
    story_pl: >-
      Na bramie był tylko gołąb. Zapytajmy dominikanów, oni wszystko zapisują! Zaglądam do ich
      kościoła i przecieram oczy. Ani jednego zakonnika! Ludzie chodzą powoli, stają przed obrazami
      i rzeźbami, przechylają głowy i mówią „hmm”. Postawiłem na chwilę koszyk, a jakiś pan zapytał,
      kto jest autorem tego dzieła.
    story_en: >-
      Nothing up there but a pigeon. Let’s ask the Dominican friars: they write everything down! I
      peep into their church and rub my eyes. Not one friar! People stroll about, stop at pictures
      and sculptures, tilt their heads and say “hmm”. I put my basket down, and a man asked who the
      artist was.
    task_type: choice
    points: 10
    question_pl: Co mieści się dziś w tym kościele?
    question_en: What is inside this church today?
    options_pl: [Galeria sztuki, Hala targowa, Szkoła, Teatr lalek]
    options_en: [An art gallery, A market hall, A school, A puppet theatre]
    correct_index: 0
    lesson_pl: >-
      To Galeria EL, centrum sztuki. Nowe dzieła pokazuje w bardzo starych murach: prezbiterium
      kościoła pochodzi z XIII wieku.
    lesson_en: >-
      This is Galeria EL, an art centre. It shows new works inside very old walls: the church’s
      chancel dates from the 13th century.

  - id: yawning-bridges
    object_id: elblag-boulevard
    title_pl: Mosty, które ziewają
    title_en: The bridges that yawn
    hint_pl: Wyjdźcie na bulwar i wypatrzcie dwa mosty. Trzymajcie się z dala od krawędzi.
    hint_en: Walk to the riverside and spot two bridges. Keep away from the edge.
    story_pl: >-
      To może żeglarze? Kupowali u mnie chleb przed każdym rejsem. Niestety, wołali na mnie „Hej,
      ty!”. Chcę biec na drugi brzeg, a tu most otwiera się, jakby ziewał! Piesi czekają. Cieszy się
      tylko kapitan żaglówki z bardzo wysokim masztem. O co tu chodzi?
    story_en: >-
      What about the sailors? They bought my bread before every voyage. Sadly, they all called me
      “Oi, you!” I am about to run to the other bank when the bridge opens up like a yawn! Everybody
      has to wait. The only happy person is the captain of a yacht with a very tall mast.
    task_type: choice
    points: 10
    question_pl: Po co te mosty się podnoszą?
    question_en: Why do these bridges lift?
    options_pl:
      - Żeby spłynął z nich deszcz
      - Żeby przepuścić wysokie statki
      - Żeby zatrzymać Krzyżaków
    options_en:
      - To let the rain run off
      - To let tall boats through
      - To stop the Teutonic Knights
    correct_index: 1
    lesson_pl: >-
      Bulwar leży między dwoma mostami zwodzonymi. W średniowieczu Elbląg był portem Hanzy, wielkiego
      związku miast kupieckich.
    lesson_en: >-
      This quay lies between two drawbridges. In the Middle Ages, Elbląg was a port of the Hanse, a
      great league of trading towns.

  - id: house-of-books
    object_id: elblag-holy-spirit-hospital
    title_pl: Szpital pełen książek
    title_en: A hospital full of books
    hint_pl: Znajdźcie Bibliotekę Elbląską w dawnym szpitalu Świętego Ducha.
    hint_en: Find the city library, in the old Holy Spirit hospital.
    story_pl: >-
      Od tego myślenia rozbolała mnie głowa. Prowadźcie do szpitala Świętego Ducha! Co mówicie? Że
      zamiast łóżek stoją tam teraz regały? Jeszcze lepiej! Wśród tylu książek musi być jakaś o
      mnie. Znajdźcie ten gotycki budynek, a ja poćwiczę szeptanie, bo podobno w bibliotece nie
      wolno wołać „Świeże bułki!”.
    story_en: >-
      All this thinking has given me a headache. Take me to the Holy Spirit hospital! What’s that?
      It has bookshelves now instead of beds? Even better! One of those books must be about me. You
      find the old Gothic building while I practise whispering. I hear you can’t yell “Fresh rolls!”
      in a library.
    task_type: arrive
    points: 15
    place_radius_m: 40
    radius_m: 90
    lesson_pl: >-
      Gotycki szpital jest dziś miejską biblioteką. Historycy znają nazwiska burmistrza, a nawet
      kowala, który w 1521 roku pierwszy dostrzegł wroga. Imienia Piekarczyka nie zapisał nikt.
    lesson_en: >-
      The Gothic hospital is now the city library. Historians can name the mayor of 1521, and even the
      blacksmith who first saw the enemy. Nobody recorded the name of the Baker’s Boy.

  - id: rolls-for-three-churches
    object_id: elblag-church-path
    title_pl: Mój stary skrót
    title_en: My old short cut
    hint_pl: Poszukajcie Ścieżki Kościelnej, przejścia między biblioteką a katedrą.
    hint_en: Look for the Church Path, a passage between the library and the cathedral.
    story_pl: >-
      Nawet w książkach nic. Chyba się rozpłaczę i rozmoczę bułki… Zaraz, znam ten zaułek! Łączył 3
      kościoły, a ja biegałem tędy z pieczywem. Pod każdym zostawiałem 4 bułki dla głodnych. Nie
      pytali, jak się nazywam, a i tak się uśmiechali. Od razu mi lepiej!
    story_en: >-
      Not even in the books. I may cry and make the rolls soggy… Wait, I know this alley! It linked
      3 churches, and I used to run along it with my basket. At each church I left 4 rolls for
      hungry people. They never asked my name, and they smiled anyway. I feel better already!
    task_type: number
    points: 15
    question_pl: Ile bułek Piekarczyk rozdawał po drodze?
    question_en: How many rolls did the Baker’s Boy give away on his round?
    correct_number: 12
    calculation: { operation: multiply, operands: [3, 4] }
    lesson_pl: >-
      Bułki dodaliśmy od siebie, ale Ścieżka Kościelna jest prawdziwa. To średniowieczne przejście,
      które łączyło trzy elbląskie kościoły.
    lesson_en: >-
      We added the rolls, but the Church Path is real. It is a medieval passage that linked three of
      Elbląg’s churches.

  - id: year-of-steps
    object_id: elblag-cathedral
    title_pl: Schody na cały rok
    title_en: A year of stairs
    hint_pl: Stańcie pod wieżą katedry. Nie musicie na nią wchodzić.
    hint_en: Stand below the cathedral tower. You do not have to climb it.
    story_pl: >-
      Mam ostatni pomysł: wejdę na wieżę katedry i zapytam całe miasto naraz! Tylko te schody…
      Gdybym wchodził na jeden stopień dziennie i zaczął w Nowy Rok, na taras dotarłbym dokładnie w
      sylwestra. I to w zwykłym roku, nie przestępnym. Nie, bułki tyle nie wytrzymają. Biegnę!
    story_en: >-
      One last idea: I’ll climb the cathedral tower and ask the whole town at once! But oh, those
      stairs. If I took one step a day, starting on New Year’s Day, I would reach the terrace exactly
      on New Year’s Eve. An ordinary year, mind, not a leap year. No, the rolls won’t keep. I’ll run!
    task_type: number
    points: 25
    question_pl: Ile stopni prowadzi na taras wieży?
    question_en: How many steps lead up to the tower’s terrace?
    correct_number: 365
    lesson_pl: >-
      Stopni jest 365, tyle co dni w roku. Taras widokowy znajduje się 67 metrów nad ziemią, ponad dwa
      razy wyżej niż szczyt Bramy Targowej.
    lesson_en: >-
      There are 365 steps, one for each day of the year. The terrace is 67 metres up, more than twice
      the height of the Market Gate.
sources:
  - dziennikelblaski.pl, art. 703439
  - https://pl.wikipedia.org/wiki/Brama_Targowa_w_Elblągu
  - https://elblag.net/niezbednik/zabytki-elblaga,73
  - elblag.net, art. 4586
  - https://en.wikivoyage.org/wiki/Elbląg
  - portel.pl, art. 127442, 128732
  - odtur.pl, art. 53066
  - doczz.net, art. 5875701
