title_pl: Wieża widokowa w Żółwińcu
title_en: Żółwiniec observation tower
type_pl: Wieża widokowa
type_en: Observation tower
category_id: viewpoint
municipality_id: markusy
locality: Żółwiniec
lat: 54.06864
lon: 19.4353
accuracy_m: 1000
is_approximate: true
address: Żółwiniec, gmina Markusy
description_pl: >-
  Wieża z widokiem na jezioro Druzno i jego ptasi rezerwat. Stoi przy niebieskim szlaku rowerowym,
  który okrąża jezioro.
description_en: >-
  A tower with a view over Lake Druzno and its bird reserve. It stands on the blue cycle trail
  that circles the lake.
sources:
  - greenvelo.pl/en/detal/1402-greenvelo-around-druzno-lake
  - GUGiK PRNG
