title_pl: Hotel Zamek Karnity
title_en: Hotel Zamek Karnity
type_pl: Hotel w pałacu
type_en: Palace hotel
category_id: hotel
municipality_id: milomlyn
locality: Karnity
lat: 53.747
lon: 19.724
accuracy_m: 800
is_approximate: true
address: Zamek Karnity, Karnity, gmina Miłomłyn
website: https://www.karnity.pl
description_pl: >-
  Hotel w neogotyckim pałacu z 1856 roku, nad jeziorem Kocioł, niedaleko nasypu karnickiego.
description_en: >-
  A hotel in a neo-Gothic palace of 1856 on Lake Kocioł, not far from the Karnity embankment.
sources:
  - karnity.pl/de/geschichte/
  - pl.wikipedia.org/wiki/Karnity
  - OpenStreetMap
