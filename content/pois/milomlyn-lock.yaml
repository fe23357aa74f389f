title_pl: Śluza Miłomłyn
title_en: Miłomłyn lock
type_pl: Śluza
type_en: Lock
category_id: monument
municipality_id: milomlyn
locality: Miłomłyn
lat: 53.76325
lon: 19.8217
accuracy_m: 30
opening_text_pl: W sezonie 2023 śluzowano co pół godziny, od 10:00 do 19:00.
opening_text_en: In the 2023 season the lock worked every half hour, from 10:00 to 19:00.
artwork: lock
diagram: lock
description_pl: >-
  Tutaj wszystko się zaczęło. Właśnie w tym miejscu 28 października 1844 roku wbito pierwszą
  łopatę pod budowę Kanału Elbląskiego. Pięć lat później gotowa była drewniana śluza, którą do
  1926 roku przebudowano na betonową.

  Miłomłyn to wodne rozdroże i zarazem kilometr zerowy, od którego liczy się odległości na całym
  kanale. Na północ szlak prowadzi przez jeziora i pochylnie do Elbląga, na zachód do Jezioraka i
  Iławy, a na południe do Ostródy.

  Z czterech śluz kanału ta pokonuje największą różnicę poziomów, blisko trzy metry. Komora ma
  prawie 34 metry długości, ale niewiele ponad trzy i pół metra szerokości, więc statek pasażerski
  wchodzi do niej niemal na styk. Na brzegu rośnie dąb i stoi pomnik ku czci Karola Wojtyły, który
  pływał tędy kajakiem, zanim został papieżem.
description_en: >-
  This is where it all began. On this very spot, on 28 October 1844, the first spade went into the
  ground for the Elbląg Canal. Five years later a timber lock was ready, and by 1926 it had been
  rebuilt in concrete.

  Miłomłyn is a crossroads on the water, and kilometre zero, from which every distance on the
  canal is counted. To the north, the route runs through the lakes and over the inclined planes to
  Elbląg. To the west lie Lake Jeziorak and Iława, and to the south, Ostróda.

  Of the canal’s four locks this one has the greatest lift, close to three metres. The chamber is
  almost 34 metres long but little more than three and a half wide, so a passenger boat slides in
  with very little room to spare. An oak and a memorial on the bank honour Karol Wojtyła, who
  paddled these waters by kayak before he became pope.
key_figures:
  - label_pl: Różnica poziomów
    label_en: Lift
    value_pl: 2,8 m
    value_en: 2.8 m
  - label_pl: Długość komory
    label_en: Chamber
    value_pl: 33,9 m
    value_en: 33.9 m
  - label_pl: Kilometr kanału
    label_en: Canal km
    value_pl: '0'
    value_en: '0'
sources:
  - oberlandkanal.info.pl, "Śluzy Miłomłyn i Zielona, 175 lat"
  - petlazulawska.pl/2023/04/25/komunikat-nawigacyjny-nr-12-2023/
  - variustur.pl/turystyka-przyjazdowa/kanal-elblaski/
  - reisenachpolen.de, art. 1147
  - zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - kanalelblaski.eu/?start=30
  - OpenStreetMap
