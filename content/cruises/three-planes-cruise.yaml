title_pl: Szlak trzech pochylni, tam i z powrotem
title_en: Three planes, there and back
description_pl: >-
  Sześć przejazdów po trawie i żadnego kłopotu z powrotem. Statek zjeżdża z pochylni Buczyniec,
  Kąty i Oleśnica, zawraca i wspina się tą samą drogą. Każdą pochylnię oglądasz więc dwa razy, z
  góry i z dołu, i masz czas przyjrzeć się linom, kołom oraz drugiemu wózkowi, który jedzie z
  naprzeciwka.

  Rejs trwa trzy godziny i kończy się tam, gdzie się zaczął, więc to wygodny wybór dla
  zmotoryzowanych. Przed nim albo po nim zajrzyj do Izby Historii Kanału Elbląskiego.
description_en: >-
  Six rides over the grass and no return transport to arrange. The ship descends the Buczyniec,
  Kąty and Oleśnica planes, turns round and climbs back the same way. You see each plane twice,
  from above and from below, with time to study the ropes, the wheels and the second carriage
  coming the other way.

  The cruise takes three hours and ends where it began, which suits anyone who comes by car. Visit
  the canal’s History Room before or afterwards.
artwork: olesnica-plane
duration_min: 180
season_from: 2024-04-27
season_to: 2024-09-30
departures_text_pl: >-
  Aktualne dni i godziny rejsów podaje przewoźnik na swojej stronie. Podane daty sezonu pochodzą z
  rozkładu rejsu do Miłomłyna, a dla tej trasy mogą być inne.
departures_text_en: >-
  The operator’s website has the current days and times. The season’s dates come from the timetable
  of the Miłomłyn cruise, and may differ on this route.
booking_text_pl: >-
  Bilety kupisz na stronie przewoźnika albo w jego biurze obsługi klienta: osobiście,
  telefonicznie lub e-mailem. W 2024 roku biura działały w Ostródzie, Buczyńcu i Elblągu. Latem
  rezerwuj z wyprzedzeniem: statki mają po 65 miejsc, a lipcowe rejsy bywają wyprzedane kilka dni
  wcześniej.
booking_text_en: >-
  Buy tickets on the operator’s website, or from its customer service office in person, by phone
  or by e-mail. In 2024 it had offices in Ostróda, Buczyniec and Elbląg. Book ahead in summer: the
  ships have 65 seats each, and July sailings can sell out days in advance.
is_round_trip: true
operator: Żegluga Ostródzko-Elbląska
website: https://www.zegluga.com.pl
line:
  id: elblag-ostroda
  from: buczyniec-port
  to: { name: Below the Oleśnica plane, lat: 54.0208, lon: 19.5994 }
port_object_ids:
  - buczyniec-port
stop_object_ids:
  - buczyniec-port
  - buczyniec-plane
  - katy-plane
  - olesnica-plane
sources:
  - https://dziennikelblaski.pl/1145579,Kanal-Elblaski-Gdzie-i-jak-poplynac-Przewodnik-po-rejsach.html
  - https://iczarter.pl/pl/region/petla-zulawska-i-kanal-elblaski/pochylnia-buczyniec.html
  - OpenStreetMap
  - https://zegluga.com.pl/en/regulations/
  - https://dziennikelblaski.pl/1046994,Ruszyl-sezon-na-wodzie-i-dobrze-sie-zapowiada.html
  - https://zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - https://www.wnp.pl/finanse/warminsko-mazurskie-biala-flota-rozpoczyna-rejsy-po-kanale-elblaskim,574925.html
