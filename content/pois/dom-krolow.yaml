title_pl: Restauracja Dom Królów w Elblągu
title_en: Dom Królów restaurant, Elbląg
type_pl: Restauracja
type_en: Restaurant
category_id: food
municipality_id: elblag
locality: Elbląg
lat: 54.1597
lon: 19.396
accuracy_m: 200
is_approximate: true
address: Hotel Elbląg, Stary Rynek, Elbląg
website: https://hotelelblag.eu
description_pl: >-
  Restauracja Hotelu Elbląg na Starym Mieście. W tym miejscu stała niegdyś kamienica zwana Domem
  Królewskim.
description_en: >-
  The restaurant of Hotel Elbląg in the Old Town. A town house known as the Royal House once stood
  on this spot.
sources:
  - hotelelblag.eu/popup/restauracja/
  - info.elblag.pl, art. 35614
