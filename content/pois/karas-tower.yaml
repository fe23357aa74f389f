title_pl: Wieża widokowa nad jeziorem Karaś
title_en: Lake Karaś observation tower
type_pl: Wieża widokowa
type_en: Observation tower
category_id: viewpoint
municipality_id: gmina-ilawa
locality: Karaś
lat: 53.56166
lon: 19.49462
accuracy_m: 30
description_pl: >-
  Z wieży widać zarastające jezioro Karaś, rezerwat od 1958 roku, chroniony też konwencją
  ramsarską. Gniazduje tu lub odpoczywa 175 gatunków ptaków. Brzegi są grząskie i niebezpieczne,
  więc lepiej nie schodzić z dróg.
description_en: >-
  The tower overlooks Lake Karaś, a reserve since 1958 and a Ramsar wetland, where 175 species of
  bird nest or rest. The shores are boggy and dangerous, so keep to the tracks.
sources:
  - ilawa.olsztyn.lasy.gov.pl/rezerwaty-przyrody
  - Bank Danych o Lasach
