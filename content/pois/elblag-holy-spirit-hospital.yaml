title_pl: Dawny szpital Świętego Ducha w Elblągu
title_en: Holy Spirit hospital, Elbląg
type_pl: Gotycki szpital
type_en: Gothic hospital
category_id: heritage
municipality_id: elblag
locality: Elbląg
lat: 54.15745
lon: 19.39416
accuracy_m: 50
address: ul. Świętego Ducha, Elbląg
artwork: church
description_pl: >-
  Gotyckie zabudowania dawnego szpitala są dziś siedzibą Biblioteki Elbląskiej. Od tutejszego
  kościoła Świętego Ducha zaczynała się średniowieczna Ścieżka Kościelna.
description_en: >-
  The Gothic buildings of the old hospital now house the city library. The medieval Church Path
  began at its church of the Holy Spirit.
sources:
  - elblag.net/niezbednik/zabytki-elblaga,73
  - ewa-naprzeciwszczciu.blogspot.com/2019/04/
  - OpenStreetMap
