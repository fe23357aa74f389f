title_pl: Szlak czterech pochylni z Buczyńca do Jeleni
title_en: Four planes, Buczyniec to Jelenie
description_pl: >-
  Esencja kanału w dwie godziny. Statek rusza z Buczyńca i na około ośmiu kilometrach pokonuje
  cztery pochylnie: Buczyniec, Kąty, Oleśnicę i Jelenie. To te same cztery, które ruszyły w 1860
  roku i do dziś są napędzane kołami wodnymi. Oleśnica, trzecia z kolei, jest najwyższa na całym
  kanale: statek opada na niej o 24,2 metra.

  Dobry wybór z dziećmi i dla każdego, kto ma tylko pół dnia, bo co chwilę coś się dzieje.
description_en: >-
  The essence of the canal in two hours. The ship leaves Buczyniec and, in about eight kilometres,
  descends four planes: Buczyniec, Kąty, Oleśnica and Jelenie. These are the four that opened in
  1860, and water wheels still drive them. Oleśnica, the third, is the highest on the canal at
  24.2 metres.

  A good choice with children, or if you have only half a day, because something is always
  happening.
artwork: jelenie-plane
duration_min: 120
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
return_text_pl: >-
  Rejs w jedną stronę, do pochylni Jelenie. O powrót do Buczyńca zapytaj przy zakupie biletu.
return_text_en: >-
  One way, to the Jelenie plane. Ask about transport back to Buczyniec when you book.
operator: Żegluga Ostródzko-Elbląska
website: https://www.zegluga.com.pl
line:
  id: elblag-ostroda
  from: buczyniec-port
  to: { name: Below the Jelenie plane, lat: 54.0353, lon: 19.5783 }
port_object_ids:
  - buczyniec-port
stop_object_ids:
  - buczyniec-port
  - buczyniec-plane
  - katy-plane
  - olesnica-plane
  - jelenie-plane
sources:
  - https://dziennikelblaski.pl/1145579,Kanal-Elblaski-Gdzie-i-jak-poplynac-Przewodnik-po-rejsach.html
  - wanderboat.ai, passenger review of Żegluga Ostródzko-Elbląska
  - https://pochylnie.pl/olesnica
  - OpenStreetMap
  - https://zegluga.com.pl/en/regulations/
  - https://dziennikelblaski.pl/1046994,Ruszyl-sezon-na-wodzie-i-dobrze-sie-zapowiada.html
  - https://zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - https://www.wnp.pl/finanse/warminsko-mazurskie-biala-flota-rozpoczyna-rejsy-po-kanale-elblaskim,574925.html
