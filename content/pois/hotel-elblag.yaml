title_pl: Hotel Elbląg
title_en: Hotel Elbląg
type_pl: Hotel
type_en: Hotel
category_id: hotel
municipality_id: elblag
locality: Elbląg
lat: 54.1597
lon: 19.396
accuracy_m: 200
is_approximate: true
address: Hotel Elbląg, Stary Rynek, Elbląg
website: https://hotelelblag.eu
description_pl: >-
  Hotel na elbląskim Starym Mieście, z restauracją Dom Królów.
description_en: >-
  A hotel in Elbląg’s Old Town, with the Dom Królów restaurant.
sources:
  - hotelelblag.eu/popup/restauracja/
  - info.elblag.pl, art. 46202
  - info.elblag.pl, art. 35614
