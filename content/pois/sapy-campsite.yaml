title_pl: Pole biwakowe Sąpy
title_en: Sąpy campsite
type_pl: Leśne pole biwakowe
type_en: Forest campsite
category_id: campsite
municipality_id: zalewo
locality: Gubławki
lat: 53.73039
lon: 19.6488
accuracy_m: 30
description_pl: >-
  Pole biwakowe Lasów Państwowych nad Jeziorakiem, przy szlaku wodnym z Iławy do Miłomłyna.
description_en: >-
  A State Forests campsite on Lake Jeziorak, beside the water route from Iława to Miłomłyn.
sources:
  - Bank Danych o Lasach
