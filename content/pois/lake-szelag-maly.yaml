title_pl: Jezioro Szeląg Mały
title_en: Lake Szeląg Mały
type_pl: Jezioro
type_en: Lake
category_id: nature
municipality_id: gmina-ostroda
locality: Stare Jabłonki
lat: 53.68406
lon: 20.0926
accuracy_m: 800
is_approximate: true
address: Stare Jabłonki, gmina Ostróda
artwork: lake
description_pl: >-
  Na tym jeziorze o wysokich, zalesionych brzegach kończy się ostródzka odnoga kanału. Leżą nad
  nim letniskowe Stare Jabłonki, które w 2013 roku gościły mistrzostwa świata w siatkówce
  plażowej.
description_en: >-
  The Ostróda branch of the canal ends in this lake, between high, wooded banks. On its shore is
  the holiday village of Stare Jabłonki, which hosted the beach volleyball world championships in
  2013.
key_figures:
  - label_pl: Powierzchnia
    label_en: Area
    value_pl: 83,8 ha
    value_en: 83.8 ha
  - label_pl: Głębokość
    label_en: Depth
    value_pl: 15,2 m
    value_en: 15.2 m
sources:
  - zajacepoznajaswiat.blogspot.com/2020/06/stare-jabonki-ostroda.html
  - gazetaolsztynska.pl, art. 1011793
  - OpenStreetMap
