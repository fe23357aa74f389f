title_pl: Rejs spacerowy po Jeziorze Drwęckim
title_en: Lake Drwęckie pleasure cruise
description_pl: >-
  Godzina na wodzie, bez śluz i pochylni. Statek wypływa z przystani w centrum Ostródy, niedaleko
  zamku i mola, i wraca w to samo miejsce. To dobry pomysł na pierwszy rejs z małym dzieckiem albo
  na przerwę w zwiedzaniu miasta. Dokładnej trasy po jeziorze nie pokazujemy na mapie.
description_en: >-
  An hour on the water, with no locks or planes. The ship leaves the port in the centre of
  Ostróda, near the castle and the pier, and returns to the same spot. It makes a good first
  cruise with a small child, or a break from sightseeing. The map does not show its exact course
  on the lake.
artwork: lake
duration_min: 60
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
  telefonicznie lub e-mailem. W 2024 roku biura działały w Ostródzie, Buczyńcu i Elblągu.
booking_text_en: >-
  Buy tickets on the operator’s website, or from its customer service office in person, by phone
  or by e-mail. In 2024 it had offices in Ostróda, Buczyniec and Elbląg.
is_round_trip: true
operator: Żegluga Ostródzko-Elbląska
website: https://www.zegluga.com.pl
port_object_ids:
  - ostroda-port
stop_object_ids:
  - lake-drweckie
sources:
  - dziennikelblaski.pl, art. 1045323
  - https://zegluga.com.pl/en/regulations/
  - https://dziennikelblaski.pl/1046994,Ruszyl-sezon-na-wodzie-i-dobrze-sie-zapowiada.html
  - https://zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - https://www.wnp.pl/finanse/warminsko-mazurskie-biala-flota-rozpoczyna-rejsy-po-kanale-elblaskim,574925.html
