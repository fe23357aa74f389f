title_pl: Przez dwie śluzy z Ostródy do Miłomłyna
title_en: Two locks, Ostróda to Miłomłyn
description_pl: >-
  Rejs nazywany przez przewoźnika szlakiem Kanału Elbląskiego pokazuje jego najstarszą część. Statek
  przecina Jezioro Drwęckie, skręca w wąski kanał i pokonuje śluzy Zielona i Miłomłyn. Ta
  druga podnosi go o 2,8 metra, najwięcej na całym kanale. Stoi w miejscu, gdzie w 1844 roku zaczęła
  się budowa.

  Tędy pływał kajakiem Karol Wojtyła, co upamiętniają pomnik i dąb przy śluzie. Na tej trasie nie
  ma pochylni.
description_en: >-
  The operator calls this the Elbląg Canal route, and it shows the canal’s oldest part. The ship
  crosses Lake Drwęckie, turns into the narrow canal and climbs through two locks, Zielona and
  Miłomłyn. The second lifts it by 2.8 metres, more than any other on the canal, and stands where
  building began in 1844.

  Karol Wojtyła, later Pope John Paul II, kayaked here; a memorial and an oak by the lock recall
  him. There are no inclined planes on this route.
artwork: milomlyn-lock
duration_min: 150
season_from: 2024-04-27
season_to: 2024-09-30
departures_text_pl: >-
  W 2024 roku: wtorki, czwartki i soboty o 10:00 z Ostródy. Aktualne dni i godziny rejsów podaje
  przewoźnik na swojej stronie.
departures_text_en: >-
  In 2024: Tuesdays, Thursdays and Saturdays at 10:00 from Ostróda. The operator’s website has the
  current days and times.
booking_text_pl: >-
  Bilety kupisz na stronie przewoźnika albo w jego biurze obsługi klienta: osobiście,
  telefonicznie lub e-mailem. W 2024 roku biura działały w Ostródzie, Buczyńcu i Elblągu.
booking_text_en: >-
  Buy tickets on the operator’s website, or from its customer service office in person, by phone
  or by e-mail. In 2024 it had offices in Ostróda, Buczyniec and Elbląg.
return_text_pl: >-
  Rejs w jedną stronę. W 2024 roku autobus powrotny odjeżdżał z Miłomłyna o 12:30 i jechał do
  Ostródy około 30 minut.
return_text_en: >-
  One way. In 2024 the return bus left Miłomłyn at 12:30 and took about 30 minutes to Ostróda.
operator: Żegluga Ostródzko-Elbląska
website: https://www.zegluga.com.pl
line:
  id: elblag-ostroda
  from: ostroda-port
  to: milomlyn-port
port_object_ids:
  - ostroda-port
  - milomlyn-port
stop_object_ids:
  - ostroda-port
  - lake-drweckie
  - zielona-lock
  - milomlyn-lock
  - milomlyn-port
sources:
  - https://zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - https://variustur.pl/turystyka-przyjazdowa/kanal-elblaski/
  - oberlandkanal.info.pl, "Śluzy Miłomłyn i Zielona, 175 lat"
  - OpenStreetMap
  - https://zegluga.com.pl/en/regulations/
  - https://dziennikelblaski.pl/1046994,Ruszyl-sezon-na-wodzie-i-dobrze-sie-zapowiada.html
  - https://www.wnp.pl/finanse/warminsko-mazurskie-biala-flota-rozpoczyna-rejsy-po-kanale-elblaskim,574925.html
