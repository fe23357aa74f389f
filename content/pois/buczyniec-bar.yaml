title_pl: Bar przy pochylni Buczyniec
title_en: Buczyniec snack bar
type_pl: Bar
type_en: Snack bar
category_id: food
municipality_id: paslek
locality: Buczyniec
lat: 53.97718
lon: 19.61932
accuracy_m: 300
is_approximate: true
address: Pochylnia Buczyniec, Buczyniec
description_pl: >-
  Bar i stoiska z pamiątkami przy pochylni Buczyniec.
description_en: >-
  A snack bar and souvenir stalls at the Buczyniec inclined plane.
sources:
  - odtur.pl/atrakcje/buczyniec-kanal-elblaski-pochylnia-buczyniec-53062.html
  - GUGiK PRNG
