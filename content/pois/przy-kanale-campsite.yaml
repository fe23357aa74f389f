title_pl: Pole biwakowe Przy Kanale
title_en: Przy Kanale campsite
type_pl: Leśne pole biwakowe
type_en: Forest campsite
category_id: campsite
municipality_id: maldyty
locality: Małdyty
lat: 53.90095
lon: 19.74539
accuracy_m: 30
description_pl: >-
  Leśne pole biwakowe przy północnym krańcu jeziora Ruda Woda, około dwóch kilometrów od Małdyt.
description_en: >-
  A forest campsite at the northern end of Lake Ruda Woda, about two kilometres from Małdyty.
sources:
  - Bank Danych o Lasach
