title_pl: Mury i bramy miejskie w Pasłęku
title_en: Pasłęk town walls and gates
type_pl: Mury obronne
type_en: Town walls
category_id: heritage
municipality_id: paslek
locality: Pasłęk
lat: 54.06533
lon: 19.65875
accuracy_m: 300
is_approximate: true
address: Stare Miasto, Pasłęk
artwork: town-gate
description_pl: >-
  Czternastowieczne mury Pasłęka mają 1200 metrów i są najdłuższymi zachowanymi w województwie. Na
  starówkę prowadzą dwie bramy, Kamienna i Młyńska, a w obrębie murów stoi średniowieczny ratusz.
description_en: >-
  At 1,200 metres, Pasłęk’s fourteenth-century walls are the longest that survive in the province.
  The Stone Gate and the Mill Gate lead into the old town, and a medieval town hall stands within.
key_figures:
  - label_pl: Długość
    label_en: Length
    value_pl: 1200 m
    value_en: 1,200 m
  - label_pl: Powstały
    label_en: Built
    value_pl: XIV w.
    value_en: 14th c.
sources:
  - wyprawomaniak.pl/?p=97025
  - rp.pl, art. 301119855
  - GUGiK PRNG
