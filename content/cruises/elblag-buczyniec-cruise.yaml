title_pl: Z Elbląga do Buczyńca przez pięć pochylni
title_en: Elbląg to Buczyniec, up five planes
description_pl: >-
  Rejs, w którym napięcie rośnie powoli. Statek odbija od bulwaru na starówce, płynie rzeką Elbląg
  i przecina ptasi rezerwat jeziora Druzno. Po mniej więcej dwóch i pół godzinie wpływa na wózek
  pierwszej pochylni i wyjeżdża z wody. Całuny, Jelenie, Oleśnica, Kąty i Buczyniec wynoszą go
  łącznie o 99,5 metra, wyłącznie siłą wody.

  Całość trwa ponad cztery i pół godziny. Weź lornetkę, nakrycie głowy i coś od wiatru. W Buczyńcu
  warto zajrzeć do Izby Historii Kanału Elbląskiego.
description_en: >-
  A cruise that builds slowly to its climax. The ship leaves the Old Town quay, follows the Elbląg
  river and crosses the bird reserve of Lake Druzno. After about two and a half hours it floats
  onto the carriage of the first plane and leaves the water. Całuny, Jelenie, Oleśnica, Kąty and
  Buczyniec lift it by 99.5 metres in all, on water power alone.

  The trip takes over four and a half hours. Bring binoculars, a hat and something windproof. At
  Buczyniec, the canal’s History Room is worth a visit.
artwork: buczyniec-plane
duration_min: 270
season_from: 2024-04-27
season_to: 2024-09-30
departures_text_pl: >-
  W 2024 roku statki pływały przez pochylnie codziennie. Aktualne dni i godziny rejsów podaje
  przewoźnik na swojej stronie. Podane daty sezonu pochodzą z rozkładu rejsu do Miłomłyna, a dla tej
  trasy mogą być inne.
departures_text_en: >-
  In 2024 ships crossed the planes daily. The operator’s website has the current days and times. The
  season’s dates come from the timetable of the Miłomłyn cruise, and may differ on this route.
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
  Rejs w jedną stronę. Do Elbląga pasażerów odwozi autobus (informacja z 2019 roku). Potwierdź
  przejazd przy zakupie biletu.
return_text_en: >-
  One way. A shuttle bus takes passengers back to Elbląg (as of 2019). Confirm your seat when you
  book.
operator: Żegluga Ostródzko-Elbląska
website: https://www.zegluga.com.pl
line:
  id: elblag-ostroda
  from: elblag-port
  to: buczyniec-port
max_narration_gap_km: 4
port_object_ids:
  - elblag-port
  - buczyniec-port
stop_object_ids:
  - elblag-port
  - truso
  - lake-druzno
  - caluny-plane
  - jelenie-plane
  - olesnica-plane
  - katy-plane
  - buczyniec-plane
  - buczyniec-port
sources:
  - https://dziennikelblaski.pl/1145579,Kanal-Elblaski-Gdzie-i-jak-poplynac-Przewodnik-po-rejsach.html
  - dziennikelblaski.pl, art. 1045323
  - https://findpenguins.com/6erpqgcb04bnp/footprint/664a013fc45f72-53009614
  - https://ulrikeunddieterunterwegs.com/post/2019/07/12/juli-2019
  - https://oberlandkanal.info.pl/parametry-odcinka-pochylniowego
  - OpenStreetMap
  - https://zegluga.com.pl/en/regulations/
  - https://dziennikelblaski.pl/1046994,Ruszyl-sezon-na-wodzie-i-dobrze-sie-zapowiada.html
  - https://zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - https://www.wnp.pl/finanse/warminsko-mazurskie-biala-flota-rozpoczyna-rejsy-po-kanale-elblaskim,574925.html
