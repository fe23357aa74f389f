title_pl: Przystań na Wyspie w Miłomłynie
title_en: Przystań na Wyspie marina, Miłomłyn
type_pl: Przystań
type_en: Marina
category_id: marina
municipality_id: milomlyn
locality: Miłomłyn
lat: 53.76608
lon: 19.83531
accuracy_m: 20
website: https://przystannawyspie.pl
description_pl: >-
  Przystań w Miłomłynie, kilkaset metrów od kościoła i około kilometra od śluzy, przy której
  spotykają się trzy odnogi kanału.
description_en: >-
  A marina in Miłomłyn, a few hundred metres from the church and about a kilometre from the lock
  where the canal’s three branches meet.
sources:
  - OpenStreetMap
