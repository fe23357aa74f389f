title_pl: Dylewska Góra
title_en: Dylewska Góra
type_pl: Wzgórze
type_en: Hilltop
category_id: viewpoint
municipality_id: gmina-ostroda
locality: Wysoka Wieś
lat: 53.55
lon: 19.94028
accuracy_m: 150
description_pl: >-
  Najwyższe wzniesienie Wzgórz Dylewskich, na południe od Ostródy, sięga 312 metrów nad poziom
  morza. Na szczycie stoi wieża obserwacyjna, a okolicę chroni park krajobrazowy.
description_en: >-
  The highest of the Dylewo Hills, south of Ostróda, reaches 312 metres above sea level. There is
  an observation tower on top, and a landscape park all around.
key_figures:
  - label_pl: Wysokość
    label_en: Height
    value_pl: 312 m
    value_en: 312 m
sources:
  - travelin.pl/top/korona-polski/dylewska-gora-312-m-n-p-m-wojewodztwo-warminsko-mazurskie
  - pl.wikipedia.org/wiki/Dylewska_Góra
