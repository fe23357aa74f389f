title_pl: Pochylnia Buczyniec
title_en: Buczyniec inclined plane
type_pl: Pochylnia
type_en: Inclined plane
category_id: monument
municipality_id: paslek
locality: Buczyniec
lat: 53.97926
lon: 19.61865
accuracy_m: 30
artwork: inclined-plane
diagram: inclined-plane
description_pl: >-
  W Buczyńcu kanał urywa się na polanie wśród buków, a statki ruszają dalej po trawie. Kadłub
  osiada na wózku ukrytym pod wodą, załoga uderza w gong, stalowa lina się napręża i cały statek,
  razem z pasażerami, wyjeżdża na ląd. Przed nim 490 metrów torów i ponad 20 metrów różnicy
  poziomów.

  To najwyżej położona z pięciu pochylni, które na odcinku niespełna dziesięciu kilometrów
  pokonują prawie sto metrów wysokości. Działa od 1860 roku i do dziś napędza ją wyłącznie woda.
  Koło wodne obraca bęben z liną, a po dwóch równoległych torach suną dwa wózki: gdy jeden jedzie
  w górę, drugi zjeżdża w dół.

  Warto zostać tu dłużej. Można zajrzeć do maszynowni, zwiedzić Izbę Historii Kanału Elbląskiego i
  odszukać na szczycie pochylni granitowy obelisk. Upamiętnia on Georga Jacoba Steenkego,
  inżyniera, który to wszystko wymyślił.
description_en: >-
  At Buczyniec the canal stops short in a clearing among beech trees, and the boats carry on over
  the grass. The hull settles on a carriage hidden under the water, the crew strikes a gong, a
  steel rope tightens, and the whole boat rolls out onto dry land, passengers and all. Ahead lie
  490 metres of track and a slope more than 20 metres high.

  This is the uppermost of five inclined planes, which together climb almost a hundred metres in
  less than ten kilometres. It has been at work since 1860, and water is still its only fuel. A
  wheel turns the rope drum, and two carriages run on parallel tracks: as one goes up, the other
  comes down.

  Give yourself time here. You can look inside the machine house, visit the canal’s History Room,
  and find the granite obelisk at the top of the slope. It honours Georg Jacob Steenke, the
  engineer who thought it all up.
key_figures:
  - label_pl: Różnica poziomów
    label_en: Rise
    value_pl: 20,6 m
    value_en: 20.6 m
  - label_pl: Długość torów
    label_en: Track
    value_pl: 490 m
    value_en: 490 m
  - label_pl: Rok otwarcia
    label_en: Opened
    value_pl: '1860'
    value_en: '1860'
sources:
  - encyklopedia.warmia.mazury.pl, "Pochylnia w Buczyńcu"
  - odtur.pl/atrakcje/buczyniec-kanal-elblaski-pochylnia-buczyniec-53062.html
  - iczarter.pl/pl/region/petla-zulawska-i-kanal-elblaski/pochylnia-buczyniec.html
  - kanalelblaski.eu, art. 1557
  - oberlandkanal.info.pl/parametry-odcinka-pochylniowego
  - hueddersen.photography/essays/der-oberlaendische-kanal/
  - oberlandkanal.info.pl/pomnik-gj-steenke-na-pochylni-buczyniec
  - kanalelblaski.eu, art. 1561
  - OpenStreetMap
