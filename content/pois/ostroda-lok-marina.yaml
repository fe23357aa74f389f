title_pl: Klub Wodny LOK w Ostródzie
title_en: LOK water sports club, Ostróda
type_pl: Przystań klubowa
type_en: Club marina
category_id: marina
municipality_id: ostroda
locality: Ostróda
lat: 53.7009
lon: 19.9475
accuracy_m: 20
description_pl: >-
  Przystań klubu wodnego na południowym brzegu Jeziora Drwęckiego, około kilometra od zamku.
description_en: >-
  The marina of a water sports club on the south shore of Lake Drwęckie, about a kilometre from
  the castle.
sources:
  - OpenStreetMap
