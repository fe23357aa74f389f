title_pl: Przystań Pod Omegą w Iławie
title_en: Pod Omegą marina, Iława
type_pl: Przystań żeglarska
type_en: Marina
category_id: marina
municipality_id: ilawa
locality: Iława
lat: 53.5999
lon: 19.54755
accuracy_m: 20
phone: '+48 89 648 40 93'
website: https://www.podomega.pl
description_pl: >-
  Przystań w Iławie, na południowo-zachodnim brzegu Jezioraka.
description_en: >-
  A marina in Iława, on the south-western shore of Lake Jeziorak.
sources:
  - OpenStreetMap
