title_pl: Pomnik poległych żeglarzy w Liksajnach
title_en: Sailors’ memorial, Liksajny
type_pl: Pomnik
type_en: Memorial
category_id: heritage
municipality_id: milomlyn
locality: Liksajny
lat: 53.8155
lon: 19.8215
accuracy_m: 600
is_approximate: true
address: Liksajny, gmina Miłomłyn
artwork: memorial
description_pl: >-
  Na brzegu kanału, przy południowym krańcu jeziora Ruda Woda, stoi pomnik żeglarzy poległych w
  pierwszej wojnie światowej.
description_en: >-
  On the canal bank, at the southern end of Lake Ruda Woda, stands a memorial to the sailors
  killed in the First World War.
sources:
  - oberlandkanal.info.pl/pomnik-gj-steenke-na-pochylni-buczyniec
  - OpenStreetMap
