title_pl: Szlak Drwęcy
title_en: The Drwęca route
description_pl: >-
  Jeden z trzech rejsów, które przewoźnik poleca miłośnikom śluz. Zaczyna się i kończy w tym samym
  miejscu. Jego przebiegu ani czasu trwania nie udało nam się potwierdzić, dlatego nie pokazujemy
  trasy na mapie. Szczegóły znajdziesz na stronie przewoźnika.
description_en: >-
  One of three cruises that the operator suggests for people who like locks. It starts and ends at
  the same place. We could not confirm its course or duration, so there is no route on the map.
  The operator’s website has the details.
artwork: lock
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
  Potwierdź miejsce zaokrętowania: podajemy port w Ostródzie, z którego wypływają pozostałe rejsy
  przez śluzy.
booking_text_en: >-
  Buy tickets on the operator’s website, or from its customer service office in person, by phone
  or by e-mail. In 2024 it had offices in Ostróda, Buczyniec and Elbląg. Confirm where to board:
  we show the port in Ostróda, which the other lock cruises use.
is_round_trip: true
operator: Żegluga Ostródzko-Elbląska
website: https://www.zegluga.com.pl
port_object_ids:
  - ostroda-port
sources:
  - https://dziennikelblaski.pl/1145579,Kanal-Elblaski-Gdzie-i-jak-poplynac-Przewodnik-po-rejsach.html
  - https://zegluga.com.pl/en/regulations/
  - https://dziennikelblaski.pl/1046994,Ruszyl-sezon-na-wodzie-i-dobrze-sie-zapowiada.html
  - https://zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - https://www.wnp.pl/finanse/warminsko-mazurskie-biala-flota-rozpoczyna-rejsy-po-kanale-elblaskim,574925.html
