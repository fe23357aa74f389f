title_pl: Jezioro Szeląg Wielki
title_en: Lake Szeląg Wielki
type_pl: Jezioro
type_en: Lake
category_id: nature
municipality_id: gmina-ostroda
locality: Stare Jabłonki
lat: 53.73224
lon: 20.02877
accuracy_m: 2000
is_approximate: true
address: Stare Jabłonki, gmina Ostróda
artwork: lake
description_pl: >-
  Wąskie, głębokie jezioro ciągnie się przez dwanaście i pół kilometra. Od strony Ostródy wpływa
  się na nie przez śluzę Mała Ruś, a na południowym krańcu tunel prowadzi na Szeląg Mały.
description_en: >-
  Narrow and deep, this lake runs for twelve and a half kilometres. Boats from Ostróda reach it
  through Mała Ruś lock, and at its southern end a tunnel leads on to Szeląg Mały.
key_figures:
  - label_pl: Długość
    label_en: Length
    value_pl: 12,5 km
    value_en: 12.5 km
  - label_pl: Głębokość
    label_en: Depth
    value_pl: 35 m
    value_en: 35 m
sources:
  - krynica.naszemiasto.pl, art. c7-9595673
  - odtur.pl/atrakcje/miedzylesie-kanal-elblaski-sluza-mala-rus-27353.html
  - dziennikelblaski.pl, art. 1145579
  - OpenStreetMap
