title_pl: Wyspa Wielka Żuława
title_en: Wielka Żuława island
type_pl: Wyspa
type_en: Island
category_id: nature
municipality_id: ilawa
locality: Iława
lat: 53.61005
lon: 19.5524
accuracy_m: 600
is_approximate: true
address: Wielka Żuława, Iława
artwork: lake
description_pl: >-
  Jedna z największych wysp śródlądowych w Polsce leży na południowym krańcu Jezioraka, w
  granicach Iławy. Zajmuje ponad 82 hektary.
description_en: >-
  One of the largest inland islands in Poland lies at the southern end of Lake Jeziorak, within
  the town of Iława. It covers more than 82 hectares.
key_figures:
  - label_pl: Powierzchnia
    label_en: Area
    value_pl: 82,4 ha
    value_en: 82.4 ha
sources:
  - pojezierzeilawskie.pl/jeziorak/
  - podomega.pl/index.php/czartery/mapa-jeziora
  - OpenStreetMap
