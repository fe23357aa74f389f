title_pl: Śluza Zielona
title_en: Zielona lock
type_pl: Śluza
type_en: Lock
category_id: monument
municipality_id: milomlyn
locality: Miłomłyn
lat: 53.73445
lon: 19.84865
accuracy_m: 30
artwork: lock
diagram: lock
description_pl: >-
  Śluza Zielona leży niecałe pięć kilometrów od Miłomłyna, w drodze na Jezioro Drwęckie i do
  Ostródy. Podnosi lub opuszcza łodzie o niespełna półtora metra.

  Należy do najstarszych budowli kanału: ukończono ją w 1849 roku, a rok później przepuszczała już
  statki, całą dekadę przed uruchomieniem pochylni. Z początku była drewniana, betonową komorę
  dostała w połowie lat dwudziestych ubiegłego wieku. Po niemiecku nazywała się Grünort.
description_en: >-
  Zielona lock lies just under five kilometres from Miłomłyn, on the way to Lake Drwęckie and
  Ostróda. It raises or lowers boats by a little less than a metre and a half.

  It is one of the canal’s oldest structures, finished in 1849 and in use a year later, a full
  decade before the inclined planes. The first chamber was timber; the concrete one dates from the
  middle of the 1920s. The name means green, as did the German one, Grünort.
key_figures:
  - label_pl: Różnica poziomów
    label_en: Lift
    value_pl: ok. 1,5 m
    value_en: c. 1.5 m
  - label_pl: Kilometr kanału
    label_en: Canal km
    value_pl: 4,6
    value_en: '4.6'
sources:
  - oberlandkanal.info.pl, "Śluzy Miłomłyn i Zielona, 175 lat"
  - petlazulawska.pl/2023/04/25/komunikat-nawigacyjny-nr-12-2023/
  - oberlandkanal.info.pl, "Rejs Ostróda - Gdynia - Hel - Gdańsk"
  - oberlandkanal.info.pl/historia-statkow-kanalowych-konrad
  - zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - OpenStreetMap
