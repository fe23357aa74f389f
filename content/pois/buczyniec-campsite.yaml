title_pl: Pole namiotowe w Buczyńcu
title_en: Buczyniec campsite
type_pl: Pole namiotowe
type_en: Campsite
category_id: campsite
municipality_id: paslek
locality: Buczyniec
lat: 53.981
lon: 19.61899
accuracy_m: 200
is_approximate: true
address: Pochylnia Buczyniec, Buczyniec
description_pl: >-
  Pole dla namiotów i kamperów przy dolnym stanowisku pochylni Buczyniec.
description_en: >-
  A field for tents and camper vans at the foot of the Buczyniec inclined plane.
sources:
  - zalewwislany.pl/node/2380/137
  - OpenStreetMap
