title_pl: Informacja turystyczna w Iławie
title_en: Iława tourist information
type_pl: Informacja turystyczna
type_en: Tourist information
category_id: information
municipality_id: ilawa
locality: Iława
lat: 53.59735
lon: 19.56112
accuracy_m: 50
address: ul. Niepodległości 13, Iława
description_pl: >-
  Punkt informacji turystycznej mieści się w prawym skrzydle neobarokowego ratusza.
description_en: >-
  The tourist information office is in the right wing of the neo-Baroque town hall.
sources:
  - ilawa.pl/page/71,zabytki.html
  - OpenStreetMap
