title_pl: Stacja kolejowa Małdyty
title_en: Małdyty railway station
type_pl: Stacja kolejowa
type_en: Railway station
category_id: station
municipality_id: maldyty
locality: Małdyty
lat: 53.92123
lon: 19.73545
accuracy_m: 30
description_pl: >-
  Stacja leży kilkaset metrów od szlaku wodnego, w miejscowości między jeziorami Sambród i Ruda
  Woda. O Małdytach pisano już w 1346 roku.
description_en: >-
  The station is a few hundred metres from the waterway, in a village between lakes Sambród and
  Ruda Woda. Małdyty was first mentioned in 1346.
sources:
  - kanalelblaski.eu, art. 1562
  - PLRailMap
