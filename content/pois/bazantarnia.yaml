title_pl: Bażantarnia w Elblągu
title_en: Bażantarnia forest park, Elbląg
type_pl: Park leśny
type_en: Forest park
category_id: nature
municipality_id: elblag
locality: Elbląg
lat: 54.17856
lon: 19.47465
accuracy_m: 2000
is_approximate: true
address: Bażantarnia, Elbląg
description_pl: >-
  Leśny park na obrzeżach Elbląga, z Diabelskim Kamieniem i punktem widokowym na Górze Chrobrego.
  Prowadzą przez niego cztery znakowane szlaki: czerwony, niebieski, żółty i zielony.
description_en: >-
  A forest park on the edge of Elbląg, with the Devil’s Stone and a viewpoint on Chrobry Hill.
  Four waymarked trails lead through it: red, blue, yellow and green.
sources:
  - mazury.travel, "Wędrówki po Warmii i Mazurach"
  - Bank Danych o Lasach
