title_pl: Statkiem po trawie z Buczyńca do Elbląga
title_en: Sailing on grass, Buczyniec to Elbląg
description_pl: >-
  Sztandarowy rejs przewoźnika zaczyna się od tego, co najlepsze. Tuż za przystanią statek osiada
  na wózku i zjeżdża po trawie z pochylni Buczyniec. Potem robi to jeszcze cztery razy, schodząc o
  blisko sto metrów na niespełna dziesięciu kilometrach.

  Druga część jest spokojna: kanał wśród pól, trzciny i ptaki jeziora Druzno, a na koniec wieża
  elbląskiej katedry. Rejs trwa ponad cztery i pół godziny i kończy się na starówce. Przyjedź do
  Buczyńca wcześniej, żeby obejrzeć pochylnię także z brzegu.
description_en: >-
  The operator’s flagship cruise starts with the best part. Just past the landing stage the ship
  settles onto a carriage and rolls down the grass of the Buczyniec plane. It then does so four
  more times, descending almost a hundred metres in less than ten kilometres.

  The second half is calm: a canal among fields, the reeds and birds of Lake Druzno, and finally
  the spire of Elbląg’s cathedral. The trip takes over four and a half hours and ends in the Old
  Town. Reach Buczyniec early to see the plane from the bank as well.
artwork: katy-plane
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
  Rejs w jedną stronę. Między Elblągiem a Buczyńcem pasażerów wozi autobus (informacja z 2019
  roku). Przy zakupie biletu zapytaj, czy jedzie przed rejsem, czy po nim.
return_text_en: >-
  One way. A shuttle bus carries passengers between Elbląg and Buczyniec (as of 2019). When you
  book, ask whether it runs before or after the cruise.
operator: Żegluga Ostródzko-Elbląska
website: https://www.zegluga.com.pl
line:
  id: elblag-ostroda
  from: buczyniec-port
  to: elblag-port
port_object_ids:
  - buczyniec-port
  - elblag-port
stop_object_ids:
  - buczyniec-port
  - buczyniec-plane
  - katy-plane
  - olesnica-plane
  - jelenie-plane
  - caluny-plane
  - lake-druzno
  - truso
  - elblag-port
sources:
  - https://dziennikelblaski.pl/1145579,Kanal-Elblaski-Gdzie-i-jak-poplynac-Przewodnik-po-rejsach.html
  - dziennikelblaski.pl, art. 1045323
  - https://ulrikeunddieterunterwegs.com/post/2019/07/12/juli-2019
  - https://oberlandkanal.info.pl/parametry-odcinka-pochylniowego
  - OpenStreetMap
  - https://zegluga.com.pl/en/regulations/
  - https://dziennikelblaski.pl/1046994,Ruszyl-sezon-na-wodzie-i-dobrze-sie-zapowiada.html
  - https://zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - https://www.wnp.pl/finanse/warminsko-mazurskie-biala-flota-rozpoczyna-rejsy-po-kanale-elblaskim,574925.html
