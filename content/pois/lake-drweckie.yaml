title_pl: Jezioro Drwęckie
title_en: Lake Drwęckie
type_pl: Jezioro
type_en: Lake
category_id: nature
municipality_id: gmina-ostroda
locality: Ostróda
lat: 53.69821
lon: 19.91357
accuracy_m: 2000
is_approximate: true
address: Molo, Ostróda
artwork: lake
description_pl: >-
  Jezioro, nad którym leży Ostróda, jest południową bramą Kanału Elbląskiego. Stąd płynie się
  przez śluzę Zielona do Miłomłyna albo przez śluzę Ostróda na Szelągi. Można też wybrać się w
  godzinny rejs spacerowy.
description_en: >-
  Ostróda’s lake is the southern gateway to the Elbląg Canal. From here boats head through Zielona
  lock to Miłomłyn, or through Ostróda lock to the Szeląg lakes. There is also a one-hour pleasure
  cruise.
key_figures:
  - label_pl: Powierzchnia
    label_en: Area
    value_pl: 881 ha
    value_en: 881 ha
  - label_pl: Głębokość
    label_en: Depth
    value_pl: 22,3 m
    value_en: 22.3 m
sources:
  - esencjamazur.pl/szlak/kanal-ostrodzko-elblaski/12
  - zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - dziennikelblaski.pl, art. 1045323
  - OpenStreetMap
