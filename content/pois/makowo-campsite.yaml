title_pl: Pole biwakowe Makowo
title_en: Makowo campsite
type_pl: Leśne pole biwakowe
type_en: Forest campsite
category_id: campsite
municipality_id: gmina-ilawa
locality: Makowo
lat: 53.68232
lon: 19.64469
accuracy_m: 30
description_pl: >-
  Pole biwakowe Lasów Państwowych na wschodnim brzegu Jezioraka, tuż przy przystani Makowo.
description_en: >-
  A State Forests campsite on the east shore of Lake Jeziorak, next to Makowo marina.
sources:
  - OpenStreetMap
  - Bank Danych o Lasach
