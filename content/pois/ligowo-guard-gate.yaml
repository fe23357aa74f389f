title_pl: Wrota bezpieczeństwa Ligowo
title_en: Ligowo guard gate
type_pl: Wrota bezpieczeństwa
type_en: Guard gate
category_id: monument
municipality_id: milomlyn
locality: Ligi
lat: 53.76063
lon: 19.74514
accuracy_m: 800
is_approximate: true
address: Ligi, gmina Miłomłyn
description_pl: >-
  Te drewniane wrota na odnodze iławskiej mija się przed nasypem karnickim, płynąc od strony
  Miłomłyna. Zwykle są otwarte. Zamknięte uchroniłyby kanał przed utratą wody, gdyby pękła grobla na
  Jeziorze Karnickim lub na jeziorze Dauby.
description_en: >-
  Coming from Miłomłyn on the Iława branch, you pass this timber gate before the Karnity
  embankment. It normally stands open. Closed, it would keep the canal from draining away should the
  banks across Lake Karnickie or Lake Dauby be breached.
key_figures:
  - label_pl: Szerokość
    label_en: Width
    value_pl: 4,4 m
    value_en: 4.4 m
  - label_pl: Długość
    label_en: Length
    value_pl: 18,5 m
    value_en: 18.5 m
sources:
  - pojezierzeilawskie.pl/wrota-2/
  - zalewwislany.pl/kanal-elblaski/budowle-hydrotechniczne/wrota-bezpieczenstwa
  - forum-motorowodne.pl/mazury/ilawa-ostroda-kanalem-ilawsko-elblaskim
  - OpenStreetMap
