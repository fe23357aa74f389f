title_pl: Pochylnia Oleśnica
title_en: Oleśnica inclined plane
type_pl: Pochylnia
type_en: Inclined plane
category_id: monument
municipality_id: rychliki
locality: Krasin
lat: 54.01855
lon: 19.59934
accuracy_m: 30
artwork: inclined-plane
diagram: inclined-plane
description_pl: >-
  Oleśnica jest rekordzistką Kanału Elbląskiego. Na żadnej innej pochylni statek nie pokonuje
  naraz takiej wysokości: ponad 24 metrów, czyli mniej więcej tyle, ile mierzy ośmiopiętrowy dom.
  Tory ciągną się przez 479 metrów, a wózki od 1860 roku wprawia w ruch koło wodne.

  Ta środkowa z pięciu pochylni ma jeszcze dwie osobliwości. Tylko tutaj torowisko przecina droga
  techniczna, trzeba więc uważać na przejeżdżające statki. Pod spodem zaś płynie struga Klepa. W
  jednym miejscu spotykają się zatem trzy szlaki: potoku, drogi i kanału, który akurat wyszedł na
  ląd.

  Pomysł przyjechał zza oceanu. W 1850 roku Georg Jacob Steenke oglądał w Stanach Zjednoczonych
  Kanał Morrisa z jego dwudziestoma trzema pochylniami. Własne zaprojektował wspólnie z Carlem
  Lentzem, budowniczym mostów w Tczewie i Malborku. Rozwiązanie okazało się bardzo oszczędne:
  pochylnie zużywają około jednej piątej wody, której potrzebowałyby śluzy.
description_en: >-
  Oleśnica holds the canal’s record. No other plane lifts a boat so far in one go: more than 24
  metres, about the height of an eight-storey building. The track runs for 479 metres, and a water
  wheel has been hauling the carriages along it since 1860.

  This, the middle plane of the five, has two more curiosities. It is the only one whose rails are
  crossed by a service road, so look both ways for boats. And underneath it all runs a stream, the
  Klepa. Three routes meet in one place: a brook, a road, and a canal that happens to be on dry
  land.

  The idea came from across the Atlantic. In 1850 Georg Jacob Steenke studied the Morris Canal in
  the United States, which had twenty-three inclined planes. He designed his own with Carl Lentze,
  the builder of the railway bridges at Tczew and Malbork. They proved thrifty, using about a
  fifth of the water that locks would need.
key_figures:
  - label_pl: Różnica poziomów
    label_en: Rise
    value_pl: 24,2 m
    value_en: 24.2 m
  - label_pl: Długość torów
    label_en: Track
    value_pl: 479 m
    value_en: 479 m
  - label_pl: Rok otwarcia
    label_en: Opened
    value_pl: '1860'
    value_en: '1860'
sources:
  - oberlandkanal.info.pl/kanalowe-skrzyzowanie-most-tunel-i-akwedukt-olesnica
  - pochylnie.pl/olesnica
  - cyfrowewm.pl/drukuj?from=resource&id=729
  - kanalelblaski.eu, art. 1557
  - pojezierzeilawskie.pl/steenke-georg/
  - oberlandkanal.info.pl, "Kanał Elbląski, opis wiarygodny"
  - hueddersen.photography/essays/der-oberlaendische-kanal/
  - kochamywarmie.pl/2017/08/ilawa-w-dwa-dni-15-miejsc-ktore-warto_27.html
  - OpenStreetMap
