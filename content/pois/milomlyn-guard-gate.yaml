title_pl: Wrota bezpieczeństwa Miłomłyn
title_en: Miłomłyn guard gate
type_pl: Wrota bezpieczeństwa
type_en: Guard gate
category_id: monument
municipality_id: milomlyn
locality: Miłomłyn
lat: 53.76381
lon: 19.82083
accuracy_m: 400
is_approximate: true
address: Śluza Miłomłyn, Miłomłyn
description_pl: >-
  Jedne z czworga wrót bezpieczeństwa na kanale: drewniane, zamykane ręcznie i zwykle otwarte. W
  razie awarii lub remontu śluzy Miłomłyn zatrzymują wodę napływającą z jezior na północy.
description_en: >-
  One of the canal’s four guard gates: made of timber, worked by hand and normally open. If
  Miłomłyn lock fails or needs repair, it holds back the water from the lakes to the north.
key_figures:
  - label_pl: Szerokość
    label_en: Width
    value_pl: 3,6 m
    value_en: 3.6 m
  - label_pl: Długość
    label_en: Length
    value_pl: 20,8 m
    value_en: 20.8 m
sources:
  - pojezierzeilawskie.pl/wrota-2/
  - zalewwislany.pl/kanal-elblaski/budowle-hydrotechniczne/wrota-bezpieczenstwa
  - OpenStreetMap
