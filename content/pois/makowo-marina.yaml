title_pl: Przystań Makowo
title_en: Makowo marina
type_pl: Przystań żeglarska
type_en: Marina
category_id: marina
municipality_id: gmina-ilawa
locality: Makowo
lat: 53.68205
lon: 19.64404
accuracy_m: 20
description_pl: >-
  Przystań na wschodnim brzegu Jezioraka, tuż obok leśnego pola biwakowego.
description_en: >-
  A marina on the east shore of Lake Jeziorak, right beside a forest campsite.
sources:
  - Bank Danych o Lasach
  - OpenStreetMap
