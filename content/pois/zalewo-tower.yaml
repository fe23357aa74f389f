title_pl: Wieża widokowa w Zalewie
title_en: Zalewo observation tower
type_pl: Wieża widokowa
type_en: Observation tower
category_id: viewpoint
municipality_id: zalewo
locality: Zalewo
lat: 53.8458
lon: 19.59735
accuracy_m: 500
is_approximate: true
address: Jezioro Ewingi, Zalewo
description_pl: >-
  Wieża na brzegu jeziora Ewingi, na którym kończy się szlak wodny z Jezioraka do Zalewa.
description_en: >-
  A tower on the shore of Lake Ewingi, where the water route from Jeziorak to Zalewo ends.
sources:
  - parkikrajobrazowewarmiimazur.pl/pojezierzailawskiego, "Wieże widokowe"
  - OpenStreetMap
