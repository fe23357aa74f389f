title_pl: Informacja turystyczna w Ostródzie
title_en: Ostróda tourist information
type_pl: Informacja turystyczna
type_en: Tourist information
category_id: information
municipality_id: ostroda
locality: Ostróda
lat: 53.7023
lon: 19.9598
accuracy_m: 500
is_approximate: true
address: Nabrzeże Jeziora Drwęckiego, Ostróda
description_pl: >-
  Ostródzka informacja turystyczna kilka razy zmieniała adres. Na 2025 rok zapowiadano pływający
  punkt przy nabrzeżu Jeziora Drwęckiego. Przed wizytą warto sprawdzić, gdzie działa.
description_en: >-
  Ostróda’s tourist information office has moved several times. A floating kiosk at the Lake
  Drwęckie quay was planned for 2025, so check where it is before you go.
sources:
  - wiadomosciturystyczne.pl, art. 9031
