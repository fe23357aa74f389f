title_pl: Port jachtowy Bryza w Elblągu
title_en: Bryza marina, Elbląg
type_pl: Port jachtowy
type_en: Marina
category_id: marina
municipality_id: elblag
locality: Elbląg
lat: 54.17586
lon: 19.38869
accuracy_m: 20
description_pl: >-
  Port jachtowy ze slipem na wschodnim brzegu rzeki Elbląg, około dwóch kilometrów na północ od
  Starego Miasta.
description_en: >-
  A marina with a slipway on the east bank of the Elbląg river, about two kilometres north of the
  Old Town.
sources:
  - OpenStreetMap
