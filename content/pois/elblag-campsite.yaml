title_pl: Camping nr 61 w Elblągu
title_en: Camping 61, Elbląg
type_pl: Kemping
type_en: Campsite
category_id: campsite
municipality_id: elblag
locality: Elbląg
lat: 54.155
lon: 19.3942
accuracy_m: 300
is_approximate: true
address: ul. Panieńska, Elbląg
description_pl: >-
  Kemping dla namiotów, przyczep i kamperów nad samą rzeką Elbląg, około trzystu metrów od
  przystani pasażerskiej. Na Stare Miasto dochodzi się stąd pieszo.
description_en: >-
  A site for tents, caravans and camper vans right on the Elbląg river, about three hundred metres
  from the passenger port. The Old Town is a short walk away.
sources:
  - ulrikeunddieterunterwegs.com/post/2019/07/12/juli-2019
  - portel.pl, art. 118895
  - biznes.elblag.net, art. 7469
