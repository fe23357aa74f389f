title_pl: Szlak Szeląga z Ostródy do Starych Jabłonek
title_en: The Szeląg lakes, Ostróda to Stare Jabłonki
description_pl: >-
  Cztery jeziora, dwie śluzy i tunel na osiemnastu kilometrach. Statek wypływa z Jeziora
  Drwęckiego, przez śluzę Ostróda dostaje się na Pauzeńskie, a przez śluzę Mała Ruś na długi,
  głęboki Szeląg Wielki. Na finał wsuwa się w ceglany tunel pod nasypem kolejowym i wypływa na
  Szeląg Mały w Starych Jabłonkach.

  Linia na mapie kończy się przy tunelu, około dwóch kilometrów przed końcem rejsu. Na tej trasie
  nie ma pochylni.
description_en: >-
  Four lakes, two locks and a tunnel in eighteen kilometres. The ship leaves Lake Drwęckie through
  Ostróda lock for Lake Pauzeńskie, then passes Mała Ruś lock into long, deep Szeląg Wielki. For
  the finale it slips into a brick tunnel under the railway embankment and comes out on Szeląg
  Mały at Stare Jabłonki.

  The line on the map ends at the tunnel, about two kilometres before the cruise does. There are
  no inclined planes on this route.
artwork: stare-jablonki-tunnel
duration_min: 150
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
  telefonicznie lub e-mailem. W 2024 roku biura działały w Ostródzie, Buczyńcu i Elblągu. Sprawdź
  kierunek rejsu, bo statek może też wypływać ze Starych Jabłonek.
booking_text_en: >-
  Buy tickets on the operator’s website, or from its customer service office in person, by phone
  or by e-mail. In 2024 it had offices in Ostróda, Buczyniec and Elbląg. Check the direction of
  your sailing, since the ship may also start from Stare Jabłonki.
return_text_pl: >-
  Rejs w jedną stronę. O powrót zapytaj przy zakupie biletu. Stare Jabłonki mają stację kolejową
  na linii do Ostródy.
return_text_en: >-
  One way. Ask about return transport when you book. Stare Jabłonki has a railway station on the
  line to Ostróda.
operator: Żegluga Ostródzko-Elbląska
website: https://www.zegluga.com.pl
line:
  id: ostroda-szelag
port_object_ids:
  - ostroda-port
stop_object_ids:
  - ostroda-port
  - ostroda-lock
  - mala-rus-lock
  - lake-szelag-wielki
  - stare-jablonki-tunnel
  - lake-szelag-maly
sources:
  - https://dziennikelblaski.pl/1145579,Kanal-Elblaski-Gdzie-i-jak-poplynac-Przewodnik-po-rejsach.html
  - https://zajacepoznajaswiat.blogspot.com/2020/06/stare-jabonki-ostroda.html
  - OpenStreetMap
  - https://zegluga.com.pl/en/regulations/
  - https://dziennikelblaski.pl/1046994,Ruszyl-sezon-na-wodzie-i-dobrze-sie-zapowiada.html
  - https://zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - https://www.wnp.pl/finanse/warminsko-mazurskie-biala-flota-rozpoczyna-rejsy-po-kanale-elblaskim,574925.html
