title_pl: Dom Zbigniewa Nienackiego w Jerzwałdzie
title_en: Zbigniew Nienacki’s house, Jerzwałd
type_pl: Dom pisarza
type_en: Writer’s house
category_id: heritage
municipality_id: zalewo
locality: Jerzwałd
lat: 53.78131
lon: 19.52781
accuracy_m: 1000
is_approximate: true
address: Jerzwałd, gmina Zalewo
artwork: village
description_pl: >-
  W Jerzwałdzie od 1967 do 1994 roku mieszkał Zbigniew Nienacki, autor książek o Panu
  Samochodziku. Nad pobliskim Jeziorakiem rozgrywa się akcja „Nowych przygód Pana Samochodzika”.
description_en: >-
  Zbigniew Nienacki, author of the much-loved Pan Samochodzik adventure books, lived in Jerzwałd
  from 1967 to 1994. One of the novels is set on nearby Lake Jeziorak.
sources:
  - nienacki.com
  - gazetaolsztynska.pl, art. 847056
  - GUGiK PRNG
