title_pl: Pole biwakowe Binduga-Gardyny
title_en: Binduga-Gardyny campsite
type_pl: Leśne pole biwakowe
type_en: Forest campsite
category_id: campsite
municipality_id: gmina-ilawa
locality: Szałkowo
lat: 53.65124
lon: 19.57067
accuracy_m: 30
description_pl: >-
  Pole biwakowe Lasów Państwowych nad południową częścią Jezioraka, w okolicy Szałkowa.
description_en: >-
  A State Forests campsite on the southern part of Lake Jeziorak, near Szałkowo.
sources:
  - Bank Danych o Lasach
