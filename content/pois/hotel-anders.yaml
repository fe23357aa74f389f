title_pl: Hotel Anders w Starych Jabłonkach
title_en: Hotel Anders, Stare Jabłonki
type_pl: Hotel
type_en: Hotel
category_id: hotel
municipality_id: gmina-ostroda
locality: Stare Jabłonki
lat: 53.68856
lon: 20.09975
accuracy_m: 1000
is_approximate: true
address: Hotel Anders, Stare Jabłonki
description_pl: >-
  Hotel w Starych Jabłonkach, letniskowej wsi nad jeziorem Szeląg Mały.
description_en: >-
  A hotel in Stare Jabłonki, a holiday village on Lake Szeląg Mały.
sources:
  - gazetaolsztynska.pl, art. 1011793
  - GUGiK PRNG
