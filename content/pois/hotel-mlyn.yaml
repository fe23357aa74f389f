title_pl: Hotel Młyn w Elblągu
title_en: Hotel Młyn, Elbląg
type_pl: Hotel
type_en: Hotel
category_id: hotel
municipality_id: elblag
locality: Elbląg
lat: 54.17354
lon: 19.42485
accuracy_m: 50
description_pl: >-
  Hotel ze strefą spa w północno-wschodniej części Elbląga, około dwóch i pół kilometra od Starego
  Miasta.
description_en: >-
  A hotel with a spa in the north-east of Elbląg, about two and a half kilometres from the Old
  Town.
sources:
  - zakamarkiswiata.pl/polska/elblag/
  - OpenStreetMap
