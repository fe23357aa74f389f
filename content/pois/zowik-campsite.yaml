title_pl: Pole biwakowe ZOWIK
title_en: ZOWIK campsite
type_pl: Leśne pole biwakowe
type_en: Forest campsite
category_id: campsite
municipality_id: maldyty
locality: Ględy
lat: 53.88249
lon: 19.79081
accuracy_m: 30
description_pl: >-
  Leśne pole biwakowe nad jeziorem Ruda Woda, przy szlaku wodnym z Miłomłyna do Małdyt.
description_en: >-
  A forest campsite on Lake Ruda Woda, beside the water route from Miłomłyn to Małdyty.
sources:
  - Bank Danych o Lasach
