title_pl: Jezioro Narie
title_en: Lake Narie
type_pl: Jezioro
type_en: Lake
category_id: nature
municipality_id: morag
locality: Kretowiny
lat: 53.90861
lon: 20.02417
accuracy_m: 2000
is_approximate: true
address: Kretowiny, gmina Morąg
artwork: lake
description_pl: >-
  Rozległe jezioro na wschód od Morąga ma dziewiętnaście wysp i 43 metry głębokości. Dookoła,
  przez Kretowiny i Ponary, biegnie szlak rowerowy długości ponad 37 kilometrów.
description_en: >-
  This large lake east of Morąg has nineteen islands and is 43 metres deep. A cycle trail of just
  over 37 kilometres circles it, by way of Kretowiny and Ponary.
key_figures:
  - label_pl: Powierzchnia
    label_en: Area
    value_pl: 1240 ha
    value_en: 1,240 ha
  - label_pl: Głębokość
    label_en: Depth
    value_pl: 43 m
    value_en: 43 m
  - label_pl: Wyspy
    label_en: Islands
    value_pl: '19'
    value_en: '19'
sources:
  - jeziorapolski.pl/jezioro-narie
  - mazury.travel/rowery/szlaki/szlak-wokol-jeziora-narie/
  - pl.wikipedia.org/wiki/Narie
