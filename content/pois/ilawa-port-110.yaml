title_pl: Port 110 w Iławie
title_en: Port 110, Iława
type_pl: Przystań żeglarska
type_en: Marina
category_id: marina
municipality_id: ilawa
locality: Iława
lat: 53.59824
lon: 19.556
accuracy_m: 20
description_pl: >-
  Przystań na południowym krańcu Jezioraka, kilkaset metrów od iławskiego ratusza.
description_en: >-
  A marina at the southern tip of Lake Jeziorak, a few hundred metres from Iława’s town hall.
sources:
  - OpenStreetMap
