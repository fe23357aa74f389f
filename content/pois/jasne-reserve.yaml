title_pl: Rezerwat Jasne
title_en: Jasne reserve
type_pl: Rezerwat przyrody
type_en: Nature reserve
category_id: nature
municipality_id: gmina-ilawa
locality: Siemiany
lat: 53.74333
lon: 19.5525
accuracy_m: 500
is_approximate: true
address: Siemiany, gmina Iława
description_pl: >-
  Jezioro Jasne zasługuje na swoją nazwę: światło dociera w nim na głębokość nawet 15 metrów. Woda
  jest tak kwaśna, że niewiele w niej żyje. Od 1988 roku rezerwat chroni także sąsiednie jezioro
  Luba i torfowisko z owadożerną rosiczką.
description_en: >-
  Jasne means bright, and the lake earns its name: daylight reaches as far as 15 metres down. The
  water is so acidic that little lives in it. Created in 1988, the reserve also protects
  neighbouring Lake Luba and a peat bog where insect-eating sundew grows.
sources:
  - parkikrajobrazowewarmiimazur.pl/pojezierzailawskiego, "Rezerwaty przyrody"
  - pl.wikipedia.org/wiki/Rezerwat_przyrody_Jasne
