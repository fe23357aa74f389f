title_pl: Wrota bezpieczeństwa Buczyniec
title_en: Buczyniec guard gate
type_pl: Wrota bezpieczeństwa
type_en: Guard gate
category_id: monument
municipality_id: paslek
locality: Buczyniec
lat: 53.97516
lon: 19.61785
accuracy_m: 150
is_approximate: true
address: Pochylnia Buczyniec, Buczyniec
description_pl: >-
  Drewniane wrota w betonowej obudowie, kilkaset metrów powyżej pochylni. Na co dzień stoją
  otworem. Zamyka się je ręcznie, gdy trzeba odciąć pochylnię na czas remontu albo zatrzymać wody
  jeziora Ruda Woda.
description_en: >-
  A timber gate set in concrete, a few hundred metres above the inclined plane. It normally stands
  open, and is closed by hand to isolate the plane for repairs or to hold back the waters of Lake
  Ruda Woda.
key_figures:
  - label_pl: Szerokość
    label_en: Width
    value_pl: 3,6 m
    value_en: 3.6 m
  - label_pl: Długość
    label_en: Length
    value_pl: 18,55 m
    value_en: 18.55 m
sources:
  - pojezierzeilawskie.pl/wrota-2/
  - zalewwislany.pl/kanal-elblaski/budowle-hydrotechniczne/wrota-bezpieczenstwa
  - iczarter.pl/pl/region/petla-zulawska-i-kanal-elblaski/pochylnia-buczyniec.html
  - OpenStreetMap
